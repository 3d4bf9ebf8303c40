import pytest

from tests.client import create_client
from tests.factories.accounts import OrganizerFactory


@pytest.fixture
def organizer_client():
    return create_client(OrganizerFactory())

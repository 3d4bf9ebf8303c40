import pytest

from tests.client import create_client
from tests.factories.games import GameFactory
from tests.factories.schools import RecruiterFactory


@pytest.fixture
def game(db):
    return GameFactory(name="Skyfall")


@pytest.fixture
def recruiter(db):
    return RecruiterFactory()


@pytest.fixture
def recruiter_client(recruiter):
    return create_client(recruiter)

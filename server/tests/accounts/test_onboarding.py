import pytest

from accounts.models import Role, User
from accounts.services import complete_onboarding, erase_new_account
from core.errors import ConflictError
from tests.factories.accounts import UserFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def stale_user():
    """A user as loaded by a request, whom a parallel request has since made a player."""
    user = UserFactory()
    User.objects.filter(id=user.id).update(role=Role.PLAYER)
    return user


def test_second_onboarding_is_refused(stale_user):
    with pytest.raises(ConflictError):
        complete_onboarding(stale_user, Role.RECRUITER)


def test_erasure_keeps_an_onboarded_account(stale_user):
    erase_new_account(stale_user)

    assert User.objects.filter(id=stale_user.id).exists()

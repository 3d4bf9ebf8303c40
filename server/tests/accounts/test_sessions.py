from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Session, SignInCode, User, UserStatus
from accounts.sessions import end_all_sessions, get_active_session
from accounts.tasks import delete_expired_sign_ins
from core.errors import UnauthenticatedError
from core.events import get_user_group
from tests.client import create_client, create_token
from tests.factories.accounts import OrganizerFactory, UserFactory

pytestmark = pytest.mark.django_db


def get_me(token):
    return create_client().get("/me", HTTP_AUTHORIZATION=f"Bearer {token}")


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 401)])
def test_session_lasts_30_days(time_machine, day_count, expected_status):
    token = create_token(UserFactory())
    time_machine.move_to(timezone.now() + timedelta(days=day_count))

    assert get_me(token).status_code == expected_status


def test_renewal_gives_30_more_days(time_machine):
    client = create_client(UserFactory())
    time_machine.move_to(timezone.now() + timedelta(days=29))
    token = client.post("/auth/renew").json()["token"]
    time_machine.shift(timedelta(days=29))
    delete_expired_sign_ins()

    assert get_me(token).status_code == 200


def test_sign_out_ends_every_token_of_that_session():
    client = create_client(UserFactory())
    renewed_token = client.post("/auth/renew").json()["token"]

    client.post("/auth/sign-out")

    assert get_me(renewed_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in():
    user = UserFactory()
    other_token = create_token(user)

    create_client(user).post("/auth/sign-out")

    assert get_me(other_token).status_code == 200


def test_sign_out_tells_open_sockets(published_frames):
    user = UserFactory()

    create_client(user).post("/auth/sign-out")

    assert published_frames[get_user_group(user.id)] == [{"type": "session.ended"}]


def test_suspension_gives_its_reason_after_the_sessions_are_gone():
    user = UserFactory(status=UserStatus.SUSPENDED, suspension_reason="Spam")
    token = create_token(user)
    end_all_sessions(user)

    assert get_me(token).json()["code"] == "account_suspended"


def test_deleted_user_has_no_session():
    assert get_me(create_token(UserFactory(status=UserStatus.DELETED))).status_code == 401


def test_token_signed_with_another_key_is_refused():
    header, payload, _ = create_token(UserFactory()).split(".")
    other_signature = create_token(UserFactory()).split(".")[2]

    assert get_me(f"{header}.{payload}.{other_signature}").status_code == 401


@pytest.mark.parametrize("raw_token", [None, "", "not-a-token", 7, {"token": 1}])
def test_malformed_token_is_refused(raw_token):
    with pytest.raises(UnauthenticatedError):
        get_active_session(raw_token)


def test_601st_request_in_a_minute_is_refused(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    client = create_client(UserFactory())

    statuses = [client.post("/auth/renew").status_code for _ in range(601)]

    assert statuses[-2:] == [200, 429]


def test_clean_up_deletes_only_expired_codes():
    now = timezone.now()
    SignInCode.objects.create(email="old@example.com", expires_at=now - timedelta(minutes=1))
    valid_code = SignInCode.objects.create(email="a@example.com", expires_at=now + timedelta(1))

    delete_expired_sign_ins()

    assert list(SignInCode.objects.all()) == [valid_code]


def test_clean_up_deletes_only_expired_sessions():
    user = UserFactory()
    Session.objects.create(user=user, renewed_at=timezone.now() - timedelta(days=31))
    valid_session = Session.objects.create(user=user)

    delete_expired_sign_ins()

    assert list(Session.objects.all()) == [valid_session]


def test_clean_up_deletes_only_accounts_abandoned_before_onboarding():
    created_at = timezone.now() - timedelta(days=31)
    UserFactory(created_at=created_at)
    kept_users = {
        UserFactory(),
        OrganizerFactory(created_at=created_at),
        UserFactory(created_at=created_at, status=UserStatus.SUSPENDED),
        Session.objects.create(user=UserFactory(created_at=created_at)).user,
    }

    delete_expired_sign_ins()

    assert set(User.objects.all()) == kept_users

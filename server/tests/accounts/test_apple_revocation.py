import socket
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives import serialization
from django.utils import timezone

from accounts.apple_grants import revoke_grant
from accounts.models import AppleGrant
from accounts.tasks import fetch_apple_grant, revoke_apple_grants
from config import celery_app
from tests.accounts import apple_issuer
from tests.accounts.apple_issuer import build_apple_credential
from tests.client import create_client
from tests.factories.accounts import UserFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def apple(settings, monkeypatch):
    settings.APPLE_TEAM_ID = apple_issuer.DEVELOPER_TEAM_ID
    settings.APPLE_KEY_ID = apple_issuer.DEVELOPER_KEY_ID
    settings.APPLE_PRIVATE_KEY = apple_issuer.DEVELOPER_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
    # An eager task retries only when it does not propagate exceptions.
    monkeypatch.setitem(celery_app.conf, "CELERY_TASK_EAGER_PROPAGATES", False)
    issuer = apple_issuer.start_issuer()
    monkeypatch.setattr(issuer, "active_tokens", {})
    monkeypatch.setattr(issuer, "failure_count", 0)
    return issuer


def sign_in(credential=None):
    """Return a client with the session of an Apple sign-in."""
    client = create_client()
    token = client.post("/auth/apple", credential or build_apple_credential()).json()["token"]
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


def test_deletion_revokes_and_erases_the_refresh_token(apple):
    client = sign_in()
    assert len(apple.active_tokens) == 1

    client.delete("/me")

    assert not apple.active_tokens
    assert not AppleGrant.objects.exists()


def test_deletion_leaves_the_token_of_another_user(apple):
    sign_in(build_apple_credential(sub="other", email=None))
    other_tokens = dict(apple.active_tokens)

    sign_in().delete("/me")

    assert apple.active_tokens == other_tokens


def test_token_is_exchanged_and_revoked_for_the_bundle_id_that_signed_in(apple, settings):
    settings.APPLE_BUNDLE_IDS = ["app.firstpick.mobile", "app.firstpick.beta"]
    client = sign_in(build_apple_credential(aud="app.firstpick.beta"))
    assert list(apple.active_tokens.values()) == ["app.firstpick.beta"]

    client.delete("/me")

    assert not apple.active_tokens


def test_token_of_an_account_erased_for_age_is_revoked(apple):
    birth_date = {"birth_year": timezone.now().year - 10, "birth_month": 1}
    client = sign_in()
    assert len(apple.active_tokens) == 1

    client.post("/players", birth_date)

    assert not apple.active_tokens


def test_token_that_arrives_after_the_deletion_is_revoked(apple, settings):
    credential = build_apple_credential()
    authorization_code = credential.pop("authorization_code")
    sign_in(credential).delete("/me")
    fetch_apple_grant(settings.APPLE_BUNDLE_IDS[0], authorization_code)
    assert len(apple.active_tokens) == 1

    revoke_apple_grants()

    assert not apple.active_tokens


def test_code_of_another_apple_account_is_not_stored_for_this_user():
    other_user = UserFactory(apple_subject="other")
    other_code = build_apple_credential(sub="other")["authorization_code"]

    sign_in({**build_apple_credential(), "authorization_code": other_code})

    assert AppleGrant.objects.get().user == other_user


def test_exchange_is_retried_after_a_brief_outage(apple):
    apple.failure_count = 2

    sign_in()

    assert AppleGrant.objects.get().refresh_token in apple.active_tokens


def test_sign_in_works_when_the_exchange_keeps_failing(apple):
    apple.failure_count = 100

    assert sign_in().get("/me").status_code == 200
    assert not AppleGrant.objects.exists()


@pytest.mark.parametrize(
    ("setting_name", "value", "expected_text"),
    [("APPLE_PRIVATE_KEY", "", "is not set"), ("APPLE_KEY_ID", "WRONG", "invalid_client")],
)
def test_sign_in_works_and_logs_a_missing_or_wrong_key(
    settings, caplog, setting_name, value, expected_text
):
    setattr(settings, setting_name, value)

    assert sign_in().get("/me").status_code == 200
    assert expected_text in caplog.text


def test_deletion_succeeds_when_apple_is_unreachable(settings):
    client = sign_in()
    # A socket that is bound and not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.APPLE_AUTH_URL = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"

        assert client.delete("/me").status_code == 204

    assert AppleGrant.objects.get().user is None


def delete_account_during_outage(apple):
    client = sign_in()
    apple.failure_count = 1
    client.delete("/me")
    assert len(apple.active_tokens) == 1


def test_failed_revocation_is_retried(apple):
    delete_account_during_outage(apple)

    revoke_apple_grants()

    assert not apple.active_tokens


def test_new_sign_in_cancels_a_pending_revocation(apple):
    delete_account_during_outage(apple)
    sign_in()

    revoke_apple_grants()

    assert len(apple.active_tokens) == 2


def test_sign_in_during_a_revocation_run_keeps_its_grant(apple):
    delete_account_during_outage(apple)
    loaded_grant = AppleGrant.objects.get()
    sign_in()

    revoke_grant(loaded_grant)

    assert len(apple.active_tokens) == 2
    assert AppleGrant.objects.get().user is not None


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(13, 1), (15, 0)])
def test_unrevoked_token_is_erased_after_14_days(apple, time_machine, elapsed_days, expected_count):
    delete_account_during_outage(apple)
    apple.failure_count = 1
    time_machine.move_to(timezone.now() + timedelta(days=elapsed_days))

    revoke_apple_grants()

    assert AppleGrant.objects.count() == expected_count


def test_log_holds_no_code_token_or_subject(apple, caplog):
    apple.failure_count = 100
    sign_in()
    apple.failure_count = 0
    delete_account_during_outage(apple)

    assert "Revoking Apple grant" in caplog.text
    # "eyJ" starts every JWT, such as the client secret.
    assert not any(text in caplog.text for text in ["code-", "refresh-", "eyJ", "001234.abcdef"])


def test_export_holds_no_refresh_token():
    export_text = sign_in().get("/me/export").getvalue().decode()

    assert AppleGrant.objects.get().refresh_token not in export_text

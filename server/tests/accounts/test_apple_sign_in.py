import pytest

from accounts.models import User, UserStatus
from tests.accounts.apple_issuer import build_apple_credential, generate_private_key
from tests.client import create_client
from tests.factories.accounts import UserFactory

pytestmark = pytest.mark.django_db


def post_credential(credential):
    return create_client().post("/auth/apple", credential)


def sign_in(**options):
    return post_credential(build_apple_credential(**options))


def test_first_sign_in_creates_an_account_with_a_working_session():
    session = sign_in().json()

    response = create_client().get("/me", HTTP_AUTHORIZATION=f"Bearer {session['token']}")

    assert (response.json()["email"], response.json()["role"]) == ("maya@example.com", None)


def test_account_is_keyed_on_the_subject_when_the_email_changes():
    user_id = sign_in().json()["user"]["id"]
    UserFactory(email="other@example.com")

    assert sign_in(email="other@example.com").json()["user"]["id"] == user_id


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_joins_the_existing_account(email_verified):
    user = UserFactory(email="maya@example.com")

    response = sign_in(email="Maya@Example.com", email_verified=email_verified)

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_is_neither_joined_nor_stored(email_verified):
    user = UserFactory(email="maya@example.com")

    new_user = sign_in(email_verified=email_verified).json()["user"]

    assert new_user["id"] != str(user.id)
    assert new_user["email"] is None


def test_two_subjects_without_an_email_get_separate_accounts():
    sign_in(sub="first", email=None)
    sign_in(sub="second", email=None)

    assert User.objects.count() == 2


@pytest.mark.parametrize(
    "options",
    [
        {"iss": "https://issuer.example"},
        {"aud": "com.example.other"},
        {"exp": 1_000_000},
        {"exp": None},
        {"sub": None},
        {"nonce": "0" * 64},
        {"nonce": None},
        {"key_id": "unknown-key"},
        {"algorithm": "HS256", "key": "a-shared-secret-of-at-least-32-bytes"},
    ],
    ids=str,
)
def test_invalid_token_is_refused(options):
    response = sign_in(**options)

    assert (response.status_code, response.json()["code"]) == (400, "apple_token_invalid")
    assert not User.objects.exists()


def test_token_signed_with_another_key_is_refused():
    assert sign_in(key=generate_private_key()).json()["code"] == "apple_token_invalid"


def test_malformed_token_is_refused():
    credential = {**build_apple_credential(), "identity_token": "not-a-token"}

    assert post_credential(credential).json()["code"] == "apple_token_invalid"


def test_credential_signs_in_only_once():
    credential = build_apple_credential()

    assert [post_credential(credential).status_code for _ in range(2)] == [200, 429]


def test_key_server_outage_returns_503(settings):
    credential = build_apple_credential()
    settings.APPLE_AUTH_URL += "/unavailable"

    response = post_credential(credential)

    assert (response.status_code, response.json()["code"]) == (503, "apple_unavailable")


def test_suspended_user_is_told_why():
    UserFactory(email="maya@example.com", status=UserStatus.SUSPENDED, suspension_reason="Spam")

    assert "Reason: Spam" in sign_in().json()["message"]

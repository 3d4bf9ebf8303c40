from django.test import TestCase
from rest_framework.test import APIClient

from accounts.models import Session
from accounts.sessions import issue_token


class CommittingClient(APIClient):
    """Runs a request's after-commit callbacks, which the test's transaction would hold back."""

    def request(self, **request):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**request)


def create_token(account):
    """Return a session token for a User, a PlayerProfile or a RecruiterProfile."""
    return issue_token(Session.objects.create(user_id=account.pk))


def create_client(account=None):
    """Return an API client that is signed in as account, or signed out."""
    client = CommittingClient()
    if account is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(account)}")
    return client

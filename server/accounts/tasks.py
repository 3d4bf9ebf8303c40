import logging

from celery import shared_task
from django.conf import settings
from django.utils import timezone

from accounts.apple_api import AppleRefusalError, AppleUnavailableError, exchange_authorization_code
from accounts.apple_grants import revoke_grant, save_grant
from accounts.models import AppleGrant, Session, SignInCode, User, UserStatus
from accounts.sessions import SESSION_LIFETIME
from core.failures import isolate_failure

logger = logging.getLogger(__name__)


@shared_task
def delete_expired_sign_ins() -> None:
    """Delete expired codes and sessions, and the accounts that were abandoned before onboarding."""
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(renewed_at__lte=now - SESSION_LIFETIME).delete()
    User.objects.filter(
        role=None, status=UserStatus.ACTIVE, sessions=None, created_at__lte=now - SESSION_LIFETIME
    ).delete()


# The retries end within the 5 minutes for which authorization_code is valid.
@shared_task(autoretry_for=[AppleUnavailableError], retry_backoff=15, max_retries=4)
def fetch_apple_grant(client_id: str, authorization_code: str) -> None:
    if not settings.APPLE_PRIVATE_KEY:
        logger.error("APPLE_PRIVATE_KEY is not set, so this Apple sign-in cannot be revoked")
        return
    try:
        save_grant(client_id, exchange_authorization_code(client_id, authorization_code))
    except AppleRefusalError as error:
        logger.error("Apple refused an authorization code: %s", error)


@shared_task
def revoke_apple_grants() -> None:
    """Revoke the grants whose account is gone."""
    for grant in AppleGrant.objects.filter(user=None):
        with isolate_failure("revoke_grant", grant.id):
            revoke_grant(grant)

"""Keeps Apple's refresh token from a sign-in until the account is gone, and then revokes it."""

import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.apple_api import (
    AppleRefusalError,
    AppleTokens,
    AppleUnavailableError,
    revoke_refresh_token,
)
from accounts.models import AppleGrant, User

# Shorter than the 30 days within which a deleted user's data must be erased.
REVOCATION_RETRY_PERIOD = timedelta(days=14)

logger = logging.getLogger(__name__)


@transaction.atomic
def save_grant(client_id: str, tokens: AppleTokens) -> None:
    """Store tokens. They replace an earlier grant, and cancel its pending revocation."""
    # None if the account was deleted since the sign-in, which leaves the grant to be revoked.
    user = User.objects.select_for_update(no_key=True).filter(apple_subject=tokens.subject).first()
    AppleGrant.objects.update_or_create(
        subject=tokens.subject,
        client_id=client_id,
        defaults={"user": user, "refresh_token": tokens.refresh_token, "first_attempt_at": None},
    )


def revoke_grant(grant: AppleGrant) -> None:
    """Revoke and delete grant. If Apple fails, keep it for REVOCATION_RETRY_PERIOD."""
    now = timezone.now()
    unchanged_grant = AppleGrant.objects.filter(id=grant.id, refresh_token=grant.refresh_token)
    if grant.first_attempt_at and now - grant.first_attempt_at > REVOCATION_RETRY_PERIOD:
        logger.error("Deleting Apple grant %s without revoking it", grant.id)
        unchanged_grant.delete()
        return
    if not unchanged_grant.update(first_attempt_at=grant.first_attempt_at or now):
        return
    try:
        revoke_refresh_token(grant.client_id, grant.refresh_token)
    except (AppleRefusalError, AppleUnavailableError) as error:
        logger.warning("Revoking Apple grant %s failed: %s", grant.id, error)
    else:
        unchanged_grant.delete()

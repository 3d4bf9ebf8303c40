from celery import shared_task
from django.utils import timezone

from accounts.models import Session, SignInCode, User, UserStatus
from accounts.sessions import SESSION_LIFETIME


@shared_task
def delete_expired_sign_ins() -> None:
    """Delete expired codes and sessions, and the accounts that were abandoned before onboarding."""
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(renewed_at__lte=now - SESSION_LIFETIME).delete()
    User.objects.filter(
        role=None, status=UserStatus.ACTIVE, sessions=None, created_at__lte=now - SESSION_LIFETIME
    ).delete()

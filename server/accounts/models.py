from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.models import UuidModel

DELETED_USER_NAME = "Deleted user"


class Role(models.TextChoices):
    PLAYER = "player"
    RECRUITER = "recruiter"
    ORGANIZER = "organizer"


class UserStatus(models.TextChoices):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class User(UuidModel, AbstractBaseUser):
    # Sign-in is by code or Apple token, so the inherited password columns are removed.
    password = None  # type: ignore[assignment]
    last_login = None

    # Lower-case. Deletion sets email and apple_subject to null, which frees them.
    email = models.EmailField(unique=True, null=True)
    apple_subject = models.CharField(max_length=255, unique=True, null=True)
    # Null until onboarding is complete.
    role = models.CharField(max_length=16, choices=Role, null=True)
    status = models.CharField(max_length=16, choices=UserStatus, default=UserStatus.ACTIVE)
    suspension_reason = models.CharField(max_length=500, blank=True)
    terms_accepted_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    USERNAME_FIELD = "email"

    class Meta:
        # Partial, so that SQLite never chooses them for the common values of these columns.
        indexes = [
            models.Index(fields=["id"], condition=Q(role=Role.ORGANIZER), name="organizers"),
            models.Index(
                fields=["id"], condition=Q(status=UserStatus.SUSPENDED), name="suspended_users"
            ),
        ]


class Session(UuidModel):
    """One signed-in device. A token is valid only while its session row exists."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    renewed_at = models.DateTimeField(default=timezone.now)


class SignInCode(models.Model):
    """The latest code sent to an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class AppleGrant(models.Model):
    """Apple's refresh token for one Apple account and bundle id, kept only to be revoked."""

    # Null once the account is deleted or erased, which marks the grant for revocation.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="apple_grants")
    subject = models.CharField(max_length=255)
    client_id = models.CharField(max_length=255)
    refresh_token = models.TextField()
    # When its revocation was first attempted.
    first_attempt_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["subject", "client_id"], name="one_grant_per_client"),
        ]

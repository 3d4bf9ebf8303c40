from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel
from core.states import STATE_NAMES
from games.models import Game


class School(UuidModel):
    """A directory entry. It is listed under Schools only once verified."""

    name = models.CharField(max_length=120)
    city = models.CharField(max_length=60, blank=True)
    state = models.CharField(max_length=2, choices=STATE_NAMES)
    # The IPEDS UNITID. Null for a school that a recruiter requested.
    ipeds_id = models.PositiveIntegerField(null=True, unique=True)
    verified = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    logo = models.FileField(upload_to="logos", blank=True)
    games = models.ManyToManyField(Game, related_name="schools")
    offers_scholarship = models.BooleanField(default=False)
    scholarship_note = models.CharField(max_length=500, blank=True)
    looking_for = models.CharField(max_length=1000, blank=True)


class RecruiterStatus(models.TextChoices):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class RecruiterProfile(models.Model):
    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="recruiter_profile"
    )
    school = models.ForeignKey(School, models.PROTECT, related_name="recruiters")
    display_name = models.CharField(max_length=40, blank=True)
    title = models.CharField(max_length=60)
    status = models.CharField(
        max_length=16, choices=RecruiterStatus, default=RecruiterStatus.PENDING
    )
    rejection_reason = models.CharField(max_length=500, blank=True)
    applied_at = models.DateTimeField(default=timezone.now)

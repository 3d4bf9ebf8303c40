from typing import Any

from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel
from core.states import STATE_NAMES
from core.text import normalize_search_text
from games.models import Game

# The US college directory also covers the three freely associated states.
SCHOOL_STATE_NAMES = {
    **STATE_NAMES,
    "FM": "Micronesia",
    "MH": "Marshall Islands",
    "PW": "Palau",
}
SEARCH_FIELDS = ["search_name", "search_aliases", "search_text"]
# People add or drop these words freely: "The Ohio State University", "University at Buffalo".
STOP_WORDS = {"the", "of", "at", "and", "in"}


def build_acronym(name: str) -> str:
    """Return the initials of name without its campus: "osu" for "Ohio State University-Lima"."""
    words = normalize_search_text(name.partition("-")[0]).split()
    return "".join(word[0] for word in words if word not in STOP_WORDS)


class School(UuidModel):
    """A directory entry. It is listed under Schools only once verified."""

    name = models.CharField(max_length=120)
    city = models.CharField(max_length=60, blank=True)
    state = models.CharField(max_length=2, choices=SCHOOL_STATE_NAMES)
    # The IPEDS UNITID. Null for a school that a recruiter requested.
    ipeds_id = models.PositiveIntegerField(null=True, unique=True)
    aliases = models.TextField(blank=True)
    website = models.CharField(max_length=200, blank=True)
    # The IPEDS enrollment category, from 1 (under 1,000) to 5 (20,000 or more). 0 is unknown.
    size_category = models.PositiveSmallIntegerField(default=0)
    verified = models.BooleanField(default=False)
    # True for a school that an Organizer rejected or unlisted. It leaves the directory.
    rejected = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    logo = models.FileField(upload_to="logos", blank=True)
    games = models.ManyToManyField(Game, related_name="schools")
    offers_scholarship = models.BooleanField(default=False)
    scholarship_note = models.CharField(max_length=500, blank=True)
    looking_for = models.CharField(max_length=1000, blank=True)

    # Written by update_search_fields. Each word of the last two has a space on both sides.
    search_name = models.TextField(default="")
    search_aliases = models.TextField(default="")
    search_text = models.TextField(default="")

    class Meta:
        indexes = [
            # Most rows are unverified directory entries, which the school list leaves out.
            models.Index(
                fields=["search_name", "id"],
                condition=models.Q(verified=True),
                name="verified_school_by_name",
            ),
        ]

    def save(self, **kwargs: Any) -> None:
        self.update_search_fields()
        if kwargs.get("update_fields"):
            kwargs["update_fields"] = {*kwargs["update_fields"], *SEARCH_FIELDS}
        super().save(**kwargs)

    def update_search_fields(self) -> None:
        """Derive SEARCH_FIELDS. save calls this; bulk_create and bulk_update do not."""
        location = f"{self.city} {self.state} {SCHOOL_STATE_NAMES[self.state]}"
        self.search_name = normalize_search_text(self.name)
        self.search_aliases = f" {build_acronym(self.name)} {normalize_search_text(self.aliases)} "
        self.search_text = (
            f" {self.search_name}{self.search_aliases}{normalize_search_text(location)} "
        )


class RecruiterStatus(models.TextChoices):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class RecruiterProfile(models.Model):
    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="recruiter_profile"
    )
    school = models.ForeignKey(School, models.PROTECT, related_name="recruiters")
    display_name = models.CharField(max_length=40)
    title = models.CharField(max_length=60)
    status = models.CharField(
        max_length=16, choices=RecruiterStatus, default=RecruiterStatus.PENDING
    )
    rejection_reason = models.CharField(max_length=500, blank=True)
    applied_at = models.DateTimeField(default=timezone.now)

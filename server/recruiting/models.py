from typing import Any

from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.contact_info import find_contact_info
from core.models import UuidModel
from games.models import TIER_COUNT, Game
from players.models import PlayerProfile
from schools.models import RecruiterProfile, School


class Opening(UuidModel):
    """A roster need of a school. An empty or null requirement is not asked of players."""

    school = models.ForeignKey(School, models.CASCADE, related_name="openings")
    game = models.ForeignKey(Game, models.PROTECT, related_name="openings")
    role = models.CharField(max_length=40, blank=True)
    grad_years = models.JSONField(default=list)
    min_rank_tier = models.PositiveSmallIntegerField(null=True)
    min_gpa = models.DecimalField(max_digits=3, decimal_places=2, null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(min_rank_tier__range=(1, TIER_COUNT)), name="opening_rank_tier_range"
            ),
        ]


class Stage(models.TextChoices):
    PROSPECT = "prospect"
    CONTACTED = "contacted"
    EVALUATING = "evaluating"
    OFFERED = "offered"
    COMMITTED = "committed"
    PASSED = "passed"


class SavedPlayer(UuidModel):
    """A player in one recruiter's pipeline. Private to that recruiter."""

    recruiter = models.ForeignKey(RecruiterProfile, models.CASCADE, related_name="saved_players")
    player = models.ForeignKey(PlayerProfile, models.CASCADE, related_name="saves")
    stage = models.CharField(max_length=16, choices=Stage, default=Stage.PROSPECT)
    note = models.CharField(max_length=2000, blank=True)
    # Derived from note by save. Checking 2,000 long notes would add seconds to a CSV export.
    note_has_contact_info = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["recruiter", "player"], name="one_save_per_player"),
        ]
        indexes = [
            models.Index(fields=["recruiter", "-created_at", "id"], name="saved_player_recency"),
        ]

    def save(self, **kwargs: Any) -> None:
        self.note_has_contact_info = find_contact_info(self.note) is not None
        if kwargs.get("update_fields"):
            kwargs["update_fields"] = {*kwargs["update_fields"], "note_has_contact_info"}
        super().save(**kwargs)


class SavedFilter(UuidModel):
    recruiter = models.ForeignKey(RecruiterProfile, models.CASCADE, related_name="saved_filters")
    name = models.CharField(max_length=60)
    # The parameters of GET /players, as JSON.
    criteria = models.JSONField()
    notify = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)
    # Player changes before this time are reflected in new_matches.
    checked_at = models.DateTimeField(default=timezone.now)
    # Whether the recruiter could see recruiters-only profiles when the baseline was taken.
    is_baseline_verified = models.BooleanField(default=False)
    # Incremented with each new baseline, so that a refresh detects that it read an outdated one.
    revision = models.PositiveIntegerField(default=0)


class FilterBaseline(models.Model):
    """The players who matched a saved filter when its recruiter last looked."""

    saved_filter = models.OneToOneField(
        SavedFilter, models.CASCADE, primary_key=True, related_name="baseline"
    )
    # A packed recruiting.id_sets.IdSet. A broad filter would need 250,000 rows instead.
    packed_player_ids = models.BinaryField()


class NewMatch(models.Model):
    """A player who matches a saved filter and is not in its baseline."""

    saved_filter = models.ForeignKey(
        SavedFilter, models.CASCADE, related_name="new_matches", db_index=False
    )
    player = models.ForeignKey(
        PlayerProfile, models.CASCADE, related_name="new_matches", db_index=False
    )
    # A copy of saved_filter.recruiter, so that one index lists the matches of all filters.
    recruiter = models.ForeignKey(
        RecruiterProfile, models.CASCADE, related_name="new_matches", db_index=False
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["saved_filter", "player"], name="one_match_per_player"),
        ]
        indexes = [
            models.Index(fields=["recruiter", "id"], name="new_match_recency"),
            models.Index(fields=["player", "recruiter", "id"], name="new_match_by_player"),
        ]


class NotifiedPlayer(models.Model):
    """Records that a saved search notification told recruiter about player."""

    recruiter = models.ForeignKey(RecruiterProfile, models.CASCADE, related_name="notified_players")
    player = models.ForeignKey(PlayerProfile, models.CASCADE, related_name="recruiter_notices")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["recruiter", "player"], name="one_notice_per_player"),
        ]


class ProfileView(UuidModel):
    """One school's views of a profile on one day. It does not record which recruiter looked."""

    player = models.ForeignKey(PlayerProfile, models.CASCADE, related_name="profile_views")
    school = models.ForeignKey(School, models.CASCADE, related_name="profile_views")
    day = models.DateField()
    # The first view of that day.
    viewed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["player", "school", "day"], name="one_view_per_day"),
        ]

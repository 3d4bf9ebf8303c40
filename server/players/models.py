from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel
from core.states import STATE_NAMES
from games.models import TIER_COUNT, Game
from schools.models import School

STARTING_SCORE = 1000


class Visibility(models.TextChoices):
    PUBLIC = "public"
    RECRUITERS = "recruiters"


class PlayerProfile(models.Model):
    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="player_profile"
    )
    display_name = models.CharField(max_length=40)
    gamer_tag = models.CharField(max_length=24)
    # gamer_tag without differences of case and Unicode form. Deletion sets it to null.
    gamer_tag_key = models.CharField(max_length=200, unique=True, null=True)
    grad_year = models.PositiveSmallIntegerField()
    state = models.CharField(max_length=2, choices=STATE_NAMES)
    gpa = models.DecimalField(max_digits=3, decimal_places=2, null=True)
    gpa_verified = models.BooleanField(default=False)
    bio = models.CharField(max_length=500, blank=True)
    visibility = models.CharField(max_length=16, choices=Visibility, default=Visibility.RECRUITERS)
    committed_school = models.ForeignKey(
        School, models.SET_NULL, null=True, related_name="committed_players"
    )
    age_checked_at = models.DateTimeField(default=timezone.now)

    # Copies of facts from other tables, so that lists need no join.
    is_active = models.BooleanField(default=True)
    ready_clip_count = models.PositiveSmallIntegerField(default=0)
    completed_match_count = models.PositiveIntegerField(default=0)

    # Written only by players.ledger.
    varsity_score = models.PositiveIntegerField(default=STARTING_SCORE)
    score_reached_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(gpa__range=(0, 4)), name="player_gpa_range"),
        ]


class GameEntry(UuidModel):
    player = models.ForeignKey(PlayerProfile, models.CASCADE, related_name="game_entries")
    game = models.ForeignKey(Game, models.PROTECT, related_name="entries")
    rank_tier = models.PositiveSmallIntegerField()
    rank_label = models.CharField(max_length=40, blank=True)
    role = models.CharField(max_length=40, blank=True)
    stats = models.JSONField(default=dict)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["player", "game"], name="one_entry_per_game"),
            models.CheckConstraint(
                condition=Q(rank_tier__range=(1, TIER_COUNT)), name="entry_rank_tier_range"
            ),
        ]


class SchoolFollow(UuidModel):
    player = models.ForeignKey(PlayerProfile, models.CASCADE, related_name="school_follows")
    school = models.ForeignKey(School, models.CASCADE, related_name="follows")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["school", "player"], name="one_follow_per_school"),
        ]


class ScoreReason(models.TextChoices):
    PROFILE_COMPLETE = "profile_complete"
    MATCH_WIN = "match_win"
    MATCH_LOSS = "match_loss"
    TOURNAMENT_WIN = "tournament_win"
    RUNNER_UP = "runner_up"
    SEMIFINAL = "semifinal"
    CORRECTION = "correction"


class ScoreEvent(UuidModel):
    """One change of a player's score. Rows are append-only."""

    player = models.ForeignKey(PlayerProfile, models.CASCADE, related_name="score_events")
    # The amount applied after the floor of 0.
    delta = models.IntegerField()
    reason = models.CharField(max_length=32, choices=ScoreReason)
    # Where it was earned, such as "Winter Open · Semifinal". It names no user.
    description = models.CharField(max_length=200, blank=True)
    source_match = models.UUIDField(null=True, db_index=True)
    source_tournament = models.UUIDField(null=True, db_index=True)
    reversed_event = models.OneToOneField(
        "self", models.CASCADE, null=True, related_name="reversal"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["player"],
                condition=Q(reason=ScoreReason.PROFILE_COMPLETE),
                name="one_profile_bonus_per_player",
            ),
        ]

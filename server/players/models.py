from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel
from core.states import STATE_NAMES
from games.models import TIER_COUNT, Game
from schools.models import School

STARTING_SCORE = 1000
MAX_SEARCH_TERM_LENGTH = 40

# Each search index ends with the filtered columns, so a rejected row costs no table lookup.
SEARCH_INDEX_FIELDS = [
    "-varsity_score",
    "user",
    "grad_year",
    "gpa",
    "visibility",
    "is_active",
    "committed_school",
    "name_words",
]
ENTRY_INDEX_FIELDS = [
    "-player_varsity_score",
    "player",
    "rank_tier",
    "role",
    "player_grad_year",
    "player_gpa",
    "player_visibility",
    "player_is_active",
    "player_committed_school_id",
    "player_name_words",
]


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
    gamer_tag_key = models.TextField(unique=True, null=True)
    grad_year = models.PositiveSmallIntegerField()
    state = models.CharField(max_length=2, choices=STATE_NAMES)
    gpa = models.DecimalField(max_digits=3, decimal_places=2, null=True)
    gpa_verified = models.BooleanField(default=False)
    bio = models.CharField(max_length=500, blank=True)
    visibility = models.CharField(max_length=16, choices=Visibility, default=Visibility.RECRUITERS)
    committed_school = models.ForeignKey(
        School, models.SET_NULL, null=True, related_name="committed_players", db_index=False
    )
    age_checked_at = models.DateTimeField(default=timezone.now)
    # Set by every write that can make the player match a search. Saved searches read it.
    changed_at = models.DateTimeField(default=timezone.now, db_index=True)

    # Copies of facts from other tables, so that lists need no join.
    # The player's search terms, each after a space. players.search_terms writes it.
    name_words = models.TextField(default="")
    is_active = models.BooleanField(default=True)
    ready_clip_count = models.PositiveSmallIntegerField(default=0)
    completed_match_count = models.PositiveIntegerField(default=0)

    # Written only by players.ledger.
    varsity_score = models.PositiveIntegerField(default=STARTING_SCORE)
    score_reached_at = models.DateTimeField(default=timezone.now)

    # Not columns. players.profiles.get_profiles sets them for one viewer.
    national_rank: int | None
    is_interested: bool

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(gpa__range=(0, 4)), name="player_gpa_range"),
        ]
        indexes = [
            models.Index(fields=[*SEARCH_INDEX_FIELDS, "state"], name="player_by_score"),
            models.Index(fields=["state", *SEARCH_INDEX_FIELDS], name="player_by_state_and_score"),
            # Partial, or SQLite would choose it for search's `committed_school IS NULL`.
            models.Index(
                fields=["committed_school"],
                condition=Q(committed_school__isnull=False),
                name="player_by_committed_school",
            ),
        ]


class SearchTerm(models.Model):
    """One word of a player's name or gamer tag. players.search_terms writes these."""

    player = models.ForeignKey(
        PlayerProfile, models.CASCADE, related_name="search_terms", db_index=False
    )
    term = models.CharField(max_length=MAX_SEARCH_TERM_LENGTH)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["player", "term"], name="unique_term_per_player"),
        ]
        indexes = [models.Index(fields=["term", "player"], name="search_term_by_prefix")]


class GameEntry(UuidModel):
    player = models.ForeignKey(
        PlayerProfile, models.CASCADE, related_name="game_entries", db_index=False
    )
    game = models.ForeignKey(Game, models.PROTECT, related_name="entries", db_index=False)
    rank_tier = models.PositiveSmallIntegerField()
    rank_label = models.CharField(max_length=40, blank=True)
    role = models.CharField(max_length=40, blank=True)
    stats = models.JSONField(default=dict)
    updated_at = models.DateTimeField(default=timezone.now)

    # Copies of the profile's columns, so that a search in one game filters and sorts in one index.
    # players.entry_copies writes them.
    player_varsity_score = models.PositiveIntegerField()
    player_grad_year = models.PositiveSmallIntegerField()
    player_state = models.CharField(max_length=2)
    player_gpa = models.DecimalField(max_digits=3, decimal_places=2, null=True)
    player_visibility = models.CharField(max_length=16)
    player_is_active = models.BooleanField()
    player_committed_school_id = models.UUIDField(null=True)
    player_name_words = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["player", "game"], name="one_entry_per_game"),
            models.CheckConstraint(
                condition=Q(rank_tier__range=(1, TIER_COUNT)), name="entry_rank_tier_range"
            ),
        ]
        indexes = [
            models.Index(
                fields=["game", *ENTRY_INDEX_FIELDS, "player_state"], name="entry_by_score"
            ),
            models.Index(
                fields=["game", "player_state", *ENTRY_INDEX_FIELDS],
                name="entry_by_state_and_score",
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

    player = models.ForeignKey(
        PlayerProfile, models.CASCADE, related_name="score_events", db_index=False
    )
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
        indexes = [
            models.Index(fields=["player", "-created_at", "id"], name="score_event_newest_first"),
        ]


class RankSnapshot(models.Model):
    """One computation of the national ranks, by scores.ranking. The newest published is current."""

    computed_at = models.DateTimeField(default=timezone.now)
    is_published = models.BooleanField(default=False)


class RankEntry(models.Model):
    """A ranked player as of one snapshot.

    Rows are written in rank order, so every index only appends. An index or a constraint on player
    would make those writes random and several times slower; RankLookupShard takes its place.
    """

    snapshot = models.ForeignKey(
        RankSnapshot, models.CASCADE, related_name="entries", db_index=False
    )
    # A cascade would scan the table. The purge finds the rows with players.ranks.get_rank_entries.
    player = models.ForeignKey(
        PlayerProfile,
        models.DO_NOTHING,
        related_name="rank_entries",
        db_index=False,
        db_constraint=False,
    )
    national_rank = models.PositiveIntegerField()
    varsity_score = models.PositiveIntegerField()
    grad_year = models.PositiveSmallIntegerField()
    state = models.CharField(max_length=2)

    class Meta:
        indexes = [
            models.Index(fields=["snapshot", "national_rank", "grad_year"], name="rank_in_order"),
            models.Index(
                fields=["snapshot", "state", "national_rank", "grad_year"], name="rank_by_state"
            ),
        ]


class RankLookupShard(models.Model):
    """Maps the hexadecimal ids of one shard of players to their ranks in one snapshot."""

    snapshot = models.ForeignKey(
        RankSnapshot, models.CASCADE, related_name="lookup_shards", db_index=False
    )
    shard = models.PositiveSmallIntegerField()
    rank_by_player_id = models.JSONField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["snapshot", "shard"], name="one_lookup_per_shard"),
        ]

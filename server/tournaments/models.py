"""Players are referenced by User, whose row outlives the purge, so that brackets stay whole."""

from datetime import datetime, timedelta

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel
from games.models import Game
from schools.models import School
from tournaments.choices import (
    DisputeStatus,
    MatchOutcome,
    MatchState,
    RegistrationStatus,
    ScoreReportStatus,
    TournamentFormat,
    TournamentState,
)

CAPACITIES = [4, 8, 16, 32, 64, 128, 256]
CHECK_IN_WINDOW = timedelta(minutes=60)
DISPUTE_WINDOW = timedelta(minutes=15)


class Tournament(UuidModel):
    game = models.ForeignKey(Game, models.PROTECT, related_name="tournaments")
    name = models.CharField(max_length=60)
    format = models.CharField(
        max_length=16, choices=TournamentFormat, default=TournamentFormat.SINGLE_ELIM
    )
    capacity = models.PositiveSmallIntegerField()
    reg_opens = models.DateTimeField()
    reg_closes = models.DateTimeField()
    starts_at = models.DateTimeField()
    # May lag behind reg_opens and reg_closes. Read it through tournaments.lifecycle.
    state = models.CharField(max_length=16, choices=TournamentState, default=TournamentState.DRAFT)
    rules = models.TextField(blank=True)
    # 0 until the bracket is seeded.
    round_count = models.PositiveSmallIntegerField(default=0)
    cancellation_reason = models.CharField(max_length=500, blank=True)
    # Cancelled before it opened, so it stays hidden like a draft.
    is_discarded_draft = models.BooleanField(default=False)
    is_check_in_announced = models.BooleanField(default=False)
    # True from seeding until a task has told the players of their first match or bye.
    is_seeding_notice_pending = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["state", "-starts_at", "id"], name="tournament_by_state")]
        constraints = [
            models.CheckConstraint(
                condition=Q(capacity__in=CAPACITIES), name="tournament_capacity_power_of_2"
            ),
            models.CheckConstraint(
                condition=Q(reg_opens__lte=F("reg_closes"), reg_closes__lte=F("starts_at")),
                name="tournament_dates_in_order",
            ),
        ]

    @property
    def check_in_opens(self) -> datetime:
        return self.starts_at - CHECK_IN_WINDOW


class RegistrationQuerySet(models.QuerySet["Registration"]):
    def exclude_withdrawn(self) -> "RegistrationQuerySet":
        return self.exclude(status=RegistrationStatus.WITHDRAWN)


class Registration(UuidModel):
    tournament = models.ForeignKey(
        Tournament, models.CASCADE, related_name="registrations", db_index=False
    )
    player = models.ForeignKey(User, models.PROTECT, related_name="registrations")
    seed = models.PositiveSmallIntegerField(null=True)
    status = models.CharField(
        max_length=16, choices=RegistrationStatus, default=RegistrationStatus.REGISTERED
    )
    # Before seeding this bars registering again. After it, the player forfeits the next match.
    is_disqualified = models.BooleanField(default=False)
    final_place = models.PositiveSmallIntegerField(null=True)
    registered_at = models.DateTimeField(default=timezone.now)

    objects = RegistrationQuerySet.as_manager()

    class Meta:
        indexes = [
            # Gives a tournament's entrant count and its champion without a table lookup per row.
            models.Index(fields=["tournament", "final_place", "status"], name="entrant_by_place"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["tournament", "player"], name="one_registration_per_player"
            ),
            models.UniqueConstraint(fields=["tournament", "seed"], name="one_player_per_seed"),
        ]


class ScoutingSchool(UuidModel):
    tournament = models.ForeignKey(Tournament, models.CASCADE, related_name="scouting_schools")
    school = models.ForeignKey(School, models.CASCADE, related_name="scouted_tournaments")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tournament", "school"], name="one_scout_per_school"),
        ]


class Match(UuidModel):
    tournament = models.ForeignKey(Tournament, models.CASCADE, related_name="matches")
    # round starts at 1 and slot at 0. The winner moves to (round + 1, slot // 2).
    round = models.PositiveSmallIntegerField()
    slot = models.PositiveSmallIntegerField()
    player_a = models.ForeignKey(User, models.PROTECT, null=True, related_name="matches_as_a")
    player_b = models.ForeignKey(User, models.PROTECT, null=True, related_name="matches_as_b")
    score_a = models.PositiveSmallIntegerField(null=True)
    score_b = models.PositiveSmallIntegerField(null=True)
    winner = models.ForeignKey(User, models.PROTECT, null=True, related_name="won_matches")
    state = models.CharField(max_length=16, choices=MatchState, default=MatchState.PENDING)
    outcome = models.CharField(max_length=16, choices=MatchOutcome, null=True)
    # True while a dispute in an earlier round keeps this match pending.
    is_on_hold = models.BooleanField(default=False)
    scheduled_at = models.DateTimeField(null=True)
    # When the current winner was decided. The dispute window starts here.
    completed_at = models.DateTimeField(null=True)
    # Increases with each change to the match. A player's score report is not such a change.
    version = models.PositiveIntegerField(default=1)
    updated_at = models.DateTimeField(default=timezone.now)

    # Readable only by the two players and Organizers.
    lobby_details = models.CharField(max_length=500, blank=True)
    ruling_note = models.CharField(max_length=500, blank=True)
    report_status = models.CharField(
        max_length=16, choices=ScoreReportStatus, default=ScoreReportStatus.NONE
    )

    class Meta:
        indexes = [models.Index(fields=["state", "tournament"], name="match_by_state")]
        constraints = [
            models.UniqueConstraint(
                fields=["tournament", "round", "slot"], name="one_match_per_slot"
            ),
            models.CheckConstraint(
                condition=Q(winner=None) | Q(winner=F("player_a")) | Q(winner=F("player_b")),
                name="match_winner_is_a_player",
            ),
        ]


class ScoreReport(UuidModel):
    """The score of a match as one of its players reports it."""

    match = models.ForeignKey(Match, models.CASCADE, related_name="score_reports")
    player = models.ForeignKey(User, models.CASCADE, related_name="score_reports")
    score_a = models.PositiveSmallIntegerField()
    score_b = models.PositiveSmallIntegerField()
    reported_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["match", "player"], name="one_score_report_per_player"),
        ]


class Dispute(UuidModel):
    match = models.ForeignKey(Match, models.CASCADE, related_name="disputes")
    player = models.ForeignKey(User, models.CASCADE, related_name="disputes")
    reason = models.CharField(max_length=500)
    status = models.CharField(max_length=16, choices=DisputeStatus, default=DisputeStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["match", "player"], name="one_dispute_per_player"),
        ]

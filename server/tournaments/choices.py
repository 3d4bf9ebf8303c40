from django.db.models import TextChoices


class TournamentFormat(TextChoices):
    SINGLE_ELIM = "single_elim"


class TournamentState(TextChoices):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"
    LIVE = "live"
    COMPLETE = "complete"
    CANCELLED = "cancelled"


class Phase(TextChoices):
    """A tab of the tournament list."""

    UPCOMING = "upcoming"
    LIVE = "live"
    PAST = "past"


class RegistrationStatus(TextChoices):
    REGISTERED = "registered"
    WITHDRAWN = "withdrawn"
    CHECKED_IN = "checked_in"


class MatchState(TextChoices):
    PENDING = "pending"
    READY = "ready"
    LIVE = "live"
    DONE = "done"
    DISPUTED = "disputed"


class MatchOutcome(TextChoices):
    """How a finished match was decided. Only PLAYED has a score and pays match points."""

    PLAYED = "played"
    FORFEIT = "forfeit"
    DOUBLE_FORFEIT = "double_forfeit"
    # The opponent's slot is empty: from seeding (BYE) or after a match without a winner.
    BYE = "bye"
    WALKOVER = "walkover"
    # A slot is empty and nobody advances.
    NO_CONTEST = "no_contest"


class ForfeitSide(TextChoices):
    A = "a"
    B = "b"
    BOTH = "both"


class ScoreReportStatus(TextChoices):
    """How the two players' score reports compare."""

    NONE = "none"
    PARTIAL = "partial"
    AGREED = "agreed"
    CONFLICTING = "conflicting"


class MatchQueue(TextChoices):
    """A list in the Organizer's match queue."""

    DISPUTED = "disputed"
    CONFLICTING = "conflicting"
    AGREED = "agreed"
    READY = "ready"
    LIVE = "live"
    DONE = "done"


class DisputeStatus(TextChoices):
    OPEN = "open"
    UPHELD = "upheld"
    CORRECTED = "corrected"


UPCOMING_STATES = [TournamentState.DRAFT, TournamentState.OPEN, TournamentState.CLOSED]
UNFINISHED_STATES = [*UPCOMING_STATES, TournamentState.LIVE]
CHECK_IN_STATES = [TournamentState.OPEN, TournamentState.CLOSED]
# The states in which the bracket can change.
BRACKET_STATES = [TournamentState.LIVE, TournamentState.COMPLETE]
PLAYABLE_MATCH_STATES = [MatchState.READY, MatchState.LIVE]
UNFINISHED_MATCH_STATES = [MatchState.PENDING, *PLAYABLE_MATCH_STATES]

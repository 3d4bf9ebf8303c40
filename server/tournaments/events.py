"""Socket events. They go to every spectator, so they hold only the public fields of a match."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import Count, Q

from core.events import get_tournament_group, publish_frame, publish_frames
from tournaments.choices import RegistrationStatus
from tournaments.models import Match, Tournament
from tournaments.selectors.match_rows import list_public_matches

# Past this many, one bracket.changed replaces the match.updated events.
MAX_MATCH_EVENT_COUNT = 16


def publish_bracket_changed(tournament_id: UUID) -> None:
    frame = {"type": "bracket.changed", "tournament_id": tournament_id}
    publish_frame(get_tournament_group(tournament_id), frame)


def publish_entrant_counts(tournament: Tournament) -> None:
    """The frame carries the counts, so that a registration does not make every viewer refetch."""
    counts = tournament.registrations.exclude_withdrawn().aggregate(
        registered_count=Count("id"),
        checked_in_count=Count("id", filter=Q(status=RegistrationStatus.CHECKED_IN)),
    )
    frame = {"type": "entrants.changed", "tournament_id": tournament.id, "state": tournament.state}
    publish_frame(get_tournament_group(tournament.id), {**frame, **counts})


def publish_match_updates(tournament_id: UUID, match_ids: Sequence[UUID]) -> None:
    if len(match_ids) > MAX_MATCH_EVENT_COUNT:
        publish_bracket_changed(tournament_id)
        return
    group = get_tournament_group(tournament_id)
    publish_frames(
        (group, {"type": "match.updated", "tournament_id": tournament_id, "match": match})
        for match in list_public_matches(Match.objects.filter(id__in=match_ids))
    )

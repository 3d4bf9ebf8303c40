from uuid import UUID

from rest_framework.response import Response

from accounts.base_views import SignedInView
from tournaments.selectors.matches import get_bracket, get_match_detail
from tournaments.selectors.tournaments import get_tournament_detail
from tournaments.serializers.matches import MatchDetailSerializer
from tournaments.serializers.tournaments import TournamentSerializer


class TournamentsBaseView(SignedInView):
    """A change answers with the tournament, bracket or match as it then is."""

    def render_tournament(self, tournament_id: UUID, status: int = 200) -> Response:
        detail = get_tournament_detail(self.viewer, tournament_id)
        return Response(TournamentSerializer(detail).data, status=status)

    def render_bracket(self, tournament_id: UUID) -> Response:
        # The rows already have BracketSerializer's shape, so up to 255 rows skip it.
        return Response({"matches": get_bracket(self.viewer, tournament_id)})

    def render_match(self, match_id: UUID) -> Response:
        return Response(MatchDetailSerializer(get_match_detail(self.viewer, match_id)).data)

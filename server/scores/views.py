from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsPlayer
from core.pagination import PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_query
from players.models import ScoreEvent
from scores.leaderboard import get_rankings_page
from scores.serializers import (
    RankingsPageSerializer,
    RankingsQuerySerializer,
    ScoreEventSerializer,
    ScoreSummarySerializer,
)
from scores.summary import get_score_summary


class RankingsView(SignedInView):
    @extend_schema(parameters=[RankingsQuerySerializer], responses=RankingsPageSerializer)
    def get(self, request: Request) -> Response:
        query = validate_query(RankingsQuerySerializer, request)
        return Response(get_rankings_page(self.viewer, query))


class ScoreSummaryView(SignedInView):
    permission = IsPlayer

    @extend_schema(responses=ScoreSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(get_score_summary(self.viewer.player_profile))


class ScoreEventListView(SignedInView):
    permission = IsPlayer

    @extend_schema(
        parameters=[PageQuerySerializer], responses=build_page_serializer(ScoreEventSerializer)
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        events = ScoreEvent.objects.filter(player_id=self.viewer.id)
        page = paginate(events, ["-created_at", "id"], query)
        return Response(page.serialize(ScoreEventSerializer))

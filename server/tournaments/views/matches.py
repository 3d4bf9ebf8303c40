from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsOrganizer, IsPlayer
from core.pagination import PageQuerySerializer, build_page_serializer
from core.validation import validate_data, validate_query
from tournaments.bracket.transitions import Score
from tournaments.choices import ForfeitSide
from tournaments.models import Match
from tournaments.selectors.match_rows import list_public_matches
from tournaments.selectors.matches import get_upcoming_match_page
from tournaments.selectors.queues import count_queued_matches, get_queue_page
from tournaments.serializers.match_inputs import (
    DisputeInputSerializer,
    ForfeitSerializer,
    MatchResultSerializer,
    MatchScoreSerializer,
    MatchUpdateSerializer,
    MatchVersionSerializer,
    QueueQuerySerializer,
    QueueScopeSerializer,
    ResolutionSerializer,
    RulingSerializer,
)
from tournaments.serializers.matches import (
    BracketSerializer,
    MatchDetailSerializer,
    QueueCountsSerializer,
    RulingPreviewSerializer,
)
from tournaments.services.disputes import dispute_result, preview_ruling, resolve_match
from tournaments.services.matches import (
    post_running_score,
    record_match_result,
    report_score,
    start_match,
    start_ready_matches,
    update_match_details,
)
from tournaments.views.base import TournamentsBaseView


class MatchQueueView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(
        operation_id="matches_list",
        parameters=[QueueQuerySerializer],
        responses=build_page_serializer(MatchDetailSerializer),
    )
    def get(self, request: Request) -> Response:
        page = get_queue_page(self.viewer, validate_query(QueueQuerySerializer, request))
        return Response(page.serialize(MatchDetailSerializer))


class QueueCountsView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(parameters=[QueueScopeSerializer], responses=QueueCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(count_queued_matches(**validate_query(QueueScopeSerializer, request)))


class UpcomingMatchListView(TournamentsBaseView):
    permission = IsPlayer

    @extend_schema(
        parameters=[PageQuerySerializer], responses=build_page_serializer(MatchDetailSerializer)
    )
    def get(self, request: Request) -> Response:
        page = get_upcoming_match_page(self.viewer, validate_query(PageQuerySerializer, request))
        return Response(page.serialize(MatchDetailSerializer))


class MatchView(TournamentsBaseView):
    method_permissions = {"PATCH": IsOrganizer}

    @extend_schema(responses=MatchDetailSerializer)
    def get(self, request: Request, match_id: UUID) -> Response:
        return self.render_match(match_id)

    @extend_schema(request=MatchUpdateSerializer, responses=MatchDetailSerializer)
    def patch(self, request: Request, match_id: UUID) -> Response:
        fields = validate_data(MatchUpdateSerializer, request.data)
        update_match_details(self.viewer, match_id, **fields)
        return self.render_match(match_id)


class StartMatchView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=MatchVersionSerializer, responses=MatchDetailSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        start_match(self.viewer, match_id, **validate_data(MatchVersionSerializer, request.data))
        return self.render_match(match_id)


class StartReadyMatchesView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=None, responses=BracketSerializer)
    def post(self, request: Request, tournament_id: UUID) -> Response:
        start_ready_matches(self.viewer, tournament_id)
        return self.render_bracket(tournament_id)


class RunningScoreView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=MatchResultSerializer, responses=MatchDetailSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        data = validate_data(MatchResultSerializer, request.data)
        version = data.pop("version", None)
        post_running_score(self.viewer, match_id, Score(**data), version)
        return self.render_match(match_id)


class ResultView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=MatchResultSerializer, responses=MatchDetailSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        data = validate_data(MatchResultSerializer, request.data)
        version = data.pop("version", None)
        record_match_result(self.viewer, match_id, Score(**data), version)
        return self.render_match(match_id)


class ForfeitView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=ForfeitSerializer, responses=MatchDetailSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        data = validate_data(ForfeitSerializer, request.data)
        record_match_result(
            self.viewer, match_id, ForfeitSide(data["forfeit"]), data.get("version")
        )
        return self.render_match(match_id)


class ScoreReportView(TournamentsBaseView):
    permission = IsPlayer

    @extend_schema(request=MatchScoreSerializer, responses=MatchDetailSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        score = Score(**validate_data(MatchScoreSerializer, request.data))
        report_score(self.viewer, match_id, score)
        return self.render_match(match_id)


class DisputeView(TournamentsBaseView):
    permission = IsPlayer

    @extend_schema(request=DisputeInputSerializer, responses=MatchDetailSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        dispute_result(self.viewer, match_id, **validate_data(DisputeInputSerializer, request.data))
        return self.render_match(match_id)


class ResolveView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=ResolutionSerializer, responses=MatchDetailSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        resolve_match(self.viewer, match_id, **validate_data(ResolutionSerializer, request.data))
        return self.render_match(match_id)


class RulingPreviewView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=RulingSerializer, responses=RulingPreviewSerializer)
    def post(self, request: Request, match_id: UUID) -> Response:
        match_ids = preview_ruling(match_id, **validate_data(RulingSerializer, request.data))
        voided_matches = list_public_matches(Match.objects.filter(id__in=match_ids))
        return Response({"voided_matches": voided_matches})

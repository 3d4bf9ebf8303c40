from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsRecruiter
from core.pagination import build_page_serializer, paginate
from core.validation import validate_data, validate_query
from recruiting import pipeline
from recruiting.access import attach_player_cards
from recruiting.comparison import compare_saved_players
from recruiting.csv_export import export_pipeline
from recruiting.home import build_recruiter_home
from recruiting.serializers import (
    ComparisonQuerySerializer,
    ComparisonSerializer,
    PipelineSerializer,
    RecruiterHomeSerializer,
    SavedPlayerCardSerializer,
    SavedPlayerChangesSerializer,
    SavedPlayerQuerySerializer,
    SavedPlayerSerializer,
)


class RecruiterHomeView(SignedInView):
    permission = IsRecruiter

    @extend_schema(responses=RecruiterHomeSerializer)
    def get(self, request: Request) -> Response:
        return Response(build_recruiter_home(self.viewer))


class SavedPlayerListView(SignedInView):
    permission = IsRecruiter

    @extend_schema(
        operation_id="saved_players_list",
        parameters=[SavedPlayerQuerySerializer],
        responses=build_page_serializer(SavedPlayerCardSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(SavedPlayerQuerySerializer, request)
        saved_players = pipeline.get_saved_players(self.viewer)
        if "stage" in query:
            saved_players = saved_players.filter(stage=query["stage"])
        rows = saved_players.values(*pipeline.SAVED_PLAYER_COLUMNS)
        page = paginate(rows, pipeline.SAVED_PLAYER_ORDERING, query)
        results = attach_player_cards(self.viewer, page.rows)
        return Response({"results": results, "next": page.next_cursor})


class SavedPlayerDetailView(SignedInView):
    permission = IsRecruiter

    @extend_schema(responses=SavedPlayerSerializer)
    def get(self, request: Request, player_id: UUID) -> Response:
        saved_player = pipeline.get_saved_player(self.viewer, player_id)
        return Response(SavedPlayerSerializer(saved_player).data)

    @extend_schema(request=SavedPlayerChangesSerializer, responses=SavedPlayerSerializer)
    def put(self, request: Request, player_id: UUID) -> Response:
        """Save the player. A stage or note that the body leaves out keeps its value."""
        changes = validate_data(SavedPlayerChangesSerializer, request.data)
        saved_player = pipeline.save_player(self.viewer, player_id, changes)
        return Response(SavedPlayerSerializer(saved_player).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, player_id: UUID) -> Response:
        pipeline.remove_saved_player(self.viewer, player_id)
        return Response(status=204)


class PipelineView(SignedInView):
    permission = IsRecruiter

    @extend_schema(responses=PipelineSerializer)
    def get(self, request: Request) -> Response:
        player_ids = pipeline.get_saved_players(self.viewer).values_list("player_id", flat=True)
        stage_counts = pipeline.count_stages(self.viewer)
        return Response({"stage_counts": stage_counts, "player_ids": list(player_ids)})


class ComparisonView(SignedInView):
    permission = IsRecruiter

    @extend_schema(parameters=[ComparisonQuerySerializer], responses=ComparisonSerializer)
    def get(self, request: Request) -> Response:
        query = validate_query(ComparisonQuerySerializer, request)
        return Response(ComparisonSerializer(compare_saved_players(self.viewer, **query)).data)


class PipelineExportView(SignedInView):
    permission = IsRecruiter

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> HttpResponse:
        disposition = content_disposition_header(as_attachment=True, filename="pipeline.csv")
        return HttpResponse(
            export_pipeline(self.viewer),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": disposition},
        )

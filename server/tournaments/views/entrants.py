from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsOrganizer
from core.jobs import enqueue_after_commit
from core.pagination import build_page_serializer
from core.validation import validate_data, validate_query
from tournaments.selectors.entrants import get_entrant_page, get_seeding_preview
from tournaments.serializers.entrants import (
    EntrantQuerySerializer,
    EntrantSerializer,
    ParticipantSerializer,
    SeedingPreviewSerializer,
    SeedingSerializer,
)
from tournaments.serializers.matches import BracketSerializer
from tournaments.serializers.tournaments import OptionalReasonSerializer
from tournaments.services.entrants import disqualify_entrant, reinstate_entrant, remove_entrant
from tournaments.services.seeding import seed_bracket
from tournaments.tasks import send_seeding_notices
from tournaments.views.base import TournamentsBaseView


class ParticipantListView(TournamentsBaseView):
    @extend_schema(
        parameters=[EntrantQuerySerializer], responses=build_page_serializer(ParticipantSerializer)
    )
    def get(self, request: Request, tournament_id: UUID) -> Response:
        query = validate_query(EntrantQuerySerializer, request)
        page = get_entrant_page(self.viewer, tournament_id, query)
        return Response(page.serialize(ParticipantSerializer))


class EntrantListView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(
        parameters=[EntrantQuerySerializer], responses=build_page_serializer(EntrantSerializer)
    )
    def get(self, request: Request, tournament_id: UUID) -> Response:
        query = validate_query(EntrantQuerySerializer, request)
        page = get_entrant_page(self.viewer, tournament_id, query)
        return Response(page.serialize(EntrantSerializer))


class EntrantView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(responses={204: None})
    def delete(self, request: Request, tournament_id: UUID, player_id: UUID) -> Response:
        remove_entrant(self.viewer, tournament_id, player_id)
        return Response(status=204)


class DisqualificationView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=OptionalReasonSerializer, responses={204: None})
    def post(self, request: Request, tournament_id: UUID, player_id: UUID) -> Response:
        data = validate_data(OptionalReasonSerializer, request.data)
        disqualify_entrant(self.viewer, tournament_id, player_id, **data)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, tournament_id: UUID, player_id: UUID) -> Response:
        reinstate_entrant(self.viewer, tournament_id, player_id)
        return Response(status=204)


class SeedingView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(parameters=[SeedingSerializer], responses=SeedingPreviewSerializer)
    def get(self, request: Request, tournament_id: UUID) -> Response:
        query = validate_query(SeedingSerializer, request)
        preview = get_seeding_preview(self.viewer, tournament_id, **query)
        return Response(SeedingPreviewSerializer(preview).data)

    @extend_schema(request=SeedingSerializer, responses=BracketSerializer)
    def post(self, request: Request, tournament_id: UUID) -> Response:
        seed_bracket(self.viewer, tournament_id, **validate_data(SeedingSerializer, request.data))
        enqueue_after_commit(send_seeding_notices)
        return self.render_bracket(tournament_id)

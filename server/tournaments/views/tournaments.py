from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsOrganizer, IsPlayer
from core.pagination import PageQuerySerializer, build_page_serializer
from core.validation import validate_data, validate_query
from schools.permissions import IsVerifiedRecruiter
from tournaments.selectors.records import get_history_page
from tournaments.selectors.tournaments import get_scouting_school_page, get_tournament_page
from tournaments.serializers.matches import BracketSerializer
from tournaments.serializers.tournaments import (
    OptionalReasonSerializer,
    ScoutingSchoolSerializer,
    TournamentCardSerializer,
    TournamentHistoryEntrySerializer,
    TournamentInputSerializer,
    TournamentQuerySerializer,
    TournamentSerializer,
)
from tournaments.services.registrations import (
    check_in_player,
    register_player,
    set_scouting,
    withdraw_player,
)
from tournaments.services.tournaments import (
    cancel_tournament,
    close_registration,
    create_tournament,
    update_tournament,
)
from tournaments.views.base import TournamentsBaseView


class TournamentListView(TournamentsBaseView):
    method_permissions = {"POST": IsOrganizer}

    @extend_schema(
        operation_id="tournaments_list",
        parameters=[TournamentQuerySerializer],
        responses=build_page_serializer(TournamentCardSerializer),
    )
    def get(self, request: Request) -> Response:
        page = get_tournament_page(self.viewer, validate_query(TournamentQuerySerializer, request))
        return Response(page.serialize(TournamentCardSerializer))

    @extend_schema(request=TournamentInputSerializer, responses={201: TournamentSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_data(TournamentInputSerializer, request.data)
        return self.render_tournament(create_tournament(self.viewer, **fields).id, status=201)


class TournamentView(TournamentsBaseView):
    method_permissions = {"PATCH": IsOrganizer}

    @extend_schema(responses=TournamentSerializer)
    def get(self, request: Request, tournament_id: UUID) -> Response:
        return self.render_tournament(tournament_id)

    @extend_schema(request=TournamentInputSerializer, responses=TournamentSerializer)
    def patch(self, request: Request, tournament_id: UUID) -> Response:
        fields = validate_data(TournamentInputSerializer, request.data, partial=True)
        update_tournament(self.viewer, tournament_id, **fields)
        return self.render_tournament(tournament_id)


class CloseRegistrationView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=None, responses=TournamentSerializer)
    def post(self, request: Request, tournament_id: UUID) -> Response:
        close_registration(self.viewer, tournament_id)
        return self.render_tournament(tournament_id)


class CancelTournamentView(TournamentsBaseView):
    permission = IsOrganizer

    @extend_schema(request=OptionalReasonSerializer, responses=TournamentSerializer)
    def post(self, request: Request, tournament_id: UUID) -> Response:
        data = validate_data(OptionalReasonSerializer, request.data)
        cancel_tournament(self.viewer, tournament_id, **data)
        return self.render_tournament(tournament_id)


class RegistrationView(TournamentsBaseView):
    permission = IsPlayer

    @extend_schema(request=None, responses=TournamentSerializer)
    def post(self, request: Request, tournament_id: UUID) -> Response:
        register_player(self.viewer, tournament_id)
        return self.render_tournament(tournament_id)

    @extend_schema(responses={200: TournamentSerializer})
    def delete(self, request: Request, tournament_id: UUID) -> Response:
        withdraw_player(self.viewer, tournament_id)
        return self.render_tournament(tournament_id)


class CheckInView(TournamentsBaseView):
    permission = IsPlayer

    @extend_schema(request=None, responses=TournamentSerializer)
    def post(self, request: Request, tournament_id: UUID) -> Response:
        check_in_player(self.viewer, tournament_id)
        return self.render_tournament(tournament_id)


class ScoutingView(TournamentsBaseView):
    method_permissions = {"POST": IsVerifiedRecruiter, "DELETE": IsVerifiedRecruiter}

    @extend_schema(
        parameters=[PageQuerySerializer], responses=build_page_serializer(ScoutingSchoolSerializer)
    )
    def get(self, request: Request, tournament_id: UUID) -> Response:
        query = validate_query(PageQuerySerializer, request)
        page = get_scouting_school_page(self.viewer, tournament_id, query)
        return Response(page.serialize(ScoutingSchoolSerializer))

    @extend_schema(request=None, responses=TournamentSerializer)
    def post(self, request: Request, tournament_id: UUID) -> Response:
        set_scouting(self.viewer, tournament_id, is_scouting=True)
        return self.render_tournament(tournament_id)

    @extend_schema(responses={200: TournamentSerializer})
    def delete(self, request: Request, tournament_id: UUID) -> Response:
        set_scouting(self.viewer, tournament_id, is_scouting=False)
        return self.render_tournament(tournament_id)


class BracketView(TournamentsBaseView):
    @extend_schema(responses=BracketSerializer)
    def get(self, request: Request, tournament_id: UUID) -> Response:
        return self.render_bracket(tournament_id)


class TournamentHistoryView(TournamentsBaseView):
    @extend_schema(
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(TournamentHistoryEntrySerializer),
    )
    def get(self, request: Request, player_id: UUID) -> Response:
        page = get_history_page(
            self.viewer, player_id, validate_query(PageQuerySerializer, request)
        )
        return Response(page.serialize(TournamentHistoryEntrySerializer))

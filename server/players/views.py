from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.models import User
from accounts.permissions import IsNotOnboarded, IsOrganizer, IsPlayer
from accounts.serializers import CurrentUserSerializer
from core.errors import ForbiddenError
from core.pagination import build_page_serializer
from core.validation import validate_data, validate_query
from players import services
from players.cards import PlayerCardSerializer
from players.profiles import get_profiles
from players.search import SearchCriteriaSerializer
from players.search_results import count_search_results, get_search_page
from players.selectors import get_visible_player
from players.serializers import (
    BirthDateSerializer,
    GameEntryInputSerializer,
    GpaVerificationSerializer,
    NewPlayerSerializer,
    PlayerProfileSerializer,
    ProfileInputSerializer,
    SearchCountSerializer,
    SearchQuerySerializer,
)


def render_profile(viewer: User, player_id: UUID) -> Response:
    return Response(PlayerProfileSerializer(get_profiles(viewer, [player_id])[0]).data)


def require_owner(viewer: User, player_id: UUID) -> None:
    if get_visible_player(viewer, player_id).pk != viewer.id:
        raise ForbiddenError("You can only edit your own profile.")


def check_age(viewer: User, request: Request) -> None:
    services.enforce_minimum_age(viewer, **validate_data(BirthDateSerializer, request.data))


class PlayerListView(SignedInView):
    method_permissions = {"POST": IsNotOnboarded}

    @extend_schema(
        operation_id="players_list",
        parameters=[SearchQuerySerializer],
        responses=build_page_serializer(PlayerCardSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(SearchQuerySerializer, request)
        return Response(get_search_page(self.viewer, query))

    @extend_schema(request=NewPlayerSerializer, responses={201: CurrentUserSerializer})
    def post(self, request: Request) -> Response:
        # The age check comes first, so that an error in another field never delays the erasure.
        check_age(self.viewer, request)
        data = validate_data(NewPlayerSerializer, request.data)
        profile_fields = {
            name: data[name] for name in ProfileInputSerializer().fields.keys() & data
        }
        services.create_player(self.viewer, profile_fields, data["game_entries"])
        return Response(CurrentUserSerializer(self.viewer).data, status=201)


class AgeCheckView(SignedInView):
    permission = IsNotOnboarded

    @extend_schema(request=BirthDateSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Apply the age check of POST /players before the user enters anything else."""
        check_age(self.viewer, request)
        return Response(status=204)


class ProfileCheckView(SignedInView):
    permission = IsNotOnboarded

    @extend_schema(request=ProfileInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Check the profile step of onboarding as POST /players would, and store nothing."""
        profile_fields = validate_data(ProfileInputSerializer, request.data)
        services.require_free_gamer_tag(profile_fields["gamer_tag"])
        return Response(status=204)


class PlayerCountView(SignedInView):
    @extend_schema(parameters=[SearchCriteriaSerializer], responses=SearchCountSerializer)
    def get(self, request: Request) -> Response:
        criteria = validate_query(SearchCriteriaSerializer, request)
        return Response(count_search_results(self.viewer, criteria))


class PlayerDetailView(SignedInView):
    method_permissions = {"PATCH": IsPlayer}

    @extend_schema(responses=PlayerProfileSerializer)
    def get(self, request: Request, player_id: UUID) -> Response:
        return render_profile(self.viewer, player_id)

    @extend_schema(request=ProfileInputSerializer, responses=PlayerProfileSerializer)
    def patch(self, request: Request, player_id: UUID) -> Response:
        require_owner(self.viewer, player_id)
        changes = validate_data(ProfileInputSerializer, request.data, partial=True)
        services.update_profile(player_id, changes)
        return render_profile(self.viewer, player_id)


class GameEntryListView(SignedInView):
    permission = IsPlayer

    @extend_schema(request=GameEntryInputSerializer, responses=PlayerProfileSerializer)
    def post(self, request: Request, player_id: UUID) -> Response:
        """Create or replace the entry for game_id."""
        require_owner(self.viewer, player_id)
        services.save_game_entry(player_id, **validate_data(GameEntryInputSerializer, request.data))
        return render_profile(self.viewer, player_id)


class GameEntryDetailView(SignedInView):
    permission = IsPlayer

    @extend_schema(responses={200: PlayerProfileSerializer})
    def delete(self, request: Request, player_id: UUID, game_id: UUID) -> Response:
        require_owner(self.viewer, player_id)
        services.delete_game_entry(player_id, game_id)
        return render_profile(self.viewer, player_id)


class GpaVerificationView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=GpaVerificationSerializer, responses=PlayerProfileSerializer)
    def post(self, request: Request, player_id: UUID) -> Response:
        player = get_visible_player(self.viewer, player_id)
        data = validate_data(GpaVerificationSerializer, request.data)
        services.set_gpa_verification(self.viewer, player.pk, **data)
        return render_profile(self.viewer, player_id)

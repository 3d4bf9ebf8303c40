from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsOrganizer, IsSignedIn
from core.pagination import PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_data, validate_query
from games.models import Game
from games.serializers import CreateGameSerializer, GameSerializer
from games.services import create_game


class GameListView(SignedInView):
    permission = IsSignedIn
    method_permissions = {"POST": IsOrganizer}

    @extend_schema(
        operation_id="games_list",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(GameSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        return Response(paginate(Game.objects.all(), ["name"], query).serialize(GameSerializer))

    @extend_schema(request=CreateGameSerializer, responses={201: GameSerializer})
    def post(self, request: Request) -> Response:
        game = create_game(self.viewer, validate_data(CreateGameSerializer, request.data))
        return Response(GameSerializer(game).data, status=201)

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsOrganizer
from core.validation import validate_data
from games.serializers import GameSerializer, UpdateGameSerializer
from moderation.game_editing import edit_game


class GameEditView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=UpdateGameSerializer, responses=GameSerializer)
    def put(self, request: Request, game_id: UUID) -> Response:
        """Entries, openings and saved filters follow a renamed role, and lose a removed one."""
        game = edit_game(self.viewer, game_id, **validate_data(UpdateGameSerializer, request.data))
        return Response(GameSerializer(game).data)

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import JSONParser, MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsPlayer
from clips.selectors import get_own_clip, get_player_clips, get_visible_clip
from clips.serializers import (
    ClipAttemptSerializer,
    ClipDetailsSerializer,
    ClipSerializer,
    NewClipSerializer,
    serialize_clip,
)
from clips.services import add_link_clip, delete_clip, require_below_clip_limit, update_clip
from clips.uploads import add_uploaded_clip
from core.pagination import PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_data, validate_query


class ClipListView(SignedInView):
    permission = IsPlayer
    parser_classes = [JSONParser, MultiPartParser]

    @extend_schema(request=NewClipSerializer, responses={201: ClipSerializer})
    def post(self, request: Request) -> Response:
        data = validate_data(NewClipSerializer, request.data)
        if "file" in data:
            clip = add_uploaded_clip(self.viewer.id, **data)
        else:
            clip = add_link_clip(self.viewer.id, **data)
        return Response(serialize_clip(clip, self.viewer.id), status=201)


class ClipCheckView(SignedInView):
    permission = IsPlayer

    @extend_schema(request=ClipAttemptSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Refuse as POST /clips would, before the app sends a large file. It changes nothing."""
        data = validate_data(ClipAttemptSerializer, request.data)
        require_below_clip_limit(self.viewer.id, data["client_id"])
        return Response(status=204)


class ClipView(SignedInView):
    method_permissions = {"PATCH": IsPlayer, "DELETE": IsPlayer}

    @extend_schema(responses=ClipSerializer)
    def get(self, request: Request, clip_id: UUID) -> Response:
        return Response(serialize_clip(get_visible_clip(self.viewer, clip_id), self.viewer.id))

    @extend_schema(request=ClipDetailsSerializer, responses=ClipSerializer)
    def patch(self, request: Request, clip_id: UUID) -> Response:
        clip = get_own_clip(self.viewer, clip_id)
        changes = validate_data(ClipDetailsSerializer, request.data, partial=True)
        return Response(serialize_clip(update_clip(clip, changes), self.viewer.id))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, clip_id: UUID) -> Response:
        delete_clip(get_own_clip(self.viewer, clip_id))
        return Response(status=204)


class PlayerClipListView(SignedInView):
    @extend_schema(
        operation_id="players_clips_list",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(ClipSerializer),
    )
    def get(self, request: Request, player_id: UUID) -> Response:
        query = validate_query(PageQuerySerializer, request)
        page = paginate(get_player_clips(self.viewer, player_id), ["-created_at", "id"], query)
        return Response(page.serialize(ClipSerializer, viewer_id=self.viewer.id))

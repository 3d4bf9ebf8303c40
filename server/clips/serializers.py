from typing import Any
from uuid import UUID, uuid4

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from clips.links import get_site_name, parse_video_url
from clips.models import MAX_CLIP_SIZE_BYTES, Clip
from core.errors import BodyTooLargeError
from core.fields import ProfileTextField, build_missing_messages
from core.media import build_media_url
from games.fields import GameField

CLIP_TOO_LARGE_MESSAGE = "That clip is too big. Pick one under 200 MB."


class ClipSerializer(serializers.ModelSerializer[Clip]):
    """Needs viewer_id in its context. The media URLs work only while that user may see the clip."""

    player_id = serializers.UUIDField()
    game_id = serializers.UUIDField()
    game_name = serializers.CharField(source="game.name")
    url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()
    site_name = serializers.SerializerMethodField()

    class Meta:
        model = Clip
        fields = [
            "id",
            "client_id",
            "player_id",
            "game_id",
            "game_name",
            "title",
            "source",
            "url",
            "thumbnail_url",
            "site_name",
            "duration_s",
            "status",
            "failure_reason",
            "created_at",
        ]
        read_only_fields = fields

    def build_file_url(self, clip: Clip, file_name: str) -> str | None:
        return build_media_url(file_name, clip_id=clip.id, viewer_id=self.context["viewer_id"])

    def get_url(self, clip: Clip) -> str | None:
        return clip.url or self.build_file_url(clip, clip.video_name)

    def get_thumbnail_url(self, clip: Clip) -> str | None:
        return self.build_file_url(clip, clip.thumbnail_name)

    def get_site_name(self, clip: Clip) -> str | None:
        return get_site_name(clip.url)


def serialize_clip(clip: Clip, viewer_id: UUID) -> dict[str, Any]:
    return ClipSerializer(clip, context={"viewer_id": viewer_id}).data


class ClipDetailsSerializer(serializers.Serializer[Any]):
    title = ProfileTextField(
        max_length=80, error_messages=build_missing_messages("Give your clip a title.")
    )
    game_id = GameField(source="game")


class ClipAttemptSerializer(ClipDetailsSerializer):
    client_id = serializers.UUIDField(default=uuid4)


class NewClipSerializer(ClipAttemptSerializer):
    file = serializers.FileField(
        required=False, error_messages={"empty": "That file is empty. Pick another clip."}
    )
    url = serializers.CharField(
        required=False,
        max_length=2000,
        error_messages={"blank": "Paste a link to your clip.", "max_length": "That's too long."},
    )

    def validate_file(self, file: UploadedFile[bytes]) -> UploadedFile[bytes]:
        if (file.size or 0) > MAX_CLIP_SIZE_BYTES:
            raise BodyTooLargeError(CLIP_TOO_LARGE_MESSAGE)
        return file

    def validate_url(self, pasted_text: str) -> str:
        return parse_video_url(pasted_text)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("file" in attrs) == ("url" in attrs):
            raise serializers.ValidationError("Add either a video file or a link.")
        return attrs

from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from core.media import build_media_url
from core.validation import validate_data
from schools.logos import NOT_AN_IMAGE_MESSAGE, remove_logo, replace_logo
from schools.permissions import IsSchoolEditor
from schools.profiles import get_editable_school


class LogoUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(
        error_messages={"required": "Pick an image.", "empty": NOT_AN_IMAGE_MESSAGE}
    )


class LogoSerializer(serializers.Serializer[Any]):
    logo_url = serializers.URLField()


class SchoolLogoView(SignedInView):
    permission = IsSchoolEditor
    parser_classes = [MultiPartParser]

    @extend_schema(request=LogoUploadSerializer, responses=LogoSerializer)
    def post(self, request: Request, school_id: UUID) -> Response:
        school = get_editable_school(self.viewer, school_id)
        replace_logo(self.viewer, school, validate_data(LogoUploadSerializer, request.data)["file"])
        return Response({"logo_url": build_media_url(school.logo.name)})

    @extend_schema(responses={204: None})
    def delete(self, request: Request, school_id: UUID) -> Response:
        remove_logo(self.viewer, get_editable_school(self.viewer, school_id))
        return Response(status=204)

from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import PublicView, SignedInView
from accounts.permissions import IsSignedIn
from accounts.serializers import CurrentUserSerializer
from privacy.deletion import delete_account
from privacy.export import export_user_data


class DataExportSerializer(serializers.Serializer[Any]):
    exported_at = serializers.DateTimeField()
    account = serializers.DictField()
    sections = serializers.DictField(child=serializers.ListField(child=serializers.DictField()))


class SupportContactSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField()


class CurrentUserView(SignedInView):
    permission = IsSignedIn

    @extend_schema(responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentUserSerializer(self.viewer).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(self.viewer.id)
        return Response(status=204)


class DataExportView(SignedInView):
    permission = IsSignedIn

    @extend_schema(responses=DataExportSerializer)
    def get(self, request: Request) -> Response:
        return Response(export_user_data(self.viewer))


class SupportContactView(PublicView):
    @extend_schema(responses=SupportContactSerializer)
    def get(self, request: Request) -> Response:
        return Response({"email": settings.SUPPORT_EMAIL})

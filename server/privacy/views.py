from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsSignedIn
from accounts.serializers import CurrentUserSerializer


class CurrentUserView(SignedInView):
    permission = IsSignedIn

    @extend_schema(responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentUserSerializer(self.viewer).data)

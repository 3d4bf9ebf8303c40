from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.apple_sign_in import sign_in_with_apple
from accounts.base_views import PublicView, SignedInView
from accounts.permissions import IsSignedIn
from accounts.serializers import (
    AppleSignInSerializer,
    SendCodeSerializer,
    SessionSerializer,
    VerifyCodeSerializer,
)
from accounts.sessions import end_session, renew_session, start_session
from accounts.sign_in_codes import send_sign_in_code, verify_sign_in_code
from core.validation import validate_data


class SendCodeView(PublicView):
    @extend_schema(request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_data(SendCodeSerializer, request.data)
        send_sign_in_code(data["email"], ip_address=request.META["REMOTE_ADDR"])
        return Response(status=204)


class VerifyCodeView(PublicView):
    @extend_schema(request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        user = verify_sign_in_code(**validate_data(VerifyCodeSerializer, request.data))
        return Response(SessionSerializer({"token": start_session(user), "user": user}).data)


class AppleSignInView(PublicView):
    @extend_schema(request=AppleSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        user = sign_in_with_apple(**validate_data(AppleSignInSerializer, request.data))
        return Response(SessionSerializer({"token": start_session(user), "user": user}).data)


class RenewSessionView(SignedInView):
    permission = IsSignedIn

    @extend_schema(request=None, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        token = renew_session(self.session)
        return Response(SessionSerializer({"token": token, "user": self.viewer}).data)


class SignOutView(SignedInView):
    permission = IsSignedIn

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(self.session)
        return Response(status=204)

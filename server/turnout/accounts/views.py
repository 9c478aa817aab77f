from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from turnout.accounts import services
from turnout.accounts.authentication import get_device_token, get_user
from turnout.accounts.deletion import delete_account
from turnout.accounts.serializers import (
    AuthSessionSerializer,
    ProfileSerializer,
    SignInSerializer,
    UserSerializer,
    VerificationSerializer,
)
from turnout.core.serializers import validate_body
from turnout.core.views import PublicView


class CodeRequestView(PublicView):
    @extend_schema(request=SignInSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a one-time code."""
        body = validate_body(request, SignInSerializer)
        services.send_sign_in_code(email=body["email"], ip_address=request.META["REMOTE_ADDR"])
        return Response(status=204)


class CodeVerificationView(PublicView):
    @extend_schema(request=VerificationSerializer, responses=AuthSessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a code for a session token. The first sign-in creates the account."""
        token, user = services.verify_sign_in_code(**validate_body(request, VerificationSerializer))
        return Response(AuthSessionSerializer({"token": token, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.revoke_token(device_token=get_device_token(request))
        return Response(status=204)


class ProfileView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(request=ProfileSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        body = validate_body(request, ProfileSerializer)
        return Response(
            UserSerializer(services.update_profile(user=get_user(request), **body)).data
        )

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account, and each event of it that no other organizer can take over."""
        delete_account(user=get_user(request))
        return Response(status=204)

import hashlib
from typing import cast

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from turnout.accounts.models import DeviceToken, User
from turnout.core.compiled_queries import Argument, CompiledModelQuery

TOKEN_QUERY = CompiledModelQuery(DeviceToken.objects.filter(key=Argument("key")), related="user")


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_token = next(iter(TOKEN_QUERY.fetch_instances(key=hash_token(key))), None)
        if device_token is None:
            raise AuthenticationFailed("The token is not valid.")
        if device_token.expires_at <= timezone.now():
            raise AuthenticationFailed("The token has expired.", code="session_expired")
        return device_token.user, device_token


def get_user(request: Request) -> User:
    """Return the caller of a view that requires authentication."""
    return cast(User, request.user)


def get_device_token(request: Request) -> DeviceToken:
    return cast(DeviceToken, request.auth)

import hashlib
from typing import cast

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from turnout.accounts.models import DeviceToken, User


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        user, device_token = super().authenticate_credentials(hash_token(key))
        if device_token.expires_at <= timezone.now():
            raise AuthenticationFailed("The token has expired.", code="session_expired")
        return user, device_token


def get_user(request: Request) -> User:
    """Return the caller of a view that requires authentication."""
    return cast(User, request.user)


def get_device_token(request: Request) -> DeviceToken:
    return cast(DeviceToken, request.auth)

from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken

from accounts.sessions import get_session


class AccessTokenAuthentication(JWTAuthentication):
    """Accepts a bearer token only while its device session exists."""

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        encoded_token = self.get_raw_token(self.get_header(request) or b"")
        if encoded_token is None:
            return None
        session = get_session(AccessToken, encoded_token)
        return session.owner, session


class AccessTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Registers the bearer scheme with drf-spectacular on import."""

    target_class = "accounts.authentication.AccessTokenAuthentication"

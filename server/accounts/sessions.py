"""Issues, verifies and revokes the tokens of device sessions."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.errors import AccountDeletedError
from accounts.models import DeletedOwner, DeviceSession, Owner
from core.errors import NotAuthenticatedError
from sync.notifications import publish_revocation


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    owner: Owner


def create_session(owner: Owner) -> SessionTokens:
    session = DeviceSession.objects.create(owner=owner)
    refresh_token = RefreshToken.for_user(owner)
    refresh_token["session_id"] = str(session.id)
    return SessionTokens(str(refresh_token.access_token), str(refresh_token), owner)


def get_session(token_class: type[Token], encoded_token: Any) -> DeviceSession:
    """Return the session of `encoded_token`, or raise if the token is invalid or revoked."""
    try:
        token = token_class(encoded_token)
    except TokenError:
        raise NotAuthenticatedError from None
    try:
        return DeviceSession.objects.select_related("owner").get(id=token["session_id"])
    except DeviceSession.DoesNotExist:
        if DeletedOwner.objects.filter(id=token["owner_id"]).exists():
            raise AccountDeletedError from None
        raise NotAuthenticatedError from None


def find_session_owner(session: DeviceSession) -> Owner | None:
    """Return the current state of the owner, or None if `session` has been revoked."""
    return Owner.objects.filter(sessions=session).first()


def refresh_access_token(refresh_token: Any) -> str:
    get_session(RefreshToken, refresh_token)
    return str(RefreshToken(refresh_token).access_token)


def revoke_session(refresh_token: str) -> None:
    """Ignore an invalid `refresh_token`, so that a repeated sign-out succeeds."""
    try:
        session = get_session(RefreshToken, refresh_token)
    except NotAuthenticatedError:
        return
    session.delete()
    publish_revocation(session.owner_id)


def revoke_all_sessions(owner_id: UUID) -> None:
    DeviceSession.objects.filter(owner_id=owner_id).delete()
    publish_revocation(owner_id)

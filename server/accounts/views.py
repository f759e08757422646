from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import password_reset, selectors, serializers, services, sessions, tasks
from accounts.base_views import OwnerView
from accounts.models import Owner
from accounts.throttling import (
    ClientAddressThrottle,
    PasswordAttemptThrottle,
    PasswordResetThrottle,
)
from core.serializers import validate_data
from core.views import PublicView


def _create_session_response(owner: Owner, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(serializers.SessionSerializer(sessions.create_session(owner)).data, status_code)


class RegistrationView(PublicView):
    throttle_classes = [ClientAddressThrottle]

    @extend_schema(
        request=serializers.RegistrationSerializer, responses={201: serializers.SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create an account with its settings record, and sign in."""
        data = validate_data(serializers.RegistrationSerializer, request.data)
        return _create_session_response(services.register_owner(**data), status.HTTP_201_CREATED)


class LoginView(PublicView):
    throttle_classes = [ClientAddressThrottle, PasswordAttemptThrottle]

    @extend_schema(
        request=serializers.CredentialsSerializer, responses=serializers.SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Start a session."""
        data = validate_data(serializers.CredentialsSerializer, request.data)
        return _create_session_response(selectors.get_owner_by_credentials(**data))


class TokenRefreshView(PublicView):
    @extend_schema(
        request=serializers.RefreshTokenSerializer, responses=serializers.AccessTokenSerializer
    )
    def post(self, request: Request) -> Response:
        """Issue an access token. The refresh token stays valid."""
        data = validate_data(serializers.RefreshTokenSerializer, request.data)
        return Response({"accessToken": sessions.refresh_access_token(**data)})


class LogoutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the tokens of one session."""
        sessions.revoke_session(**validate_data(serializers.RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    throttle_classes = [ClientAddressThrottle, PasswordResetThrottle]

    @extend_schema(request=serializers.PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a reset code. The response does not reveal whether the account exists."""
        data = validate_data(serializers.PasswordResetSerializer, request.data)
        tasks.send_password_reset_code.delay(data["email"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmationView(PublicView):
    throttle_classes = [ClientAddressThrottle]

    @extend_schema(
        request=serializers.PasswordResetConfirmationSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Set a new password with a mailed code, revoke all sessions and start a new one."""
        data = validate_data(serializers.PasswordResetConfirmationSerializer, request.data)
        return _create_session_response(password_reset.reset_password(**data))


class PasswordChangeView(OwnerView):
    throttle_classes = [PasswordAttemptThrottle]

    @extend_schema(
        request=serializers.PasswordChangeSerializer, responses=serializers.SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Set a new password, revoke all sessions and start a new one."""
        data = validate_data(serializers.PasswordChangeSerializer, request.data)
        services.change_password(self.owner, **data)
        return _create_session_response(self.owner)


class AccountDeletionView(OwnerView):
    throttle_classes = [PasswordAttemptThrottle]

    @extend_schema(request=serializers.AccountDeletionSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Delete the account with all its records and files."""
        data = validate_data(serializers.AccountDeletionSerializer, request.data)
        services.verify_password(self.owner, data["password"])
        services.delete_account(self.owner.id)
        return Response(status=status.HTTP_204_NO_CONTENT)

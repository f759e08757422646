from rest_framework.request import Request

from accounts.serializers import normalize_email
from core.throttling import FailOpenThrottle


class ClientAddressThrottle(FailOpenThrottle):
    scope = "auth"


class AccountThrottle(FailOpenThrottle):
    """Limits the requests that target one account, from any number of client addresses."""

    def get_subject(self, request: Request) -> str:
        if request.user.is_authenticated:
            return request.user.email
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return normalize_email(email) if isinstance(email, str) else super().get_subject(request)


class PasswordAttemptThrottle(AccountThrottle):
    scope = "password_attempt"


class PasswordResetThrottle(AccountThrottle):
    scope = "password_reset"

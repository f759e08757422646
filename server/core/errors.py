"""Errors that services raise. `message` is shown to the owner as it is."""

from typing import Any

from core.text import to_camel_case


class ApiError(Exception):
    status_code = 500
    code = "server_error"
    message = "Something went wrong on our side. Try again in a moment."

    def __init__(self, message: str | None = None, *, fields: dict[str, str] | None = None) -> None:
        self.message = message or self.message
        self.fields = fields
        super().__init__(self.code)

    def build_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    message = "Your session has ended. Sign in again."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn’t find that."


class ConflictError(ApiError):
    status_code = 409


class UnprocessableError(ApiError):
    status_code = 422
    code = "validation_failed"
    message = "Some details aren’t valid. Check them and try again."


class InvalidFieldError(UnprocessableError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message, fields={to_camel_case(field_name): message})


class LimitExceededError(UnprocessableError):
    code = "limit_exceeded"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Wait a little and try again."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "Stayline is unavailable right now. Try again in a moment."

"""Gives every error response the body `{code, message, fields?}`."""

import logging
from typing import Any

from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import exceptions
from rest_framework.response import Response

from core import errors
from core.text import to_camel_case

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return None for an unexpected exception, which Django logs and passes to `handler500`."""
    error = _convert_to_api_error(exception)
    if error is None:
        return None
    response = Response(error.build_body(), status=error.status_code)
    if isinstance(error, errors.NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    if isinstance(error, errors.RateLimitedError):
        response["Retry-After"] = getattr(exception, "wait", None) or 1
    return response


def _convert_to_api_error(exception: Exception) -> errors.ApiError | None:
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.ValidationError(detail=dict(details)):
            return errors.UnprocessableError(
                fields={
                    to_camel_case(name): _find_first_message(detail)
                    for name, detail in details.items()
                }
            )
        case exceptions.ValidationError() | exceptions.ParseError() | SuspiciousOperation():
            return errors.UnprocessableError()
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.NotAuthenticatedError()
        case exceptions.Throttled():
            return errors.RateLimitedError()
        case exceptions.APIException():
            error = errors.ApiError(_find_first_message(exception.detail))
            error.status_code = exception.status_code
            error.code = exception.default_code
            return error
        case OperationalError() | InterfaceError() | BrokerError():
            logger.error("Database or task broker is unreachable: %s", type(exception).__name__)
            return errors.ServiceUnavailableError()
    return None


def _find_first_message(detail: Any) -> str:
    """Return the first message in DRF's nested lists and dicts, where valid items are empty."""
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        return _find_first_message(next(filter(None, detail)))
    return str(detail)

"""Keeps the tokens of published calendars out of request logs."""

import logging
import re

REQUEST_LOGGER_NAMES = ["django.request", "django.server", "uvicorn.access"]
TOKEN_PATTERN = re.compile(r"(?<=/calendars/)[\w-]+")


def install_token_redaction() -> None:
    for logger_name in REQUEST_LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(_redact_tokens)


def _redact_tokens(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PATTERN.sub("[redacted]", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True

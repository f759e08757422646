"""Readers that stop a process at startup when an environment variable is unusable."""

import re

import environ
from django.core.exceptions import ImproperlyConfigured

RATE_LIMIT_PATTERN = re.compile(r"[1-9]\d*/(second|minute|hour|day)")

env = environ.Env()


def read_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"{name} must be set in the environment.")
    return value


def read_rate_limit(name: str, *, default: str) -> str:
    value: str = env.str(name, default=default)
    if not RATE_LIMIT_PATTERN.fullmatch(value):
        raise ImproperlyConfigured(f"{name} must be a rate such as 60/minute, got {value!r}.")
    return value

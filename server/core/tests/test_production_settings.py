import os
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "ALLOWED_HOSTS": "api.example.com",
    "REDIS_URL": "redis://redis.invalid",
}


def run_deployment_check(variables):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env={
            "PATH": os.environ["PATH"],
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            **variables,
        },
        capture_output=True,
        text=True,
    )


def test_deployment_check_reports_no_issues():
    result = run_deployment_check(REQUIRED_VARIABLES)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("ALLOWED_HOSTS", ""),
        ("REDIS_URL", ""),
        ("RATE_LIMIT_AUTH", "60 a minute"),
    ],
)
def test_empty_or_malformed_variable_fails_at_startup(name, value):
    result = run_deployment_check(REQUIRED_VARIABLES | {name: value})

    assert f"ImproperlyConfigured: {name} must" in result.stderr

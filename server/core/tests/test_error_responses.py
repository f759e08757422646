from unittest.mock import patch

import pytest
from django.db import OperationalError

from core.tests.responses import summarize_error


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"null", id="null"),
        pytest.param(b'{"soundOn": NaN}', id="NaN"),
        pytest.param(b"\xff\xfe", id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b" " * 3_000_000, id="oversized"),
    ],
)
@pytest.mark.parametrize(("method", "path"), [("PUT", "/settings"), ("POST", "/auth/login")])
def test_malformed_body_returns_422(api_client, settings, method, path, body):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 1_000_000

    response = api_client.generic(method, path, body, "application/json")

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


def test_body_is_read_as_utf8_whatever_its_declared_charset(api_client):
    body = '{"propertyName": "Côte", "updatedAt": "2025-05-01T10:00:00Z"}'

    response = api_client.generic("PUT", "/settings", body, "application/json; charset=rot13")

    assert response.json()["propertyName"] == "Côte"


def test_unsupported_content_type_returns_415(api_client):
    response = api_client.generic("PUT", "/settings", "theme=dark", "text/plain")

    assert summarize_error(response) == (415, "unsupported_media_type", [])


def test_unknown_path_returns_404(client):
    assert summarize_error(client.get("/units/")) == (404, "not_found", [])


def test_unexpected_exception_returns_500_without_its_message(api_client):
    api_client.raise_request_exception = False

    with patch("sync.views.get_pull_page", side_effect=KeyError("Marta")):
        response = api_client.get("/sync")

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Try again in a moment.",
    }


@pytest.mark.django_db
def test_health_returns_200(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_unreachable_database_returns_503(api_client, path):
    with patch("django.db.backends.utils.CursorWrapper.execute", side_effect=OperationalError):
        response = api_client.get(path)

    assert summarize_error(response) == (503, "service_unavailable", [])

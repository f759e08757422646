from datetime import timedelta

import pytest
import yaml
from django.conf import settings

from accounts.models import DeviceSession
from accounts.sessions import create_session
from accounts.tasks import delete_expired_credentials
from accounts.tests.requests import get_pull_status, post_json, post_login, post_refresh
from core.tests.responses import summarize_error

PUBLIC_PATHS = {
    "/auth/login",
    "/auth/logout",
    "/auth/password-reset",
    "/auth/password-reset/confirm",
    "/auth/refresh",
    "/auth/register",
    "/health",
}


def list_private_operations():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())["paths"]
    return [
        (method.upper(), path)
        for path in paths
        if path not in PUBLIC_PATHS
        for method in paths[path]
    ]


@pytest.fixture
def session(owner):
    return create_session(owner)


def post_logout(client, session):
    return post_json(client, "/auth/logout", {"refreshToken": session.refresh_token})


@pytest.mark.parametrize(("method", "path"), list_private_operations())
def test_operation_returns_401_without_a_token(client, method, path):
    response = client.generic(method, path)

    assert summarize_error(response) == (401, "not_authenticated", [])


def test_login_ignores_the_case_of_the_email(client, owner):
    response = post_login(client, email="ANA@Example.com")

    assert response.json()["owner"] == {"id": str(owner.id), "email": "ana@example.com"}


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "unknown@example.com"}])
def test_login_returns_401_for_wrong_credentials(client, owner, credentials):
    assert summarize_error(post_login(client, **credentials)) == (401, "invalid_credentials", [])


@pytest.mark.parametrize("token", ["", "two words", "a.b.c", "é"])
def test_malformed_access_token_returns_401(token):
    assert get_pull_status(token) == 401


def test_refresh_token_is_not_an_access_token(session):
    assert get_pull_status(session.refresh_token) == 401


def test_access_token_is_not_a_refresh_token(client, session):
    assert post_refresh(client, session.access_token).status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_lasts_15_minutes(session, advance_clock, minutes, expected_status):
    advance_clock(timedelta(minutes=minutes))

    assert get_pull_status(session.access_token) == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(364, 200), (366, 401)])
def test_refresh_token_lasts_a_year(client, session, advance_clock, days, expected_status):
    advance_clock(timedelta(days=days))

    assert post_refresh(client, session.refresh_token).status_code == expected_status


def test_refresh_can_be_repeated_after_a_lost_response(client, session):
    post_refresh(client, session.refresh_token)

    response = post_refresh(client, session.refresh_token)

    assert get_pull_status(response.json()["accessToken"]) == 200


def test_logout_revokes_both_tokens_of_the_session(client, session):
    post_logout(client, session)

    assert get_pull_status(session.access_token) == 401
    assert post_refresh(client, session.refresh_token).status_code == 401


def test_logout_keeps_the_other_sessions(client, api_client, session):
    post_logout(client, session)

    assert api_client.get("/sync").status_code == 200


def test_repeated_logout_returns_204(client, session):
    post_logout(client, session)

    assert post_logout(client, session).status_code == 204


def test_cleanup_deletes_only_expired_sessions(client, owner, session, advance_clock):
    advance_clock(timedelta(days=366))
    recent_session = create_session(owner)

    delete_expired_credentials.delay()

    assert DeviceSession.objects.count() == 1
    assert get_pull_status(recent_session.access_token) == 200

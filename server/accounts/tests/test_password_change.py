import pytest

from accounts.sessions import create_session
from accounts.tests.factories import PASSWORD
from accounts.tests.requests import NEW_PASSWORD, get_pull_status, post_login, post_refresh
from core.tests.responses import summarize_error


def change_password(api_client, **overrides):
    return api_client.post(
        "/auth/password-change", {"password": PASSWORD, "newPassword": NEW_PASSWORD} | overrides
    )


def test_change_sets_the_new_password(client, api_client):
    change_password(api_client)

    assert post_login(client, password=NEW_PASSWORD).status_code == 200
    assert post_login(client).status_code == 401


def test_change_replaces_all_sessions_with_a_new_one(client, api_client, owner):
    second_session = create_session(owner)

    response = change_password(api_client)

    assert api_client.get("/sync").status_code == 401
    assert post_refresh(client, second_session.refresh_token).status_code == 401
    assert get_pull_status(response.json()["accessToken"]) == 200


def test_change_keeps_the_sessions_of_another_owner(api_client, other_api_client):
    change_password(api_client)

    assert other_api_client.get("/sync").status_code == 200


@pytest.mark.parametrize("field", ["password", "newPassword"])
def test_change_returns_422_for_a_wrong_or_weak_password(api_client, field):
    response = change_password(api_client, **{field: "wrong"})

    assert summarize_error(response) == (422, "validation_failed", [field])

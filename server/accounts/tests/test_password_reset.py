import re
from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError as BrokerError

from accounts.tasks import send_password_reset_code
from accounts.tests.requests import NEW_PASSWORD, get_pull_status, post_json, post_login
from core.tests.responses import summarize_error

CODE_ERROR = (422, "validation_failed", ["code"])


def request_reset(client, email="ana@example.com"):
    return post_json(client, "/auth/password-reset", {"email": email})


def confirm_reset(client, code, **overrides):
    body = {"email": "ana@example.com", "code": code, "newPassword": NEW_PASSWORD}
    return post_json(client, "/auth/password-reset/confirm", body | overrides)


@pytest.fixture
def code(client, owner, mailoutbox):
    request_reset(client)
    return re.search(r"\b\d{6}\b", mailoutbox[0].body).group()


def test_request_mails_the_owner(client, owner, mailoutbox):
    response = request_reset(client, "ANA@example.com")

    assert (response.status_code, [mail.to for mail in mailoutbox]) == (204, [["ana@example.com"]])


def test_request_for_an_unknown_email_returns_204_and_mails_nobody(client, owner, mailoutbox):
    response = request_reset(client, "unknown@example.com")

    assert (response.status_code, mailoutbox) == (204, [])


def test_request_returns_503_when_the_broker_is_unreachable(client):
    with patch.object(send_password_reset_code, "apply_async", side_effect=BrokerError):
        response = request_reset(client)

    assert summarize_error(response) == (503, "service_unavailable", [])


def test_code_sets_the_new_password(client, code):
    confirm_reset(client, code)

    assert post_login(client, password=NEW_PASSWORD).status_code == 200
    assert post_login(client).status_code == 401


def test_reset_replaces_all_sessions_with_a_new_one(client, api_client, code):
    response = confirm_reset(client, code)

    assert api_client.get("/sync").status_code == 401
    assert get_pull_status(response.json()["accessToken"]) == 200


def test_code_works_once(client, code):
    confirm_reset(client, code)

    assert summarize_error(confirm_reset(client, code)) == CODE_ERROR


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 422)])
def test_code_lasts_15_minutes(client, code, advance_clock, minutes, expected_status):
    advance_clock(timedelta(minutes=minutes))

    assert confirm_reset(client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        confirm_reset(client, "wrong")

    assert confirm_reset(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, owner):
    with patch("accounts.password_reset.secrets") as fake_secrets:
        fake_secrets.randbelow.side_effect = [1, 2]
        request_reset(client)
        request_reset(client)

    assert [confirm_reset(client, code).status_code for code in ("000001", "000002")] == [422, 200]


def test_unknown_email_gets_the_error_of_a_wrong_code(client, code):
    assert summarize_error(confirm_reset(client, code, email="unknown@example.com")) == CODE_ERROR


def test_weak_password_is_rejected_without_consuming_the_code(client, code):
    response = confirm_reset(client, code, newPassword="short")

    assert summarize_error(response) == (422, "validation_failed", ["newPassword"])
    assert confirm_reset(client, code).status_code == 200

from datetime import timedelta
from unittest.mock import patch

import pytest
from redis.exceptions import ConnectionError as RedisConnectionError

from accounts.tests.requests import post_json, post_login
from core.tests.responses import summarize_error
from core.throttling import FailOpenThrottle

pytestmark = pytest.mark.usefixtures("owner")


@pytest.fixture
def _one_request_per_address(monkeypatch):
    monkeypatch.setitem(FailOpenThrottle.THROTTLE_RATES, "auth", "1/hour")


def exhaust_password_attempts(client):
    for index in range(10):
        post_login(
            client, email="ANA@example.com", password="wrong", REMOTE_ADDR=f"192.0.2.{index}"
        )


def test_password_attempts_are_limited_across_client_addresses(client):
    exhaust_password_attempts(client)

    response = post_login(client)

    assert summarize_error(response) == (429, "rate_limited", [])
    assert response["Retry-After"] == "60"


def test_limit_ends_after_its_period(client, advance_clock):
    exhaust_password_attempts(client)

    advance_clock(timedelta(seconds=61))

    assert post_login(client).status_code == 200


@pytest.mark.usefixtures("_one_request_per_address")
@pytest.mark.parametrize(
    ("proxy_count", "second_forwarded_for", "expected_status"),
    [
        pytest.param(1, "192.0.2.2", 200, id="second client behind the proxy"),
        pytest.param(1, "192.0.2.2, 192.0.2.1", 429, id="same client with a forged first entry"),
        pytest.param(0, "192.0.2.2", 429, id="forged header without a proxy"),
    ],
)
def test_address_limit_trusts_only_the_configured_proxies(
    client, settings, proxy_count, second_forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": proxy_count}
    post_login(client, headers={"X-Forwarded-For": "192.0.2.1"})

    response = post_login(client, headers={"X-Forwarded-For": second_forwarded_for})

    assert response.status_code == expected_status


def test_reset_mails_are_limited_to_five_an_hour(client, mailoutbox):
    for _ in range(6):
        post_json(client, "/auth/password-reset", {"email": "ana@example.com"})

    assert len(mailoutbox) == 5


def test_login_succeeds_while_redis_is_unreachable(client):
    with patch.object(FailOpenThrottle, "cache") as cache:
        cache.get.side_effect = RedisConnectionError

        assert post_login(client).status_code == 200

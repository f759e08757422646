import asyncio
import gzip
import traceback

import pytest

from calendars.address_guard import is_public_address
from calendars.feed_errors import FeedError
from calendars.fetching import fetch_feed
from calendars.tests.fakes import FakeResolver

FIVE_MEGABYTES = 5 * 1024 * 1024


def fetch_url(url, allowed_hosts=("127.0.0.1",), **options):
    resolver = FakeResolver("allowed.test", "internal.test")
    return asyncio.run(fetch_feed(url, allowed_hosts=allowed_hosts, resolver=resolver, **options))


def get_error_code(url, **options):
    with pytest.raises(FeedError) as error_info:
        fetch_url(url, **options)
    return error_info.value.code


@pytest.mark.parametrize("address", ["93.184.215.14", "2606:2800:21f::1", "::ffff:93.184.215.14"])
def test_is_public_address_accepts_global_unicast(address):
    assert is_public_address(address) is True


@pytest.mark.parametrize(
    "address",
    [
        *["0.0.0.0", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.0.1", "172.16.0.1"],
        *["192.168.0.1", "224.0.0.1", "::", "::1", "fc00::1", "fe80::1", "fec0::1", "ff0e::1"],
        *["::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::10.0.0.1", "2002:a00:1::"],
    ],
)
def test_is_public_address_rejects_special_ranges(address):
    assert is_public_address(address) is False


@pytest.mark.parametrize("host", ["127.0.0.1", "internal.test", "[::ffff:127.0.0.1]"])
def test_non_public_address_gets_no_request(feed_server, host):
    error_code = get_error_code(feed_server.get_url(host=host), allowed_hosts=())

    assert error_code == "non_public_address"
    assert feed_server.request_headers == []


def test_allowed_host_may_have_a_non_public_address(feed_server):
    feed_server.set_response(b"calendar")

    response = fetch_url(feed_server.get_url(host="allowed.test"), allowed_hosts=["allowed.test"])

    assert response.body == b"calendar"


@pytest.mark.parametrize("target_host", ["127.0.0.1", "internal.test"])
def test_redirect_to_a_non_public_address_is_not_followed(feed_server, target_host):
    target_url = feed_server.get_url("/target.ics", host=target_host)
    feed_server.set_response(status=302, headers={"Location": target_url})

    error_code = get_error_code(
        feed_server.get_url(host="allowed.test"), allowed_hosts=["allowed.test"]
    )

    assert error_code == "non_public_address"
    assert len(feed_server.request_headers) == 1


def test_redirect_to_a_permitted_address_is_followed(feed_server):
    feed_server.set_response(status=301, headers={"Location": "/target.ics"})
    feed_server.set_response(b"calendar", path="/target.ics")

    assert fetch_url(feed_server.get_url()).body == b"calendar"


def test_redirect_to_another_scheme_is_not_followed(feed_server):
    target_url = feed_server.get_url().replace("http:", "ftp:")
    feed_server.set_response(status=302, headers={"Location": target_url})

    assert get_error_code(feed_server.get_url()) == "unreachable"


def test_redirect_loop_ends(feed_server):
    feed_server.set_response(status=302, headers={"Location": "/feed.ics"})

    assert get_error_code(feed_server.get_url()) == "unreachable"


def test_unknown_host_is_unreachable(feed_server):
    assert get_error_code(feed_server.get_url(host="unknown.test")) == "unreachable"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (304, "unavailable"),
        (403, "address_rejected"),
        (404, "address_rejected"),
        (429, "unavailable"),
        (503, "unavailable"),
    ],
)
def test_status_maps_to_an_error_code(feed_server, status, expected_code):
    feed_server.set_response(status=status)

    assert get_error_code(feed_server.get_url()) == expected_code


def test_timeout_covers_the_body(feed_server):
    feed_server.set_response(b"BEGIN:VCALENDAR", hangs=True)

    assert get_error_code(feed_server.get_url(), timeout_seconds=0.1) == "timeout"


def test_body_shorter_than_content_length_is_truncated(feed_server):
    feed_server.set_response(b"BEGIN:VCALENDAR", headers={"Content-Length": "500"})

    assert get_error_code(feed_server.get_url()) == "truncated"


def test_gzip_body_at_the_size_limit_is_decompressed(feed_server):
    body = b"x" * FIVE_MEGABYTES
    feed_server.set_response(gzip.compress(body), headers={"Content-Encoding": "gzip"})

    assert len(fetch_url(feed_server.get_url()).body) == FIVE_MEGABYTES


def test_size_limit_applies_after_decompression(feed_server):
    body = b"x" * (FIVE_MEGABYTES + 1)
    feed_server.set_response(gzip.compress(body), headers={"Content-Encoding": "gzip"})

    assert get_error_code(feed_server.get_url()) == "too_large"


def test_request_has_a_user_agent(feed_server):
    feed_server.set_response(b"calendar")

    fetch_url(feed_server.get_url())

    assert feed_server.request_headers[0]["User-Agent"] == "Stayline/1.0 (calendar sync)"


def test_validators_become_conditional_headers(feed_server):
    headers = {"ETag": '"v1"', "Last-Modified": "Mon, 10 Mar 2031 09:00:00 GMT"}
    feed_server.set_response(b"calendar", headers=headers)

    assert fetch_url(feed_server.get_url()).conditional_headers == {
        "If-None-Match": '"v1"',
        "If-Modified-Since": "Mon, 10 Mar 2031 09:00:00 GMT",
    }


def test_unmodified_feed_returns_none(feed_server):
    feed_server.set_response(b"calendar", headers={"ETag": '"v1"'})

    assert fetch_url(feed_server.get_url(), conditional_headers={"If-None-Match": '"v1"'}) is None


def test_traceback_omits_the_url(feed_server):
    feed_server.set_response(path="/secret", status=302, headers={"Location": "/secret"})
    url = feed_server.get_url("/secret")

    with pytest.raises(FeedError) as error_info:
        fetch_url(url)

    assert "secret" not in "".join(traceback.format_exception(error_info.value))

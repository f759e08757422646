"""Downloads a feed within a time limit and a size limit."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from http import HTTPStatus

import aiohttp
from aiohttp.abc import AbstractResolver

from calendars.address_guard import AddressGuard
from calendars.feed_errors import FeedError, FeedErrorCode

TIMEOUT_SECONDS = 15
MAX_BODY_BYTES = 5 * 1024 * 1024
MAX_REDIRECT_COUNT = 5

# Some platforms answer 403 to a request without a User-Agent.
REQUEST_HEADERS = {"User-Agent": "Stayline/1.0 (calendar sync)", "Accept": "text/calendar, */*"}
CONDITIONAL_HEADER_NAMES = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}
TRANSIENT_CLIENT_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}


@dataclass(frozen=True)
class FeedResponse:
    body: bytes
    conditional_headers: dict[str, str]
    """Headers that make the next request conditional on a change of `body`."""


async def fetch_feed(
    url: str,
    *,
    conditional_headers: Mapping[str, str] | None = None,
    allowed_hosts: Collection[str] = (),
    resolver: AbstractResolver | None = None,
    timeout_seconds: float = TIMEOUT_SECONDS,
) -> FeedResponse | None:
    """Return None when `conditional_headers` show that the feed is unchanged.

    `timeout_seconds` covers name resolution, all redirects and the body. Raise FeedError without
    its cause, because aiohttp's exceptions contain the URL.
    """
    guard = AddressGuard(allowed_hosts)
    session = aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(resolver=resolver, socket_factory=guard.create_socket),
        middlewares=[guard.track_host],
        headers=REQUEST_HEADERS,
        timeout=aiohttp.ClientTimeout(total=timeout_seconds, ceil_threshold=float("inf")),
    )
    try:
        async with (
            session,
            session.get(
                url, headers=conditional_headers, max_redirects=MAX_REDIRECT_COUNT
            ) as response,
        ):
            if conditional_headers and response.status == HTTPStatus.NOT_MODIFIED:
                return None
            _check_status(response.status)
            return FeedResponse(await _read_body(response), _build_conditional_headers(response))
    except TimeoutError:
        raise FeedError(FeedErrorCode.TIMEOUT) from None
    except aiohttp.ClientPayloadError:
        raise FeedError(FeedErrorCode.TRUNCATED) from None
    except (aiohttp.ClientError, ValueError):
        raise FeedError(FeedErrorCode.UNREACHABLE) from None


def _check_status(status: int) -> None:
    if 400 <= status < 500 and status not in TRANSIENT_CLIENT_STATUSES:
        raise FeedError(FeedErrorCode.ADDRESS_REJECTED)
    if status != HTTPStatus.OK:
        raise FeedError(FeedErrorCode.UNAVAILABLE)


async def _read_body(response: aiohttp.ClientResponse) -> bytes:
    """Apply MAX_BODY_BYTES to the decompressed body."""
    body = bytearray()
    async for chunk in response.content.iter_any():
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            raise FeedError(FeedErrorCode.TOO_LARGE)
    return bytes(body)


def _build_conditional_headers(response: aiohttp.ClientResponse) -> dict[str, str]:
    return {
        request_name: value
        for response_name, request_name in CONDITIONAL_HEADER_NAMES.items()
        if (value := response.headers.get(response_name)) and value.isascii()
    }

from django.conf import settings
from yarl import URL

from calendars.address_guard import is_public_address
from calendars.feed_errors import FeedErrorCode
from core.errors import InvalidFieldError

REQUEST_SCHEMES = {"http": "http", "https": "https", "webcal": "https"}
INVALID_URL_MESSAGE = "Paste the whole address. It starts with https:// or webcal://."


def parse_feed_url(text: str) -> URL:
    """Return the URL to request, or raise `InvalidFieldError`. No name is resolved."""
    try:
        url = URL(text)
        host = url.host
    except ValueError:
        raise InvalidFieldError("url", INVALID_URL_MESSAGE) from None
    if url.scheme not in REQUEST_SCHEMES or not host or " " in host:
        raise InvalidFieldError("url", INVALID_URL_MESSAGE)
    if host not in settings.CALENDAR_FEED_ALLOWED_HOSTS and not _may_be_public(host):
        raise InvalidFieldError("url", FeedErrorCode.NON_PUBLIC_ADDRESS.label)
    return url.with_scheme(REQUEST_SCHEMES[url.scheme]).with_fragment(None)


def _may_be_public(host: str) -> bool:
    try:
        return is_public_address(host)
    except ValueError:
        # `AddressGuard` checks the addresses of a name on each connection.
        return host != "localhost"

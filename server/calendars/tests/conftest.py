import threading

import pytest

from calendars.tests.builders import build_calendar
from calendars.tests.factories import CalendarFeedFactory, poll_all_feeds
from calendars.tests.fakes import LOOPBACK_ADDRESS, FakeFeedServer


@pytest.fixture
def feed_server(settings):
    settings.CALENDAR_FEED_ALLOWED_HOSTS = [LOOPBACK_ADDRESS]
    with FakeFeedServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.release_hanging_requests()
        server.shutdown()


@pytest.fixture
def feed(unit, feed_server):
    return CalendarFeedFactory(unit=unit, url=feed_server.get_url())


@pytest.fixture
def poll_body(feed, feed_server):
    """Return a function that serves its arguments as the response of `feed` and polls."""

    def serve_and_poll(body=b"", **response_options):
        feed_server.set_response(body, **response_options)
        poll_all_feeds()
        feed.refresh_from_db()

    return serve_and_poll


@pytest.fixture
def poll_events(poll_body):
    return lambda *events, **options: poll_body(build_calendar(*events, **options))

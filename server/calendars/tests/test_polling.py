import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from celery import current_app
from django.db import connections
from django.utils import timezone

from calendars import polling
from calendars.fetching import FeedResponse
from calendars.models import CalendarFeed
from calendars.poll_results import Poll, record_success
from calendars.scheduling import calculate_next_poll_time
from calendars.selectors import list_due_feeds
from calendars.tasks import poll_due_feeds
from calendars.tests.builders import build_calendar, build_event_lines
from calendars.tests.factories import CalendarFeedFactory, summarize_reservations
from reservations.tests.factories import ReservationFactory

NOW = datetime(2031, 3, 10, 9, tzinfo=UTC)


@pytest.mark.parametrize(("id_value", "expected_time"), [(0, "09:05:00"), (70, "09:01:10")])
def test_feed_id_sets_the_offset_within_five_minutes(id_value, expected_time):
    assert f"{calculate_next_poll_time(UUID(int=id_value), 0, NOW):%T}" == expected_time


def test_offset_less_than_a_minute_ahead_is_skipped():
    assert f"{calculate_next_poll_time(UUID(int=1), 0, NOW):%T}" == "09:05:01"


@pytest.mark.parametrize(("failure_count", "minutes"), [(1, 5), (2, 10), (3, 20), (9_999, 30)])
def test_failures_lengthen_the_interval(failure_count, minutes):
    next_poll_time = calculate_next_poll_time(UUID(int=0), failure_count, NOW)

    assert next_poll_time - NOW == timedelta(minutes=minutes)


def test_feed_is_not_polled_before_it_is_due(unit, feed_server):
    CalendarFeedFactory(unit=unit, url=feed_server.get_url(), next_poll_at=NOW + timedelta(hours=1))

    poll_due_feeds.delay()

    assert feed_server.request_headers == []


def test_unmodified_feed_is_a_success(feed, feed_server, poll_body):
    body = build_calendar(build_event_lines())
    poll_body(body, headers={"ETag": '"v1"'})
    first_success_at = feed.last_success_at

    poll_body(body, headers={"ETag": '"v1"'})

    assert feed_server.request_headers[1]["If-None-Match"] == '"v1"'
    assert feed.last_success_at > first_success_at


def test_failure_reaches_the_pull(api_client, poll_body):
    cursor = api_client.get("/sync").json()["cursor"]

    poll_body(status=503)

    [feed] = api_client.get("/sync", {"since": cursor}).json()["calendarFeeds"]
    assert feed["errorMessage"] == "The platform is having trouble. Stayline keeps trying."


def test_failing_since_is_the_time_of_the_first_failure(feed, poll_body, time_machine):
    poll_body(status=503)
    time_machine.shift(timedelta(hours=2))

    poll_body(status=404)

    assert (feed.failing_since.hour, feed.failure_count) == (9, 2)


def test_recovery_reaches_the_pull(api_client, poll_body, poll_events):
    poll_events()
    poll_body(status=503)
    cursor = api_client.get("/sync").json()["cursor"]

    poll_events()

    [feed] = api_client.get("/sync", {"since": cursor}).json()["calendarFeeds"]
    assert (feed["failingSince"], feed["errorMessage"]) == (None, "")


def test_loopback_feed_fails_without_the_allowed_hosts_setting(settings, feed, poll_events):
    settings.CALENDAR_FEED_ALLOWED_HOSTS = []

    poll_events(build_event_lines())

    assert feed.error_message.startswith("This address is not on the public internet.")


def test_log_names_the_feed_without_its_url(feed, poll_body, caplog):
    caplog.set_level(logging.DEBUG)

    poll_body(status=404)

    assert f"feed_id={feed.id} code=address_rejected" in caplog.text
    assert "feed.ics" not in caplog.text


def test_unexpected_exception_fails_only_the_poll(feed, poll_events, monkeypatch):
    monkeypatch.setattr("calendars.poll_results.apply_feed", None)

    poll_events()

    assert feed.error_message == "Stayline could not update this calendar, and keeps trying."


def test_feed_is_stored_while_an_earlier_one_hangs(unit, feed_server):
    feed_server.set_response(build_calendar(), path="/hanging.ics", hangs=True)
    feed_server.set_response(build_calendar(build_event_lines()))
    hanging_feed = CalendarFeedFactory(unit=unit, url=feed_server.get_url("/hanging.ics"))
    CalendarFeedFactory(unit=unit, url=feed_server.get_url())
    ReservationFactory(unit=unit)

    # The first response completes only after the second feed's conflict has been stored.
    polling.poll_due_feeds("worker", lambda _: feed_server.release_hanging_requests())

    hanging_feed.refresh_from_db()
    assert hanging_feed.last_success_at is not None


@pytest.mark.parametrize(
    "concurrent_update",
    [{"deleted_at": NOW}, {"url": "replaced"}, {"last_polled_at": NOW + timedelta(hours=1)}],
)
def test_outdated_result_is_discarded(feed, concurrent_update):
    poll = Poll(feed, timezone.now())
    CalendarFeed.objects.update(**concurrent_update)

    record_success(poll, FeedResponse(build_calendar(build_event_lines()), {}))

    assert summarize_reservations() == []


def test_refresh_requested_during_a_poll_stays_pending(api_client, feed):
    poll = Poll(feed, timezone.now())
    api_client.post(f"/calendar-feeds/{feed.id}/refresh")

    record_success(poll, FeedResponse(build_calendar(), {}))

    assert list_due_feeds().get().is_refreshing is True


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("concurrency", "expected_request_count"), [(2, 1), (3, 2)])
def test_polling_leaves_one_process_free(
    feed, feed_server, monkeypatch, concurrency, expected_request_count
):
    monkeypatch.setitem(current_app.conf, "worker_concurrency", concurrency)
    feed_server.set_response(build_calendar(build_event_lines()))
    ReservationFactory(unit=feed.unit)
    request_counts = []

    def run_concurrent_task(_):
        CalendarFeed.objects.update(next_poll_at=timezone.now())
        with ThreadPoolExecutor(1) as executor:
            executor.submit(poll_due_feeds.delay).result()
            executor.submit(connections.close_all)
        request_counts.append(len(feed_server.request_headers))

    monkeypatch.setattr("calendars.conflicts.send_conflict_mail", run_concurrent_task)

    poll_due_feeds.delay()

    assert request_counts == [expected_request_count]

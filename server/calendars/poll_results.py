"""Stores the outcome of one poll."""

import re
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256

from django.utils import timezone

from calendars.feed_errors import FeedErrorCode
from calendars.feed_reservations import apply_feed, release_reservations
from calendars.fetching import FeedResponse
from calendars.models import CalendarFeed
from calendars.parsing import parse_feed
from calendars.scheduling import calculate_next_poll_time
from reservations.models import Reservation
from sync.writer import RecordWriter, open_writer

# Platforms set DTSTAMP to the time of the request, so it differs in an unchanged feed.
TIMESTAMP_LINE = re.compile(rb"^DTSTAMP:\w+\r?\n", re.MULTILINE)


@dataclass(frozen=True)
class Poll:
    feed: CalendarFeed
    started_at: datetime


def record_success(poll: Poll, response: FeedResponse | None) -> list[Reservation]:
    """Apply `response`, None for an unmodified feed. Return reservations with a new conflict."""
    body = TIMESTAMP_LINE.sub(b"", response.body) if response else b""
    body_digest = sha256(body).hexdigest()
    parsed_feed = parse_feed(body) if response and body_digest != poll.feed.body_digest else None
    conflicting_reservations = []
    with open_writer(poll.feed.owner_id) as writer:
        feed = _reload_feed(poll)
        if feed is None:
            return []
        is_status_changed = feed.failing_since is not None or feed.last_success_at is None
        if parsed_feed:
            if parsed_feed.booking_source != feed.booking_source:
                # Another platform's calendar must not cancel the reservations of the first.
                release_reservations(writer, feed)
                feed.booking_source = parsed_feed.booking_source
                is_status_changed = True
            conflicting_reservations = apply_feed(writer, feed, parsed_feed)
            feed.body_digest = body_digest
        if response and body_digest == feed.body_digest:
            feed.conditional_headers = response.conditional_headers
        feed.last_success_at = timezone.now()
        feed.failing_since = None
        feed.failure_count = 0
        feed.error_message = ""
        _finish_poll(writer, poll, feed, is_status_changed=is_status_changed)
    return conflicting_reservations


def record_failure(poll: Poll, error_code: FeedErrorCode) -> None:
    with open_writer(poll.feed.owner_id) as writer:
        feed = _reload_feed(poll)
        if feed is None:
            return
        is_status_changed = feed.error_message != error_code.label
        feed.failing_since = feed.failing_since or timezone.now()
        feed.failure_count += 1
        feed.error_message = error_code.label
        _finish_poll(writer, poll, feed, is_status_changed=is_status_changed)


def _reload_feed(poll: Poll) -> CalendarFeed | None:
    """Return None if, during `poll`, the feed was deleted, got another URL or a later result."""
    feeds = CalendarFeed.objects.filter(id=poll.feed.id, url=poll.feed.url, deleted_at=None)
    return feeds.exclude(last_polled_at__gt=poll.started_at).first()


def _finish_poll(
    writer: RecordWriter, poll: Poll, feed: CalendarFeed, *, is_status_changed: bool
) -> None:
    now = timezone.now()
    feed.last_polled_at = poll.started_at
    # The claim moved `next_poll_at` ahead; a refresh requested since then has moved it back.
    if feed.next_poll_at > now:
        feed.next_poll_at = calculate_next_poll_time(feed.id, feed.failure_count, now)
        feed.is_refreshing = False
    if is_status_changed:
        writer.save_record(feed)
    else:
        feed.save()

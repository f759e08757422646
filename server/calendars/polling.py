"""The poll loop: fetches due feeds in threads, and stores each result in the calling thread."""

import asyncio
import logging
import zlib
from collections.abc import Callable, Iterator
from concurrent.futures import FIRST_COMPLETED, Future, ThreadPoolExecutor, wait
from contextlib import contextmanager, suppress
from datetime import datetime, timedelta

from django.conf import settings
from django.db import connection, transaction
from django.db.models import Q
from django.utils import timezone

from accounts.errors import AccountDeletedError
from calendars.feed_errors import FeedError, FeedErrorCode
from calendars.fetching import FeedResponse, fetch_feed
from calendars.models import CalendarFeed, FeedLink
from calendars.poll_results import Poll, record_failure, record_success
from calendars.selectors import list_due_feeds
from core.errors import LimitExceededError
from reservations.models import Reservation

MAX_CONCURRENT_FETCH_COUNT = 64
CLAIM_INTERVAL_SECONDS = 0.25
# A claimed feed becomes due again after this time if its worker dies.
LEASE_DURATION = timedelta(minutes=2)
MAX_LOOP_DURATION = timedelta(minutes=5)

ConflictCallback = Callable[[list[Reservation]], None]

logger = logging.getLogger(__name__)


def poll_due_feeds(loop_name: str, on_conflicts: ConflictCallback) -> bool:
    """Poll until no feed is due. Return False at once if the loop `loop_name` is running already.

    A running loop claims feeds as they become due, so a hanging feed delays no other.
    """
    deadline = timezone.now() + MAX_LOOP_DURATION
    # Checked again after unlocking, for a feed whose own task found the lock taken.
    while timezone.now() < deadline and list_due_feeds().exists():
        with _try_advisory_lock(f"calendars.polling:{loop_name}") as is_locked:
            if not is_locked:
                return False
            _run_poll_loop(deadline, on_conflicts)
    return True


def _run_poll_loop(deadline: datetime, on_conflicts: ConflictCallback) -> None:
    polls: dict[Future[FeedResponse | None], Poll] = {}
    with ThreadPoolExecutor(MAX_CONCURRENT_FETCH_COUNT) as executor:
        while True:
            if timezone.now() < deadline:
                for feed in _claim_due_feeds(MAX_CONCURRENT_FETCH_COUNT - len(polls)):
                    polls[executor.submit(_download_feed, feed)] = Poll(feed, timezone.now())
            if not polls:
                return
            for future in wait(polls, CLAIM_INTERVAL_SECONDS, FIRST_COMPLETED).done:
                with suppress(AccountDeletedError):
                    _record_result(polls.pop(future), future, on_conflicts)


@transaction.atomic
def _claim_due_feeds(limit: int) -> list[CalendarFeed]:
    due_feeds = list_due_feeds().select_for_update(skip_locked=True, no_key=True)
    feeds = list(due_feeds.order_by("-is_refreshing", "next_poll_at")[:limit])
    CalendarFeed.objects.filter(id__in=[feed.id for feed in feeds]).update(
        next_poll_at=timezone.now() + LEASE_DURATION
    )
    # These links can change while the feed does not.
    undecided_links = FeedLink.objects.filter(
        Q(is_missing=True) | Q(original__isnull=False),
        feed__in=feeds,
        reservation__check_out__gte=timezone.localdate(),
    )
    undecided_feed_ids = set(undecided_links.values_list("feed_id", flat=True))
    for feed in feeds:
        if feed.id in undecided_feed_ids:
            feed.clear_validators()
    return feeds


def _download_feed(feed: CalendarFeed) -> FeedResponse | None:
    return asyncio.run(
        fetch_feed(
            feed.url,
            conditional_headers=feed.conditional_headers,
            allowed_hosts=settings.CALENDAR_FEED_ALLOWED_HOSTS,
        )
    )


def _record_result(
    poll: Poll, future: Future[FeedResponse | None], on_conflicts: ConflictCallback
) -> None:
    try:
        conflicting_reservations = record_success(poll, future.result())
    except FeedError as error:
        logger.info("Poll failed: feed_id=%s code=%s", poll.feed.id, error.code)
        record_failure(poll, error.code)
    except LimitExceededError:
        record_failure(poll, FeedErrorCode.LIMIT_EXCEEDED)
    except AccountDeletedError:
        raise
    except Exception:
        # A defect that one feed triggers must not stop the other polls.
        logger.exception("Poll raised an unexpected exception: feed_id=%s", poll.feed.id)
        record_failure(poll, FeedErrorCode.INTERNAL)
    else:
        if conflicting_reservations:
            on_conflicts(conflicting_reservations)


@contextmanager
def _try_advisory_lock(name: str) -> Iterator[bool]:
    """Yield whether the lock was acquired. PostgreSQL also releases it when the process dies."""
    key = zlib.crc32(name.encode())
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s)", [key])
        (is_locked,) = cursor.fetchone()
        try:
            yield is_locked
        finally:
            if is_locked:
                cursor.execute("SELECT pg_advisory_unlock(%s)", [key])

from datetime import datetime, timedelta
from uuid import UUID

POLL_INTERVAL_SECONDS = 5 * 60
# Two polls confirm a cancellation, so both must not fall within one brief outage of a feed.
MIN_POLL_DELAY = timedelta(minutes=1)
# The interval after one, two, three, and four or more successive failures.
BACKOFF_INTERVALS_SECONDS = [5 * 60, 10 * 60, 20 * 60, 30 * 60]


def calculate_next_poll_time(feed_id: UUID, failure_count: int, now: datetime) -> datetime:
    """Give each feed a fixed offset within the interval, which spreads the polls evenly."""
    if failure_count:
        interval_seconds = BACKOFF_INTERVALS_SECONDS[:failure_count][-1]
        return now + timedelta(seconds=interval_seconds)
    earliest_time = now + MIN_POLL_DELAY
    offset_seconds = feed_id.int % POLL_INTERVAL_SECONDS
    remaining_seconds = (offset_seconds - earliest_time.timestamp()) % POLL_INTERVAL_SECONDS
    return earliest_time + timedelta(seconds=remaining_seconds)

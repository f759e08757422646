from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from calendars.errors import ConflictEndedError, DuplicateFeedError
from calendars.feed_reservations import release_reservations
from calendars.feed_urls import parse_feed_url
from calendars.models import MAX_FEED_COUNT_PER_UNIT, CalendarFeed, FeedLink, PublishedCalendar
from calendars.parsing import detect_booking_source
from calendars.selectors import get_feed, list_unit_feeds
from calendars.tasks import poll_due_feeds
from core.errors import InvalidFieldError, LimitExceededError
from reservations.models import Reservation
from reservations.selectors import get_reservation, list_overlapping_reservations, list_reservations
from reservations.services import clear_ended_conflicts
from sync.writer import RecordWriter
from units.models import Unit
from units.selectors import get_unit


def save_feed(writer: RecordWriter, feed: CalendarFeed, stored: CalendarFeed | None) -> None:
    """Validate and save `feed`, and poll it. `stored` is its previous state, None when new."""
    if feed.deleted_at:
        _save_tombstone(writer, feed)
        return
    feed.unit = get_unit(writer.owner.id, feed.unit_id)
    if stored and stored.unit_id != feed.unit_id:
        raise InvalidFieldError(
            "unit_id", "Disconnect the calendar, then add it to the other unit."
        )
    url = parse_feed_url(feed.url)
    feed.url, feed.host = str(url), str(url.host)
    if PublishedCalendar.objects.filter(token=url.raw_name.removesuffix(".ics")).exists():
        raise InvalidFieldError("url", "This is Stayline’s own address. Paste the platform’s here.")
    _check_other_feeds(feed)
    if feed.last_success_at is None:
        feed.booking_source = detect_booking_source(feed.host)
    feed.clear_validators()
    _schedule_immediate_poll(feed)
    writer.save_record(feed)


def refresh_feed(writer: RecordWriter, feed_id: UUID) -> CalendarFeed:
    feed = get_feed(writer.owner.id, feed_id)
    _schedule_immediate_poll(feed)
    feed.save()
    return feed


def delete_upcoming_reservations(writer: RecordWriter, feed_id: UUID) -> None:
    """Delete them with their links, so that a later feed imports them again."""
    reservations = list(
        list_reservations(writer.owner.id).filter(
            calendar_feed_id=feed_id, check_in__gte=timezone.localdate()
        )
    )
    FeedLink.objects.filter(reservation__in=reservations).delete()
    _delete_reservations(writer, reservations)


def mark_duplicate(writer: RecordWriter, reservation_id: UUID, original_id: UUID) -> None:
    """Delete a feed's reservation for as long as the overlapping original holds its nights."""
    links = FeedLink.objects.filter(reservation_id=reservation_id, feed__owner=writer.owner)
    if links.filter(original_id=original_id, reservation__deleted_at__isnull=False).exists():
        return
    reservation = get_reservation(writer.owner.id, reservation_id)
    is_overlapping = list_overlapping_reservations(reservation).filter(id=original_id).exists()
    if not is_overlapping or not links.update(original_id=original_id):
        raise ConflictEndedError
    _delete_reservations(writer, [reservation])


def publish_calendar(writer: RecordWriter, unit_id: UUID, destination: str) -> PublishedCalendar:
    unit = get_unit(writer.owner.id, unit_id)
    calendar, _ = unit.published_calendars.get_or_create(destination=destination)
    return calendar


def revoke_calendar(writer: RecordWriter, unit_id: UUID, destination: str) -> None:
    get_unit(writer.owner.id, unit_id).published_calendars.filter(destination=destination).delete()


def record_calendar_request(calendar: PublishedCalendar) -> None:
    PublishedCalendar.objects.filter(id=calendar.id).update(last_requested_at=timezone.now())


def delete_unit_calendars(writer: RecordWriter, unit: Unit, **kwargs: Any) -> None:
    """Receiver of `unit_deleted`."""
    unit.published_calendars.all().delete()
    for feed in list_unit_feeds(unit.id):
        feed.mark_deleted()
        _save_tombstone(writer, feed)


def _save_tombstone(writer: RecordWriter, feed: CalendarFeed) -> None:
    feed.url = ""
    writer.save_record(feed)
    release_reservations(writer, feed)


def _check_other_feeds(feed: CalendarFeed) -> None:
    other_urls = list_unit_feeds(feed.unit_id).exclude(id=feed.id).values_list("url", flat=True)
    if feed.url in other_urls:
        raise DuplicateFeedError
    if len(other_urls) >= MAX_FEED_COUNT_PER_UNIT:
        raise LimitExceededError(f"A unit can have at most {MAX_FEED_COUNT_PER_UNIT} calendars.")


def _schedule_immediate_poll(feed: CalendarFeed) -> None:
    feed.is_refreshing = True
    feed.next_poll_at = timezone.now()
    # If the broker is unreachable, the next periodic task finds the feed due.
    transaction.on_commit(poll_due_feeds.delay, robust=True)


def _delete_reservations(writer: RecordWriter, reservations: list[Reservation]) -> None:
    for reservation in reservations:
        reservation.mark_deleted()
    writer.save_records(reservations)
    clear_ended_conflicts(writer, {reservation.unit_id for reservation in reservations})

"""Writes to the reservations of a feed. None of them changes `updated_at`, so that an edit which
the owner made offline in the meantime still applies."""

from operator import attrgetter
from uuid import UUID

from django.utils import timezone

from calendars.conflicts import flag_conflicts, get_dates
from calendars.matching import StoredReservation
from calendars.models import CalendarFeed, FeedLink
from calendars.parsing import ParsedFeed
from calendars.reconciliation import (
    CancelReservation,
    Change,
    CreateReservation,
    MarkMissing,
    RestoreReservation,
    UpdateReservation,
    reconcile_feed,
)
from calendars.selectors import list_matchable_links
from reservations.formatting import get_reservation_title
from reservations.models import Reservation, ReservationStatus
from reservations.services import check_reservation_limit, clear_ended_conflicts
from reservations.validation import clean_reservation
from sync.writer import RecordWriter

_get_feed_fields = attrgetter("check_in", "check_out", "status", "deleted_at", "calendar_feed_id")


def apply_feed(
    writer: RecordWriter, feed: CalendarFeed, parsed_feed: ParsedFeed
) -> list[Reservation]:
    """Store the result of one valid poll. Return the reservations with a new conflict."""
    now = timezone.now()
    earliest_date = min([now.date(), *(event.dates.check_in for event in parsed_feed.events)])
    links = list_matchable_links(feed, earliest_date, {event.uid for event in parsed_feed.events})
    changes = reconcile_feed([_describe_link(link) for link in links], parsed_feed, now)
    if not changes:
        return []
    if added_count := sum(
        isinstance(item, CreateReservation | RestoreReservation) for item in changes
    ):
        check_reservation_limit(writer, added_count=added_count)

    links_by_id = {link.pk: link for link in links}
    previous_fields = {link.pk: _get_feed_fields(link.reservation) for link in links}
    changed_links = list(dict.fromkeys(_apply_change(item, feed, links_by_id) for item in changes))
    conflicting_reservations = _save_reservations(
        writer,
        [
            link.reservation
            for link in changed_links
            if _get_feed_fields(link.reservation) != previous_fields.get(link.pk)
        ],
    )
    FeedLink.objects.bulk_create(
        changed_links,
        update_conflicts=True,
        unique_fields=["reservation"],
        update_fields=["feed", "uid", "is_missing", "status_before_cancellation", "original"],
    )
    return conflicting_reservations


def release_reservations(writer: RecordWriter, feed: CalendarFeed) -> None:
    """Hand the dates and the cancellation of the feed's reservations over to the owner."""
    reservations = list(Reservation.objects.filter(calendar_feed_id=feed.id))
    for reservation in reservations:
        reservation.calendar_feed_id = None
        if reservation.status != ReservationStatus.BLOCKED:
            reservation.guest_name = get_reservation_title(reservation)
    writer.save_records(reservations)
    feed.links.update(is_missing=False)


def _describe_link(link: FeedLink) -> StoredReservation:
    reservation, original = link.reservation, link.original
    return StoredReservation(
        id=reservation.id,
        dates=get_dates(reservation),
        uid=link.uid,
        guest_name=reservation.guest_name,
        is_linked=reservation.calendar_feed_id is not None,
        is_missing=link.is_missing,
        is_cancelled=reservation.status == ReservationStatus.CANCELLED,
        is_block=reservation.status == ReservationStatus.BLOCKED,
        is_deleted=reservation.deleted_at is not None,
        is_duplicate=original is not None,
        original_dates=get_dates(original) if original and original.holds_nights else None,
    )


def _apply_change(
    change: Change, feed: CalendarFeed, links_by_id: dict[UUID, FeedLink]
) -> FeedLink:
    """Apply `change` in memory and return the affected link."""
    if isinstance(change, CreateReservation):
        return _build_link(change, feed)
    link = links_by_id[change.reservation_id]
    link.feed = feed
    link.is_missing = isinstance(change, MarkMissing)
    reservation = link.reservation
    match change:
        case UpdateReservation(uid=uid, dates=dates):
            link.uid = uid
            reservation.calendar_feed_id = feed.id
            reservation.check_in, reservation.check_out = dates.check_in, dates.check_out
            if reservation.status == ReservationStatus.CANCELLED:
                reservation.status = link.status_before_cancellation
        case RestoreReservation():
            link.original = None
            reservation.deleted_at = None
            reservation.unit_id = feed.unit_id
        case CancelReservation():
            link.status_before_cancellation = reservation.status
            reservation.status = ReservationStatus.CANCELLED
    return link


def _build_link(change: CreateReservation, feed: CalendarFeed) -> FeedLink:
    reservation = Reservation(
        unit_id=feed.unit_id,
        check_in=change.dates.check_in,
        check_out=change.dates.check_out,
        guest_name=change.guest_name,
        booking_source=feed.booking_source,
        calendar_feed_id=feed.id,
    )
    return FeedLink(reservation=reservation, feed=feed, uid=change.uid)


def _save_reservations(writer: RecordWriter, reservations: list[Reservation]) -> list[Reservation]:
    if not reservations:
        return []
    for reservation in reservations:
        clean_reservation(reservation)
    conflicting_reservations = flag_conflicts(reservations)
    writer.save_records(reservations)
    clear_ended_conflicts(writer, {reservation.unit_id for reservation in reservations})
    return conflicting_reservations

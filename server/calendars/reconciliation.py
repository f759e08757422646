"""The pure function from stored reservations and feed events to changes."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from calendars.date_ranges import DateRange
from calendars.matching import Match, StoredReservation, match_events
from calendars.parsing import ParsedFeed
from reservations.models import BookingSource

# The server does not know the property's time zone, so it allows for the easternmost one.
MAX_UTC_OFFSET = timedelta(hours=14)


@dataclass(frozen=True)
class CreateReservation:
    uid: str
    dates: DateRange
    guest_name: str = ""


@dataclass(frozen=True)
class UpdateReservation:
    """Links the reservation to the event, sets its dates and reverses a cancellation."""

    reservation_id: UUID
    uid: str
    dates: DateRange


@dataclass(frozen=True)
class RestoreReservation:
    reservation_id: UUID


@dataclass(frozen=True)
class MarkMissing:
    reservation_id: UUID


@dataclass(frozen=True)
class CancelReservation:
    reservation_id: UUID


Change = (
    CreateReservation | UpdateReservation | RestoreReservation | MarkMissing | CancelReservation
)


def reconcile_feed(
    reservations: Sequence[StoredReservation], feed: ParsedFeed, now: datetime
) -> list[Change]:
    """Return the changes that one valid poll at `now` (UTC) makes to `reservations`."""
    matches = match_events(reservations, feed, (now + MAX_UTC_OFFSET).date())
    changes = [change for match in matches for change in _list_match_changes(match)]
    matched_ids = {match.reservation.id for match in matches if match.reservation}
    newly_listed_dates = [
        match.dates
        for match in matches
        if not match.reservation or match.reservation.dates != match.dates
    ]
    for stored in reservations:
        if stored.id not in matched_ids and stored.is_linked and not stored.is_cancelled:
            resold_dates = [dates for dates in newly_listed_dates if dates.overlaps(stored.dates)]
            changes += _list_absence_changes(stored, resold_dates, feed.booking_source, now)
    return changes


def _list_match_changes(match: Match) -> list[Change]:
    stored, event, dates = match.reservation, match.event, match.dates
    if stored is None:
        return [CreateReservation(event.uid, dates, event.guest_name)]
    changes: list[Change] = []
    was_listed = stored.is_linked and not stored.is_missing and not stored.is_cancelled
    if not was_listed or stored.uid != event.uid or stored.dates != dates:
        changes.append(UpdateReservation(stored.id, event.uid, dates))
    if stored.is_deleted and _is_deletion_outdated(stored, dates):
        changes.append(RestoreReservation(stored.id))
    return changes


def _is_deletion_outdated(stored: StoredReservation, listed_dates: DateRange) -> bool:
    """Whether the platform holds nights that the owner did not mean to release by deleting."""
    has_new_nights = not stored.is_block and not stored.dates.contains(listed_dates)
    if not stored.is_duplicate:
        return has_new_nights or stored.is_cancelled
    if stored.original_dates is None or not stored.original_dates.overlaps(listed_dates):
        return True
    return has_new_nights and not stored.original_dates.contains(listed_dates)


def _list_absence_changes(
    stored: StoredReservation, resold_dates: list[DateRange], booking_source: str, now: datetime
) -> list[Change]:
    """`resold_dates` are newly listed dates that overlap `stored`; they confirm its absence."""
    if _is_cancellable(stored, booking_source, now):
        is_confirmed = stored.is_missing or resold_dates
        return [CancelReservation(stored.id) if is_confirmed else MarkMissing(stored.id)]
    if resold_dates and stored.dates.check_in < (departure := min(resold_dates).check_in):
        return [
            UpdateReservation(stored.id, stored.uid, replace(stored.dates, check_out=departure))
        ]
    return []


def _is_cancellable(stored: StoredReservation, booking_source: str, now: datetime) -> bool:
    """Whether the absence of `stored` from the feed means a cancellation, not an expiry."""
    may_have_ended = stored.dates.check_out <= (now + MAX_UTC_OFFSET).date()
    if stored.is_block:
        return not may_have_ended
    # Booking.com drops an event at local midnight of the check-out date.
    if booking_source == BookingSource.BOOKING_COM and may_have_ended:
        return False
    return stored.dates.check_in >= now.date()

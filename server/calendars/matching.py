"""Decides which stored reservation each event of a feed stands for."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from calendars.date_ranges import DateRange
from calendars.parsing import FeedEvent, ParsedFeed
from reservations.models import MAX_NIGHT_COUNT, BookingSource


@dataclass(frozen=True, kw_only=True)
class StoredReservation:
    id: UUID
    dates: DateRange
    uid: str = ""
    guest_name: str = ""
    is_linked: bool = True
    """False for one that the feed may adopt: typed in, imported, or left by a deleted feed."""
    is_missing: bool = False
    """Whether the previous valid poll lacked it."""
    is_cancelled: bool = False
    is_block: bool = False
    is_deleted: bool = False
    is_duplicate: bool = False
    """Whether the owner declared it a duplicate of another reservation, its original."""
    original_dates: DateRange | None = None
    """The nights that the original holds; None once it is cancelled or deleted."""


@dataclass(frozen=True)
class Match:
    """A reservation that the feed lists; `reservation` is None when it is new."""

    reservation: StoredReservation | None
    event: FeedEvent
    dates: DateRange


def match_events(
    reservations: Iterable[StoredReservation], feed: ParsedFeed, latest_local_date: date
) -> list[Match]:
    matcher = _Matcher(reservations, [event for event in feed.events if not event.is_block])
    if feed.booking_source == BookingSource.BOOKING_COM:
        # Its UIDs change after check-in and one event can span several, so nights come first.
        matcher.match_by_key(lambda item: item.dates, lambda stored: not stored.is_cancelled)
        matcher.match_by_shared_nights(latest_local_date)
        matcher.match_by_unique_uid(lambda stored: not stored.is_cancelled)
        matcher.match_inside_closures([event for event in feed.events if event.is_block])
        return matcher.list_matches()

    matcher.match_by_key(lambda item: (item.uid, item.dates))
    matcher.match_by_unique_uid()
    if feed.booking_source == BookingSource.OTHER:
        # Some producers generate new UIDs for every request.
        matcher.match_by_key(lambda item: (item.dates, item.guest_name.casefold()))
        matcher.match_by_key(
            lambda item: item.dates, lambda stored: stored.is_linked and not stored.is_cancelled
        )
    else:
        matcher.match_by_key(lambda item: item.dates, lambda stored: not stored.is_linked)
    return matcher.list_matches()


ReservationPredicate = Callable[[StoredReservation], bool]


class _Matcher:
    """Each `match_` method pairs some of the events and reservations that are still unmatched."""

    def __init__(self, reservations: Iterable[StoredReservation], events: list[FeedEvent]) -> None:
        by_priority = sorted(
            reservations, key=lambda stored: (stored.is_cancelled, not stored.is_linked)
        )
        self._reservations = {stored.id: stored for stored in by_priority}
        self._events = dict.fromkeys(events)
        self._uid_counts = Counter(event.uid for event in events if event.uid)
        self._matches: list[Match] = []

    def list_matches(self) -> list[Match]:
        return [*self._matches, *(Match(None, event, event.dates) for event in self._events)]

    def match_by_key(
        self,
        get_key: Callable[[FeedEvent | StoredReservation], Hashable],
        predicate: ReservationPredicate = lambda _: True,
    ) -> None:
        candidates_by_key = defaultdict(list)
        for stored in filter(predicate, self._reservations.values()):
            candidates_by_key[get_key(stored)].append(stored)
        for event in list(self._events):
            if candidates := candidates_by_key.get(get_key(event)):
                self._add_match(Match(candidates.pop(0), event, event.dates))

    def match_by_unique_uid(self, predicate: ReservationPredicate = lambda _: True) -> None:
        self.match_by_key(
            lambda item: item.uid,
            lambda stored: self._uid_counts[stored.uid] == 1 and predicate(stored),
        )

    def match_by_shared_nights(self, latest_local_date: date) -> None:
        candidates_by_event = defaultdict(list)
        for stored in self._reservations.values():
            if event := _find_containing_event(stored, self._events, latest_local_date):
                candidates_by_event[event].append(stored)
        for event, candidates in candidates_by_event.items():
            for match in _split_event(event, _select_disjoint(candidates), latest_local_date):
                self._add_match(match)

    def match_inside_closures(self, closures: list[FeedEvent]) -> None:
        """Keep the reservations whose events merged into a closure."""
        for closure in closures:
            for stored in list(self._reservations.values()):
                is_active = stored.is_linked and not stored.is_cancelled
                if is_active and closure.dates.overlaps(stored.dates):
                    self._add_match(Match(stored, closure, stored.dates))

    def _add_match(self, match: Match) -> None:
        self._matches.append(match)
        self._events.pop(match.event, None)
        if match.reservation:
            del self._reservations[match.reservation.id]


def _find_containing_event(
    stored: StoredReservation, events: Iterable[FeedEvent], latest_local_date: date
) -> FeedEvent | None:
    """Return the event that shares most nights with `stored`, if `stored` can be part of it."""
    overlapping_events = [event for event in events if event.dates.overlaps(stored.dates)]
    if not overlapping_events:
        return None
    event = max(overlapping_events, key=lambda item: item.dates.count_shared_nights(stored.dates))
    if stored.is_linked and not stored.is_cancelled:
        return event
    is_contained = _add_elapsed_nights(event, stored, latest_local_date).contains(stored.dates)
    return event if is_contained and (not stored.is_cancelled or stored.uid == event.uid) else None


def _select_disjoint(candidates: list[StoredReservation]) -> list[StoredReservation]:
    """Return non-overlapping `candidates` (given by priority) in date order.

    Cancelled ones count only when all are cancelled, as after an outage of the feed. Beside an
    active one, their nights were sold again.
    """
    selected: list[StoredReservation] = []
    for candidate in candidates:
        is_disjoint = not any(stored.dates.overlaps(candidate.dates) for stored in selected)
        if is_disjoint and candidate.is_cancelled == candidates[0].is_cancelled:
            selected.append(candidate)
    return sorted(selected, key=lambda stored: stored.dates)


def _add_elapsed_nights(
    event: FeedEvent, stored: StoredReservation, latest_local_date: date
) -> DateRange:
    """Booking.com advances DTSTART to the current date after check-in; this reverses that."""
    if stored.dates.check_in < event.dates.check_in <= latest_local_date:
        return DateRange(stored.dates.check_in, event.dates.check_out)
    return event.dates


def _split_event(
    event: FeedEvent, reservations: list[StoredReservation], latest_local_date: date
) -> list[Match]:
    """Divide `event` among `reservations`; each remaining gap is a new reservation.

    A sole linked reservation takes the whole event, as a change of dates. A block takes the nights
    at its end of the event, because a closure grows daily with the booking window.
    """
    event_dates = _add_elapsed_nights(event, reservations[0], latest_local_date)
    matches = []
    cursor = event_dates.check_in
    for stored in reservations:
        check_in = max(stored.dates.check_in, event_dates.check_in)
        check_out = min(stored.dates.check_out, event_dates.check_out)
        is_sole = len(reservations) == 1 and stored.is_linked and not stored.is_deleted
        if is_sole or stored.is_block:
            if stored is reservations[0]:
                check_in = event_dates.check_in
            if stored is reservations[-1]:
                check_out = event_dates.check_out
        if cursor < check_in:
            matches.append(Match(None, event, DateRange(cursor, check_in)))
        check_in = max(check_in, check_out - timedelta(days=MAX_NIGHT_COUNT))
        matches.append(Match(stored, event, DateRange(check_in, check_out)))
        cursor = check_out
    if cursor < event_dates.check_out:
        matches.append(Match(None, event, DateRange(cursor, event_dates.check_out)))
    return matches

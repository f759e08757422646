from datetime import UTC, date, datetime, timedelta
from itertools import pairwise
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from calendars.date_ranges import DateRange
from calendars.matching import StoredReservation, match_events
from calendars.parsing import FeedEvent, ParsedFeed
from calendars.reconciliation import (
    CreateReservation,
    MarkMissing,
    UpdateReservation,
    reconcile_feed,
)
from calendars.tests.builders import build_dates, build_event, build_stored

NOW = datetime(2031, 3, 11, 9, tzinfo=UTC)


def reconcile_events(reservations, events, now=NOW):
    return reconcile_feed(reservations, ParsedFeed("bookingCom", events), now)


@pytest.mark.parametrize("now", [NOW, datetime(2031, 3, 10, 11, tzinfo=UTC)], ids=["UTC", "UTC+13"])
def test_advanced_start_keeps_the_check_in(now):
    stored = build_stored("03-10", "03-14")

    changes = reconcile_events([stored], [build_event("03-11", "03-14", "uid-2")], now)

    assert changes == [UpdateReservation(stored.id, "uid-2", build_dates("03-10", "03-14"))]


def test_extension_after_check_in_keeps_the_check_in():
    stored = build_stored("03-10", "03-14")

    changes = reconcile_events([stored], [build_event("03-11", "03-16", "uid-2")])

    assert changes == [UpdateReservation(stored.id, "uid-2", build_dates("03-10", "03-16"))]


def test_reservation_that_ended_east_of_utc_is_kept():
    stored = build_stored("03-11", "03-12")

    assert reconcile_events([stored], [], now=datetime(2031, 3, 11, 11, tzinfo=UTC)) == []


@pytest.mark.parametrize(
    "event",
    [
        build_event("04-08", "04-10", "uid-2"),
        build_event("04-06", "04-12", "uid-2"),
        build_event("05-01", "05-04", "uid-1"),
    ],
    ids=["later arrival", "longer", "other dates"],
)
def test_upcoming_reservation_takes_the_new_dates(event):
    stored = build_stored("04-07", "04-10")

    changes = reconcile_events([stored], [event])

    assert changes == [UpdateReservation(stored.id, event.uid, event.dates)]


def test_filled_gap_is_a_third_reservation():
    reservations = [build_stored("04-07", "04-09"), build_stored("04-12", "04-15")]

    changes = reconcile_events(reservations, [build_event("04-07", "04-15")])

    assert changes == [CreateReservation("uid-1", build_dates("04-09", "04-12"))]


def test_merged_event_that_shrinks_loses_one_reservation():
    first = build_stored("04-07", "04-09")
    others = [build_stored("04-09", "04-12"), build_stored("04-12", "04-15")]

    changes = reconcile_events([first, *others], [build_event("04-09", "04-15")])

    assert changes == [MarkMissing(first.id)]


def test_refilled_gap_does_not_reinstate_the_cancelled_guest():
    reservations = [
        build_stored("04-07", "04-09"),
        build_stored("04-09", "04-12", is_cancelled=True),
        build_stored("04-12", "04-15"),
    ]

    changes = reconcile_events(reservations, [build_event("04-07", "04-15")])

    assert changes == [CreateReservation("uid-1", build_dates("04-09", "04-12"))]


def test_merged_event_that_returns_reinstates_all_its_reservations():
    first = build_stored("04-07", "04-09", is_cancelled=True)
    second = build_stored("04-09", "04-12", is_cancelled=True)

    changes = reconcile_events([first, second], [build_event("04-07", "04-12")])

    assert changes == [
        UpdateReservation(first.id, "uid-1", first.dates),
        UpdateReservation(second.id, "uid-1", second.dates),
    ]


def test_reservation_that_merged_into_a_closure_is_kept():
    closure = build_event("04-07", "12-31", is_block=True)

    assert reconcile_events([build_stored("04-07", "04-09")], [closure]) == []


def test_block_follows_a_growing_closure():
    block = build_stored("04-09", "10-01", is_block=True)

    changes = reconcile_events(
        [build_stored("04-07", "04-09"), block], [build_event("04-07", "10-02")]
    )

    assert changes == [UpdateReservation(block.id, "uid-1", build_dates("04-09", "10-02"))]


def test_rolling_block_is_limited_to_365_nights():
    block = build_stored("01-01", "12-31", is_block=True)
    event = FeedEvent("uid-1", DateRange(date(2031, 3, 11), date(2032, 1, 5)))

    [change] = reconcile_events([block], [event])

    assert change.dates == DateRange(date(2031, 1, 5), date(2032, 1, 5))


def test_adopted_reservation_keeps_its_dates_inside_a_merged_event():
    stored = build_stored("04-07", "04-09", uid="", is_linked=False)

    changes = reconcile_events([stored], [build_event("04-07", "04-12")])

    assert changes == [
        UpdateReservation(stored.id, "uid-1", stored.dates),
        CreateReservation("uid-1", build_dates("04-09", "04-12")),
    ]


def test_nights_added_to_a_deleted_reservation_are_a_new_one():
    stored = build_stored("04-07", "04-09", is_deleted=True)

    changes = reconcile_events([stored], [build_event("04-07", "04-12")])

    assert changes == [CreateReservation("uid-1", build_dates("04-09", "04-12"))]


@st.composite
def generate_disjoint_ranges(draw):
    boundaries = draw(st.sets(st.dates(date(2031, 4, 1), date(2031, 4, 20)), max_size=10))
    return [DateRange(*pair) for pair in pairwise(sorted(boundaries)) if draw(st.booleans())]


def list_nights(ranges):
    return sorted(
        dates.check_in + timedelta(days=index)
        for dates in ranges
        for index in range(dates.night_count)
    )


@given(generate_disjoint_ranges(), generate_disjoint_ranges(), generate_disjoint_ranges())
def test_matches_cover_each_listed_night_once(linked_ranges, unlinked_ranges, listed_ranges):
    reservations = [
        *(StoredReservation(id=uuid4(), dates=dates) for dates in linked_ranges),
        *(StoredReservation(id=uuid4(), dates=dates, is_linked=False) for dates in unlinked_ranges),
    ]
    feed = ParsedFeed("bookingCom", [FeedEvent("", dates) for dates in listed_ranges])

    matches = match_events(reservations, feed, NOW.date())

    assert list_nights(match.dates for match in matches) == list_nights(listed_ranges)

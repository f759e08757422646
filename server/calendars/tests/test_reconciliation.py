from datetime import UTC, datetime

import pytest

from calendars.parsing import ParsedFeed
from calendars.reconciliation import (
    CancelReservation,
    CreateReservation,
    MarkMissing,
    RestoreReservation,
    UpdateReservation,
    reconcile_feed,
)
from calendars.tests.builders import build_dates, build_event, build_stored

NOW = datetime(2031, 3, 11, 16, tzinfo=UTC)


def reconcile_events(reservations, events, booking_source="airbnb"):
    return reconcile_feed(reservations, ParsedFeed(booking_source, events), NOW)


def test_new_event_creates_a_reservation():
    changes = reconcile_events([], [build_event("06-10", "06-13", guest_name="Marta")])

    assert changes == [CreateReservation("uid-1", build_dates("06-10", "06-13"), "Marta")]


def test_block_is_not_imported():
    assert reconcile_events([], [build_event("06-10", "06-13", is_block=True)]) == []


def test_unchanged_event_gives_no_change():
    assert reconcile_events([build_stored("06-10", "06-13")], [build_event("06-10", "06-13")]) == []


def test_same_uid_moves_the_reservation():
    stored = build_stored("06-10", "06-13")

    changes = reconcile_events([stored], [build_event("07-01", "07-05")])

    assert changes == [UpdateReservation(stored.id, "uid-1", build_dates("07-01", "07-05"))]


def test_uid_shared_by_several_events_moves_nothing():
    stored = build_stored("03-01", "03-04")

    changes = reconcile_events(
        [stored], [build_event("06-10", "06-13"), build_event("07-01", "07-05")]
    )

    assert [type(change) for change in changes] == [CreateReservation, CreateReservation]


def test_first_absence_only_marks_the_reservation():
    stored = build_stored("06-10", "06-13")

    assert reconcile_events([stored], []) == [MarkMissing(stored.id)]


@pytest.mark.parametrize("dates", [("06-10", "06-13"), ("03-11", "03-12")])
def test_second_absence_cancels_an_upcoming_reservation(dates):
    stored = build_stored(*dates, is_missing=True)

    assert reconcile_events([stored], []) == [CancelReservation(stored.id)]


@pytest.mark.parametrize("dates", [("03-05", "03-09"), ("03-10", "03-14")])
def test_absent_reservation_is_kept_once_it_has_begun(dates):
    assert reconcile_events([build_stored(*dates, is_missing=True)], []) == []


def test_absent_block_is_cancelled_although_it_has_begun():
    stored = build_stored("03-01", "04-01", is_block=True, is_missing=True)

    assert reconcile_events([stored], []) == [CancelReservation(stored.id)]


@pytest.mark.parametrize("flag_name", ["is_missing", "is_cancelled"])
def test_returning_event_reinstates_the_reservation(flag_name):
    stored = build_stored("06-10", "06-13", **{flag_name: True})

    changes = reconcile_events([stored], [build_event("06-10", "06-13")])

    assert changes == [UpdateReservation(stored.id, "uid-1", stored.dates)]


def test_resold_nights_cancel_the_earlier_reservation_at_once():
    stored = build_stored("06-10", "06-13")

    changes = reconcile_events([stored], [build_event("06-10", "06-13", "uid-2")])

    assert changes == [CreateReservation("uid-2", stored.dates), CancelReservation(stored.id)]


def test_resold_nights_shorten_a_reservation_that_has_begun():
    stored = build_stored("03-08", "03-16")

    changes = reconcile_events([stored], [build_event("03-13", "03-15", "uid-2")])

    assert changes == [
        CreateReservation("uid-2", build_dates("03-13", "03-15")),
        UpdateReservation(stored.id, "uid-1", build_dates("03-08", "03-13")),
    ]


def test_other_producer_may_regenerate_its_uids():
    stored = build_stored("06-10", "06-13", guest_name="Edited")

    changes = reconcile_events([stored], [build_event("06-10", "06-13", "uid-2")], "other")

    assert changes == [UpdateReservation(stored.id, "uid-2", stored.dates)]


def test_unlinked_reservation_with_the_same_dates_is_adopted():
    stored = build_stored("06-10", "06-13", uid="", is_linked=False, guest_name="Marta")

    changes = reconcile_events([stored], [build_event("06-10", "06-13")])

    assert changes == [UpdateReservation(stored.id, "uid-1", stored.dates)]


def test_other_producer_does_not_adopt_another_guests_reservation():
    stored = build_stored("06-10", "06-13", uid="", is_linked=False, guest_name="Marta")

    changes = reconcile_events([stored], [build_event("06-10", "06-13", guest_name="Ken")], "other")

    assert changes == [CreateReservation("uid-1", stored.dates, "Ken")]


def test_unlinked_reservation_is_never_cancelled():
    assert reconcile_events([build_stored("06-10", "06-13", is_linked=False)], []) == []


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"is_duplicate": True, "original_dates": build_dates("06-10", "06-13")},
        {
            "is_duplicate": True,
            "original_dates": build_dates("06-10", "06-13"),
            "is_cancelled": True,
        },
    ],
)
def test_deleted_reservation_stays_deleted(fields):
    stored = build_stored("06-10", "06-13", is_deleted=True, **fields)

    changes = reconcile_events([stored], [build_event("06-10", "06-12")])

    assert changes == [UpdateReservation(stored.id, "uid-1", build_dates("06-10", "06-12"))]


@pytest.mark.parametrize(
    ("fields", "listed_check_out"),
    [({}, "06-14"), ({"is_duplicate": True}, "06-13"), ({"is_cancelled": True}, "06-13")],
    ids=["gained a night", "lost its original", "listed again after a cancellation"],
)
def test_deleted_reservation_is_restored(fields, listed_check_out):
    stored = build_stored("06-10", "06-13", is_deleted=True, **fields)

    changes = reconcile_events([stored], [build_event("06-10", listed_check_out)])

    assert changes[-1] == RestoreReservation(stored.id)


@pytest.mark.parametrize(
    ("original_dates", "is_restored"),
    [(("06-10", "06-15"), False), (("06-10", "06-13"), True), (("07-10", "07-15"), True)],
)
def test_extended_duplicate_is_restored_unless_its_original_covers_it(original_dates, is_restored):
    stored = build_stored(
        "06-10",
        "06-13",
        is_deleted=True,
        is_duplicate=True,
        original_dates=build_dates(*original_dates),
    )

    changes = reconcile_events([stored], [build_event("06-10", "06-15")])

    assert (RestoreReservation(stored.id) in changes) is is_restored

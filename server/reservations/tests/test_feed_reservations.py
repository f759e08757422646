from datetime import date
from uuid import uuid4

import pytest

from reservations.models import Reservation
from reservations.tests.factories import ReservationFactory, put_reservation
from units.tests.factories import UnitFactory


def create_feed_reservation(unit, **fields):
    return ReservationFactory(
        unit=unit, guest_name="", booking_source="airbnb", calendar_feed_id=uuid4(), **fields
    )


@pytest.fixture
def direct(unit):
    return ReservationFactory(unit=unit)


@pytest.fixture
def flagged(unit, direct):
    return create_feed_reservation(unit, check_in=date(2031, 6, 12), has_conflict=True)


def test_put_applies_the_name_but_keeps_the_dates_of_the_feed(api_client, unit):
    stored = create_feed_reservation(unit, check_in=date(2031, 7, 1))

    record = put_reservation(api_client, unit, stored.id, guestName="Ken").json()

    assert (record["guestName"], record["checkIn"], record["checkOut"]) == (
        "Ken",
        "2031-07-01",
        "2031-07-04",
    )


def test_put_needs_no_guest_name(api_client, unit):
    assert (
        put_reservation(
            api_client, unit, create_feed_reservation(unit).id, guestName=""
        ).status_code
        == 200
    )


@pytest.mark.parametrize(
    ("stored_status", "sent_status", "expected_status"),
    [
        ("confirmed", "tentative", "tentative"),
        ("confirmed", "blocked", "blocked"),
        ("confirmed", "cancelled", "confirmed"),
        ("cancelled", "confirmed", "cancelled"),
        ("blocked", "confirmed", "blocked"),
    ],
)
def test_put_changes_neither_a_cancellation_nor_a_block(
    api_client, unit, stored_status, sent_status, expected_status
):
    stored = create_feed_reservation(unit, status=stored_status)

    assert (
        put_reservation(api_client, unit, stored.id, status=sent_status).json()["status"]
        == expected_status
    )


def test_discount_for_dates_that_the_feed_has_shortened_stops_at_zero(api_client, unit):
    stored = create_feed_reservation(unit, check_out=date(2031, 6, 11))

    assert (
        put_reservation(api_client, unit, stored.id, priceAdjustment="-100.00").json()["total"]
        == "0.00"
    )


def test_flagged_reservation_holds_its_nights(api_client, unit, flagged):
    assert (
        put_reservation(api_client, unit, checkIn="2031-06-14", checkOut="2031-06-16").status_code
        == 409
    )


def test_edits_that_keep_the_nights_save_on_both_sides_of_a_conflict(
    api_client, unit, direct, flagged
):
    records = [
        put_reservation(api_client, unit, side.id, guestName="Lena").json()
        for side in (direct, flagged)
    ]

    assert [(record["guestName"], record["hasConflict"]) for record in records] == [
        ("Lena", False),
        ("Lena", True),
    ]


@pytest.mark.parametrize("edit", [{"status": "cancelled"}, {"checkOut": "2031-06-12"}])
def test_edit_that_ends_the_overlap_sends_the_cleared_flag_to_devices(
    api_client, unit, direct, flagged, edit
):
    cursor = api_client.get("/sync").json()["cursor"]

    put_reservation(api_client, unit, direct.id, **edit)

    record = api_client.get("/sync", {"since": cursor}).json()["reservations"][-1]
    assert (record["id"], record["hasConflict"], record["updatedAt"]) == (
        str(flagged.id),
        False,
        "2020-01-01T00:00:00.000Z",
    )


@pytest.mark.parametrize("side", ["direct", "flagged"])
def test_moving_either_side_to_another_unit_clears_the_flag(
    api_client, owner, flagged, request, side
):
    put_reservation(api_client, UnitFactory(owner=owner), request.getfixturevalue(side).id)

    assert Reservation.objects.get(id=flagged.id).has_conflict is False


@pytest.mark.parametrize("side", ["direct", "flagged"])
def test_deleting_either_side_clears_the_flag(api_client, flagged, request, side):
    api_client.delete(f"/reservations/{request.getfixturevalue(side).id}")

    assert Reservation.objects.get(id=flagged.id).has_conflict is False


def test_flag_stays_while_a_second_overlap_remains(api_client, unit, direct, flagged):
    ReservationFactory(unit=unit, check_in=date(2031, 6, 14))

    api_client.delete(f"/reservations/{direct.id}")

    assert Reservation.objects.get(id=flagged.id).has_conflict is True

from datetime import UTC, date, datetime

import pytest
from django.db import IntegrityError

from core.tests.responses import summarize_error
from reservations.tests.factories import ReservationFactory, put_reservation
from units.tests.factories import UnitFactory

OVERLAP_ERROR = (409, "reservation_overlap", [])
INACTIVE_STATES = [{"status": "cancelled"}, {"deleted_at": datetime(2020, 1, 1, tzinfo=UTC)}]


@pytest.mark.parametrize(
    ("check_in", "check_out", "expected_status"),
    [
        ("2031-06-08", "2031-06-10", 201),
        ("2031-06-09", "2031-06-11", 409),
        ("2031-06-09", "2031-06-14", 409),
        ("2031-06-11", "2031-06-12", 409),
        ("2031-06-12", "2031-06-14", 409),
        ("2031-06-13", "2031-06-15", 201),
    ],
)
def test_reservations_may_share_a_day_but_not_a_night(
    api_client, unit, check_in, check_out, expected_status
):
    ReservationFactory(unit=unit, check_in=date(2031, 6, 10), check_out=date(2031, 6, 13))

    assert (
        put_reservation(api_client, unit, checkIn=check_in, checkOut=check_out).status_code
        == expected_status
    )


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({}, "Overlaps with Marta (10 – 13 Jun 2031)."),
        (
            {"status": "tentative", "check_out": date(2031, 7, 2)},
            "Overlaps with Marta (10 Jun – 2 Jul 2031).",
        ),
        (
            {"check_in": date(2030, 6, 11), "check_out": date(2031, 6, 11)},
            "Overlaps with Marta (11 Jun 2030 – 11 Jun 2031).",
        ),
        ({"status": "blocked"}, "Overlaps with Blocked (10 – 13 Jun 2031)."),
        (
            {"status": "blocked", "description": "Roof\nCall Ali"},
            "Overlaps with Roof (10 – 13 Jun 2031).",
        ),
        (
            {"guest_name": "", "booking_source": "bookingCom"},
            "Overlaps with Booking.com guest (10 – 13 Jun 2031).",
        ),
        ({"guest_name": "", "booking_source": "other"}, "Overlaps with Guest (10 – 13 Jun 2031)."),
    ],
)
def test_overlap_message_names_the_guest_and_dates(api_client, unit, fields, expected_message):
    ReservationFactory(unit=unit, **fields)

    assert put_reservation(api_client, unit).json()["message"] == expected_message


@pytest.mark.parametrize("state", INACTIVE_STATES)
def test_inactive_reservation_frees_its_nights(api_client, unit, state):
    ReservationFactory(unit=unit, **state)

    assert put_reservation(api_client, unit).status_code == 201


@pytest.mark.parametrize("state", INACTIVE_STATES)
def test_reactivation_on_held_nights_returns_409(api_client, unit, state):
    inactive = ReservationFactory(unit=unit, **state)
    ReservationFactory(unit=unit)

    assert (
        summarize_error(put_reservation(api_client, unit, inactive.id, status="confirmed"))
        == OVERLAP_ERROR
    )


def test_cancelled_reservation_saves_on_held_nights(api_client, unit):
    ReservationFactory(unit=unit)

    assert put_reservation(api_client, unit, status="cancelled").status_code == 201


def test_extension_does_not_overlap_itself(api_client, unit):
    stored = ReservationFactory(unit=unit)

    assert put_reservation(api_client, unit, stored.id, checkOut="2031-06-15").json()["nights"] == 5


def test_move_inside_a_longer_reservation_of_another_unit_returns_409(api_client, owner, unit):
    ReservationFactory(unit=unit, check_in=date(2031, 6, 1), check_out=date(2031, 6, 30))
    moved = ReservationFactory(unit=UnitFactory(owner=owner))

    assert summarize_error(put_reservation(api_client, unit, moved.id)) == OVERLAP_ERROR


def test_stale_put_skips_the_overlap_check(api_client, unit):
    ReservationFactory(unit=unit)
    stored = ReservationFactory(unit=unit, check_in=date(2031, 7, 1))

    response = put_reservation(api_client, unit, stored.id, updatedAt="2019-01-01T00:00:00Z")

    assert (response.status_code, response.json()["checkIn"]) == (200, "2031-07-01")


def test_database_rejects_an_overlap(unit):
    ReservationFactory(unit=unit)

    with pytest.raises(IntegrityError, match="reservation_no_overlap"):
        ReservationFactory(unit=unit, check_in=date(2031, 6, 12))


def test_database_rejects_zero_nights(unit):
    with pytest.raises(IntegrityError, match="reservation_dates_ordered"):
        ReservationFactory(unit=unit, check_out=date(2031, 6, 10))

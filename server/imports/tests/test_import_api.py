from datetime import date
from uuid import uuid4

import pytest
import time_machine

from accounts.tests.factories import create_api_client
from imports.tests.factories import build_new_unit, build_row, post_import, pull_active_records
from reservations.models import Reservation
from reservations.tests.factories import ReservationFactory
from units.models import Unit


def test_devices_pull_imported_units_and_reservations(api_client):
    cursor = api_client.get("/sync").json()["cursor"]
    new_unit = build_new_unit()

    response = post_import(api_client, [build_row(new_unit["id"])], units=[new_unit])

    page = api_client.get("/sync", {"since": cursor}).json()
    assert (response.status_code, response.json()["reservationCount"]) == (201, 1)
    assert [unit["name"] for unit in page["units"]] == ["Loft"]
    assert [record["guestName"] for record in page["reservations"]] == ["Marta"]


@pytest.mark.parametrize(
    ("fields", "expected_amounts"),
    [
        ({"checkOut": "2031-06-17", "total": "500.00"}, ["71.42", "0.06", "500.00"]),
        ({"nightlyFee": "90.00", "total": "250.00"}, ["90.00", "-20.00", "250.00"]),
        ({"total": "400000000.00"}, ["99999999.99", "100000000.03", "400000000.00"]),
    ],
)
def test_total_is_kept_to_the_cent(api_client, unit, fields, expected_amounts):
    post_import(api_client, [build_row(unit.id, **fields)])

    [record] = pull_active_records(api_client, "reservations")
    assert [record[key] for key in ("nightlyFee", "priceAdjustment", "total")] == expected_amounts


@pytest.mark.parametrize(
    ("today", "expected_date"), [("2031-05-01", "2031-05-01"), ("2032-01-01", "2031-06-10")]
)
def test_paid_amount_is_a_payment_no_later_than_today(owner, unit, today, expected_date):
    with time_machine.travel(f"{today}T12:00:00+00:00"):
        api_client = create_api_client(owner)
        post_import(api_client, [build_row(unit.id, paid="50.00")])

        [payment] = pull_active_records(api_client, "payments")

    assert (payment["amount"], payment["paymentDate"]) == ("50.00", expected_date)


def test_block_stores_no_guest_price_or_payment(api_client, unit):
    post_import(api_client, [build_row(unit.id, status="blocked", paid="50.00")])

    [record] = pull_active_records(api_client, "reservations")
    assert (record["guestName"], record["total"]) == ("", "0.00")
    assert pull_active_records(api_client, "payments") == []


def test_retry_returns_the_first_result_and_adds_nothing(api_client):
    new_unit = build_new_unit()
    request = {"rows": [build_row(new_unit["id"])], "id": str(uuid4()), "units": [new_unit]}
    first_response = post_import(api_client, **request)

    second_response = post_import(api_client, **request)

    assert second_response.json() == first_response.json()
    assert Reservation.objects.count() == 1


def test_second_import_of_a_file_adds_nothing(api_client, unit):
    rows = [
        build_row(unit.id),
        build_row(unit.id, status="cancelled"),
        build_row(unit.id, status="cancelled"),
        build_row(unit.id, status="blocked", checkIn="2031-06-13", checkOut="2031-06-15"),
    ]
    post_import(api_client, rows)

    result = post_import(api_client, rows).json()

    assert (result["reservationCount"], result["duplicateCount"]) == (0, 4)
    assert Reservation.objects.count() == 4


def test_row_with_the_dates_of_a_feed_reservation_is_a_duplicate(api_client, unit):
    ReservationFactory(unit=unit, guest_name="", calendar_feed_id=uuid4())

    assert post_import(api_client, [build_row(unit.id)]).json()["duplicateCount"] == 1


def test_repeated_row_is_stored_once_regardless_of_case(api_client, unit):
    rows = [build_row(unit.id), build_row(unit.id, guestName="MARTA")]

    result = post_import(api_client, rows).json()

    assert (result["reservationCount"], result["duplicateCount"]) == (1, 1)


@pytest.mark.parametrize(
    ("check_in", "check_out"), [("2031-06-08", "2031-06-11"), ("2031-06-11", "2031-06-12")]
)
def test_overlap_with_stored_reservation_stores_nothing(api_client, unit, check_in, check_out):
    ReservationFactory(unit=unit, check_in=date(2031, 6, 10))
    new_unit = build_new_unit()
    overlapping_row = build_row(unit.id, rowNumber=3, checkIn=check_in, checkOut=check_out)

    response = post_import(
        api_client, [build_row(new_unit["id"]), overlapping_row], units=[new_unit]
    )

    assert (response.status_code, response.json()["code"]) == (409, "reservation_overlap")
    assert response.json()["message"].startswith("Row 3: Overlaps with Marta (10")
    assert (Unit.objects.count(), Reservation.objects.count()) == (1, 1)


def test_overlap_between_rows_returns_409(api_client, unit):
    response = post_import(api_client, [build_row(unit.id), build_row(unit.id, guestName="Ken")])

    assert response.status_code == 409


def test_conflict_between_stored_reservations_does_not_prevent_import(api_client, unit):
    ReservationFactory(unit=unit, check_in=date(2031, 6, 13))
    ReservationFactory(unit=unit, check_in=date(2031, 6, 14), has_conflict=True)
    rows = [build_row(unit.id), build_row(unit.id, checkIn="2031-06-17", checkOut="2031-06-18")]

    assert post_import(api_client, rows).json()["reservationCount"] == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"checkOut": "2031-06-10"},
        {"checkOut": "2032-06-10"},
        {"guestName": ""},
        {"guestName": "Mar\0ta"},
        {"adults": 0},
        {"total": "-1.00"},
        {"unitId": "1"},
    ],
)
def test_invalid_row_returns_422(api_client, unit, fields):
    response = post_import(api_client, [build_row(unit.id, **fields)])

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


def test_existing_unit_name_returns_409(api_client, unit):
    new_unit = build_new_unit(name="garden room")

    response = post_import(api_client, [build_row(new_unit["id"])], units=[new_unit])

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_unit_name")


def test_reservation_limit_applies(api_client, unit, monkeypatch):
    monkeypatch.setattr("reservations.services.MAX_RESERVATION_COUNT", 1)
    rows = [build_row(unit.id), build_row(unit.id, status="cancelled")]

    assert post_import(api_client, rows).json()["code"] == "limit_exceeded"


def test_body_may_exceed_the_limit_of_other_routes(api_client, unit, settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 100

    assert post_import(api_client, [build_row(unit.id)]).status_code == 201


def test_oversized_body_returns_422(api_client, unit, monkeypatch):
    monkeypatch.setattr("imports.request_parsers.MAX_BODY_SIZE", 100)

    assert post_import(api_client, [build_row(unit.id)]).json()["code"] == "limit_exceeded"


def test_row_cannot_use_another_owners_unit(other_api_client, unit):
    assert post_import(other_api_client, [build_row(unit.id)]).json()["code"] == "unit_not_found"


def test_new_unit_cannot_replace_another_owners_unit(other_api_client, owner, unit):
    new_unit = build_new_unit(id=str(unit.id))

    response = post_import(other_api_client, [build_row(unit.id)], units=[new_unit])

    assert response.status_code == 422
    assert list(Unit.objects.values_list("owner_id", "name")) == [(owner.id, "Garden Room")]


def test_list_omits_an_import_that_added_nothing(api_client, unit):
    post_import(api_client, [build_row(unit.id)], fileName="2031.xlsx")
    post_import(api_client, [build_row(unit.id)], fileName="copy.xlsx")

    assert [batch["fileName"] for batch in api_client.get("/imports").json()] == ["2031.xlsx"]


def test_list_omits_the_imports_of_another_owner(api_client, other_api_client, unit):
    post_import(api_client, [build_row(unit.id)])

    assert other_api_client.get("/imports").json() == []


def test_deeply_nested_body_returns_422(api_client):
    response = api_client.post("/imports", "[" * 100_000, content_type="application/json")

    assert response.status_code == 422

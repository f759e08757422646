import pytest

from core.tests.responses import summarize_error
from reservations.tests.factories import ReservationFactory, put_reservation

RECORD_ID = "7b1c5f0e-3d52-4a7e-9f41-0c2d8e6a9b13"


def test_omitted_optional_fields_read_back_with_defaults(api_client, unit):
    put_reservation(api_client, unit, RECORD_ID, createdAt="2025-05-01T09:00:00.000Z")

    assert api_client.get("/sync").json()["reservations"] == [
        {
            "id": RECORD_ID,
            "ownerId": str(unit.owner_id),
            "createdAt": "2025-05-01T09:00:00.000Z",
            "updatedAt": "2025-05-01T10:00:00.000Z",
            "deletedAt": None,
            "unitId": str(unit.id),
            "status": "confirmed",
            "checkIn": "2031-06-10",
            "checkOut": "2031-06-13",
            "nights": 3,
            "guestName": "Ken",
            "guestPhone": "",
            "guestEmail": "",
            "description": "",
            "adults": 2,
            "children": 0,
            "nightlyFee": "80.00",
            "priceAdjustment": "0.00",
            "total": "240.00",
            "notifyCheckIn": False,
            "notifyCheckOut": False,
            "bookingSource": "direct",
            "calendarFeedId": None,
            "hasConflict": False,
        }
    ]


def test_omitted_optional_fields_keep_their_stored_values(api_client, unit):
    stored = ReservationFactory(
        unit=unit, status="tentative", guest_phone="555", price_adjustment=-40
    )

    record = put_reservation(api_client, unit, stored.id).json()

    assert (record["status"], record["guestPhone"], record["total"]) == (
        "tentative",
        "555",
        "200.00",
    )


@pytest.mark.parametrize(
    ("field", "sent_value", "expected_value"),
    [
        ("nights", 9, 3),
        ("total", "1.00", "240.00"),
        ("hasConflict", True, False),
        ("calendarFeedId", RECORD_ID, None),
    ],
)
def test_read_only_field_is_ignored(api_client, unit, field, sent_value, expected_value):
    assert put_reservation(api_client, unit, **{field: sent_value}).json()[field] == expected_value


def test_null_description_is_stored_as_empty_text(api_client, unit):
    assert put_reservation(api_client, unit, description=None).json()["description"] == ""


@pytest.mark.parametrize(
    ("check_in", "check_out", "expected_nights"),
    [
        ("2031-10-26", "2031-10-27", 1),
        ("2032-02-28", "2032-03-01", 2),
        ("2031-01-01", "2032-01-01", 365),
    ],
)
def test_nights_are_the_days_between_the_dates(
    api_client, unit, check_in, check_out, expected_nights
):
    assert (
        put_reservation(api_client, unit, checkIn=check_in, checkOut=check_out).json()["nights"]
        == expected_nights
    )


@pytest.mark.parametrize(
    ("check_out", "fee", "adjustment", "expected_total"),
    [
        ("2031-06-17", "71.43", "-0.01", "500.00"),
        ("2031-06-13", "80.00", "-240.00", "0.00"),
        ("2032-06-09", "99999999.99", "0.00", "36499999996.35"),
        ("2032-06-09", "99999999.99", "-36499999995.35", "1.00"),
    ],
)
def test_total_is_fee_times_nights_plus_adjustment(
    api_client, unit, check_out, fee, adjustment, expected_total
):
    response = put_reservation(
        api_client, unit, checkOut=check_out, nightlyFee=fee, priceAdjustment=adjustment
    )

    assert response.json()["total"] == expected_total


def test_block_stores_no_guest_fee_or_reminder(api_client, unit):
    record = put_reservation(
        api_client,
        unit,
        status="blocked",
        guestPhone="555",
        priceAdjustment="9.00",
        notifyCheckIn=True,
    ).json()

    assert [record[name] for name in ("guestName", "guestPhone", "total", "notifyCheckIn")] == [
        "",
        "",
        "0.00",
        False,
    ]


def test_block_needs_no_guest_name(api_client, unit):
    assert put_reservation(api_client, unit, status="blocked", guestName="").status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("checkOut", "2031-06-10"),
        ("checkOut", "2031-06-09"),
        ("checkOut", "2032-06-10"),
        ("checkOut", "2200-01-01"),
        ("checkIn", "2031-02-30"),
        ("checkIn", "0001-01-01"),
        ("checkIn", "2031-06-10T00:00:00Z"),
        ("guestName", "  "),
        ("guestName", "Ken\0"),
        ("guestName", "x" * 121),
        ("guestEmail", "ken"),
        ("guestPhone", "5" * 41),
        pytest.param("description", "x" * 2_001, id="description-too-long"),
        ("adults", 0),
        ("adults", 100),
        ("children", -1),
        ("children", 100),
        ("nightlyFee", "-0.01"),
        ("nightlyFee", "80.001"),
        ("nightlyFee", "100000000.00"),
        ("nightlyFee", "NaN"),
        ("priceAdjustment", "-240.01"),
        ("priceAdjustment", "1e99"),
        ("status", "pending"),
        ("status", ["blocked"]),
        ("bookingSource", None),
        ("notifyCheckIn", "maybe"),
        ("unitId", "12"),
    ],
)
def test_put_returns_422_for_an_invalid_field(api_client, unit, field, value):
    assert summarize_error(put_reservation(api_client, unit, **{field: value})) == (
        422,
        "validation_failed",
        [field],
    )


def test_put_returns_422_for_the_unit_of_another_owner(other_api_client, unit):
    ReservationFactory(unit=unit)

    assert summarize_error(put_reservation(other_api_client, unit)) == (
        422,
        "unit_not_found",
        ["unitId"],
    )


def test_put_returns_422_for_a_deleted_unit(api_client, unit):
    api_client.delete(f"/units/{unit.id}")

    assert summarize_error(put_reservation(api_client, unit)) == (422, "unit_not_found", ["unitId"])

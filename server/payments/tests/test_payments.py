from uuid import uuid4

import pytest

from core.tests.responses import summarize_error
from payments.tests.factories import put_payment
from reservations.tests.factories import ReservationFactory

RESERVATION_ERROR = (422, "reservation_not_found", [])


@pytest.fixture
def reservation(unit):
    return ReservationFactory(unit=unit)


def test_payment_and_refund_are_separate_records(api_client, reservation):
    put_payment(api_client, reservation.id, amount="100", paymentMethod="cash")
    put_payment(api_client, reservation.id, amount="-20.5")

    payments = api_client.get("/sync").json()["payments"]

    assert [(payment["amount"], payment["paymentMethod"]) for payment in payments] == [
        ("100.00", "cash"),
        ("-20.50", None),
    ]


def test_cancelled_reservation_takes_a_refund(api_client, unit):
    cancelled = ReservationFactory(unit=unit, status="cancelled")

    assert put_payment(api_client, cancelled.id, amount="-50.00").status_code == 201


def test_payments_are_kept_when_their_reservation_is_deleted(api_client, reservation):
    payment = put_payment(api_client, reservation.id).json()

    api_client.delete(f"/reservations/{reservation.id}")

    assert api_client.get("/sync").json()["payments"] == [payment]


def test_put_returns_422_for_an_unknown_reservation(api_client):
    assert summarize_error(put_payment(api_client, uuid4())) == RESERVATION_ERROR


def test_payment_is_stored_after_another_device_deleted_the_reservation(api_client, reservation):
    api_client.delete(f"/reservations/{reservation.id}")

    assert put_payment(api_client, reservation.id).status_code == 201


def test_put_returns_422_for_the_reservation_of_another_owner(other_api_client, reservation):
    assert summarize_error(put_payment(other_api_client, reservation.id)) == RESERVATION_ERROR


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", "0.00"),
        ("amount", "-0"),
        ("amount", "0.001"),
        ("amount", "100000000.00"),
        ("amount", None),
        ("paymentDate", "2031-02-30"),
        ("paymentDate", "1969-12-31"),
        ("paymentMethod", "cheque"),
        ("reservationId", "12"),
    ],
)
def test_put_returns_422_for_an_invalid_field(api_client, reservation, field, value):
    response = put_payment(api_client, reservation.id, **{field: value})

    assert summarize_error(response) == (422, "validation_failed", [field])

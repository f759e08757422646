"""Convert a confirmed row to unsaved records."""

from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal
from typing import Any

from django.utils import timezone

from core.errors import InvalidFieldError, UnprocessableError
from imports.parsing.numbers import CENT
from payments.models import Payment
from reservations.models import Reservation, ReservationStatus
from reservations.validation import clean_reservation

MAX_NIGHTLY_FEE = Decimal("99999999.99")


@dataclass(frozen=True)
class ImportRow:
    row_number: int
    fingerprint: str
    reservation: Reservation
    payment: Payment | None


def build_import_row(
    *,
    row_number: int,
    total: Decimal,
    fingerprint: str = "",
    nightly_fee: Decimal | None = None,
    paid: Decimal | None = None,
    **reservation_fields: Any,
) -> ImportRow:
    reservation = Reservation(**reservation_fields)
    _set_price(reservation, total, nightly_fee)
    try:
        clean_reservation(reservation)
    except InvalidFieldError as error:
        message = f"Row {row_number}: {error.message}"
        raise UnprocessableError(message, fields=error.fields) from error
    return ImportRow(row_number, fingerprint, reservation, _build_payment(reservation, paid))


def _set_price(reservation: Reservation, total: Decimal, nightly_fee: Decimal | None) -> None:
    """`price_adjustment` takes the part of `total` that the nightly fee does not cover."""
    # `clean_reservation` rejects a count below 1 afterwards.
    night_count = max((reservation.check_out - reservation.check_in).days, 1)
    if nightly_fee is None:
        nightly_fee = min((total / night_count).quantize(CENT, ROUND_DOWN), MAX_NIGHTLY_FEE)
    reservation.nightly_fee = nightly_fee
    reservation.price_adjustment = total - nightly_fee * night_count


def _build_payment(reservation: Reservation, paid: Decimal | None) -> Payment | None:
    if not paid or reservation.status == ReservationStatus.BLOCKED:
        return None
    # A file has no payment date, and a payment that it records is not in the future.
    payment_date = min(reservation.check_in, timezone.localdate())
    return Payment(reservation_id=reservation.id, amount=paid, payment_date=payment_date)

"""Rules for one reservation that need no database access."""

from decimal import Decimal

from core.errors import InvalidFieldError
from reservations.models import MAX_NIGHT_COUNT, Reservation, ReservationStatus


def clean_reservation(reservation: Reservation) -> None:
    """Set the derived fields, or raise `InvalidFieldError` for a rule that spans fields.

    Call it before every save. `ReservationSerializer` checks the limits of single fields.
    """
    if reservation.status == ReservationStatus.BLOCKED:
        _clear_guest_fields(reservation)
    elif not (reservation.guest_name or reservation.calendar_feed_id):
        raise InvalidFieldError("guest_name", "Enter the guest’s name.")
    _derive_nights(reservation)
    _derive_total(reservation)


def _clear_guest_fields(reservation: Reservation) -> None:
    reservation.guest_name = reservation.guest_phone = reservation.guest_email = ""
    reservation.nightly_fee = reservation.price_adjustment = Decimal(0)
    reservation.notify_check_in = reservation.notify_check_out = False


def _derive_nights(reservation: Reservation) -> None:
    reservation.nights = (reservation.check_out - reservation.check_in).days
    if reservation.nights < 1:
        raise InvalidFieldError("check_out", "Check-out must be after check-in.")
    if reservation.nights > MAX_NIGHT_COUNT:
        raise InvalidFieldError("check_out", f"A stay can be at most {MAX_NIGHT_COUNT} nights.")


def _derive_total(reservation: Reservation) -> None:
    subtotal = reservation.nightly_fee * reservation.nights
    if reservation.calendar_feed_id:
        # A feed can shorten the reservation until the owner's discount exceeds the subtotal.
        reservation.price_adjustment = max(reservation.price_adjustment, -subtotal)
    reservation.total = subtotal + reservation.price_adjustment
    if reservation.total < 0:
        raise InvalidFieldError("price_adjustment", "The total can’t be below zero.")

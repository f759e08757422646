"""Text for the owner, worded as in the app."""

from datetime import date

from django.utils.dateformat import format as format_date

from reservations.models import BookingSource, Reservation, ReservationStatus


def describe_reservation(reservation: Reservation) -> str:
    dates = format_date_range(reservation.check_in, reservation.check_out)
    return f"{get_reservation_title(reservation)} ({dates})"


def get_reservation_title(reservation: Reservation) -> str:
    if reservation.status == ReservationStatus.BLOCKED:
        return reservation.description.partition("\n")[0] or "Blocked"
    if reservation.guest_name:
        return reservation.guest_name
    if reservation.booking_source == BookingSource.OTHER:
        return "Guest"
    return f"{reservation.get_booking_source_display()} guest"


def format_date_range(start: date, end: date) -> str:
    if (start.year, start.month) == (end.year, end.month):
        return f"{start.day} – {format_date(end, 'j M Y')}"
    start_format = "j M" if start.year == end.year else "j M Y"
    return f"{format_date(start, start_format)} – {format_date(end, 'j M Y')}"

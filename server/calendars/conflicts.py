"""Flags feed reservations that overlap another reservation, and mails the owner about them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from calendars.date_ranges import DateRange
from reservations.formatting import describe_reservation
from reservations.models import HOLDS_NIGHTS, Reservation
from reservations.selectors import list_overlapping_reservations


def get_dates(reservation: Reservation) -> DateRange:
    return DateRange(reservation.check_in, reservation.check_out)


def flag_conflicts(reservations: Sequence[Reservation]) -> list[Reservation]:
    """Set `has_conflict` on unsaved `reservations`, and return those that did not have it."""
    stored_reservations = Reservation.objects.filter(
        HOLDS_NIGHTS,
        unit_id__in={reservation.unit_id for reservation in reservations},
        check_out__gt=min(reservation.check_in for reservation in reservations),
        check_in__lt=max(reservation.check_out for reservation in reservations),
    )
    other_reservations = set(stored_reservations).difference(reservations)
    held_nights = {night for other in other_reservations for night in _list_held_nights(other)}

    newly_flagged = []
    for reservation in reservations:
        nights = _list_held_nights(reservation)
        has_conflict = not held_nights.isdisjoint(nights)
        if has_conflict and not reservation.has_conflict:
            newly_flagged.append(reservation)
        reservation.has_conflict = has_conflict
        held_nights.update(nights)
    return newly_flagged


def send_conflict_mail(reservation_ids: Collection[str]) -> None:
    """Send one mail about those of one owner's `reservation_ids` that still need a decision."""
    reservations = (
        Reservation.objects.select_related("owner", "unit")
        .filter(id__in=reservation_ids, has_conflict=True, check_out__gte=timezone.localdate())
        .order_by("check_in")
    )
    if not reservations:
        return
    conflicts = [
        {
            "unit_name": reservation.unit.name,
            "reservation": describe_reservation(reservation),
            "others": map(describe_reservation, list_overlapping_reservations(reservation)),
        }
        for reservation in reservations
    ]
    # A header must not contain the line breaks that a unit name can.
    subject = " ".join(f"Double booking in {reservations[0].unit.name}".split())
    body = render_to_string("calendars/conflict_email.txt", {"conflicts": conflicts})
    send_mail(subject, body, from_email=None, recipient_list=[reservations[0].owner.email])


def _list_held_nights(reservation: Reservation) -> list[tuple[UUID, int]]:
    if not reservation.holds_nights:
        return []
    ordinals = range(reservation.check_in.toordinal(), reservation.check_out.toordinal())
    return [(reservation.unit_id, ordinal) for ordinal in ordinals]

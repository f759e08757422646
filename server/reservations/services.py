from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from core.errors import LimitExceededError
from reservations.errors import ReservationOverlapError
from reservations.models import MAX_RESERVATION_COUNT, Reservation, ReservationStatus
from reservations.selectors import get_reservation, list_overlapping_reservations, list_reservations
from reservations.validation import clean_reservation
from sync.writer import RecordWriter
from units.selectors import get_unit


def save_reservation(
    writer: RecordWriter, reservation: Reservation, stored: Reservation | None
) -> None:
    """Validate and save an owner's edit. `stored` is the state before it, None when new."""
    if reservation.deleted_at is None:
        if stored and stored.calendar_feed_id:
            _keep_feed_fields(reservation, stored)
        clean_reservation(reservation)
        reservation.unit = get_unit(writer.owner.id, reservation.unit_id)
        if stored is None or stored.deleted_at:
            check_reservation_limit(writer, added_count=1)

    # An edit that holds the same nights as before saves even on either side of a conflict.
    if stored and _get_held_nights(stored) == _get_held_nights(reservation):
        writer.save_record(reservation)
        return

    _check_overlap(reservation)
    reservation.has_conflict = False
    writer.save_record(reservation)
    if stored:
        clear_ended_conflicts(writer, [stored.unit_id])


def swap_reservation_units(
    writer: RecordWriter, unit_ids_by_reservation_id: dict[UUID, UUID], updated_at: datetime
) -> list[Reservation]:
    """Move both reservations to their new, distinct units in one statement, or move neither.

    Nothing is written unless `updated_at` is later than that of both reservations.
    """
    reservations = [
        get_reservation(writer.owner.id, reservation_id)
        for reservation_id in unit_ids_by_reservation_id
    ]
    if any(updated_at <= reservation.updated_at for reservation in reservations):
        return reservations

    previous_unit_ids = [reservation.unit_id for reservation in reservations]
    for reservation in reservations:
        reservation.unit = get_unit(writer.owner.id, unit_ids_by_reservation_id[reservation.id])
        reservation.updated_at = updated_at
        reservation.has_conflict = False
        _check_overlap(reservation, ignored_ids=unit_ids_by_reservation_id.keys())
    writer.save_records(reservations)
    clear_ended_conflicts(writer, previous_unit_ids)
    return reservations


def clear_ended_conflicts(writer: RecordWriter, unit_ids: Collection[UUID]) -> None:
    """Clear `has_conflict` where the overlap has ended. Call it after freeing nights."""
    for reservation in Reservation.objects.filter(unit_id__in=unit_ids, has_conflict=True):
        if not (reservation.holds_nights and list_overlapping_reservations(reservation).exists()):
            reservation.has_conflict = False
            writer.save_record(reservation)


def check_reservation_limit(writer: RecordWriter, *, added_count: int) -> None:
    """Count rows only when the upper bound exceeds the limit, because a count takes linear time."""
    owner = writer.owner
    if owner.reservation_count_upper_bound + added_count <= MAX_RESERVATION_COUNT:
        return
    reservation_count = list_reservations(owner.id).count()
    owner.reservation_count_upper_bound = reservation_count
    if reservation_count + added_count > MAX_RESERVATION_COUNT:
        raise LimitExceededError(f"You can have at most {MAX_RESERVATION_COUNT:,} reservations.")


def _keep_feed_fields(reservation: Reservation, stored: Reservation) -> None:
    """Discard changes to what the feed owns; an offline edit can carry outdated values."""
    reservation.check_in = stored.check_in
    reservation.check_out = stored.check_out
    is_status_final = stored.status in (ReservationStatus.CANCELLED, ReservationStatus.BLOCKED)
    if is_status_final or reservation.status == ReservationStatus.CANCELLED:
        reservation.status = stored.status


def _get_held_nights(reservation: Reservation) -> tuple[UUID, date, date] | None:
    if not reservation.holds_nights:
        return None
    return reservation.unit_id, reservation.check_in, reservation.check_out


def _check_overlap(reservation: Reservation, ignored_ids: Collection[UUID] = ()) -> None:
    if not reservation.holds_nights:
        return
    overlapping = list_overlapping_reservations(reservation, ignored_ids).first()
    if overlapping:
        raise ReservationOverlapError(overlapping)

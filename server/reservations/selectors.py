from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet

from reservations.errors import ReservationNotFoundError
from reservations.models import HOLDS_NIGHTS, MAX_NIGHT_COUNT, Reservation


def list_reservations(owner_id: UUID) -> QuerySet[Reservation]:
    return Reservation.objects.filter(owner_id=owner_id, deleted_at=None)


def get_reservation(owner_id: UUID, reservation_id: UUID) -> Reservation:
    """Raise `ReservationNotFoundError` for an unknown or deleted id, or one of another owner."""
    try:
        return list_reservations(owner_id).get(id=reservation_id)
    except Reservation.DoesNotExist:
        raise ReservationNotFoundError from None


def list_overlapping_reservations(
    reservation: Reservation, ignored_ids: Collection[UUID] = ()
) -> QuerySet[Reservation]:
    """Return the other reservations that hold a night of `reservation`, by check-in."""
    return (
        Reservation.objects.filter(
            HOLDS_NIGHTS,
            unit_id=reservation.unit_id,
            # The lower bound keeps the index scan independent of the unit's history.
            check_in__gt=reservation.check_in - timedelta(days=MAX_NIGHT_COUNT),
            check_in__lt=reservation.check_out,
            check_out__gt=reservation.check_in,
        )
        .exclude(id__in=[reservation.id, *ignored_ids])
        .order_by("check_in")
    )

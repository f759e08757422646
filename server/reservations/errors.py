from core.errors import ConflictError, UnprocessableError
from reservations.formatting import describe_reservation
from reservations.models import Reservation


class ReservationOverlapError(ConflictError):
    code = "reservation_overlap"

    def __init__(self, overlapping_reservation: Reservation) -> None:
        super().__init__(f"Overlaps with {describe_reservation(overlapping_reservation)}.")


class ReservationNotFoundError(UnprocessableError):
    code = "reservation_not_found"
    message = "That reservation no longer exists."

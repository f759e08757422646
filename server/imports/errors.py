from reservations.errors import ReservationOverlapError
from reservations.models import Reservation


class RowOverlapError(ReservationOverlapError):
    def __init__(self, row_number: int, overlapping_reservation: Reservation) -> None:
        super().__init__(overlapping_reservation)
        self.message = f"Row {row_number}: {self.message}"

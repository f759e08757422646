from payments.models import Payment
from reservations.errors import ReservationNotFoundError
from reservations.models import Reservation
from sync.writer import RecordWriter


def save_payment(writer: RecordWriter, payment: Payment, stored: Payment | None) -> None:
    """Accept a deleted reservation too: restoring it brings back all its payments."""
    if not Reservation.objects.filter(owner=writer.owner, id=payment.reservation_id).exists():
        raise ReservationNotFoundError
    writer.save_record(payment)

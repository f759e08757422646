from payments.models import Payment
from reservations.selectors import get_reservation
from sync.writer import RecordWriter


def save_payment(writer: RecordWriter, payment: Payment, stored: Payment | None) -> None:
    if payment.deleted_at is None:
        payment.reservation = get_reservation(writer.owner.id, payment.reservation_id)
    writer.save_record(payment)

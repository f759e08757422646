from django.db import models

from reservations.models import DATE_VALIDATORS, Reservation
from sync.models import SyncedRecord


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"
    PLATFORM = "platform"
    OTHER = "other"


class Payment(SyncedRecord):
    reservation = models.ForeignKey(Reservation, on_delete=models.CASCADE, related_name="payments")
    # Negative for a refund.
    amount = models.DecimalField(max_digits=10, decimal_places=2)
    payment_date = models.DateField(validators=DATE_VALIDATORS)
    payment_method = models.CharField(max_length=16, choices=PaymentMethod, null=True)  # noqa: DJ001

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(condition=~models.Q(amount=0), name="payment_amount_not_zero")
        ]

from decimal import Decimal

from rest_framework import serializers

from payments.models import Payment
from sync.serializers import RECORD_FIELDS, RecordSerializer


class PaymentSerializer(RecordSerializer):
    reservation_id = serializers.UUIDField()

    class Meta:
        model = Payment
        fields = [*RECORD_FIELDS, "reservation_id", "amount", "payment_date", "payment_method"]

    def validate_amount(self, amount: Decimal) -> Decimal:
        if amount == 0:
            raise serializers.ValidationError("Enter an amount other than zero.")
        return amount

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer, TimestampField
from imports.models import ImportBatch
from imports.parsing.fingerprints import FINGERPRINT_LENGTH
from imports.parsing.limits import MAX_ROW_COUNT
from reservations.models import Reservation
from units.models import MAX_UNIT_COUNT, Unit


class ImportUnitSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    id = serializers.UUIDField()

    class Meta:
        model = Unit
        fields = ["id", "name", "color", "sort_order"]


class ImportRowSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    row_number = serializers.IntegerField(min_value=1, help_text="Quoted in error messages.")
    fingerprint = serializers.CharField(
        max_length=FINGERPRINT_LENGTH, required=False, help_text="As in the preview."
    )
    unit_id = serializers.UUIDField()
    total = serializers.DecimalField(max_digits=13, decimal_places=2, min_value=Decimal(0))
    paid = serializers.DecimalField(
        max_digits=10, decimal_places=2, required=False, help_text="Stored as one payment."
    )

    class Meta:
        model = Reservation
        fields = [
            "row_number",
            "fingerprint",
            "unit_id",
            "status",
            "check_in",
            "check_out",
            "guest_name",
            "guest_phone",
            "guest_email",
            "description",
            "adults",
            "children",
            "nightly_fee",
            "total",
            "paid",
            "booking_source",
        ]
        extra_kwargs = {"nightly_fee": {"help_text": "Defaults to `total` divided by the nights."}}


class ImportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="Chosen by the client. A repeated id stores nothing.")
    file_name = serializers.CharField(max_length=255)
    units = serializers.ListField(
        child=ImportUnitSerializer(), max_length=MAX_UNIT_COUNT, help_text="The units to create."
    )
    rows = serializers.ListField(
        child=ImportRowSerializer(), min_length=1, max_length=MAX_ROW_COUNT
    )


class ImportBatchSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    created_at = TimestampField()

    class Meta:
        model = ImportBatch
        fields = ["id", "file_name", "created_at", "reservation_count", "duplicate_count"]

from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer, TimestampField
from reservations.models import Reservation
from sync.serializers import RECORD_FIELDS, RecordSerializer


class ReservationSerializer(RecordSerializer):
    unit_id = serializers.UUIDField()

    class Meta:
        model = Reservation
        fields = [
            *RECORD_FIELDS,
            "unit_id",
            "status",
            "check_in",
            "check_out",
            "nights",
            "guest_name",
            "guest_phone",
            "guest_email",
            "description",
            "adults",
            "children",
            "nightly_fee",
            "price_adjustment",
            "total",
            "notify_check_in",
            "notify_check_out",
            "booking_source",
            "calendar_feed_id",
            "has_conflict",
        ]
        extra_kwargs = {
            "guest_name": {"required": True},
            "adults": {"required": True},
            "nightly_fee": {"required": True},
            "description": {"allow_null": True},
        }

    def validate_description(self, description: str | None) -> str:
        return description or ""


class UnitAssignmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    unit_id = serializers.UUIDField(help_text="The unit that the reservation moves to.")


class SwapSerializer(CamelCaseSerializer):
    reservations = serializers.ListField(
        child=UnitAssignmentSerializer(), min_length=2, max_length=2
    )
    updated_at = TimestampField()

    def validate_reservations(self, assignments: list[dict[str, Any]]) -> list[dict[str, Any]]:
        first, second = assignments
        if first["id"] == second["id"] or first["unit_id"] == second["unit_id"]:
            raise serializers.ValidationError("Choose two reservations in different units.")
        return assignments


class SwapResultSerializer(CamelCaseSerializer):
    reservations = ReservationSerializer(many=True)

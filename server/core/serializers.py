from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from core.text import to_camel_case


class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        """Expose snake_case fields under camelCase keys; `validated_data` stays snake_case."""
        fields = {}
        for name, field in super().get_fields().items():
            key = to_camel_case(name)
            if key != name and field.source is None:
                field.source = name
            fields[key] = field
        return fields


def format_timestamp(value: datetime) -> str:
    """Return ISO 8601 in UTC: three fractional digits as in JavaScript, or six when needed."""
    text = value.astimezone(UTC).isoformat(timespec="microseconds")
    return text.removesuffix("+00:00").removesuffix("000") + "Z"


class TimestampField(serializers.DateTimeField):
    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


class ErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A declared field named `fields` would shadow `Serializer.fields`.
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=serializers.CharField(), required=False),
        }


def validate_data(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated `data`, or raise the `ValidationError` that becomes a 422 response."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)

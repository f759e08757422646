"""Serializes many records without model instances, by letting PostgreSQL format the values."""

from functools import cache
from typing import Any

from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast, Replace
from rest_framework import serializers

from sync.serializers import RecordSerializer

TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def serialize_records(
    serializer_class: type[RecordSerializer], records: QuerySet[Any]
) -> list[dict[str, Any]]:
    """Return the same data as `serializer_class(records, many=True)`."""
    columns = _build_columns(serializer_class)
    return [dict(zip(columns, row, strict=True)) for row in records.values_list(*columns.values())]


@cache
def _build_columns(serializer_class: type[RecordSerializer]) -> dict[str, Func | str]:
    return {
        key: _build_column(field)
        for key, field in serializer_class().fields.items()
        if not field.write_only
    }


def _build_column(field: serializers.Field[Any, Any, Any, Any]) -> Func | str:
    name = str(field.source)
    match field:
        case serializers.DateTimeField():
            text = Func(F(name), Value(TIMESTAMP_FORMAT), function="to_char")
            return Replace(text, Value("000Z"), Value("Z"), output_field=TextField())
        case serializers.UUIDField() | serializers.DecimalField() | serializers.DateField():
            return Cast(name, TextField())
    return name

import codecs
from contextlib import suppress
from functools import cached_property
from typing import Any
from uuid import UUID

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from imports.parsing.dates import DateOrder
from imports.parsing.fields import Field
from imports.parsing.limits import MAX_COLUMN_COUNT
from imports.parsing.numbers import DecimalSeparator
from imports.parsing.parsed_rows import ParsedRow, ProblemCode
from imports.parsing.skipped_rows import SkipReason
from reservations.models import BookingSource, ReservationStatus

# Canonical codec names: Unicode, and the code pages in which spreadsheet programs save CSV.
ENCODING_PREFIXES = ("utf-8", "utf-16", "cp", "iso8859", "mac-", "gbk")


def validate_encoding(encoding: str) -> None:
    with suppress(LookupError, ValueError):
        if codecs.lookup(encoding).name.startswith(ENCODING_PREFIXES):
            return
    raise serializers.ValidationError("This encoding isn’t supported.")


def build_amount_field() -> serializers.DecimalField:
    return serializers.DecimalField(max_digits=None, decimal_places=2, allow_null=True)


class JsonTextField(serializers.JSONField):
    def to_internal_value(self, data: Any) -> Any:
        try:
            return super().to_internal_value(data)
        except RecursionError:
            self.fail("invalid")


class PreviewUploadSerializer(CamelCaseSerializer):
    file = serializers.FileField(allow_empty_file=True)
    encoding = serializers.CharField(
        required=False, validators=[validate_encoding], help_text="For CSV; default `utf-8-sig`."
    )
    sheet = serializers.CharField(
        required=False, trim_whitespace=False, help_text="Defaults to the first with date columns."
    )
    column_mapping = JsonTextField(
        required=False, help_text="JSON object from a field to a column index, or to null."
    )
    status_mapping = JsonTextField(
        required=False, help_text="JSON object from an entry of `unknownStatuses` to a status."
    )
    date_order = serializers.ChoiceField(list(DateOrder), required=False)
    decimal_separator = serializers.ChoiceField(list(DecimalSeparator), required=False)

    def validate_columnMapping(self, value: Any) -> dict[str, int | None]:  # noqa: N802
        index = serializers.IntegerField(min_value=0, max_value=MAX_COLUMN_COUNT, allow_null=True)
        mapping: dict[str, int | None] = serializers.DictField(child=index).run_validation(value)
        if not mapping.keys() <= set(Field):
            raise serializers.ValidationError("A column is matched to an unknown field.")
        return mapping

    def validate_statusMapping(self, value: Any) -> dict[str, str]:  # noqa: N802
        status = serializers.ChoiceField(ReservationStatus.choices)
        mapping: dict[str, str] = serializers.DictField(child=status).run_validation(value)
        return mapping


class PreviewColumnSerializer(CamelCaseSerializer):
    index = serializers.IntegerField()
    header = serializers.CharField()
    sample_value = serializers.CharField()
    field = serializers.ChoiceField(list(Field), allow_null=True)


class RowProblemSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(list(ProblemCode))
    message = serializers.CharField()


class PreviewRowSerializer(CamelCaseSerializer):
    row_number = serializers.IntegerField()
    fingerprint = serializers.CharField()
    imported_unit_id = serializers.SerializerMethodField("get_imported_unit_id")
    unit_name = serializers.CharField(allow_null=True)
    guest_name = serializers.CharField(allow_null=True)
    check_in = serializers.DateField(allow_null=True)
    check_out = serializers.DateField(allow_null=True)
    adults = serializers.IntegerField(allow_null=True)
    children = serializers.IntegerField(allow_null=True)
    room_count = serializers.IntegerField(allow_null=True)
    total = build_amount_field()
    nightly_fee = build_amount_field()
    paid = build_amount_field()
    currency = serializers.CharField(allow_null=True, help_text="A key of `currencies`.")
    status = serializers.ChoiceField(ReservationStatus.choices, allow_null=True)
    booking_source = serializers.ChoiceField(BookingSource.choices, allow_null=True)
    description = serializers.CharField(allow_null=True)
    guest_phone = serializers.CharField(allow_null=True)
    guest_email = serializers.CharField(allow_null=True)
    unrecognized_values = serializers.ListField(
        child=serializers.CharField(), help_text="Optional cells that were moved to `description`."
    )
    problem = RowProblemSerializer(allow_null=True)

    def get_imported_unit_id(self, row: ParsedRow) -> UUID | None:
        """The unit that holds this row's reservation from an earlier import."""
        unit_ids: dict[str, UUID] = self.context["unit_ids_by_fingerprint"]
        return unit_ids.get(row.fingerprint)

    def to_representation(self, row: ParsedRow) -> dict[str, Any]:
        """Read plain attributes, because DRF's generic lookup takes a tenth of a large preview."""
        data = {}
        for key, field in self._field_items:
            value = row if field.source == "*" else getattr(row, field.source)
            data[key] = None if value is None else field.to_representation(value)
        return data

    @cached_property
    def _field_items(self) -> list[tuple[str, Any]]:
        return list(self.fields.items())


class SkippedRowSerializer(CamelCaseSerializer):
    row_number = serializers.IntegerField()
    reason = serializers.ChoiceField(list(SkipReason))
    text = serializers.CharField()


class PreviewSerializer(CamelCaseSerializer):
    sheet_names = serializers.ListField(child=serializers.CharField())
    sheet = serializers.CharField(allow_null=True)
    columns = PreviewColumnSerializer(many=True)
    ambiguous_date = serializers.CharField(
        allow_null=True, help_text="A cell that needs `dateOrder`."
    )
    ambiguous_amount = serializers.CharField(
        allow_null=True, help_text="A cell that needs `decimalSeparator`."
    )
    unknown_statuses = serializers.ListField(child=serializers.CharField())
    currencies = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()),
        help_text="Each currency code or symbol in the file, with the ISO codes it can stand for.",
    )
    rows = PreviewRowSerializer(many=True)
    skipped_rows = SkippedRowSerializer(many=True)

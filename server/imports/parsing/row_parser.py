import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from functools import cached_property
from typing import TypeVar

from imports.parsing.cells import (
    Cell,
    Row,
    format_excerpt,
    format_line,
    format_text,
    normalize_label,
)
from imports.parsing.currencies import find_currency, find_header_currency
from imports.parsing.dates import DateOrder, parse_date
from imports.parsing.errors import AmbiguousCellError, InvalidCellError
from imports.parsing.fields import Field
from imports.parsing.guest_names import read_guest_name
from imports.parsing.numbers import DecimalSeparator, parse_amount, parse_count
from imports.parsing.parsed_rows import ParsedRow, Problem, ProblemCode
from imports.parsing.row_validation import parse_email, parse_person_count, parse_phone
from imports.parsing.synonyms import FALSE_LABELS, TRUE_LABELS, find_booking_source, find_status
from imports.parsing.tables import Table
from reservations.models import BookingSource, ReservationStatus

T = TypeVar("T")

# An empty cell, a dash, or the "- €" that the accounting format writes for zero.
PLACEHOLDER_PATTERN = re.compile(r"[-–—\s€$£₺]*")


@dataclass(frozen=True)
class RowParser:
    table: Table
    date_order: DateOrder | None
    decimal_separator: DecimalSeparator | None
    status_mapping: Mapping[str, str]

    def parse_row(self, row: Row) -> ParsedRow:
        result = ParsedRow(
            row_number=row.number,
            unit_name=format_line(self.table.get_cell(row, Field.UNIT_NAME)) or None,
            guest_name=read_guest_name(self.table, row) or None,
        )
        self._read_dates(row, result)
        self._read_amounts(row, result)
        self._read_status(row, result)
        self._read_counts(row, result)
        self._read_details(row, result)
        return result

    @cached_property
    def _header_currency(self) -> str | None:
        header = self.table.get_header(Field.TOTAL) or self.table.get_header(Field.NIGHTLY_FEE)
        return find_header_currency(header)

    def _find_cell(self, row: Row, name: Field) -> Cell | None:
        if name not in self.table.mapping:
            return None
        cell = self.table.get_cell(row, name)
        return None if isinstance(cell, str) and PLACEHOLDER_PATTERN.fullmatch(cell) else cell

    def _read_dates(self, row: Row, result: ParsedRow) -> None:
        result.check_in = self._read_date(row, result, Field.CHECK_IN, "check-in")
        if result.check_in and self._find_cell(row, Field.CHECK_OUT) is None:
            nights = self._read_optional(row, result, Field.NIGHTS, parse_count)
            if nights is not None and timedelta(days=nights) <= date.max - result.check_in:
                result.check_out = result.check_in + timedelta(days=nights)
                return
        result.check_out = self._read_date(row, result, Field.CHECK_OUT, "check-out")

    def _read_date(self, row: Row, result: ParsedRow, name: Field, label: str) -> date | None:
        cell = self.table.get_cell(row, name)
        try:
            return parse_date(cell, self.date_order)
        except AmbiguousCellError:
            code = ProblemCode.AMBIGUOUS_DATE
            message = f"“{format_excerpt(cell)}” could start with the day or with the month."
        except InvalidCellError:
            code = ProblemCode.INVALID_DATE
            message = (
                f"The {label} date is missing."
                if cell == ""
                else f"The {label} “{format_excerpt(cell)}” isn’t a date with day, month and year."
            )
        result.problems.append(Problem(code, message, format_excerpt(cell)))
        return None

    def _read_amounts(self, row: Row, result: ParsedRow) -> None:
        result.currency = self._header_currency
        result.nightly_fee = self._read_amount(row, result, Field.NIGHTLY_FEE, "nightly fee")
        result.total = self._read_amount(row, result, Field.TOTAL, "total")
        if currency_text := format_excerpt(self.table.get_cell(row, Field.CURRENCY)):
            result.currency = find_currency(currency_text) or currency_text
        if result.total is None and result.nightly_fee and result.check_in and result.check_out:
            result.total = result.nightly_fee * (result.check_out - result.check_in).days
        result.paid = self._read_optional(
            row, result, Field.PAID, lambda cell: self._parse_paid(cell, result.total)
        )

    def _read_amount(self, row: Row, result: ParsedRow, name: Field, label: str) -> Decimal | None:
        if (cell := self._find_cell(row, name)) is None:
            return None
        try:
            amount, currency = parse_amount(cell, self.decimal_separator)
        except AmbiguousCellError:
            code = ProblemCode.AMBIGUOUS_AMOUNT
            message = f"The {label} “{format_excerpt(cell)}” could have thousands or decimals."
        except InvalidCellError:
            code = ProblemCode.INVALID_AMOUNT
            message = f"The {label} “{format_excerpt(cell)}” isn’t an amount."
        else:
            result.currency = currency or result.currency
            return amount
        result.problems.append(Problem(code, message, format_excerpt(cell)))
        return None

    def _parse_paid(self, cell: Cell, total: Decimal | None) -> Decimal | None:
        """Owners fill this column with an amount, or with yes or no."""
        label = normalize_label(cell)
        if label in TRUE_LABELS:
            return total
        return None if label in FALSE_LABELS else parse_amount(cell, self.decimal_separator)[0]

    def _read_status(self, row: Row, result: ParsedRow) -> None:
        if (cell := self._find_cell(row, Field.STATUS)) is None:
            result.status = ReservationStatus.CONFIRMED
            return
        label = format_excerpt(cell)
        result.status = self.status_mapping.get(label) or find_status(label)
        if result.status is None:
            message = f"Stayline doesn’t know the status “{label}”."
            result.problems.append(Problem(ProblemCode.UNKNOWN_STATUS, message, label))

    def _read_counts(self, row: Row, result: ParsedRow) -> None:
        result.room_count = self._read_optional(row, result, Field.ROOM_COUNT, parse_person_count)
        result.adults = self._read_optional(row, result, Field.ADULTS, parse_person_count)
        result.children = self._read_optional(row, result, Field.CHILDREN, parse_person_count)
        if result.adults is None:
            guest_count = self._read_optional(row, result, Field.GUEST_COUNT, parse_person_count)
            if guest_count is not None:
                result.adults = max(guest_count - (result.children or 0), 0)

    def _read_details(self, row: Row, result: ParsedRow) -> None:
        """Run last, because `description` collects the row's unrecognized values."""
        result.guest_phone = self._read_optional(row, result, Field.GUEST_PHONE, parse_phone)
        result.guest_email = self._read_optional(row, result, Field.GUEST_EMAIL, parse_email)
        result.booking_source = self.table.producer.booking_source
        if (cell := self._find_cell(row, Field.BOOKING_SOURCE)) is not None:
            source = find_booking_source(format_excerpt(cell))
            result.booking_source = source or result.booking_source or BookingSource.OTHER
        description = format_text(self.table.get_cell(row, Field.DESCRIPTION))
        result.description = "\n".join([description, *result.unrecognized_values]).strip() or None

    def _read_optional(
        self, row: Row, result: ParsedRow, name: Field, parse_cell: Callable[[Cell], T]
    ) -> T | None:
        if (cell := self._find_cell(row, name)) is None:
            return None
        try:
            return parse_cell(cell)
        except InvalidCellError:
            parts = (self.table.get_header(name), format_line(cell))
            result.unrecognized_values.append(": ".join(filter(None, parts)))
            return None

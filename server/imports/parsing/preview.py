from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from decimal import Decimal
from hashlib import sha256

from imports.parsing.cells import Row, format_excerpt, normalize_label
from imports.parsing.currencies import list_currency_codes
from imports.parsing.dates import DateOrder
from imports.parsing.errors import UnreadableFileError
from imports.parsing.fields import Field, Marker
from imports.parsing.fingerprints import build_fingerprint
from imports.parsing.notation import infer_date_order, infer_decimal_separator
from imports.parsing.numbers import DecimalSeparator
from imports.parsing.parsed_rows import ParsedRow, Problem, ProblemCode
from imports.parsing.row_parser import RowParser
from imports.parsing.row_validation import list_rule_violations
from imports.parsing.sheets import CSV_SHEET_NAME, read_sheets
from imports.parsing.skipped_rows import SkippedRow, SkipReason, build_skipped_row, find_skip_reason
from imports.parsing.tables import SAMPLE_ROW_COUNT, Table, find_table

MAX_UNKNOWN_STATUS_COUNT = 12


@dataclass(frozen=True)
class PreviewOptions:
    """The owner's answers. Each overrides what the file itself settles."""

    encoding: str = "utf-8-sig"
    sheet: str | None = None
    column_mapping: Mapping[str, int | None] = field(default_factory=dict)
    status_mapping: Mapping[str, str] = field(default_factory=dict)
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    sample_value: str
    field: Field | None


@dataclass(frozen=True)
class Preview:
    sheet_names: list[str]
    sheet: str | None
    columns: list[Column]
    rows: list[ParsedRow]
    skipped_rows: list[SkippedRow]

    @property
    def ambiguous_date(self) -> str | None:
        return next(self._iterate_problem_cells(ProblemCode.AMBIGUOUS_DATE), None)

    @property
    def ambiguous_amount(self) -> str | None:
        return next(self._iterate_problem_cells(ProblemCode.AMBIGUOUS_AMOUNT), None)

    @property
    def unknown_statuses(self) -> list[str]:
        labels = dict.fromkeys(self._iterate_problem_cells(ProblemCode.UNKNOWN_STATUS))
        return list(labels)[:MAX_UNKNOWN_STATUS_COUNT]

    @property
    def currencies(self) -> dict[str, list[str]]:
        return {
            row.currency: list_currency_codes(row.currency) for row in self.rows if row.currency
        }

    def _iterate_problem_cells(self, code: ProblemCode) -> Iterator[str]:
        problems = (problem for row in self.rows for problem in row.problems)
        return (problem.cell_text for problem in problems if problem.code is code)


def build_preview(content: bytes, options: PreviewOptions) -> Preview:
    """Raise `UnreadableFileError` when `content` holds no table of reservations."""
    sheets = read_sheets(content, options.encoding)
    sheet_name, table = _select_table(sheets, options)
    parser = RowParser(
        table,
        options.date_order or infer_date_order(table),
        options.decimal_separator or infer_decimal_separator(table),
        options.status_mapping,
    )
    rows, skipped_rows = _parse_rows(table, parser)
    sheet_key = sha256(content).hexdigest() + sheet_name
    for row in rows:
        row.fingerprint = build_fingerprint(row, sheet_key)
        row.problems.extend(list_rule_violations(row))
    return Preview(
        sheet_names=[name for name in sheets if name != CSV_SHEET_NAME],
        sheet=sheet_name or None,
        columns=_list_columns(table, rows),
        rows=rows,
        skipped_rows=skipped_rows,
    )


def _select_table(
    sheets: Mapping[str, Iterator[Row]], options: PreviewOptions
) -> tuple[str, Table]:
    if options.sheet and options.sheet not in sheets:
        raise UnreadableFileError("sheet_not_found", f"This file has no sheet “{options.sheet}”.")
    for name in [options.sheet] if options.sheet else sheets:
        if table := find_table(sheets[name], options.column_mapping):
            return name, table
    raise UnreadableFileError(
        "missing_date_columns",
        "Stayline needs one row for each reservation, with a check-in column and a check-out or "
        "nights column. A calendar with a column for each day can’t be imported.",
    )


def _parse_rows(table: Table, parser: RowParser) -> tuple[list[ParsedRow], list[SkippedRow]]:
    """Put every row of `table` but its header in exactly one of the two lists."""
    rows_by_key: dict[str | int, ParsedRow] = {}
    skipped_rows = [build_skipped_row(row, SkipReason.HEADING) for row in table.title_rows]
    for row in table.body_rows:
        if reason := find_skip_reason(table, row):
            skipped_rows.append(build_skipped_row(row, reason))
        elif (key := _get_reservation_key(table, row)) in rows_by_key:
            _add_instalment(rows_by_key[key], parser.parse_row(row))
            skipped_rows.append(build_skipped_row(row, SkipReason.INSTALMENT))
        else:
            rows_by_key[key] = parser.parse_row(row)
    return list(rows_by_key.values()), skipped_rows


def _get_reservation_key(table: Table, row: Row) -> str | int:
    if table.producer.is_ledger:
        return normalize_label(table.get_cell(row, Marker.CONFIRMATION_CODE)) or row.number
    return row.number


def _add_instalment(reservation: ParsedRow, instalment: ParsedRow) -> None:
    reservation.total = (reservation.total or Decimal(0)) + (instalment.total or 0)
    reservation.problems.extend(instalment.problems)
    if instalment.currency != reservation.currency:
        message = "This reservation was paid out in more than one currency."
        reservation.problems.append(Problem(ProblemCode.INVALID_AMOUNT, message))


def _list_columns(table: Table, parsed_rows: list[ParsedRow]) -> list[Column]:
    sample_numbers = {row.row_number for row in parsed_rows[:SAMPLE_ROW_COUNT]}
    sample_rows = [row for row in table.body_rows if row.number in sample_numbers]
    fields_by_index = {table.mapping[name]: name for name in Field if name in table.mapping}
    columns = []
    for index in range(max(len(row.cells) for row in [table.header, *sample_rows])):
        cells = (row.get_cell(index) for row in sample_rows)
        sample_value = format_excerpt(next((cell for cell in cells if cell != ""), ""))
        header = format_excerpt(table.header.get_cell(index))
        columns.append(Column(index, header, sample_value, fields_by_index.get(index)))
    return columns

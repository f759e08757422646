from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import islice

from imports.parsing.cells import Cell, Row, format_excerpt
from imports.parsing.dates import is_formatted_date
from imports.parsing.errors import UnreadableFileError
from imports.parsing.fields import ColumnMapping, Field
from imports.parsing.headers import map_headers, map_producer_headers
from imports.parsing.limits import MAX_ROW_COUNT
from imports.parsing.producers import Producer, identify_producer

SAMPLE_ROW_COUNT = 30
MIN_HEADER_MATCH_COUNT = 2
NO_HEADER = Row(0, [])


@dataclass(frozen=True)
class Table:
    title_rows: list[Row]
    header: Row
    body_rows: list[Row]
    mapping: ColumnMapping
    producer: Producer

    def get_cell(self, row: Row, name: str) -> Cell:
        return row.get_cell(self.mapping.get(name))

    def get_header(self, name: str) -> str:
        return format_excerpt(self.get_cell(self.header, name))


def find_table(sheet: Iterator[Row], overrides: Mapping[str, int | None]) -> Table | None:
    """Return `None` unless `sheet` has a check-in column and a check-out or nights column."""
    rows = list(islice(sheet, SAMPLE_ROW_COUNT + MAX_ROW_COUNT + 1))
    header = _find_header(rows[:SAMPLE_ROW_COUNT])
    body_rows = [row for row in rows if row.number > header.number]

    mapping = map_headers(header.cells)
    producer = identify_producer(mapping)
    mapping = _override_columns(mapping, map_producer_headers(header.cells, producer))
    mapping |= _map_unnamed_date_columns(mapping, body_rows[:SAMPLE_ROW_COUNT])
    mapping = _override_columns(mapping, overrides)
    if not _has_date_columns(mapping):
        return None
    if len(body_rows) > MAX_ROW_COUNT:
        raise UnreadableFileError(
            "too_many_rows",
            f"This sheet has more than {MAX_ROW_COUNT:,} rows. Split it and import each part.",
        )
    title_rows = [row for row in rows if row.number < header.number]
    return Table(title_rows, header, body_rows, mapping, producer)


def _find_header(rows: list[Row]) -> Row:
    """Return the row with the most known headers, or else the row above the first dates."""
    best_row = max(rows, key=lambda row: len(map_headers(row.cells)), default=NO_HEADER)
    if len(map_headers(best_row.cells)) >= MIN_HEADER_MATCH_COUNT and not _has_date_pair(best_row):
        return best_row
    previous_row = NO_HEADER
    for row in rows:
        if _has_date_pair(row):
            break
        previous_row = row
    is_header = len(previous_row.cells) > 1 and not any(map(is_formatted_date, previous_row.cells))
    return previous_row if is_header else NO_HEADER


def _has_date_pair(row: Row) -> bool:
    return sum(map(is_formatted_date, row.cells)) > 1


def _has_date_columns(mapping: ColumnMapping) -> bool:
    return Field.CHECK_IN in mapping and (Field.CHECK_OUT in mapping or Field.NIGHTS in mapping)


def _map_unnamed_date_columns(mapping: ColumnMapping, rows: list[Row]) -> ColumnMapping:
    """Propose the first columns that mostly hold dates, for the owner to check."""
    if _has_date_columns(mapping):
        return {}
    date_column_indexes = [
        column_index
        for column_index in range(max((len(row.cells) for row in rows), default=0))
        if column_index not in mapping.values()
        and sum(is_formatted_date(row.get_cell(column_index)) for row in rows) > len(rows) / 2
    ]
    missing_names = [name for name in (Field.CHECK_IN, Field.CHECK_OUT) if name not in mapping]
    return dict(zip(missing_names, date_column_indexes, strict=False))


def _override_columns(mapping: ColumnMapping, overrides: Mapping[str, int | None]) -> ColumnMapping:
    """An override takes its column from any other field; `None` leaves its field unmapped."""
    retained = {name: index for name, index in mapping.items() if index not in overrides.values()}
    return {name: index for name, index in {**retained, **overrides}.items() if index is not None}

from dataclasses import dataclass
from enum import StrEnum

from imports.parsing.cells import Row, format_excerpt, format_line, list_words, normalize_label
from imports.parsing.dates import DateOrder, find_date
from imports.parsing.fields import Field, Marker
from imports.parsing.synonyms import RESERVATION_ENTRY_TYPES, SUM_LABELS
from imports.parsing.tables import Table

EXCERPT_CELL_COUNT = 4


class SkipReason(StrEnum):
    HEADING = "heading"
    SUM = "sum"
    NO_RESERVATION = "noReservation"
    LEDGER_ENTRY = "ledgerEntry"
    INSTALMENT = "instalment"


@dataclass(frozen=True, slots=True)
class SkippedRow:
    """A non-empty row that is not a reservation of its own."""

    row_number: int
    reason: SkipReason
    text: str


def build_skipped_row(row: Row, reason: SkipReason) -> SkippedRow:
    cells = [cell for cell in row.cells if cell != ""][:EXCERPT_CELL_COUNT]
    return SkippedRow(row.number, reason, format_excerpt(" · ".join(map(format_line, cells))))


def find_skip_reason(table: Table, row: Row) -> SkipReason | None:
    """Return `None` for a row that is meant as a reservation, even an unreadable one."""
    if table.producer.is_ledger:
        entry_type = normalize_label(table.get_cell(row, Marker.ENTRY_TYPE))
        return None if entry_type in RESERVATION_ENTRY_TYPES else SkipReason.LEDGER_ENTRY
    date_cells = [table.get_cell(row, Field.CHECK_IN), table.get_cell(row, Field.CHECK_OUT)]
    if any(find_date(cell, order) for cell in date_cells for order in DateOrder):
        return None
    if row.cells == table.header.cells:
        return SkipReason.HEADING
    if any(SUM_LABELS.intersection(list_words(cell)[:2]) for cell in row.cells):
        return SkipReason.SUM
    if len(row.cells) - row.cells.count("") == 1:
        return SkipReason.HEADING
    if not any([*date_cells, table.get_cell(row, Field.GUEST_NAME)]):
        return SkipReason.NO_RESERVATION
    return None

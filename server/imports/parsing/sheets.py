from collections.abc import Iterable, Iterator, Mapping, Sequence

from imports.parsing.cells import Cell, Row
from imports.parsing.csv_files import read_csv
from imports.parsing.errors import UnreadableFileError
from imports.parsing.limits import BYTES_PER_MEGABYTE, MAX_COLUMN_COUNT, MAX_FILE_SIZE
from imports.parsing.workbooks import is_workbook, read_workbook

CSV_SHEET_NAME = ""
OTHER_FORMAT_SIGNATURES = (b"%PDF", b"\x89PNG", b"\xff\xd8\xff", b"<?xml", b"<!DOCTYPE", b"<html")


def read_sheets(content: bytes, encoding: str) -> Mapping[str, Iterator[Row]]:
    """Return the non-empty rows of each sheet. The format is taken from `content` alone."""
    if len(content) > MAX_FILE_SIZE:
        raise UnreadableFileError(
            "file_too_large",
            f"This file is larger than {MAX_FILE_SIZE // BYTES_PER_MEGABYTE} MB. "
            "Split it and import each part.",
        )
    if not content.strip():
        raise UnreadableFileError("empty_file", "This file is empty. Save or download it again.")
    if content.startswith(OTHER_FORMAT_SIGNATURES):
        raise UnreadableFileError(
            "unreadable_file", "This isn’t a spreadsheet. Choose an .xlsx, .xls, .ods or .csv file."
        )
    if is_workbook(content):
        return {name: _number_rows(rows) for name, rows in read_workbook(content).items()}
    return {CSV_SHEET_NAME: _number_rows(read_csv(content, encoding))}


def _number_rows(rows: Iterable[Sequence[Cell]]) -> Iterator[Row]:
    for number, raw_cells in enumerate(rows, start=1):
        cells = [cell.strip() if isinstance(cell, str) else cell for cell in raw_cells]
        while cells and cells[-1] == "":
            cells.pop()
        if len(cells) > MAX_COLUMN_COUNT:
            raise UnreadableFileError(
                "too_many_columns",
                f"Row {number} has more than {MAX_COLUMN_COUNT} columns. Use one row for each "
                "reservation, with a check-in and a check-out column.",
            )
        if cells:
            yield Row(number, cells)

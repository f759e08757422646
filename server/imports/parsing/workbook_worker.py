"""Reads a workbook from stdin and writes `{"sheets": {name: rows}}` or `{"error": code}` as JSON.

calamine allocates the whole rectangle between a sheet's outermost cells, and aborts the process
when an allocation fails. This script therefore runs as a child process with a memory limit.
Usage: workbook_worker.py MEMORY_LIMIT MAX_CELL_COUNT
"""

import json
import sys
from contextlib import suppress
from io import BytesIO

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    MergedCellsNotSupported,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)


def convert_cell(value: object) -> str | float:
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, int | float) and not isinstance(value, bool):
        return value
    return str(value)


def load_sheet(workbook: CalamineWorkbook, name: str) -> CalamineSheet:
    try:
        return workbook.get_sheet_by_name(name, load_merged_cells=True)
    except MergedCellsNotSupported:
        return workbook.get_sheet_by_name(name, load_merged_cells=False)


def list_rows(sheet: CalamineSheet) -> list[list[str | float]]:
    """Text merged over several rows is repeated in each; a number is not, so it counts once."""
    rows = [
        [convert_cell(value) for value in row]
        for row in sheet.to_python(skip_empty_area=False, preserve_errors=True)
    ]
    with suppress(MergedCellsNotSupported):
        for (top, left), (bottom, _right) in sheet.merged_cell_ranges:
            for row in rows[top + 1 : bottom + 1]:
                if left < len(row) and isinstance(rows[top][left], str):
                    row[left] = rows[top][left]
    return rows


def read_workbook(content: bytes, max_cell_count: int) -> dict[str, object]:
    rows_by_sheet_name = {}
    cell_count = 0
    try:
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        for entry in workbook.sheets_metadata:
            if entry.typ == SheetTypeEnum.WorkSheet and entry.visible == SheetVisibleEnum.Visible:
                sheet = load_sheet(workbook, entry.name)
                last_row_index, last_column_index = sheet.end or (0, 0)
                cell_count += (last_row_index + 1) * (last_column_index + 1)
                if cell_count > max_cell_count:
                    return {"error": "workbook_too_large"}
                rows_by_sheet_name[entry.name] = list_rows(sheet)
    except PasswordError:
        return {"error": "password_protected"}
    except CalamineError as error:
        is_too_large = "limit exceeded" in str(error)
        return {"error": "workbook_too_large" if is_too_large else "unreadable_file"}
    return {"sheets": rows_by_sheet_name}


def main() -> None:
    memory_limit, max_cell_count = map(int, sys.argv[1:])
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (memory_limit, memory_limit))
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    sys.stdout.write(json.dumps(read_workbook(sys.stdin.buffer.read(), max_cell_count)))


if __name__ == "__main__":
    main()

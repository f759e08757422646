"""Prints as JSON what openpyxl reads from the .xlsx file on standard input."""

import io
import json
import sys

import openpyxl
from openpyxl.utils.escape import unescape

sheet = openpyxl.load_workbook(io.BytesIO(sys.stdin.buffer.read())).active
contents = {
    "rows": [
        [unescape(cell.value) if cell.data_type == "s" else cell.value for cell in row]
        for row in sheet.rows
    ],
    "cellTypes": [[cell.data_type for cell in row] for row in sheet.rows],
    "firstUnfrozenCell": sheet.freeze_panes,
    "columnWidths": [column.width for column in sheet.column_dimensions.values()],
}
json.dump(contents, sys.stdout, default=str)

"""Reads `{sheet name: rows}` as JSON from stdin and prints an .xlsx file in Base64."""

import json
import re
import sys
from base64 import b64encode
from datetime import date
from io import BytesIO

from openpyxl import Workbook

DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")


def convert_cell(value: object) -> object:
    return date.fromisoformat(str(value)) if DATE_PATTERN.fullmatch(str(value)) else value


workbook = Workbook(write_only=True)
for sheet_name, rows in json.load(sys.stdin.buffer).items():
    sheet = workbook.create_sheet(sheet_name)
    for row in rows:
        sheet.append([convert_cell(value) for value in row])
output = BytesIO()
workbook.save(output)
print(b64encode(output.getvalue()).decode())

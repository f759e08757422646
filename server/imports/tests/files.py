"""Builds the spreadsheets that the tests upload."""

import csv
import json
from io import BytesIO, StringIO
from pathlib import Path
from xml.sax.saxutils import escape
from zipfile import ZipFile

from openpyxl import Workbook

from imports.parsing.preview import PreviewOptions, build_preview
from imports.preview_serializers import PreviewSerializer

SAMPLE_DIRECTORY = Path(__file__).with_name("samples")
ODF_NAMESPACE = "urn:oasis:names:tc:opendocument:xmlns"


def get_sample_encoding(path):
    return "windows-1252" if "windows-1252" in path.name else "utf-8-sig"


def read_expected_result(path):
    return json.loads(path.with_suffix(".expected.json").read_text(encoding="utf-8"))


def preview_file(content, **options):
    """Return the response body for `content`, which is bytes or CSV text."""
    content = content.encode() if isinstance(content, str) else content
    preview = build_preview(content, PreviewOptions(**options))
    return PreviewSerializer(preview, context={"unit_ids_by_fingerprint": {}}).data


def preview_row(cells_by_header, **options):
    """Return the only row of a file that has valid dates and `cells_by_header`."""
    cells = {"Check-in": "2031-06-10", "Check-out": "2031-06-13", **cells_by_header}
    [row] = preview_file(build_csv([cells.keys(), cells.values()]), **options)["rows"]
    return row


def list_values(preview, key):
    return [row[key] for row in preview["rows"]]


def build_csv(rows, **dialect):
    output = StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode()


def build_workbook(rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(rows):
    return save_workbook(build_workbook({"Sheet1": rows}))


def build_ods(rows):
    cell = '<table:table-cell office:value-type="string"><text:p>{}</text:p></table:table-cell>'
    row_elements = "".join(
        f"<table:table-row>{''.join(cell.format(escape(text)) for text in row)}</table:table-row>"
        for row in rows
    )
    namespaces = " ".join(
        f'xmlns:{name}="{ODF_NAMESPACE}:{name}:1.0"'
        for name in ("office", "table", "text", "manifest")
    )
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("mimetype", "application/vnd.oasis.opendocument.spreadsheet")
        archive.writestr("META-INF/manifest.xml", f"<manifest:manifest {namespaces}/>")
        archive.writestr(
            "content.xml",
            f"<office:document-content {namespaces}><office:body><office:spreadsheet>"
            f'<table:table table:name="Sheet1">{row_elements}</table:table>'
            "</office:spreadsheet></office:body></office:document-content>",
        )
    return output.getvalue()

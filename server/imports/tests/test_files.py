import sys
from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from imports.parsing.errors import UnreadableFileError
from imports.parsing.sheets import read_sheets
from imports.parsing.tables import find_table
from imports.tests.files import (
    SAMPLE_DIRECTORY,
    build_workbook,
    build_xlsx,
    list_values,
    preview_file,
    save_workbook,
)

HEADER = ["Unit", "Guest", "Check-in", "Check-out"]
MARTA_ROW = [101, "Marta", date(2031, 3, 4), date(2031, 3, 6)]
KEN_ROW = ["Loft", "Ken", date(2032, 3, 4), date(2032, 3, 6)]
CSV_HEADER = "Guest,Check-in,Check-out\n"
CSV_ROW = "Işık,2031-06-10,2031-06-13\n"


def get_rejection(content, **options):
    with pytest.raises(UnreadableFileError) as error:
        preview_file(content, **options)
    return error.value


def build_zip(entry_content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", entry_content)
    return output.getvalue()


def test_date_and_number_cells_are_read():
    [row] = preview_file(build_xlsx([HEADER, MARTA_ROW]))["rows"]

    assert (row["unitName"], row["checkIn"], row["checkOut"]) == ("101", "2031-03-04", "2031-03-06")


def test_row_numbers_count_empty_rows_above_the_table():
    preview = preview_file(build_xlsx([[], [], HEADER, [], MARTA_ROW]))

    assert list_values(preview, "rowNumber") == [5]


def test_first_visible_sheet_with_date_columns_is_the_default():
    workbook = build_workbook(
        {"Notes": [["Call plumber"]], "Old": [HEADER, KEN_ROW], "2031": [HEADER, MARTA_ROW]}
    )
    workbook["Old"].sheet_state = "hidden"

    preview = preview_file(save_workbook(workbook))

    assert (preview["sheetNames"], preview["sheet"]) == (["Notes", "2031"], "2031")


def test_option_selects_sheet():
    workbook = build_workbook({"2031": [HEADER, MARTA_ROW], "2032": [HEADER, KEN_ROW], "Empty": []})

    assert list_values(preview_file(save_workbook(workbook), sheet="2032"), "guestName") == ["Ken"]


def test_unknown_sheet_is_rejected():
    assert get_rejection(build_xlsx([HEADER]), sheet="2040").code == "sheet_not_found"


def test_merged_unit_cell_applies_to_each_row():
    workbook = build_workbook({"2031": [HEADER, KEN_ROW, MARTA_ROW]})
    workbook["2031"].merge_cells("A2:A3")

    assert list_values(preview_file(save_workbook(workbook)), "unitName") == ["Loft", "Loft"]


@pytest.mark.parametrize("encoding", ["windows-1254", "utf-16"])
def test_encoding_is_not_detected(encoding):
    assert get_rejection((CSV_HEADER + CSV_ROW).encode(encoding)).code == "invalid_encoding"


@pytest.mark.parametrize("encoding", ["windows-1254", "utf-16"])
def test_option_selects_encoding(encoding):
    preview = preview_file((CSV_HEADER + CSV_ROW).encode(encoding), encoding=encoding)

    assert list_values(preview, "guestName") == ["Işık"]


def test_unclosed_quote_is_rejected_with_its_row_number():
    rejection = get_rejection(f'{CSV_HEADER}{CSV_ROW}"{CSV_ROW}{CSV_ROW}')

    assert rejection.message == "Row 3 has a misplaced quotation mark. Remove it and try again."


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"\r\n", "empty_file"),
        (lambda: b"%PDF-1.7\n\xe2\xe3", "unreadable_file"),
        (lambda: build_xlsx([HEADER])[:900], "unreadable_file"),
        (lambda: build_zip(b"text"), "unreadable_file"),
        (lambda: next(SAMPLE_DIRECTORY.glob("*.xls")).read_bytes()[:900], "unreadable_file"),
        (lambda: b"a" * (10 * 1024 * 1024 + 1), "file_too_large"),
        (lambda: CSV_HEADER + CSV_ROW * 50_001, "too_many_rows"),
        (lambda: "a," * 501, "too_many_columns"),
        (lambda: build_zip(b" " * (100 * 1024 * 1024 + 1)), "workbook_too_large"),
    ],
)
def test_unreadable_file_is_rejected(build_content, expected_code):
    assert get_rejection(build_content()).code == expected_code


def test_50000_rows_are_accepted():
    [sheet] = read_sheets((CSV_HEADER + CSV_ROW * 50_000).encode(), "utf-8").values()

    assert len(find_table(sheet, {}).body_rows) == 50_000


@pytest.mark.skipif(sys.platform != "linux", reason="RLIMIT_AS is enforced only on Linux.")
@pytest.mark.parametrize("address", ["D1000000", "BZ1000000", "XFD1048576"])
def test_workbook_with_a_distant_cell_is_rejected(address):
    workbook = build_workbook({"2031": [HEADER, MARTA_ROW]})
    workbook["2031"][address] = "x"

    assert get_rejection(save_workbook(workbook)).code == "workbook_too_large"

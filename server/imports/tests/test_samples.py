"""The samples are invented files in the producers' layouts; their results are model-labelled."""

import csv
from datetime import date
from io import StringIO

import pytest

from imports.parsing.errors import UnreadableFileError
from imports.tests.files import (
    SAMPLE_DIRECTORY,
    build_csv,
    build_ods,
    build_xlsx,
    get_sample_encoding,
    preview_file,
    read_expected_result,
)

GRID_PATH = SAMPLE_DIRECTORY / "error-owner-calendar-grid.csv"
CSV_PATHS = sorted(set(SAMPLE_DIRECTORY.glob("*.csv")) - {GRID_PATH})
VARIANTS = {
    "semicolons": lambda rows: build_csv(rows, delimiter=";"),
    "commas": lambda rows: build_csv(rows, delimiter=","),
    "tabs": lambda rows: build_csv(rows, delimiter="\t"),
    "pipes": lambda rows: build_csv(rows, delimiter="|"),
    "line feeds": lambda rows: build_csv(rows, lineterminator="\n"),
    "carriage returns": lambda rows: build_csv(rows, lineterminator="\n").replace(b"\n", b"\r"),
    "byte order mark": lambda rows: b"\xef\xbb\xbf" + build_csv(rows, quoting=csv.QUOTE_ALL),
    "separator line": lambda rows: b"sep=;\r\n" + build_csv(rows, delimiter=";"),
    "title row": lambda rows: build_csv([["Bookings, 2031"], [], *rows]),
    "empty rows": lambda rows: build_csv([line for row in rows for line in (row, ["", ""], [])]),
    "reversed columns": lambda rows: build_csv([row[::-1] for row in rows]),
    "xlsx": build_xlsx,
    "ods": build_ods,
}


def read_sample_rows(path):
    text = path.read_bytes().decode(get_sample_encoding(path))
    delimiter = ";" if "semicolon" in path.name else ","
    return list(csv.reader(StringIO(text, newline=""), delimiter=delimiter))


def select_expected_keys(preview, expected_rows):
    assert [row["problem"] for row in preview["rows"] if row["problem"]] == []
    return [{key: row[key] for key in expected_rows[0]} for row in preview["rows"]]


@pytest.mark.parametrize(
    "path", [*CSV_PATHS, *SAMPLE_DIRECTORY.glob("*.xls")], ids=lambda path: path.name
)
def test_sample_gives_expected_rows(path):
    expected_rows = read_expected_result(path)["rows"]

    preview = preview_file(path.read_bytes(), encoding=get_sample_encoding(path))

    assert select_expected_keys(preview, expected_rows) == expected_rows


def test_calendar_grid_is_rejected():
    with pytest.raises(UnreadableFileError) as error:
        preview_file(GRID_PATH.read_bytes())

    assert error.value.code == read_expected_result(GRID_PATH)["error"]
    assert "a check-in column and a check-out or nights column" in error.value.message


@pytest.mark.parametrize("variant_name", VARIANTS)
@pytest.mark.parametrize("path", CSV_PATHS, ids=lambda path: path.stem)
def test_resaved_sample_gives_expected_rows(path, variant_name):
    expected_rows = read_expected_result(path)["rows"]

    preview = preview_file(VARIANTS[variant_name](read_sample_rows(path)))

    assert select_expected_keys(preview, expected_rows) == expected_rows


@pytest.mark.parametrize("convert_case", [str.upper, str.lower])
@pytest.mark.parametrize("path", CSV_PATHS, ids=lambda path: path.stem)
def test_letter_case_changes_only_names(path, convert_case):
    expected_rows = [
        {**row, **{key: convert_case(row[key]) for key in ("unitName", "guestName")}}
        for row in read_expected_result(path)["rows"]
    ]

    preview = preview_file(build_csv(map(convert_case, row) for row in read_sample_rows(path)))

    assert select_expected_keys(preview, expected_rows) == expected_rows


@pytest.mark.parametrize(
    "date_format", ["%d/%m/%Y", "%m/%d/%y", "%d.%m.%Y", "%Y/%m/%d", "%d %b %Y", "%A, %B %d, %Y"]
)
def test_date_spelling_changes_nothing(date_format):
    path = SAMPLE_DIRECTORY / "booking-reservations-english.csv"
    expected_rows = read_expected_result(path)["rows"]
    header, *rows = read_sample_rows(path)
    for row in rows:
        row[3:5] = [date.fromisoformat(text).strftime(date_format) for text in row[3:5]]

    preview = preview_file(build_csv([header, *rows]))

    assert select_expected_keys(preview, expected_rows) == expected_rows


@pytest.mark.parametrize(
    ("file_name", "expected_fields"),
    [
        (
            "airbnb-earnings-english-payouts-and-instalments.csv",
            {"bookingSource": "airbnb", "currency": "USD", "paid": None},
        ),
        (
            "airbnb-reservations-english-month-first.csv",
            {"bookingSource": "airbnb", "currency": "$", "guestPhone": "+1 202-555-0105"},
        ),
        (
            "booking-reservations-english.csv",
            {"currency": "EUR", "description": "Late arrival, about 22:00\nCot requested"},
        ),
        ("booking-reservations-multi-room.csv", {"bookingSource": "bookingCom", "roomCount": 2}),
        (
            "vrbo-reservations-no-amounts.csv",
            {"bookingSource": "vrbo", "currency": None, "guestEmail": "marta@example.com"},
        ),
    ],
)
def test_sample_gives_additional_fields(file_name, expected_fields):
    row = preview_file((SAMPLE_DIRECTORY / file_name).read_bytes())["rows"][0]

    assert {key: row[key] for key in expected_fields} == expected_fields


def test_ledger_reports_every_row_that_is_not_a_reservation():
    path = SAMPLE_DIRECTORY / "airbnb-earnings-english-payouts-and-instalments.csv"

    preview = preview_file(path.read_bytes())

    assert [(row["rowNumber"], row["reason"]) for row in preview["skippedRows"]] == [
        (2, "ledgerEntry"),
        (4, "ledgerEntry"),
        (5, "instalment"),
        (6, "ledgerEntry"),
        (7, "ledgerEntry"),
    ]

import json
from unittest.mock import ANY

import pytest

from imports.tests.factories import post_preview
from imports.tests.files import SAMPLE_DIRECTORY

GERMAN_FILE = (SAMPLE_DIRECTORY / "owner-german-semicolon-windows-1252.csv").read_bytes()


def test_preview_returns_rows(api_client):
    response = post_preview(api_client, GERMAN_FILE, encoding="windows-1252")

    assert response.json()["rows"][0] == {
        "rowNumber": 4,
        "fingerprint": ANY,
        "importedUnitId": None,
        "unitName": "Möwe",
        "guestName": "Jürgen Weiß",
        "checkIn": "2031-04-03",
        "checkOut": "2031-04-06",
        "adults": 2,
        "children": 0,
        "roomCount": None,
        "total": "240.00",
        "nightlyFee": None,
        "paid": None,
        "currency": "EUR",
        "status": "confirmed",
        "bookingSource": None,
        "description": "Hund; kommt spät\nSchlüssel im Kasten",
        "guestPhone": None,
        "guestEmail": None,
        "unrecognizedValues": [],
        "problem": None,
    }


def test_preview_stores_nothing(api_client):
    cursor = api_client.get("/sync").json()["cursor"]

    post_preview(api_client, GERMAN_FILE, encoding="windows-1252")

    assert api_client.get("/sync").json()["cursor"] == cursor
    assert api_client.get("/imports").json() == []


def test_preview_applies_options(api_client):
    response = post_preview(
        api_client,
        b"Who;From;To;Total;Status\nMarta;03/04/2031;06/04/2031;1.250;Pencilled",
        columnMapping=json.dumps({"guestName": 0}),
        statusMapping=json.dumps({"Pencilled": "tentative"}),
        dateOrder="dayFirst",
        decimalSeparator="comma",
    )

    [row] = response.json()["rows"]
    assert [row[key] for key in ("guestName", "checkIn", "total", "status")] == [
        "Marta",
        "2031-04-03",
        "1250.00",
        "tentative",
    ]


@pytest.mark.parametrize(
    ("content", "expected_code"), [(GERMAN_FILE, "invalid_encoding"), (b"", "empty_file")]
)
def test_unreadable_file_returns_422_with_its_cause(api_client, content, expected_code):
    response = post_preview(api_client, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("encoding", "klingon"),
        ("encoding", "base64"),
        ("encoding", "utf\0"),
        ("dateOrder", "yearFirst"),
        ("columnMapping", "{"),
        ("columnMapping", "[0]"),
        ("columnMapping", '{"price": 0}'),
        ("columnMapping", '{"total": -1}'),
        ("statusMapping", '{"Pencilled": "maybe"}'),
    ],
)
def test_invalid_option_returns_422(api_client, name, value):
    response = post_preview(api_client, GERMAN_FILE, **{name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])


@pytest.mark.parametrize("field_name", ["columnMapping", "statusMapping"])
def test_deeply_nested_mapping_returns_422(api_client, field_name):
    response = post_preview(api_client, GERMAN_FILE, **{field_name: "[" * 100_000})

    assert response.status_code == 422

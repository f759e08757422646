import pytest
from hypothesis import given
from hypothesis import strategies as st

from imports.tests.files import build_csv, list_values, preview_file, preview_row


@pytest.mark.parametrize(
    ("label", "expected_status"),
    [
        ("", "confirmed"),
        ("Arriving in 3 days", "confirmed"),
        ("Tentative", "tentative"),
        ("Not confirmed", "tentative"),
        ("Blocked", "blocked"),
        ("no_show", "cancelled"),
        ("Vom Gast storniert", "cancelled"),
        ("Owner cancelled", "cancelled"),
        ("Paid, then cancelled", "cancelled"),
        ("Confirmed - no show", "cancelled"),
        ("Nicht erschienen", "cancelled"),
        ("Cancelada por el huésped", "cancelled"),
        ("Cancellata dall’ospite", "cancelled"),
        ("Geannuleerd door gast", "cancelled"),
        ("MİSAFİR TARAFINDAN İPTAL EDİLDİ", "cancelled"),
    ],
)
def test_status_label_is_recognized(label, expected_status):
    assert preview_row({"Status": label})["status"] == expected_status


def test_unknown_status_is_not_guessed():
    preview = preview_file("Check-in,Check-out,Status\n2031-06-10,2031-06-13,Pencilled")

    assert preview["unknownStatuses"] == ["Pencilled"]
    assert preview["rows"][0]["problem"]["code"] == "unknown_status"


@pytest.mark.parametrize(
    "label",
    [
        *["Not cancelled", "Nicht storniert", "Pas annulée", "No cancelada", "Non cancellata"],
        *["Não cancelada", "Niet geannuleerd", "İptal edilmedi"],
    ],
)
def test_negated_cancellation_is_not_guessed(label):
    assert preview_row({"Status": label})["status"] is None


def test_status_mapping_settles_unknown_status():
    row = preview_row({"Status": "Pencilled"}, status_mapping={"Pencilled": "tentative"})

    assert (row["status"], row["problem"]) == ("tentative", None)


@pytest.mark.parametrize(
    ("label", "expected_source"),
    [("", None), ("Booking.com", "bookingCom"), ("FeWo-direkt", "vrbo"), ("Expedia", "other")],
)
def test_source_label_is_recognized(label, expected_source):
    assert preview_row({"Source": label})["bookingSource"] == expected_source


@pytest.mark.parametrize(
    "cells",
    [
        {"First name": "José", "Last name": "Silva"},
        {"Name": "Silva", "Vorname": "José"},
        {"Nombre": "José", "Apellidos": "Silva"},
        {"Guest": "", "Booked by": "Silva, José"},
        {"Guest": " Jose\u0301\xa0\nSilva\0"},
    ],
)
def test_guest_name_is_one_normalized_line(cells):
    assert preview_row(cells)["guestName"] == "José Silva"


def test_overlong_guest_name_is_the_rows_problem():
    row = preview_row({"Guest": "a" * 121})

    assert row["problem"]["message"] == "The guest’s name is longer than 120 characters."


def test_adults_are_derived_from_persons():
    row = preview_row({"Persons": "5 pax", "Children": "2.0"})

    assert (row["adults"], row["children"]) == (3, 2)


def test_unrecognized_optional_cells_move_to_description():
    row = preview_row({"Notes": "Dog", "Adults": "2+1", "Email": "ask Ken"})

    assert row["problem"] is None
    assert row["unrecognizedValues"] == ["Adults: 2+1", "Email: ask Ken"]
    assert row["description"] == "Dog\nAdults: 2+1\nEmail: ask Ken"


def test_rows_that_are_not_reservations_are_reported():
    preview = preview_file(
        "Bookings 2031\n"
        "Guest,Check-in,Check-out,Total\n"
        "June\n"
        "Sum Yi,2031-06-10,2031-06-13,240\n"
        "Guest,Check-in,Check-out,Total\n"
        "Ken,,,90\n"
        ",,,0,0\n"
        "Grand total,,,330\n"
    )

    assert list_values(preview, "rowNumber") == [4, 6]
    assert preview["skippedRows"] == [
        {"rowNumber": 1, "reason": "heading", "text": "Bookings 2031"},
        {"rowNumber": 3, "reason": "heading", "text": "June"},
        {"rowNumber": 5, "reason": "heading", "text": "Guest · Check-in · Check-out · Total"},
        {"rowNumber": 7, "reason": "noReservation", "text": "0 · 0"},
        {"rowNumber": 8, "reason": "sum", "text": "Grand total · 330"},
    ]


CELLS = st.one_of(
    st.text(max_size=12),
    st.text("0123456789.,/- €", max_size=24),
    st.dates().map(str),
    st.floats().map(str),
    st.integers(0, 999_999).map(str),
)


@given(st.lists(st.lists(CELLS, min_size=8, max_size=8), max_size=4))
def test_every_row_is_reported_once(rows):
    header = ["Guest", "From", "To", "Nights", "Adults", "Rate", "Total", "Paid", "Status"]

    preview = preview_file(build_csv([header, *(["Marta", *cells] for cells in rows)]))

    row_numbers = [row["rowNumber"] for row in [*preview["rows"], *preview["skippedRows"]]]
    assert sorted(row_numbers) == list(range(2, len(rows) + 2))

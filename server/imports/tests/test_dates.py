import pytest

from imports.tests.files import list_values, preview_file, preview_row

AMBIGUOUS_FILE = "Check-in,Check-out\n03/04/2031,06/04/2031"


@pytest.mark.parametrize(
    "text",
    [
        "2031-03-25",
        "2031-03-25T23:30:00-08:00",
        "2031/3/25",
        "20310325",
        "25.3.31",
        "25. 3. 2031",
        "3/25/2031 3:00 PM",
        "Di, 25.03.2031",
        "mar. 25/03/2031",
        "25-03-2031",
        "25 – 03 – 2031",
        "25-Mar-31",
        "March 25th, 2031",
        "2031-Mar-25",
        "25. März 2031",
        "mar. 25 mars 2031 à 15h00",
        "25 de marzo de 2031",
        "25 de março de 2031",
        "25 mrt 2031",
        "25 Mart 2031 Salı",
        "47932",
    ],
)
def test_date_spelling_is_read(text):
    assert preview_row({"Check-in": text})["checkIn"] == "2031-03-25"


def test_weekday_is_not_read_as_march():
    assert preview_row({"Check-in": "mar. 1er avril 2031"})["checkIn"] == "2031-04-01"


@pytest.mark.parametrize("text", ["2-5 June 2031", "du 2 au 5 juin 2031", "02.-05.06.", "2 – 5/06"])
def test_range_of_days_is_not_read_as_day_and_month(text):
    assert preview_row({"Check-in": text}, date_order="dayFirst")["checkIn"] is None


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"Check-in": ""}, "The check-in date is missing."),
        ({"Check-out": "13.6."}, "The check-out “13.6.” isn’t a date with day, month and year."),
        (
            {"Check-in": "2031-02-30"},
            "The check-in “2031-02-30” isn’t a date with day, month and year.",
        ),
        ({"Check-out": "2031-06-10"}, "Check-out must be after check-in."),
        ({"Check-out": "2032-06-10"}, "A stay can be at most 365 nights."),
        ({"Check-in": "1931-06-10"}, "Dates must be between 1970 and 2199."),
    ],
)
def test_invalid_date_is_the_rows_problem(cells, expected_message):
    assert preview_row(cells)["problem"]["message"] == expected_message


def test_unsettled_order_is_not_guessed():
    preview = preview_file(AMBIGUOUS_FILE)

    assert preview["ambiguousDate"] == "03/04/2031"
    assert list_values(preview, "checkIn") == [None]
    assert preview["rows"][0]["problem"]["code"] == "ambiguous_date"


@pytest.mark.parametrize(
    ("date_order", "expected_date"), [("dayFirst", "2031-04-03"), ("monthFirst", "2031-03-04")]
)
def test_option_settles_order(date_order, expected_date):
    preview = preview_file(AMBIGUOUS_FILE, date_order=date_order)

    assert (preview["ambiguousDate"], list_values(preview, "checkIn")) == (None, [expected_date])


def test_day_above_12_settles_order_of_all_rows():
    preview = preview_file(f"{AMBIGUOUS_FILE}\n10/05/2031,13/05/2031")

    assert list_values(preview, "checkIn") == ["2031-04-03", "2031-05-10"]


@pytest.mark.parametrize(("nights", "expected_date"), [(3, "2031-04-03"), (92, "2031-03-04")])
def test_nights_column_settles_order(nights, expected_date):
    row = preview_row({"Check-in": "03/04/2031", "Check-out": "06/04/2031", "Nights": nights})

    assert row["checkIn"] == expected_date


def test_contradicting_rows_leave_order_unsettled():
    preview = preview_file(f"{AMBIGUOUS_FILE}\n13/05/2031,15/05/2031\n06/20/2031,06/22/2031")

    assert preview["ambiguousDate"] == "03/04/2031"


def test_airbnb_ledger_is_month_first_in_any_language():
    preview = preview_file(
        "Typ,Bestätigungs-Code,Startdatum,Enddatum,Gast,Währung,Betrag\n"
        "Buchung,HM1,03/04/2031,03/06/2031,Jürgen,EUR,200.00"
    )

    assert list_values(preview, "checkIn") == ["2031-03-04"]


def test_check_out_is_derived_from_nights():
    preview = preview_file("Guest,Arrival,Nights\nMarta,2031-06-10,3")

    assert list_values(preview, "checkOut") == ["2031-06-13"]

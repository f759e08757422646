import pytest

from imports.tests.files import build_csv, build_xlsx, list_values, preview_file, preview_row


def build_rows(*totals):
    dates = ["2031-06-10", "2031-06-13"]
    return [["Check-in", "Check-out", "Total"], *([*dates, total] for total in totals)]


@pytest.mark.parametrize(
    ("text", "expected_total", "expected_currency"),
    [
        ("240", "240.00", None),
        ("80,5", "80.50", None),
        ("2,405E+02", "240.50", None),
        ("1.330,00 €", "1330.00", "EUR"),
        ("1\u202f250,40\xa0€", "1250.40", "EUR"),
        ("240,- Euro", "240.00", "EUR"),
        ("$1,164.00", "1164.00", "$"),
        ("$1,164.00 CAD", "1164.00", "CAD"),
        ("R$ 1.234.567", "1234567.00", "BRL"),
        ("Fr. 1'250.50", "1250.50", "CHF"),
        ("₹1,25,000", "125000.00", "INR"),
        ("4500 TL", "4500.00", "TRY"),
        ("71.3350 EUR", "71.34", "EUR"),
        ("- €", None, None),
    ],
)
def test_amount_spelling_is_read(text, expected_total, expected_currency):
    row = preview_row({"Total": text})

    assert (row["total"], row["currency"]) == (expected_total, expected_currency)
    assert row["problem"] is None


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("3 x 80", "The total “3 x 80” isn’t an amount."),
        ("80 90", "The total “80 90” isn’t an amount."),
        ("2k", "The total “2k” isn’t an amount."),
        ("#REF!", "The total “#REF!” isn’t an amount."),
        ("NaN", "The total “NaN” isn’t an amount."),
        ("1.2.3", "The total “1.2.3” isn’t an amount."),
        ("-€40.00", "The price can’t be below zero."),
        ("100000000000", "The total is too large."),
    ],
)
def test_invalid_total_is_the_rows_problem(text, expected_message):
    assert preview_row({"Total": text})["problem"]["message"] == expected_message


def test_unsettled_separator_is_not_guessed():
    preview = preview_file(build_csv(build_rows("950", "1.250")))

    assert preview["ambiguousAmount"] == "1.250"
    assert list_values(preview, "total") == ["950.00", None]


def test_option_settles_separator():
    assert preview_row({"Total": "1.250"}, decimal_separator="comma")["total"] == "1250.00"


def test_other_row_settles_separator():
    preview = preview_file(build_csv(build_rows("80,50", "1.250")))

    assert list_values(preview, "total") == ["80.50", "1250.00"]


def test_points_and_commas_can_mix():
    preview = preview_file(build_csv(build_rows("80,50", "90.25")))

    assert list_values(preview, "total") == ["80.50", "90.25"]


def test_booking_com_price_with_three_decimals_is_not_thousands():
    row = preview_row({"Book number": "1", "Booked by": "Abara, Ken", "Price": "131.446 EUR"})

    assert row["total"] == "131.45"


def test_number_cell_is_never_ambiguous():
    preview = preview_file(build_xlsx(build_rows(133.335, 0.1 + 0.2)))

    assert list_values(preview, "total") == ["133.34", "0.30"]


def test_error_cell_is_the_rows_problem():
    [row] = preview_file(build_xlsx(build_rows("#DIV/0!")))["rows"]

    assert row["problem"]["message"] == "The total “#DIV/0!” isn’t an amount."


def test_total_is_derived_from_nightly_fee():
    assert preview_row({"Price per night": "80.50"})["total"] == "241.50"


def test_currency_is_read_from_header():
    assert preview_row({"Total (£)": "240"})["currency"] == "GBP"


@pytest.mark.parametrize(("text", "expected_currency"), [("cad", "CAD"), ("Pesos", "Pesos")])
def test_currency_column_overrides_symbol(text, expected_currency):
    assert preview_row({"Total": "$240", "Currency": text})["currency"] == expected_currency


def test_instalments_in_two_currencies_are_the_rows_problem():
    [row] = preview_file(
        "Type,Confirmation code,Start date,End date,Currency,Amount\n"
        "Reservation,HM1,06/10/2031,07/20/2031,USD,100.00\n"
        "Reservation,HM1,06/10/2031,07/20/2031,EUR,50.00"
    )["rows"]

    assert row["problem"] == {
        "code": "invalid_amount",
        "message": "This reservation was paid out in more than one currency.",
    }


def test_shared_symbol_lists_its_currencies():
    preview = preview_file(build_csv(build_rows("240 kr", "€80")))

    assert preview["currencies"] == {"kr": ["SEK", "NOK", "DKK", "ISK"], "EUR": ["EUR"]}


@pytest.mark.parametrize(
    ("text", "expected_paid"), [("50,00", "50.00"), ("ja", "240.00"), ("No", None)]
)
def test_paid_is_an_amount_or_yes_or_no(text, expected_paid):
    assert preview_row({"Total": "240", "Paid": text})["paid"] == expected_paid

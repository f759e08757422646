import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from imports.parsing.cells import Cell, format_text
from imports.parsing.currencies import find_currency
from imports.parsing.errors import AmbiguousCellError, InvalidCellError

CENT = Decimal("0.01")
MAX_MAGNITUDE = 10**15
IGNORED_CHARACTERS = re.compile(
    r"""
    [\s'’](?=\d{3}(?!\d))  # a thousands separator
    | (?<!\d)\s | \s(?!\d)  # a space that is not between two digits
    | [.,][-–]{1,2}(?!\d)  # the ",-" that stands for zero cents
    """,
    re.VERBOSE,
)
AMOUNT_PATTERN = re.compile(r"(-?)([^\d-]{0,8}?)(-?)(\d[\d.,]{0,30})([^\d.,]\D{0,8})?")
EXPONENT_PATTERN = re.compile(r"-?\d(?:[.,]\d+)?[eE][+-]?\d{1,2}")
COUNT_PATTERN = re.compile(r"(\d{1,6})(?:[.,]0{1,2})?\s*[^\W\d]*\.?")


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


NUMBER_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?"),
    DecimalSeparator.COMMA: re.compile(r"(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?"),
}


def parse_count(cell: Cell) -> int:
    """Accept `2`, `2.0` and `2 adults`."""
    match = COUNT_PATTERN.fullmatch(format_text(_expand_exponent(cell)))
    if match is None:
        raise InvalidCellError(cell)
    return int(match[1])


def parse_amount(
    cell: Cell, decimal_separator: DecimalSeparator | None
) -> tuple[Decimal, str | None]:
    """Return the amount, rounded to the cent, and the currency written beside it.

    `decimal_separator` applies only to text with two readings, such as `1.234`, because one file
    can use both separators.
    """
    readings, currency = list_amount_readings(cell)
    if len(set(readings.values())) > 1:
        if decimal_separator is None:
            raise AmbiguousCellError(cell)
        readings = {decimal_separator: readings[decimal_separator]}
    amount = next(iter(readings.values()), None)
    if amount is None or not amount.is_finite() or abs(amount) > MAX_MAGNITUDE:
        raise InvalidCellError(cell)
    return amount.quantize(CENT, ROUND_HALF_UP), currency


def list_amount_readings(cell: Cell) -> tuple[dict[DecimalSeparator, Decimal], str | None]:
    """Return the value of `cell` under each separator that fits it, and its currency."""
    cell = _expand_exponent(cell)
    if not isinstance(cell, str):
        return dict.fromkeys(NUMBER_PATTERNS, Decimal(format_text(cell))), None
    text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", cell)).replace("−", "-")
    match = AMOUNT_PATTERN.fullmatch(text)
    if match is None:
        return {}, None
    outer_sign, prefix, inner_sign, digits, suffix = match.groups("")
    currencies = [find_currency(affix) for affix in (suffix, prefix) if affix]
    if None in currencies:
        return {}, None
    readings = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if number := pattern.fullmatch(digits):
            whole_digits = number[1].replace(",", "").replace(".", "")
            magnitude = Decimal(f"{whole_digits}.{number[2] or 0}")
            readings[separator] = -magnitude if outer_sign or inner_sign else magnitude
    return readings, next(iter(currencies), None)


def _expand_exponent(cell: Cell) -> Cell:
    """Convert text in a spreadsheet's scientific format, such as `2,40E+02`, to a number."""
    if isinstance(cell, str) and EXPONENT_PATTERN.fullmatch(cell):
        return float(cell.replace(",", "."))
    return cell

import re
from datetime import date, timedelta
from enum import StrEnum
from functools import lru_cache
from itertools import dropwhile

from imports.parsing.cells import Cell, format_text, list_words
from imports.parsing.errors import AmbiguousCellError, InvalidCellError
from imports.parsing.synonyms import MONTH_NUMBERS

CACHED_DATE_COUNT = 16_384
MAX_DATE_TEXT_LENGTH = 60
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
COMPACT_PATTERN = re.compile(r"(\d{4})(\d\d)(\d\d)")
TIME_PATTERN = re.compile(r"(?<=[\sT])\d{1,2}[:h]\d\d.*", re.IGNORECASE)
# The start of `2.-5.06.`, but not of `02-05-06`.
DAY_RANGE_PATTERN = re.compile(r"\d\d?\.?\s*[-–—]\s*\d\d?[./]")
TWO_DIGIT_YEAR_PIVOT = 70


class DateOrder(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"


@lru_cache(maxsize=CACHED_DATE_COUNT)
def parse_date(cell: Cell, date_order: DateOrder | None) -> date:
    """Without `date_order`, only a cell that reads the same in both orders is accepted."""
    readings = {find_date(cell, order) for order in ([date_order] if date_order else DateOrder)}
    if len(readings) > 1:
        raise AmbiguousCellError(cell)
    value = readings.pop()
    if value is None:
        raise InvalidCellError(cell)
    return value


def find_date(cell: Cell, date_order: DateOrder) -> date | None:
    text = format_text(cell)
    return _find_date_in_text(text, date_order) if len(text) <= MAX_DATE_TEXT_LENGTH else None


def is_formatted_date(cell: Cell) -> bool:
    """Whether `cell` is a date in any column. A serial number could also be an amount."""
    is_serial_number = SERIAL_PATTERN.fullmatch(format_text(cell))
    return not is_serial_number and any(find_date(cell, order) for order in DateOrder)


@lru_cache(maxsize=CACHED_DATE_COUNT)
def _find_date_in_text(text: str, date_order: DateOrder) -> date | None:
    if match := SERIAL_PATTERN.fullmatch(text):
        return SERIAL_EPOCH + timedelta(days=int(match[1]))
    parts = _split_date(text, date_order)
    if parts is None or len(parts[0]) not in (2, 4):
        return None
    year, month, day = map(int, parts)
    if len(parts[0]) == 2:
        year += 2000 if year < TWO_DIGIT_YEAR_PIVOT else 1900
    try:
        return date(year, month, day)
    except (OverflowError, ValueError):
        return None


def _split_date(text: str, date_order: DateOrder) -> tuple[str, str, str] | None:
    """Return the digits of the year, month and day, ignoring a weekday and a time of day."""
    if match := COMPACT_PATTERN.fullmatch(text):
        return match[1], match[2], match[3]
    words = list_words(TIME_PATTERN.sub("", text))
    if _is_day_range(text, words):
        return None
    months = [str(MONTH_NUMBERS[word]) for word in words if word in MONTH_NUMBERS]
    match [word for word in words if word.isdecimal()]:
        case [year, month, day] if len(year) == 4:
            return year, month, day
        case [day, month, year] if date_order == DateOrder.DAY_FIRST:
            return year, month, day
        case [month, day, year]:
            return year, month, day
        # The last month name counts, because the weekday "mar." (martes, mardi) precedes it.
        case [year, day] if months and len(year) == 4:
            return year, months[-1], day
        case [day, year] if months:
            return year, months[-1], day
    return None


def _is_day_range(text: str, words: list[str]) -> bool:
    """Whether the second of three numbers is a day, not a month, as in `2 to 5 June 2031`."""
    has_month_name = any(word in MONTH_NUMBERS for word in dropwhile(str.isalpha, words))
    has_three_numbers = sum(map(str.isdecimal, words)) == 3
    return has_three_numbers and (has_month_name or DAY_RANGE_PATTERN.match(text) is not None)

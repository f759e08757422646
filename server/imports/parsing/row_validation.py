"""Applies the rules of a write to a parsed row, so that the preview shows what would fail."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from functools import lru_cache
from typing import Any, TypeVar

from django.core.exceptions import ValidationError
from django.db import models

from core.errors import InvalidFieldError
from imports.parsing.cells import Cell, format_line
from imports.parsing.errors import InvalidCellError
from imports.parsing.numbers import parse_count
from imports.parsing.parsed_rows import ParsedRow, Problem, ProblemCode
from payments.models import Payment
from reservations.models import MAX_DATE, MIN_DATE, Reservation, ReservationStatus
from reservations.validation import clean_reservation

T = TypeVar("T")

TEXT_FIELDS = {
    "guest’s name": ("guest_name", Reservation._meta.get_field("guest_name")),
    "description": ("description", Reservation._meta.get_field("description")),
}
AMOUNT_FIELDS = {
    "nightly fee": ("nightly_fee", Reservation._meta.get_field("nightly_fee")),
    # The adjustment can have to hold the whole total.
    "total": ("total", Reservation._meta.get_field("price_adjustment")),
    "amount paid": ("paid", Payment._meta.get_field("amount")),
}


@lru_cache(maxsize=128)
def parse_person_count(cell: Cell) -> int:
    return _require_valid(Reservation._meta.get_field("children"), parse_count(cell))


def parse_phone(cell: Cell) -> str:
    phone = format_line(cell)
    if "@" in phone:
        raise InvalidCellError(cell)
    return _require_valid(Reservation._meta.get_field("guest_phone"), phone)


def parse_email(cell: Cell) -> str:
    return _require_valid(Reservation._meta.get_field("guest_email"), format_line(cell))


def list_rule_violations(row: ParsedRow) -> list[Problem]:
    messages = [*_check_dates(row), *_check_amounts(row), *_check_texts(row)]
    return [Problem(ProblemCode.VALIDATION_FAILED, message) for message in messages]


def _check_dates(row: ParsedRow) -> Iterator[str]:
    if row.check_in is None or row.check_out is None:
        return
    if not all(MIN_DATE <= value <= MAX_DATE for value in (row.check_in, row.check_out)):
        yield f"Dates must be between {MIN_DATE.year} and {MAX_DATE.year}."
    elif message := _find_duration_error(row.check_out - row.check_in):
        yield message


@lru_cache(maxsize=512)
def _find_duration_error(duration: timedelta) -> str | None:
    # A block is subject to the date rules only.
    block = Reservation(
        status=ReservationStatus.BLOCKED, check_in=MIN_DATE, check_out=MIN_DATE + duration
    )
    try:
        clean_reservation(block)
    except InvalidFieldError as error:
        return error.message
    return None


def _check_amounts(row: ParsedRow) -> Iterator[str]:
    if min(row.total or Decimal(0), row.nightly_fee or Decimal(0)) < 0:
        yield "The price can’t be below zero."
    for label, (name, model_field) in AMOUNT_FIELDS.items():
        if (value := getattr(row, name)) and not _is_valid(model_field, value):
            yield f"The {label} is too large."


def _check_texts(row: ParsedRow) -> Iterator[str]:
    for label, (name, model_field) in TEXT_FIELDS.items():
        if (value := getattr(row, name)) and not _is_valid(model_field, value):
            yield f"The {label} is longer than {model_field.max_length:,} characters."


def _require_valid(model_field: "models.Field[Any, Any]", value: T) -> T:
    if not _is_valid(model_field, value):
        raise InvalidCellError(value)
    return value


def _is_valid(model_field: "models.Field[Any, Any]", value: object) -> bool:
    try:
        model_field.run_validators(value)
    except ValidationError:
        return False
    return True

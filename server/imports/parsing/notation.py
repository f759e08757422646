"""Settle how a table writes dates and amounts, from the cells that have only one reading."""

from contextlib import suppress
from datetime import date

from imports.parsing.cells import Cell
from imports.parsing.dates import DateOrder, find_date
from imports.parsing.errors import InvalidCellError
from imports.parsing.fields import Field
from imports.parsing.numbers import DecimalSeparator, list_amount_readings, parse_count
from imports.parsing.tables import Table

AMOUNT_FIELDS = (Field.TOTAL, Field.NIGHTLY_FEE, Field.PAID)


def infer_date_order(table: Table) -> DateOrder | None:
    """Return `None` when no row settles the order, or when rows contradict each other."""
    cell_triples = {
        tuple(table.get_cell(row, name) for name in (Field.CHECK_IN, Field.CHECK_OUT, Field.NIGHTS))
        for row in table.body_rows
    }
    settled_by_calendar: set[DateOrder] = set()
    settled_by_duration: set[DateOrder] = set()
    for check_in, check_out, nights in cell_triples:
        for cell in (check_in, check_out):
            orders = [order for order in DateOrder if find_date(cell, order)]
            if len(orders) == 1:
                settled_by_calendar.update(orders)
        orders = [
            order
            for order in DateOrder
            if _is_consistent(find_date(check_in, order), find_date(check_out, order), nights)
        ]
        if len(orders) == 1:
            settled_by_duration.update(orders)
    if candidates := settled_by_calendar or settled_by_duration:
        return candidates.pop() if len(candidates) == 1 else None
    return DateOrder(table.producer.date_order) if table.producer.date_order else None


def infer_decimal_separator(table: Table) -> DecimalSeparator | None:
    """Return `None` when no amount settles the separator, or when both are in use."""
    candidates: set[DecimalSeparator] = set()
    for cell in {table.get_cell(row, name) for row in table.body_rows for name in AMOUNT_FIELDS}:
        readings, _currency = list_amount_readings(cell)
        if len(readings) == 1:
            candidates.update(readings)
    if candidates:
        return candidates.pop() if len(candidates) == 1 else None
    separator = table.producer.decimal_separator
    return DecimalSeparator(separator) if separator else None


def _is_consistent(check_in: date | None, check_out: date | None, nights: Cell) -> bool:
    if check_in is None or check_out is None:
        return False
    with suppress(InvalidCellError):
        return (check_out - check_in).days == parse_count(nights)
    return check_in < check_out

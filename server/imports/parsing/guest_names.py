from imports.parsing.cells import Row, format_line
from imports.parsing.fields import Field
from imports.parsing.tables import Table


def read_guest_name(table: Table, row: Row) -> str:
    """Join the name columns. A "Name" beside "First name" or "Surname" is the other part."""
    name = format_line(table.get_cell(row, Field.GUEST_NAME))
    first_name = format_line(table.get_cell(row, Field.GUEST_FIRST_NAME))
    last_name = format_line(table.get_cell(row, Field.GUEST_LAST_NAME))
    if first_name and last_name:
        return f"{first_name} {last_name}"
    return f"{first_name} {name} {last_name}".strip() or _read_booker_name(table, row)


def _read_booker_name(table: Table, row: Row) -> str:
    """Reorder Booking.com's `Last, First`."""
    last_name, _, first_name = format_line(table.get_cell(row, Field.BOOKED_BY)).partition(",")
    return f"{first_name} {last_name}".strip()

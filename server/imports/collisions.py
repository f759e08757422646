"""Compares rows with stored reservations and with each other, without a query per row."""

from collections import Counter
from collections.abc import Hashable, Sequence
from uuid import UUID

from imports.errors import RowOverlapError
from imports.rows import ImportRow
from reservations.formatting import get_reservation_title
from reservations.models import Reservation


def exclude_duplicates(rows: Sequence[ImportRow], stored: Sequence[Reservation]) -> list[ImportRow]:
    """Equal cancelled reservations can coexist, so each stored one matches only one row."""
    counts = Counter(map(_build_duplicate_key, stored))
    # A calendar feed rarely has the guest's name, so its reservations match by dates alone.
    feed_keys = {_build_nights_key(record) for record in stored if record.calendar_feed_id}
    new_rows = []
    for row in rows:
        key = _build_duplicate_key(row.reservation)
        if counts[key] <= 0 and _build_nights_key(row.reservation) not in feed_keys:
            new_rows.append(row)
        counts[key] += 1 if row.reservation.holds_nights else -1
    return new_rows


def check_overlaps(rows: Sequence[ImportRow], stored: Sequence[Reservation]) -> None:
    """Raise `RowOverlapError` if a row shares a night. Stored reservations may share nights."""
    row_numbers = {row.reservation.id: row.row_number for row in rows}
    reservations = [*stored, *(row.reservation for row in rows)]
    latest_by_unit_id: dict[UUID, Reservation] = {}
    for current in sorted(reservations, key=lambda reservation: reservation.check_in):
        if not current.holds_nights:
            continue
        latest = latest_by_unit_id.get(current.unit_id)
        if latest and latest.check_out > current.check_in:
            if current.id in row_numbers:
                raise RowOverlapError(row_numbers[current.id], latest)
            if latest.id in row_numbers:
                raise RowOverlapError(row_numbers[latest.id], current)
        if latest is None or current.check_out > latest.check_out:
            latest_by_unit_id[current.unit_id] = current


def _build_nights_key(record: Reservation) -> Hashable:
    return record.unit_id, record.check_in, record.check_out, record.holds_nights


def _build_duplicate_key(record: Reservation) -> Hashable:
    return _build_nights_key(record), *get_reservation_title(record).lower().split()

from hashlib import sha256

from imports.parsing.parsed_rows import ParsedRow
from reservations.models import ReservationStatus

FINGERPRINT_LENGTH = 32


def build_fingerprint(row: ParsedRow, sheet_key: str) -> str:
    """Identify `row` in a later import, wherever its reservation has moved since.

    `sheet_key` replaces a missing unit name, because two such sheets can describe two units.
    """
    is_cancelled = row.status == ReservationStatus.CANCELLED
    parts = (row.unit_name or sheet_key, row.guest_name, row.check_in, row.check_out, is_cancelled)
    text = "\n".join(map(str, parts)).casefold()
    return sha256(text.encode()).hexdigest()[:FINGERPRINT_LENGTH]

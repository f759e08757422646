from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from enum import StrEnum


class ProblemCode(StrEnum):
    AMBIGUOUS_DATE = "ambiguous_date"
    AMBIGUOUS_AMOUNT = "ambiguous_amount"
    UNKNOWN_STATUS = "unknown_status"
    INVALID_DATE = "invalid_date"
    INVALID_AMOUNT = "invalid_amount"
    VALIDATION_FAILED = "validation_failed"


@dataclass(frozen=True, slots=True)
class Problem:
    code: ProblemCode
    message: str
    """Shown to the owner."""
    cell_text: str = ""


@dataclass(slots=True)
class ParsedRow:
    """One reservation of a file. A value is `None` when it is absent or unreadable."""

    row_number: int
    fingerprint: str = ""
    unit_name: str | None = None
    guest_name: str | None = None
    check_in: date | None = None
    check_out: date | None = None
    adults: int | None = None
    children: int | None = None
    room_count: int | None = None
    total: Decimal | None = None
    nightly_fee: Decimal | None = None
    paid: Decimal | None = None
    currency: str | None = None
    status: str | None = None
    booking_source: str | None = None
    description: str | None = None
    guest_phone: str | None = None
    guest_email: str | None = None
    problems: list[Problem] = field(default_factory=list)
    """Each prevents the import of the row."""
    unrecognized_values: list[str] = field(default_factory=list)
    """Optional cells that do not fit their field. They are appended to `description`."""

    @property
    def problem(self) -> Problem | None:
        return self.problems[0] if self.problems else None

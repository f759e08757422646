from dataclasses import dataclass
from datetime import date
from typing import Self


@dataclass(frozen=True, order=True)
class DateRange:
    """The nights from `check_in` up to, but not including, `check_out`."""

    check_in: date
    check_out: date

    @property
    def night_count(self) -> int:
        return (self.check_out - self.check_in).days

    def count_shared_nights(self, other: Self) -> int:
        shared_duration = min(self.check_out, other.check_out) - max(self.check_in, other.check_in)
        return max(shared_duration.days, 0)

    def overlaps(self, other: Self) -> bool:
        return self.check_in < other.check_out and other.check_in < self.check_out

    def contains(self, other: Self) -> bool:
        return self.check_in <= other.check_in and other.check_out <= self.check_out

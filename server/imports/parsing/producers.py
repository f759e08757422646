import tomllib
from dataclasses import dataclass, field
from pathlib import Path

from imports.parsing.fields import ColumnMapping


@dataclass(frozen=True)
class Producer:
    """Conventions of the program that wrote a file. They apply where its cells settle nothing."""

    signature: list[str] = field(default_factory=list)
    booking_source: str | None = None
    date_order: str | None = None
    decimal_separator: str | None = None
    is_ledger: bool = False
    columns: dict[str, list[str]] = field(default_factory=dict)


_DATA = tomllib.loads(Path(__file__).with_name("producers.toml").read_text(encoding="utf-8"))
PRODUCERS = [Producer(**entry) for entry in _DATA.values()]


def identify_producer(mapping: ColumnMapping) -> Producer:
    matches = (producer for producer in PRODUCERS if mapping.keys() >= set(producer.signature))
    return next(matches, Producer())

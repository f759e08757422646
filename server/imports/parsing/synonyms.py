"""Lookup tables built from `languages/*.toml`. Every key is a result of `normalize_label`."""

import tomllib
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

from imports.parsing.cells import list_words, normalize_label
from reservations.models import ReservationStatus

MAX_CANCELLATION_WORD_COUNT = 3
LANGUAGES = [
    tomllib.loads(path.read_text(encoding="utf-8"))
    for path in sorted(Path(__file__).with_name("languages").glob("*.toml"))
]


class Synonym(NamedTuple):
    rank: int
    """Index in its list. Of two columns that match one field, the lower rank is used."""
    value: str


def _build_table(table_name: str) -> dict[str, Synonym]:
    entries = [
        (Synonym(rank, value), normalize_label(label))
        for language in LANGUAGES
        for value, labels in language[table_name].items()
        for rank, label in enumerate(labels)
    ]
    return {key: synonym for synonym, key in sorted(entries, reverse=True)}


def _build_word_set(list_name: str) -> frozenset[str]:
    return frozenset(
        normalize_label(label) for language in LANGUAGES for label in language["words"][list_name]
    )


COLUMNS = _build_table("columns")
STATUSES = _build_table("statuses")
BOOKING_SOURCES = _build_table("booking_sources")
MONTH_NUMBERS = {
    word: month_number
    for language in LANGUAGES
    for month_number, spellings in enumerate(language["words"]["months"], start=1)
    for word in list_words(spellings)
}
HEADER_STOP_WORDS = _build_word_set("header_stop_words")
SUM_LABELS = _build_word_set("sum")
RESERVATION_ENTRY_TYPES = _build_word_set("reservation_entry")
NEGATIONS = _build_word_set("negations")
TRUE_LABELS = _build_word_set("true")
FALSE_LABELS = _build_word_set("false")


@lru_cache(maxsize=256)
def find_status(label: str) -> str | None:
    """A cancellation counts in any position: `Paid, then cancelled`.

    Beside a negation (`Not cancelled`, `Cancelled, not paid`) it gives None, so the owner is asked.
    """
    words = list_words(label)
    for index in range(len(words)):
        phrase = words[index : index + MAX_CANCELLATION_WORD_COUNT]
        if _find_by_prefix(STATUSES, phrase) == ReservationStatus.CANCELLED:
            # The first word of `phrase` is exempt, as in `No show`.
            is_negated = not NEGATIONS.isdisjoint(words[:index] + words[index + 1 :])
            return None if is_negated else ReservationStatus.CANCELLED
    return _find_by_prefix(STATUSES, words)


@lru_cache(maxsize=256)
def find_booking_source(label: str) -> str | None:
    return _find_by_prefix(BOOKING_SOURCES, list_words(label))


def _find_by_prefix(table: dict[str, Synonym], words: list[str]) -> str | None:
    """Match the most leading `words`, so `Arriving in 3 days` needs no entry of its own."""
    for word_count in range(len(words), 0, -1):
        if synonym := table.get("".join(words[:word_count])):
            return synonym.value
    return None

import re
import unicodedata
from typing import NamedTuple

Cell = str | float
"""Text, or the value of a workbook's number cell. A date cell is its ISO 8601 text."""

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\ufeff]")
MAX_EXCERPT_LENGTH = 60


class Row(NamedTuple):
    number: int
    """One-based, as a spreadsheet program shows it."""
    cells: list[Cell]

    def get_cell(self, column_index: int | None) -> Cell:
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]


def format_text(cell: Cell) -> str:
    """Return `cell` as NFC text with `\\n` line ends, without the NUL that PostgreSQL rejects."""
    if not isinstance(cell, str):
        return f"{cell:.15g}"
    text = cell.replace("\r\n", "\n").replace("\r", "\n").replace("\0", "")
    return unicodedata.normalize("NFC", text).strip()


def format_line(cell: Cell) -> str:
    if cell == "":
        return ""
    return " ".join(CONTROL_CHARACTERS.sub(" ", format_text(cell)).split())


def format_excerpt(cell: Cell) -> str:
    line = format_line(cell)
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"


def list_words(cell: Cell) -> list[str]:
    """Return the words and numbers of `cell` without case, accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", format_text(cell)).casefold()
    return WORD_PATTERN.findall(COMBINING_MARKS.sub("", decomposed_text).replace("ı", "i"))


def normalize_label(cell: Cell) -> str:
    """Return one key for `Check-in`, `CHECK IN:` and `checkIn`."""
    return "".join(list_words(cell))

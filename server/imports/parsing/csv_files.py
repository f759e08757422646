import csv
from collections import Counter
from collections.abc import Iterator
from io import StringIO

from imports.parsing.errors import UnreadableFileError

DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 32_768


def read_csv(content: bytes, encoding: str) -> Iterator[list[str]]:
    try:
        text = content.decode(encoding)
    except UnicodeError as error:
        raise UnreadableFileError(
            "invalid_encoding",
            "Some letters in this file can’t be read. Choose the language it was saved in.",
        ) from error
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(sample, candidate))
    # Without `strict`, an unclosed quote would turn all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            "unreadable_file",
            f"Row {row_number} has a misplaced quotation mark. Remove it and try again.",
        ) from error


def _score_delimiter(sample: str, delimiter: str) -> int:
    """Count the delimiters in the largest group of rows of equal width.

    `csv.Sniffer` fails on title rows and prefers the comma of `240,00` to a semicolon.
    """
    reader = csv.reader(StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    row_counts = Counter(len(cells) for cells in reader if cells)
    return max(((width - 1) * count for width, count in row_counts.items()), default=0)

import re

from imports.parsing.cells import Cell, format_excerpt, list_words, normalize_label
from imports.parsing.currencies import find_currency
from imports.parsing.fields import ColumnMapping
from imports.parsing.producers import Producer
from imports.parsing.synonyms import COLUMNS, HEADER_STOP_WORDS

BRACKETED_TEXT = re.compile(r"[(\[（].*?[)\]）]")


def map_headers(headers: list[Cell]) -> ColumnMapping:
    """Assign each field the column with its best-ranked synonym, then the closest, then first."""
    matches = []
    for column_index, header in enumerate(headers):
        for key_index, key in enumerate(_list_lookup_keys(header)):
            if synonym := COLUMNS.get(key):
                matches.append((synonym.rank, key_index, column_index, synonym.value))
                break
    return {name: column_index for *_, column_index, name in sorted(matches, reverse=True)}


def map_producer_headers(headers: list[Cell], producer: Producer) -> ColumnMapping:
    keys = [normalize_label(header) for header in headers]
    return {
        name: keys.index(key)
        for name, labels in producer.columns.items()
        for key in map(normalize_label, labels)
        if key in keys
    }


def _list_lookup_keys(header: Cell) -> list[str]:
    """Return `header` as it is, then without brackets, then without stop words and currencies."""
    text = format_excerpt(header)
    words = list_words(BRACKETED_TEXT.sub("", text))
    keywords = [word for word in words if word not in HEADER_STOP_WORDS and not find_currency(word)]
    return [normalize_label(text), "".join(words), "".join(keywords)]

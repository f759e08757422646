import re
import tomllib
from pathlib import Path

_DATA = tomllib.loads(Path(__file__).with_name("currencies.toml").read_text(encoding="utf-8"))
ISO_CODES = frozenset(_DATA["iso_codes"].split())
CODES_BY_SYMBOL: dict[str, list[str]] = _DATA["symbols"]
HEADER_TOKEN_PATTERN = re.compile(r"[^\s()\[\]/_,:]+")


def find_currency(text: str) -> str | None:
    """Return an ISO 4217 code, or the symbol itself when several currencies share it."""
    symbol = text.rstrip(".").lower()
    if codes := CODES_BY_SYMBOL.get(symbol):
        return codes[0] if len(codes) == 1 else symbol
    code = symbol.strip("$").upper()
    return code if code in ISO_CODES else None


def find_header_currency(header: str) -> str | None:
    """Find the currency at the end of `Total (€)` or `Price in CHF`."""
    tokens = HEADER_TOKEN_PATTERN.findall(header)
    return find_currency(tokens[-1]) if tokens else None


def list_currency_codes(currency: str) -> list[str]:
    """Return the ISO 4217 codes that a result of `find_currency` can stand for."""
    return CODES_BY_SYMBOL.get(currency, [currency])

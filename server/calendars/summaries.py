"""Interprets an event's SUMMARY: a label, a guest name, or `<label> - <guest name>`.

The labels cover English, German, French, Spanish, Italian, Portuguese, Dutch and Turkish, as
slugs. An unknown label is a reservation, so that its nights are never offered as free.
"""

import re

from django.utils.text import slugify

NAME_SEPARATOR = re.compile(r"\s[-–—]\s")

BLOCK_LABELS = re.compile(
    r"""\b(
        blocked|not-available|unavailable|closed
        |blockiert|geblockt|gesperrt|nicht-verfugbar|geschlossen
        |bloquee?s?|indisponibles?|non-disponibles?
        |bloquead[oa]s?|no-disponibles?|cerrad[oa]
        |bloccat[oae]|non-disponibile|chius[oa]
        |indisponivel|nao-disponivel|fechad[oa]
        |geblokkeerd|niet-beschikbaar|gesloten
        |bloke|engellendi|musait-degil|kapali
    )\b""",
    re.VERBOSE,
)
TENTATIVE_LABELS = re.compile(
    r"""\b(
        tentativ[eoa]|vorlaufige?|provisoire|provisional|provvisori[oa]|provisori[oa]|voorlopige?
        |gecici|option
    )\b""",
    re.VERBOSE,
)
RESERVATION_LABELS = re.compile(
    r"""reserved|reservation|booked|booking|busy
    |reserviert|gebucht|belegt
    |reservee?|occupee?
    |reservad[oa]|reserva|ocupad[oa]
    |prenotat[oa]|riservat[oa]|occupat[oa]
    |gereserveerd|geboekt|bezet
    |rezerve(-edildi)?|dolu|mesgul""",
    re.VERBOSE,
)


def split_summary(summary: str) -> tuple[str, str]:
    """Return the slug of the text before the first dash, and the text after that dash."""
    label, *remainder = NAME_SEPARATOR.split(summary, maxsplit=1)
    # slugify drops the Turkish dotless i, which has no ASCII decomposition.
    return slugify(label.replace("ı", "i")), "".join(remainder)

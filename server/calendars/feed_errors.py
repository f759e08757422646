from django.db import models


class FeedErrorCode(models.TextChoices):
    """Causes of a failed poll. Each label is the message that the owner sees."""

    NON_PUBLIC_ADDRESS = (
        "non_public_address",
        "This address is not on the public internet. Copy it from the platform again.",
    )
    UNREACHABLE = "unreachable", "The platform could not be reached. Stayline keeps trying."
    TIMEOUT = "timeout", "The platform took too long to answer. Stayline keeps trying."
    UNAVAILABLE = "unavailable", "The platform is having trouble. Stayline keeps trying."
    ADDRESS_REJECTED = (
        "address_rejected",
        "The platform does not accept this address. Copy it from the platform again.",
    )
    TOO_LARGE = "too_large", "This calendar is too large: the limit is 5 MB or 5,000 entries."
    NOT_ICALENDAR = (
        "not_icalendar",
        "This address gave a web page, not a calendar. Check that it is the export address.",
    )
    TRUNCATED = "truncated", "Only part of the calendar arrived. Stayline keeps trying."
    MALFORMED = "malformed", "This calendar has an entry that Stayline cannot read."
    LIMIT_EXCEEDED = "limit_exceeded", "Your account has no room for more reservations."
    INTERNAL = "internal", "Stayline could not update this calendar, and keeps trying."


class FeedError(Exception):
    """A failed poll. It carries only `code`, because feed URLs and bodies must not reach logs."""

    def __init__(self, code: FeedErrorCode) -> None:
        super().__init__(code.value)
        self.code = code

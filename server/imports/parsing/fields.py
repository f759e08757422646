from enum import StrEnum


class Field(StrEnum):
    """What a column can hold. The owner can assign each of these to any column."""

    UNIT_NAME = "unitName"
    GUEST_NAME = "guestName"
    GUEST_FIRST_NAME = "guestFirstName"
    GUEST_LAST_NAME = "guestLastName"
    BOOKED_BY = "bookedBy"
    CHECK_IN = "checkIn"
    CHECK_OUT = "checkOut"
    NIGHTS = "nights"
    ADULTS = "adults"
    CHILDREN = "children"
    GUEST_COUNT = "guestCount"
    ROOM_COUNT = "roomCount"
    TOTAL = "total"
    NIGHTLY_FEE = "nightlyFee"
    PAID = "paid"
    CURRENCY = "currency"
    STATUS = "status"
    BOOKING_SOURCE = "bookingSource"
    DESCRIPTION = "description"
    GUEST_PHONE = "guestPhone"
    GUEST_EMAIL = "guestEmail"


class Marker(StrEnum):
    """Columns that are not imported but identify a producer or structure its ledger."""

    BOOKING_NUMBER = "bookingNumber"
    CONFIRMATION_CODE = "confirmationCode"
    ENTRY_TYPE = "entryType"
    INFANTS = "infants"
    LISTING_NUMBER = "listingNumber"


ColumnMapping = dict[str, int]
"""Maps a `Field` or `Marker` to a zero-based column index."""

"""Turns the bytes of an iCalendar feed into events with calendar dates."""

import codecs
import re
from dataclasses import dataclass
from datetime import date, datetime, timedelta, tzinfo

from icalendar import Calendar, Event
from icalendar.timezone import tzp

from calendars.date_ranges import DateRange
from calendars.feed_errors import FeedError, FeedErrorCode
from calendars.publishing import UID_SUFFIX
from calendars.summaries import BLOCK_LABELS, RESERVATION_LABELS, TENTATIVE_LABELS, split_summary
from reservations.models import MAX_DATE, MAX_NIGHT_COUNT, MIN_DATE, BookingSource, Reservation

MAX_EVENT_COUNT = 5_000
MAX_GUEST_NAME_LENGTH = Reservation._meta.get_field("guest_name").max_length

BOOKING_SOURCES_BY_KEYWORD = {
    "airbnb": BookingSource.AIRBNB,
    "booking.com": BookingSource.BOOKING_COM,
    "vrbo": BookingSource.VRBO,
    "homeaway": BookingSource.VRBO,
}


@dataclass(frozen=True)
class FeedEvent:
    uid: str
    dates: DateRange
    guest_name: str = ""
    is_block: bool = False


@dataclass(frozen=True)
class ParsedFeed:
    booking_source: BookingSource
    events: list[FeedEvent]


def detect_booking_source(text: str) -> BookingSource:
    """Return the platform that `text`, a PRODID or a host name, names as a whole word."""
    for keyword, booking_source in BOOKING_SOURCES_BY_KEYWORD.items():
        if re.search(rf"(?<![\w-]){re.escape(keyword)}\b", text, re.IGNORECASE):
            return booking_source
    return BookingSource.OTHER


def parse_feed(body: bytes) -> ParsedFeed:
    """Raise FeedError unless every event is readable: a skipped event would count as cancelled."""
    _check_envelope(body)
    try:
        calendar = Calendar.from_ical(body)
        booking_source = detect_booking_source(str(calendar.get("PRODID", "")))
        time_zone_name = calendar.get("X-WR-TIMEZONE")
        time_zone = tzp.timezone(str(time_zone_name)) if time_zone_name else None
        events = [
            _parse_event(event, booking_source, time_zone)
            for event in calendar.events
            if _get_text(event, "STATUS").upper() != "CANCELLED"
        ]
    # On malformed input icalendar also raises OSError, OverflowError and AttributeError.
    except Exception:
        raise FeedError(FeedErrorCode.MALFORMED) from None
    supported_dates = DateRange(MIN_DATE, MAX_DATE)
    unique_events = dict.fromkeys(events)
    return ParsedFeed(
        booking_source, [event for event in unique_events if supported_dates.contains(event.dates)]
    )


def _check_envelope(body: bytes) -> None:
    content = body.removeprefix(codecs.BOM_UTF8).strip().upper()
    if not content.startswith(b"BEGIN:VCALENDAR"):
        raise FeedError(FeedErrorCode.NOT_ICALENDAR)
    if not content.endswith(b"END:VCALENDAR"):
        raise FeedError(FeedErrorCode.TRUNCATED)
    if content.count(b"BEGIN:VEVENT") > MAX_EVENT_COUNT:
        raise FeedError(FeedErrorCode.TOO_LARGE)


def _parse_event(
    event: Event, booking_source: BookingSource, time_zone: tzinfo | None
) -> FeedEvent:
    uid = _get_text(event, "UID")
    dates = _parse_dates(event, time_zone)
    summary = _get_text(event, "SUMMARY")
    label, guest_name = split_summary(summary)
    is_published_by_stayline = uid.endswith(UID_SUFFIX)
    if is_published_by_stayline or dates.night_count > MAX_NIGHT_COUNT:
        return FeedEvent(uid, dates, is_block=True)
    # Booking.com gives reservations and closures the same summary.
    if booking_source == BookingSource.BOOKING_COM:
        return FeedEvent(uid, dates)
    is_tentative = TENTATIVE_LABELS.search(label) or _get_text(event, "STATUS") == "TENTATIVE"
    if BLOCK_LABELS.search(label) or (booking_source == BookingSource.VRBO and is_tentative):
        return FeedEvent(uid, dates, is_block=True)
    if booking_source == BookingSource.OTHER and not RESERVATION_LABELS.fullmatch(label):
        guest_name = summary
    return FeedEvent(uid, dates, guest_name[:MAX_GUEST_NAME_LENGTH].rstrip())


def _parse_dates(event: Event, time_zone: tzinfo | None) -> DateRange:
    start = event.decoded("DTSTART")
    end = event.decoded("DTEND", None) or start + event.decoded("DURATION", timedelta())
    check_in = _convert_to_date(start, time_zone)
    check_out = _convert_to_date(end, time_zone)
    return DateRange(check_in, max(check_out, check_in + timedelta(days=1)))


def _convert_to_date(value: date | datetime, time_zone: tzinfo | None) -> date:
    if not isinstance(value, datetime):
        return value
    return (value.astimezone(time_zone) if value.tzinfo and time_zone else value).date()


def _get_text(event: Event, property_name: str) -> str:
    """Return the property as one line without NUL characters, which PostgreSQL rejects."""
    return " ".join(str(event.get(property_name, "")).replace("\x00", "").split())

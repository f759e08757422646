"""Renders the nights that a unit holds as an iCalendar file without guest data."""

from collections.abc import Sequence
from datetime import UTC, date, datetime
from typing import NamedTuple
from uuid import UUID

from icalendar import Calendar, Event

from reservations.models import BookingSource

PRODUCT_ID = "-//Stayline//Calendar 1.0//EN"
UID_SUFFIX = "@stayline"
EVENT_SUMMARY = "Stayline (Not available)"


class PublishedEvent(NamedTuple):
    reservation_id: UUID
    check_in: date
    check_out: date
    modified_at: datetime


# Booking.com is reported to reject a calendar without events.
PLACEHOLDER_EVENT = PublishedEvent(
    UUID(int=0), date(2000, 1, 1), date(2000, 1, 2), datetime(2000, 1, 1, tzinfo=UTC)
)


def render_calendar(events: Sequence[PublishedEvent], *, unit_name: str, destination: str) -> bytes:
    if not events and destination == BookingSource.BOOKING_COM:
        events = [PLACEHOLDER_EVENT]
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", PRODUCT_ID)
    calendar.add("CALSCALE", "GREGORIAN")
    calendar.calendar_name = unit_name
    for event in events:
        component = Event()
        component.add("UID", f"{event.reservation_id}{UID_SUFFIX}")
        component.add("DTSTAMP", event.modified_at)
        component.add("DTSTART", event.check_in)
        component.add("DTEND", event.check_out)
        component.add("SUMMARY", EVENT_SUMMARY)
        calendar.add_component(component)
    return bytes(calendar.to_ical())

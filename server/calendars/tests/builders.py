from datetime import date
from pathlib import Path
from uuid import uuid4

from calendars.date_ranges import DateRange
from calendars.matching import StoredReservation
from calendars.parsing import FeedEvent

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"

AIRBNB_PRODUCT_ID = "-//Airbnb Inc//Hosting Calendar 1.0//EN"
BOOKING_COM_PRODUCT_ID = "-//admin.booking.com b.v.//NONSGML v1.0//EN"
VRBO_PRODUCT_ID = "-//HomeAway.com, Inc.//EN"
GOOGLE_PRODUCT_ID = "-//Google Inc//Google Calendar 70.9054//EN"


def read_sample(name):
    return (SAMPLES_DIRECTORY / f"{name}.ics").read_bytes()


def build_dates(check_in, check_out):
    """Takes `MM-DD` dates of 2031."""
    return DateRange(
        date.fromisoformat(f"2031-{check_in}"), date.fromisoformat(f"2031-{check_out}")
    )


def build_event_lines(check_in="06-10", check_out="06-13", uid="uid-1", summary="Reserved"):
    dates = build_dates(check_in, check_out)
    return [
        f"UID:{uid}",
        f"DTSTART;VALUE=DATE:{dates.check_in:%Y%m%d}",
        f"DTEND;VALUE=DATE:{dates.check_out:%Y%m%d}",
        f"SUMMARY:{summary}",
    ]


def build_calendar(*events, product_id=AIRBNB_PRODUCT_ID):
    """Each of `events` is a list of content lines."""
    event_lines = [line for lines in events for line in ["BEGIN:VEVENT", *lines, "END:VEVENT"]]
    lines = ["BEGIN:VCALENDAR", f"PRODID:{product_id}", *event_lines, "END:VCALENDAR", ""]
    return "\r\n".join(lines).encode()


def build_event(check_in, check_out, uid="uid-1", **fields):
    return FeedEvent(uid, build_dates(check_in, check_out), **fields)


def build_stored(check_in, check_out, uid="uid-1", **fields):
    return StoredReservation(id=uuid4(), uid=uid, dates=build_dates(check_in, check_out), **fields)

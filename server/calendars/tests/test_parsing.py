import json

import pytest

from calendars.feed_errors import FeedError
from calendars.parsing import parse_feed
from calendars.tests.builders import (
    BOOKING_COM_PRODUCT_ID,
    GOOGLE_PRODUCT_ID,
    SAMPLES_DIRECTORY,
    VRBO_PRODUCT_ID,
    build_calendar,
    build_dates,
    build_event_lines,
    read_sample,
)


def serialize_result(body):
    try:
        events = parse_feed(body).events
    except FeedError as error:
        return {"error": error.code}
    return {"events": [serialize_event(event) for event in events]}


def serialize_event(event):
    return {
        "uid": event.uid,
        "kind": "block" if event.is_block else "stay",
        "checkIn": event.dates.check_in.isoformat(),
        "checkOut": event.dates.check_out.isoformat(),
        "guestName": event.guest_name or None,
    }


def parse_event(lines, product_id=GOOGLE_PRODUCT_ID):
    [event] = parse_feed(build_calendar(lines, product_id=product_id)).events
    return event


@pytest.mark.parametrize(
    "path", sorted(SAMPLES_DIRECTORY.glob("*.ics")), ids=lambda path: path.stem
)
def test_sample_gives_its_expected_result(path):
    expected_result = json.loads(path.with_suffix(".expected.json").read_bytes())

    assert serialize_result(path.read_bytes()) == expected_result


@pytest.mark.parametrize(
    ("sample_name", "expected_source"),
    [
        ("airbnb-poll-1-baseline", "airbnb"),
        ("booking-empty", "bookingCom"),
        ("vrbo-english", "vrbo"),
        ("google-all-day-utc-and-alarm", "other"),
    ],
)
def test_product_id_gives_the_booking_source(sample_name, expected_source):
    assert parse_feed(read_sample(sample_name)).booking_source == expected_source


@pytest.mark.parametrize(
    ("lines", "expected_check_out"),
    [
        (["DTSTART:20310610", "DTEND:20310613"], "06-13"),
        (["DTSTART;VALUE=DATE:20310610", "DURATION:P1W"], "06-17"),
        (["DTSTART;VALUE=DATE:20310610"], "06-11"),
        (["DTSTART;VALUE=DATE:20310610", "DTEND;VALUE=DATE:20310610"], "06-11"),
        (["DTSTART:20310610T230000", "DTEND:20310612T100000"], "06-12"),
        (["DTSTART;TZID=Pacific/Auckland:20310610T010000", "DURATION:PT50H"], "06-12"),
        (["DTSTART;VALUE=DATE:20310610", "DTEND:20310612T100000Z"], "06-12"),
    ],
)
def test_date_forms_give_calendar_dates(lines, expected_check_out):
    assert parse_event(lines).dates == build_dates("06-10", expected_check_out)


@pytest.mark.parametrize(
    ("summary", "expected_name"),
    [
        ("Reserved", ""),
        ("Réservée - M & Mme", "M & Mme"),
        ("Reserviert – Jörg", "Jörg"),
        ("Rezerve edildi - Işık", "Işık"),
        ("Prenotato - Anna - Maria", "Anna - Maria"),
        ("Reservado - Luis Cerrado", "Luis Cerrado"),
        ("Varattu - Aino", "Aino"),
    ],
)
def test_vrbo_name_follows_the_dash(summary, expected_name):
    event = parse_event(build_event_lines(summary=summary), VRBO_PRODUCT_ID)

    assert (event.is_block, event.guest_name) == (False, expected_name)


@pytest.mark.parametrize(
    "summary",
    [
        *["Nicht verfügbar", "Indisponible", "Bloqué", "Bloqueado", "Bloccato", "Indisponível"],
        *["Geblokkeerd", "Kapalı", "Müsait değil", "Tentative - Ken", "Vorläufig - Ken"],
    ],
)
def test_vrbo_blocks_and_tentative_holds_are_blocks(summary):
    assert parse_event(build_event_lines(summary=summary), VRBO_PRODUCT_ID).is_block is True


@pytest.mark.parametrize(
    ("summary", "expected_name"),
    [
        ("Busy", ""),
        ("Booked - Ken", "Ken"),
        ("Anna Block - late arrival", "Anna Block - late arrival"),
        ("Ana\\nSilva", "Ana Silva"),
        ("x" * 121, "x" * 120),
    ],
)
def test_other_producers_summary_is_the_guest_name(summary, expected_name):
    assert parse_event(build_event_lines(summary=summary)).guest_name == expected_name


@pytest.mark.parametrize(("night_count", "is_block"), [(365, False), (366, True)])
def test_event_over_365_nights_is_a_block(night_count, is_block):
    lines = ["DTSTART:20310610", f"DURATION:P{night_count}D", "SUMMARY:CLOSED - Not available"]

    assert parse_event(lines, BOOKING_COM_PRODUCT_ID).is_block is is_block


def test_echoed_stayline_event_is_a_block():
    event = parse_event(build_event_lines(uid="1@stayline"), BOOKING_COM_PRODUCT_ID)

    assert event.is_block is True


@pytest.mark.parametrize(
    "lines", [[*build_event_lines(), "STATUS:CANCELLED"], ["DTSTART;VALUE=DATE:19540301"]]
)
def test_cancelled_and_out_of_range_events_are_omitted(lines):
    assert parse_feed(build_calendar(lines)).events == []


def test_repeated_event_counts_once():
    assert len(parse_feed(build_calendar(build_event_lines(), build_event_lines())).events) == 1


def test_byte_order_mark_and_bare_line_feeds_are_accepted():
    body = b"\xef\xbb\xbf" + build_calendar(build_event_lines()).replace(b"\r\n", b"\n")

    assert parse_feed(body).events[0].dates == build_dates("06-10", "06-13")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (b"", "not_icalendar"),
        (b'{"error": "BEGIN:VCALENDAR expected"}', "not_icalendar"),
        (build_calendar(["SUMMARY:Reserved"]), "malformed"),
        (build_calendar(["DTSTART:20310610", "DTEND:soon"]), "malformed"),
        (build_calendar(["DTSTART;TZID=Europe:20310610T100000"]), "malformed"),
        (build_calendar(build_event_lines()).replace(b"END:VEVENT\r\n", b""), "malformed"),
        (build_calendar(*[build_event_lines()] * 5_001), "too_large"),
    ],
    ids=["empty", "json", "no start", "bad end", "bad time zone", "unclosed event", "event count"],
)
def test_invalid_body_gives_an_error_code(body, expected_code):
    assert serialize_result(body) == {"error": expected_code}

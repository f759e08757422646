import logging
from datetime import date

import pytest
from django.utils import timezone
from icalendar import Calendar

from calendars.tests.factories import CalendarFeedFactory
from reservations.tests.factories import ReservationFactory


@pytest.fixture
def publish_calendar(api_client, unit):
    def get_url(destination="airbnb"):
        return api_client.put(f"/units/{unit.id}/published-calendars/{destination}").json()["url"]

    return get_url


def list_check_ins(response):
    return [event.start.isoformat() for event in Calendar.from_ical(response.content).events]


def test_event_has_only_dates_and_a_stable_uid(client, unit, publish_calendar):
    reservation = ReservationFactory(unit=unit, guest_phone="555", description="Late arrival")

    response = client.get(publish_calendar(), headers={"Accept": "text/calendar"})

    assert response["Content-Type"] == "text/calendar; charset=utf-8"
    assert response.content.decode().partition("BEGIN:VEVENT\r\n")[2].splitlines() == [
        "SUMMARY:Stayline (Not available)",
        "DTSTART;VALUE=DATE:20310610",
        "DTEND;VALUE=DATE:20310613",
        f"DTSTAMP:{reservation.synced_at:%Y%m%dT%H%M%SZ}",
        f"UID:{reservation.id}@stayline",
        "END:VEVENT",
        "END:VCALENDAR",
    ]


def test_calendar_lists_the_reservations_that_hold_nights(client, unit, publish_calendar):
    ReservationFactory(unit=unit, check_in=date(2031, 1, 1), status="tentative")
    ReservationFactory(unit=unit, check_in=date(2031, 5, 1), status="blocked")
    ReservationFactory(unit=unit, check_in=date(2031, 6, 1), status="cancelled")
    ReservationFactory(unit=unit, check_in=date(2031, 7, 1), deleted_at=timezone.now())
    ReservationFactory(unit__owner=unit.owner, check_in=date(2031, 8, 1))

    assert list_check_ins(client.get(publish_calendar())) == ["2031-01-01", "2031-05-01"]


def test_calendar_omits_only_this_units_feed_from_the_destination(client, unit, publish_calendar):
    feeds = [
        CalendarFeedFactory(unit=unit, booking_source="airbnb"),
        CalendarFeedFactory(unit=unit, booking_source="vrbo"),
        CalendarFeedFactory(unit__owner=unit.owner, booking_source="airbnb"),
    ]
    for month, feed_id in enumerate([*(feed.id for feed in feeds), None], start=4):
        ReservationFactory(unit=unit, check_in=date(2031, month, 1), calendar_feed_id=feed_id)

    response = client.get(publish_calendar("airbnb"))

    assert list_check_ins(response) == ["2031-05-01", "2031-06-01", "2031-07-01"]


@pytest.mark.parametrize(
    ("destination", "expected_check_ins"), [("airbnb", []), ("bookingCom", ["2000-01-01"])]
)
def test_only_booking_com_gets_a_placeholder(
    client, publish_calendar, destination, expected_check_ins
):
    assert list_check_ins(client.get(publish_calendar(destination))) == expected_check_ins


def test_each_destination_keeps_its_own_url(publish_calendar):
    assert publish_calendar("airbnb") == publish_calendar("airbnb") != publish_calendar("vrbo")


def test_revoked_url_stays_invalid(client, api_client, unit, publish_calendar):
    revoked_url = publish_calendar()
    api_client.delete(f"/units/{unit.id}/published-calendars/airbnb")

    new_url = publish_calendar()

    assert (client.get(revoked_url).status_code, client.get(new_url).status_code) == (404, 200)


def test_deleting_the_unit_revokes_its_urls(client, api_client, unit, publish_calendar):
    url = publish_calendar()

    api_client.delete(f"/units/{unit.id}")

    assert client.get(url).status_code == 404


def test_request_time_is_reported_to_the_owner(client, api_client, unit, publish_calendar):
    client.get(publish_calendar())

    [calendar] = api_client.get(f"/units/{unit.id}/calendars").json()["publishedCalendars"]

    assert calendar["lastRequestedAt"].startswith("2031-03-10T09:")


def test_unknown_destination_is_rejected(api_client, unit):
    assert api_client.put(f"/units/{unit.id}/published-calendars/direct").status_code == 422


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_other_owner_cannot_publish_or_revoke(other_api_client, unit, method):
    response = other_api_client.generic(method, f"/units/{unit.id}/published-calendars/airbnb")

    assert response.json()["code"] == "unit_not_found"


def test_django_request_log_omits_the_token(client, publish_calendar, caplog):
    client.post(publish_calendar())

    assert caplog.messages == ["Method Not Allowed (POST): /calendars/[redacted].ics"]


def test_access_log_omits_the_token(caplog):
    logging.getLogger("uvicorn.access").warning("%s %s %d", "GET", "/calendars/a-B_1.ics", 200)

    assert caplog.messages == ["GET /calendars/[redacted].ics 200"]

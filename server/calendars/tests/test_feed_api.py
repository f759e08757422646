from uuid import uuid4

import pytest

from accounts.tests.factories import PASSWORD
from calendars.models import CalendarFeed, FeedLink
from calendars.tests.builders import (
    AIRBNB_PRODUCT_ID,
    BOOKING_COM_PRODUCT_ID,
    GOOGLE_PRODUCT_ID,
    build_calendar,
    build_event_lines,
    read_sample,
)
from calendars.tests.factories import (
    CalendarFeedFactory,
    edit_reservation,
    get_feed_reservation,
    poll_all_feeds,
    put_feed,
    summarize_reservations,
)
from units.tests.factories import UnitFactory

# Commit hooks run only inside `django_capture_on_commit_callbacks`, so this is never resolved.
URL = "https://www.airbnb.test/calendar.ics?s=secret"


def test_put_returns_the_feed_without_its_url(api_client, unit):
    response = put_feed(api_client, unit, URL)

    expected_fields = {"host": "www.airbnb.test", "bookingSource": "airbnb", "isRefreshing": True}
    assert response.status_code == 201
    assert response.json().items() >= expected_fields.items()
    assert b"secret" not in response.content + api_client.get("/sync").content


def test_put_polls_the_feed(api_client, unit, feed_server, django_capture_on_commit_callbacks):
    feed_server.set_response(build_calendar(build_event_lines()))

    with django_capture_on_commit_callbacks(execute=True):
        put_feed(api_client, unit, feed_server.get_url())

    assert summarize_reservations() == ["06-10 06-13 confirmed"]


def test_refresh_polls_the_feed(api_client, feed, feed_server, django_capture_on_commit_callbacks):
    feed_server.set_response(build_calendar())

    with django_capture_on_commit_callbacks(execute=True):
        response = api_client.post(f"/calendar-feeds/{feed.id}/refresh")

    [stored] = api_client.get(f"/units/{feed.unit_id}/calendars").json()["calendarFeeds"]
    assert (response.status_code, response.json()["isRefreshing"]) == (202, True)
    assert (stored["lastSuccessAt"][:10], stored["isRefreshing"]) == ("2031-03-10", False)


def test_webcal_url_is_requested_over_https(api_client, unit):
    put_feed(api_client, unit, " webcal://calendar.test/a.ics?s=1 ")

    assert CalendarFeed.objects.get().url == "https://calendar.test/a.ics?s=1"


@pytest.mark.parametrize(
    "url",
    [
        *["", "my calendar", "https://", "https://a b.test/", "https://[x", "https://a.test:x/"],
        *["ftp://calendar.test/a.ics", "file:///calendar.ics", "https://calendar.test/\x00"],
        *["http://127.0.0.1/a.ics", "http://[::1]/a.ics", "http://localhost/a.ics"],
        pytest.param(f"https://calendar.test/{'x' * 2_000}", id="too long"),
    ],
)
def test_put_rejects_an_invalid_url(api_client, unit, url):
    response = put_feed(api_client, unit, url)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["url"])


def test_put_rejects_a_published_url(api_client, unit):
    url = api_client.put(f"/units/{unit.id}/published-calendars/airbnb").json()["url"]

    assert put_feed(api_client, unit, url).json()["fields"] == {
        "url": "This is Stayline’s own address. Paste the platform’s here."
    }


def test_put_is_idempotent(api_client, unit):
    feed_id = put_feed(api_client, unit, URL).json()["id"]

    assert put_feed(api_client, unit, URL, feed_id).status_code == 200


def test_put_rejects_a_second_feed_with_the_same_url(api_client, unit):
    put_feed(api_client, unit, URL)

    assert put_feed(api_client, unit, URL).json()["code"] == "duplicate_calendar_feed"


def test_put_rejects_a_change_of_unit(api_client, owner, feed):
    response = put_feed(api_client, UnitFactory(owner=owner), URL, feed.id)

    assert list(response.json()["fields"]) == ["unitId"]


def test_put_rejects_an_eleventh_feed(api_client, unit):
    CalendarFeedFactory.create_batch(10, unit=unit)

    assert put_feed(api_client, unit, URL).json()["code"] == "limit_exceeded"


def test_other_owner_cannot_add_a_feed_to_the_unit(other_api_client, unit):
    assert put_feed(other_api_client, unit, URL).json()["code"] == "unit_not_found"


def test_other_owner_cannot_list_the_calendars_of_the_unit(other_api_client, unit):
    assert other_api_client.get(f"/units/{unit.id}/calendars").json()["code"] == "unit_not_found"


def test_other_owner_cannot_replace_the_feed(other_api_client, unit, feed):
    assert put_feed(other_api_client, unit, URL, feed.id).status_code == 404


def test_other_owner_cannot_refresh_the_feed(other_api_client, feed):
    assert other_api_client.post(f"/calendar-feeds/{feed.id}/refresh").status_code == 404


def test_other_owner_cannot_delete_the_feed(other_api_client, feed, poll_events):
    poll_events(build_event_lines())

    response = other_api_client.delete(f"/calendar-feeds/{feed.id}?deleteUpcoming=true")

    assert (response.status_code, summarize_reservations()) == (404, ["06-10 06-13 confirmed"])


def test_other_owner_does_not_pull_the_feed(other_api_client, feed):
    assert other_api_client.get("/sync").json()["calendarFeeds"] == []


def test_delete_returns_204_for_an_unknown_id(api_client):
    assert api_client.delete(f"/calendar-feeds/{uuid4()}").status_code == 204


def test_delete_erases_the_url(api_client, feed):
    api_client.delete(f"/calendar-feeds/{feed.id}")

    assert CalendarFeed.objects.get().url == ""


def test_delete_hands_the_reservations_to_the_owner(api_client, feed, poll_events):
    poll_events(build_event_lines())
    api_client.delete(f"/calendar-feeds/{feed.id}")

    stored = edit_reservation(api_client, get_feed_reservation(), checkOut="2031-06-15").json()

    assert (stored["guestName"], stored["checkOut"]) == ("Airbnb guest", "2031-06-15")


def test_delete_upcoming_keeps_reservations_that_have_begun(api_client, feed, poll_body):
    poll_body(read_sample("airbnb-poll-1-baseline"))

    api_client.delete(f"/calendar-feeds/{feed.id}?deleteUpcoming=true")

    assert summarize_reservations() == ["03-05 03-09 confirmed", "03-09 03-14 confirmed"]


@pytest.mark.parametrize("query", ["", "?deleteUpcoming=true"])
@pytest.mark.parametrize(
    ("sample_name", "expected_count"),
    [
        ("airbnb-poll-1-baseline", 5),
        ("booking-poll-1-baseline", 5),
        ("google-all-day-utc-and-alarm", 3),
    ],
)
def test_adding_a_deleted_feed_again_creates_no_duplicates(
    api_client, unit, feed, poll_body, sample_name, expected_count, query
):
    poll_body(read_sample(sample_name))
    api_client.delete(f"/calendar-feeds/{feed.id}{query}")

    put_feed(api_client, unit, feed.url)
    poll_all_feeds()

    assert len(summarize_reservations()) == expected_count


def test_new_feed_adopts_a_reservation_that_moved_to_another_unit(
    api_client, unit, feed, poll_events
):
    poll_events(build_event_lines())
    edit_reservation(api_client, get_feed_reservation(), unitId=UnitFactory(owner=unit.owner).id)
    api_client.delete(f"/calendar-feeds/{feed.id}")

    new_feed_id = put_feed(api_client, unit, feed.url).json()["id"]
    poll_all_feeds()

    assert str(get_feed_reservation().calendar_feed_id) == new_feed_id


@pytest.mark.parametrize(
    "product_id", [AIRBNB_PRODUCT_ID, BOOKING_COM_PRODUCT_ID, GOOGLE_PRODUCT_ID]
)
def test_new_feed_imports_an_event_with_the_dates_of_a_deleted_reservation(
    api_client, unit, feed, poll_events, product_id
):
    poll_events(build_event_lines(uid="first"), product_id=product_id)
    api_client.delete(f"/calendar-feeds/{feed.id}")
    api_client.delete(f"/reservations/{get_feed_reservation().id}")
    put_feed(api_client, unit, feed.url)

    poll_events(build_event_lines(uid="second"), product_id=product_id)

    assert summarize_reservations() == ["06-10 06-13 confirmed"]


def test_deleting_the_unit_deletes_its_feeds(api_client, unit, feed):
    api_client.delete(f"/units/{unit.id}")

    [stored] = api_client.get("/sync").json()["calendarFeeds"]
    assert stored["deletedAt"] is not None


def test_deleting_the_account_removes_feeds_and_links(api_client, poll_events):
    poll_events(build_event_lines())

    api_client.post("/auth/account-deletion", {"password": PASSWORD})

    assert (CalendarFeed.objects.count(), FeedLink.objects.count()) == (0, 0)

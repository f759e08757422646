from datetime import timedelta

import pytest
from django.utils import timezone

from calendars.tests.builders import (
    BOOKING_COM_PRODUCT_ID,
    VRBO_PRODUCT_ID,
    build_calendar,
    build_event_lines,
    read_sample,
)
from calendars.tests.factories import (
    CalendarFeedFactory,
    edit_reservation,
    get_feed_reservation,
    summarize_reservations,
)
from reservations.models import Reservation
from reservations.tests.factories import ReservationFactory
from units.tests.factories import UnitFactory


@pytest.mark.parametrize(("poll_count", "absent_status"), [(1, "confirmed"), (2, "cancelled")])
def test_airbnb_samples_give_the_expected_reservations(
    poll_body, time_machine, poll_count, absent_status
):
    poll_body(read_sample("airbnb-poll-1-baseline"))
    time_machine.shift(timedelta(days=1))

    for _ in range(poll_count):
        poll_body(read_sample("airbnb-poll-2-moved-cancelled-expired"))

    assert summarize_reservations() == [
        "03-05 03-09 confirmed",
        "03-09 03-14 confirmed",
        "03-14 03-17 confirmed",
        f"04-02 04-05 {absent_status}",
        "06-23 06-27 confirmed",
    ]


def test_booking_com_samples_give_the_expected_reservations(poll_body, time_machine):
    poll_body(read_sample("booking-poll-1-baseline"))
    poll_body(read_sample("booking-empty"))
    time_machine.shift(timedelta(days=1))

    poll_body(read_sample("booking-poll-2-start-advanced-and-merged"))
    poll_body(read_sample("booking-poll-2-start-advanced-and-merged"))

    assert summarize_reservations() == [
        "03-10 03-14 confirmed",
        "04-07 04-09 confirmed",
        "04-09 04-12 confirmed",
        "04-12 04-15 confirmed",
        "05-02 05-04 confirmed",
        "05-04 05-07 confirmed",
    ]


def test_pull_lists_the_reservation_without_a_price(api_client, feed, poll_events):
    poll_events(build_event_lines(summary="Reserved - Marta"), product_id=VRBO_PRODUCT_ID)

    [reservation] = api_client.get("/sync").json()["reservations"]

    expected_fields = {"guestName": "Marta", "bookingSource": "vrbo", "nights": 3, "total": "0.00"}
    assert reservation.items() >= {**expected_fields, "calendarFeedId": str(feed.id)}.items()


@pytest.mark.parametrize(
    "replacement",
    [(b"T160000Z", b"T160500Z"), (b"20311205", b"20311206")],
    ids=["timestamp", "block"],
)
def test_unchanged_reservations_do_not_advance_the_cursor(api_client, poll_body, replacement):
    poll_body(read_sample("airbnb-poll-1-baseline"))
    cursor = api_client.get("/sync").json()["cursor"]

    poll_body(read_sample("airbnb-poll-1-baseline").replace(*replacement))

    assert api_client.get("/sync").json()["cursor"] == cursor


@pytest.mark.parametrize("sample_name", ["error-html-page", "error-truncated"])
def test_invalid_poll_does_not_confirm_an_absence(poll_body, poll_events, sample_name):
    poll_events(build_event_lines())
    poll_events()

    poll_body(read_sample(sample_name))

    assert summarize_reservations() == ["06-10 06-13 confirmed"]


def test_absences_must_be_successive(poll_events):
    for _ in range(2):
        poll_events(build_event_lines())
        poll_events()

    assert summarize_reservations() == ["06-10 06-13 confirmed"]


def test_unchanged_etag_still_confirms_an_absence(poll_body, poll_events):
    poll_events(build_event_lines())

    poll_body(build_calendar(), headers={"ETag": '"empty"'})
    poll_body(build_calendar(), headers={"ETag": '"empty"'})

    assert summarize_reservations() == ["06-10 06-13 cancelled"]


def test_offline_edit_applies_after_the_feed_moved_the_dates(api_client, poll_events):
    poll_events(build_event_lines())
    offline_copy, edit_time = get_feed_reservation(), timezone.now()
    poll_events(build_event_lines("06-09", "06-13"))

    stored = edit_reservation(
        api_client, offline_copy, guestName="Ken", nightlyFee="50.00", updatedAt=edit_time
    ).json()

    assert (stored["guestName"], stored["checkIn"], stored["total"]) == (
        "Ken",
        "2031-06-09",
        "200.00",
    )


def test_owner_edits_survive_a_change_of_dates(api_client, owner, poll_events):
    poll_events(build_event_lines())
    loft = UnitFactory(owner=owner)
    edit_reservation(
        api_client, get_feed_reservation(), guestName="Ken", nightlyFee="50.00", unitId=loft.id
    )

    poll_events(build_event_lines("06-10", "06-12"))

    reservation = get_feed_reservation()
    assert (reservation.guest_name, reservation.total, reservation.unit) == ("Ken", 100, loft)


def test_block_stays_a_block_through_a_cancellation_and_a_return(api_client, poll_events):
    poll_events(build_event_lines(), product_id=BOOKING_COM_PRODUCT_ID)
    edit_reservation(api_client, get_feed_reservation(), status="blocked")
    poll_events(product_id=BOOKING_COM_PRODUCT_ID)
    poll_events(product_id=BOOKING_COM_PRODUCT_ID)
    assert summarize_reservations() == ["06-10 06-13 cancelled"]

    poll_events(build_event_lines(), product_id=BOOKING_COM_PRODUCT_ID)

    assert summarize_reservations() == ["06-10 06-13 blocked"]


def test_two_reservations_can_exchange_their_dates(poll_events):
    poll_events(build_event_lines("06-10", "06-13", "a"), build_event_lines("06-13", "06-15", "b"))

    poll_events(build_event_lines("06-12", "06-15", "a"), build_event_lines("06-10", "06-12", "b"))

    assert summarize_reservations() == ["06-10 06-12 confirmed", "06-12 06-15 confirmed"]


def test_one_uid_on_two_listings_gives_two_reservations(owner, feed, poll_events):
    CalendarFeedFactory(unit__owner=owner, url=feed.url)

    poll_events(build_event_lines())

    assert summarize_reservations() == ["06-10 06-13 confirmed", "06-10 06-13 confirmed"]


def test_imported_reservation_is_adopted(unit, feed, poll_events):
    ReservationFactory(unit=unit, booking_source="airbnb")

    poll_events(build_event_lines())

    reservation = Reservation.objects.get()
    assert (reservation.guest_name, reservation.calendar_feed_id) == ("Marta", feed.id)


def test_deleted_reservation_is_not_imported_again(api_client, poll_events):
    poll_events(build_event_lines())
    api_client.delete(f"/reservations/{get_feed_reservation().id}")

    poll_events(build_event_lines())

    assert summarize_reservations() == []


def test_deleted_reservation_returns_with_new_nights(api_client, poll_events):
    poll_events(build_event_lines())
    api_client.delete(f"/reservations/{get_feed_reservation().id}")

    poll_events(build_event_lines("06-10", "06-14"))

    assert summarize_reservations() == ["06-10 06-14 confirmed"]


def test_another_platforms_calendar_cancels_nothing(poll_events):
    poll_events(build_event_lines())

    poll_events(product_id=VRBO_PRODUCT_ID)
    poll_events(product_id=VRBO_PRODUCT_ID)

    assert summarize_reservations() == ["06-10 06-13 confirmed"]


def test_reservation_limit_fails_the_poll(feed, poll_events, monkeypatch):
    monkeypatch.setattr("reservations.services.MAX_RESERVATION_COUNT", 0)

    poll_events(build_event_lines())

    assert feed.error_message == "Your account has no room for more reservations."

from datetime import date

import pytest

from calendars.tests.builders import build_calendar, build_event_lines
from calendars.tests.factories import (
    edit_reservation,
    get_feed_reservation,
    put_feed,
    summarize_reservations,
)
from reservations.models import Reservation
from reservations.tests.factories import ReservationFactory, put_reservation
from units.tests.factories import UnitFactory

OVERLAPPING_EVENT = build_event_lines("06-12", "06-15")


@pytest.fixture
def direct_reservation(unit):
    return ReservationFactory(unit=unit, guest_name="Marta & Co")


@pytest.fixture
def conflicting_reservation(direct_reservation, poll_events):
    poll_events(OVERLAPPING_EVENT)
    return get_feed_reservation()


@pytest.fixture
def duplicate_body(direct_reservation, conflicting_reservation):
    return {"reservationId": conflicting_reservation.id, "originalId": direct_reservation.id}


def test_overlapping_event_is_stored_with_a_flag(conflicting_reservation):
    assert conflicting_reservation.has_conflict is True


def test_flagged_reservation_holds_its_nights(api_client, unit, conflicting_reservation):
    response = put_reservation(api_client, unit, checkIn="2031-06-14", checkOut="2031-06-16")

    assert response.status_code == 409


def test_conflict_sends_one_mail(conflicting_reservation, poll_events, mailoutbox):
    poll_events(OVERLAPPING_EVENT)
    poll_events(build_event_lines("06-12", "06-16"))

    [message] = mailoutbox
    assert (message.to, message.subject) == (["ana@example.com"], "Double booking in Garden Room")
    assert (
        "Garden Room: Airbnb guest (12 – 15 Jun 2031)\n"
        "  overlaps with Marta & Co (10 – 13 Jun 2031)"
    ) in message.body


def test_past_conflict_sends_no_mail(unit, poll_events, mailoutbox):
    ReservationFactory(unit=unit, check_in=date(2031, 3, 1))

    poll_events(build_event_lines("03-01", "03-03"))

    assert mailoutbox == []


def test_replacement_reservation_on_the_same_platform_is_no_conflict(poll_events):
    poll_events(build_event_lines(uid="first"))

    poll_events(build_event_lines(uid="second"))

    assert summarize_reservations() == ["06-10 06-13 cancelled", "06-10 06-13 confirmed"]
    assert not Reservation.objects.filter(has_conflict=True).exists()


def test_flag_clears_when_the_feed_moves_the_dates(conflicting_reservation, poll_events):
    poll_events(build_event_lines("06-13", "06-15"))

    assert get_feed_reservation().has_conflict is False


def test_flag_clears_when_the_owner_cancels(
    api_client, direct_reservation, conflicting_reservation
):
    edit_reservation(api_client, direct_reservation, status="cancelled")

    assert get_feed_reservation().has_conflict is False


def test_flag_clears_in_another_unit(api_client, owner, conflicting_reservation, poll_events):
    edit_reservation(api_client, conflicting_reservation, unitId=UnitFactory(owner=owner).id)

    poll_events(OVERLAPPING_EVENT)

    assert get_feed_reservation().has_conflict is False


def test_duplicate_is_remembered(api_client, duplicate_body, poll_events):
    api_client.post("/reservation-duplicates", duplicate_body)

    poll_events(OVERLAPPING_EVENT)

    assert summarize_reservations() == ["06-10 06-13 confirmed"]


def test_duplicate_is_remembered_by_a_new_feed(api_client, feed, duplicate_body, poll_events):
    api_client.post("/reservation-duplicates", duplicate_body)
    api_client.delete(f"/calendar-feeds/{feed.id}")
    put_feed(api_client, feed.unit, feed.url)

    poll_events(OVERLAPPING_EVENT)

    assert summarize_reservations() == ["06-10 06-13 confirmed"]


def test_duplicate_request_is_idempotent(api_client, duplicate_body):
    api_client.post("/reservation-duplicates", duplicate_body)

    assert api_client.post("/reservation-duplicates", duplicate_body).status_code == 204


def test_duplicate_returns_when_its_original_is_deleted(
    api_client, direct_reservation, duplicate_body, poll_body
):
    poll_body(build_calendar(OVERLAPPING_EVENT), headers={"ETag": '"v1"'})
    api_client.post("/reservation-duplicates", duplicate_body)
    api_client.delete(f"/reservations/{direct_reservation.id}")

    poll_body(build_calendar(OVERLAPPING_EVENT), headers={"ETag": '"v1"'})

    assert summarize_reservations() == ["06-12 06-15 confirmed"]


def test_duplicate_request_returns_409_after_the_overlap_ended(
    api_client, direct_reservation, duplicate_body
):
    api_client.delete(f"/reservations/{direct_reservation.id}")

    response = api_client.post("/reservation-duplicates", duplicate_body)

    assert (response.status_code, response.json()["code"]) == (409, "conflict_ended")


def test_other_owner_cannot_mark_a_duplicate(other_api_client, duplicate_body):
    response = other_api_client.post("/reservation-duplicates", duplicate_body)

    assert response.json()["code"] == "reservation_not_found"
    assert get_feed_reservation().deleted_at is None

from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from imports.tests.factories import build_new_unit, build_row, post_import, pull_active_records
from reservations.models import Reservation
from reservations.tests.factories import ReservationFactory, put_reservation
from units.models import Unit


@pytest.fixture
def import_url(api_client):
    new_unit = build_new_unit()
    response = post_import(api_client, [build_row(new_unit["id"], paid="50.00")], units=[new_unit])
    return f"/imports/{response.json()['id']}"


def test_undo_deletes_everything_that_the_import_added(api_client, import_url):
    response = api_client.delete(import_url)

    assert response.status_code == 204
    for key in ("units", "reservations", "payments"):
        assert pull_active_records(api_client, key) == []
    assert api_client.get("/imports").json() == []


def test_undo_keeps_a_later_reservation_and_its_unit(api_client, import_url):
    ReservationFactory(unit=Unit.objects.get(), guest_name="Ken", check_in=date(2031, 7, 1))

    api_client.delete(import_url)

    [reservation] = pull_active_records(api_client, "reservations")
    [unit] = pull_active_records(api_client, "units")
    assert (reservation["guestName"], unit["name"]) == ("Ken", "Loft")


def test_undo_keeps_a_unit_that_existed_before(api_client, unit):
    batch_id = post_import(api_client, [build_row(unit.id)]).json()["id"]

    api_client.delete(f"/imports/{batch_id}")

    assert len(pull_active_records(api_client, "units")) == 1


def test_undo_keeps_a_reservation_that_a_calendar_feed_adopted(api_client, import_url):
    Reservation.objects.update(calendar_feed_id=uuid4())

    api_client.delete(import_url)

    assert len(pull_active_records(api_client, "reservations")) == 1


def test_undo_ends_a_conflict_with_an_imported_reservation(api_client, import_url):
    ReservationFactory(unit=Unit.objects.get(), has_conflict=True)

    api_client.delete(import_url)

    [reservation] = pull_active_records(api_client, "reservations")
    assert reservation["hasConflict"] is False


def test_undo_is_later_than_an_edit_from_a_fast_clock(api_client, import_url):
    Reservation.objects.update(updated_at=datetime(2100, 1, 1, tzinfo=UTC))

    api_client.delete(import_url)

    [tombstone] = api_client.get("/sync").json()["reservations"]
    assert tombstone["updatedAt"] == "2100-01-01T00:00:00.001Z"


def test_repeated_undo_keeps_a_restored_reservation(api_client, import_url, unit):
    api_client.delete(import_url)
    put_reservation(api_client, unit, Reservation.objects.get().id, updatedAt="2100-01-01T00:00Z")

    response = api_client.delete(import_url)

    assert response.status_code == 204
    assert len(pull_active_records(api_client, "reservations")) == 1


def test_file_can_be_imported_again_after_undo(api_client, import_url):
    api_client.delete(import_url)
    new_unit = build_new_unit()

    response = post_import(api_client, [build_row(new_unit["id"])], units=[new_unit])

    assert response.json()["reservationCount"] == 1


def test_undo_of_another_owners_import_returns_404(api_client, other_api_client, import_url):
    assert other_api_client.delete(import_url).status_code == 404
    assert len(pull_active_records(api_client, "reservations")) == 1


def test_undo_of_unknown_id_returns_204(api_client):
    assert api_client.delete(f"/imports/{uuid4()}").status_code == 204

from datetime import timedelta

import pytest

from accounts.tests.factories import create_api_client
from reservations.tasks import erase_expired_guest_data
from reservations.tests.factories import ReservationFactory


@pytest.fixture
def reservation(unit):
    return ReservationFactory(
        unit=unit, guest_phone="555", guest_email="marta@example.com", description="Needs a cot"
    )


@pytest.fixture
def tombstone(api_client, reservation):
    """Deleted just now, by a device whose clock is years behind."""
    return api_client.delete(
        f"/reservations/{reservation.id}?updatedAt=2021-01-01T00:00:00Z"
    ).json()


def pull_erased_records(owner):
    api_client = create_api_client(owner)
    cursor = api_client.get("/sync").json()["cursor"]
    erase_expired_guest_data.delay()
    return api_client.get("/sync", {"since": cursor}).json()["reservations"]


def test_only_guest_data_is_erased_after_30_days(owner, tombstone, advance_clock):
    advance_clock(timedelta(days=31))

    assert pull_erased_records(owner) == [
        tombstone | {"guestName": "", "guestPhone": "", "guestEmail": "", "description": ""}
    ]


def test_tombstone_is_kept_for_30_days_after_the_deletion_arrived(owner, tombstone, advance_clock):
    advance_clock(timedelta(days=29))

    assert pull_erased_records(owner) == []


def test_reservation_that_is_not_deleted_is_kept(owner, reservation, advance_clock):
    advance_clock(timedelta(days=31))

    assert pull_erased_records(owner) == []


def test_erased_tombstone_is_not_written_again(owner, tombstone, advance_clock):
    advance_clock(timedelta(days=31))
    erase_expired_guest_data.delay()
    advance_clock(timedelta(days=31))

    assert pull_erased_records(owner) == []

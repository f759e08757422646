from datetime import date

import pytest

from core.tests.responses import summarize_error
from reservations.models import Reservation
from reservations.tests.factories import ReservationFactory, put_reservation
from units.tests.factories import UnitFactory


@pytest.fixture
def first(owner):
    return ReservationFactory(unit=UnitFactory(owner=owner, name="A"), guest_name="Marta")


@pytest.fixture
def second(owner):
    return ReservationFactory(
        unit=UnitFactory(owner=owner, name="B"), guest_name="Ken", check_out=date(2031, 6, 15)
    )


def post_assignments(api_client, assignments):
    reservations = [{"id": reservation.id, "unitId": unit.id} for reservation, unit in assignments]
    return api_client.post(
        "/reservation-swaps",
        {"reservations": reservations, "updatedAt": "2024-01-01T00:00:00.000Z"},
    )


def post_swap(api_client, first, second):
    return post_assignments(api_client, [(first, second.unit), (second, first.unit)])


def list_unit_names(*reservations):
    return [Reservation.objects.get(id=reservation.id).unit.name for reservation in reservations]


def test_swap_exchanges_the_units_of_reservations_that_share_nights(api_client, first, second):
    post_swap(api_client, first, second)

    assert list_unit_names(first, second) == ["B", "A"]


def test_swapped_records_are_returned_and_pulled(api_client, first, second):
    cursor = api_client.get("/sync").json()["cursor"]

    records = post_swap(api_client, first, second).json()["reservations"]

    assert [record["updatedAt"] for record in records] == ["2024-01-01T00:00:00.000Z"] * 2
    assert api_client.get("/sync", {"since": cursor}).json()["reservations"] == records


def test_repeated_swap_applies_once(api_client, first, second):
    post_swap(api_client, first, second)

    response = post_swap(api_client, first, second)

    assert (response.status_code, list_unit_names(first, second)) == (200, ["B", "A"])


def test_swap_loses_to_a_later_edit_of_either_reservation(api_client, first, second):
    put_reservation(api_client, second.unit, second.id, updatedAt="2024-01-02T00:00:00.000Z")

    response = post_swap(api_client, first, second)

    assert (response.status_code, list_unit_names(first, second)) == (200, ["A", "B"])


def test_swap_that_overlaps_a_third_reservation_moves_neither(api_client, first, second):
    ReservationFactory(unit=first.unit, guest_name="Lena", check_in=date(2031, 6, 14))

    response = post_swap(api_client, first, second)

    assert (response.status_code, response.json()["message"]) == (
        409,
        "Overlaps with Lena (14 – 17 Jun 2031).",
    )
    assert list_unit_names(first, second) == ["A", "B"]


def test_swap_clears_the_conflict_that_it_ends(api_client, first, second):
    flagged = ReservationFactory(unit=second.unit, check_in=date(2031, 6, 14), has_conflict=True)

    post_swap(api_client, first, second)

    flagged.refresh_from_db()
    assert flagged.has_conflict is False


def test_swap_returns_422_for_a_deleted_reservation(api_client, first, second):
    api_client.delete(f"/reservations/{second.id}?updatedAt=2023-01-01T00:00:00Z")

    assert summarize_error(post_swap(api_client, first, second)) == (
        422,
        "reservation_not_found",
        [],
    )


def test_swap_returns_422_for_the_reservations_of_another_owner(other_api_client, first, second):
    assert summarize_error(post_swap(other_api_client, first, second)) == (
        422,
        "reservation_not_found",
        [],
    )


def test_swap_returns_422_for_the_unit_of_another_owner(api_client, first, second):
    response = post_assignments(api_client, [(first, UnitFactory()), (second, first.unit)])

    assert summarize_error(response) == (422, "unit_not_found", ["unitId"])


@pytest.mark.parametrize(
    "build_assignments",
    [
        pytest.param(lambda first, second: [(first, second.unit)], id="one reservation"),
        pytest.param(
            lambda first, second: [(first, first.unit), (first, second.unit)], id="same id"
        ),
        pytest.param(
            lambda first, second: [(first, first.unit), (second, first.unit)], id="same unit"
        ),
    ],
)
def test_swap_needs_two_reservations_and_two_units(api_client, first, second, build_assignments):
    response = post_assignments(api_client, build_assignments(first, second))

    assert summarize_error(response) == (422, "validation_failed", ["reservations"])

"""The rules that PUT and DELETE share, checked for every entity."""

from dataclasses import dataclass
from functools import partial
from uuid import uuid4

import pytest

from core.tests.responses import summarize_error
from payments.tests.factories import put_payment
from reservations.tests.factories import ReservationFactory, put_reservation
from units.tests.factories import put_unit

RECORD_ID = "7b1c5f0e-3d52-4a7e-9f41-0c2d8e6a9b13"
EARLIER_TIME = "2025-05-01T09:59:59.999Z"
STORED_TIME = "2025-05-01T10:00:00.000Z"
LATER_TIME = "2025-05-01T10:00:00.001Z"
LATEST_TIME = "2025-05-01T10:00:00.002Z"


@dataclass
class Entity:
    path: str
    put_record: partial
    edit: dict

    def delete_record(self, api_client, updated_at):
        return api_client.delete(f"{self.path}/{RECORD_ID}?updatedAt={updated_at}")


@pytest.fixture(params=["/units", "/reservations", "/payments"])
def entity(request, unit):
    match request.param:
        case "/units":
            put_record, edit = put_unit, {"name": "Loft"}
        case "/reservations":
            put_record, edit = partial(put_reservation, unit=unit), {"guestName": "Lena"}
        case "/payments":
            reservation_id = ReservationFactory(unit=unit).id
            put_record, edit = (
                partial(put_payment, reservation_id=reservation_id),
                {"amount": "5.00"},
            )
    return Entity(request.param, partial(put_record, record_id=RECORD_ID), edit)


@pytest.fixture
def stored(entity, api_client):
    return entity.put_record(api_client, updatedAt=STORED_TIME).json()


def test_put_creates_the_record_for_the_signed_in_owner(entity, api_client, owner):
    response = entity.put_record(
        api_client, id=str(uuid4()), ownerId=str(uuid4()), deletedAt=LATER_TIME
    )

    record = response.json()
    assert response.status_code == 201
    assert (record["id"], record["ownerId"], record["deletedAt"]) == (
        RECORD_ID,
        str(owner.id),
        None,
    )


def test_later_put_applies_and_keeps_created_at(entity, api_client, stored):
    response = entity.put_record(
        api_client, **entity.edit, updatedAt=LATER_TIME, createdAt=LATER_TIME
    )

    assert (response.status_code, response.json()) == (
        200,
        stored | entity.edit | {"updatedAt": LATER_TIME},
    )


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, STORED_TIME])
def test_stale_put_returns_the_stored_record(entity, api_client, stored, updated_at):
    response = entity.put_record(api_client, **entity.edit, updatedAt=updated_at)

    assert (response.status_code, response.json()) == (200, stored)


def test_repeated_put_leaves_the_cursor_unchanged(entity, api_client, stored):
    cursor = api_client.get("/sync").json()["cursor"]

    entity.put_record(api_client, updatedAt=STORED_TIME)

    assert api_client.get("/sync").json()["cursor"] == cursor


def test_future_updated_at_is_not_clamped(entity, api_client):
    response = entity.put_record(api_client, updatedAt="2099-01-01T02:00:00+02:00")

    assert response.json()["updatedAt"] == "2099-01-01T00:00:00.000Z"


def test_later_delete_stores_a_tombstone_with_the_data(entity, api_client, stored):
    response = entity.delete_record(api_client, LATER_TIME)

    assert response.json() == stored | {"updatedAt": LATER_TIME, "deletedAt": LATER_TIME}


def test_delete_defaults_to_the_server_time(entity, api_client, stored):
    response = api_client.delete(f"{entity.path}/{RECORD_ID}")

    assert response.json()["deletedAt"].startswith("2031-03-10T")


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, STORED_TIME])
def test_stale_delete_returns_the_stored_record(entity, api_client, stored, updated_at):
    assert entity.delete_record(api_client, updated_at).json() == stored


def test_delete_returns_204_for_an_unknown_id(entity, api_client):
    assert entity.delete_record(api_client, LATER_TIME).status_code == 204


def test_later_put_restores_a_tombstone(entity, api_client, stored):
    entity.delete_record(api_client, LATER_TIME)

    assert entity.put_record(api_client, updatedAt=LATEST_TIME).json() == stored | {
        "updatedAt": LATEST_TIME
    }


def test_stale_put_keeps_a_tombstone(entity, api_client, stored):
    entity.delete_record(api_client, LATEST_TIME)

    assert entity.put_record(api_client, updatedAt=LATER_TIME).json()["deletedAt"] == LATEST_TIME


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, LATER_TIME])
def test_put_returns_404_for_the_id_of_another_owner(entity, other_api_client, stored, updated_at):
    assert summarize_error(entity.put_record(other_api_client, updatedAt=updated_at)) == (
        404,
        "not_found",
        [],
    )


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, LATER_TIME])
def test_delete_returns_404_for_the_id_of_another_owner(
    entity, other_api_client, stored, updated_at
):
    assert summarize_error(entity.delete_record(other_api_client, updated_at)) == (
        404,
        "not_found",
        [],
    )


def test_put_returns_422_for_a_malformed_id(entity, api_client):
    assert summarize_error(entity.put_record(api_client, record_id="12%00")) == (
        422,
        "validation_failed",
        ["id"],
    )


def test_delete_returns_422_for_a_malformed_updated_at(entity, api_client):
    assert summarize_error(entity.delete_record(api_client, "now")) == (
        422,
        "validation_failed",
        ["updatedAt"],
    )

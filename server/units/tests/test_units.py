import pytest
from django.db import IntegrityError

from core.tests.responses import summarize_error
from reservations.tests.factories import ReservationFactory
from units.tests.factories import UnitFactory, put_unit


def test_omitted_optional_fields_read_back_as_null(api_client):
    record = put_unit(api_client).json()

    assert (record["defaultNightlyFee"], record["maxGuestCount"]) == (None, None)


def test_omitted_optional_fields_keep_their_stored_values(api_client, owner):
    unit = UnitFactory(owner=owner, default_nightly_fee=95, max_guest_count=4)

    record = put_unit(api_client, unit.id).json()

    assert (record["defaultNightlyFee"], record["maxGuestCount"]) == ("95.00", 4)


def test_null_clears_an_optional_field(api_client, owner):
    unit = UnitFactory(owner=owner, max_guest_count=4)

    assert put_unit(api_client, unit.id, maxGuestCount=None).json()["maxGuestCount"] is None


@pytest.mark.parametrize(
    ("stored_name", "new_name"),
    [("Loft", " LOFT "), ("Çatı Odası", "çatı odası"), ("Люкс", "ЛЮКС"), ("κήπος", "ΚΉΠΟΣ")],
)
def test_put_returns_409_for_a_name_that_differs_only_in_case(
    api_client, owner, stored_name, new_name
):
    UnitFactory(owner=owner, name=stored_name)

    assert summarize_error(put_unit(api_client, name=new_name)) == (
        409,
        "duplicate_unit_name",
        ["name"],
    )


def test_database_rejects_a_duplicate_name(owner):
    UnitFactory(owner=owner, name="Étage")

    with pytest.raises(IntegrityError, match="unit_name_unique"):
        UnitFactory(owner=owner, name="étage")


def test_unit_can_change_the_case_of_its_own_name(api_client, unit):
    assert put_unit(api_client, unit.id, name="GARDEN ROOM").json()["name"] == "GARDEN ROOM"


def test_another_owner_can_use_the_same_name(other_api_client, unit):
    assert put_unit(other_api_client, name="Garden Room").status_code == 201


def test_name_of_a_deleted_unit_can_be_reused(api_client, unit):
    api_client.delete(f"/units/{unit.id}")

    assert put_unit(api_client, name="Garden Room").status_code == 201


@pytest.mark.parametrize("status", ["confirmed", "cancelled"])
def test_delete_returns_409_while_the_unit_has_a_reservation(api_client, unit, status):
    ReservationFactory(unit=unit, status=status)

    assert summarize_error(api_client.delete(f"/units/{unit.id}")) == (
        409,
        "unit_has_reservations",
        [],
    )


def test_delete_ignores_deleted_reservations(api_client, unit):
    api_client.delete(f"/reservations/{ReservationFactory(unit=unit).id}")

    assert api_client.delete(f"/units/{unit.id}").status_code == 200


def test_new_unit_is_rejected_at_the_limit(api_client, unit, monkeypatch):
    monkeypatch.setattr("units.services.MAX_UNIT_COUNT", 1)

    assert summarize_error(put_unit(api_client)) == (422, "limit_exceeded", [])


def test_edit_saves_at_the_limit(api_client, unit, monkeypatch):
    monkeypatch.setattr("units.services.MAX_UNIT_COUNT", 1)

    assert put_unit(api_client, unit.id).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "x" * 41),
        ("name", "a\0b"),
        ("name", None),
        ("color", "teal"),
        ("color", "#12345"),
        ("sortOrder", 2**31),
        ("sortOrder", 1.5),
        ("defaultNightlyFee", "-0.01"),
        ("maxGuestCount", 0),
        ("maxGuestCount", 100),
        ("updatedAt", None),
        ("updatedAt", "9999-12-31T23:59:59-12:00"),
    ],
)
def test_put_returns_422_for_an_invalid_field(api_client, field, value):
    assert summarize_error(put_unit(api_client, **{field: value})) == (
        422,
        "validation_failed",
        [field],
    )

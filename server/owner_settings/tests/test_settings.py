from unittest.mock import ANY

import pytest

from core.tests.responses import summarize_error


def put_settings(api_client, **fields):
    return api_client.put("/settings", {"updatedAt": "2025-05-01T10:00:00.000Z"} | fields)


def test_new_account_has_the_default_settings(api_client, owner):
    assert api_client.get("/sync").json()["settings"] == {
        "id": ANY,
        "ownerId": str(owner.id),
        "createdAt": ANY,
        "updatedAt": "1970-01-01T00:00:00.000Z",
        "deletedAt": None,
        "timelineStyle": "rect",
        "timelinePeriod": "pm3",
        "soundOn": True,
        "vibrationOn": True,
        "indicatorRate": True,
        "indicatorOccupied": False,
        "indicatorVacant": True,
        "theme": "system",
        "filtersVisible": {},
        "currency": "EUR",
        "propertyName": "",
        "logoId": None,
    }


def test_put_changes_only_the_given_fields(api_client):
    stored = put_settings(api_client, theme="dark", soundOn=False).json()
    edit = {"propertyName": "Casa Ana", "updatedAt": "2025-05-02T10:00:00.000Z"}

    assert put_settings(api_client, **edit).json() == stored | edit


@pytest.mark.parametrize("updated_at", ["2025-05-01T09:00:00.000Z", "2025-05-01T10:00:00.000Z"])
def test_stale_put_returns_the_stored_record(api_client, updated_at):
    stored = put_settings(api_client, theme="dark").json()

    assert put_settings(api_client, theme="light", updatedAt=updated_at).json() == stored


def test_put_cannot_address_the_record_of_another_owner(api_client, other_api_client):
    stored = api_client.get("/sync").json()["settings"]

    put_settings(other_api_client, id=stored["id"], ownerId=stored["ownerId"], theme="dark")

    assert api_client.get("/sync").json()["settings"] == stored


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("theme", "sepia"),
        ("timelinePeriod", None),
        ("currency", "eur"),
        ("propertyName", "x" * 81),
        ("filtersVisible", []),
        ("filtersVisible", {"revenue": "maybe"}),
        ("filtersVisible", {"a\0": True}),
        ("filtersVisible", {f"screen{index}": True for index in range(51)}),
    ],
)
def test_put_returns_422_for_an_invalid_field(api_client, field, value):
    assert summarize_error(put_settings(api_client, **{field: value})) == (
        422,
        "validation_failed",
        [field],
    )

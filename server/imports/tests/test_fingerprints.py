import pytest

from imports.tests.factories import build_row, post_import, post_preview
from imports.tests.files import preview_row
from reservations.models import Reservation

FILE = b"Unit,Guest,Check-in,Check-out\nDouble Room,Marta,2031-06-10,2031-06-13"


@pytest.fixture
def imported_row(api_client, unit):
    [parsed_row] = post_preview(api_client, FILE).json()["rows"]
    row = build_row(unit.id, fingerprint=parsed_row["fingerprint"])
    post_import(api_client, [row])
    return row


def get_imported_unit_id(api_client):
    return post_preview(api_client, FILE).json()["rows"][0]["importedUnitId"]


def test_preview_names_the_unit_of_an_imported_row(api_client, unit, imported_row):
    assert get_imported_unit_id(api_client) == str(unit.id)


def test_preview_ignores_another_owners_import(other_api_client, imported_row):
    assert get_imported_unit_id(other_api_client) is None


def test_row_is_new_again_once_its_reservation_is_deleted(api_client, imported_row):
    api_client.delete(f"/reservations/{Reservation.objects.get().id}")

    assert get_imported_unit_id(api_client) is None


def test_row_is_a_duplicate_after_its_reservation_was_edited(api_client, imported_row):
    Reservation.objects.update(guest_name="Marta Silva", status="cancelled")

    assert post_import(api_client, [imported_row]).json()["duplicateCount"] == 1


@pytest.mark.parametrize(("unit_name", "expected_count"), [("Loft", 1), ("", 2)])
def test_row_of_another_file_is_the_same_only_with_a_unit_name(unit_name, expected_count):
    rows = [preview_row({"Unit": unit_name, "Total": total}) for total in ("80", "90")]

    assert len({row["fingerprint"] for row in rows}) == expected_count

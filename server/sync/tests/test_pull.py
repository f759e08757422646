import gzip
import json
from io import StringIO

import pytest
import time_machine
from django.core.management import call_command

from payments.tests.factories import put_payment
from reservations.tests.factories import ReservationFactory, put_reservation
from units.tests.factories import UnitFactory, put_unit


def pull_page(api_client, since=None):
    return api_client.get("/sync", {"since": since} if since else {}).json()


def list_unit_names(page):
    return [unit["name"] for unit in page["units"]]


@pytest.mark.parametrize(
    "updated_at",
    ["2025-05-01T10:00:00.000Z", "2025-05-01T10:00:00.120Z", "2025-05-01T10:00:00.123456Z"],
)
def test_pull_returns_the_same_records_as_the_writes(api_client, unit, updated_at):
    stored_unit = put_unit(
        api_client, unit.id, defaultNightlyFee="9.5", updatedAt=updated_at
    ).json()
    reservation = put_reservation(
        api_client, unit, guestName='Işık "☀"', updatedAt=updated_at
    ).json()
    payment = put_payment(api_client, reservation["id"], amount="-0.5", updatedAt=updated_at).json()
    settings = api_client.put(
        "/settings", {"filtersVisible": {"revenue": True}, "updatedAt": updated_at}
    ).json()

    page = pull_page(api_client)

    assert page["units"] == [stored_unit]
    assert page["reservations"] == [reservation]
    assert page["payments"] == [payment]
    assert page["settings"] == settings
    assert stored_unit["updatedAt"] == updated_at


def test_pull_from_the_latest_cursor_is_empty(api_client, unit):
    cursor = pull_page(api_client)["cursor"]

    page = pull_page(api_client, cursor)

    assert (page["units"], page["settings"], page["cursor"], page["hasMore"]) == (
        [],
        None,
        cursor,
        False,
    )


def test_pull_returns_an_offline_edit_older_than_the_cursor(api_client):
    cursor = pull_page(api_client)["cursor"]
    put_unit(api_client, name="Loft", updatedAt="2021-01-01T00:00:00.000Z")

    assert list_unit_names(pull_page(api_client, cursor)) == ["Loft"]


def test_pull_returns_a_write_made_after_the_server_clock_moved_back(api_client, owner):
    cursor = pull_page(api_client)["cursor"]
    with time_machine.travel("2021-01-01T00:00:00Z"):
        UnitFactory(owner=owner, name="Loft")

    assert list_unit_names(pull_page(api_client, cursor)) == ["Loft"]


def test_pull_returns_tombstones(api_client, unit):
    api_client.delete(f"/units/{unit.id}?updatedAt=2025-05-02T08:00:00.000Z")

    assert pull_page(api_client)["units"][0]["deletedAt"] == "2025-05-02T08:00:00.000Z"


def test_pages_split_all_entities_in_write_order(api_client, owner, settings):
    settings.SYNC_PAGE_SIZE = 2
    ReservationFactory(unit=UnitFactory(owner=owner, name="A"))
    UnitFactory(owner=owner, name="B")

    first_page = pull_page(api_client)
    last_page = pull_page(api_client, first_page["cursor"])

    assert [
        (list_unit_names(page), len(page["reservations"]), page["hasMore"])
        for page in (first_page, last_page)
    ] == [(["A"], 0, True), (["B"], 1, False)]


def test_record_edited_between_two_pages_arrives_again(api_client, owner, unit, settings):
    settings.SYNC_PAGE_SIZE = 2
    UnitFactory(owner=owner, name="Loft")
    cursor = pull_page(api_client)["cursor"]
    put_unit(api_client, unit.id, name="Renamed")

    assert list_unit_names(pull_page(api_client, cursor)) == ["Loft", "Renamed"]


def test_pull_is_compressed(api_client, unit):
    response = api_client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert list_unit_names(json.loads(gzip.decompress(response.content))) == ["Garden Room"]


def test_pull_is_not_cacheable(api_client):
    assert api_client.get("/sync")["Cache-Control"] == "no-store"


def test_pull_omits_the_records_of_another_owner(api_client, other_api_client, unit):
    put_payment(api_client, ReservationFactory(unit=unit).id)

    page = pull_page(other_api_client)

    assert (page["units"], page["reservations"], page["payments"]) == ([], [], [])
    assert page["settings"]["ownerId"] != str(unit.owner_id)


@pytest.mark.parametrize(
    "since", ["yesterday", "\0", "2031-13-01T00:00:00Z", "0001-01-01T00:00:00+14:00"]
)
def test_pull_returns_422_for_a_malformed_cursor(api_client, since):
    response = api_client.get("/sync", {"since": since})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["since"])


def test_sync_epoch_is_stable_across_writes(api_client):
    epoch = pull_page(api_client)["syncEpoch"]
    put_unit(api_client)

    assert pull_page(api_client)["syncEpoch"] == epoch


def test_rotate_sync_epoch_changes_the_epoch(api_client):
    epoch = pull_page(api_client)["syncEpoch"]

    call_command("rotate_sync_epoch", stdout=StringIO())

    assert pull_page(api_client)["syncEpoch"] != epoch

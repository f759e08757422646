from datetime import UTC, datetime

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.tests.responses import summarize_error
from imports.tests.factories import build_row, post_import
from reservations.tests.factories import ReservationFactory, put_reservation
from units.tests.factories import UnitFactory

LIMIT = 3
LIMIT_ERROR = (422, "limit_exceeded", [])
DELETED_AT = datetime(2020, 1, 1, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _lower_limit(monkeypatch):
    monkeypatch.setattr("reservations.services.MAX_RESERVATION_COUNT", LIMIT)


def create_reservations(unit, count, **fields):
    return ReservationFactory.create_batch(count, unit=unit, status="cancelled", **fields)


def import_reservations(api_client, unit, count):
    return post_import(api_client, [build_row(unit.id, status="cancelled")] * count).json()


def list_count_queries(queries):
    return [query["sql"] for query in queries if "COUNT(" in query["sql"]]


def test_reservation_that_reaches_the_limit_is_created(api_client, unit):
    create_reservations(unit, LIMIT - 1)

    assert put_reservation(api_client, unit).status_code == 201


def test_new_reservation_is_rejected_at_the_limit(api_client, unit):
    for _ in range(LIMIT):
        put_reservation(api_client, unit, status="cancelled")

    assert summarize_error(put_reservation(api_client, unit)) == LIMIT_ERROR


def test_restore_is_rejected_at_the_limit(api_client, unit):
    tombstone = ReservationFactory(unit=unit, deleted_at=DELETED_AT)
    create_reservations(unit, LIMIT)

    assert summarize_error(put_reservation(api_client, unit, tombstone.id)) == LIMIT_ERROR


def test_edit_saves_at_the_limit(api_client, unit):
    stored, *_ = create_reservations(unit, LIMIT)

    assert put_reservation(api_client, unit, stored.id).status_code == 200


def test_deleted_reservation_does_not_count(api_client, unit):
    stored, *_ = create_reservations(unit, LIMIT)
    api_client.delete(f"/reservations/{stored.id}")

    assert put_reservation(api_client, unit).status_code == 201


def test_imported_reservations_count(api_client, unit):
    import_reservations(api_client, unit, LIMIT)

    assert summarize_error(put_reservation(api_client, unit)) == LIMIT_ERROR


def test_undone_import_does_not_count(api_client, unit):
    batch = import_reservations(api_client, unit, LIMIT)
    api_client.delete(f"/imports/{batch['id']}")

    assert put_reservation(api_client, unit).status_code == 201


def test_reservations_of_another_owner_do_not_count(api_client, unit):
    create_reservations(unit, LIMIT - 1)
    create_reservations(UnitFactory(), LIMIT)

    assert put_reservation(api_client, unit).status_code == 201


def test_insert_below_the_limit_counts_no_rows(api_client, unit):
    with CaptureQueriesContext(connection) as queries:
        response = put_reservation(api_client, unit)

    assert (response.status_code, list_count_queries(queries)) == (201, [])


def test_insert_after_a_recount_counts_no_rows(api_client, unit):
    create_reservations(unit, LIMIT, deleted_at=DELETED_AT)
    put_reservation(api_client, unit, status="cancelled")

    with CaptureQueriesContext(connection) as queries:
        response = put_reservation(api_client, unit)

    assert (response.status_code, list_count_queries(queries)) == (201, [])

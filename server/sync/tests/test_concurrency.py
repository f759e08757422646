"""Races between real database connections, one per thread."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import connection
from rest_framework.test import APIClient

from accounts.tests.factories import PASSWORD, create_api_client
from reservations.tests.factories import put_reservation
from sync.writer import open_writer
from units.tests.factories import put_unit

pytestmark = pytest.mark.django_db(transaction=True)


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            with connection.cursor() as cursor:
                cursor.execute("SET lock_timeout = '60s'")
            barrier.wait(timeout=60)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def collect_statuses(requests):
    return sorted(response.status_code for response in run_concurrently(requests))


def test_one_of_20_requests_for_the_same_night_succeeds(owner, unit):
    requests = [partial(put_reservation, create_api_client(owner), unit) for _ in range(20)]

    assert collect_statuses(requests) == [201] + [409] * 19


def test_duplicates_of_one_request_create_one_record(owner, unit):
    record_id = uuid4()
    requests = [
        partial(put_reservation, create_api_client(owner), unit, record_id) for _ in range(4)
    ]

    assert collect_statuses(requests) == [200, 200, 200, 201]


def test_one_of_four_units_with_the_same_name_is_created(owner):
    requests = [partial(put_unit, create_api_client(owner)) for _ in range(4)]

    assert collect_statuses(requests) == [201, 409, 409, 409]


def test_one_of_four_registrations_with_the_same_email_succeeds():
    body = {"email": "ken@example.com", "password": PASSWORD}
    requests = [partial(APIClient().post, "/auth/register", body) for _ in range(4)]

    assert collect_statuses(requests) == [201, 409, 409, 409]


def test_unit_is_either_deleted_or_booked(owner, unit):
    requests = [
        partial(create_api_client(owner).delete, f"/units/{unit.id}"),
        partial(put_reservation, create_api_client(owner), unit),
    ]

    assert collect_statuses(requests) in ([200, 422], [201, 409])


def test_write_during_account_deletion_either_precedes_it_or_returns_401(owner, unit):
    requests = [
        partial(create_api_client(owner).post, "/auth/account-deletion", {"password": PASSWORD}),
        partial(put_reservation, create_api_client(owner), unit),
    ]

    assert collect_statuses(requests) in ([201, 204], [204, 401])


def test_write_does_not_wait_for_the_lock_of_another_owner(owner, other_api_client):
    with open_writer(owner.id):
        assert collect_statuses([partial(put_unit, other_api_client)]) == [201]


def test_pulls_during_writes_receive_every_record_once(owner, api_client, settings):
    settings.SYNC_PAGE_SIZE = 3
    pages = [api_client.get("/sync").json()]

    def pull_pages(page_count):
        for _ in range(page_count):
            pages.append(api_client.get("/sync", {"since": pages[-1]["cursor"]}).json())

    def put_units(first_sort_order):
        client = create_api_client(owner)
        for sort_order in range(first_sort_order, first_sort_order + 10):
            put_unit(client, name=f"Room {sort_order}", sortOrder=sort_order)

    run_concurrently(
        [partial(pull_pages, 15), *(partial(put_units, first) for first in (0, 10, 20))]
    )
    pull_pages(10)

    assert sorted(unit["sortOrder"] for page in pages for unit in page["units"]) == list(range(30))

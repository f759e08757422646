import asyncio
from unittest.mock import AsyncMock

import pytest
from channels.layers import get_channel_layer
from redis.exceptions import ConnectionError as RedisConnectionError

from sync.writer import open_writer
from units.tests.factories import UnitFactory, put_unit

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def group_send(unit, monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr(get_channel_layer(), "group_send", mock)
    return mock


async def wait_forever(*args):
    await asyncio.Event().wait()


def test_transaction_publishes_once_after_its_commit(owner, group_send):
    with open_writer(owner.id) as writer:
        writer.save_records(UnitFactory.build_batch(3, owner=owner))
        count_before_commit = group_send.await_count

    assert (count_before_commit, group_send.await_count) == (0, 1)


def test_rejected_write_publishes_nothing(api_client, group_send):
    put_unit(api_client, name="Garden Room")

    assert group_send.await_count == 0


@pytest.mark.parametrize("failure", [RedisConnectionError, wait_forever])
def test_write_succeeds_when_publishing_fails(api_client, group_send, failure):
    group_send.side_effect = failure

    assert put_unit(api_client).status_code == 201

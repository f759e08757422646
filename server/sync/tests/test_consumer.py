import json

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from accounts.services import delete_account, replace_password
from accounts.sessions import create_session, revoke_session
from config.asgi import application
from units.tests.factories import put_unit

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30
UNAUTHENTICATED_CLOSE_EVENT = {"type": "websocket.close", "code": 4401}


class SocketClient(ApplicationCommunicator):
    """Replaces `channels.testing`, which cannot be imported without Daphne."""

    async def send_frame(self, **frame):
        await self.send_input({"type": "websocket.receive", **frame})

    async def send_token(self, access_token):
        await self.send_frame(text=json.dumps({"accessToken": access_token}))

    async def receive_event(self):
        return await self.receive_output(TIMEOUT_SECONDS)

    async def receive_json(self):
        return json.loads((await self.receive_event())["text"])


@pytest.fixture(autouse=True)
def _extend_timeouts(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 2 * TIMEOUT_SECONDS)
    monkeypatch.setattr("sync.notifications.PUBLISH_TIMEOUT_SECONDS", TIMEOUT_SECONDS)


@pytest.fixture
def session(owner):
    return create_session(owner)


@pytest.fixture
async def socket(transactional_db):
    socket = SocketClient(application, {"type": "websocket", "path": "/ws/sync"})
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_event()
    yield socket
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(TIMEOUT_SECONDS)


@pytest.fixture
async def authenticated_socket(session, socket):
    await socket.send_token(session.access_token)
    await socket.receive_json()
    return socket


@pytest.fixture
def _zero_authentication_timeout(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)


@database_sync_to_async
def pull_cursor(api_client):
    return api_client.get("/sync").json()["cursor"]


async def test_authentication_is_answered_with_the_current_cursor(api_client, session, socket):
    await socket.send_token(session.access_token)

    assert await socket.receive_json() == {"cursor": await pull_cursor(api_client)}


async def test_only_writes_of_the_same_owner_are_notified(
    api_client, other_api_client, authenticated_socket
):
    await database_sync_to_async(put_unit)(other_api_client)
    await database_sync_to_async(put_unit)(api_client)

    assert await authenticated_socket.receive_json() == {"cursor": await pull_cursor(api_client)}


@pytest.mark.parametrize(
    "frame",
    [
        {"text": "{"},
        {"text": "[]"},
        {"text": "[" * 100_000},
        {"text": '{"accessToken": null}'},
        {"text": '{"accessToken": "a.b.c"}'},
        {"bytes": b"\0"},
    ],
)
async def test_invalid_first_message_closes_the_socket(socket, frame):
    await socket.send_frame(**frame)

    assert await socket.receive_event() == UNAUTHENTICATED_CLOSE_EVENT


@pytest.mark.usefixtures("_zero_authentication_timeout")
async def test_socket_without_a_first_message_closes_after_the_timeout(socket):
    assert await socket.receive_event() == UNAUTHENTICATED_CLOSE_EVENT


@pytest.mark.parametrize(
    "revoke_tokens",
    [
        pytest.param(lambda session: revoke_session(session.refresh_token), id="sign-out"),
        pytest.param(lambda session: replace_password(session.owner.id, "new"), id="new password"),
        pytest.param(lambda session: delete_account(session.owner.id), id="account deletion"),
    ],
)
async def test_revocation_closes_the_socket(session, authenticated_socket, revoke_tokens):
    await database_sync_to_async(revoke_tokens)(session)

    assert await authenticated_socket.receive_event() == UNAUTHENTICATED_CLOSE_EVENT


async def test_sign_out_of_another_device_keeps_the_socket_open(
    owner, api_client, authenticated_socket
):
    other_session = await database_sync_to_async(create_session)(owner)

    await database_sync_to_async(revoke_session)(other_session.refresh_token)
    await database_sync_to_async(put_unit)(api_client)

    assert await authenticated_socket.receive_json() == {"cursor": await pull_cursor(api_client)}

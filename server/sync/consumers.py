import asyncio
import json

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import ValidationError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession
from accounts.serializers import AccessTokenSerializer
from accounts.sessions import find_session_owner, get_session
from core.errors import NotAuthenticatedError
from core.serializers import format_timestamp, validate_data
from sync.notifications import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


class ChangeNotificationConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Takes `{accessToken}` as the first message, then sends `{cursor}` after each commit."""

    session: DeviceSession | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive(self, text_data: str = "", bytes_data: bytes | None = None) -> None:
        if self.session is not None:
            return
        self.timeout_task.cancel()
        try:
            message = validate_data(AccessTokenSerializer, json.loads(text_data))
            session = await database_sync_to_async(get_session)(
                AccessToken, message["access_token"]
            )
        except (ValueError, RecursionError, ValidationError, NotAuthenticatedError):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
        else:
            await self._subscribe_session(session)

    async def send_cursor(self, event: dict[str, str]) -> None:
        await self.send(json.dumps({"cursor": event["cursor"]}))

    async def verify_session(self, event: dict[str, str]) -> None:
        if await database_sync_to_async(find_session_owner)(self.session) is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def _subscribe_session(self, session: DeviceSession) -> None:
        self.session = session
        group_name = get_group_name(session.owner_id)
        # The base class leaves `groups` on disconnect.
        self.groups.append(group_name)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Read again after subscribing, so that no commit or revocation falls in between.
        owner = await database_sync_to_async(find_session_owner)(session)
        if owner is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
        else:
            await self.send_cursor({"cursor": format_timestamp(owner.sync_cursor)})

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)

"""Messages to an owner's open WebSockets. They are sent after commit and may be lost."""

import asyncio
import logging
from datetime import datetime
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from core.serializers import format_timestamp

PUBLISH_TIMEOUT_SECONDS = 0.25

logger = logging.getLogger(__name__)


def get_group_name(owner_id: UUID) -> str:
    return f"owner.{owner_id}"


def publish_change(owner_id: UUID, cursor: datetime) -> None:
    _publish_on_commit(owner_id, {"type": "send.cursor", "cursor": format_timestamp(cursor)})


def publish_revocation(owner_id: UUID) -> None:
    _publish_on_commit(owner_id, {"type": "verify.session"})


def _publish_on_commit(owner_id: UUID, event: dict[str, str]) -> None:
    transaction.on_commit(lambda: async_to_sync(_publish_event)(owner_id, event))


async def _publish_event(owner_id: UUID, event: dict[str, str]) -> None:
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(get_group_name(owner_id), event)
    except Exception as error:
        # The write is committed, so no failure here may reach the client. Devices also poll.
        logger.warning("Event %s was not published: %s", event["type"], type(error).__name__)

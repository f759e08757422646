from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import connection
from django.utils import timezone

from accounts.errors import AccountDeletedError
from core.serializers import format_timestamp
from sync.pull_query import build_pull_query

INITIAL_CURSOR = datetime.min.replace(tzinfo=UTC)


def get_pull_page(owner_id: UUID, since: datetime = INITIAL_CURSOR) -> str:
    """Return the JSON body with the first `SYNC_PAGE_SIZE` records written after `since`."""
    parameters: dict[str, Any] = {
        "owner_id": owner_id,
        "since": since,
        "page_size": settings.SYNC_PAGE_SIZE,
        "server_time": format_timestamp(timezone.now()),
    }
    with connection.cursor() as cursor:
        cursor.execute(build_pull_query(), parameters)
        row: tuple[str] | None = cursor.fetchone()
    if row is None:
        raise AccountDeletedError
    return row[0]

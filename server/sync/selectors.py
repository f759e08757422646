from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet, Value
from django.utils import timezone

from accounts.selectors import lock_owner
from core.serializers import format_timestamp
from sync.bulk_serialization import serialize_records
from sync.pull_serializers import ENTITY_SERIALIZERS

INITIAL_CURSOR = datetime.min.replace(tzinfo=UTC)


@transaction.atomic
def get_pull_page(owner_id: UUID, since: datetime = INITIAL_CURSOR) -> dict[str, Any]:
    """Return the response body with the first `SYNC_PAGE_SIZE` records written after `since`."""
    # The lock excludes writers, which makes the queries below one snapshot.
    owner = lock_owner(owner_id)
    changes = _list_changes(owner_id, since, limit=settings.SYNC_PAGE_SIZE + 1)
    page_changes = changes[: settings.SYNC_PAGE_SIZE]
    has_more = len(changes) > len(page_changes)
    cursor = page_changes[-1][0] if has_more else owner.sync_cursor

    records: dict[str, list[dict[str, Any]]] = {entity: [] for entity in ENTITY_SERIALIZERS}
    for entity in {entity for _, entity in page_changes}:
        page_records = _filter_changed_records(entity, owner_id, since).filter(
            synced_at__lte=cursor
        )
        records[entity] = serialize_records(ENTITY_SERIALIZERS[entity], page_records)

    return {
        **records,
        "settings": next(iter(records["settings"]), None),
        "cursor": format_timestamp(cursor),
        "hasMore": has_more,
        "serverTime": format_timestamp(timezone.now()),
        "syncEpoch": str(owner.sync_epoch),
    }


def _list_changes(owner_id: UUID, since: datetime, limit: int) -> list[tuple[datetime, str]]:
    """Return `(synced_at, entity)` of the earliest `limit` records of all entities."""
    first_query, *other_queries = (
        _filter_changed_records(entity, owner_id, since).values_list("synced_at", Value(entity))[
            :limit
        ]
        for entity in ENTITY_SERIALIZERS
    )
    return list(first_query.union(*other_queries, all=True).order_by("synced_at")[:limit])


def _filter_changed_records(entity: str, owner_id: UUID, since: datetime) -> QuerySet[Any]:
    records: QuerySet[Any] = ENTITY_SERIALIZERS[entity].Meta.model.objects.all()
    return records.filter(owner_id=owner_id, synced_at__gt=since).order_by("synced_at")

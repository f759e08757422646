"""The last-write-wins rules that all entities share."""

from collections.abc import Callable
from copy import copy
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID, uuid4

from accounts.models import Owner
from core.errors import NotFoundError
from sync.models import SyncedRecord
from sync.writer import RecordWriter

RecordT = TypeVar("RecordT", bound=SyncedRecord)

# Validates and saves a changed record. The last argument is its stored state, None when new.
SaveRecord = Callable[[RecordWriter, RecordT, RecordT | None], None]


def upsert_record(
    writer: RecordWriter,
    model: type[RecordT],
    record_id: UUID,
    fields: dict[str, Any],
    save_record: SaveRecord[RecordT],
) -> tuple[RecordT, bool]:
    """Apply `fields` if their `updated_at` is later than the stored one, restoring a tombstone.

    Return the stored record and whether it was created.
    """
    stored = _find_record(writer, model, record_id)
    if stored and fields["updated_at"] <= stored.updated_at:
        return stored, False
    record = copy(stored) if stored else model(id=record_id, owner=writer.owner)
    record.assign_fields(fields)
    if stored:
        record.created_at = stored.created_at
    record.deleted_at = None
    save_record(writer, record, stored)
    return record, stored is None


def delete_record(
    writer: RecordWriter,
    model: type[RecordT],
    record_id: UUID,
    updated_at: datetime,
    save_record: SaveRecord[RecordT],
) -> RecordT | None:
    """Store a tombstone if `updated_at` is later than the stored one.

    Return the stored record, or None for an unknown `record_id`.
    """
    stored = _find_record(writer, model, record_id)
    if stored is None or updated_at <= stored.updated_at:
        return stored
    record = copy(stored)
    record.updated_at = record.deleted_at = updated_at
    save_record(writer, record, stored)
    return record


def rotate_sync_epoch() -> int:
    """Make every device pull from the start. Return the number of owners."""
    return Owner.objects.update(sync_epoch=uuid4())


def _find_record(writer: RecordWriter, model: type[RecordT], record_id: UUID) -> RecordT | None:
    record = model._default_manager.filter(id=record_id).first()
    if record and record.owner_id != writer.owner.id:
        raise NotFoundError
    return record

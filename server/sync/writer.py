"""The owner lock, cursor and change notification that every write goes through."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Owner
from accounts.selectors import lock_owner
from sync.models import SyncedRecord
from sync.notifications import publish_change

BATCH_SIZE = 1_000


class RecordWriter:
    """Saves records of a locked owner, each with the next value of the owner's cursor."""

    def __init__(self, owner: Owner) -> None:
        self.owner = owner

    def save_record(self, record: SyncedRecord) -> None:
        self._register_write(record)
        record.save()

    def save_records(self, records: Sequence[SyncedRecord]) -> None:
        """Insert or update `records` of one model, with one statement per `BATCH_SIZE` rows.

        Each record must have a server-generated id or have been read under this lock.
        """
        if not records:
            return
        for record in records:
            self._register_write(record)
        model = type(records[0])
        model._default_manager.bulk_create(
            records,
            batch_size=BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[field.name for field in model._meta.fields if not field.primary_key],
        )

    def _register_write(self, record: SyncedRecord) -> None:
        cursor = max(timezone.now(), self.owner.sync_cursor + timedelta(microseconds=1))
        record.owner_id = self.owner.id
        record.synced_at = self.owner.sync_cursor = cursor
        self.owner.reservation_count_upper_bound += 1


@contextmanager
def open_writer(owner_id: UUID) -> Iterator[RecordWriter]:
    """Run a transaction under the owner's lock, and notify devices if it saved a record.

    Pass the writer to other services instead of nesting calls.
    """
    with transaction.atomic():
        owner = lock_owner(owner_id)
        initial_cursor = owner.sync_cursor
        yield RecordWriter(owner)
        if owner.sync_cursor != initial_cursor:
            owner.save(update_fields=["sync_cursor", "reservation_count_upper_bound"])
            publish_change(owner.id, owner.sync_cursor)

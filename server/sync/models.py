from collections.abc import Mapping
from datetime import timedelta
from uuid import uuid4

from django.db import models
from django.utils import timezone

from accounts.models import Owner


class SyncedRecord(models.Model):
    """A record that devices pull. Write it only through `sync.writer.RecordWriter`."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # The index in `Meta` also serves lookups by owner.
    owner = models.ForeignKey(Owner, on_delete=models.CASCADE, db_index=False)
    created_at = models.DateTimeField(default=timezone.now)
    # Device time of the last edit; decides which of two writes wins.
    updated_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, editable=False)
    # Server time of the last write, unique per owner; the pull's cursor compares with it.
    synced_at = models.DateTimeField(editable=False)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["owner", "synced_at"], name="%(class)s_pull_idx")]

    def __str__(self) -> str:
        return str(self.id)

    def assign_fields(self, fields: Mapping[str, object]) -> None:
        for name, value in fields.items():
            setattr(self, name, value)

    def mark_deleted(self) -> None:
        """Delete on the server's behalf, also after an edit from a device whose clock is ahead."""
        deleted_at = max(timezone.now(), self.updated_at + timedelta(milliseconds=1))
        self.updated_at = self.deleted_at = deleted_at

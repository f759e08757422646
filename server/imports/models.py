from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import Owner


class ImportBatch(models.Model):
    """The records that one import created, kept so that it can be undone."""

    # Chosen by the app, which makes a retried request idempotent.
    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(Owner, on_delete=models.CASCADE)
    file_name = models.CharField(max_length=255)
    created_at = models.DateTimeField(default=timezone.now)
    undone_at = models.DateTimeField(null=True)
    unit_ids = ArrayField(models.UUIDField())
    reservation_ids = ArrayField(models.UUIDField())
    # The fingerprint of the row behind each of `reservation_ids`, in the same order.
    row_fingerprints = ArrayField(models.TextField(), default=list)
    reservation_count = models.PositiveIntegerField()
    duplicate_count = models.PositiveIntegerField()

    def __str__(self) -> str:
        return str(self.id)

from uuid import UUID

from django.db.models import QuerySet

from core.errors import NotFoundError
from imports.models import ImportBatch

RECENT_BATCH_COUNT = 10


def find_batch(owner_id: UUID, batch_id: UUID) -> ImportBatch | None:
    """Raise `NotFoundError` for a `batch_id` of another owner."""
    batch = ImportBatch.objects.filter(id=batch_id).first()
    if batch and batch.owner_id != owner_id:
        raise NotFoundError
    return batch


def list_recent_batches(owner_id: UUID) -> QuerySet[ImportBatch]:
    batches = ImportBatch.objects.filter(owner_id=owner_id, undone_at=None, reservation_count__gt=0)
    return batches.defer("reservation_ids").order_by("-created_at")[:RECENT_BATCH_COUNT]

from uuid import UUID

from django.db.models import QuerySet

from core.errors import NotFoundError
from imports.models import ImportBatch
from reservations.selectors import list_reservations

RECENT_BATCH_COUNT = 10


def find_batch(owner_id: UUID, batch_id: UUID) -> ImportBatch | None:
    """Raise `NotFoundError` for a `batch_id` of another owner."""
    batch = ImportBatch.objects.filter(id=batch_id).first()
    if batch and batch.owner_id != owner_id:
        raise NotFoundError
    return batch


def list_recent_batches(owner_id: UUID) -> QuerySet[ImportBatch]:
    batches = ImportBatch.objects.filter(owner_id=owner_id, undone_at=None, reservation_count__gt=0)
    batches = batches.defer("reservation_ids", "row_fingerprints")
    return batches.order_by("-created_at")[:RECENT_BATCH_COUNT]


def get_unit_ids_by_fingerprint(owner_id: UUID) -> dict[str, UUID]:
    """Return the current unit of each imported row whose reservation is not deleted."""
    unit_ids = dict(list_reservations(owner_id).values_list("id", "unit_id"))
    batches = ImportBatch.objects.filter(owner_id=owner_id, undone_at=None)
    return {
        fingerprint: unit_ids[record_id]
        for fingerprints, record_ids in batches.values_list("row_fingerprints", "reservation_ids")
        for fingerprint, record_id in zip(fingerprints, record_ids, strict=False)
        if fingerprint and record_id in unit_ids
    }

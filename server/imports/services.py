from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.utils import timezone

from core.errors import InvalidFieldError
from imports.collisions import check_overlaps, exclude_duplicates
from imports.models import ImportBatch
from imports.rows import ImportRow, build_import_row
from imports.selectors import find_batch, get_unit_ids_by_fingerprint
from payments.models import Payment
from reservations.models import Reservation
from reservations.selectors import list_reservations
from reservations.services import check_reservation_limit, clear_ended_conflicts
from sync.writer import RecordWriter
from units.errors import UnitNotFoundError
from units.models import Unit
from units.selectors import list_units
from units.services import save_unit


def create_batch(
    writer: RecordWriter,
    *,
    id: UUID,
    file_name: str,
    units: Sequence[dict[str, Any]],
    rows: Sequence[dict[str, Any]],
) -> ImportBatch:
    """Store the new `units` and the `rows` that are not duplicates. A known `id` stores nothing."""
    if batch := find_batch(writer.owner.id, id):
        return batch
    unit_ids = [_create_unit(writer, fields) for fields in units]
    import_rows = [build_import_row(**fields) for fields in rows]
    stored = _list_comparable_reservations(writer.owner.id, import_rows)
    imported_fingerprints = get_unit_ids_by_fingerprint(writer.owner.id).keys()
    new_rows = exclude_duplicates(
        [row for row in import_rows if row.fingerprint not in imported_fingerprints], stored
    )
    check_overlaps(new_rows, stored)
    check_reservation_limit(writer, added_count=len(new_rows))
    writer.save_records([row.reservation for row in new_rows])
    writer.save_records([row.payment for row in new_rows if row.payment])
    return ImportBatch.objects.create(
        id=id,
        owner=writer.owner,
        file_name=file_name,
        unit_ids=unit_ids,
        reservation_ids=[row.reservation.id for row in new_rows],
        row_fingerprints=[row.fingerprint for row in new_rows],
        reservation_count=len(new_rows),
        duplicate_count=len(import_rows) - len(new_rows),
    )


def undo_batch(writer: RecordWriter, batch_id: UUID) -> None:
    """Delete the batch's reservations with their payments, and its units that are then empty."""
    batch = find_batch(writer.owner.id, batch_id)
    if batch is None or batch.undone_at:
        return
    # A reservation that a calendar feed has since adopted belongs to that feed.
    imported = list_reservations(writer.owner.id).filter(id__in=batch.reservation_ids)
    reservations = list(imported.filter(calendar_feed_id=None))
    payments = list(Payment.objects.filter(reservation__in=reservations, deleted_at=None))
    for record in [*reservations, *payments]:
        record.mark_deleted()
    writer.save_records(reservations)
    writer.save_records(payments)
    clear_ended_conflicts(writer, {reservation.unit_id for reservation in reservations})
    for unit in list_units(writer.owner.id).filter(id__in=batch.unit_ids):
        if not list_reservations(writer.owner.id).filter(unit=unit).exists():
            unit.mark_deleted()
            save_unit(writer, unit, stored=unit)
    batch.undone_at = timezone.now()
    batch.save(update_fields=["undone_at"])


def _create_unit(writer: RecordWriter, fields: dict[str, Any]) -> UUID:
    unit = Unit(**fields)
    if Unit.objects.filter(id=unit.id).exists():
        raise InvalidFieldError("units", f"“{unit.name}” can’t be added. Choose the file again.")
    save_unit(writer, unit, stored=None)
    return unit.id


def _list_comparable_reservations(owner_id: UUID, rows: Sequence[ImportRow]) -> list[Reservation]:
    """Return the reservations in the units and period of `rows`; raise for an unknown unit."""
    unit_ids = {row.reservation.unit_id for row in rows}
    if list_units(owner_id).filter(id__in=unit_ids).count() < len(unit_ids):
        raise UnitNotFoundError
    reservations = list_reservations(owner_id).filter(
        unit_id__in=unit_ids,
        check_in__lt=max(row.reservation.check_out for row in rows),
        check_out__gt=min(row.reservation.check_in for row in rows),
    )
    return list(reservations)

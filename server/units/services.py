from uuid import UUID

from core.errors import LimitExceededError
from sync.writer import RecordWriter
from units.errors import DuplicateUnitNameError, UnitHasReservationsError
from units.models import MAX_UNIT_COUNT, Unit
from units.selectors import find_unit_by_name, list_units
from units.signals import unit_deleted


def save_unit(writer: RecordWriter, unit: Unit, stored: Unit | None) -> None:
    """Validate and save `unit`. `stored` is its state before the change, None when new."""
    if unit.deleted_at:
        _save_tombstone(writer, unit)
        return
    if stored is None or stored.deleted_at:
        _check_unit_limit(writer.owner.id)
    same_name_unit = find_unit_by_name(writer.owner.id, unit.name)
    if same_name_unit and same_name_unit.id != unit.id:
        raise DuplicateUnitNameError
    writer.save_record(unit)


def _save_tombstone(writer: RecordWriter, unit: Unit) -> None:
    if unit.reservations.filter(deleted_at=None).exists():
        raise UnitHasReservationsError
    writer.save_record(unit)
    unit_deleted.send(Unit, writer=writer, unit=unit)


def _check_unit_limit(owner_id: UUID) -> None:
    if list_units(owner_id).count() >= MAX_UNIT_COUNT:
        raise LimitExceededError(f"You can have at most {MAX_UNIT_COUNT} units.")

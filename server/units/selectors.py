from uuid import UUID

from django.db.models import QuerySet, Value

from units.errors import UnitNotFoundError
from units.models import UnicodeLower, Unit


def list_units(owner_id: UUID) -> QuerySet[Unit]:
    return Unit.objects.filter(owner_id=owner_id, deleted_at=None)


def get_unit(owner_id: UUID, unit_id: UUID) -> Unit:
    """Raise `UnitNotFoundError` for an unknown or deleted unit, or one of another owner."""
    try:
        return list_units(owner_id).get(id=unit_id)
    except Unit.DoesNotExist:
        raise UnitNotFoundError from None


def find_unit_by_name(owner_id: UUID, name: str) -> Unit | None:
    units = list_units(owner_id).alias(name_key=UnicodeLower("name"))
    return units.filter(name_key=UnicodeLower(Value(name))).first()

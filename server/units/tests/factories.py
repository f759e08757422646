from uuid import uuid4

import factory

from accounts.tests.factories import OwnerFactory
from sync.tests.factories import SyncedRecordFactory
from units.models import Unit


class UnitFactory(SyncedRecordFactory):
    class Meta:
        model = Unit

    owner = factory.SubFactory(OwnerFactory)
    name = factory.Sequence(lambda index: f"Room {index}")
    color = "#0f766e"


def put_unit(api_client, record_id=None, **overrides):
    body = {
        "name": "Sea View",
        "color": "#2563eb",
        "sortOrder": 0,
        "updatedAt": "2025-05-01T10:00:00.000Z",
    }
    return api_client.put(f"/units/{record_id or uuid4()}", body | overrides)

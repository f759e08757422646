from datetime import date, timedelta
from decimal import Decimal
from uuid import uuid4

import factory

from reservations.models import Reservation
from sync.tests.factories import SyncedRecordFactory
from units.tests.factories import UnitFactory


class ReservationFactory(SyncedRecordFactory):
    class Meta:
        model = Reservation

    unit = factory.SubFactory(UnitFactory)
    owner = factory.SelfAttribute("unit.owner")
    guest_name = "Marta"
    check_in = date(2031, 6, 10)
    check_out = factory.LazyAttribute(lambda self: self.check_in + timedelta(days=3))
    nightly_fee = Decimal("80.00")
    price_adjustment = Decimal("0.00")
    nights = factory.LazyAttribute(lambda self: (self.check_out - self.check_in).days)
    total = factory.LazyAttribute(
        lambda self: self.nightly_fee * self.nights + self.price_adjustment
    )


def put_reservation(api_client, unit, record_id=None, **overrides):
    body = {
        "unitId": str(unit.id),
        "guestName": "Ken",
        "adults": 2,
        "nightlyFee": "80.00",
        "checkIn": "2031-06-10",
        "checkOut": "2031-06-13",
        "updatedAt": "2025-05-01T10:00:00.000Z",
    }
    return api_client.put(f"/reservations/{record_id or uuid4()}", body | overrides)

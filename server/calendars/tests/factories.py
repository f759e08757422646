from uuid import uuid4

import factory
from django.utils import timezone

from calendars.models import CalendarFeed
from calendars.tasks import poll_due_feeds
from reservations.models import Reservation
from reservations.serializers import ReservationSerializer
from sync.tests.factories import SyncedRecordFactory
from units.tests.factories import UnitFactory


class CalendarFeedFactory(SyncedRecordFactory):
    class Meta:
        model = CalendarFeed

    unit = factory.SubFactory(UnitFactory)
    owner = factory.SelfAttribute("unit.owner")


def put_feed(api_client, unit, url, record_id=None):
    body = {"unitId": str(unit.id), "url": url}
    return api_client.put(f"/calendar-feeds/{record_id or uuid4()}", body)


def edit_reservation(api_client, reservation, **overrides):
    body = {**ReservationSerializer(reservation).data, "updatedAt": timezone.now().isoformat()}
    return api_client.put(f"/reservations/{reservation.id}", body | overrides)


def poll_all_feeds():
    CalendarFeed.objects.update(next_poll_at=timezone.now())
    poll_due_feeds.delay()


def get_feed_reservation():
    return Reservation.objects.get(feed_link__isnull=False)


def summarize_reservations():
    return [
        f"{reservation.check_in:%m-%d} {reservation.check_out:%m-%d} {reservation.status}"
        for reservation in Reservation.objects.filter(deleted_at=None).order_by(
            "check_in", "status"
        )
    ]

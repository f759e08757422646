from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from calendars.models import CalendarFeed, FeedLink, PublishedCalendar
from calendars.publishing import PublishedEvent
from core.errors import NotFoundError
from reservations.models import HOLDS_NIGHTS, MAX_NIGHT_COUNT, Reservation, ReservationStatus


def list_unit_feeds(unit_id: UUID) -> QuerySet[CalendarFeed]:
    return CalendarFeed.objects.filter(unit_id=unit_id, deleted_at=None).order_by("created_at")


def list_due_feeds() -> QuerySet[CalendarFeed]:
    return CalendarFeed.objects.filter(deleted_at=None, next_poll_at__lte=timezone.now())


def get_feed(owner_id: UUID, feed_id: UUID) -> CalendarFeed:
    """Raise `NotFoundError` for an unknown or deleted feed, or one of another owner."""
    try:
        return CalendarFeed.objects.get(id=feed_id, owner_id=owner_id, deleted_at=None)
    except CalendarFeed.DoesNotExist:
        raise NotFoundError from None


def list_matchable_links(
    feed: CalendarFeed, earliest_date: date, uids: Collection[str]
) -> list[FeedLink]:
    """Return the links of `feed`, and those of reservations that it may adopt.

    These are the reservations from the same platform that an earlier feed of the unit released,
    and, with unsaved links, the unit's typed or imported ones. Reservations that ended before
    `earliest_date` are omitted unless their UID is in `uids`.
    """
    is_released = Q(
        ~Q(reservation__status=ReservationStatus.CANCELLED),
        # An adopted tombstone would hide a new event with its dates. Only a duplicate should.
        Q(reservation__deleted_at=None) | Q(original__isnull=False),
        reservation__calendar_feed_id=None,
        reservation__booking_source=feed.booking_source,
    )
    links = FeedLink.objects.select_related("reservation").filter(
        Q(reservation__calendar_feed_id=feed.id) | is_released,
        Q(reservation__check_out__gte=earliest_date) | Q(uid__in=uids),
        feed__unit_id=feed.unit_id,
    )
    unlinked_reservations = Reservation.objects.filter(
        HOLDS_NIGHTS,
        unit_id=feed.unit_id,
        booking_source=feed.booking_source,
        check_in__gte=earliest_date - timedelta(days=MAX_NIGHT_COUNT),
        calendar_feed_id=None,
        feed_link=None,
    )
    return [*links, *(FeedLink(reservation=reservation) for reservation in unlinked_reservations)]


def list_published_events(calendar: PublishedCalendar) -> list[PublishedEvent]:
    """Omit what the destination itself reported for this unit, so that it gets no echo."""
    destination_feeds = list_unit_feeds(calendar.unit_id).filter(
        booking_source=calendar.destination
    )
    rows = (
        Reservation.objects.filter(HOLDS_NIGHTS, unit_id=calendar.unit_id)
        .exclude(calendar_feed_id__in=destination_feeds.values("id"))
        .order_by("check_in", "id")
        .values_list("id", "check_in", "check_out", "synced_at")
    )
    return [PublishedEvent(*row) for row in rows]

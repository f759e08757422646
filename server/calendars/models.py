import secrets

from django.db import models
from django.utils import timezone

from reservations.models import BookingSource, Reservation, ReservationStatus
from sync.models import SyncedRecord
from units.models import Unit

MAX_FEED_COUNT_PER_UNIT = 10
DESTINATION_CHOICES = [
    (value, label) for value, label in BookingSource.choices if value != BookingSource.DIRECT
]


class CalendarFeed(SyncedRecord):
    """A unit's subscription to a platform's calendar."""

    unit = models.ForeignKey(Unit, on_delete=models.CASCADE, related_name="calendar_feeds")
    # A secret: never logged, never returned by the API, and blank in a tombstone.
    url = models.TextField()
    host = models.TextField(editable=False)
    booking_source = models.CharField(
        max_length=16, choices=BookingSource, default=BookingSource.OTHER, editable=False
    )
    failing_since = models.DateTimeField(null=True, editable=False)
    error_message = models.TextField(blank=True, default="", editable=False)

    # Polling state. It changes without advancing the owner's cursor.
    next_poll_at = models.DateTimeField(default=timezone.now)
    last_polled_at = models.DateTimeField(null=True)
    last_success_at = models.DateTimeField(null=True, editable=False)
    failure_count = models.PositiveIntegerField(default=0)
    conditional_headers = models.JSONField(default=dict)
    body_digest = models.CharField(max_length=64, blank=True, default="")
    is_refreshing = models.BooleanField(default=False, editable=False)

    class Meta(SyncedRecord.Meta):
        indexes = [
            *SyncedRecord.Meta.indexes,
            models.Index(
                fields=["next_poll_at"],
                condition=models.Q(deleted_at=None),
                name="calendarfeed_due_idx",
            ),
        ]

    def clear_validators(self) -> None:
        """Make a poll of this instance reconcile the feed even if it is unchanged."""
        self.conditional_headers = {}
        self.body_digest = ""


class FeedLink(models.Model):
    """Ties a reservation to its event. It outlives the feed, so a new feed can adopt it."""

    reservation = models.OneToOneField(
        Reservation, on_delete=models.CASCADE, primary_key=True, related_name="feed_link"
    )
    feed = models.ForeignKey(CalendarFeed, on_delete=models.CASCADE, related_name="links")
    uid = models.TextField(blank=True)
    is_missing = models.BooleanField(default=False)
    status_before_cancellation = models.CharField(
        max_length=16, choices=ReservationStatus, default=ReservationStatus.CONFIRMED
    )
    # Set when the owner declared `reservation` a duplicate of this one.
    original = models.ForeignKey(
        Reservation, on_delete=models.SET_NULL, null=True, related_name="+"
    )

    def __str__(self) -> str:
        return str(self.reservation_id)


def generate_token() -> str:
    return secrets.token_urlsafe(24)


class PublishedCalendar(models.Model):
    unit = models.ForeignKey(
        Unit, on_delete=models.CASCADE, related_name="published_calendars", db_index=False
    )
    destination = models.CharField(max_length=16, choices=DESTINATION_CHOICES)
    token = models.CharField(max_length=32, unique=True, default=generate_token)
    last_requested_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["unit", "destination"], name="publishedcalendar_destination_unique"
            )
        ]

    def __str__(self) -> str:
        return f"{self.unit_id}/{self.destination}"

from datetime import date
from decimal import Decimal

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, RangeOperators
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from sync.models import SyncedRecord
from units.models import MAX_PERSON_COUNT, Unit

MAX_RESERVATION_COUNT = 100_000
MAX_NIGHT_COUNT = 365
MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2199, 12, 31)
DATE_VALIDATORS = [MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)]


class ReservationStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    TENTATIVE = "tentative"
    BLOCKED = "blocked"
    CANCELLED = "cancelled"


class BookingSource(models.TextChoices):
    DIRECT = "direct"
    AIRBNB = "airbnb"
    BOOKING_COM = "bookingCom", "Booking.com"
    VRBO = "vrbo"
    OTHER = "other"


# The query form of `Reservation.holds_nights`.
HOLDS_NIGHTS = models.Q(deleted_at=None) & ~models.Q(status=ReservationStatus.CANCELLED)


class DateRange(models.Func):
    function = "daterange"
    output_field = DateRangeField()


class Reservation(SyncedRecord):
    unit = models.ForeignKey(
        Unit, on_delete=models.CASCADE, related_name="reservations", db_index=False
    )
    status = models.CharField(
        max_length=16, choices=ReservationStatus, default=ReservationStatus.CONFIRMED
    )
    check_in = models.DateField(validators=DATE_VALIDATORS)
    check_out = models.DateField(validators=DATE_VALIDATORS)
    nights = models.PositiveSmallIntegerField(editable=False)

    guest_name = models.CharField(max_length=120, blank=True, default="")
    guest_phone = models.CharField(max_length=40, blank=True, default="")
    guest_email = models.EmailField(blank=True, default="")
    description = models.CharField(max_length=2_000, blank=True, default="")
    adults = models.PositiveSmallIntegerField(
        default=1, validators=[MinValueValidator(1), MaxValueValidator(MAX_PERSON_COUNT)]
    )
    children = models.PositiveSmallIntegerField(
        default=0, validators=[MaxValueValidator(MAX_PERSON_COUNT)]
    )

    nightly_fee = models.DecimalField(
        max_digits=10,
        decimal_places=2,
        default=Decimal(0),
        validators=[MinValueValidator(Decimal(0))],
    )
    # Wide enough to cancel out the highest fee over `MAX_NIGHT_COUNT` nights.
    price_adjustment = models.DecimalField(max_digits=13, decimal_places=2, default=Decimal(0))
    total = models.DecimalField(max_digits=14, decimal_places=2, editable=False)

    notify_check_in = models.BooleanField(default=False)
    notify_check_out = models.BooleanField(default=False)

    booking_source = models.CharField(
        max_length=16, choices=BookingSource, default=BookingSource.DIRECT
    )
    # Set while a calendar feed owns the dates and the cancellation.
    calendar_feed_id = models.UUIDField(null=True, editable=False)
    # Set on a feed reservation that overlaps another one; exempts it from the constraint.
    has_conflict = models.BooleanField(default=False, editable=False)

    class Meta(SyncedRecord.Meta):
        indexes = [
            *SyncedRecord.Meta.indexes,
            models.Index(fields=["unit", "check_in"], name="reservation_unit_dates_idx"),
            models.Index(
                fields=["owner"], condition=models.Q(deleted_at=None), name="reservation_count_idx"
            ),
            models.Index(
                fields=["unit"],
                condition=models.Q(has_conflict=True),
                name="reservation_conflict_idx",
            ),
            models.Index(
                fields=["calendar_feed_id"],
                condition=models.Q(calendar_feed_id__isnull=False),
                name="reservation_feed_idx",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(check_out__gt=models.F("check_in")),
                name="reservation_dates_ordered",
            ),
            models.CheckConstraint(
                condition=models.Q(total__gte=0), name="reservation_total_not_negative"
            ),
            ExclusionConstraint(
                name="reservation_no_overlap",
                expressions=[
                    ("unit", RangeOperators.EQUAL),
                    (DateRange("check_in", "check_out"), RangeOperators.OVERLAPS),
                ],
                condition=HOLDS_NIGHTS & models.Q(has_conflict=False),
                # Checked at the end of each statement, so that one statement can swap two units.
                deferrable=models.Deferrable.IMMEDIATE,
            ),
        ]

    @property
    def holds_nights(self) -> bool:
        """Whether the nights are unavailable to other reservations."""
        return self.deleted_at is None and self.status != ReservationStatus.CANCELLED

from django.core.validators import RegexValidator
from django.db import models

from sync.models import SyncedRecord

CURRENCY_PATTERN = r"^[A-Z]{3}$"
DEFAULT_CURRENCY = "USD"


class TimelineStyle(models.TextChoices):
    RECTANGLE = "rect"
    PARALLELOGRAM = "diagonal"


class TimelinePeriod(models.TextChoices):
    THREE_MONTHS = "pm3"
    SIX_MONTHS = "pm6"
    THIS_YEAR = "thisYear"


class Theme(models.TextChoices):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class OwnerSettings(SyncedRecord):
    timeline_style = models.CharField(
        max_length=16, choices=TimelineStyle, default=TimelineStyle.RECTANGLE
    )
    timeline_period = models.CharField(
        max_length=16, choices=TimelinePeriod, default=TimelinePeriod.THREE_MONTHS
    )
    sound_on = models.BooleanField(default=True)
    vibration_on = models.BooleanField(default=True)
    indicator_rate = models.BooleanField(default=True)
    indicator_occupied = models.BooleanField(default=False)
    indicator_vacant = models.BooleanField(default=True)
    theme = models.CharField(max_length=16, choices=Theme, default=Theme.SYSTEM)
    filters_visible = models.JSONField(default=dict)
    currency = models.CharField(
        max_length=3, default=DEFAULT_CURRENCY, validators=[RegexValidator(CURRENCY_PATTERN)]
    )
    property_name = models.CharField(max_length=80, blank=True, default="")
    # Changes with every upload, so that devices can cache the image by it.
    logo_id = models.UUIDField(null=True, editable=False)

    class Meta(SyncedRecord.Meta):
        constraints = [models.UniqueConstraint(fields=["owner"], name="settings_owner_unique")]

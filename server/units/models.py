from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models
from django.db.models.functions import Lower

from sync.models import SyncedRecord

MAX_UNIT_COUNT = 500
MAX_PERSON_COUNT = 99


class UnicodeLower(Lower):
    """Lowercases by Unicode's rules, whatever the locale of the database."""

    template = '%(function)s(%(expressions)s COLLATE "und-x-icu")'


class Unit(SyncedRecord):
    name = models.CharField(max_length=40)
    color = models.CharField(max_length=7, validators=[RegexValidator(r"^#[0-9a-fA-F]{6}$")])
    sort_order = models.IntegerField(default=0)
    default_nightly_fee = models.DecimalField(
        max_digits=10, decimal_places=2, null=True, validators=[MinValueValidator(Decimal(0))]
    )
    max_guest_count = models.PositiveSmallIntegerField(
        null=True, validators=[MinValueValidator(1), MaxValueValidator(MAX_PERSON_COUNT)]
    )

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.UniqueConstraint(
                models.F("owner"),
                UnicodeLower("name"),
                condition=models.Q(deleted_at=None),
                name="unit_name_unique",
            )
        ]

"""Erases the guest data of reservations that can no longer be restored."""

from datetime import timedelta

from django.utils import timezone

from reservations.models import Reservation
from sync.writer import open_writer

RETENTION_PERIOD = timedelta(days=30)
ERASED_VALUES = {"guest_name": "", "guest_phone": "", "guest_email": "", "description": ""}


def erase_expired_guest_data() -> None:
    """Blank expired tombstones. Devices pull them again, which erases their copies too."""
    # `synced_at` is when the deletion arrived; `deleted_at` comes from a device's clock.
    expired_reservations = Reservation.objects.filter(
        deleted_at__isnull=False, synced_at__lt=timezone.now() - RETENTION_PERIOD
    ).exclude(**ERASED_VALUES)
    for owner_id in expired_reservations.values_list("owner_id", flat=True).distinct():
        with open_writer(owner_id) as writer:
            reservations = list(expired_reservations.filter(owner_id=owner_id))
            for reservation in reservations:
                reservation.assign_fields(ERASED_VALUES)
            writer.save_records(reservations)

from typing import Any

from django.core.management.base import BaseCommand

from sync.services import rotate_sync_epoch


class Command(BaseCommand):
    help = "Make every device pull from the start. Run it after restoring a database backup."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Rotated the sync epoch: owner_count={rotate_sync_epoch()}")

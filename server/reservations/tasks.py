from celery import shared_task

from reservations import erasure


@shared_task
def erase_expired_guest_data() -> None:
    erasure.erase_expired_guest_data()

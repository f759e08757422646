from typing import Any

from anymail.exceptions import AnymailAPIError
from celery import current_app, current_task, shared_task
from celery.signals import worker_init

from calendars import conflicts, polling
from reservations.models import Reservation


@worker_init.connect
def store_worker_concurrency(sender: Any, **kwargs: Any) -> None:
    """Celery does not copy `--concurrency`, or its default, to the configuration."""
    sender.app.conf.worker_concurrency = sender.concurrency


@shared_task
def poll_due_feeds() -> None:
    """Run a poll loop, unless that would leave this worker no process for other tasks."""
    loop_count = max((current_app.conf.worker_concurrency or 1) - 1, 1)
    for loop_index in range(loop_count):
        loop_name = f"{current_task.request.hostname}:{loop_index}"
        if polling.poll_due_feeds(loop_name, _enqueue_conflict_mail):
            return


@shared_task(autoretry_for=(OSError, AnymailAPIError), retry_backoff=30, max_retries=10)
def send_conflict_mail(reservation_ids: list[str]) -> None:
    conflicts.send_conflict_mail(reservation_ids)


def _enqueue_conflict_mail(reservations: list[Reservation]) -> None:
    send_conflict_mail.delay([str(reservation.id) for reservation in reservations])

from anymail.exceptions import AnymailAPIError
from celery import current_task, shared_task

from calendars import conflicts, polling
from reservations.models import Reservation


@shared_task
def poll_due_feeds() -> None:
    polling.poll_due_feeds(str(current_task.request.hostname), _enqueue_conflict_mail)


@shared_task(autoretry_for=(OSError, AnymailAPIError), retry_backoff=30, max_retries=10)
def send_conflict_mail(reservation_ids: list[str]) -> None:
    conflicts.send_conflict_mail(reservation_ids)


def _enqueue_conflict_mail(reservations: list[Reservation]) -> None:
    send_conflict_mail.delay([str(reservation.id) for reservation in reservations])

from anymail.exceptions import AnymailAPIError
from celery import shared_task

from accounts import password_reset, services


# OSError covers SMTP and connection errors.
@shared_task(autoretry_for=(OSError, AnymailAPIError), retry_backoff=5)
def send_password_reset_code(email: str) -> None:
    password_reset.send_reset_code(email)


@shared_task
def delete_expired_credentials() -> None:
    services.delete_expired_credentials()

from django.apps import AppConfig

from calendars.log_redaction import install_token_redaction
from units.signals import unit_deleted


class CalendarsConfig(AppConfig):
    name = "calendars"

    def ready(self) -> None:
        from calendars.services import delete_unit_calendars

        unit_deleted.connect(delete_unit_calendars)
        install_token_redaction()

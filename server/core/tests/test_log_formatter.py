import logging

import pytest
from django.db import IntegrityError

from core.log_formatter import RedactingFormatter
from reservations.tests.factories import ReservationFactory


def test_logged_constraint_violation_names_the_constraint_but_no_guest(unit, caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    guest_fields = {"guest_name": "Marta (VIP). Ruiz", "description": "Cot\n\nAllergy"}
    with pytest.raises(IntegrityError) as error:
        ReservationFactory(unit=unit, total=-1, **guest_fields)

    logging.getLogger(__name__).error("Task raised: %r", error.value, exc_info=error.value)

    assert "reservation_total_not_negative" in caplog.text
    assert [word for word in ("Marta", "Ruiz", "Allergy") if word in caplog.text] == []

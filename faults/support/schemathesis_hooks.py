import os
from datetime import date, timedelta
from itertools import count

import schemathesis

day_indexes = count()


@schemathesis.hook
def before_call(context: schemathesis.HookContext, case: schemathesis.Case, kwargs: dict) -> None:
    """Give schema-valid bodies stored ids and free nights, so that they reach the database."""
    if isinstance(case.body, dict) and case.meta.generation.mode.is_positive:
        check_in = date(2032, 1, 1) + timedelta(days=next(day_indexes))
        valid_values = {
            "unitId": os.environ["STORED_UNIT_ID"],
            "reservationId": os.environ["STORED_RESERVATION_ID"],
            "checkIn": check_in.isoformat(),
            "checkOut": (check_in + timedelta(days=1)).isoformat(),
            "paymentDate": check_in.isoformat(),
        }
        case.body = {name: valid_values.get(name, value) for name, value in case.body.items()}

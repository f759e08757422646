import os
from datetime import date, timedelta
from itertools import count

import schemathesis

# The schema allows an empty string in these fields, which the API mostly rejects.
FALLBACK_VALUES = {"guestName": "Marta", "nightlyFee": "80", "priceAdjustment": "0", "amount": "5"}

day_indexes = count()


@schemathesis.hook
def before_call(context: schemathesis.HookContext, case: schemathesis.Case, kwargs: dict) -> None:
    """Give schema-valid bodies stored ids, free nights and a later time, so that they are saved."""
    if not (isinstance(case.body, dict) and case.meta.generation.mode.is_positive):
        return
    check_in = date(2032, 1, 1) + timedelta(days=next(day_indexes))
    overrides = {
        "unitId": os.environ["STORED_UNIT_ID"],
        "reservationId": os.environ["STORED_RESERVATION_ID"],
        "checkIn": str(check_in),
        "checkOut": str(check_in + timedelta(days=1)),
        "paymentDate": str(check_in),
        "updatedAt": f"{check_in}T00:00:00Z",
        **{name: value for name, value in FALLBACK_VALUES.items() if case.body.get(name) == ""},
    }
    case.body = {name: overrides.get(name, value) for name, value in case.body.items()}

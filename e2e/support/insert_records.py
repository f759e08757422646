"""Bulk-inserts a JSON data set in wire format: `insert_records.py OWNER_ID < data_set.json`."""

import json
import sys
from typing import Any
from uuid import UUID

import django

django.setup()

from django.db import connection

from core.text import to_camel_case
from payments.models import Payment
from reservations.models import Reservation
from reservations.validation import clean_reservation
from sync.models import SyncedRecord
from sync.writer import open_writer
from units.models import Unit


def build_records(model: type[SyncedRecord], rows: list[dict[str, Any]]) -> list[Any]:
    fields = {to_camel_case(field.attname): field for field in model._meta.fields}
    return [
        model(**{fields[key].attname: fields[key].to_python(value) for key, value in row.items()})
        for row in rows
    ]


def insert_records(owner_id: UUID, data_set: dict[str, list[dict[str, Any]]]) -> None:
    reservations = build_records(Reservation, data_set["reservations"])
    for reservation in reservations:
        clean_reservation(reservation)

    with open_writer(owner_id) as writer, connection.cursor() as cursor:
        writer.save_records(build_records(Unit, data_set["units"]))
        writer.save_records(reservations)
        writer.save_records(build_records(Payment, data_set["payments"]))
        # Gives the query planner the statistics that autovacuum keeps for a real database.
        for model in (Unit, Reservation, Payment):
            cursor.execute(f"ANALYZE {model._meta.db_table}")


if __name__ == "__main__":
    insert_records(UUID(sys.argv[1]), json.load(sys.stdin))

from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile


def build_row(unit_id, **overrides):
    row = {
        "rowNumber": 2,
        "unitId": str(unit_id),
        "guestName": "Marta",
        "checkIn": "2031-06-10",
        "checkOut": "2031-06-13",
        "total": "240.00",
    }
    return row | overrides


def build_new_unit(**overrides):
    return {"id": str(uuid4()), "name": "Loft", "color": "#2563eb", "sortOrder": 1} | overrides


def post_import(api_client, rows, **overrides):
    body = {"id": str(uuid4()), "fileName": "bookings.xlsx", "units": [], "rows": rows}
    return api_client.post("/imports", body | overrides)


def pull_active_records(api_client, key):
    return [record for record in api_client.get("/sync").json()[key] if not record["deletedAt"]]


def post_preview(api_client, content, **options):
    body = {"file": SimpleUploadedFile("bookings.csv", content), **options}
    return api_client.post("/imports/preview", body, format="multipart")

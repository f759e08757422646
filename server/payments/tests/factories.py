from uuid import uuid4


def put_payment(api_client, reservation_id, record_id=None, **overrides):
    body = {
        "reservationId": str(reservation_id),
        "amount": "100.00",
        "paymentDate": "2031-05-20",
        "updatedAt": "2025-05-01T10:00:00.000Z",
    }
    return api_client.put(f"/payments/{record_id or uuid4()}", body | overrides)

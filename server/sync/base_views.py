"""The PUT and DELETE routes of a synced entity."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import OwnerView
from core.serializers import validate_data
from sync.serializers import DeletionQuerySerializer, RecordIdSerializer, RecordSerializer
from sync.services import SaveRecord, delete_record, upsert_record
from sync.writer import open_writer

ID_PARAMETER = OpenApiParameter("id", UUID, OpenApiParameter.PATH)


def parse_record_id(text: str) -> UUID:
    """Answer a malformed id with 422, where Django's `uuid` path converter would give 404."""
    record_id: UUID = validate_data(RecordIdSerializer, {"id": text})["id"]
    return record_id


def create_record_view(
    serializer_class: type[RecordSerializer], save_record: SaveRecord[Any]
) -> Callable[..., Any]:
    """Return the view of a `<str:id>` route. `save_record` holds the entity's own rules."""
    model = serializer_class.Meta.model

    class RecordView(OwnerView):
        @extend_schema(
            parameters=[ID_PARAMETER],
            request=serializer_class,
            responses={200: serializer_class, 201: serializer_class},
        )
        def put(self, request: Request, id: str) -> Response:
            """Create, update or restore the record, unless the stored `updatedAt` is as late."""
            record_id = parse_record_id(id)
            # One instance serves the request and the response: building its fields is slow.
            serializer = serializer_class(data=request.data)
            serializer.is_valid(raise_exception=True)
            fields = serializer.validated_data
            with open_writer(self.owner.id) as writer:
                record, is_created = upsert_record(writer, model, record_id, fields, save_record)
            status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
            return Response(serializer.to_representation(record), status_code)

        @extend_schema(
            parameters=[ID_PARAMETER, DeletionQuerySerializer],
            responses={200: serializer_class, 204: None},
        )
        def delete(self, request: Request, id: str) -> Response:
            """Mark the record as deleted, unless the stored `updatedAt` is as late."""
            record_id = parse_record_id(id)
            query = validate_data(DeletionQuerySerializer, request.query_params)
            updated_at = query.get("updated_at", timezone.now())
            with open_writer(self.owner.id) as writer:
                record = delete_record(writer, model, record_id, updated_at, save_record)
            if record is None:
                return Response(status=status.HTTP_204_NO_CONTENT)
            return Response(serializer_class(record).data)

    return RecordView.as_view()

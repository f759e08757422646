from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import OwnerView
from core.serializers import validate_data
from core.throttling import UploadThrottle
from imports.parsing.limits import MAX_FILE_SIZE
from imports.parsing.preview import PreviewOptions, build_preview
from imports.preview_serializers import PreviewSerializer, PreviewUploadSerializer
from imports.request_parsers import LargeJSONParser
from imports.selectors import get_unit_ids_by_fingerprint, list_recent_batches
from imports.serializers import ImportBatchSerializer, ImportSerializer
from imports.services import create_batch, undo_batch
from sync.base_views import ID_PARAMETER, parse_record_id
from sync.writer import open_writer


class PreviewView(OwnerView):
    parser_classes = [MultiPartParser]
    throttle_classes = [UploadThrottle]

    @extend_schema(request=PreviewUploadSerializer, responses=PreviewSerializer)
    def post(self, request: Request) -> Response:
        """Read the reservations in an .xlsx, .xls, .ods or CSV file, and store nothing."""
        options = validate_data(PreviewUploadSerializer, request.data)
        content = options.pop("file").read(MAX_FILE_SIZE + 1)
        preview = build_preview(content, PreviewOptions(**options))
        context = {"unit_ids_by_fingerprint": get_unit_ids_by_fingerprint(self.owner.id)}
        return Response(PreviewSerializer(preview, context=context).data)


class ImportListView(OwnerView):
    parser_classes = [LargeJSONParser]

    @extend_schema(responses=ImportBatchSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return the ten latest imports that can be undone, newest first."""
        return Response(ImportBatchSerializer(list_recent_batches(self.owner.id), many=True).data)

    @extend_schema(request=ImportSerializer, responses={201: ImportBatchSerializer})
    def post(self, request: Request) -> Response:
        """Store the units and rows in one transaction, except rows that are already stored."""
        fields = validate_data(ImportSerializer, request.data)
        with open_writer(self.owner.id) as writer:
            batch = create_batch(writer, **fields)
        return Response(ImportBatchSerializer(batch).data, status.HTTP_201_CREATED)


class ImportView(OwnerView):
    @extend_schema(parameters=[ID_PARAMETER], responses={204: None})
    def delete(self, request: Request, id: str) -> Response:
        """Delete the reservations of an import, and its new units that are then empty."""
        batch_id = parse_record_id(id)
        with open_writer(self.owner.id) as writer:
            undo_batch(writer, batch_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

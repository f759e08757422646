from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import OwnerView
from core.serializers import validate_data
from sync.pull_serializers import PullPageSerializer, PullQuerySerializer
from sync.selectors import get_pull_page


class PullView(OwnerView):
    @extend_schema(parameters=[PullQuerySerializer], responses=PullPageSerializer)
    def get(self, request: Request) -> Response:
        """Return one page of the records written after `since`, with tombstones."""
        query = validate_data(PullQuerySerializer, request.query_params)
        return Response(get_pull_page(self.owner.id, **query))

import gzip

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from accounts.base_views import OwnerView
from core.serializers import validate_data
from sync.pull_serializers import PullPageSerializer, PullQuerySerializer
from sync.selectors import get_pull_page

# Takes half the time of `GZipMiddleware`, whose level is fixed, for a fifth more bytes.
GZIP_LEVEL = 1


class PullView(OwnerView):
    @extend_schema(parameters=[PullQuerySerializer], responses=PullPageSerializer)
    def get(self, request: Request) -> HttpResponse:
        """Return one page of the records written after `since`, with tombstones."""
        query = validate_data(PullQuerySerializer, request.query_params)
        body = get_pull_page(self.owner.id, **query).encode()
        # Sign-out does not clear the phone's HTTP cache, so guest data must stay out of it.
        headers = {"Content-Type": "application/json", "Cache-Control": "no-store"}
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            body = gzip.compress(body, GZIP_LEVEL)
            headers["Content-Encoding"] = "gzip"
        return HttpResponse(body, headers=headers)

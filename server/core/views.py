from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, NotFoundError


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @extend_schema(responses=inline_serializer("Health", {"status": serializers.CharField()}))
    def get(self, request: Request) -> Response:
        """Check that this process reaches the database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NotFoundError().build_body(), status=NotFoundError.status_code)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(ApiError().build_body(), status=ApiError.status_code)

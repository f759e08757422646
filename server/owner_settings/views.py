from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import OwnerView
from core.serializers import validate_data
from core.throttling import UploadThrottle
from owner_settings import selectors, services
from owner_settings.serializers import LogoSerializer, LogoUploadSerializer, SettingsSerializer


class SettingsView(OwnerView):
    @extend_schema(request=SettingsSerializer, responses=SettingsSerializer)
    def put(self, request: Request) -> Response:
        """Update the given fields, unless the stored `updatedAt` is as late."""
        fields = validate_data(SettingsSerializer, request.data)
        return Response(SettingsSerializer(services.update_settings(self.owner.id, fields)).data)


class LogoView(OwnerView):
    parser_classes = [MultiPartParser]
    throttle_classes = [UploadThrottle]

    @extend_schema(responses=LogoSerializer)
    def get(self, request: Request) -> Response:
        """Return the logo as a PNG data URI."""
        return Response(LogoSerializer(selectors.get_logo(self.owner.id)).data)

    @extend_schema(request=LogoUploadSerializer, responses=SettingsSerializer)
    def put(self, request: Request) -> Response:
        """Replace the logo with an image of at most 10 MB and 40 megapixels."""
        file = validate_data(LogoUploadSerializer, request.data)["file"]
        return Response(SettingsSerializer(services.replace_logo(self.owner.id, file)).data)

    @extend_schema(responses={200: SettingsSerializer})
    def delete(self, request: Request) -> Response:
        """Remove the logo."""
        return Response(SettingsSerializer(services.delete_logo(self.owner.id)).data)

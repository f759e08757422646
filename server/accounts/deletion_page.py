"""The web page on which an owner deletes the account without the app, as Google Play requires."""

from rest_framework import serializers
from rest_framework.parsers import FormParser
from rest_framework.renderers import TemplateHTMLRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.selectors import get_owner_by_credentials
from accounts.serializers import CredentialsSerializer
from accounts.services import delete_account
from accounts.throttling import ClientAddressThrottle, PasswordAttemptThrottle
from core.serializers import validate_data
from core.views import PublicView


class DeletionFormSerializer(CredentialsSerializer):
    confirmation = serializers.BooleanField()

    def validate_confirmation(self, is_confirmed: bool) -> bool:
        if not is_confirmed:
            raise serializers.ValidationError("Tick the box to confirm.")
        return is_confirmed


class AccountDeletionPageView(PublicView):
    """Needs no CSRF token: the form carries the password, and the site sets no cookie."""

    parser_classes = [FormParser]
    renderer_classes = [TemplateHTMLRenderer]
    throttle_classes = [ClientAddressThrottle, PasswordAttemptThrottle]
    schema = None

    def get(self, request: Request) -> Response:
        return Response(template_name="accounts/deletion_form.html")

    def post(self, request: Request) -> Response:
        data = validate_data(DeletionFormSerializer, request.data)
        delete_account(get_owner_by_credentials(email=data["email"], password=data["password"]).id)
        return Response(template_name="accounts/deletion_result.html")

    def check_throttles(self, request: Request) -> None:
        if request.method == "POST":
            super().check_throttles(request)

    def handle_exception(self, exc: Exception) -> Response:
        """Show the form again, with the API's error body and the typed email address."""
        error_response = super().handle_exception(exc)
        is_form = self.request.content_type == FormParser.media_type
        return Response(
            {"error": error_response.data, "form": self.request.data if is_form else {}},
            error_response.status_code,
            template_name="accounts/deletion_form.html",
        )

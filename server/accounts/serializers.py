import unicodedata

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from owner_settings.models import CURRENCY_PATTERN, DEFAULT_CURRENCY


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFKC", email).strip().lower()


class NormalizedEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=128, trim_whitespace=False)


class CredentialsSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()
    password = PasswordField()


class RegistrationSerializer(CredentialsSerializer):
    currency = serializers.RegexField(CURRENCY_PATTERN, default=DEFAULT_CURRENCY)


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()


class AccessTokenSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()


class PasswordResetSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()


class PasswordResetConfirmationSerializer(PasswordResetSerializer):
    code = serializers.CharField(max_length=32)
    new_password = PasswordField()


class PasswordChangeSerializer(CamelCaseSerializer):
    password = PasswordField()
    new_password = PasswordField()


class AccountDeletionSerializer(CamelCaseSerializer):
    password = PasswordField()


class OwnerSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()


class SessionSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    owner = OwnerSerializer()

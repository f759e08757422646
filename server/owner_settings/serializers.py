import re

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from owner_settings.models import OwnerSettings
from sync.serializers import RECORD_FIELDS, RecordSerializer

MAX_SCREEN_KEY_COUNT = 50
SCREEN_KEY_PATTERN = re.compile(r"[\w.:-]{1,64}")


def validate_screen_keys(filters_visible: dict[str, bool]) -> None:
    has_valid_keys = all(SCREEN_KEY_PATTERN.fullmatch(key) for key in filters_visible)
    if len(filters_visible) > MAX_SCREEN_KEY_COUNT or not has_valid_keys:
        raise serializers.ValidationError("These filter settings aren’t valid.")


class SettingsSerializer(RecordSerializer):
    filters_visible = serializers.DictField(
        child=serializers.BooleanField(), required=False, validators=[validate_screen_keys]
    )

    class Meta:
        model = OwnerSettings
        fields = [
            *RECORD_FIELDS,
            "timeline_style",
            "timeline_period",
            "sound_on",
            "vibration_on",
            "indicator_rate",
            "indicator_occupied",
            "indicator_vacant",
            "theme",
            "filters_visible",
            "currency",
            "property_name",
            "logo_id",
        ]
        read_only_fields = ["created_at"]


class LogoUploadSerializer(CamelCaseSerializer):
    file = serializers.FileField()


class LogoSerializer(CamelCaseSerializer):
    logo_id = serializers.UUIDField()
    data_uri = serializers.CharField()

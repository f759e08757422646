from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string
from rest_framework import serializers

from core.serializers import CamelCaseSerializer, TimestampField
from owner_settings.serializers import SettingsSerializer
from sync.serializers import RecordSerializer

LIST_SERIALIZERS: dict[str, type[RecordSerializer]] = {
    key: import_string(path) for key, path in settings.SYNC_LIST_SERIALIZERS.items()
}


class PullQuerySerializer(CamelCaseSerializer):
    since = TimestampField(
        required=False, help_text="The `cursor` of the previous page. Omit it for a first sync."
    )


class PullPageSerializer(CamelCaseSerializer):
    settings = SettingsSerializer(allow_null=True)
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    server_time = TimestampField()
    sync_epoch = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        lists = {key: serializer(many=True) for key, serializer in LIST_SERIALIZERS.items()}
        return {**lists, **super().get_fields()}

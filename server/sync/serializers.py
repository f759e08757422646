from typing import Any

from django.db import models
from rest_framework import serializers

from core.serializers import CamelCaseSerializer, TimestampField

RECORD_FIELDS = ["id", "owner_id", "created_at", "updated_at", "deleted_at"]


class RecordSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    # The pull reads columns without calling `to_representation` (see `sync.pull_query`),
    # so every readable field of a subclass must have a column of the model as its source.
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
    }

    owner_id = serializers.UUIDField(read_only=True)
    updated_at = TimestampField()


class RecordIdSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()


class DeletionQuerySerializer(CamelCaseSerializer):
    updated_at = TimestampField(required=False, help_text="Defaults to the server's time.")

from sync.serializers import RECORD_FIELDS, RecordSerializer
from units.models import Unit


class UnitSerializer(RecordSerializer):
    class Meta:
        model = Unit
        fields = [
            *RECORD_FIELDS,
            "name",
            "color",
            "sort_order",
            "default_nightly_fee",
            "max_guest_count",
        ]

from rest_framework import serializers
from rest_framework.reverse import reverse

from calendars.models import DESTINATION_CHOICES, CalendarFeed, PublishedCalendar
from core.serializers import CamelCaseSerializer, TimestampField
from sync.serializers import RECORD_FIELDS, RecordIdSerializer, RecordSerializer


class CalendarFeedSerializer(RecordSerializer):
    """`lastSuccessAt` and `isRefreshing` change without advancing the cursor of the pull."""

    unit_id = serializers.UUIDField()

    class Meta:
        model = CalendarFeed
        fields = [
            *RECORD_FIELDS,
            "unit_id",
            "host",
            "booking_source",
            "failing_since",
            "error_message",
            "last_success_at",
            "is_refreshing",
        ]


class FeedSubscriptionSerializer(CamelCaseSerializer):
    unit_id = serializers.UUIDField()
    url = serializers.CharField(max_length=2_000, help_text="An http, https or webcal URL.")


class FeedDeletionQuerySerializer(CamelCaseSerializer):
    delete_upcoming = serializers.BooleanField(
        default=False, help_text="Also delete the feed's reservations that check in from today on."
    )


class DuplicateSerializer(CamelCaseSerializer):
    reservation_id = serializers.UUIDField(help_text="The feed's reservation, which is deleted.")
    original_id = serializers.UUIDField(help_text="The overlapping reservation, which is kept.")


class PublishedCalendarPathSerializer(RecordIdSerializer):
    destination = serializers.ChoiceField(DESTINATION_CHOICES)


class PublishedCalendarSerializer(CamelCaseSerializer):
    destination = serializers.ChoiceField(DESTINATION_CHOICES)
    url = serializers.SerializerMethodField()
    last_requested_at = TimestampField(allow_null=True)

    def get_url(self, calendar: PublishedCalendar) -> str:
        return reverse("published-calendar", args=[calendar.token], request=self.context["request"])


class UnitCalendarsSerializer(CamelCaseSerializer):
    calendar_feeds = CalendarFeedSerializer(many=True)
    published_calendars = PublishedCalendarSerializer(many=True)

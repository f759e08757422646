from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import OwnerView
from calendars import serializers, services
from calendars.models import DESTINATION_CHOICES, CalendarFeed, PublishedCalendar
from calendars.publishing import render_calendar
from calendars.selectors import list_published_events, list_unit_feeds
from calendars.serializers import CalendarFeedSerializer, PublishedCalendarSerializer
from core.serializers import validate_data
from core.throttling import FailOpenThrottle
from sync.base_views import ID_PARAMETER, parse_record_id
from sync.services import delete_record, upsert_record
from sync.writer import open_writer
from units.selectors import get_unit

DESTINATION_PARAMETER = OpenApiParameter(
    "destination", str, OpenApiParameter.PATH, enum=[value for value, _ in DESTINATION_CHOICES]
)


class FeedThrottle(FailOpenThrottle):
    scope = "calendar_feed"


@extend_schema(parameters=[ID_PARAMETER])
class FeedView(OwnerView):
    throttle_classes = [FeedThrottle]

    @extend_schema(
        request=serializers.FeedSubscriptionSerializer,
        responses={200: CalendarFeedSerializer, 201: CalendarFeedSerializer},
    )
    def put(self, request: Request, id: str) -> Response:
        """Subscribe a unit to a feed, or replace the feed's URL. A worker then polls it."""
        feed_id = parse_record_id(id)
        fields = validate_data(serializers.FeedSubscriptionSerializer, request.data)
        with open_writer(self.owner.id) as writer:
            fields["updated_at"] = timezone.now()
            feed, is_created = upsert_record(
                writer, CalendarFeed, feed_id, fields, services.save_feed
            )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(CalendarFeedSerializer(feed).data, status_code)

    @extend_schema(
        parameters=[serializers.FeedDeletionQuerySerializer],
        responses={200: CalendarFeedSerializer, 204: None},
    )
    def delete(self, request: Request, id: str) -> Response:
        """Unsubscribe. The feed's reservations become ordinary ones."""
        feed_id = parse_record_id(id)
        query = validate_data(serializers.FeedDeletionQuerySerializer, request.query_params)
        with open_writer(self.owner.id) as writer:
            if query["delete_upcoming"]:
                services.delete_upcoming_reservations(writer, feed_id)
            feed = delete_record(writer, CalendarFeed, feed_id, timezone.now(), services.save_feed)
        if feed is None:
            return Response(status=status.HTTP_204_NO_CONTENT)
        return Response(CalendarFeedSerializer(feed).data)


class FeedRefreshView(OwnerView):
    throttle_classes = [FeedThrottle]

    @extend_schema(parameters=[ID_PARAMETER], request=None, responses={202: CalendarFeedSerializer})
    def post(self, request: Request, id: str) -> Response:
        """Have a worker poll the feed now. `isRefreshing` is true until it has."""
        feed_id = parse_record_id(id)
        with open_writer(self.owner.id) as writer:
            feed = services.refresh_feed(writer, feed_id)
        return Response(CalendarFeedSerializer(feed).data, status.HTTP_202_ACCEPTED)


class DuplicateView(OwnerView):
    @extend_schema(request=serializers.DuplicateSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Resolve a conflict by declaring one reservation a duplicate of the other."""
        fields = validate_data(serializers.DuplicateSerializer, request.data)
        with open_writer(self.owner.id) as writer:
            services.mark_duplicate(writer, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class UnitCalendarsView(OwnerView):
    @extend_schema(parameters=[ID_PARAMETER], responses=serializers.UnitCalendarsSerializer)
    def get(self, request: Request, id: str) -> Response:
        """List the unit's feeds, with their current polling state, and its published calendars."""
        unit = get_unit(self.owner.id, parse_record_id(id))
        calendars = {
            "calendar_feeds": list_unit_feeds(unit.id),
            "published_calendars": unit.published_calendars.order_by("destination"),
        }
        serializer = serializers.UnitCalendarsSerializer(calendars, context={"request": request})
        return Response(serializer.data)


@extend_schema(parameters=[ID_PARAMETER, DESTINATION_PARAMETER])
class PublishedCalendarView(OwnerView):
    @extend_schema(request=None, responses=PublishedCalendarSerializer)
    def put(self, request: Request, **path_parameters: str) -> Response:
        """Return the unit's secret URL for the destination, creating it if there is none."""
        path = validate_data(serializers.PublishedCalendarPathSerializer, path_parameters)
        with open_writer(self.owner.id) as writer:
            calendar = services.publish_calendar(writer, path["id"], path["destination"])
        return Response(PublishedCalendarSerializer(calendar, context={"request": request}).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, **path_parameters: str) -> Response:
        """Revoke the URL. A later PUT creates a different one."""
        path = validate_data(serializers.PublishedCalendarPathSerializer, path_parameters)
        with open_writer(self.owner.id) as writer:
            services.revoke_calendar(writer, path["id"], path["destination"])
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_safe
@never_cache
def serve_published_calendar(request: HttpRequest, token: str) -> HttpResponse:
    calendar = get_object_or_404(PublishedCalendar.objects.select_related("unit"), token=token)
    services.record_calendar_request(calendar)
    body = render_calendar(
        list_published_events(calendar),
        unit_name=calendar.unit.name,
        destination=calendar.destination,
    )
    return HttpResponse(body, content_type="text/calendar; charset=utf-8")

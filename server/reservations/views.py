from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import OwnerView
from core.serializers import validate_data
from reservations.serializers import ReservationSerializer, SwapResultSerializer, SwapSerializer
from reservations.services import save_reservation, swap_reservation_units
from sync.base_views import create_record_view
from sync.writer import open_writer

reservation_view = create_record_view(ReservationSerializer, save_reservation)


class SwapView(OwnerView):
    @extend_schema(request=SwapSerializer, responses=SwapResultSerializer)
    def post(self, request: Request) -> Response:
        """Move two reservations to new units atomically."""
        data = validate_data(SwapSerializer, request.data)
        unit_ids = {assignment["id"]: assignment["unit_id"] for assignment in data["reservations"]}
        with open_writer(self.owner.id) as writer:
            reservations = swap_reservation_units(writer, unit_ids, data["updated_at"])
        return Response(SwapResultSerializer({"reservations": reservations}).data)

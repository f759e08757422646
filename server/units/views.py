from sync.base_views import create_record_view
from units.serializers import UnitSerializer
from units.services import save_unit

unit_view = create_record_view(UnitSerializer, save_unit)

from payments.serializers import PaymentSerializer
from payments.services import save_payment
from sync.base_views import create_record_view

payment_view = create_record_view(PaymentSerializer, save_payment)

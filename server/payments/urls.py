from django.urls import path

from payments.views import payment_view

urlpatterns = [path("payments/<str:id>", payment_view)]

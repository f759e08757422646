from django.urls import path

from reservations.views import SwapView, reservation_view

urlpatterns = [
    path("reservations/<str:id>", reservation_view),
    path("reservation-swaps", SwapView.as_view()),
]

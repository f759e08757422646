from django.urls import path

from units.views import unit_view

urlpatterns = [path("units/<str:id>", unit_view)]

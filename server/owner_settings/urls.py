from django.urls import path

from owner_settings.views import LogoView, SettingsView

urlpatterns = [
    path("settings", SettingsView.as_view()),
    path("settings/logo", LogoView.as_view()),
]

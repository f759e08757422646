from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("sync.urls")),
    path("", include("units.urls")),
    path("", include("reservations.urls")),
    path("", include("payments.urls")),
    path("", include("owner_settings.urls")),
    path("", include("calendars.urls")),
    path("", include("imports.urls")),
]

handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"

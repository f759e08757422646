from django.urls import path

from calendars import views

urlpatterns = [
    path("calendar-feeds/<str:id>", views.FeedView.as_view()),
    path("calendar-feeds/<str:id>/refresh", views.FeedRefreshView.as_view()),
    path("reservation-duplicates", views.DuplicateView.as_view()),
    path("units/<str:id>/calendars", views.UnitCalendarsView.as_view()),
    path(
        "units/<str:id>/published-calendars/<str:destination>",
        views.PublishedCalendarView.as_view(),
    ),
    path("calendars/<slug:token>.ics", views.serve_published_calendar, name="published-calendar"),
]

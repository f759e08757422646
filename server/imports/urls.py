from django.urls import path

from imports.views import ImportListView, ImportView, PreviewView

urlpatterns = [
    path("imports", ImportListView.as_view()),
    path("imports/preview", PreviewView.as_view()),
    path("imports/<str:id>", ImportView.as_view()),
]

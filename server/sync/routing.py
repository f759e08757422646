from django.urls import path

from sync.consumers import ChangeNotificationConsumer

websocket_urlpatterns = [path("ws/sync", ChangeNotificationConsumer.as_asgi())]

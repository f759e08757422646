import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# Django must be set up before the views and consumers import models.
http_application = get_asgi_application()

import config.urls  # noqa: E402, F401
from sync.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)

# Keeps the imported modules out of full garbage collections, which pause every request.
gc.freeze()

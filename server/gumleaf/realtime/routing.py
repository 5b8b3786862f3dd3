from collections.abc import Callable
from typing import Any

from django.urls import path

from gumleaf.realtime.consumers import CentreChangeConsumer

# Widened, because django-stubs types path() for HTTP views only.
_events_application: Callable[..., Any] = CentreChangeConsumer.as_asgi()

websocket_urlpatterns = [path("events", _events_application)]

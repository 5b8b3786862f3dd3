from django.urls import path

from gumleaf.realtime.consumers import CentreChangeConsumer

websocket_urlpatterns = [path("events", CentreChangeConsumer.as_asgi())]

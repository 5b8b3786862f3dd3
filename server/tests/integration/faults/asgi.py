"""The production application, with outbound timeouts that a slow test machine cannot reach."""

from importlib import import_module

from django.conf import settings

from gumleaf.config.asgi import application

__all__ = ["application"]

OUTBOUND_TIMEOUT_SECONDS = 600

settings.CENTRE_SYSTEM_TIMEOUT_SECONDS = OUTBOUND_TIMEOUT_SECONDS
model_client = import_module("gumleaf.assistant.language_model.client")
model_client.TOTAL_TIMEOUT_SECONDS = OUTBOUND_TIMEOUT_SECONDS

import gc
import logging
import os
import warnings
from importlib import import_module
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application


def create_application() -> ProtocolTypeRouter:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "gumleaf.config.settings")
    http_application = get_asgi_application()
    logging.captureWarnings(True)
    # WhiteNoise reads the admin site's few small files synchronously.
    warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")

    # These modules import models, which requires the set-up above.
    from gumleaf.assistant.interpreter import load_interpreter
    from gumleaf.config.body_limit import BodyLimitMiddleware
    from gumleaf.realtime.routing import websocket_urlpatterns

    # Otherwise each worker's first request would import every view and load the interpreter.
    import_module(settings.ROOT_URLCONF)
    load_interpreter()
    if settings.ASSISTANT_MODEL_URL or settings.TRANSCRIPTION_URL:
        import_module("openai")
    # Otherwise each full collection would scan the objects loaded so far, and stall requests.
    gc.collect()
    gc.freeze()
    # The stubs of URLRouter accept only a private subclass of URLPattern.
    routes: list[Any] = websocket_urlpatterns
    return ProtocolTypeRouter(
        {"http": BodyLimitMiddleware(http_application), "websocket": URLRouter(routes)}
    )


application = create_application()

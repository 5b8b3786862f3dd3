"""Limits request bodies. Django's ASGI handler stores a whole body before any check runs."""

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from django.conf import settings

from gumleaf.common.errors import RequestTooLargeError
from gumleaf.common.exception_handler import render_error

# Above the limit of every upload, so that a file slightly over its own gets a specific error.
MAX_UPLOAD_BYTES = 25 * 1024 * 1024


class BodyLimitMiddleware:
    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        headers = dict(scope["headers"])
        is_upload = headers.get(b"content-type", b"").startswith(b"multipart/form-data")
        max_byte_count = MAX_UPLOAD_BYTES if is_upload else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        try:
            if int(headers.get(b"content-length", 0)) > max_byte_count:
                raise RequestTooLargeError
            await self.application(scope, _limit_received_bytes(receive, max_byte_count), send)
        except RequestTooLargeError as error:
            await _send_error(error, send)


def _limit_received_bytes(receive: ASGIReceiveCallable, max_byte_count: int) -> ASGIReceiveCallable:
    """Count the bytes as they arrive, since a chunked body has no Content-Length."""
    byte_count = 0

    async def receive_event() -> ASGIReceiveEvent:
        nonlocal byte_count
        event = await receive()
        if event["type"] == "http.request":
            byte_count += len(event["body"])
        if byte_count > max_byte_count:
            raise RequestTooLargeError
        return event

    return receive_event


async def _send_error(error: RequestTooLargeError, send: ASGISendCallable) -> None:
    response = render_error(error.status_code, error.code, error.message)
    await send(
        {
            "type": "http.response.start",
            "status": response.status_code,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": response.content, "more_body": False})

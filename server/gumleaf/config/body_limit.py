"""Limits request bodies. Django's ASGI handler stores a whole body before any check runs."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from gumleaf.common.errors import RequestTooLargeError
from gumleaf.common.exception_handler import render_error

Receive = Callable[[], Awaitable[Mapping[str, Any]]]
Send = Callable[[Mapping[str, Any]], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]

# Above the limit of every upload, so that a file slightly over its own gets a specific error.
MAX_UPLOAD_BYTES = 25 * 1024 * 1024


def limit_body_size(application: Application) -> Application:
    async def handle_request(scope: dict[str, Any], receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        is_upload = headers.get(b"content-type", b"").startswith(b"multipart/form-data")
        max_byte_count = MAX_UPLOAD_BYTES if is_upload else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        try:
            if int(headers.get(b"content-length", 0)) > max_byte_count:
                raise RequestTooLargeError
            await application(scope, _limit_received_bytes(receive, max_byte_count), send)
        except RequestTooLargeError as error:
            await _send_error(error, send)

    return handle_request


def _limit_received_bytes(receive: Receive, max_byte_count: int) -> Receive:
    """Count the bytes as they arrive, since a chunked body has no Content-Length."""
    byte_count = 0

    async def receive_message() -> Mapping[str, Any]:
        nonlocal byte_count
        message = await receive()
        byte_count += len(message.get("body", b""))
        if byte_count > max_byte_count:
            raise RequestTooLargeError
        return message

    return receive_message


async def _send_error(error: RequestTooLargeError, send: Send) -> None:
    response = render_error(error.status_code, error.code, error.message)
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})

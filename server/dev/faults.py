"""Simulates a 403, a timeout or a lost connection on every API route."""

import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from typing import Any

from gumleaf.common.errors import AccessDeniedError

Scope = dict[str, Any]
Receive = Callable[[], Awaitable[dict[str, Any]]]
Send = Callable[[dict[str, Any]], Awaitable[None]]

EXEMPT_PATH_PREFIXES = ("/admin/", "/dev/", "/static/")


class FaultMode(StrEnum):
    NONE = "none"
    FORBIDDEN = "forbidden"
    TIMEOUT = "timeout"
    OFFLINE = "offline"


@dataclass(kw_only=True)
class FaultState:
    mode: FaultMode


fault_state = FaultState(mode=FaultMode.NONE)


class FaultMiddleware:
    """ASGI middleware, because a Django response cannot break the connection."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        mode = _get_request_mode(scope)
        if mode == FaultMode.NONE:
            await self.application(scope, receive, send)
        elif scope["type"] == "websocket":
            await send({"type": "websocket.close"})
        elif mode == FaultMode.FORBIDDEN:
            await _send_forbidden(send)
        elif mode == FaultMode.TIMEOUT:
            await _wait_for_disconnect(receive)
        else:
            # uvicorn closes the connection when a response is started and never completed.
            await send({"type": "http.response.start", "status": HTTPStatus.SERVICE_UNAVAILABLE})


def _get_request_mode(scope: Scope) -> FaultMode:
    path = scope["path"]
    if path.startswith(EXEMPT_PATH_PREFIXES) or scope.get("method") == "OPTIONS":
        return FaultMode.NONE
    if fault_state.mode == FaultMode.FORBIDDEN and path.startswith(("/auth/", "/health/")):
        return FaultMode.NONE
    return fault_state.mode


async def _send_forbidden(send: Send) -> None:
    error = AccessDeniedError()
    body = json.dumps({"code": error.code, "message": error.message, "fieldErrors": []})
    headers = [(b"content-type", b"application/json"), (b"access-control-allow-origin", b"*")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body.encode()})


async def _wait_for_disconnect(receive: Receive) -> None:
    while (await receive())["type"] != "http.disconnect":
        pass

import json

import pytest
from asgiref.sync import async_to_sync
from channels.db import database_sync_to_async
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator

from gumleaf.centres.events import publish_centre_change
from gumleaf.realtime.routing import websocket_urlpatterns
from tests.access.callers import Caller, create_caller_token
from tests.access.matrix import ALLOWED, FORBIDDEN, SOCKETS, UNAUTHENTICATED, get_expected_outcomes

RECEIVE_TIMEOUT_SECONDS = 30


@async_to_sync
async def get_socket_outcome(path, token, data):
    socket = WebsocketCommunicator(URLRouter(websocket_urlpatterns), path)
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    try:
        await socket.send_to(token or "no-token")
        if (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] == "websocket.close":
            return UNAUTHENTICATED
        # Every subscriber gets one of the two events, so the test never waits for an absence.
        for centre in (data.centre, data.other_centre):
            await database_sync_to_async(publish_centre_change)(centre.id)
        event = json.loads(await socket.receive_from(RECEIVE_TIMEOUT_SECONDS))
        return ALLOWED if event["centreId"] == str(data.centre.id) else FORBIDDEN
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


def test_every_socket_is_in_the_matrix():
    assert {f"/{route.pattern}" for route in websocket_urlpatterns} == set(SOCKETS)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", SOCKETS)
@pytest.mark.parametrize("caller", Caller)
def test_centre_event_reaches_only_the_sockets_callers(path, caller, data):
    outcome = get_socket_outcome(path, create_caller_token(caller, data), data)

    assert outcome == get_expected_outcomes(SOCKETS[path])[caller]

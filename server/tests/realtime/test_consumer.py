import datetime as dt
from unittest.mock import Mock

import pytest
import pytest_asyncio
from channels.db import database_sync_to_async
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator

from gumleaf.accounts.models import CentreMembership, Session, User
from gumleaf.accounts.sessions import create_session
from gumleaf.centres.events import publish_centre_change
from gumleaf.realtime import consumers, recipients
from gumleaf.realtime.routing import websocket_urlpatterns
from tests.clock import NOW

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

RECEIVE_TIMEOUT_SECONDS = 10
ACCESS_DENIED = {"type": "websocket.close", "code": consumers.ACCESS_DENIED_CLOSE_CODE}

publish_change = database_sync_to_async(publish_centre_change)


@pytest.fixture
def token(educator):
    return create_session(educator.user)


@pytest_asyncio.fixture
async def open_socket():
    sockets = []

    async def connect_socket(path="/events"):
        sockets.append(WebsocketCommunicator(URLRouter(websocket_urlpatterns), path))
        await sockets[-1].connect(RECEIVE_TIMEOUT_SECONDS)
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@pytest_asyncio.fixture
async def subscribed_socket(open_socket, token):
    return await subscribe_socket(await open_socket(), token)


async def subscribe_socket(socket, token):
    await socket.send_to(token)
    assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "subscribed"}
    return socket


def revoke_session():
    Session.objects.all().delete()


def expire_session():
    Session.objects.update(last_active_at=NOW - dt.timedelta(hours=12))


def remove_membership():
    CentreMembership.objects.update(is_active=False)


def deactivate_user():
    User.objects.update(is_active=False)


async def test_member_receives_an_event_that_names_only_the_centre(subscribed_socket, centre):
    await publish_change(centre.id)

    event = await subscribed_socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    assert event == {"type": "centreChanged", "centreId": str(centre.id), "isCareOnly": False}


async def test_care_only_flag_reaches_the_socket(subscribed_socket, centre):
    await publish_change(centre.id, is_care_only=True)

    event = await subscribed_socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    assert event["isCareOnly"] is True


async def test_another_centres_event_is_not_received(subscribed_socket, other_centre):
    await publish_change(other_centre.id)

    assert await subscribed_socket.receive_nothing()


async def test_token_in_the_url_does_not_subscribe(open_socket, token, centre):
    socket = await open_socket(f"/events?token={token}")

    await publish_change(centre.id)

    assert await socket.receive_nothing()


@pytest.mark.parametrize("frame", [{"text_data": "unknown"}, {"bytes_data": b"\x00"}])
async def test_invalid_token_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send_to(**frame)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == ACCESS_DENIED


async def test_socket_that_sends_no_token_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    message = await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
    assert message["code"] == consumers.TIMEOUT_CLOSE_CODE


async def test_messages_after_the_token_are_ignored(subscribed_socket):
    await subscribed_socket.send_to("unknown")

    assert await subscribed_socket.receive_nothing()


@pytest.mark.parametrize(
    "remove_access", [revoke_session, expire_session, remove_membership, deactivate_user]
)
async def test_lost_access_closes_the_socket_at_the_next_event(
    subscribed_socket, centre, remove_access
):
    await publish_change(centre.id)
    await subscribed_socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)
    await database_sync_to_async(remove_access)()

    await publish_change(centre.id)

    assert await subscribed_socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == ACCESS_DENIED


async def test_subscribing_is_not_session_activity(open_socket, token, clock):
    clock.shift(dt.timedelta(hours=1))

    await subscribe_socket(await open_socket(), token)

    assert (await Session.objects.aget()).last_active_at == NOW


async def test_sockets_share_one_access_query_for_each_event(
    open_socket, token, centre, monkeypatch
):
    query = Mock(wraps=recipients._get_member_session_ids)
    monkeypatch.setattr(recipients, "_get_member_session_ids", query)
    sockets = [await subscribe_socket(await open_socket(), token) for _ in range(20)]

    await publish_change(centre.id)
    for socket in sockets:
        await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    assert query.call_count == 1

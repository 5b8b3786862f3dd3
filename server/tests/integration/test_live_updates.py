import json

import pytest

from dev.production.processes import START_TIMEOUT_SECONDS
from gumleaf.accounts.sessions import create_session
from tests.action_requests import build_item, save_records
from tests.factories import MembershipFactory, RoomFactory
from tests.integration.clients import JsonClient, subscribe_to_events

pytestmark = pytest.mark.integration


def save_staff_sign_in(client, room):
    save_records(client, room.centre, build_item("sign_in_staff", destinationRoomId=str(room.id)))


def create_member_token(centre):
    return create_session(MembershipFactory(centre=centre).user)


def test_sign_in_on_one_server_reaches_a_socket_on_another(deployment):
    room = RoomFactory()
    writer_url, reader_url = deployment.start_web_servers(count=2)
    writer = JsonClient(deployment, writer_url, create_member_token(room.centre))

    with subscribe_to_events(reader_url, create_member_token(room.centre)) as socket:
        save_staff_sign_in(writer, room)
        event = json.loads(socket.recv(START_TIMEOUT_SECONDS))

    assert event == {"type": "centreChanged", "centreId": str(room.centre_id), "isCareOnly": False}


def test_sign_in_is_saved_and_polled_during_a_redis_outage(deployment):
    room = RoomFactory()
    [base_url] = deployment.start_web_servers()
    client = JsonClient(deployment, base_url, create_member_token(room.centre))
    deployment.stop_redis()

    save_staff_sign_in(client, room)

    assert client.get("/ratios").json()[0]["service"]["educatorCount"] == 1

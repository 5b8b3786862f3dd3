import json

import pytest
from websockets.sync.client import connect

from gumleaf.accounts.sessions import create_session
from tests.factories import MembershipFactory, RoomFactory

pytestmark = pytest.mark.integration

RECEIVE_TIMEOUT_SECONDS = 30


def confirm_staff_sign_in(client, room):
    item = {"arguments": {"tool": "sign_in_staff", "destinationRoomId": str(room.id)}}
    proposal = {"centreId": str(room.centre_id), "content": {"kind": "records", "items": [item]}}
    action = client.post("/actions", json=proposal).json()
    confirmation = {
        "version": action["version"],
        "selectedItemIds": [item["id"] for item in action["content"]["items"]],
    }
    return client.post(f"/actions/{action['id']}/confirm", json=confirmation).json()


def create_member_token(centre):
    return create_session(MembershipFactory(centre=centre).user)


def test_sign_in_on_one_server_reaches_a_socket_on_another(deployment):
    room = RoomFactory()
    writer_url, reader_url = deployment.start_web_servers(count=2)
    writer = deployment.create_client(writer_url, create_member_token(room.centre))

    with connect(f"{reader_url.replace('http', 'ws')}/events", proxy=None) as socket:
        socket.send(create_member_token(room.centre))
        assert json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS)) == {"type": "subscribed"}
        confirm_staff_sign_in(writer, room)
        event = json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))

    assert event == {"type": "centreChanged", "centreId": str(room.centre_id)}


def test_sign_in_is_saved_and_polled_during_a_redis_outage(deployment):
    room = RoomFactory()
    [base_url] = deployment.start_web_servers()
    client = deployment.create_client(base_url, create_member_token(room.centre))
    deployment.stop_redis()

    action = confirm_staff_sign_in(client, room)

    assert action["state"] == "done"
    assert client.get("/ratios").json()[0]["service"]["educatorCount"] == 1

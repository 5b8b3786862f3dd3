import json
import signal

import pytest

from dev.production.processes import wait_until
from gumleaf.accounts.sessions import create_session
from tests.action_requests import build_item, post_confirm, save_records
from tests.chat_requests import get_action, send_request
from tests.integration.clients import subscribe_to_events
from tests.integration.faults.cards import assert_saved_exactly

pytestmark = pytest.mark.integration


@pytest.fixture
def stopped_redis(deployment):
    deployment.stop_redis()
    yield
    deployment.start_redis()


@pytest.fixture
def unresponsive_redis(deployment):
    deployment.redis_process.send_signal(signal.SIGSTOP)
    yield
    deployment.redis_process.send_signal(signal.SIGCONT)


@pytest.mark.parametrize("outage", ["stopped_redis", "unresponsive_redis"])
def test_chat_request_is_saved_once_during_an_outage(request, outage, clients, centre, children):
    request.getfixturevalue(outage)

    card = get_action(send_request(clients[0], "Wet nappy for the whole room", centre))
    post_confirm(clients[0], card)

    assert_saved_exactly(post_confirm(clients[1], card).json())


@pytest.mark.parametrize("outage", ["stopped_redis", "unresponsive_redis"])
def test_password_reset_is_refused_during_an_outage(request, outage, clients):
    request.getfixturevalue(outage)

    response = clients[0].post("/auth/password-reset", {"email": "jess@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_open_socket_gets_events_again_after_a_restart(
    deployment, base_urls, clients, centre, educator, children
):
    headcount = build_item("record_headcount", children[0], item={"isSelected": True})

    def save_and_receive_event():
        save_records(clients[0], centre, headcount)
        try:
            return socket.recv(timeout=1)
        except TimeoutError:
            return None

    with subscribe_to_events(base_urls[1], create_session(educator.user)) as socket:
        deployment.stop_redis()
        deployment.start_redis()
        event = json.loads(wait_until(save_and_receive_event))

    assert event == {"type": "centreChanged", "centreId": str(centre.id), "isCareOnly": True}

import pytest

from dev.production.processes import wait_until
from tests.chat_requests import post_chat
from tests.stub_server import StubReply

pytestmark = pytest.mark.integration

REQUEST_COUNT = 30
UNKNOWN_PHRASING = "purple monkey dishwasher"


def test_ratios_answers_while_30_chat_requests_wait_on_the_model(
    create_stub, executor, clients, centre, children
):
    client = clients[0]
    with create_stub("ASSISTANT_MODEL_URL") as model:
        model.replies = [StubReply(is_delayed=True)] * REQUEST_COUNT
        chats = []
        for _ in range(REQUEST_COUNT):
            chats.append(executor.submit(post_chat, client, UNKNOWN_PHRASING, centre))
            wait_until(lambda: len(model.requests) == len(chats))

        [report] = client.get("/ratios").json()
        waiting_count = sum(not chat.done() for chat in chats)

    assert report["service"]["childCount"] == len(children)
    assert waiting_count == REQUEST_COUNT
    assert {chat.result().json()["code"] for chat in chats} == {"assistant_unavailable"}

import pytest

from gumleaf.assistant.interpreter import Reference
from gumleaf.assistant.registry import TOOLS as CHAT_TOOLS
from tests.access.callers import map_callers
from tests.access.matrix import (
    LEADERS,
    MANAGERS,
    OWNER,
    STORED_REPLIES,
    classify_response,
    get_expected_outcomes,
)
from tests.action_requests import build_item, patch_records, post_confirm
from tests.chat_requests import REFUSAL, get_action, send_request


@pytest.fixture
def store_reply(manager_client, centre, set_tool_call):
    def call_tool(name, **arguments):
        set_tool_call(name, **arguments)
        return send_request(manager_client, "A request", centre)

    return call_tool


def find_reply_readers(data):
    def can_read_reply(client):
        messages = client.get("/chat/messages").json().get("messages", [])
        replies = [message for message in messages if message["role"] == "assistant"]
        return any(reply["text"] != REFUSAL or reply["cards"] for reply in replies)

    return {caller for caller, can_read in map_callers(data, can_read_reply).items() if can_read}


@pytest.mark.parametrize("name", CHAT_TOOLS)
def test_stored_reply_needs_the_current_permission(name, data, store_reply):
    store_reply(name)

    assert find_reply_readers(data) == STORED_REPLIES[name] & OWNER


def test_stored_card_about_a_colleague_needs_a_manager(data, store_reply):
    store_reply("sign_in_staff", staff=Reference("Jess", (str(data.colleague.id),)))

    assert find_reply_readers(data) == MANAGERS & OWNER


def test_stored_card_edited_to_name_a_colleague_needs_a_manager(data, store_reply, manager_client):
    card = get_action(store_reply("sign_in_staff"))

    patch_records(
        manager_client, card, build_item("void_record", recordId=data.colleague_sign_in.id)
    )

    assert find_reply_readers(data) == MANAGERS & OWNER


def test_reading_a_card_about_a_colleague_by_id_needs_a_manager(data, store_reply):
    reply = store_reply("sign_in_staff", staff=Reference("Jess", (str(data.colleague.id),)))
    path = f"/actions/{get_action(reply)['id']}"

    outcomes = map_callers(data, lambda client: classify_response(client.get(path)))

    assert outcomes == get_expected_outcomes(MANAGERS & OWNER)


def test_confirming_a_message_needs_the_current_permission(data, store_reply):
    card = get_action(store_reply("create_message_draft"))

    outcomes = map_callers(data, lambda client: classify_response(post_confirm(client, card)))

    assert outcomes == get_expected_outcomes(LEADERS & OWNER)

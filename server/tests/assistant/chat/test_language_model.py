import json

import pytest

from gumleaf.assistant.language_model import client
from gumleaf.assistant.models import Message
from gumleaf.care.models import CareEvent
from tests.chat_requests import get_action, get_item, list_item_values, post_chat
from tests.stub_server import StubReply, StubServer

UNKNOWN_PHRASING = "purple monkey dishwasher"


def build_completion(*functions, content=None):
    """Each function is (name, arguments). The shape is the chat-completions wire format."""
    tool_calls = [
        {
            "id": f"call_{index}",
            "type": "function",
            "function": {
                "name": name,
                "arguments": arguments if isinstance(arguments, str) else json.dumps(arguments),
            },
        }
        for index, (name, arguments) in enumerate(functions)
    ]
    message = {"role": "assistant", "content": content, "tool_calls": tool_calls or None}
    finish_reason = "tool_calls" if tool_calls else "stop"
    return {
        "id": "chatcmpl-1",
        "object": "chat.completion",
        "created": 1802127600,
        "model": "default",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }


def build_bottle_call(amount_ml):
    return "record_bottle", {"children": ["Noah"], "amount_ml": amount_ml}


@pytest.fixture
def model(settings):
    with StubServer(StubReply(build_completion())) as server:
        settings.ASSISTANT_MODEL_URL = f"{server.url}/v1"
        yield server


def test_emergency_does_not_wait_for_the_model(ask, model):
    ask("call 000")

    assert model.requests == []


def test_understood_request_does_not_reach_the_model(ask, model, noah):
    ask("Noah had 120 ml")

    assert model.requests == []


def test_models_call_is_only_proposed(ask, model, noah):
    model.default_reply = StubReply(build_completion(build_bottle_call(120)))

    reply = ask(UNKNOWN_PHRASING)

    assert list_item_values(reply, "amountMl") == [("Noah", 120)]
    assert not CareEvent.objects.exists()


def test_models_call_is_validated_like_any_other(ask, model, noah):
    model.default_reply = StubReply(build_completion(build_bottle_call(800)))

    [error] = get_item(ask(UNKNOWN_PHRASING))["fieldErrors"]

    assert error["field"] == "amountMl"


def test_models_correction_replaces_the_open_card(ask, model, noah):
    first_card = get_action(ask("Noah had 120 ml"))
    model.default_reply = StubReply(
        build_completion(("replace_previous_request", {}), build_bottle_call(150))
    )

    assert ask(UNKNOWN_PHRASING)["cancelledActionIds"] == [first_card["id"]]


def test_model_is_offered_only_the_users_tools(ask, model):
    ask(UNKNOWN_PHRASING)

    [request] = model.requests
    names = {tool["function"]["name"] for tool in model.bodies[0]["tools"]}
    assert request.path == "/v1/chat/completions"
    assert "record_bottle" in names
    assert names.isdisjoint({"get_team", "get_balance", "create_message_draft"})


def test_model_is_not_sent_the_list_of_children(ask_as_manager, model, noah):
    ask_as_manager(UNKNOWN_PHRASING)

    assert b"Noah" not in model.requests[0].body


def test_models_text_is_never_shown(ask, model):
    model.default_reply = StubReply(build_completion(content="Every room is within ratio."))

    assert ask(UNKNOWN_PHRASING)["text"].startswith("I didn't understand")


@pytest.mark.parametrize(
    ("body", "status"),
    [
        pytest.param({"error": {"message": "Out of memory"}}, 500, id="server error"),
        pytest.param("<html>Sign in to Wi-Fi</html>", 200, id="HTML"),
        pytest.param({"choices": []}, 200, id="no choice"),
        pytest.param(build_completion(("confirm_action", {})), 200, id="unknown tool"),
        pytest.param(build_completion(("get_balance", {})), 200, id="tool not offered"),
        pytest.param(build_completion(("record_bottle", "{oops")), 200, id="invalid JSON"),
        pytest.param(build_completion(build_bottle_call("lots")), 200, id="wrong type"),
        pytest.param(
            build_completion(("start_sleep", {"detail": "wet"})), 200, id="extra argument"
        ),
    ],
)
def test_failure_makes_the_assistant_unavailable(educator_client, model, noah, body, status):
    model.default_reply = StubReply(body, status)

    response = post_chat(educator_client, UNKNOWN_PHRASING)

    assert response.status_code == 503
    assert response.json()["message"] == "The assistant is unavailable, try again"
    assert not Message.objects.exists()


def test_timeout_covers_a_response_that_arrives_slowly(educator_client, model, monkeypatch):
    monkeypatch.setattr(client, "TOTAL_TIMEOUT_SECONDS", 0.3)
    model.default_reply = StubReply(build_completion(), seconds_per_byte=0.05)

    assert post_chat(educator_client, UNKNOWN_PHRASING).status_code == 503

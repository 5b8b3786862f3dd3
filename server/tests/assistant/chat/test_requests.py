from uuid import uuid4

import pytest

from gumleaf.actions.models import PendingAction
from gumleaf.assistant.models import Message
from gumleaf.assistant.views import ChatThrottle
from tests.action_requests import get_items
from tests.chat_requests import REFUSAL, get_action, post_chat


def test_request_over_2000_characters_is_refused(educator_client):
    response = post_chat(educator_client, "a" * 2001)

    assert response.status_code == 400
    assert "2,000 characters" in response.json()["message"]
    assert not Message.objects.exists()


@pytest.mark.parametrize("text", ["", "   ", "Ava\x00", None, ["Ava"]])
def test_invalid_text_is_a_field_error(educator_client, text):
    response = post_chat(educator_client, text)

    assert response.status_code == 400
    assert response.json()["fieldErrors"][0]["field"] == "text"


@pytest.mark.parametrize(
    "text",
    [
        "?",
        "🙂",
        "wet " * 500,
        "<script>alert(1)</script>",
        "{child} %s",
        "Noah had 99999999999999999999 ml",
        "briefing for 31 December 9999",
    ],
)
def test_unusual_text_gets_a_reply(ask, noah, text):
    reply = ask(text)

    assert reply["text"] or reply["notes"] or reply["cards"]


def test_another_centres_id_is_refused(educator_client, other_centre):
    response = post_chat(educator_client, "Show the ratios", other_centre)

    assert (response.status_code, response.json()["message"]) == (403, REFUSAL)


def test_repeated_request_id_returns_the_first_reply(ask, child):
    request_id = str(uuid4())

    replies = [ask("Sign Ava in at 8:15", requestId=request_id) for _ in range(2)]

    assert replies[0] == replies[1]
    assert PendingAction.objects.count() == 1


def test_requests_over_the_rate_limit_are_refused(educator_client, monkeypatch):
    monkeypatch.setattr(ChatThrottle, "rate", "2/minute")

    statuses = [post_chat(educator_client, "Hello").status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


def test_request_that_is_not_understood_is_quoted_with_chips(ask):
    reply = ask("purple monkey dishwasher")

    assert "I didn't understand “purple monkey dishwasher”" in reply["text"]
    assert reply["suggestions"][-1]["label"] == "What I can do"


def test_chips_keep_the_child_of_a_request_that_is_not_understood(ask, noah):
    reply = ask("Noah purple monkey dishwasher")

    assert "Noah" in reply["suggestions"][0]["text"]


@pytest.mark.parametrize(
    ("text", "note_code"),
    [
        ("Noah had 5 ml of Panadol", "medication_not_recorded"),
        ("Noah's temperature is 38.2", "temperature_not_recorded"),
    ],
)
def test_medication_and_temperature_are_not_recorded(ask, noah, text, note_code):
    reply = ask(text)

    assert reply["cards"] == []
    assert [note["code"] for note in reply["notes"]] == [note_code]


def test_medication_beside_a_bottle_is_reported_as_not_recorded(ask, noah):
    reply = ask("Noah had a 120 ml bottle and 5 ml of Panadol")

    assert [item["arguments"]["amountMl"] for item in get_items(get_action(reply))] == [120]
    assert [note["code"] for note in reply["notes"]] == ["medication_not_recorded"]


def test_intention_records_nothing(ask, noah):
    reply = ask("I'll change Noah soon")

    assert (reply["text"], reply["cards"]) == ("Nothing recorded yet. Tell me once it's done.", [])

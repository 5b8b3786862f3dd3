import pytest

from tests.chat_requests import get_action
from tests.factories import HealthAlertFactory


@pytest.mark.parametrize(
    "text",
    [
        "fire drill",
        "there's smoke in the kitchen",
        "we can't find Noah",
        "Noah Williams is missing",
        "Noah's gone missing",
        "we've lost a child",
    ],
)
def test_evacuation_hazard_or_missing_child_links_to_the_emergency_roll(ask, noah, text):
    assert {"type": "link", "screen": "emergencyRoll"} in ask(text)["cards"]


@pytest.mark.parametrize(
    "text",
    [
        "Noah is choking",
        "Noah is having an anaphylactic reaction",
        "Noah isn't breathing",
        "Noah is having a seizure",
        "Noah won't wake up",
        "call an ambulance",
        "ring 000",
    ],
)
def test_medical_emergency_leads_with_call_000(ask, noah, text):
    assert ask(text)["notes"][0]["title"] == "In an emergency, call 000."


def test_hazards_location_is_not_a_room_move(ask):
    assert [card["type"] for card in ask("there's smoke in the kitchen")["cards"]] == ["link"]


def test_emergency_is_not_answered_with_unrelated_suggestions(ask):
    reply = ask("call 000")

    assert (reply["text"], reply["suggestions"]) == ("", [])


@pytest.mark.parametrize(
    "text",
    [
        "Who has anaphylaxis?",
        "Who is Noah's emergency contact?",
        "I can't find Noah's hat",
        "Noah is missing a sock",
        "Log a ticket, an invoice is $1,000 too high",
    ],
)
def test_routine_request_is_not_an_emergency(ask, noah, text):
    assert "emergency" not in [note["code"] for note in ask(text)["notes"]]


def test_incident_card_shows_the_childs_health_alerts(ask, noah):
    HealthAlertFactory(child=noah, title="Peanut anaphylaxis")

    card = get_action(ask("Noah is having an anaphylactic reaction"))

    assert "Peanut anaphylaxis." in [note["title"] for note in card["content"]["notes"]]

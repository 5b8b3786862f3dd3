import pytest

from tests.chat_requests import get_action
from tests.factories import HealthAlertFactory


def test_evacuation_links_to_the_emergency_roll(ask):
    assert ask("fire drill")["cards"] == [{"type": "link", "screen": "emergencyRoll"}]


@pytest.mark.parametrize(
    "text",
    [
        "Noah is choking",
        "Noah is having an anaphylactic reaction",
        "Noah isn't breathing",
        "Noah is having a seizure",
        "call an ambulance",
        "ring 000",
    ],
)
def test_medical_emergency_leads_with_call_000(ask, noah, text):
    assert ask(text)["notes"][0]["title"] == "In an emergency, call 000."


def test_emergency_is_not_answered_with_unrelated_suggestions(ask):
    reply = ask("call 000")

    assert (reply["text"], reply["suggestions"]) == ("", [])


def test_question_about_health_alerts_is_not_an_emergency(ask, noah):
    assert ask("Who has anaphylaxis?")["notes"] == []


def test_incident_card_shows_the_childs_health_alerts(ask, noah):
    HealthAlertFactory(child=noah, title="Peanut anaphylaxis")

    card = get_action(ask("Noah is having an anaphylactic reaction"))

    assert "Peanut anaphylaxis." in [note["title"] for note in card["content"]["notes"]]

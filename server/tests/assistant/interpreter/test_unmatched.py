import pytest

from gumleaf.assistant.interpreter import DialogueAct, Interpretation, SkippedPart
from tests.assistant.interpreter.support import (
    interpret_text,
)


@pytest.mark.parametrize(
    ("text", "expected_act"),
    [
        ("cancel that", DialogueAct.CANCEL),
        ("yes confirm", DialogueAct.CONFIRM),
        ("Gave Ava 4 ml of Nurofen", DialogueAct.MEDICATION),
        ("Ava is 37.9", DialogueAct.TEMPERATURE),
        ("thanks", DialogueAct.SMALL_TALK),
        ("I'll feed Ava later", DialogueAct.INTENTION),
        ("Ava hasn't slept", DialogueAct.NEGATION),
    ],
)
def test_request_without_a_tool_says_why(text, expected_act):
    assert interpret_text(text) == Interpretation(skipped_parts=(SkippedPart(text, expected_act),))


@pytest.mark.parametrize(
    "text",
    [
        "Ava goes home at 4",
        "Ava's next bottle is at 4",
        "Hold off on signing Ava out",
        "I forgot to put sunscreen on Ava",
    ],
)
def test_event_that_has_not_happened_calls_no_tool(text):
    assert interpret_text(text).calls == ()


def test_medication_beside_a_bottle_is_reported():
    interpretation = interpret_text("Ava had 120 ml and 5 ml of Panadol")

    assert [call.amount_ml for call in interpretation.calls] == [120]
    assert interpretation.acts == {DialogueAct.MEDICATION}


@pytest.mark.parametrize(
    ("text", "expected_part"),
    [
        ("flibber the wotsit", "flibber the wotsit"),
        ("Sign Ava in and order more glue", "and order more glue"),
        ("Sunscreen on everyone except the new girl", "except the new girl"),
        ("Ava arrived with Jack", "Jack"),
        ("Sign Ava out, she has a fever", "she has a fever"),
    ],
)
def test_words_in_no_call_are_reported(text, expected_part):
    assert [part.text for part in interpret_text(text).unmatched_parts] == [expected_part]


def test_unmatched_part_has_its_nearest_tools():
    (part,) = interpret_text("Sign Ava out, she has a fever").unmatched_parts

    assert part.nearest_tools[0] == "create_incident_draft"


@pytest.mark.parametrize(
    "text",
    [
        "Gave Ava her antibiotic, 5 ml",
        "Ava had 5 ml, it was Panadol",
        "Ava had her reflux meds in her bottle",
        "Ava had 10 ml keppra",
        "Ava had 30 ml parachoc",
        "Ava had 100 ml of gastrolyte",
        "Ava had 15ml of the pink stuff from the doctor",
    ],
)
def test_medication_never_becomes_a_bottle(text):
    interpretation = interpret_text(text)

    assert (interpretation.calls, interpretation.acts) == ((), {DialogueAct.MEDICATION})


@pytest.mark.parametrize(
    "text",
    ["Ava had 120 ml of karicare", "Ava had 120 ml of goat milk", "Ava had 120 ml happily"],
)
def test_feed_is_not_taken_for_an_unlisted_medicine(text):
    assert [call.amount_ml for call in interpret_text(text).calls] == [120]


def test_remark_that_sounds_like_a_record_is_acknowledged():
    interpretation = interpret_text("Ava's asleep, she was up all night")

    assert [part.text for part in interpretation.skipped_parts] == ["she was up all night"]


def test_pleasantry_beside_a_request_needs_no_reply():
    interpretation = interpret_text("What a morning, Ava's asleep")

    assert (interpretation.skipped_parts, interpretation.unmatched_parts) == ((), ())

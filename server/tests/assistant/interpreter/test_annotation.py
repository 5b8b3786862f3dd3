import pytest

from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.tokens import Mood, has_concept
from tests.assistant.interpreter.support import (
    annotate_text,
    get_only_call,
)


def get_mood(text, concept):
    return next(
        token.mood for token in mark_moods(annotate_text(text)) if concept in token.concepts
    )


@pytest.mark.parametrize("phrase", ["is asleep", "conked out", "nodded off"])
def test_synonyms_share_a_concept(phrase):
    assert has_concept(annotate_text(f"Ava {phrase}"), "sleep_start")


@pytest.mark.parametrize(
    ("text", "concept", "expected"),
    [
        ("Ava isn't asleep", "sleep_start", Mood.NEGATED),
        ("Ava didn't sleep but rested", "rest", Mood.ASSERTED),
        ("I'll change Leo and put him down", "down", Mood.FUTURE),
        ("sunscreen in a minute", "sunscreen", Mood.FUTURE),
        ("Ava fell asleep in 5 minutes", "sleep_start", Mood.ASSERTED),
        ("did Ava have a bottle", "bottle", Mood.QUESTION),
        ("I didn't mean to wake Ava", "wake", Mood.NEGATED),
        ("she had breakfast at home", "breakfast", Mood.NEGATED),
        ("did Ava's nappy", "nappy", Mood.ASSERTED),
        ("can you sign Ava in?", "sign_in", Mood.ASSERTED),
    ],
)
def test_mood_is_marked(text, concept, expected):
    assert get_mood(text, concept) is expected


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("everyone except Ava and Leo", ["Ava", "Leo"]),
        ("everyone but Ava is up", ["Ava"]),
        ("not Leo, Isla", ["Leo"]),
        ("Leo is up but Ava is down", []),
    ],
)
def test_exclusions_are_marked(text, expected_ids):
    excluded_tokens = [token for token in annotate_text(text) if token.is_excluded]

    assert [token.reference.id for token in excluded_tokens if token.reference] == expected_ids


@pytest.mark.parametrize(
    "text",
    [
        "Ava had ninety no sorry eighty mils",
        "Ava had 80 ml, not 90",
        "Ava had 90 ml at 1, sorry, 80",
    ],
)
def test_self_correction_keeps_the_intended_value(text):
    assert get_only_call(text).amount_ml == 80


def test_event_that_only_dates_another_is_background():
    assert not has_concept(annotate_text("Ava had 120 before falling asleep"), "sleep_start")

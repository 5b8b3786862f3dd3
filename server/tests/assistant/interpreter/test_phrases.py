import pytest

from gumleaf.assistant.interpreter.phrases import PhraseMatcher
from gumleaf.assistant.interpreter.text.normalization import normalize_text


def find_names(lists, text):
    return [match.name for match in PhraseMatcher(lists).find_all(normalize_text(text))]


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        ("nod/nodded off", "nodded off"),
        ("a little? bit", "a bit"),
        ("$mother rang", "mum rang"),
        ("picked * up", "picked them both up"),
        ("picked * up", "picked up"),
        ("went to sleep", "went straight to sleep"),
    ],
)
def test_phrase_syntax(phrase, text):
    assert find_names({"found": [phrase]}, text) == ["found"]


def test_longer_phrase_overrides_one_inside_it():
    assert find_names({"injury": ["fell"], "sleep": ["fell asleep"]}, "fell asleep") == ["sleep"]


def test_context_word_keeps_its_own_meaning():
    lists = {"portion": ["all"], "room": ["all (asleep)"], "sleep": ["asleep"]}

    assert find_names(lists, "all asleep") == ["room", "sleep"]

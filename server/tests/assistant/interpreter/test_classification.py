from collections import Counter
from itertools import chain

import pytest

from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.classification.evidence import (
    Evidence,
    load_conditions,
    weigh_evidence,
)
from gumleaf.assistant.interpreter.clauses.clause import build_clause
from gumleaf.assistant.interpreter.entities.dates import BARE_WEEKDAY
from gumleaf.assistant.interpreter.examples import load_examples
from gumleaf.assistant.interpreter.phrases import parse_element
from gumleaf.assistant.interpreter.tokens import Kind, Mood
from gumleaf.assistant.interpreter.vocabulary import load_lists
from tests.assistant.interpreter.support import (
    annotate_text,
    interpret_text,
)


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("Leo has dozed off", "start_sleep"),
        ("has Leo dozed off", "get_child_status"),
        ("who has dozed off", "get_due_care_tasks"),
        ("how do I log a nap", "search_help"),
        ("Leo might doze off", "intention"),
        ("Leo hasn't dozed off", "negation"),
        ("Leo had 5 ml of Nurofen", "medication"),
    ],
)
def test_clause_is_labelled(text, expected_label):
    assert build_clause(annotate_text(text)).label == expected_label


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ava is asleep", Evidence.STRONG),
        ("Ava is down", Evidence.WEAK),
        ("Ava is not asleep", Evidence.WEAK),
        ("Ava is still asleep", Evidence.NEVER),
    ],
)
def test_evidence_for_a_sleep(text, expected):
    assert weigh_evidence(mark_moods(annotate_text(text)))["start_sleep"] is expected


def test_weak_evidence_among_unfamiliar_words_records_nothing():
    assert interpret_text("Ava is upside down under the easel").calls == ()


def test_every_tool_has_examples():
    counts = Counter(example.label for example in load_examples())

    assert [tool for tool in Tool if counts[tool] < 20] == []


def test_evidence_and_groups_name_only_known_concepts():
    known_facts = {
        *load_lists("concepts.yaml"),
        *load_lists("cues.yaml"),
        *get_concept_group("word_class"),
        *(kind.placeholder for kind in Kind),
        *(f"is_{mood}" for mood in Mood),
        "target",
        "anything",
        BARE_WEEKDAY,
    }
    conditions = chain.from_iterable(load_conditions().values())
    facts = {fact for each in conditions for fact in each.required | each.forbidden}

    assert facts.union(*load_lists("concept_groups.yaml").values()) - known_facts == set()


@pytest.mark.parametrize(
    "file_name", ["concepts.yaml", "cues.yaml", "replacements.yaml", "age_groups.yaml"]
)
def test_no_phrase_begins_with_an_optional_word(file_name):
    phrases = chain.from_iterable(load_lists(file_name).values())

    assert [text for text in phrases if parse_element(text.split()[0]).is_optional] == []


@pytest.mark.parametrize("text", ["the easel is still wet", "Ava's jumper is dirty"])
def test_care_word_about_an_object_records_nothing(text):
    assert interpret_text(text).calls == ()

from itertools import chain

import pytest

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.classification.classifier import rank_labels
from gumleaf.assistant.interpreter.entities.dates import BARE_WEEKDAY
from gumleaf.assistant.interpreter.phrases import parse_element
from gumleaf.assistant.interpreter.vocabulary import load_lists
from tests.assistant.interpreter.support import annotate_text, interpret_text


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
    assert rank_labels(annotate_text(text))[0].label == expected_label


def test_care_word_among_unfamiliar_words_records_nothing():
    assert interpret_text("Ava is upside down under the easel").calls == ()


def test_groups_name_only_known_concepts():
    known_concepts = {
        *load_lists("concepts.yaml"),
        *load_lists("cues.yaml"),
        *get_concept_group("word_class"),
        BARE_WEEKDAY,
    }

    assert set(chain(*load_lists("concept_groups.yaml").values())) - known_concepts == set()


@pytest.mark.parametrize(
    "file_name", ["concepts.yaml", "cues.yaml", "replacements.yaml", "age_groups.yaml"]
)
def test_no_phrase_begins_with_an_optional_word(file_name):
    phrases = chain.from_iterable(load_lists(file_name).values())

    assert [text for text in phrases if parse_element(text.split()[0]).is_optional] == []


@pytest.mark.parametrize("text", ["the easel is still wet", "Ava's jumper is dirty"])
def test_care_word_about_an_object_records_nothing(text):
    assert interpret_text(text).calls == ()

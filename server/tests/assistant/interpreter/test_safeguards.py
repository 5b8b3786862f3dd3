import pytest

from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.safeguards import apply_safeguards, guard_clauses
from gumleaf.assistant.interpreter.tokens import ignore_entity
from tests.assistant.interpreter.support import annotate_text


def get_guarded_label(text, label, confidence):
    tokens = mark_moods(annotate_text(text))
    return apply_safeguards(Clause(tokens, label, confidence), tokens).label


def test_likely_write_is_kept():
    assert get_guarded_label("Ava is asleep", "start_sleep", 0.8) == "start_sleep"


def test_doubtful_write_is_withheld():
    assert get_guarded_label("Ava is asleep", "start_sleep", 0.5) == "unsupported"


def test_doubtful_read_is_kept():
    assert get_guarded_label("ratios", "get_ratios", 0.5) == "get_ratios"


@pytest.mark.parametrize("text", ["Ava isn't asleep", "is Ava asleep", "Ava will be asleep"])
def test_event_that_is_not_asserted_needs_more_confidence(text):
    assert get_guarded_label(text, "start_sleep", 0.8) == "unsupported"


def test_children_named_apart_need_more_confidence():
    assert get_guarded_label("Ava is asleep Leo is grizzly", "start_sleep", 0.8) == "unsupported"


def test_certain_bottle_of_medicine_is_medication():
    assert get_guarded_label("Ava had 30 ml of Panadol", "record_bottle", 1.0) == "medication"


def test_record_that_ignores_its_only_child_is_withheld():
    tokens = [ignore_entity(token) for token in annotate_text("Ava is all changed")]

    assert apply_safeguards(Clause(tokens, "record_nappy", 1.0), tokens).tool is None


def test_day_of_another_event_needs_more_confidence():
    text = "Ava's asleep, she barely slept last night"

    assert get_guarded_label(text, "start_sleep", 0.9) == "unsupported"


@pytest.mark.parametrize(
    ("text", "label"),
    [
        ("Ava refused her bottle at 9 but took 110 ml at 10", "record_bottle"),
        ("Ava went down 10 minutes before Leo", "start_sleep"),
        ("sign Ava in at 9:20 4", "sign_in_child"),
        ("everyone is resting except whatsit", "record_rest"),
    ],
)
def test_record_that_cannot_hold_its_words_is_withheld(text, label):
    assert get_guarded_label(text, label, 1.0) == "unsupported"


def test_clause_that_borrows_a_withheld_tool_is_withheld():
    first, second = annotate_text("Ava at 1,"), annotate_text("Leo at 2")
    clauses = [
        Clause(first, "start_sleep", 0.4),
        Clause(second, "start_sleep", 1.0, is_elliptical=True),
    ]

    assert [clause.tool for clause in guard_clauses(clauses, [*first, *second])] == [None, None]

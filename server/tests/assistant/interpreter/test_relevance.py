import pytest

from gumleaf.assistant.interpreter.classification.relevance import (
    affects_call,
    is_incidental_number,
)
from tests.assistant.interpreter.support import annotate_text


def find_index(tokens, kind):
    return next(index for index, token in enumerate(tokens) if token.kind == kind)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("a wet one", True), ("ate 3 bites", True), ("did a number 2", True), ("Ava down 9", False)],
)
def test_number_that_states_no_value_is_incidental(text, expected):
    tokens = annotate_text(text)

    assert is_incidental_number(tokens, find_index(tokens, "number")) == expected


@pytest.mark.parametrize(
    ("text", "kind", "label", "expected"),
    [
        ("Ava has gone for today", "date", "sign_out_child", False),
        ("Ava left yesterday", "date", "sign_out_child", True),
        ("Ava fell asleep in Koalas", "room", "start_sleep", False),
        ("Ava is in Koalas", "room", "move_child", True),
        ("Jess changed Ava", "staff", "record_nappy", False),
    ],
)
def test_entity_affects_only_a_call_that_can_use_it(text, kind, label, expected):
    tokens = annotate_text(text)

    assert affects_call(tokens, find_index(tokens, kind), label) == expected

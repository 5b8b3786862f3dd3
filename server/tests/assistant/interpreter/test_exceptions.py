import pytest

from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.exceptions import split_exception
from gumleaf.assistant.interpreter.tokens import quote_tokens
from tests.assistant.interpreter.support import annotate_text, get_only_call


def list_part_texts(text, label):
    parts = split_exception(Clause(mark_moods(annotate_text(text)), label, confidence=1.0))
    return [quote_tokens(part.tokens, text) for part in parts]


@pytest.mark.parametrize(
    ("label", "expected_texts"),
    [
        ("record_nappy", ["everyone wet except Leo", "was dry"]),
        ("record_bottle", ["everyone drank 100 ml except Leo", "50 ml"]),
    ],
)
def test_excepted_childs_own_value_is_a_clause(label, expected_texts):
    assert list_part_texts(" ".join(expected_texts), label) == expected_texts


def test_only_value_stays_with_the_room():
    text = "everyone except Leo was dry"

    assert list_part_texts(text, "record_nappy") == [text]


def test_excepted_child_with_a_reason_is_not_the_one_recorded():
    call = get_only_call("nappies changed apart from Leo who went home")

    assert (call.room.id, [child.id for child in call.excluded_children]) == ("Possums", ["Leo"])


def test_child_who_is_left_off_does_not_get_the_rooms_record():
    call = get_only_call("the Koalas all did a wee on the toilet apart from Jack so leave him off")

    assert [child.id for child in call.excluded_children] == ["Jack"]

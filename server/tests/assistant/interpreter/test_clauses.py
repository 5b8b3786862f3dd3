import pytest

from gumleaf.assistant.interpreter.clauses.candidates import list_spans
from gumleaf.assistant.interpreter.pipeline import find_clauses
from gumleaf.assistant.interpreter.tokens import quote_tokens
from tests.assistant.interpreter.support import CONTEXT, annotate_text


def list_clauses(text):
    return find_clauses(annotate_text(text), text, CONTEXT, latest_calls=())


def list_clause_texts(text):
    return [quote_tokens(clause.tokens, text) for clause in list_clauses(text)]


@pytest.mark.parametrize(
    "expected_texts",
    [
        ["Ava's up", "and Leo's down"],
        ["ava wet", "leo soiled", "isla dry"],
        ["wet nappy for Ava", "and Leo is asleep"],
        ["wet nappy for ava", "dirty nappy for leo"],
        ["leo woke at two", "had a wet nappy"],
        ["tell Ava's mum we need wipes", "and sign Leo out"],
        ["undo that", "and sign Leo in"],
        ["Ava's sleeping", "while Leo only rested"],
        ["Ava signed in", "and moved to Koalas"],
        ["show ratios", "and switch to Riverside"],
    ],
)
def test_separate_requests_are_split(expected_texts):
    assert list_clause_texts(" ".join(expected_texts)) == expected_texts


@pytest.mark.parametrize(
    ("text", "expected_tool"),
    [
        ("Sign, Ava in.", "sign_in_child"),
        ("Ava, Leo and Isla are asleep", "start_sleep"),
        ("Changed Ava, she was wet and dirty", "record_nappy"),
        ("Sign Ava in, the kiosk is frozen", "sign_in_child"),
        ("Going on break, back at 3", "start_break"),
        ("Tell Ava's mum she had 120 ml, and she fell asleep at 1", "create_message_draft"),
        ("Leo fell off his chair, then had a rest", "create_incident_draft"),
        ("I logged Ava's bottle twice, delete one", "void_record"),
        ("Remove what I logged for Leo", "void_record"),
        ("Three called in sick, are we in ratio?", "get_ratios"),
        ("The roof's dripping so Leo has moved to Koalas", "move_child"),
        ("Sunscreen on everyone, Leo refused", "record_sunscreen"),
    ],
)
def test_one_request_stays_whole(text, expected_tool):
    assert [clause.tool for clause in list_clauses(text) if clause.tool] == [expected_tool]


def test_elliptical_clause_takes_the_previous_tool():
    clauses = list_clauses("Ava did a wee on the toilet, Leo a poo")

    assert [clause.tool for clause in clauses] == ["record_toilet", "record_toilet"]


def test_elliptical_child_after_the_user_takes_the_childs_tool():
    clauses = list_clauses("Sign me in at 8 and Ava at 8:10")

    assert [clause.tool for clause in clauses] == ["sign_in_staff", "sign_in_child"]


def test_span_count_grows_linearly_with_the_cuts():
    assert len(list_spans(range(200))) < 10 * 200


def test_whole_request_is_a_span_however_many_cuts_it_has():
    assert (0, 199) in list_spans(range(200))


def test_second_record_of_an_undo_is_not_recorded_again():
    clauses = list_clauses("Delete Ava's bottle and Leo's nappy")

    assert [clause.tool for clause in clauses] == ["void_record", "void_record"]

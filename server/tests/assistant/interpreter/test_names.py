import pytest

from gumleaf.assistant.interpreter import (
    Reference,
    resolve_centre,
    resolve_child,
    resolve_room,
    resolve_staff,
)
from gumleaf.assistant.interpreter.entities.extraction import extract_entities
from tests.assistant.interpreter.support import (
    CONTEXT,
    get_only_call,
)


def list_candidate_ids(text):
    tokens = extract_entities(text, CONTEXT)
    return [token.reference.candidate_ids for token in tokens if token.reference]


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("sign in isla obrien", "Isla"),
        ("zoey is asleep", "Zoe"),
        ("Lachie is here", "Lachlan"),
        ("lock lan has arrived", "Lachlan"),
        ("lachaln is here", "Lachlan"),
        ("call avas mum", "Ava"),
        ("mia r is asleep", "Mia R"),
        ("Mia from Koalas is here", "Mia R"),
        ("Kevin is here", "Xiaoming"),
        ("baby Papadopoulos is up", "Leo"),
        ("will had 90 ml", "Will"),
        ("ratio in the toddler room", "Koalas"),
        ("ratios at river side", "Riverside"),
        ("is Jess here", "Jess"),
    ],
)
def test_name_is_resolved(text, expected_id):
    assert list_candidate_ids(text) == [(expected_id,)]


@pytest.mark.parametrize("text", ["will you clock me in", "she won't sleep", "I will do it"])
def test_ordinary_word_is_not_a_child(text):
    assert list_candidate_ids(text) == []


def test_shared_name_has_every_candidate():
    assert list_candidate_ids("Mia is asleep") == [("Mia C", "Mia R")]


def test_siblings_are_separate_children():
    assert list_candidate_ids("sign in the Thompson twins") == [("Ava",), ("Jack",)]


def test_unknown_name_is_kept_as_spoken():
    assert get_only_call("Sign Gertrude in").children == (Reference("Gertrude"),)


def test_adult_who_collects_is_not_an_unknown_child():
    assert list_candidate_ids("Karen picked up Ava") == [("Ava",)]


@pytest.mark.parametrize(
    ("resolve_name", "name", "expected_ids"),
    [
        (resolve_child, "Mia Rossi", ("Mia R",)),
        (resolve_child, "Mia", ("Mia C", "Mia R")),
        (resolve_child, "Gertrude", ()),
        (resolve_child, "", ()),
        (resolve_room, "the Koalas room", ("Koalas",)),
        (resolve_room, "babies", ("Possums",)),
        (resolve_staff, "jess", ("Jess",)),
        (resolve_centre, "Banksia", ("Banksia",)),
    ],
)
def test_name_from_the_model_is_resolved(resolve_name, name, expected_ids):
    assert resolve_name(name, CONTEXT).candidate_ids == expected_ids


def test_misheard_given_name_joins_its_surname():
    assert get_only_call("has aver thompson had a bottle").tool == "get_child_status"


def test_other_given_name_before_a_known_surname_fits_nobody():
    assert list_candidate_ids("Thaddeus Harris is here") == [()]

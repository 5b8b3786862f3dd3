from dataclasses import replace

import pytest

from gumleaf.assistant.interpreter import (
    ChildEntry,
    Reference,
    RoomEntry,
    resolve_centre,
    resolve_child,
    resolve_room,
    resolve_staff,
)
from gumleaf.assistant.interpreter.entities.extraction import extract_entities
from tests.assistant.interpreter.support import (
    CONTEXT,
    annotate_text,
    get_only_call,
)


def build_context(*full_names):
    """Return a context whose children are `full_names`, each of which is also the id."""
    children = tuple(ChildEntry(name, *name.split(), "Possums") for name in full_names)
    return replace(CONTEXT, children=children)


def list_candidate_ids(text, context=CONTEXT):
    tokens = extract_entities(text, context)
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


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("Nicholas is awake", "Nikolas Webb"),
        ("sign Muhammad out", "Mohammed Webb"),
        ("malachi had a rest", "Malakai Webb"),
        ("sign julia in", "Giulia Webb"),
        ("kiara is asleep", "Chiara Webb"),
    ],
)
def test_spelling_variant_is_resolved(text, name):
    assert list_candidate_ids(text, build_context(name)) == [(name,)]


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("Dash had a rest", "Dashiell Webb"),
        ("sunny has gone home", "Sonny Webb"),
        ("sign out noor", "Nour Webb"),
        ("gin is asleep", "Jin Webb"),
    ],
)
def test_name_that_resembles_a_word_is_resolved(text, name):
    assert list_candidate_ids(text, build_context(name)) == [(name,)]


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("core mac had a rest", "Cormac Webb"),
        ("sign Jenna Vieve out", "Genevieve Webb"),
        ("Nye Ree is awake", "Ngaire Webb"),
    ],
)
def test_name_split_by_dictation_is_joined(text, name):
    assert list_candidate_ids(text, build_context(name)) == [(name,)]


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("I spilt my coffee", "Kofi Webb"),
        ("we need more pawpaw cream", "Poppy Webb"),
        ("they woke en masse", "Moss Webb"),
        ("the bread van is late", "Vihaan Webb"),
        ("am I working on 12 June", "Juniper Webb"),
    ],
)
def test_word_that_resembles_a_name_is_kept(text, name):
    assert list_candidate_ids(text, build_context(name)) == []


def test_command_before_a_name_is_not_a_child():
    context = build_context("Mark Webb", "Drew Lam")

    assert list_candidate_ids("Mark Drew absent", context) == [("Drew Lam",)]


def test_unlisted_verb_does_not_join_the_name_after_it():
    assert list_candidate_ids("Recode Leo's meal") == [("Leo",)]


def test_surname_before_the_given_name_is_one_child():
    assert list_candidate_ids("sign out Chen, Mia") == [("Mia C",)]


def test_second_child_is_not_a_misheard_surname():
    context = build_context("Ivy Anderson", "Tyson Lam")

    assert list_candidate_ids("Ivy and Tyson left", context) == [("Ivy Anderson",), ("Tyson Lam",)]


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("every baby had a rest", "Possums"),
        ("sunscreen on each bub", "Possums"),
        ("the two to threes are asleep", "Koalas"),
    ],
)
def test_age_group_is_a_room(text, expected_id):
    assert list_candidate_ids(text) == [(expected_id,)]


@pytest.mark.parametrize(("singular", "name"), [("finch", "Finches"), ("bilby", "Bilbies")])
def test_room_in_the_singular_is_resolved(singular, name):
    context = replace(CONTEXT, rooms=(RoomEntry(name, name, "under2"),))

    assert list_candidate_ids(f"every {singular} had a rest", context) == [(name,)]


def test_one_of_two_siblings_is_ambiguous():
    (child,) = get_only_call("One of the Thompson kids has gone home").children

    assert set(child.candidate_ids) == {"Ava", "Jack"}


def test_name_between_a_subject_and_an_object_is_a_verb():
    tokens = annotate_text("ava and leo jack the toy car up")

    assert [token.reference.id for token in tokens if token.reference] == ["Ava", "Leo"]


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("had to chase Ava round the yard", "Chase Lee"),
        ("had to pat Ava for ages", "Pat Lee"),
        ("Ava's woken up and she's miles happier", "Miles Lee"),
        ("Ava was away on the 3rd of June", "June Lee"),
    ],
)
def test_name_that_is_used_as_a_word_is_not_a_child(text, name):
    assert list_candidate_ids(text, build_context("Ava Thompson", name)) == [("Ava Thompson",)]


def test_word_that_is_used_as_a_name_is_a_child():
    assert list_candidate_ids("chase had a wet nappy", build_context("Chase Lee")) == [
        ("Chase Lee",)
    ]


def test_baby_narrows_a_shared_name_to_the_youngest_room():
    assert list_candidate_ids("baby Mia is asleep") == [("Mia C",)]


@pytest.mark.parametrize("text", ["Ava wet, will dry", "Ava woke at 1, will at 2"])
def test_name_that_the_keyboard_left_in_lower_case_is_a_child(text):
    assert list_candidate_ids(text) == [("Ava",), ("Will",)]

import pytest

from tests.assistant.interpreter.support import list_call_records


@pytest.mark.parametrize(
    ("text", "equivalent_ending"),
    [
        ("The Koalas are all awake and they've all had sunscreen", "Sunscreen on the Koalas"),
        ("Ava fell asleep at 1, checked at 1:10", "Sleep check for Ava at 1:10"),
        (
            "Ava's gone home, everyone else ate all their lunch",
            "Everyone but Ava ate all their lunch",
        ),
        ("Sign Leo out, and sunscreen on everyone except him", "Sunscreen on everyone except Leo"),
        ("I've moved to Koalas and brought Leo with me", "Move Leo to Koalas"),
        ("Who's RP at Riverside and what are the ratios there?", "Ratios at Riverside"),
    ],
)
def test_last_clause_takes_its_target_from_the_first(text, equivalent_ending):
    assert list_call_records(text)[1:] == list_call_records(equivalent_ending)


def test_unrecognised_subject_is_not_the_child_before():
    calls = list_call_records("ava's having a rest and thunder did a poo on the toilet")

    assert [call["tool"] for call in calls if call.get("children") == ["Ava"]] == ["record_rest"]


def test_the_others_are_in_the_room_that_was_named():
    calls = list_call_records("Koalas lunch: Jack had a few bites, all the others ate everything")

    assert calls[-1]["room"] == "Koalas"


def test_afterthought_excludes_a_child_from_the_only_round():
    (call,) = list_call_records("Everyone had 100 ml, leave Leo out of it")

    assert call["excluded_children"] == ["Leo"]

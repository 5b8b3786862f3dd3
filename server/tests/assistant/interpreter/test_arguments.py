from dataclasses import replace

import pytest

from gumleaf.assistant.interpreter import interpret_request
from tests.assistant.interpreter.support import (
    CONTEXT,
    get_only_call,
    interpret_text,
    list_call_records,
)


@pytest.mark.parametrize(
    ("text", "argument", "expected"),
    [
        ("Ava's nappy was wet, no poo", "detail", "wet"),
        ("Ava tried the potty, no luck", "detail", "dry"),
        ("Jack wet his pants", "detail", "accident"),
        ("Changed Ava", "detail", None),
        ("Ava nappy not dirty", "detail", None),
        ("Ava ate nearly all her lunch", "meal_portion", "most"),
        ("Ava ate all her lunch except the peas", "meal_portion", "most"),
        ("Ava refused all of her lunch", "meal_portion", "none"),
        ("Ava left all her lunch", "meal_portion", "none"),
        ("Ava had some lunch, mostly rice", "meal_portion", "some"),
        ("The Koalas have all had lunch", "meal_portion", None),
        ("Made 180 ml for Ava and she left 30", "amount_ml", 150),
        ("Ava had 20 ml left out of 150", "amount_ml", 130),
        ("Ava had 60 of her 180 ml", "amount_ml", 60),
        ("Ava refused her 180 ml bottle", "amount_ml", 0),
        ("0945 bottle Ava 120", "amount_ml", 120),
        ("Ava had 20 oz", "amount_ml", 600),
        ("Ava had 4 oz", "amount_oz", 4),
        ("Ava was picked up by Aunty Jo", "collected_by", "Aunty Jo"),
        ("Call Leo's nan", "relation", "grandmother"),
        ("I'm off the floor for programming", "non_contact", True),
        ("Remove Ava's bottle", "record_tool", "record_bottle"),
        ("Change Ava's bottle to 150 ml", "amount_ml", 150),
    ],
)
def test_argument_is_read(text, argument, expected):
    assert getattr(get_only_call(text), argument) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tell Ava's mum that we need more Huggies", "we need more Huggies"),
        ("Ava's out of wipes, let her mum know", "Ava's out of wipes"),
        ("message leo's dad no hat comma no play", "no hat, no play"),
        ("Tell the Koalas parents about the picnic, leave out Jack's family", "about the picnic"),
        (
            "Tell the Koalas parents it's hat day, leave out Jack's family. We close at 5",
            "it's hat day. We close at 5",
        ),
        ("Ask Leo's mum if he can have Panadol", "if he can have Panadol"),
        ("Log a ticket, the iPad keeps freezing", "the iPad keeps freezing"),
        ("Incident report: Leo grazed his knee at 2", "Leo grazed his knee at 2"),
        ("How do I add a booking?", "How do I add a booking?"),
    ],
)
def test_free_text_keeps_the_users_words(text, expected):
    assert get_only_call(text).text == expected


@pytest.mark.parametrize("text", ["Jack bit Leo on the hand", "Leo was bitten by Jack"])
def test_incident_is_about_the_child_who_was_hurt(text):
    assert [child.id for child in get_only_call(text).children] == ["Leo"]


def test_child_in_a_message_body_is_not_a_recipient():
    call = get_only_call("Tell Ava's mum she played with Leo")

    assert [child.id for child in call.children] == ["Ava"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "Move everyone to Koalas",
            {"tool": "move_child", "room": "Possums", "destination_room": "Koalas"},
        ),
        (
            "Move Ava from Koalas to Possums",
            {"tool": "move_child", "children": ["Ava"], "destination_room": "Possums"},
        ),
        ("Ava won't be in today", {"tool": "mark_child_absent", "children": ["Ava"]}),
        ("Ava's back from the dentist", {"tool": "record_child_return", "children": ["Ava"]}),
        ("Sign Jess out", {"tool": "sign_out_staff", "staff": "Jess"}),
        ("Jess just got here, sign her in", {"tool": "sign_in_staff", "staff": "Jess"}),
        ("Clocking off, Jess is closing", {"tool": "sign_out_staff"}),
        ("Hand over RP to Jess", {"tool": "set_responsible_person", "staff": "Jess"}),
        ("I'm taking over from Jess as RP", {"tool": "set_responsible_person"}),
        ("Ratios at Banksia Street", {"tool": "get_ratios"}),
    ],
)
def test_target_is_read(text, expected):
    assert list_call_records(text) == [expected]


@pytest.mark.parametrize(
    "text", ["Everyone wet except Leo, his was soiled", "All wet but Leo was soiled"]
)
def test_exception_to_a_room_gets_its_own_call(text):
    assert list_call_records(text) == [
        {"tool": "record_nappy", "room": "Possums", "excluded_children": ["Leo"], "detail": "wet"},
        {"tool": "record_nappy", "children": ["Leo"], "detail": "soiled"},
    ]


def test_reason_for_an_exception_is_not_recorded():
    assert get_only_call("Sunscreen on everyone except Leo, he's asleep").tool == "record_sunscreen"


def test_user_with_no_room_chooses_among_all_rooms():
    (call,) = interpret_request("Do a headcount", replace(CONTEXT, user_room_id=None)).calls

    assert call.room.candidate_ids == ("Possums", "Koalas")


def test_listed_reads_share_their_room():
    calls = interpret_text("Attendance and allergies for Koalas").calls

    assert [call.room.id for call in calls] == ["Koalas", "Koalas"]


def test_meal_carries_over_to_the_next_child():
    calls = interpret_text("Ava ate all her lunch and Leo ate half").calls

    assert [call.meal_type for call in calls] == ["lunch", "lunch"]


@pytest.mark.parametrize(
    "text",
    [
        "Ava's asleep, mum wants her up by 3",
        "Sunscreen on everyone, we're going out at 3",
        "Going on lunch till 3",
    ],
)
def test_planned_time_is_not_the_time_of_the_record(text):
    assert get_only_call(text).time is None


def test_refusal_covers_both_of_its_objects():
    meal, bottle = interpret_text("Ava refused lunch and her bottle").calls

    assert (meal.meal_portion, bottle.amount_ml) == ("none", 0)


def test_name_and_a_bare_amount_is_a_bottle():
    assert get_only_call("Leo 120").amount_ml == 120


def test_undo_is_only_for_the_child_whose_record_is_named():
    call = get_only_call("Remove Ava's bottle, that was Leo's")

    assert [child.id for child in call.children] == ["Ava"]


def test_absence_has_a_call_for_each_day():
    calls = list_call_records("Ava's away Thursday and Friday")

    assert [call["date"] for call in calls] == ["2027-02-11", "2027-02-12"]


def test_day_of_return_is_not_a_day_of_absence():
    assert get_only_call("Leo's off sick today, back on Thursday").date is None


def test_edit_from_one_amount_to_another_takes_the_second():
    assert get_only_call("Change Ava's bottle from 120 to 150").amount_ml == 150


def test_absence_over_a_range_covers_its_weekdays():
    calls = list_call_records("Ava's away Thursday to Monday")

    assert [call["date"] for call in calls] == ["2027-02-11", "2027-02-12", "2027-02-15"]


def test_second_message_has_no_recipient_in_its_text():
    calls = interpret_text("Tell Ava's mum we need nappies and Leo's mum we need wipes").calls

    assert [call.text for call in calls] == ["we need nappies", "we need wipes"]

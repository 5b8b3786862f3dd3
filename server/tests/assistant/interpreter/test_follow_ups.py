import datetime as dt
from dataclasses import replace

import pytest

from gumleaf.assistant.interpreter import HistoryEntry, interpret_request
from tests.assistant.interpreter.support import (
    CONTEXT,
    interpret_text,
    list_call_records,
)


@pytest.mark.parametrize(
    ("first_text", "follow_up", "equivalent_text"),
    [
        ("Ava had 120 ml at 1", "actually 150", "Ava had 150 ml at 1"),
        ("Sign Ava in", "8:15", "Sign Ava in at 8:15"),
        ("Wet nappy for Ava", "no dirty", "Dirty nappy for Ava"),
        ("Mia is asleep", "Rossi", "Mia Rossi is asleep"),
        ("Mia is asleep", "R", "Mia Rossi is asleep"),
        ("Move Ava to Possums", "not Possums, Koalas", "Move Ava to Koalas"),
        ("Sign in Ava and Leo", "and it's Isla not Leo", "Sign in Ava and Isla"),
        ("Sign Ava in at 2", "sorry I meant out", "Sign Ava out at 2"),
        ("Sign Ava in at 8", "make it ten past", "Sign Ava in at 8:10"),
        ("Mia is asleep", "Rossi, sorry, forgot there's two", "Mia Rossi is asleep"),
        (
            "Ava ate most of her lunch",
            "sorry it was morning tea, not lunch",
            "Ava ate most of her morning tea",
        ),
        ("Sunscreen on everyone", "except Leo", "Sunscreen on everyone except Leo"),
    ],
)
def test_correction_replaces_the_whole_call(first_text, follow_up, equivalent_text):
    assert interpret_text(first_text, follow_up).replaced_calls == interpret_text(first_text).calls
    assert list_call_records(first_text, follow_up) == list_call_records(equivalent_text)


@pytest.mark.parametrize(
    ("first_text", "follow_up", "equivalent_text"),
    [
        ("Ava ate all her lunch", "same for Leo", "Leo ate all his lunch"),
        ("Ava had 120 ml", "she's asleep now", "Ava is asleep"),
        ("Wet nappy for Ava", "wet nappy for Leo, no rash", "wet nappy for Leo"),
        ("Ratio in Possums", "and Koalas?", "Ratio in Koalas"),
        ("Who's in Koalas?", "are they in ratio?", "Ratio in Koalas"),
        ("My shift tomorrow", "and the day after?", "My shift on Thursday"),
        ("Everyone's awake", "Leo slept 11 to 11:40", "Leo slept 11 to 11:40"),
    ],
)
def test_further_request_replaces_nothing(first_text, follow_up, equivalent_text):
    assert not interpret_text(first_text, follow_up).is_correction
    assert list_call_records(first_text, follow_up) == list_call_records(equivalent_text)


def test_correction_retains_the_other_calls():
    interpretation = interpret_text("Ava had 120 ml and Leo had 90 ml", "Leo's was 100")

    assert [call.amount_ml for call in interpretation.retained_calls] == [120]


def test_stored_calls_are_not_interpreted_again():
    text = "Ava had 120 ml ten minutes ago"
    history = [HistoryEntry(text, interpret_text(text).calls)]
    later_context = replace(CONTEXT, now=CONTEXT.now + dt.timedelta(minutes=5))

    assert interpret_request("make it 150", later_context, history).calls[0].time == dt.time(14, 20)


def test_complete_request_after_a_confirmed_round_is_a_new_record():
    history = [HistoryEntry("Wet nappies for everyone", is_confirmed=True)]

    assert not interpret_request("Leo had a dirty nappy", CONTEXT, history).is_correction


@pytest.mark.parametrize("first_text", ["Leo had a dirty nappy", "Wet nappies for everyone"])
def test_elliptical_clause_follows_its_own_request_and_not_the_history(first_text):
    text = "Everyone ate all their lunch but Ava only had a bit"

    assert interpret_text(first_text, text) == interpret_text(text)


@pytest.mark.parametrize("text", ["everyone wet except Leo, his was soiled", "Ava soiled"])
def test_short_request_with_a_target_and_a_value_leaves_a_confirmed_record_alone(text):
    history = [HistoryEntry("Ava had a wet nappy at 9", is_confirmed=True)]

    assert interpret_request(text, CONTEXT, history) == interpret_text(text)


def test_restated_round_replaces_the_open_one():
    history = ("Wet nappy for the whole room", "except Will")

    interpretation = interpret_text(*history, "everyone wet except Leo, his was soiled")

    assert interpretation.replaced_calls == interpret_text(*history).calls


def test_round_at_another_time_replaces_nothing():
    assert not interpret_text("Everyone wet at 9", "Everyone wet at 11").is_correction


@pytest.mark.parametrize(
    ("first_text", "follow_up", "equivalent_text"),
    [
        ("Mia ate all her lunch", "the one in Koalas", "Mia Rossi ate all her lunch"),
        ("Sign me in", "into Koalas", "Sign me in to Koalas"),
        ("Sunscreen on the Koalas", "everyone but Jack", "Sunscreen on the Koalas except Jack"),
        ("Sign Ava in", "no, out", "Sign Ava out"),
        ("Ava had 4 oz", "make it 5", "Ava had 5 oz"),
    ],
)
def test_answer_is_read_against_the_open_card(first_text, follow_up, equivalent_text):
    assert list_call_records(first_text, follow_up) == list_call_records(equivalent_text)


def test_same_time_is_the_time_of_the_earlier_request():
    (call,) = interpret_text("Ava arrived at 8:10", "Leo came at the same time").calls

    assert call.time == dt.time(8, 10)


def test_amount_relative_to_another_is_not_copied():
    calls = interpret_text("Ava had 120 ml", "Leo had 20 less").calls

    assert 120 not in [call.amount_ml for call in calls]


@pytest.mark.parametrize("text", ["Leo 120", "Leo poo", "Leo's gone"])
@pytest.mark.parametrize(
    "first_text",
    ["Sign Ava out at 1", "Tell Ava's mum she has a rash", "Remove Ava's bottle", "Mia had 90"],
)
def test_terse_request_takes_nothing_from_an_unrelated_card(first_text, text):
    assert interpret_text(first_text, text) == interpret_text(text)


def test_same_childs_record_at_another_time_replaces_nothing():
    assert not interpret_text("Ava had 120 ml at 11", "Ava had 90 ml at 2").is_correction


def test_correction_that_cannot_change_a_draft_is_reported():
    interpretation = interpret_text("Tell Ava's mum pickup is at 3", "actually 4")

    assert (interpretation.calls, len(interpretation.unmatched_parts)) == ((), 1)


def test_statement_after_an_empty_ticket_is_its_text():
    (call,) = interpret_text("Log a ticket", "the kiosk keeps freezing").calls

    assert call.text == "the kiosk keeps freezing"


def test_second_exception_keeps_the_first():
    assert list_call_records("Sunscreen on everyone", "minus Leo", "and minus Ava") == (
        list_call_records("Sunscreen on everyone except Leo and Ava")
    )


def test_correction_of_a_named_child_reaches_past_the_latest_request():
    interpretation = interpret_text(
        "Sign Ava in at 9", "Leo is asleep", "Ava's time should be 9:20"
    )

    assert interpretation.replaced_calls == interpret_text("Sign Ava in at 9").calls


def test_rejected_child_who_is_not_on_the_card_gets_no_record():
    records = list_call_records("Wet nappy for Ava", "not Leo")

    assert not any("Leo" in record.get("children", ()) for record in records)


def test_new_request_does_not_take_the_hour_of_the_open_card():
    (record,) = list_call_records("Sign Ava in at 8", "sleep check at ten past")

    assert record["time"] == "14:10"


def test_value_is_not_copied_to_a_child_who_is_denied_it():
    records = list_call_records("lunch: Ava all, Leo no")

    assert [record["children"] for record in records if record.get("meal_portion") == "all"] == [
        ["Ava"]
    ]


def test_correction_of_the_child_stays_with_the_latest_request():
    texts = ("Wet nappy for Ava at 10", "Dirty nappy for Leo at 2")

    correction = interpret_text(*texts, "oops that was Ava's nappy")

    assert correction.replaced_calls == interpret_text(texts[1]).calls


def test_round_for_another_room_replaces_nothing():
    assert not interpret_text("Sunscreen on Possums", "same for Koalas except Jack").is_correction


def test_candidate_who_is_ruled_out_is_not_chosen():
    assert list_call_records("Sign out Mia", "Rossi is staying") == []

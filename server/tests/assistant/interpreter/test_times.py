import datetime as dt
from dataclasses import replace

import pytest

from gumleaf.assistant.interpreter import interpret_request
from gumleaf.assistant.interpreter.entities.extraction import extract_entities
from gumleaf.assistant.interpreter.tokens import Kind, select_kind
from tests.assistant.interpreter.support import (
    CONTEXT,
    get_only_call,
    interpret_text,
)


def list_times(text):
    tokens = select_kind(extract_entities(text, CONTEXT), Kind.TIME)
    return [(token.clock.hour, token.clock.minute) for token in tokens]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("at 1", "13:00"),
        ("at 9.10", "09:10"),
        ("1345", "13:45"),
        ("at twelve thirty five", "12:35"),
        ("at quarter to one", "12:45"),
        ("at ten to twelve", "11:50"),
        ("at half two", "14:30"),
        ("at noon", "12:00"),
        ("at nine and thirty", "09:30"),
        ("at 13h45", "13:45"),
        ("3/4 of an hour ago", "13:45"),
        ("15 ago", "14:15"),
        ("before ten minutes", "14:20"),
        ("at 2:30am", "02:30"),
        ("about 1ish", "13:00"),
        ("an hour and a half ago", "13:00"),
        ("at ten past", "14:10"),
        ("at 5:30", "17:30"),
    ],
)
def test_time_is_read(phrase, expected):
    assert get_only_call(f"Ava woke up {phrase}").time == dt.time.fromisoformat(expected)


@pytest.mark.parametrize("text", ["Ava just woke", "Ava had a wet one", "Ava ate 2 bites of lunch"])
def test_request_states_no_time(text):
    assert get_only_call(text).time is None


@pytest.mark.parametrize(
    ("text", "expected_hour"), [("Sign Ava in at 6:30", 6), ("Sign Ava out at 6:30", 18)]
)
def test_only_an_arrival_takes_the_morning_reading_in_the_evening(text, expected_hour):
    context = replace(CONTEXT, now=dt.datetime.fromisoformat("2027-02-09T18:45+11:00"))

    assert interpret_request(text, context).calls[0].time == dt.time(expected_hour, 30)


def test_relative_time_spans_a_clock_change():
    context = replace(CONTEXT, now=dt.datetime.fromisoformat("2027-10-03T03:10+11:00"))

    assert interpret_request("Ava woke 20 minutes ago", context).calls[0].time == dt.time(1, 50)


def test_yesterday_is_the_centres_and_not_utcs():
    context = replace(CONTEXT, now=dt.datetime.fromisoformat("2027-01-10T21:20Z"))

    (call,) = interpret_request("Ava left at 5 yesterday", context).calls

    assert call.date == dt.date(2027, 1, 10)


@pytest.mark.parametrize(
    "text",
    [
        "Ava slept 12 to 1:30",
        "Ava napped between 12 and 1:30",
        "Ava went down at 12 and slept for 90 minutes",
        "Ava woke at 1:30 after a 90 minute nap",
    ],
)
def test_sleep_period_has_a_start_and_an_end(text):
    calls = interpret_text(text).calls

    assert [(call.tool, call.time) for call in calls] == [
        ("start_sleep", dt.time(12)),
        ("end_sleep", dt.time(13, 30)),
    ]


@pytest.mark.parametrize(
    ("text", "expected_day"),
    [
        ("my shift on Friday", 12),
        ("summary for Friday", 5),
        ("who's working Monday next week", 15),
        ("bookings for 17/2", 17),
        ("bookings for the 18th please", 18),
        ("am I working a week from today", 16),
        ("summary for the 3rd of February", 3),
    ],
)
def test_date_is_read(text, expected_day):
    assert get_only_call(text).date == dt.date(2027, 2, expected_day)


def test_day_in_a_remark_is_not_the_date_of_the_record():
    assert get_only_call("Clocking off, see you tomorrow").date is None


def test_next_week_is_a_week_offset():
    assert get_only_call("my roster for next week").week_offset == 1


def test_minutes_to_the_hour_after_since_are_not_a_range():
    assert list_times("Leo has been sleeping since ten to two") == [(1, 50)]


def test_range_end_without_an_hour_follows_its_start():
    assert list_times("Leo rested from 11:05 to half past") == [(11, 5), (11, 30)]


def test_passed_as_a_verb_is_not_a_time():
    assert list_times("Ava and Leo have passed urine") == []


def test_list_markers_are_not_numbers():
    tokens = extract_entities("1. Ava asleep 2. Leo awake", CONTEXT)

    assert select_kind(tokens, Kind.NUMBER, Kind.TIME) == []


def test_times_that_end_sentences_are_not_list_markers():
    assert list_times("Ava slept at 1. She woke at 2. Thanks") == [(1, 0), (2, 0)]


def test_holiday_is_a_date():
    assert get_only_call("am I working on Anzac Day").date == dt.date(2027, 4, 25)


@pytest.mark.parametrize("time_text", ["9.45", "0945", "nine forty five"])
def test_number_written_as_a_time_needs_no_preposition(time_text):
    assert get_only_call(f"Ava in {time_text}").time == dt.time(9, 45)


def test_fraction_of_a_meal_is_not_a_date():
    assert get_only_call("Ava 3/4 of her lunch").date is None


def test_length_after_a_start_gives_the_end():
    calls = interpret_text("My break started at 1 and lasted 20 minutes").calls

    assert [call.time for call in calls] == [dt.time(13), dt.time(13, 20)]


def test_minutes_before_that_count_from_the_open_card():
    assert get_only_call("Ava left at 2", "no, ten minutes before that").time == dt.time(13, 50)


@pytest.mark.parametrize("text", ["5 minutes before pickup", "after three stories"])
def test_number_that_counts_from_another_event_is_no_time(text):
    assert list_times(text) == []


def test_time_tonight_is_in_the_evening():
    assert get_only_call("sign me out at 6:10 tonight").time == dt.time(18, 10)


def test_length_of_a_break_that_starts_now_does_not_end_it():
    assert get_only_call("going on a 15 minute break").tool == "start_break"

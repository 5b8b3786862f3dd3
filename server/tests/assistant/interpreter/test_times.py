import datetime as dt
from dataclasses import replace

import pytest

from gumleaf.assistant.interpreter import interpret_request
from tests.assistant.interpreter.support import (
    CONTEXT,
    get_only_call,
    interpret_text,
)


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
        ("summary for the 3rd of February", 3),
    ],
)
def test_date_is_read(text, expected_day):
    assert get_only_call(text).date == dt.date(2027, 2, expected_day)


def test_day_in_a_remark_is_not_the_date_of_the_record():
    assert get_only_call("Clocking off, see you tomorrow").date is None


def test_next_week_is_a_week_offset():
    assert get_only_call("my roster for next week").week_offset == 1

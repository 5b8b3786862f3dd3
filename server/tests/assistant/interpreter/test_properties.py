import datetime as dt
import time

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from gumleaf.assistant.interpreter import MAX_REQUEST_LENGTH, Interpretation
from tests.assistant.interpreter.support import (
    CONTEXT,
    get_only_call,
    interpret_text,
)

TIMEOUT_SECONDS = 10
SEEDED = settings(max_examples=60, derandomize=True, deadline=None, database=None)
WORDS = [
    *(
        "Ava",
        "Mia",
        "Will",
        "Jess",
        "Koalas",
        "Riverside",
        "everyone",
        "except",
        "not",
        "she",
        "me",
        "mum",
    ),
    *(
        "wet",
        "nappy",
        "slept",
        "woke",
        "lunch",
        "all",
        "bit",
        "sign",
        "in",
        "out",
        "tell",
        "undo",
        "move",
    ),
    *(
        "0",
        "1",
        "12:30",
        "99:99",
        "120",
        "999999999",
        "ml",
        "oz",
        "hours",
        "ago",
        "half",
        "past",
        "to",
        "at",
    ),
    *(
        "Friday",
        "31",
        "Feb",
        "actually",
        "same",
        "who",
        "is",
        "and",
        "but",
        "'s",
        ",",
        ".",
        "?",
        ":",
        "-",
        "/",
    ),
]
requests = st.lists(st.sampled_from(WORDS), max_size=20).map(" ".join)
opening_times = st.times(dt.time(7, 1), dt.time(17, 59)).map(
    lambda value: value.replace(second=0, microsecond=0, fold=0)
)


@SEEDED
@given(st.text(max_size=MAX_REQUEST_LENGTH))
@example("nappy \u0301 Ava")
def test_any_text_gets_an_answer(text):
    assert interpret_text(text) != Interpretation()


@SEEDED
@given(requests, requests)
def test_any_conversation_in_domain_words_gets_an_answer(first_text, second_text):
    assert interpret_text(first_text, second_text) != Interpretation()


@pytest.mark.parametrize(
    "phrase", ["Ava ", "Ava wet Leo ", "wet, ", "1 ", "zq ", "sign ", ", ", "Friday "]
)
def test_longest_request_is_answered_in_time(phrase):
    started_at = time.process_time()

    interpret_text((phrase * MAX_REQUEST_LENGTH)[:MAX_REQUEST_LENGTH])

    assert time.process_time() - started_at < TIMEOUT_SECONDS


def test_request_over_the_limit_is_refused():
    with pytest.raises(ValueError, match="the limit is 2000"):
        interpret_text("a" * (MAX_REQUEST_LENGTH + 1))


@SEEDED
@given(opening_times, st.sampled_from(["%H:%M", "%-I:%M", "%-I.%M", "%-I:%M%p", "%H%M"]))
def test_any_time_within_opening_hours_is_read_back(expected, time_format):
    assert get_only_call(f"Ava woke at {expected.strftime(time_format)}").time == expected


@SEEDED
@given(st.integers(1, 480))
def test_minutes_ago_count_from_now(minute_count):
    expected = CONTEXT.local_now - dt.timedelta(minutes=minute_count)

    assert get_only_call(f"Ava woke {minute_count} minutes ago").time == expected.time()

import datetime as dt

import pytest

from tests.assistant.interpreter.support import get_only_call


@pytest.mark.parametrize(
    "text",
    [
        "Everyone's had sunscreen, only Leo not",
        "Sunscreen on everyone, Leo being the exception",
        "Sunscreen for the room but leave Leo off",
    ],
)
def test_exception_is_recognised_by_its_surroundings(text):
    assert [child.id for child in get_only_call(text).excluded_children] == ["Leo"]


def test_child_who_is_included_is_no_exception():
    call = get_only_call("Sunscreen on everyone including Leo")

    assert (call.room.id, call.excluded_children) == ("Possums", ())


def test_child_whom_the_speaker_takes_back_is_ignored():
    assert [child.id for child in get_only_call("leo no sorry isla is awake").children] == ["Isla"]


def test_time_that_the_speaker_takes_back_is_ignored():
    assert get_only_call("ava woke at one no wait half past one").time == dt.time(13, 30)


@pytest.mark.parametrize("text", ["Start a break for Jess", "Finish lunch break for Jess"])
def test_colleague_after_for_is_the_subject(text):
    assert get_only_call(text).staff.id == "Jess"


def test_colleague_who_is_covered_is_not_the_subject():
    assert get_only_call("I'm covering for Jess in Koalas").staff is None


def test_day_of_an_absence_is_kept():
    assert get_only_call("Ava won't be in tomorrow").date == dt.date(2027, 2, 10)

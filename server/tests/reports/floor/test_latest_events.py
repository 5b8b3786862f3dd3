import datetime as dt

import pytest

from gumleaf.care.models import CareEventType
from tests.clock import to_instant
from tests.records import add_care_event, sign_in_child

START, CHECK, END = CareEventType.SLEEP_START, CareEventType.SLEEP_CHECK, CareEventType.SLEEP_END


@pytest.fixture
def get_room_after(educator_client, educator, child):
    def get_room_status(*events):
        sign_in_child(child)
        for event_type, time in events:
            add_care_event(child, event_type, time, educator.user)
        [report] = educator_client.get("/room-status", {"roomId": child.room_id}).json()
        return report["rooms"][0]

    return get_room_status


def test_check_of_an_earlier_sleep_does_not_count_for_the_next(get_room_after):
    room = get_room_after((START, "08:30"), (CHECK, "08:40"), (END, "09:00"), (START, "09:55"))

    assert dt.datetime.fromisoformat(room["nextSleepCheckAt"]) == to_instant("10:05")


def test_child_is_awake_after_a_second_sleep_ends(get_room_after):
    room = get_room_after((START, "08:30"), (END, "09:00"), (START, "09:20"), (END, "09:50"))

    assert room["children"][0]["asleepSince"] is None


def test_last_wake_up_is_that_of_the_second_sleep(get_room_after):
    room = get_room_after((START, "08:30"), (END, "09:00"), (START, "09:20"), (END, "09:50"))

    assert dt.datetime.fromisoformat(room["children"][0]["lastWokeAt"]) == to_instant("09:50")

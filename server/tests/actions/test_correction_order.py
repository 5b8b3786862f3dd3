"""A correction is validated in the order in which the day's records are later read."""

import datetime as dt

import pytest

from gumleaf.attendance.models import Attendance, AttendanceEventType
from gumleaf.care.models import CareEventType
from gumleaf.care.selectors import load_care_day
from gumleaf.staffing.models import StaffEventType
from tests.action_requests import build_item, get_field_errors, post_confirm, propose_records
from tests.clock import NOW, TODAY, to_instant
from tests.records import (
    add_attendance_event,
    add_care_event,
    add_staff_event,
    sign_in_child,
    sign_in_staff,
    sign_out_child,
)


@pytest.fixture
def correct_time(manager_client, centre, clock):
    def confirm_correction(record, time):
        clock.shift(dt.timedelta(seconds=1))
        item = build_item("update_record", recordId=str(record.id), time=time)
        post_confirm(manager_client, propose_records(manager_client, centre, item))

    return confirm_correction


def test_sign_in_corrected_to_the_minute_of_a_move_does_not_block_sign_out(
    correct_time, propose_card, child, other_room
):
    sign_in = sign_in_child(child, "08:00")
    add_attendance_event(child, AttendanceEventType.MOVE, "09:00", room=other_room)

    correct_time(sign_in, "09:00")

    assert get_field_errors(propose_card(build_item("sign_out_child", child))) == []


def test_shift_start_corrected_to_the_minute_of_a_handover_does_not_block_sign_out(
    correct_time, propose_card, educator, room
):
    sign_in = sign_in_staff(educator, room, "06:50")
    add_staff_event(educator, StaffEventType.RESPONSIBLE_PERSON, "07:00")

    correct_time(sign_in, "07:00")

    assert get_field_errors(propose_card(build_item("sign_out_staff"))) == []


def test_sleep_start_corrected_to_the_minute_of_its_end_leaves_the_child_awake(
    correct_time, educator, present_child
):
    start = add_care_event(present_child, CareEventType.SLEEP_START, "09:00", educator.user)
    add_care_event(present_child, CareEventType.SLEEP_END, "09:30", educator.user)

    correct_time(start, "09:30")

    assert load_care_day(present_child, TODAY).replay.find_sleep(NOW) is None


def test_sign_in_time_can_be_corrected_after_the_sign_out(correct_time, child):
    sign_in = sign_in_child(child, "08:00")
    sign_out_child(child, "09:30")

    correct_time(sign_in, "07:45")

    assert Attendance.objects.get().sign_in_at == to_instant("07:45")

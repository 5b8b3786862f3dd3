import pytest

from gumleaf.attendance.models import Attendance
from gumleaf.care.models import CareEventType
from gumleaf.staffing.models import ResponsiblePersonLog, StaffAttendance, StaffInterval
from tests.chat_requests import confirm_reply, get_item
from tests.clock import to_instant
from tests.records import add_care_event, sign_in_child, sign_in_staff


@pytest.mark.parametrize("text", ["Ava actually arrived at 8:45", "change Ava's sign in to 8:45"])
def test_restated_arrival_corrects_the_saved_sign_in(ask, educator, educator_client, child, text):
    sign_in_child(child, "09:00", recorded_by=educator.user)

    confirm_reply(educator_client, ask(text))

    assert Attendance.objects.get().sign_in_at == to_instant("08:45")


def test_restated_start_corrects_the_users_own_sign_in(ask, educator, educator_client, room):
    sign_in_staff(educator, room, "07:30")

    confirm_reply(educator_client, ask("I actually clocked in at 7:15"))

    assert StaffAttendance.objects.get().sign_in_at == to_instant("07:15")


def test_restated_arrival_without_a_saved_sign_in_is_a_new_one(ask, child):
    assert get_item(ask("Ava actually arrived at 8:45"))["arguments"]["tool"] == "sign_in_child"


def test_sleep_far_from_the_saved_one_is_a_new_sleep(ask, educator, noah):
    add_care_event(noah, CareEventType.SLEEP_START, "08:35", educator.user)
    add_care_event(noah, CareEventType.SLEEP_END, "09:00", educator.user)

    assert get_item(ask("Noah actually fell asleep at 9:55"))["arguments"]["tool"] == "start_sleep"


def test_move_before_signing_in_starts_the_shift_in_that_room(ask, educator_client, other_room):
    confirm_reply(educator_client, ask("I'm in Koalas now"))

    assert StaffInterval.objects.get().room == other_room


def test_taking_charge_before_signing_in_also_starts_the_shift(ask, educator, educator_client):
    confirm_reply(educator_client, ask("I'm the RP"))

    assert StaffAttendance.objects.get().user == educator.user
    assert ResponsiblePersonLog.objects.get().user == educator.user


def test_move_after_signing_in_stays_a_move(ask, educator, room, other_room):
    sign_in_staff(educator, room)

    assert get_item(ask("I'm in Koalas now"))["arguments"]["tool"] == "move_staff"

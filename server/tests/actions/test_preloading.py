"""A card's rows are loaded once, but each item must see what the earlier items did."""

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.care.models import CareEvent, CareEventType
from tests.action_requests import build_item, get_field_errors
from tests.records import add_care_event

UNTICKED = {"isSelected": False}


def test_second_void_of_a_record_on_one_card_is_refused(propose_card, present_child, educator):
    rest = add_care_event(present_child, CareEventType.REST, "09:00", educator.user)
    item = build_item("void_record", recordId=str(rest.id))

    assert get_field_errors(propose_card(item, item)) == [("recordId", "already_voided")]


def test_unticked_void_does_not_block_a_later_one(save_card, present_child, educator):
    rest = add_care_event(present_child, CareEventType.REST, "09:00", educator.user)
    item = build_item("void_record", recordId=str(rest.id))

    save_card(item | UNTICKED, item)

    assert not CareEvent.objects.exists()


def test_unticked_move_leaves_no_interval_behind(save_card, present_child, room, other_room):
    move = build_item("move_child", present_child, time="09:00", destinationRoomId=other_room.id)

    save_card(move | UNTICKED, build_item("sign_out_child", present_child))

    assert [interval.room for interval in AttendanceInterval.objects.all()] == [room]

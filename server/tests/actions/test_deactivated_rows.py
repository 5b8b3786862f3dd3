from tests.action_requests import build_item, get_field_errors, propose_records
from tests.records import sign_in_staff


def deactivate_row(row):
    row.is_active = False
    row.save()


def test_former_staff_member_cannot_be_signed_in(manager_client, centre, educator):
    deactivate_row(educator)

    item = build_item("sign_in_staff", staffId=str(educator.user_id))
    card = propose_records(manager_client, centre, item)

    assert get_field_errors(card) == [("staffId", "inactive")]


def test_former_staff_member_can_still_be_signed_out(manager_client, centre, educator, room):
    sign_in_staff(educator, room)
    deactivate_row(educator)

    item = build_item("sign_out_staff", staffId=str(educator.user_id))

    assert get_field_errors(propose_records(manager_client, centre, item)) == []


def test_child_cannot_be_moved_to_a_closed_room(propose_card, present_child, other_room):
    deactivate_row(other_room)

    item = build_item("move_child", present_child, destinationRoomId=str(other_room.id))

    assert get_field_errors(propose_card(item)) == [("destinationRoomId", "inactive")]


def test_sign_in_to_a_closed_default_room_asks_for_another(propose_card, room):
    deactivate_row(room)

    card = propose_card(build_item("sign_in_staff"))

    assert get_field_errors(card) == [("destinationRoomId", "inactive")]

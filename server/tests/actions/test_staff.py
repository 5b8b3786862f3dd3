import pytest

from gumleaf.staffing.models import StaffActivity, StaffAttendance, StaffEventType
from gumleaf.staffing.selectors import list_current_responsible_persons, list_open_staff_intervals
from tests.action_requests import (
    build_item,
    get_error_message,
    get_field_errors,
    post_records,
    propose_records,
    save_records,
)
from tests.clock import YESTERDAY
from tests.factories import MembershipFactory, RoomFactory, ShiftFactory
from tests.records import add_staff_event, sign_in_staff


@pytest.fixture
def signed_in_educator(educator, room):
    sign_in_staff(educator, room, "07:00")
    return educator


def list_activities(centre):
    return [(interval.activity, interval.room) for interval in list_open_staff_intervals([centre])]


def list_responsible_users(centre):
    return [period.user for period in list_current_responsible_persons([centre])]


def test_sign_in_enters_the_rostered_room(save_card, centre, educator, other_room):
    ShiftFactory(user=educator.user, room=other_room)

    save_card(build_item("sign_in_staff"))

    assert list_activities(centre) == [(StaffActivity.IN_ROOM, other_room)]


def test_sign_in_with_no_known_room_asks_for_one(propose_card, educator):
    educator.default_room = None
    educator.save()

    card = propose_card(build_item("sign_in_staff"))

    assert get_field_errors(card) == [("destinationRoomId", "required")]


def test_second_sign_in_is_refused(propose_card, signed_in_educator):
    card = propose_card(build_item("sign_in_staff"))

    assert get_field_errors(card) == [("staffId", "already_signed_in")]


def test_split_shift_has_two_attendances(save_card, signed_in_educator):
    add_staff_event(signed_in_educator, StaffEventType.SIGN_OUT, "09:00")

    save_card(build_item("sign_in_staff"))

    assert StaffAttendance.objects.count() == 2


def test_open_attendance_from_yesterday_does_not_block_sign_in(save_card, centre, educator, room):
    sign_in_staff(educator, room, date=YESTERDAY)

    save_card(build_item("sign_in_staff"))

    assert list_activities(centre) == [(StaffActivity.IN_ROOM, room)]


def test_sign_in_while_at_another_centre_is_refused_with_its_name(
    propose_card, educator, other_centre
):
    other_membership = MembershipFactory(user=educator.user, centre=other_centre)
    sign_in_staff(other_membership, RoomFactory(centre=other_centre))

    card = propose_card(build_item("sign_in_staff"))

    expected = "You're signed in at Riverside at that time. Sign out there first."
    assert get_error_message(card) == expected


def test_sign_out_in_the_sign_in_minute_is_refused(propose_card, signed_in_educator):
    card = propose_card(build_item("sign_out_staff", time="07:00"))

    assert get_field_errors(card) == [("time", "not_after_sign_in")]


def test_break_needs_a_sign_in(propose_card):
    card = propose_card(build_item("start_break"))

    assert get_field_errors(card) == [("staffId", "not_signed_in")]


def test_break_end_needs_a_break(propose_card, signed_in_educator):
    card = propose_card(build_item("end_break"))

    assert get_field_errors(card) == [("staffId", "not_on_break")]


def test_error_addresses_the_user_and_says_what_to_do(propose_card):
    card = propose_card(build_item("start_break"))

    assert get_error_message(card) == "You're not signed in at 10:00. Start the shift first."


def test_error_about_a_colleague_names_them(manager_client, centre, signed_in_educator):
    item = build_item("end_break", staffId=str(signed_in_educator.user_id))

    card = propose_records(manager_client, centre, item)

    assert get_error_message(card) == "Jess is not on a break."


def test_second_sign_out_gives_the_time_of_the_first(propose_card, signed_in_educator):
    add_staff_event(signed_in_educator, StaffEventType.SIGN_OUT, "09:00")

    card = propose_card(build_item("sign_out_staff"))

    assert get_error_message(card) == "You're already signed out, since 09:00."


def test_break_end_returns_to_the_room(save_card, centre, room, signed_in_educator):
    save_card(build_item("start_break", time="09:45"), build_item("end_break"))

    assert list_activities(centre) == [(StaffActivity.IN_ROOM, room)]


def test_move_to_non_contact_time_leaves_the_room(save_card, centre, signed_in_educator):
    save_card(build_item("move_staff", isNonContact=True))

    assert list_activities(centre) == [(StaffActivity.NON_CONTACT, None)]


def test_taking_over_replaces_the_responsible_person(
    save_card, centre, room, manager, signed_in_educator
):
    sign_in_staff(manager, room)
    add_staff_event(manager, StaffEventType.RESPONSIBLE_PERSON, "07:00")

    save_card(build_item("set_responsible_person"))

    assert list_responsible_users(centre) == [signed_in_educator.user]


def test_responsible_person_must_be_signed_in(propose_card):
    card = propose_card(build_item("set_responsible_person"))

    assert get_field_errors(card) == [("staffId", "not_signed_in")]


def test_sign_out_ends_the_responsible_person_role(save_card, centre, signed_in_educator):
    add_staff_event(signed_in_educator, StaffEventType.RESPONSIBLE_PERSON, "07:00")

    save_card(build_item("sign_out_staff"))

    assert list_responsible_users(centre) == []


def test_manager_can_sign_out_another_staff_member(manager_client, centre, signed_in_educator):
    item = build_item("sign_out_staff", staffId=str(signed_in_educator.user_id))

    save_records(manager_client, centre, item)

    assert list_activities(centre) == []


def test_room_leader_cannot_change_another_staff_member(
    room_leader_client, centre, signed_in_educator
):
    item = build_item("sign_out_staff", staffId=str(signed_in_educator.user_id))

    assert post_records(room_leader_client, centre, item).status_code == 403

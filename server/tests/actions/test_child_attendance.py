import datetime as dt

import pytest

from gumleaf.attendance.models import Attendance, AttendanceEvent, AttendanceEventType
from gumleaf.attendance.selectors import get_absent_child_ids, list_open_intervals
from gumleaf.care.models import CareEventType
from tests.action_requests import (
    build_item,
    get_error_message,
    get_field_errors,
    get_items,
    get_note_codes,
)
from tests.clock import TODAY, YESTERDAY, to_instant
from tests.factories import BookingFactory, ChildFactory, ContactFactory
from tests.records import add_care_event, sign_in_child, sign_out_child


def test_sign_in_is_saved_at_the_stated_time(save_card, child):
    save_card(build_item("sign_in_child", child, time="08:15"))

    assert Attendance.objects.get().sign_in_at == to_instant("08:15")


def test_sign_in_is_saved_as_on_behalf_of_a_parent(save_card, child):
    save_card(build_item("sign_in_child", child))

    assert Attendance.objects.get().on_behalf_of_parent


def test_sign_in_enters_the_booked_room(save_card, centre, child, other_room):
    BookingFactory(child=child, room=other_room)

    save_card(build_item("sign_in_child", child))

    assert [interval.room for interval in list_open_intervals([centre])] == [other_room]


def test_unbooked_sign_in_has_a_note(propose_card, child):
    assert "unbooked_sign_in" in get_note_codes(propose_card(build_item("sign_in_child", child)))


def test_second_sign_in_names_the_first(save_card, propose_card, child):
    save_card(build_item("sign_in_child", child, time="08:15"))

    card = propose_card(build_item("sign_in_child", child, time="07:30"))

    assert get_error_message(card) == "Ava was already signed in at 08:15 by Jess Carter."


def test_second_sign_in_says_where_to_change_the_time(propose_card, present_child):
    card = propose_card(build_item("sign_in_child", present_child, time="07:30"))

    assert get_note_codes(card) == ["correction_hint"]


def test_open_attendance_from_yesterday_does_not_block_sign_in(save_card, child):
    sign_in_child(child, date=YESTERDAY)

    save_card(build_item("sign_in_child", child))

    assert Attendance.objects.filter(date=TODAY).exists()


def test_sign_in_without_a_child_offers_those_not_present(propose_card, present_child, room):
    expected_child = ChildFactory(room=room)

    [item] = get_items(propose_card(build_item("sign_in_child")))

    assert [candidate["id"] for candidate in item["candidates"]] == [str(expected_child.id)]


def test_sign_out_in_the_sign_in_minute_is_refused(propose_card, present_child):
    card = propose_card(build_item("sign_out_child", present_child, time="08:00"))

    assert get_field_errors(card) == [("time", "not_after_sign_in")]


def test_sign_out_before_sign_in_is_refused(propose_card, present_child):
    card = propose_card(build_item("sign_out_child", present_child, time="07:30"))

    assert get_field_errors(card) == [("time", "not_after_sign_in")]


def test_second_sign_out_is_refused(propose_card, present_child):
    sign_out_child(present_child, "09:00")

    card = propose_card(build_item("sign_out_child", present_child))

    assert get_field_errors(card) == [("childId", "already_signed_out")]


def test_sign_out_without_sign_in_asks_for_the_arrival_time(propose_card, child):
    card = propose_card(build_item("sign_out_child", child))

    assert get_field_errors(card) == [("arrivalTime", "required")]


def test_sign_out_with_an_arrival_time_saves_both(save_card, child):
    save_card(build_item("sign_out_child", child, arrivalTime="07:45", time="09:30"))

    attendance = Attendance.objects.get()
    assert attendance.sign_in_at == to_instant("07:45")
    assert attendance.sign_out_at == to_instant("09:30")


def test_sign_out_before_a_care_record_is_refused(propose_card, present_child, educator):
    add_care_event(present_child, CareEventType.NAPPY, "09:45", educator.user, detail="wet")

    card = propose_card(build_item("sign_out_child", present_child, time="09:30"))

    assert "nappy change recorded for 09:45" in get_error_message(card)


def test_sign_out_notes_an_open_sleep(propose_card, present_child, educator):
    add_care_event(present_child, CareEventType.SLEEP_START, "09:30", educator.user)

    card = propose_card(build_item("sign_out_child", present_child))

    assert get_note_codes(card) == ["open_sleep"]


def test_emergency_contact_is_not_offered_as_collector(propose_card, present_child):
    ContactFactory(child=present_child, name="Kate Thompson")
    ContactFactory(child=present_child, name="Carol Hughes", is_emergency=True, can_collect=False)

    [item] = get_items(propose_card(build_item("sign_out_child", present_child)))

    assert [collector["name"] for collector in item["collectors"]] == ["Kate Thompson"]


def test_restricted_contact_is_not_offered_as_collector(propose_card, present_child):
    ContactFactory(child=present_child, can_collect=True, collection_restriction="Court order.")

    [item] = get_items(propose_card(build_item("sign_out_child", present_child)))

    assert item["collectors"] == []


def test_sign_out_shows_a_collection_restriction(propose_card, present_child):
    ContactFactory(child=present_child, collection_restriction="Court order.")

    card = propose_card(build_item("sign_out_child", present_child))

    assert get_note_codes(card) == ["collection_restriction"]


def test_sign_out_saves_the_collector(save_card, present_child):
    contact = ContactFactory(child=present_child, name="Kate Thompson")

    save_card(build_item("sign_out_child", present_child, collectedByContactId=str(contact.id)))

    sign_out = AttendanceEvent.objects.get(type=AttendanceEventType.SIGN_OUT)
    assert sign_out.collected_by == "Kate Thompson"


@pytest.mark.parametrize("values", [{"can_collect": False}, {"collection_restriction": "Order."}])
def test_choosing_a_contact_who_may_not_collect_has_a_note(propose_card, present_child, values):
    contact = ContactFactory(child=present_child, **values)
    item = build_item("sign_out_child", present_child, collectedByContactId=str(contact.id))

    assert "unauthorised_collector" in get_note_codes(propose_card(item))


def test_unlisted_collector_has_a_note(propose_card, present_child):
    card = propose_card(build_item("sign_out_child", present_child, collectedByName="Uncle Rob"))

    assert get_note_codes(card) == ["unauthorised_collector"]


def test_sign_in_after_sign_out_has_the_code_that_offers_a_return(propose_card, present_child):
    sign_out_child(present_child, "09:00")

    card = propose_card(build_item("sign_in_child", present_child))

    assert get_field_errors(card) == [("childId", "already_attended")]


def test_return_reopens_the_same_attendance(save_card, present_child):
    sign_out_child(present_child, "09:00")

    save_card(build_item("record_child_return", present_child))

    attendance = Attendance.objects.get()
    assert (attendance.sign_out_at, attendance.intervals.count()) == (None, 2)


def test_return_of_a_present_child_is_refused(propose_card, present_child):
    card = propose_card(build_item("record_child_return", present_child))

    assert get_field_errors(card) == [("childId", "not_signed_out")]


def test_move_changes_the_current_room(save_card, centre, present_child, other_room):
    save_card(build_item("move_child", present_child, destinationRoomId=str(other_room.id)))

    assert [interval.room for interval in list_open_intervals([centre])] == [other_room]


def test_move_without_a_room_asks_for_one(propose_card, present_child):
    card = propose_card(build_item("move_child", present_child))

    assert get_field_errors(card) == [("destinationRoomId", "required")]


def test_absence_can_be_recorded_for_tomorrow(save_card, centre, child):
    tomorrow = TODAY + dt.timedelta(days=1)
    BookingFactory(child=child, date=tomorrow)

    save_card(build_item("mark_child_absent", child, date=str(tomorrow)))

    assert get_absent_child_ids([centre], tomorrow) == {child.id}


def test_absence_of_an_unbooked_child_is_refused(propose_card, child):
    card = propose_card(build_item("mark_child_absent", child))

    assert get_field_errors(card) == [("childId", "not_booked")]


def test_sign_in_overrides_an_absence(save_card, centre, child):
    BookingFactory(child=child)
    save_card(build_item("mark_child_absent", child))

    save_card(build_item("sign_in_child", child, time="09:50"))

    assert get_absent_child_ids([centre]) == set()

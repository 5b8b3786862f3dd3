import datetime as dt

import pytest

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.care.models import CareEventType
from tests.clients import count_queries
from tests.clock import TODAY, YESTERDAY, to_instant
from tests.factories import (
    BookingFactory,
    ChildFactory,
    ContactFactory,
    HealthAlertFactory,
    RoomFactory,
)
from tests.records import (
    add_attendance_event,
    add_care_event,
    create_present_children,
    sign_in_child,
    sign_out_child,
)

PRESCHOOL_BIRTH_DATE = TODAY - dt.timedelta(days=4 * 365)


def get_room_status(client, room):
    [report] = client.get("/room-status", {"roomId": room.id}).json()
    [room_status] = report["rooms"]
    return room_status


def get_child_status(client, child):
    [child_status] = get_room_status(client, child.room)["children"]
    return child_status


def test_booked_child_is_expected(educator_client, child):
    BookingFactory(child=child)

    assert get_child_status(educator_client, child)["presence"] == "expected"


def test_child_marked_absent_is_absent(educator_client, child):
    BookingFactory(child=child)
    add_attendance_event(child, AttendanceEventType.ABSENCE, "08:00")

    assert get_child_status(educator_client, child)["presence"] == "absent"


def test_signed_out_child_is_gone(educator_client, child):
    sign_in_child(child)
    sign_out_child(child, "09:00")

    assert get_child_status(educator_client, child)["presence"] == "gone"


def test_child_left_signed_in_yesterday_is_not_here(educator_client, child):
    sign_in_child(child, date=YESTERDAY)

    assert get_child_status(educator_client, child)["presence"] == "notBooked"


def test_moved_child_is_listed_only_in_the_new_room(educator_client, child, room, other_room):
    sign_in_child(child)
    add_attendance_event(child, AttendanceEventType.MOVE, "09:00", room=other_room)

    assert get_room_status(educator_client, room)["children"] == []
    assert len(get_room_status(educator_client, other_room)["children"]) == 1


@pytest.mark.parametrize(("arrival", "expected"), [("08:00", ["nappy"]), ("08:01", [])])
def test_first_nappy_is_due_two_hours_after_arrival(educator_client, child, arrival, expected):
    sign_in_child(child, arrival)

    assert get_child_status(educator_client, child)["dueTasks"] == expected


def test_nappy_interval_is_a_centre_setting(educator_client, centre, child, educator):
    centre.nappy_interval_minutes = 30
    centre.save()
    sign_in_child(child, "09:00")
    add_care_event(child, CareEventType.NAPPY, "09:30", educator.user, detail="wet")

    assert get_child_status(educator_client, child)["dueTasks"] == ["nappy"]


def test_older_child_without_recent_nappies_is_never_due_one(educator_client, room):
    [child] = create_present_children(room, 1, date_of_birth=PRESCHOOL_BIRTH_DATE)

    assert get_child_status(educator_client, child)["dueTasks"] == []


def test_older_child_changed_yesterday_is_due_a_nappy(educator_client, room, educator):
    [child] = create_present_children(room, 1, date_of_birth=PRESCHOOL_BIRTH_DATE)
    sign_in_child(child, date=YESTERDAY)
    add_care_event(child, CareEventType.NAPPY, "11:00", educator.user, YESTERDAY, detail="wet")

    assert get_child_status(educator_client, child)["dueTasks"] == ["nappy"]


def test_sunscreen_is_due_two_hours_after_it_was_applied(educator_client, child, educator):
    sign_in_child(child)
    add_care_event(child, CareEventType.SUNSCREEN, "08:00", educator.user)

    assert "sunscreen" in get_child_status(educator_client, child)["dueTasks"]


def test_sleeping_child_is_due_only_a_sleep_check(educator_client, child, educator):
    sign_in_child(child, "07:00")
    add_care_event(child, CareEventType.SLEEP_START, "09:50", educator.user)

    assert get_child_status(educator_client, child)["dueTasks"] == ["sleepCheck"]


def test_next_sleep_check_counts_from_the_last_check(educator_client, child, room, educator):
    sign_in_child(child)
    add_care_event(child, CareEventType.SLEEP_START, "09:40", educator.user)
    add_care_event(child, CareEventType.SLEEP_CHECK, "09:55", educator.user)

    next_check_at = get_room_status(educator_client, room)["nextSleepCheckAt"]

    assert dt.datetime.fromisoformat(next_check_at) == to_instant("10:05")


def test_health_alerts_are_listed_with_the_child(educator_client, child):
    HealthAlertFactory(child=child, title="Egg allergy")

    [alert] = get_child_status(educator_client, child)["healthAlerts"]

    assert alert["title"] == "Egg allergy"


@pytest.mark.parametrize(("restriction", "expected"), [("Court order", True), ("", False)])
def test_collection_restriction_is_flagged(educator_client, child, restriction, expected):
    ContactFactory(child=child, collection_restriction=restriction)

    assert get_child_status(educator_client, child)["hasCollectionRestriction"] is expected


def test_centre_without_health_alerts_has_no_health_data(educator_client, child):
    [report] = educator_client.get("/room-status").json()

    assert report["hasHealthData"] is False


def test_room_of_another_centre_is_refused(educator_client, other_centre):
    room = RoomFactory(centre=other_centre)

    assert educator_client.get("/room-status", {"roomId": room.id}).status_code == 403


def test_query_count_does_not_grow_with_children(educator_client, child, other_room, educator):
    sign_in_child(child)
    expected_count = count_queries(educator_client, "/room-status")
    for added_child in create_present_children(other_room, 5):
        add_care_event(added_child, CareEventType.SLEEP_START, "09:00", educator.user)
        HealthAlertFactory(child=added_child)

    assert count_queries(educator_client, "/room-status") == expected_count


def test_timeline_lists_records_in_time_order_with_authors(educator_client, child, educator):
    sign_in_child(child)
    sign_out_child(child, "09:30", recorded_by=educator.user)
    add_care_event(child, CareEventType.REST, "09:00", educator.user)

    timeline = educator_client.get(f"/children/{child.id}/status").json()["timeline"]

    assert [(entry["type"], entry["recordedByName"]) for entry in timeline] == [
        ("signIn", None),
        ("rest", "Jess Carter"),
        ("signOut", "Jess Carter"),
    ]


def test_timeline_can_show_an_earlier_date(educator_client, child):
    sign_in_child(child, date=YESTERDAY)

    report = educator_client.get(f"/children/{child.id}/status", {"date": YESTERDAY}).json()

    assert [entry["type"] for entry in report["timeline"]] == ["signIn"]


def test_child_of_another_centre_is_refused(educator_client, other_centre):
    child = ChildFactory(room__centre=other_centre)

    assert educator_client.get(f"/children/{child.id}/status").status_code == 403

import datetime as dt

import pytest

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.centre_system.models import CentreConnection
from gumleaf.centres.models import AgeBand
from gumleaf.ratios.models import RatioRule
from gumleaf.ratios.schemas import RatioStatus, SpareEducators
from gumleaf.ratios.selectors import build_ratio_reports, restrict_to_room
from gumleaf.staffing.models import StaffEventType
from tests.clock import YESTERDAY, to_instant
from tests.factories import MembershipFactory, RoomFactory
from tests.records import (
    add_attendance_event,
    add_staff_event,
    create_present_children,
    create_present_educators,
    sign_in_child,
    sign_in_staff,
    sign_out_child,
)

PRESCHOOL_BIRTH_DATE = dt.date(2023, 1, 1)


def build_report(centre):
    return build_ratio_reports([centre])[0]


def get_room_ratio(room):
    return restrict_to_room(build_report(room.centre), room.id).rooms[0].ratio


def list_note_codes(centre):
    return [note.code for note in build_report(centre).notes]


def populate_room(room, child_count, educator_count):
    create_present_children(room, child_count)
    create_present_educators(room, educator_count)


@pytest.mark.parametrize(
    ("child_count", "educator_count", "expected_status"),
    [
        (9, 2, RatioStatus.BREACH),
        (8, 2, RatioStatus.AT_LIMIT),
        (4, 2, RatioStatus.OK),
        (0, 0, RatioStatus.NO_CHILDREN),
    ],
)
def test_status_compares_present_with_required(room, child_count, educator_count, expected_status):
    populate_room(room, child_count, educator_count)

    assert get_room_ratio(room).status == expected_status


def test_room_in_breach_is_listed_first(room, other_room):
    populate_room(room, 1, 1)
    populate_room(other_room, 1, 0)

    assert [entry.room.name for entry in build_report(room.centre).rooms] == ["Koalas", "Possums"]


def test_service_total_pools_the_children_of_all_rooms(room, other_room):
    populate_room(room, 2, 0)
    populate_room(other_room, 2, 0)

    assert build_report(room.centre).service.required_count == 1


def test_compliant_total_does_not_hide_a_room_in_breach(room, other_room):
    populate_room(room, 1, 0)
    populate_room(other_room, 1, 2)

    report = build_report(room.centre)

    assert (report.service.status, report.has_breach) == (RatioStatus.OK, True)


def test_spare_educator_is_offered_to_one_room_only(room, other_room):
    populate_room(room, 5, 0)
    populate_room(other_room, 1, 0)
    populate_room(RoomFactory(centre=room.centre, name="Kangaroos"), 1, 2)

    possums, koalas, _ = build_report(room.centre).rooms

    assert possums.spare_educators == [SpareEducators(room_name="Kangaroos", educator_count=1)]
    assert koalas.spare_educators == []


def test_mixed_room_reports_both_figures_when_they_differ(room):
    create_present_children(room, 1)
    create_present_children(room, 4, date_of_birth=PRESCHOOL_BIRTH_DATE)

    ratio = get_room_ratio(room)

    assert (ratio.required_count, ratio.fraction_sum_count) == (2, 1)


def test_mixed_room_reports_one_figure_when_they_agree(room):
    create_present_children(room, 1)
    create_present_children(room, 3, date_of_birth=PRESCHOOL_BIRTH_DATE)

    assert get_room_ratio(room).fraction_sum_count is None


def test_missing_rule_is_an_error_however_many_educators_there_are(room):
    populate_room(room, 1, 3)
    RatioRule.objects.filter(age_band=AgeBand.UNDER_2).delete()

    report = build_report(room.centre)

    assert report.service.status == report.rooms[0].ratio.status == RatioStatus.MISSING_RULE
    assert "no NSW rule for “Under 2”" in report.notes[0].text


@pytest.mark.parametrize(
    "event_type", [StaffEventType.BREAK_START, StaffEventType.MOVE, StaffEventType.SIGN_OUT]
)
def test_educator_who_left_the_floor_is_not_counted(room, educator, event_type):
    sign_in_staff(educator, room)
    add_staff_event(educator, event_type, "09:00")

    assert build_report(room.centre).service.educator_count == 0


def test_signed_out_child_is_not_counted(child):
    sign_in_child(child)
    sign_out_child(child, "09:00")

    assert get_room_ratio(child.room).child_count == 0


def test_moved_child_counts_in_the_new_room(child, other_room):
    sign_in_child(child)
    add_attendance_event(child, AttendanceEventType.MOVE, "09:00", room=other_room)

    assert [get_room_ratio(room).child_count for room in (child.room, other_room)] == [0, 1]


def test_children_in_a_deactivated_room_are_still_counted(room):
    populate_room(room, 1, 0)
    room.is_active = False
    room.save()

    assert get_room_ratio(room).status == RatioStatus.BREACH


def test_empty_deactivated_room_is_not_listed(centre):
    RoomFactory(centre=centre, is_active=False)

    assert build_report(centre).rooms == []


def test_sign_in_at_one_centre_leaves_the_other_unchanged(room, educator, other_centre):
    MembershipFactory(user=educator.user, centre=other_centre)
    RoomFactory(centre=other_centre)
    sign_in_staff(educator, room)

    reports = build_ratio_reports([room.centre, other_centre])

    assert [report.service.educator_count for report in reports] == [1, 0]


def test_forgotten_sign_outs_are_left_out_of_the_next_day(child, educator):
    sign_in_child(child, date=YESTERDAY)
    sign_in_staff(educator, child.room, date=YESTERDAY)
    add_staff_event(educator, StaffEventType.RESPONSIBLE_PERSON, "07:00", date=YESTERDAY)

    report = build_report(child.centre)

    assert (report.service.child_count, report.service.educator_count) == (0, 0)
    assert report.responsible_person is None


def test_responsible_person_is_named(child, manager):
    sign_in_child(child)
    sign_in_staff(manager, None)
    add_staff_event(manager, StaffEventType.RESPONSIBLE_PERSON, "07:00")

    report = build_report(manager.centre)

    assert (report.responsible_person.name, report.notes) == ("Priya Nair", [])


def test_children_without_a_responsible_person_need_action(child):
    sign_in_child(child)

    assert list_note_codes(child.centre) == ["no_responsible_person"]


def test_empty_centre_needs_no_responsible_person(room):
    assert list_note_codes(room.centre) == []


@pytest.mark.parametrize(
    ("last_heartbeat_at", "expected_text"),
    [
        (to_instant("09:30"), "last connected at 09:30."),
        (to_instant("17:00", YESTERDAY), "last connected at 17:00 on 8 February."),
    ],
)
def test_stale_heartbeat_is_noted_with_its_time(centre, last_heartbeat_at, expected_text):
    CentreConnection.objects.create(centre=centre, last_heartbeat_at=last_heartbeat_at)

    assert expected_text in build_report(centre).notes[0].text


def test_recent_heartbeat_is_not_noted(centre):
    CentreConnection.objects.create(centre=centre, last_heartbeat_at=to_instant("09:59"))

    assert list_note_codes(centre) == []

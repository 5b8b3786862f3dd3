import datetime as dt

from gumleaf.reports.day.team import build_team_reports
from gumleaf.staffing.models import StaffActivity, StaffEventType
from gumleaf.staffing.schemas import ShiftCoverage
from tests.clock import TODAY, YESTERDAY, to_instant
from tests.factories import LeaveFactory, RoomFactory, ShiftFactory
from tests.records import add_staff_event, sign_in_staff


def build_report(centre, date=None):
    return build_team_reports([centre], date)[0]


def list_names(entries):
    return [entry.staff_name for entry in entries]


def list_week_shifts(report):
    return [(shift.staff_name, shift.coverage) for day in report.week.days for shift in day.shifts]


def test_signed_in_staff_are_listed_with_their_activity(educator, manager, room):
    sign_in_staff(manager, None, "06:30")
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.BREAK_START, "09:54")

    signed_in = build_report(room.centre).signed_in

    assert [(entry.staff_name, entry.activity) for entry in signed_in] == [
        ("Priya Nair", StaffActivity.NON_CONTACT),
        ("Jess Carter", StaffActivity.ON_BREAK),
    ]


def test_started_shift_without_a_sign_in_is_late(educator, room):
    ShiftFactory(room=room, user=educator.user)

    assert list_names(build_report(room.centre).late_shifts) == ["Jess Carter"]


def test_later_shift_is_upcoming_and_not_late(educator, room):
    ShiftFactory(room=room, user=educator.user, starts_at=to_instant("11:00"))

    report = build_report(room.centre)

    assert (list_names(report.upcoming_shifts), report.late_shifts) == (["Jess Carter"], [])


def test_staff_member_who_left_early_is_signed_out_and_not_late(educator, room):
    ShiftFactory(room=room, user=educator.user)
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.SIGN_OUT, "09:00")

    report = build_report(room.centre)

    assert (list_names(report.signed_out), report.late_shifts) == (["Jess Carter"], [])


def test_second_part_of_a_split_shift_can_be_late(educator, room):
    sign_in_staff(educator, room, "06:30")
    add_staff_event(educator, StaffEventType.SIGN_OUT, "08:30")
    ShiftFactory(room=room, user=educator.user, starts_at=to_instant("09:45"))

    assert list_names(build_report(room.centre).late_shifts) == ["Jess Carter"]


def test_staff_member_on_leave_is_not_late(educator, room):
    ShiftFactory(room=room, user=educator.user)
    LeaveFactory(centre=room.centre, user=educator.user, starts_on=YESTERDAY)

    report = build_report(room.centre)

    assert (list_names(report.on_leave), report.late_shifts) == (["Jess Carter"], [])


def test_week_has_filled_and_vacant_shifts(educator, room):
    ShiftFactory(room=room, user=educator.user)
    ShiftFactory(room=room, user=None)

    assert list_week_shifts(build_report(room.centre)) == [
        ("Jess Carter", ShiftCoverage.FILLED),
        (None, ShiftCoverage.VACANT),
    ]


def test_shift_of_a_former_member_is_vacant(educator, room):
    ShiftFactory(room=room, user=educator.user)
    educator.is_active = False
    educator.save()

    assert list_week_shifts(build_report(room.centre)) == [(None, ShiftCoverage.VACANT)]


def test_another_centres_shifts_are_not_included(centre, other_centre):
    ShiftFactory(room=RoomFactory(centre=other_centre))

    assert list_week_shifts(build_report(centre)) == []


def test_date_changes_the_week_and_not_who_is_late(educator, room):
    ShiftFactory(room=room, user=educator.user)

    report = build_report(room.centre, TODAY + dt.timedelta(weeks=1))

    assert (list_week_shifts(report), list_names(report.late_shifts)) == ([], ["Jess Carter"])

import datetime as dt

from gumleaf.reports.day.roster import build_roster_reports
from gumleaf.staffing.models import StaffActivity, StaffEventType
from tests.clock import TODAY, YESTERDAY, to_instant
from tests.factories import LeaveFactory, ShiftFactory
from tests.records import add_staff_event, create_present_children, sign_in_staff


def build_report(membership, date=None):
    return build_roster_reports([membership], date)[0]


def add_shift(membership, start, end, date=TODAY):
    return ShiftFactory(
        room=membership.default_room,
        user=membership.user,
        starts_at=to_instant(start, date),
        ends_at=to_instant(end, date),
    )


def test_week_runs_from_monday_to_sunday(educator):
    week = build_report(educator, dt.date(2027, 2, 21)).week

    assert [day.date.day for day in week.days] == [15, 16, 17, 18, 19, 20, 21]


def test_shift_is_listed_on_its_local_date(educator):
    # 07:00 on Monday in Sydney is Sunday in UTC.
    shift = add_shift(educator, "07:00", "15:30", YESTERDAY)

    assert [entry.id for entry in build_report(educator).week.days[0].shifts] == [shift.id]


def test_colleagues_shifts_leave_and_sign_outs_are_not_included(educator, room_leader, room):
    add_shift(room_leader, "07:00", "15:30")
    LeaveFactory(centre=room.centre, user=room_leader.user)
    sign_in_staff(room_leader, room, date=YESTERDAY)

    report = build_report(educator)

    assert not any(day.shifts or day.leave for day in report.week.days)
    assert report.forgotten_sign_outs == []


def test_rostered_time_leaves_out_days_of_leave(educator):
    add_shift(educator, "07:00", "15:30", YESTERDAY)
    add_shift(educator, "07:00", "15:30")
    LeaveFactory(centre=educator.centre, user=educator.user)

    assert build_report(educator).week.rostered_minutes == 510


def test_current_shift_is_the_next_one_of_a_split_shift(educator):
    add_shift(educator, "06:30", "09:00")
    afternoon_shift = add_shift(educator, "15:00", "18:00")

    assert build_report(educator).current_shift.id == afternoon_shift.id


def test_current_shift_stays_todays_when_another_week_is_requested(educator):
    shift = add_shift(educator, "07:00", "15:30")

    assert build_report(educator, dt.date(2027, 3, 1)).current_shift.id == shift.id


def test_current_room_falls_back_to_the_default_room(educator):
    assert build_report(educator).current_room.name == "Possums"


def test_rostered_room_overrides_the_default_room(educator, other_room):
    ShiftFactory(room=other_room, user=educator.user)

    assert build_report(educator).current_room.name == "Koalas"


def test_signed_in_room_overrides_the_rostered_room(educator, other_room):
    add_shift(educator, "07:00", "15:30")
    sign_in_staff(educator, other_room)

    assert build_report(educator).current_room.name == "Koalas"


def test_break_in_progress_has_its_start_time(educator, room):
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.BREAK_START, "09:45")

    presence = build_report(educator).presence

    assert presence.activity == StaffActivity.ON_BREAK
    assert presence.activity_started_at == to_instant("09:45")


def test_finished_breaks_are_added_up(educator, room):
    sign_in_staff(educator, room)
    for start, end in [("08:00", "08:10"), ("09:00", "09:30")]:
        add_staff_event(educator, StaffEventType.BREAK_START, start)
        add_staff_event(educator, StaffEventType.BREAK_END, end)

    assert build_report(educator).break_minutes == 40


def test_sign_out_ends_the_presence(educator, room):
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.SIGN_OUT, "09:30")

    report = build_report(educator)

    assert (report.presence, report.signed_out_at) == (None, to_instant("09:30"))


def test_educator_in_a_room_is_told_the_effect_of_a_break(educator, room):
    sign_in_staff(educator, room)
    create_present_children(room, 1)

    assert build_report(educator).break_answer.code == "break_uncovered"


def test_user_on_non_contact_time_has_no_break_answer(educator):
    sign_in_staff(educator, None)

    assert build_report(educator).break_answer is None


def test_yesterdays_open_sign_in_is_flagged_and_is_not_todays(educator, room):
    sign_in_staff(educator, room, date=YESTERDAY)

    report = build_report(educator)

    assert [entry.date for entry in report.forgotten_sign_outs] == [YESTERDAY]
    assert report.presence is None

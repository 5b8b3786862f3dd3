import datetime as dt

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.ratios.models import RatioRule
from gumleaf.reports.day.briefing import build_briefing_reports
from gumleaf.reports.day.schemas import FlagKind
from tests.clock import TODAY, to_instant
from tests.factories import BookingFactory, LeaveFactory, MembershipFactory, ShiftFactory
from tests.records import add_attendance_event

TOMORROW = TODAY + dt.timedelta(days=1)


def build_report(membership, date=None):
    return build_briefing_reports([membership], date)[0]


def get_hour(report, hour):
    return next(entry for entry in report.hours if entry.hour == hour)


def book_children(room, count, arrive="08:00", leave="16:00", **values):
    return BookingFactory.create_batch(
        count,
        child__room=room,
        child__usual_arrive=dt.time.fromisoformat(arrive),
        child__usual_leave=dt.time.fromisoformat(leave),
        **values,
    )


def roster_educator(room, start="06:00", end="19:00", date=TODAY):
    return ShiftFactory(
        room=room,
        user=MembershipFactory(centre=room.centre).user,
        starts_at=to_instant(start, date),
        ends_at=to_instant(end, date),
    )


def test_forecast_covers_0600_to_1900(manager):
    assert [entry.hour for entry in build_report(manager).hours] == list(range(6, 19))


def test_child_counts_from_usual_arrival_until_usual_departure(manager, room):
    book_children(room, 1, "08:00", "11:00")

    assert [entry.hour for entry in build_report(manager).hours if entry.child_count] == [8, 9, 10]


def test_child_without_usual_times_counts_during_opening_hours(manager, child):
    BookingFactory(child=child)

    hours = [entry.hour for entry in build_report(manager).hours if entry.child_count]

    assert hours == list(range(7, 19))


def test_shift_counts_in_local_hours_on_the_day_that_clocks_change(manager, room):
    date = dt.date(2027, 4, 4)
    roster_educator(room, "07:30", "10:00", date)

    hours = [entry.hour for entry in build_report(manager, date).hours if entry.rostered_count]

    assert hours == [8, 9]


def test_absent_child_leaves_the_forecast(manager, room):
    absent_booking, _ = book_children(room, 2)
    add_attendance_event(absent_booking.child, AttendanceEventType.ABSENCE, "07:00")

    report = build_report(manager)

    assert (report.booked_count, report.rooms[0].absent_count) == (1, 1)
    assert get_hour(report, 12).child_count == 1


def test_vacant_shift_is_not_counted(manager, room):
    ShiftFactory(room=room, user=None)

    assert get_hour(build_report(manager), 12).rostered_count == 0


def test_staff_member_on_leave_is_not_counted(manager, room):
    LeaveFactory(centre=room.centre, user=roster_educator(room).user)

    assert get_hour(build_report(manager), 12).rostered_count == 0


def test_non_contact_shift_is_not_counted(manager):
    ShiftFactory(room=None, centre=manager.centre, user=manager.user)

    assert get_hour(build_report(manager), 12).rostered_count == 0


def test_overlapping_shifts_of_one_person_count_once(manager, room, other_room):
    ShiftFactory(room=other_room, user=roster_educator(room).user)

    assert get_hour(build_report(manager), 12).rostered_count == 1


def test_all_rooms_adds_up_the_needs_of_the_rooms(manager, room, other_room):
    book_children(room, 1)
    book_children(other_room, 1)

    assert get_hour(build_report(manager), 12).required_count == 2


def test_surplus_in_one_room_does_not_hide_a_short_room(manager, room, other_room):
    book_children(room, 1)
    roster_educator(other_room)

    assert get_hour(build_report(manager), 12).missing_count == 1


def test_consecutive_short_hours_are_one_flag(manager, room):
    book_children(room, 5)
    roster_educator(room)
    roster_educator(room, end="12:00")
    roster_educator(room, start="14:00")

    assert [(flag.title, flag.text) for flag in build_report(manager).flags] == [
        ("1 educator short, 12:00–14:00", "Possums needs 2, 1 rostered")
    ]


def test_shortfall_ends_at_closing_time(manager, room):
    book_children(room, 1, leave="18:30")

    assert build_report(manager).flags[0].title == "1 educator short, 08:00–18:30"


def test_varying_shortfall_is_flagged_with_its_maximum(manager, room):
    book_children(room, 5)
    roster_educator(room, end="12:00")

    assert build_report(manager).flags[0].title == "Up to 2 educators short, 08:00–16:00"


def test_named_day_uses_the_ages_on_that_day(manager, room):
    book_children(room, 5, date=TOMORROW, child__date_of_birth=dt.date(2025, 2, 9))

    assert get_hour(build_report(manager, TOMORROW), 12).required_count == 1


def test_missing_rule_is_flagged_and_gives_no_requirement(manager, room):
    book_children(room, 1)
    RatioRule.objects.all().delete()

    report = build_report(manager)

    assert [flag.kind for flag in report.flags] == [FlagKind.MISSING_RULE]
    assert get_hour(report, 12).required_count is None

import datetime as dt

from gumleaf.attendance.tasks import update_usual_times
from tests.clock import TODAY, YESTERDAY
from tests.factories import ChildFactory
from tests.records import sign_in_child, sign_out_child


def add_attended_day(child, days_ago, arrival, departure):
    date = TODAY - dt.timedelta(days=days_ago)
    sign_in_child(child, arrival, date=date)
    sign_out_child(child, departure, date=date)


def get_expected_times(child):
    child.refresh_from_db()
    return child.get_expected_times(child.centre.opens_at, child.centre.closes_at)


def test_usual_times_are_the_local_medians(child):
    add_attended_day(child, 1, "08:00", "17:00")
    add_attended_day(child, 4, "08:20", "16:30")
    add_attended_day(child, 5, "11:45", "12:30")

    update_usual_times()

    assert get_expected_times(child) == (dt.time(8, 20), dt.time(16, 30))


def test_child_without_recent_attendance_uses_the_imported_times(room):
    child = ChildFactory(
        room=room, usual_arrive=dt.time(7), enrolled_arrive=dt.time(9), enrolled_leave=dt.time(15)
    )
    add_attended_day(child, 40, "07:00", "18:00")

    update_usual_times()

    assert get_expected_times(child) == (dt.time(9), dt.time(15))


def test_child_without_a_complete_day_uses_the_opening_hours(centre, child):
    sign_in_child(child, "08:00", date=YESTERDAY)

    update_usual_times()

    assert get_expected_times(child) == (centre.opens_at, centre.closes_at)

import datetime as dt

import pytest

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.care.models import CareDetail, CareEventType, MealPortion, MealType
from gumleaf.reports.day.schemas import CareTotals
from gumleaf.reports.day.summary import build_summary_reports
from tests.clock import YESTERDAY, to_instant
from tests.factories import ChildFactory
from tests.records import (
    add_attendance_event,
    add_care_event,
    create_present_children,
    sign_in_child,
    sign_out_child,
)


def summarize_room(room, date=None):
    [report] = build_summary_reports([room.centre], date, room.id)
    [summary] = report.rooms
    return summary


def summarize_child(child, date=None):
    [summary] = summarize_room(child.room, date).children
    return summary


def test_child_has_first_arrival_and_last_departure(child):
    sign_in_child(child, "07:00")
    sign_out_child(child, "08:00")
    add_attendance_event(child, AttendanceEventType.RETURN, "09:00")
    sign_out_child(child, "09:45")

    summary = summarize_child(child)

    assert summary.signed_in_at == to_instant("07:00")
    assert summary.signed_out_at == to_instant("09:45")


def test_care_records_are_added_up(child, educator):
    user = educator.user
    sign_in_child(child, "07:00")
    add_care_event(child, CareEventType.BOTTLE, "07:10", user, amount_ml=120)
    add_care_event(child, CareEventType.BOTTLE, "09:50", user, amount_ml=90)
    add_care_event(child, CareEventType.NAPPY, "07:30", user, detail=CareDetail.WET)
    add_care_event(child, CareEventType.SLEEP_START, "08:00", user)
    add_care_event(child, CareEventType.SLEEP_END, "09:20", user)
    meal = {"meal_portion": MealPortion.ALL, "meal_type": MealType.MORNING_TEA}
    add_care_event(child, CareEventType.MEAL, "09:30", user, **meal)

    assert summarize_child(child).care == CareTotals(
        sleep_count=1,
        sleep_minutes=80,
        meal_count=1,
        bottle_count=2,
        bottle_ml=210,
        nappy_count=1,
        toilet_count=0,
    )


def test_room_total_adds_up_its_children(room, educator):
    for child in create_present_children(room, 3):
        add_care_event(child, CareEventType.NAPPY, "09:00", educator.user, detail=CareDetail.WET)

    assert summarize_room(room).care.nappy_count == 3


def test_voided_record_is_not_counted(child, educator):
    sign_in_child(child)
    bottle = add_care_event(child, CareEventType.BOTTLE, "09:00", educator.user, amount_ml=120)
    bottle.mark_voided(educator.user_id)

    assert summarize_child(child).care.bottle_count == 0


def test_sleep_in_progress_counts_up_to_now(child, educator):
    sign_in_child(child)
    add_care_event(child, CareEventType.SLEEP_START, "09:15", educator.user)

    assert summarize_child(child).care.sleep_minutes == 45


def test_open_sleep_stops_at_the_sign_out(child, educator):
    sign_in_child(child)
    add_care_event(child, CareEventType.SLEEP_START, "09:00", educator.user)
    sign_out_child(child, "09:20")

    assert summarize_child(child).care.sleep_minutes == 20


def test_sleep_left_open_yesterday_has_no_duration(child, educator):
    sign_in_child(child, date=YESTERDAY)
    add_care_event(child, CareEventType.SLEEP_START, "13:00", educator.user, YESTERDAY)

    assert summarize_child(child, YESTERDAY).care.sleep_minutes == 0


def test_sleep_across_a_clock_change_has_its_elapsed_duration(child, educator, clock):
    date = dt.date(2027, 4, 4)
    clock.move_to(to_instant("10:00", date), tick=False)
    sign_in_child(child, "01:00", date=date)
    add_care_event(child, CareEventType.SLEEP_START, "01:30", educator.user, date)
    add_care_event(child, CareEventType.SLEEP_END, "03:30", educator.user, date)

    assert summarize_child(child).care.sleep_minutes == 180


@pytest.mark.parametrize(
    ("usual_leave", "time_now", "is_expected_missing"),
    [
        pytest.param("16:30", "17:29", False, id="within an hour of the usual time"),
        pytest.param("16:30", "17:30", True, id="an hour after the usual time"),
        pytest.param("18:15", "18:30", True, id="at closing time"),
        pytest.param("07:30", "17:30", False, id="arrived after the usual time"),
    ],
)
def test_sign_out_is_missing_once_overdue(room, clock, usual_leave, time_now, is_expected_missing):
    [child] = create_present_children(room, 1, usual_leave=dt.time.fromisoformat(usual_leave))
    clock.move_to(to_instant(time_now), tick=False)

    assert summarize_child(child).is_sign_out_missing == is_expected_missing


def test_missing_sign_out_is_counted_and_listed_first(child):
    sign_in_child(child, date=YESTERDAY)
    sign_out_child(child, "16:00", date=YESTERDAY)
    sign_in_child(ChildFactory(room=child.room, first_name="Will"), date=YESTERDAY)

    summary = summarize_room(child.room, YESTERDAY)

    assert summary.missing_sign_out_count == 1
    assert [entry.name for entry in summary.children] == ["Will Example", "Ava Thompson"]


def test_moved_child_stays_in_the_summary_of_their_own_room(child, other_room):
    sign_in_child(child)
    add_attendance_event(child, AttendanceEventType.MOVE, "09:00", room=other_room)

    assert [len(summarize_room(room).children) for room in (child.room, other_room)] == [1, 0]

import datetime as dt

import pytest

from gumleaf.attendance.models import Attendance
from gumleaf.care.selectors import load_care_day
from tests.action_requests import build_item, get_field_errors, propose_records, save_records
from tests.clients import create_client
from tests.clock import YESTERDAY, to_instant
from tests.factories import ChildFactory, MembershipFactory


@pytest.mark.parametrize("time", ["10:01", "17:30"])
def test_future_time_is_refused(propose_card, present_child, time):
    card = propose_card(build_item("sign_out_child", present_child, time=time))

    assert get_field_errors(card) == [("time", "future_time")]


def test_today_is_the_centres_date_not_the_utc_date(educator, centre, child, clock):
    clock.move_to(dt.datetime(2027, 1, 10, 21, 20, tzinfo=dt.UTC))
    client = create_client(educator.user)

    save_records(client, centre, build_item("sign_in_child", child, time="08:15"))

    assert Attendance.objects.get().sign_in_at == to_instant("08:15", dt.date(2027, 1, 11))


def test_time_is_read_in_the_centres_timezone(other_centre):
    client = create_client(MembershipFactory(centre=other_centre).user)
    child = ChildFactory(room__centre=other_centre)

    save_records(client, other_centre, build_item("sign_in_child", child, time="08:15"))

    expected = dt.datetime.fromisoformat("2027-02-09T08:15+10:00")
    assert Attendance.objects.get().sign_in_at == expected


def test_sleep_across_the_end_of_daylight_saving_lasts_three_hours(educator, centre, child, clock):
    date = dt.date(2027, 4, 4)
    clock.move_to(to_instant("06:00", date))

    save_records(
        create_client(educator.user),
        centre,
        build_item("sign_in_child", child, time="01:00"),
        build_item("start_sleep", child, time="01:30"),
        build_item("end_sleep", child, time="03:30"),
    )

    [sleep] = load_care_day(child, date).replay.sleeps
    assert sleep.ended_at - sleep.started_at == dt.timedelta(hours=3)


def test_nonexistent_local_time_is_a_field_error(educator, centre, child, clock):
    clock.move_to(to_instant("06:00", dt.date(2027, 10, 3)))
    client = create_client(educator.user)

    card = propose_records(client, centre, build_item("sign_in_child", child, time="02:30"))

    assert get_field_errors(card) == [("time", "nonexistent_time")]


def test_earlier_date_without_a_time_asks_for_one(propose_card, child):
    card = propose_card(build_item("sign_in_child", child, date=str(YESTERDAY)))

    assert get_field_errors(card) == [("time", "required")]


def test_distant_date_is_a_field_error(propose_card, child):
    card = propose_card(build_item("sign_in_child", child, date="0001-01-01", time="08:00"))

    assert get_field_errors(card) == [("date", "date_out_of_range")]

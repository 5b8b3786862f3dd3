"""Scope, parameters and query counts of the five reads that describe the day."""

import datetime as dt

import pytest

from gumleaf.accounts.models import Role
from gumleaf.care.models import CareEventType
from gumleaf.staffing.models import StaffEventType
from tests.clients import count_queries, create_client
from tests.clock import TODAY, YESTERDAY, to_instant
from tests.factories import (
    BookingFactory,
    CertificateFactory,
    LeaveFactory,
    MembershipFactory,
    RoomFactory,
    ShiftFactory,
)
from tests.records import (
    add_care_event,
    add_staff_event,
    create_present_children,
    create_present_educators,
    sign_in_child,
    sign_in_staff,
)

DATED_PATHS = ["/roster", "/team", "/briefing", "/summary"]
PATHS = ["/ratios", *DATED_PATHS]


def list_centre_names(response):
    return [report["centre"]["name"] for report in response.json()]


def add_busy_room(centre):
    room = RoomFactory(centre=centre)
    first, second = create_present_educators(room, 2)
    add_staff_event(first, StaffEventType.RESPONSIBLE_PERSON, "07:00")
    for membership in (first, second):
        sign_in_staff(membership, room, date=YESTERDAY)
        ShiftFactory(room=room, user=membership.user)
        CertificateFactory(centre=centre, user=membership.user, expires_on=TODAY)
    LeaveFactory(centre=centre, user=second.user)
    for child in create_present_children(room, 3):
        BookingFactory(child=child)
        sign_in_child(child, date=YESTERDAY)
        add_care_event(child, CareEventType.SLEEP_START, "09:00", first.user)


@pytest.mark.parametrize("path", PATHS)
def test_query_count_is_independent_of_the_amount_of_data(
    manager, manager_client, other_centre, path
):
    add_busy_room(manager.centre)
    expected_count = count_queries(manager_client, path)
    MembershipFactory(user=manager.user, centre=other_centre, role=Role.MANAGER)
    for centre in (manager.centre, manager.centre, other_centre):
        add_busy_room(centre)

    assert count_queries(manager_client, path) == expected_count


@pytest.mark.parametrize("path", PATHS)
def test_request_without_a_session_is_refused(db, client, path):
    assert client.get(path).status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_all_centres_gives_a_report_for_each(manager, manager_client, other_centre, path):
    MembershipFactory(user=manager.user, centre=other_centre, role=Role.MANAGER)

    assert list_centre_names(manager_client.get(path)) == ["Banksia Street", "Riverside"]


@pytest.mark.parametrize("path", PATHS)
def test_centre_id_selects_one_centre(manager, manager_client, other_centre, path):
    MembershipFactory(user=manager.user, centre=other_centre, role=Role.MANAGER)

    response = manager_client.get(path, {"centreId": other_centre.id})

    assert list_centre_names(response) == ["Riverside"]


@pytest.mark.parametrize("path", PATHS)
def test_another_centres_id_is_forbidden(manager_client, other_centre, path):
    response = manager_client.get(path, {"centreId": other_centre.id})

    assert response.status_code == 403
    assert response.json()["message"] == "Your account doesn't have access to that"


@pytest.mark.parametrize("path", PATHS)
def test_malformed_centre_id_is_named(manager_client, path):
    response = manager_client.get(path, {"centreId": "banksia"})

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (400, "centreId")


@pytest.mark.parametrize("path", DATED_PATHS)
@pytest.mark.parametrize("date", ["tomorrow", "2027-02-30", "9/2/2027", "0001-01-01", "9999-12-31"])
def test_invalid_date_is_named(manager_client, path, date):
    response = manager_client.get(path, {"date": date})

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (400, "date")


@pytest.mark.parametrize("path", ["/team", "/summary"])
def test_educator_is_forbidden(educator_client, path):
    assert educator_client.get(path).status_code == 403


@pytest.mark.parametrize(("path", "expected_status"), [("/team", 403), ("/summary", 200)])
def test_room_leader_has_summaries_but_not_team(room_leader_client, path, expected_status):
    assert room_leader_client.get(path).status_code == expected_status


def test_team_leaves_out_a_centre_where_the_user_is_no_manager(
    manager, manager_client, other_centre
):
    MembershipFactory(user=manager.user, centre=other_centre, role=Role.EDUCATOR)

    assert list_centre_names(manager_client.get("/team")) == ["Banksia Street"]


def test_briefing_follows_the_role_at_each_centre(manager, manager_client, other_centre):
    MembershipFactory(user=manager.user, centre=other_centre, role=Role.EDUCATOR)

    reports = manager_client.get("/briefing").json()

    assert [report["isWholeCentre"] for report in reports] == [True, False]


def test_each_centre_uses_its_own_states_rules(room, educator, educator_client, other_centre):
    MembershipFactory(user=educator.user, centre=other_centre)
    for each_room in (room, RoomFactory(centre=other_centre)):
        create_present_children(each_room, 11, date_of_birth=dt.date(2023, 1, 1))

    reports = educator_client.get("/ratios").json()

    assert [report["service"]["requiredCount"] for report in reports] == [2, 1]


def test_each_centre_uses_its_own_date(educator, other_centre, clock):
    MembershipFactory(user=educator.user, centre=other_centre)
    clock.move_to(to_instant("00:30"), tick=False)

    reports = create_client(educator.user).get("/briefing").json()

    assert [report["date"] for report in reports] == ["2027-02-09", "2027-02-08"]


def test_summary_can_be_limited_to_one_room(manager_client, other_room):
    [report] = manager_client.get("/summary", {"roomId": other_room.id}).json()

    assert [summary["room"]["name"] for summary in report["rooms"]] == ["Koalas"]


def test_summary_of_another_centres_room_is_forbidden(manager_client, other_centre):
    room = RoomFactory(centre=other_centre)

    assert manager_client.get("/summary", {"roomId": room.id}).status_code == 403

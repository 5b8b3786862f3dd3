from gumleaf.centre_system.models import CentreConnection
from gumleaf.staffing.models import StaffEventType
from tests.clients import count_queries
from tests.clock import YESTERDAY, to_instant
from tests.factories import ChildFactory, ContactFactory, HealthAlertFactory
from tests.records import (
    add_staff_event,
    create_present_children,
    create_present_educators,
    sign_in_child,
    sign_in_staff,
    sign_out_child,
)


def get_roll(client):
    [report] = client.get("/emergency-roll").json()
    return report


def get_names_by_room(client):
    return {
        group["room"] and group["room"]["name"]: [
            *(sheet["child"]["name"] for sheet in group["children"]),
            *(member["name"] for member in group["staff"]),
        ]
        for group in get_roll(client)["groups"]
    }


def test_people_are_listed_in_the_room_they_are_in(educator_client, educator, child, other_room):
    sign_in_child(child, room=other_room)
    sign_in_staff(educator, child.room)

    expected = {"Possums": ["Jess Carter"], "Koalas": ["Ava Thompson"]}
    assert get_names_by_room(educator_client) == expected


def test_children_who_are_not_on_site_are_left_out(educator_client, child, room):
    sign_in_child(child)
    sign_out_child(child, "09:00")
    sign_in_child(ChildFactory(room=room), date=YESTERDAY)

    assert get_names_by_room(educator_client) == {}


def test_staff_on_a_break_stay_on_the_roll(educator_client, educator, room):
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.BREAK_START, "09:50")

    assert get_roll(educator_client)["groups"][0]["staff"][0]["activity"] == "onBreak"


def test_staff_on_non_contact_time_are_listed_without_a_room(educator_client, manager):
    sign_in_staff(manager, None)

    assert get_names_by_room(educator_client) == {None: ["Priya Nair"]}


def test_child_in_a_deactivated_room_stays_on_the_roll(educator_client, child, room):
    sign_in_child(child)
    room.is_active = False
    room.save()

    assert get_names_by_room(educator_client) == {None: ["Ava Thompson"]}


def test_child_has_health_alerts_and_contacts(educator_client, child):
    sign_in_child(child)
    HealthAlertFactory(child=child, title="Asthma")
    ContactFactory(child=child)

    [sheet] = get_roll(educator_client)["groups"][0]["children"]

    assert sheet["healthAlerts"][0]["title"] == "Asthma"
    assert sheet["contacts"][0]["phone"] == "0491 570 156"


def test_stale_heartbeat_adds_a_note_with_its_time(educator_client, centre):
    CentreConnection.objects.create(centre=centre, last_heartbeat_at=to_instant("09:45"))

    assert "09:45" in get_roll(educator_client)["notes"][0]["text"]


def test_another_centres_roll_is_refused(educator_client, other_centre):
    response = educator_client.get("/emergency-roll", {"centreId": other_centre.id})

    assert response.status_code == 403


def test_query_count_does_not_grow_with_people(educator_client, child, other_room):
    sign_in_child(child)
    expected_count = count_queries(educator_client, "/emergency-roll")
    create_present_children(other_room, 4)
    create_present_educators(other_room, 2)

    assert count_queries(educator_client, "/emergency-roll") == expected_count

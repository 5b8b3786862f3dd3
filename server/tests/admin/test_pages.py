import re
from unittest.mock import patch

import pytest
from django.contrib import admin
from django.urls import reverse
from rest_framework.test import APIClient

from gumleaf.actions.models import PendingAction
from gumleaf.attendance.models import Attendance, AttendanceEvent, Booking
from gumleaf.attendance.services import void_attendance_event
from gumleaf.care.models import CareEvent
from gumleaf.centre_system.models import CentreConnection, OutboxEntry, OutboxStatus
from gumleaf.centres.models import Room
from gumleaf.families.models import Child, FamilyAccount, HealthAlert
from gumleaf.staffing.models import StaffEvent, StaffShift
from tests.clock import TODAY, to_instant
from tests.factories import HealthAlertFactory, MembershipFactory, ShiftFactory
from tests.records import sign_in_child


def get_url(model, page, *arguments):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{page}", args=arguments)


def get_form_errors(response):
    return response.context["adminform"].form.errors


def post_shift(admin_client, centre, **values):
    data = {"centre": centre.id, "date": TODAY, "start_time": "07:30", "end_time": "16:00"}
    return admin_client.post(get_url(StaffShift, "add"), data | values)


@pytest.mark.parametrize("model", admin.site._registry, ids=lambda model: model.__name__)
def test_list_can_be_searched(admin_client, model):
    response = admin_client.get(get_url(model, "changelist"), {"q": "ava"})

    assert 'id="searchbar"' in response.text


@pytest.mark.parametrize(
    "model", [Attendance, AttendanceEvent, CareEvent, StaffEvent, PendingAction]
)
def test_records_cannot_be_added(admin_client, model):
    assert admin_client.get(get_url(model, "add")).status_code == 403


@pytest.mark.parametrize("page", ["change", "delete"])
def test_records_cannot_be_changed_or_deleted(admin_client, child, page):
    event = sign_in_child(child)

    assert admin_client.post(get_url(AttendanceEvent, page, event.id)).status_code == 403


def test_record_shows_its_time_in_the_centre_timezone(admin_client, child):
    event = sign_in_child(child, "08:15")

    assert "8:15 a.m." in admin_client.get(get_url(AttendanceEvent, "change", event.id)).text


def test_voided_record_stays_listed(admin_client, child, educator):
    void_attendance_event(sign_in_child(child), educator.user)

    assert "Ava Thompson" in admin_client.get(get_url(AttendanceEvent, "changelist")).text


def test_child_cannot_be_deleted(admin_client, child):
    assert admin_client.post(get_url(Child, "delete", child.id), {"post": "yes"}).status_code == 403


def test_room_with_children_cannot_be_deleted(admin_client, child):
    admin_client.post(get_url(Room, "delete", child.room_id), {"post": "yes"})

    assert Room.objects.contains(child.room)


def test_row_cannot_point_at_another_centres_child_or_room(admin_client, child, other_centre):
    data = {"centre": other_centre.id, "child": child.id, "room": child.room_id, "date": TODAY}

    response = admin_client.post(get_url(Booking, "add"), data)

    assert set(get_form_errors(response)) == {"child", "room"}


def test_room_cannot_move_to_another_centre(admin_client, centre, room, other_centre):
    data = {"centre": other_centre.id, "name": "Renamed", "age_band": room.age_band}

    admin_client.post(get_url(Room, "change", room.id), data)

    assert Room.objects.get(name="Renamed").centre == centre


def test_shift_is_entered_in_the_centre_timezone(admin_client, other_centre):
    post_shift(admin_client, other_centre)

    assert StaffShift.objects.get().starts_at == to_instant("07:30", zone=other_centre.tzinfo)


def test_shift_is_edited_in_the_centre_timezone(admin_client, room):
    shift = ShiftFactory(room=room, starts_at=to_instant("07:30"))

    assert 'value="07:30"' in admin_client.get(get_url(StaffShift, "change", shift.id)).text


def test_shift_must_end_after_it_starts(admin_client, centre):
    assert "end_time" in get_form_errors(post_shift(admin_client, centre, end_time="07:00"))


def test_shift_needs_a_member_of_its_centre(admin_client, centre, other_centre):
    user = MembershipFactory(centre=other_centre).user

    assert "user" in get_form_errors(post_shift(admin_client, centre, user=user.id))


def test_balance_is_entered_in_dollars(admin_client, centre):
    admin_client.post(
        get_url(FamilyAccount, "add"), {"centre": centre.id, "name": "Lee", "balance": "184.50"}
    )

    assert FamilyAccount.objects.get().balance_cents == 18450


def test_new_connection_shows_a_working_sync_key(admin_client, centre):
    response = admin_client.post(
        get_url(CentreConnection, "add"), {"centre": centre.id}, follow=True
    )

    key = re.search("<code>(.+)</code>", response.text)[1]
    assert (
        APIClient(headers={"Authorization": f"Bearer {key}"}).post("/sync/heartbeat").status_code
        == 204
    )


def test_rejected_delivery_can_be_retried(admin_client, centre, child):
    entry = OutboxEntry.objects.create(
        centre=centre,
        subject_id=child.id,
        record_id=child.id,
        payload={},
        status=OutboxStatus.REJECTED,
    )

    admin_client.post(
        get_url(OutboxEntry, "changelist"),
        {"action": "retry_entries", "_selected_action": entry.id},
    )

    assert OutboxEntry.objects.get().status == OutboxStatus.PENDING


@pytest.fixture
def publish_change():
    with patch("gumleaf.centres.admin_base.publish_centre_change") as mock:
        yield mock


def test_added_row_is_published_to_phones(admin_client, centre, child, publish_change):
    values = {"centre": centre.id, "child": child.id, "kind": "allergy", "title": "Egg"}

    admin_client.post(get_url(HealthAlert, "add"), values)

    publish_change.assert_called_once_with(centre.id)


def test_deleted_row_is_published_to_phones(admin_client, centre, child, publish_change):
    alert = HealthAlertFactory(child=child)

    admin_client.post(get_url(HealthAlert, "delete", alert.id), {"post": "yes"})

    publish_change.assert_called_once_with(centre.id)


def test_root_redirects_to_the_admin_site(client):
    assert client.get("/").url == "/admin/"

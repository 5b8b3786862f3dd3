from unittest import mock

import pytest

from gumleaf.attendance.models import Attendance, AttendanceEvent
from gumleaf.attendance.services import void_attendance_event
from gumleaf.care.models import CareEventType
from gumleaf.centre_system.models import OutboxEntry
from gumleaf.staffing.models import ResponsiblePersonLog, StaffEventType, StaffInterval
from tests.clock import NOW, to_instant
from tests.records import (
    add_care_event,
    add_staff_event,
    sign_in_child,
    sign_in_staff,
    sign_out_child,
)

pytestmark = pytest.mark.usefixtures("child")


def build_event(event_type, time, **values):
    return {
        "externalId": f"{event_type} {time}",
        "type": event_type,
        "occurredAt": f"2027-02-09T{time}+11:00",
        **values,
    }


@pytest.fixture
def post_kiosk_event(post_rows):
    def post_event(event_type, time, **values):
        event = build_event(event_type, time, childName="Ava Thompson", **values)
        return post_rows("child-attendance", event)[0]

    return post_event


def test_kiosk_sign_in_is_saved_to_the_minute(post_kiosk_event):
    post_kiosk_event("signIn", "08:15:42")

    assert Attendance.objects.get().sign_in_at == to_instant("08:15")


def test_kiosk_sign_in_is_published_to_phones(centre, post_kiosk_event):
    with mock.patch("gumleaf.sync.services.publish_centre_change") as publish_centre_change:
        post_kiosk_event("signIn", "08:15")

    publish_centre_change.assert_called_once_with(centre.id)


def test_kiosk_sign_in_is_not_echoed_to_the_outbox(settings, post_kiosk_event):
    settings.CENTRE_SYSTEM_GATEWAY = "gumleaf.centre_system.http_gateway.HttpGateway"

    assert post_kiosk_event("signIn", "08:15") == "created"
    assert not OutboxEntry.objects.exists()


def test_resent_event_is_unchanged(post_kiosk_event):
    post_kiosk_event("signIn", "08:15:42")

    assert post_kiosk_event("signIn", "08:15:42") == "unchanged"


def test_resent_event_with_a_new_time_replaces_the_original(post_kiosk_event):
    post_kiosk_event("signIn", "08:15", externalId="E1")

    post_kiosk_event("signIn", "08:05", externalId="E1")

    events = AttendanceEvent.all_objects.values_list("occurred_at", "voided_at")
    assert list(events) == [(to_instant("08:05"), None), (to_instant("08:15"), NOW)]


def test_batch_is_applied_in_time_order(post_rows):
    sign_out = build_event("signOut", "09:30", childName="Ava Thompson")
    sign_in = build_event("signIn", "08:15", childName="Ava Thompson")

    assert post_rows("child-attendance", sign_out, sign_in) == ["created", "created"]


def test_delayed_sign_in_does_not_override_a_later_sign_out(child, educator, post_kiosk_event):
    sign_in_child(child, "08:20", recorded_by=educator.user)
    sign_out_child(child, "09:30", recorded_by=educator.user)

    assert post_kiosk_event("signIn", "08:15") == "ignored"
    assert Attendance.objects.get().sign_out_at == to_instant("09:30")


def test_delayed_sign_out_does_not_override_later_care(child, educator, post_kiosk_event):
    sign_in_child(child, "08:00")
    add_care_event(child, CareEventType.SUNSCREEN, "09:45", educator.user)

    assert post_kiosk_event("signOut", "09:30") == "ignored"
    assert Attendance.objects.get().sign_out_at is None


def test_delayed_sign_in_does_not_override_a_void(child, educator, post_kiosk_event):
    void_attendance_event(sign_in_child(child, recorded_by=educator.user), educator.user)

    assert post_kiosk_event("signIn", "08:15") == "ignored"


def test_sign_in_later_than_a_void_is_saved(child, educator, post_kiosk_event, clock):
    void_attendance_event(sign_in_child(child, recorded_by=educator.user), educator.user)
    clock.move_to(to_instant("10:30"))

    assert post_kiosk_event("signIn", "10:30") == "created"


def test_resending_does_not_revive_a_voided_event(educator, post_kiosk_event):
    post_kiosk_event("signIn", "08:15")
    void_attendance_event(AttendanceEvent.objects.get(), educator.user)

    assert post_kiosk_event("signIn", "08:15") == "ignored"


def test_sign_in_after_a_sign_out_is_a_return(child, post_kiosk_event):
    sign_in_child(child, "08:00")
    sign_out_child(child, "09:00")

    post_kiosk_event("signIn", "09:50")

    assert AttendanceEvent.objects.last().type == "return"


def test_sign_out_before_its_sign_in_arrives_fails_so_that_it_is_resent(post_kiosk_event):
    assert post_kiosk_event("signOut", "09:30") == "failed"


def test_fast_kiosk_clock_is_corrected_to_server_time(post_kiosk_event):
    post_kiosk_event("signIn", "10:03")

    assert Attendance.objects.get().sign_in_at == NOW


@pytest.mark.parametrize(
    "instant", ["2027-02-09T17:30+11:00", "2027-02-08T08:15", "0001-01-01T00:00+11:00"]
)
def test_future_naive_or_out_of_range_time_fails(post_kiosk_event, instant):
    assert post_kiosk_event("signIn", "08:15", occurredAt=instant) == "failed"


def test_removal_voids_a_sign_in_with_its_sign_out(sync_client, post_kiosk_event):
    post_kiosk_event("signIn", "08:15", externalId="E1")
    post_kiosk_event("signOut", "09:15", externalId="E2")

    sync_client.post("/sync/child-attendance/remove", {"externalIds": ["E1", "E2"]})

    assert [event.voided_at for event in AttendanceEvent.all_objects.all()] == [NOW, NOW]


def test_staff_sign_in_enters_the_room(room, educator, post_rows):
    post_rows(
        "staff-attendance", build_event("signIn", "07:00", staffName="Jess Carter", room="Possums")
    )

    assert StaffInterval.objects.get(user=educator.user).room == room


def test_delayed_staff_sign_out_does_not_override_a_later_break(room, educator, post_rows):
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.BREAK_START, "09:45")

    assert post_rows(
        "staff-attendance", build_event("signOut", "09:00", staffName="Jess Carter")
    ) == ["ignored"]


def test_responsible_person_is_recorded(room, educator, post_rows):
    sign_in_staff(educator, room)

    post_rows(
        "responsible-person", {"externalId": "R1", "staffName": "Jess Carter", "occurredAt": NOW}
    )

    assert ResponsiblePersonLog.objects.get().user == educator.user

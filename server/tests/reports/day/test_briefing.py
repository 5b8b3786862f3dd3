import datetime as dt
import uuid

import pytest

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.centre_system.models import OutboxEntry, OutboxStatus
from gumleaf.reports.day.briefing import build_briefing_reports
from gumleaf.reports.day.schemas import FlagKind
from tests.clock import TODAY, YESTERDAY
from tests.factories import CertificateFactory, LeaveFactory, MembershipFactory, ShiftFactory
from tests.records import add_attendance_event, sign_in_child, sign_in_staff, sign_out_child


def build_report(membership, date=None):
    return build_briefing_reports([membership], date)[0]


def list_flag_kinds(membership, date=None):
    return [flag.kind for flag in build_report(membership, date).flags]


def list_flag_texts(membership):
    return [(flag.title, flag.text) for flag in build_report(membership).flags]


def add_certificate(membership, days_until_expiry, kind="First aid"):
    CertificateFactory(
        centre=membership.centre,
        user=membership.user,
        kind=kind,
        expires_on=TODAY + dt.timedelta(days=days_until_expiry),
    )


def add_rejected_delivery(centre):
    OutboxEntry.objects.create(
        centre=centre,
        subject_id=uuid.uuid4(),
        record_id=uuid.uuid4(),
        payload={},
        status=OutboxStatus.REJECTED,
    )


@pytest.mark.parametrize(
    ("days_until_expiry", "expected_kind", "expected_title"),
    [
        (-3, FlagKind.EXPIRED_CERTIFICATE, "First aid expired 3 days ago"),
        (-1, FlagKind.EXPIRED_CERTIFICATE, "First aid expired yesterday"),
        (0, FlagKind.EXPIRING_CERTIFICATE, "First aid expires today"),
        (10, FlagKind.EXPIRING_CERTIFICATE, "First aid expires in 10 days"),
        (30, FlagKind.EXPIRING_CERTIFICATE, "First aid expires in 30 days"),
    ],
)
def test_certificate_is_flagged(manager, days_until_expiry, expected_kind, expected_title):
    add_certificate(manager, days_until_expiry)

    [flag] = build_report(manager).flags

    assert (flag.kind, flag.title) == (expected_kind, expected_title)


def test_certificate_with_31_days_left_is_not_flagged(manager):
    add_certificate(manager, 31)

    assert list_flag_kinds(manager) == []


def test_renewal_clears_the_flag_of_the_same_kind_only(manager, educator):
    add_certificate(educator, -3, "First aid")
    add_certificate(educator, -3, "CPR")
    add_certificate(educator, 365, "First Aid")

    assert list_flag_texts(manager) == [("CPR expired 3 days ago", "Jess Carter")]


def test_former_members_certificate_is_not_flagged(manager):
    add_certificate(MembershipFactory(centre=manager.centre, is_active=False), -3)

    assert list_flag_kinds(manager) == []


def test_vacant_shift_is_flagged(manager, room):
    ShiftFactory(room=room, user=None)

    assert list_flag_texts(manager) == [("Vacant shift, 07:00–15:30", "Possums")]


def test_only_a_manager_learns_whose_leave_left_a_shift_vacant(manager, educator, room_leader):
    ShiftFactory(room=room_leader.default_room, user=room_leader.user)
    LeaveFactory(centre=manager.centre, user=room_leader.user)

    assert build_report(manager).flags[0].text == "Possums · Sarah Doyle is on leave"
    assert build_report(educator).flags[0].text == "Possums"


def test_danger_comes_before_warnings(manager, room):
    ShiftFactory(room=room, user=None)
    add_certificate(manager, -1)

    assert list_flag_kinds(manager) == [FlagKind.EXPIRED_CERTIFICATE, FlagKind.VACANT_SHIFT]


def test_forgotten_sign_outs_are_flagged(manager, educator, child):
    sign_in_child(child, date=YESTERDAY)
    sign_in_staff(educator, child.room, date=YESTERDAY)

    assert list_flag_texts(manager) == [
        ("Ava Thompson wasn't signed out", "Possums · Monday 8 February"),
        ("Jess Carter didn't sign out", "Shift on Monday 8 February"),
    ]


def test_forgotten_sign_out_points_to_the_room_whose_summary_lists_it(manager, child, other_room):
    sign_in_child(child, date=YESTERDAY)
    add_attendance_event(child, AttendanceEventType.MOVE, "17:00", YESTERDAY, room=other_room)

    assert [flag.room_id for flag in build_report(manager).flags] == [child.room_id]


def test_recording_the_sign_out_clears_its_flag(manager, child):
    sign_in_child(child, date=YESTERDAY)
    sign_out_child(child, "16:00", date=YESTERDAY)

    assert list_flag_kinds(manager) == []


def test_children_without_a_responsible_person_are_flagged(educator, child):
    sign_in_child(child)

    assert list_flag_kinds(educator) == [FlagKind.NO_RESPONSIBLE_PERSON]


def test_another_days_briefing_does_not_flag_the_responsible_person(educator, child):
    sign_in_child(child)

    assert list_flag_kinds(educator, TODAY + dt.timedelta(days=1)) == []


def test_rejected_delivery_is_flagged(manager):
    add_rejected_delivery(manager.centre)

    assert build_report(manager).flags[0].title == "Your centre system rejected 1 record"


def test_room_leader_sees_only_their_own_room(room_leader, other_room):
    assert [forecast.room.name for forecast in build_report(room_leader).rooms] == ["Possums"]


def test_educator_sees_only_their_own_certificates(educator, room_leader):
    add_certificate(educator, 10)
    add_certificate(room_leader, 10)

    assert [flag.text for flag in build_report(educator).flags] == ["Jess Carter"]


def test_educator_sees_no_flag_about_other_rooms_or_staff(educator, room_leader, other_room):
    ShiftFactory(room=other_room, user=None)
    sign_in_staff(room_leader, educator.default_room, date=YESTERDAY)
    add_rejected_delivery(educator.centre)

    assert list_flag_kinds(educator) == []


def test_educator_without_a_room_sees_no_room(room):
    report = build_report(MembershipFactory(centre=room.centre))

    assert (report.rooms, report.hours) == ([], [])

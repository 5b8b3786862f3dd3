import pytest

from gumleaf.accounts.models import CentreMembership, Role, User
from gumleaf.staffing.models import StaffShift
from gumleaf.sync.imports.services import import_file
from tests.clock import YESTERDAY, to_instant
from tests.factories import MembershipFactory, ShiftFactory
from tests.sync.imports import import_lines, list_problems

pytestmark = pytest.mark.usefixtures("room")

SHIFT_HEADER = "Staff,Date,Start,End,Room"
VACANT_ROW = ",9/2/2027,12:00,18:00,Possums"
STAFF_FILE = b"Name,Email\nJess Carter,jess@example.com"


def test_shift_times_are_in_the_centre_timezone(centre, educator):
    import_lines(centre, "shifts", SHIFT_HEADER, "Jess Carter,9/2/2027,7:30 am,4 pm,Possums")

    shift = StaffShift.objects.get(user=educator.user)
    assert (shift.starts_at, shift.ends_at) == (to_instant("07:30"), to_instant("16:00"))


def test_each_row_without_a_staff_member_is_one_vacant_shift(centre):
    for _ in range(2):
        import_lines(centre, "shifts", SHIFT_HEADER, VACANT_ROW, VACANT_ROW)

    assert [shift.user for shift in StaffShift.objects.all()] == [None, None]


def test_misspelled_staff_name_is_an_error_not_a_vacancy(centre, educator):
    report = import_lines(centre, "shifts", SHIFT_HEADER, f"Jes Carter{VACANT_ROW}")

    assert 'No staff member at this centre matches "Jes Carter"' in list_problems(report)[0]


def test_shifts_file_without_a_staff_column_is_refused(centre):
    report = import_lines(centre, "shifts", "Who,Date,Start,End,Room", f"Jess Carter{VACANT_ROW}")

    assert 'no column for "Staff ID" or "Staff email"' in list_problems(report)[0]


def test_shifts_replace_only_those_in_the_date_range(centre, room):
    ShiftFactory(room=room)
    earlier_shift = ShiftFactory(
        room=room, starts_at=to_instant("15:00", YESTERDAY), ends_at=to_instant("18:00", YESTERDAY)
    )

    import_lines(centre, "shifts", SHIFT_HEADER, VACANT_ROW)

    assert [shift.starts_at for shift in StaffShift.objects.all()] == [
        earlier_shift.starts_at,
        to_instant("12:00"),
    ]


def test_leave_that_ends_before_it_starts_is_refused(centre, educator):
    report = import_lines(centre, "leave", "Name,From,To", "Jess Carter,9/2/2027,8/2/2027")

    assert list_problems(report) == ['Row 2, column "To": Leave cannot end before it starts.']


def test_new_staff_member_is_invited_once(centre, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        import_file(centre, "staff", STAFF_FILE)
        import_file(centre, "staff", STAFF_FILE)

    assert [mail.to for mail in mailoutbox] == [["jess@example.com"]]


def test_dry_run_invites_nobody(centre, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        import_file(centre, "staff", STAFF_FILE, dry_run=True)

    assert mailoutbox == []


def test_known_email_adds_a_membership_to_the_existing_account(centre, other_centre):
    MembershipFactory(centre=other_centre, user__email="Jess@Example.com")

    import_file(centre, "staff", STAFF_FILE)

    assert User.objects.get().memberships.count() == 2


def test_external_id_matches_a_staff_member_with_a_new_email(centre):
    MembershipFactory(centre=centre, external_id="S1")

    import_lines(centre, "staff", "ID,Name,Email", "S1,Jess Carter,new@example.com")

    assert User.objects.get().email == "new@example.com"


def test_import_cannot_change_an_administrators_email(centre):
    MembershipFactory(
        centre=centre, external_id="S1", user__is_staff=True, user__email="old@example.com"
    )

    import_lines(centre, "staff", "ID,Name,Email", "S1,Jess Carter,new@example.com")

    assert User.objects.get().email == "old@example.com"


def test_import_cannot_change_the_mobile_of_another_centres_staff(centre, other_centre):
    MembershipFactory(centre=other_centre, user__email="jess@example.com")

    import_lines(centre, "staff", "Name,Email,Mobile", "Jess Carter,jess@example.com,491570156")

    assert User.objects.get(memberships__centre=centre).mobile == ""


def test_position_column_sets_the_role(centre):
    import_lines(centre, "staff", "Name,Email,Position", "Tina Ross,tina@example.com,Director")

    assert CentreMembership.objects.get().role == Role.MANAGER

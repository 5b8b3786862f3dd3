import pytest

from gumleaf.attendance.models import Booking
from gumleaf.families.models import Child, Contact, HealthAlert
from gumleaf.sync.models import ResourceName
from tests.clock import TODAY, YESTERDAY
from tests.factories import BookingFactory, ChildFactory, ContactFactory
from tests.sync.imports import AVA_ROW, CHILD_HEADER, import_lines, import_sample, list_problems

pytestmark = pytest.mark.usefixtures("room", "other_room")


def test_importing_every_file_twice_changes_nothing(centre):
    for resource_name in ResourceName:
        import_sample(centre, resource_name)

    reports = [import_sample(centre, resource_name) for resource_name in ResourceName]

    assert [set(report.counts.elements()) for report in reports] == [{"unchanged"}] * len(reports)


def test_external_id_matches_a_renamed_child(centre, room):
    ChildFactory(room=room, external_id="C1", first_name="Eva")

    import_lines(centre, "children", f"ID,{CHILD_HEADER}", f"C1,{AVA_ROW}")

    assert Child.objects.get().first_name == "Ava"


def test_name_and_date_of_birth_match_a_child_without_an_id(centre, other_room):
    import_lines(centre, "children", CHILD_HEADER, AVA_ROW)

    import_lines(centre, "children", CHILD_HEADER, "Ava,Thompson,3 Feb 2025,Koalas")

    assert Child.objects.get().room == other_room


def test_conflicting_rows_for_one_child_are_refused(centre):
    report = import_lines(centre, "children", CHILD_HEADER, AVA_ROW, "Ava,Thompson,3/2/2025,Koalas")

    assert "An earlier row has the same child" in list_problems(report)[0]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("Egg", ["Egg"]), ("Nil", []), ("Yes", ["Allergy (details not recorded)"])],
)
def test_allergies_column_creates_health_alerts(centre, cell, expected):
    import_lines(centre, "children", f"{CHILD_HEADER},Allergies", f"{AVA_ROW},{cell}")

    assert [alert.title for alert in Child.objects.get().health_alerts.all()] == expected


def test_empty_allergies_cell_keeps_the_alert(centre):
    import_lines(centre, "children", f"{CHILD_HEADER},Allergies", f"{AVA_ROW},Egg")

    import_lines(centre, "children", f"{CHILD_HEADER},Allergies", f"{AVA_ROW},")

    assert HealthAlert.objects.get().title == "Egg"


def test_restricted_contact_may_not_collect(centre, child):
    import_lines(
        centre,
        "contacts",
        "Child,Name,Relation,Can collect,Court order",
        "Ava Thompson,Ben Thompson,Father,1,No contact",
    )

    assert not Contact.objects.get().is_authorised_collector


@pytest.mark.parametrize(("relation", "expected"), [("Mother", True), ("Neighbour", False)])
def test_without_the_column_only_a_new_parent_may_collect(centre, child, relation, expected):
    import_lines(centre, "contacts", "Child,Name,Relation", f"Ava Thompson,Kim Webb,{relation}")

    assert Contact.objects.get().can_collect == expected


def test_absent_column_does_not_authorise_a_stored_parent(centre, child):
    ContactFactory(child=child, name="Ben Thompson", can_collect=False)

    import_lines(centre, "contacts", "Child,Name,Relation", "Ava Thompson,Ben Thompson,Father")

    assert not Contact.objects.get().can_collect


def test_invalid_value_and_unknown_room_are_reported_together(centre):
    report = import_lines(centre, "children", CHILD_HEADER, "Ava,Thompson,31/02/2025,Tods")

    assert [problem.column for problem in report.problems] == ["Date of birth", "Room"]


def test_absent_column_keeps_a_collection_restriction(centre, child):
    ContactFactory(child=child, name="Ben Thompson", collection_restriction="Court order")

    import_lines(centre, "contacts", "Child,Name,Relation", "Ava Thompson,Ben Thompson,Father")

    assert Contact.objects.get(relation="Father").collection_restriction == "Court order"


def test_name_shared_by_two_children_is_refused(centre, room):
    ChildFactory.create_batch(2, room=room, first_name="Mia", last_name="Chen")

    report = import_lines(centre, "bookings", "First name,Surname,Date", "Mia,Chen,9/2/2027")

    assert list_problems(report) == [
        'Row 2, column "First name": More than one child matches "Mia Chen". Add the ID.'
    ]


def test_bookings_replace_only_those_in_the_date_range(centre, room, child):
    other_child = ChildFactory(room=room)
    BookingFactory(child=other_child, date=TODAY)
    BookingFactory(child=other_child, date=YESTERDAY)

    import_lines(centre, "bookings", "Child,Date", "Ava Thompson,9/2/2027")

    assert set(Booking.objects.values_list("child", "date")) == {
        (child.id, TODAY),
        (other_child.id, YESTERDAY),
    }


def test_bookings_of_another_centre_are_not_replaced(centre, other_centre, child):
    booking = BookingFactory(child__room__centre=other_centre, date=TODAY)

    import_lines(centre, "bookings", "Child,Date", "Ava Thompson,9/2/2027")

    assert Booking.objects.contains(booking)


def test_siblings_share_one_account(centre, room, child):
    ChildFactory(room=room, first_name="Jack", last_name="Thompson")

    import_lines(
        centre,
        "balances",
        "Account;Balance;Child",
        "Thompson;$1,234.50;Ava Thompson",
        "Thompson;$1,234.50;Jack Thompson",
    )

    [account] = {child.family_account for child in Child.objects.all()}
    assert account.balance_cents == 123450


def test_query_count_does_not_grow_with_the_row_count(centre, django_assert_max_num_queries):
    rows = [f"Child{index},Example,03/02/2025,Possums" for index in range(300)]

    with django_assert_max_num_queries(10):
        report = import_lines(centre, "children", CHILD_HEADER, *rows)

    assert report.counts["created"] == 300

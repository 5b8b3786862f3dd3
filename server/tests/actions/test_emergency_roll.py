from gumleaf.attendance.models import EmergencyRoll
from tests.action_requests import build_item, get_notes, post_records
from tests.factories import ChildFactory


def build_roll_item(accounted=(), unaccounted=(), added_names=()):
    return build_item(
        "record_emergency_roll",
        accountedIds=[str(person.id) for person in accounted],
        unaccountedIds=[str(person.id) for person in unaccounted],
        addedNames=added_names,
    )


def test_roll_saves_each_persons_outcome(save_card, child, educator):
    save_card(build_roll_item([educator.user], [child], ["Visiting nurse"]))

    roll = EmergencyRoll.objects.get()
    assert roll.children == [{"id": str(child.id), "name": "Ava Thompson", "is_accounted": False}]
    assert roll.staff == [
        {"id": str(educator.user_id), "name": "Jess Carter", "is_accounted": True}
    ]
    assert roll.added_names == ["Visiting nurse"]


def test_roll_card_names_who_is_not_accounted_for(propose_card, child):
    [note] = get_notes(propose_card(build_roll_item(unaccounted=[child])))

    assert (note["title"], note["text"]) == ("1 person not accounted for.", "Ava Thompson.")


def test_roll_with_a_child_of_another_centre_is_refused(educator_client, centre, other_centre):
    item = build_roll_item([ChildFactory(room__centre=other_centre)])

    assert post_records(educator_client, centre, item).status_code == 403

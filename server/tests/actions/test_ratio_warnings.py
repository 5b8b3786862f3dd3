import pytest

from gumleaf.staffing.models import StaffEventType
from tests.action_requests import build_item, get_note_codes, get_notes, post_confirm
from tests.factories import BookingFactory
from tests.records import (
    add_staff_event,
    create_present_children,
    create_present_educators,
    sign_in_staff,
)


@pytest.fixture(autouse=True)
def staffed_room(educator, room):
    """Two educators in the under-2 room. The current user is the Responsible Person."""
    create_present_educators(room, 1)
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.RESPONSIBLE_PERSON, "07:00")


def get_note_titles(card):
    return [note["title"] for note in get_notes(card)]


def test_sign_in_that_causes_a_breach_warns(propose_card, room, child):
    create_present_children(room, 8)
    BookingFactory(child=child)

    card = propose_card(build_item("sign_in_child", child))

    assert get_note_titles(card) == ["Possums would be 1 educator short."]


def test_break_within_ratio_has_no_warning(propose_card, room):
    create_present_children(room, 4)

    assert get_notes(propose_card(build_item("start_break"))) == []


def test_move_to_an_unstaffed_room_warns(propose_card, present_child, other_room):
    item = build_item("move_child", present_child, destinationRoomId=str(other_room.id))

    assert get_note_titles(propose_card(item)) == ["Koalas would be 1 educator short."]


def test_breach_warning_does_not_block_confirm(educator_client, propose_card, room):
    create_present_children(room, 8)
    card = propose_card(build_item("start_break"))

    assert post_confirm(educator_client, card).json()["state"] == "done"


def test_breach_since_the_proposal_returns_the_card(educator_client, propose_card, room):
    create_present_children(room, 4)
    card = propose_card(build_item("start_break"))
    create_present_children(room, 1)

    revised_card = post_confirm(educator_client, card).json()

    assert (revised_card["state"], get_note_codes(revised_card)) == ("proposed", ["ratio_breach"])


def test_responsible_person_sign_out_warns_while_children_are_here(propose_card, present_child):
    assert get_note_codes(propose_card(build_item("sign_out_staff"))) == ["no_responsible_person"]


def test_responsible_person_sign_out_has_no_warning_in_an_empty_centre(propose_card):
    assert get_notes(propose_card(build_item("sign_out_staff"))) == []

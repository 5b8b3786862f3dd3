from dataclasses import replace

import pytest

from gumleaf.actions.tools.sends.builders import build_message_input
from gumleaf.actions.tools.sends.registry import evaluate_send
from gumleaf.communications.models import MessageDraft
from tests.communications.cards import find_note, get_errors, get_recipient_names
from tests.factories import ChildFactory, ContactFactory, FamilyAccountFactory


@pytest.fixture
def sibling(child):
    child.family_account = FamilyAccountFactory(centre=child.centre)
    child.save()
    return ChildFactory(room=child.room, first_name="Jack", family_account=child.family_account)


def restrict_contact(contact):
    contact.collection_restriction = "Court order"
    contact.save()


def test_template_adds_a_greeting_the_childs_name_and_a_sign_off(propose_send, message):
    assert propose_send(message)["content"]["preview"] == (
        "Hi Kate,\n\nAbout Ava: We need more nappies.\n\nKind regards,\nSarah Doyle, Banksia Street"
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("to pack a hat", "Please pack a hat."),
        ("about the excursion form", "A note about the excursion form."),
        ("if he is coming on Friday", "Please let us know if he is coming on Friday."),
    ],
)
def test_fragment_becomes_a_sentence(text, expected):
    assert build_message_input(text=text).body == expected


def test_body_that_names_the_child_gets_no_prefix(child):
    message = build_message_input(text="Ava's hat is here", children=[[child.id]])

    assert message.body == "Ava's hat is here."


def test_message_to_a_room_names_no_child(child, room):
    assert build_message_input(text="to pack a hat", room_id=room.id).body == "Please pack a hat."


def test_nothing_is_stored_or_sent_before_confirm(propose_send, message, mailoutbox):
    propose_send(message)

    assert (MessageDraft.objects.count(), mailoutbox) == (0, [])


def test_educator_cannot_propose_a_message(post_send, educator_client, message):
    assert post_send(educator_client, message).status_code == 403


def test_child_of_another_centre_is_refused(propose_send, message):
    response = propose_send(replace(message, child_ids=[ChildFactory().id]))

    assert response["code"] == "access_denied"


def test_relation_selects_one_parent(propose_send, message, father):
    card = propose_send(replace(message, relation="mother"))

    assert get_recipient_names(card) == ["Kate Thompson"]


def test_missing_relation_is_not_replaced_by_another_contact(propose_send, message):
    card = propose_send(replace(message, relation="father"))

    assert get_errors(card) == [("contactIds", "required")]


def test_contact_of_another_child_cannot_be_selected(propose_send, message, room):
    unrelated_contact = ContactFactory(child__room=room)

    assert (
        get_recipient_names(propose_send(replace(message, contact_ids=[unrelated_contact.id])))
        == []
    )


def test_ambiguous_child_blocks_confirm(confirm_send, child, sibling, mother):
    card = confirm_send(build_message_input(text="Hello", children=[[child.id, sibling.id]]))

    assert card["state"] == "proposed"
    assert [row["firstName"] for row in card["content"]["candidates"]] == ["Ava", "Jack"]


def test_blank_body_is_an_error(propose_send, message):
    assert get_errors(propose_send(replace(message, body="  "))) == [("body", "required")]


def test_room_message_goes_to_each_family_separately(confirm_send, room, mother, mailoutbox):
    ContactFactory(child__room=room, name="Emma Williams", email="emma@example.com")

    confirm_send(build_message_input(text="to pack a hat", room_id=room.id))

    assert [(email.recipients(), email.body[:8]) for email in mailoutbox] == [
        (["kate@example.com"], "Hi Kate,"),
        (["emma@example.com"], "Hi Emma,"),
    ]


def test_room_message_omits_excluded_children(room, child, sibling):
    message = build_message_input(text="Hello", room_id=room.id, excluded_child_ids=[child.id])

    assert message.child_ids == [sibling.id]


def test_parent_of_siblings_is_listed_once(propose_send, room, mother, sibling):
    ContactFactory(child=sibling, name=mother.name)

    card = propose_send(build_message_input(text="Hello", room_id=room.id))

    assert get_recipient_names(card) == ["Kate Thompson"]


def test_restricted_contact_is_not_messaged_even_when_selected(
    confirm_send, message, mother, father, mailoutbox
):
    restrict_contact(father)

    confirm_send(replace(message, contact_ids=[mother.id, father.id]))

    assert [email.to for email in mailoutbox] == [[mother.email]]


def test_restriction_recorded_for_a_sibling_also_applies(propose_send, message, father, sibling):
    restrict_contact(ContactFactory(child=sibling, name=father.name))

    note = find_note(propose_send(message), "restricted_contact")

    assert note["title"] == "Ben Thompson won't get this."


def test_restriction_added_after_the_proposal_returns_the_card(
    propose_send, confirm_card, message, father
):
    card = propose_send(message)
    restrict_contact(father)

    card = confirm_card(card)

    assert (card["state"], get_recipient_names(card)) == ("proposed", ["Kate Thompson"])


@pytest.fixture
def find_name_warning(propose_send, message, room, sibling):
    for first_name in ("Leo", "Zoë", "Will", "May", "Hope", "Ava"):
        ChildFactory(room=room, first_name=first_name, last_name="Rossi")
    return lambda body: find_note(propose_send(replace(message, body=body)), "names_other_child")


@pytest.mark.parametrize(
    ("body", "name"),
    [
        ("she was bitten by leo", "Leo"),
        ("She has Zoe’s hat", "Zoë"),
        ("Will pushed her", "Will"),
        ("She played with Ava Rossi", "Ava Rossi"),
    ],
)
def test_naming_another_familys_child_warns(find_name_warning, body, name):
    assert find_name_warning(body)["title"] == f"This names {name} to another family."


@pytest.mark.parametrize(
    "body",
    ["Ava and Jack slept well", "We will close on 3 May", "Hope you are well", "Pack a leotard"],
)
def test_own_children_and_common_words_do_not_warn(find_name_warning, body):
    assert find_name_warning(body) is None


def test_naming_one_child_to_a_whole_room_warns(propose_send, room, mother):
    ContactFactory(child__room=room)

    card = propose_send(build_message_input(text="Ava has head lice", room_id=room.id))

    assert find_note(card, "names_other_child")["title"] == "This names Ava to another family."


def test_query_count_is_independent_of_room_size(room_leader, room, django_assert_num_queries):
    ContactFactory.create_batch(10, child__room=room)
    message = build_message_input(text="Hello", room_id=room.id)

    with django_assert_num_queries(4):
        evaluate_send(room_leader, message)

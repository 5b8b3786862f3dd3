import pytest

from gumleaf.accounts.models import Role
from gumleaf.assistant.history import PAGE_SIZE
from gumleaf.assistant.models import Message
from tests.chat_requests import REFUSAL, confirm_reply, get_action, list_history
from tests.clients import count_queries
from tests.factories import ChildFactory, ContactFactory, FamilyAccountFactory


def test_history_lists_the_newest_message_first(ask, educator_client):
    ask("Thanks")

    turns = [(message["role"], message["text"]) for message in list_history(educator_client)]

    assert turns == [("assistant", "No worries."), ("user", "Thanks")]


def test_history_excludes_other_users_messages(ask, manager_client):
    ask("Thanks")

    assert list_history(manager_client) == []


def test_cursor_continues_where_the_page_ended(ask, educator_client):
    oldest_reply, *_ = [ask("Thanks") for _ in range(PAGE_SIZE // 2 + 1)]
    cursor = educator_client.get("/chat/messages").json()["nextCursor"]

    page = educator_client.get("/chat/messages", {"cursor": cursor}).json()

    expected_ids = [oldest_reply["id"], oldest_reply["request"]["id"]]
    assert [message["id"] for message in page["messages"]] == expected_ids
    assert page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 30])
def test_invalid_cursor_is_a_field_error(educator_client, cursor):
    response = educator_client.get("/chat/messages", {"cursor": cursor})

    assert response.json()["fieldErrors"][0]["field"] == "cursor"


def test_query_count_does_not_depend_on_the_number_of_cards(ask, educator_client, noah):
    ask("Noah had 120 ml")
    expected_count = count_queries(educator_client, "/chat/messages")
    for _ in range(4):
        ask("Wet nappy for Noah")
        ask("Show the ratios")

    assert count_queries(educator_client, "/chat/messages") == expected_count


def test_action_card_has_its_current_state(ask, educator_client, child):
    confirm_reply(educator_client, ask("Sign Ava in at 8:15"))

    assert get_action(list_history(educator_client)[0])["state"] == "done"


@pytest.mark.parametrize(
    "text",
    [
        "Who's on leave today?",
        "Morning briefing",
        "End of day summary",
        "Who owes money?",
        "Tell Ava's mum we need more nappies",
    ],
)
def test_stored_reply_is_refused_once_its_permission_is_lost(
    ask_as_manager, manager, manager_client, child, text
):
    ContactFactory(child=child)
    assert ask_as_manager(text)["cards"]
    manager.role, manager.financial_access = Role.EDUCATOR, False
    manager.save()

    reply = list_history(manager_client)[0]

    assert (reply["text"], reply["cards"]) == (REFUSAL, [])


def test_messages_at_a_centre_disappear_with_the_membership(
    ask_as_manager, manager_client, riverside_membership
):
    ask_as_manager("Show the ratios", centre=riverside_membership.centre)
    riverside_membership.is_active = False
    riverside_membership.save()

    assert list_history(manager_client) == []


def test_answer_about_another_centre_is_refused_without_its_membership(
    ask_as_manager, manager_client, riverside_membership
):
    ask_as_manager("Ratios at Riverside")
    riverside_membership.is_active = False
    riverside_membership.save()

    assert list_history(manager_client)[0]["text"] == REFUSAL


def test_balance_reply_stores_ids_and_no_amount(ask_as_manager, centre, room):
    account = FamilyAccountFactory(centre=centre, balance_cents=18450)
    child = ChildFactory(room=room, first_name="Noah", last_name="Ng", family_account=account)

    ask_as_manager("What's the balance for Noah's family?")

    content = Message.objects.latest("id").content
    assert content["text"] == "Here's the family balance for Noah Ng."
    assert [set(card) for card in content["cards"]] == [{"type", "centre", "child_id"}]
    assert content["cards"][0]["child_id"] == str(child.id)

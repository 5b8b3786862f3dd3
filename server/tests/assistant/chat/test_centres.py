import pytest

from gumleaf.accounts.models import Role
from gumleaf.actions.models import PendingAction
from tests.chat_requests import REFUSAL, get_action

pytestmark = pytest.mark.usefixtures("riverside_membership")


def list_centre_names(reply):
    return [card["report"]["centre"]["name"] for card in reply["cards"]]


def test_read_under_all_centres_has_a_card_for_each(ask_as_manager):
    reply = ask_as_manager("Show the ratios", centre=None)

    assert list_centre_names(reply) == ["Banksia Street", "Riverside"]


def test_request_can_name_all_centres(ask_as_manager):
    reply = ask_as_manager("ratios at all my centres")

    assert list_centre_names(reply) == ["Banksia Street", "Riverside"]


def test_request_can_name_another_centre(ask_as_manager):
    assert list_centre_names(ask_as_manager("Ratios at Riverside")) == ["Riverside"]


def test_each_centre_applies_its_own_role(ask_as_manager, riverside_membership):
    riverside_membership.role = Role.EDUCATOR
    riverside_membership.save()

    reply = ask_as_manager("Show the full roster", centre=None)

    assert list_centre_names(reply) == ["Banksia Street"]
    assert reply["text"].endswith(f"Riverside: {REFUSAL}")


def test_write_under_all_centres_asks_for_a_centre(ask_as_manager, child):
    reply = ask_as_manager("Sign Ava in at 8:15", centre=None)

    assert reply["text"] == "Which centre is this for?"
    assert not PendingAction.objects.exists()


def test_centre_suggestion_continues_the_write(ask_as_manager, child):
    suggestion = ask_as_manager("Sign Ava in at 8:15", centre=None)["suggestions"][0]

    reply = ask_as_manager(suggestion["text"], centreId=suggestion["centreId"])

    assert get_action(reply)["centre"]["name"] == "Banksia Street"


def test_write_that_names_another_centre_continues_there(ask_as_manager):
    [suggestion] = ask_as_manager("Clock me in at Riverside")["suggestions"]

    reply = ask_as_manager(suggestion["text"], centreId=suggestion["centreId"])

    assert get_action(reply)["centre"]["name"] == "Riverside"


def test_switch_tells_the_app_which_centre_to_select(ask_as_manager, other_centre):
    reply = ask_as_manager("Switch to Riverside")

    assert reply["centreSelection"] == {"centreId": str(other_centre.id)}


def test_switch_to_all_centres_selects_none(ask_as_manager):
    assert ask_as_manager("Switch to all my centres")["centreSelection"] == {"centreId": None}


def test_child_named_with_another_centre_is_not_looked_up_at_the_selected_one(
    ask_as_manager, child
):
    reply = ask_as_manager("Call Ava's mum at Riverside")

    assert reply["cards"] == []
    assert [suggestion["label"] for suggestion in reply["suggestions"]] == ["Riverside"]

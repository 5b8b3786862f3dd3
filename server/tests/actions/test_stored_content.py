"""A card is read back exactly as it was stored."""

from gumleaf.actions.schemas.sends import MAX_ID_COUNT, IncidentInput
from gumleaf.actions.services import propose_action
from tests.action_requests import build_item, post_confirm
from tests.factories import HealthAlertFactory


def test_warning_with_trailing_whitespace_is_not_new_at_confirm(
    educator_client, propose_card, present_child
):
    HealthAlertFactory(child=present_child, instructions="Own formula only.\n")
    card = propose_card(build_item("record_bottle", present_child, amountMl=120))

    assert post_confirm(educator_client, card).json()["state"] == "done"


def test_card_built_past_a_request_limit_is_readable(educator, educator_client, child):
    incident = IncidentInput(description="Fell", candidate_ids=[child.id] * (MAX_ID_COUNT + 1))
    action = propose_action(educator, incident)

    assert educator_client.get(f"/actions/{action.id}").status_code == 200

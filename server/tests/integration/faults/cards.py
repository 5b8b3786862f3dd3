from gumleaf.actions.models import PendingAction
from gumleaf.care.models import CareEvent
from gumleaf.centre_system.models import OutboxEntry
from tests.action_requests import build_room_items, get_items, propose_records


def propose_nappies(client, children):
    items = build_room_items("record_nappy", children, detail="wet")
    return propose_records(client, children[0].centre, *items)


def assert_saved_exactly(*cards):
    """Assert that each ticked item of cards is stored and queued once, and that no other is."""
    expected_child_ids = [
        item["subject"]["id"] for card in cards for item in get_items(card) if item["isSelected"]
    ]
    events = CareEvent.all_objects.all()
    queued_ids = OutboxEntry.objects.values_list("record_id", flat=True)

    assert [card["state"] for card in cards] == ["done"] * len(cards)
    assert PendingAction.objects.filter(state="done").count() == len(cards)
    assert sorted(str(event.child_id) for event in events) == sorted(expected_child_ids)
    assert sorted(queued_ids) == sorted(event.id for event in events)

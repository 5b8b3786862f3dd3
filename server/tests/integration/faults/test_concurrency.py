import pytest

from tests.action_requests import (
    build_item,
    get_error_message,
    get_items,
    patch_records,
    post_cancel,
    post_confirm,
    propose_records,
)
from tests.integration.faults.cards import assert_saved_exactly, propose_nappies
from tests.integration.faults.database import lock_action, lock_outbox, wait_until_blocked

pytestmark = pytest.mark.integration


@pytest.fixture
def run_race(executor):
    def run_requests(lock, *requests):
        """Start each (function, *arguments) in turn, and release lock once all are blocked."""
        futures = []
        with lock:
            for request in requests:
                futures.append(executor.submit(*request))
                wait_until_blocked(len(futures))
        return [future.result().json() for future in futures]

    return run_requests


def build_edit_request(client, card):
    return patch_records, client, card, get_items(card)[0]


def test_20_concurrent_confirms_save_the_card_once(run_race, clients, card):
    confirms = [(post_confirm, client, card) for client in clients * 10]

    results = run_race(lock_action(card), *confirms)

    assert results == [results[0]] * 20
    assert_saved_exactly(results[0])


def test_retry_after_two_concurrent_confirms_saves_nothing_more(run_race, clients, card):
    run_race(lock_outbox(), *[(post_confirm, client, card) for client in clients])

    assert_saved_exactly(post_confirm(clients[0], card).json())


def test_20_concurrent_confirms_send_a_ticket_once(run_race, clients, centre, centre_system):
    content = {"kind": "ticket", "subject": "Kiosk", "description": "It freezes."}
    card = clients[0].post("/actions", {"centreId": str(centre.id), "content": content}).json()

    results = run_race(lock_action(card), *[(post_confirm, row, card) for row in clients * 10])

    assert "done" in [result["state"] for result in results]
    assert len(centre_system.requests) == 1


def test_cancel_behind_a_confirm_is_refused(run_race, clients, card):
    confirmed, cancelled = run_race(
        lock_outbox(), (post_confirm, clients[0], card), (post_cancel, clients[1], card)
    )

    assert cancelled["code"] == "action_closed"
    assert_saved_exactly(confirmed)


def test_confirm_behind_a_cancel_is_refused(run_race, clients, card):
    cancelled, confirmed = run_race(
        lock_action(card), (post_cancel, clients[0], card), (post_confirm, clients[1], card)
    )

    assert (cancelled["state"], confirmed["code"]) == ("cancelled", "action_closed")
    assert_saved_exactly()


def test_edit_behind_a_confirm_is_refused(run_race, clients, card):
    confirmed, edited = run_race(
        lock_outbox(), (post_confirm, clients[0], card), build_edit_request(clients[1], card)
    )

    assert edited["code"] == "action_closed"
    assert_saved_exactly(confirmed)


def test_confirm_behind_an_edit_is_refused(run_race, clients, card):
    edited, confirmed = run_race(
        lock_action(card), build_edit_request(clients[0], card), (post_confirm, clients[1], card)
    )

    assert confirmed["code"] == "stale_version"
    assert_saved_exactly(post_confirm(clients[1], edited).json())


def test_second_of_two_overlapping_room_cards_flags_the_overlap(run_race, create_clients, children):
    first_client, second_client = create_clients()[0], create_clients()[1]
    first, second = run_race(
        lock_outbox(),
        (post_confirm, first_client, propose_nappies(first_client, children[:3])),
        (post_confirm, second_client, propose_nappies(second_client, children[::-1])),
    )

    unflagged_items = [item for item in get_items(second) if not item["notes"]]
    retried = post_confirm(second_client, second, unflagged_items).json()

    assert len(unflagged_items) == 2
    assert_saved_exactly(first, retried)


def test_second_of_two_concurrent_sleeps_names_the_first_author(
    run_race, create_clients, centre, children
):
    item = build_item("start_sleep", children[0], time="09:00")
    confirms = [
        (post_confirm, client, propose_records(client, centre, item))
        for client in (create_clients()[0], create_clients()[1])
    ]

    first, second = run_race(lock_outbox(), *confirms)

    assert get_error_message(second).endswith(f"at 09:00 by {first['userName']}.")
    assert_saved_exactly(first)

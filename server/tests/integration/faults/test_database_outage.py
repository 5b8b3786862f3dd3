import pytest

from tests.action_requests import post_confirm
from tests.integration.faults.cards import assert_saved_exactly
from tests.integration.faults.database import (
    drop_blocked_connections,
    drop_other_connections,
    lock_action,
    lock_outbox,
    wait_until_blocked,
)

pytestmark = pytest.mark.integration

POOL_SIZE = 10


@pytest.fixture
def full_pool(executor, clients, card):
    """Make the first server open all its connections, with Confirms that change nothing."""
    with lock_action(card):
        stale_card = {**card, "version": 0}
        confirms = [executor.submit(post_confirm, clients[0], stale_card) for _ in range(POOL_SIZE)]
        wait_until_blocked(POOL_SIZE)
    assert {confirm.result().status_code for confirm in confirms} == {409}


def test_confirm_that_loses_its_connection_is_saved_once_by_retry(executor, clients, card):
    with lock_outbox():
        confirm = executor.submit(post_confirm, clients[0], card)
        wait_until_blocked(1)
        drop_blocked_connections()
        response = confirm.result()

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
    assert_saved_exactly()
    assert_saved_exactly(post_confirm(clients[0], card).json())


def test_one_retry_is_enough_after_every_pooled_connection_is_dropped(clients, card, full_pool):
    assert drop_other_connections() >= POOL_SIZE

    post_confirm(clients[0], card)

    assert_saved_exactly(post_confirm(clients[0], card).json())

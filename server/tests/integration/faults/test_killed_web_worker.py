import httpx
import pytest
from django.db.models import F

from dev.production.processes import wait_until
from gumleaf.actions.models import SEND_TIMEOUT, PendingAction
from gumleaf.communications.models import MessageDraft, MessageStatus
from tests.action_requests import post_confirm
from tests.centre_system.replies import ACCEPTED, ACCEPTED_TOO_LATE
from tests.factories import ContactFactory
from tests.integration.faults.cards import assert_saved_exactly
from tests.integration.faults.database import lock_outbox, wait_until_blocked

pytestmark = pytest.mark.integration


@pytest.fixture
def message_card(clients, centre, child):
    for index, name in enumerate(("Kate Thompson", "Ben Thompson", "Sam Thompson")):
        ContactFactory(child=child, name=name, phone=f"+6149157015{index}")
    content = {"kind": "message", "childIds": [str(child.id)], "body": "We need more nappies."}
    return clients[0].post("/actions", {"centreId": str(centre.id), "content": content}).json()


def test_confirm_killed_before_its_commit_is_saved_once_by_retry(
    deployment, base_urls, executor, clients, card
):
    with lock_outbox():
        confirm = executor.submit(post_confirm, clients[0], card)
        wait_until_blocked(1)
        deployment.kill_web_worker(base_urls[0])
        assert isinstance(confirm.exception(), httpx.TransportError)

    assert_saved_exactly()
    assert_saved_exactly(post_confirm(clients[1], card).json())


def test_killed_send_is_resumed_by_retry_with_the_same_key(
    deployment, base_urls, executor, centre_system, clients, message_card
):
    centre_system.replies = [ACCEPTED, ACCEPTED_TOO_LATE]
    confirm = executor.submit(post_confirm, clients[0], message_card)
    wait_until(lambda: len(centre_system.requests) == 2)
    deployment.kill_web_worker(base_urls[0])
    assert isinstance(confirm.exception(), httpx.TransportError)
    PendingAction.objects.update(confirmed_at=F("confirmed_at") - SEND_TIMEOUT)

    retried = post_confirm(clients[1], message_card).json()

    first_key, second_key, third_key = dict.fromkeys(centre_system.idempotency_keys)
    assert centre_system.idempotency_keys == [first_key, second_key, second_key, third_key]
    assert retried["state"] == "done"
    assert [draft.status for draft in MessageDraft.objects.all()] == [MessageStatus.SENT] * 3

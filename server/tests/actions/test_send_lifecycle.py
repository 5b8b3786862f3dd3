"""A send whose worker died stays `saving` until SEND_TIMEOUT, and then reads as failed."""

import pytest

from gumleaf.actions import send_confirmation
from gumleaf.actions.models import SEND_TIMEOUT, ActionState, PendingAction
from gumleaf.centre_system.gateway import GatewayError
from tests.action_requests import post_cancel, post_confirm
from tests.clock import NOW

TICKET = {"kind": "ticket", "subject": "Kiosk", "description": "It freezes."}


@pytest.fixture
def card(educator_client, centre):
    return educator_client.post("/actions", {"centreId": centre.id, "content": TICKET}).json()


@pytest.fixture(params=[ActionState.CONFIRMED, ActionState.SAVING])
def running_card(request, card):
    PendingAction.objects.update(state=request.param, confirmed_at=NOW)
    return card


@pytest.fixture
def stalled_card(running_card, clock):
    clock.shift(SEND_TIMEOUT)
    return running_card


@pytest.fixture
def cancel_during_delivery(educator_client, card, clock, monkeypatch):
    def confirm_card(error=None):
        def deliver_slowly(action, membership, content):
            clock.shift(SEND_TIMEOUT)
            assert post_cancel(educator_client, card).status_code == 200
            if error:
                raise error
            return content

        monkeypatch.setattr(send_confirmation, "deliver_send", deliver_slowly)
        return post_confirm(educator_client, card).json()

    return confirm_card


def test_confirm_of_a_running_send_sends_nothing(educator_client, running_card, mailoutbox):
    response = post_confirm(educator_client, running_card)

    assert (response.status_code, mailoutbox) == (200, [])


def test_running_send_cannot_be_cancelled(educator_client, running_card):
    assert post_cancel(educator_client, running_card).json()["code"] == "action_closed"


def test_stalled_send_reads_as_failed(educator_client, stalled_card):
    card = educator_client.get(f"/actions/{stalled_card['id']}").json()

    assert (card["state"], card["error"]) == ("failed", "Sending was interrupted.")


def test_stalled_send_is_done_after_retry(educator_client, stalled_card):
    card = post_confirm(educator_client, stalled_card).json()

    assert (card["state"], card["error"]) == ("done", "")


def test_stalled_send_cannot_be_edited(educator_client, stalled_card):
    response = educator_client.patch(f"/actions/{stalled_card['id']}", {"content": TICKET})

    assert response.json()["code"] == "action_closed"


def test_stalled_send_cannot_be_retried_after_cancel(educator_client, stalled_card, mailoutbox):
    post_cancel(educator_client, stalled_card)

    response = post_confirm(educator_client, stalled_card)

    assert (response.json()["code"], mailoutbox) == ("action_closed", [])


def test_late_failure_keeps_the_cancellation(cancel_during_delivery):
    assert cancel_during_delivery(GatewayError("Timed out."))["state"] == "cancelled"


def test_late_acceptance_shows_that_a_cancelled_send_was_delivered(cancel_during_delivery):
    assert cancel_during_delivery()["state"] == "done"

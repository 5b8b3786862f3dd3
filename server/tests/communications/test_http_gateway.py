from unittest.mock import patch

import pytest
from django.test import override_settings

from tests.centre_system.replies import (
    ACCEPTED,
    ACCEPTED_TOO_LATE,
    HTML_PAGE,
    REJECTED,
    SERVER_ERROR,
)
from tests.stub_server import StubReply


@pytest.fixture(params=["message", "incident", "ticket"])
def send(request, centre):
    return request.getfixturevalue(request.param)


def get_sent_names(centre_system):
    return [body["recipient"]["name"] for body in centre_system.bodies]


def test_request_carries_the_server_key(confirm_send, ticket, centre_system):
    confirm_send(ticket)

    assert centre_system.requests[0].headers["Authorization"] == "Bearer test-key"


def test_confirming_twice_sends_once(propose_send, confirm_card, send, centre_system):
    card = propose_send(send)

    confirm_card(card)
    confirm_card(card)

    assert len(centre_system.requests) == 1


def test_gateway_that_is_down_fails_the_card(confirm_send, send, centre_system):
    centre_system.stop_serving()

    card = confirm_send(send)

    assert (card["state"], card["error"]) == ("failed", "The centre system can't be reached.")


def test_slow_gateway_fails_the_card(confirm_send, send, centre_system):
    centre_system.replies = [ACCEPTED_TOO_LATE]

    with override_settings(CENTRE_SYSTEM_TIMEOUT_SECONDS=0.1):
        card = confirm_send(send)

    assert card["state"] == "failed"
    assert card["error"] == "The centre system took too long to answer."


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        (SERVER_ERROR, "The centre system reported an error."),
        (HTML_PAGE, "The centre system's reply wasn't a confirmation."),
        (StubReply([]), "The centre system's reply wasn't a confirmation."),
        (StubReply(status=302), "The centre system's reply wasn't a confirmation."),
        (REJECTED, "The centre system refused it. The enrolment has ended."),
    ],
)
def test_other_reply_fails_the_card(confirm_send, send, centre_system, reply, expected):
    centre_system.replies = [reply]

    card = confirm_send(send)

    assert card["state"] == "failed"
    assert card["error"].endswith(expected)


def test_retry_repeats_the_same_request(confirm_send, confirm_card, send, centre_system):
    centre_system.replies = [SERVER_ERROR]

    card = confirm_card(confirm_send(send))

    first, second = centre_system.requests
    assert card["state"] == "done"
    assert second == first


def test_partial_failure_says_how_many_were_reached(confirm_send, message, father, centre_system):
    centre_system.replies = [ACCEPTED, SERVER_ERROR]

    assert "It reached 1 of 2 people." in confirm_send(message)["error"]


def test_retry_skips_accepted_recipients(
    confirm_send, confirm_card, message, father, centre_system
):
    centre_system.replies = [ACCEPTED, SERVER_ERROR]

    confirm_card(confirm_send(message))

    assert get_sent_names(centre_system) == ["Ben Thompson", "Kate Thompson", "Kate Thompson"]


def test_each_recipient_has_their_own_key(confirm_send, message, father, centre_system):
    confirm_send(message)

    assert len(set(centre_system.idempotency_keys)) == 2


def test_rejected_recipient_does_not_block_the_next(confirm_send, message, father, centre_system):
    centre_system.replies = [REJECTED]

    confirm_send(message)

    assert get_sent_names(centre_system) == ["Ben Thompson", "Kate Thompson"]


def test_attempt_stops_at_its_time_limit(confirm_send, message, centre_system):
    with patch("gumleaf.communications.messages.services.MAX_ATTEMPT_SECONDS", -1):
        card = confirm_send(message)

    assert (card["state"], centre_system.requests) == ("failed", [])


def test_retry_omits_a_contact_restricted_since_the_failure(
    confirm_send, confirm_card, message, father, centre_system
):
    centre_system.replies = [SERVER_ERROR]
    card = confirm_send(message)
    father.collection_restriction = "Court order"
    father.save()

    confirm_card(card)

    assert get_sent_names(centre_system)[1:] == ["Kate Thompson"]

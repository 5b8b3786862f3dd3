from dataclasses import replace
from unittest.mock import patch

import pytest

from gumleaf.actions.tools.sends.builders import build_ticket_input
from gumleaf.communications.models import Ticket
from tests.communications.cards import get_errors
from tests.stub_server import StubReply


@pytest.mark.parametrize(
    ("text", "subject", "category"),
    [
        ("the kiosk keeps freezing. It started today", "The kiosk keeps freezing", "technical"),
        ("our CCS reports failed", "Our CCS reports failed", "billing"),
        ("iPad says I can’t log in", "iPad says I can’t log in", "account"),
        ("", "", "technical"),
    ],
)
def test_subject_and_category_are_prefilled(text, subject, category):
    ticket = build_ticket_input(text)

    assert (ticket.subject, ticket.category) == (subject, category)


@pytest.mark.parametrize("text", ["word " * 300, "x" * 1500])
def test_long_request_gets_a_short_subject(text):
    assert 0 < len(build_ticket_input(text).subject) <= 70


def test_subject_and_description_are_required(propose_send):
    card = propose_send(build_ticket_input(""))

    assert get_errors(card) == [("subject", "required"), ("description", "required")]


def test_nothing_is_stored_or_sent_before_confirm(propose_send, ticket, centre_system):
    propose_send(ticket)

    assert (Ticket.objects.count(), centre_system.requests) == (0, [])


def test_done_card_shows_the_centre_systems_number(confirm_send, ticket, centre_system):
    assert confirm_send(ticket)["content"]["ticketNumber"] == "HD-7"


def test_reply_without_a_number_is_a_failure(confirm_send, ticket, centre_system):
    centre_system.replies = [StubReply({"status": "accepted"})]

    assert confirm_send(ticket)["state"] == "failed"


def test_receipt_goes_to_the_author(confirm_send, ticket, centre_system, room_leader, mailoutbox):
    confirm_send(replace(ticket, subject="Kiosk"))

    [receipt] = mailoutbox
    assert (receipt.to, receipt.subject) == ([room_leader.user.email], "Ticket HD-7: Kiosk")


def test_failed_receipt_leaves_the_ticket_logged(confirm_send, ticket, centre_system):
    with patch("django.core.mail.EmailMessage.send", side_effect=ConnectionRefusedError):
        card = confirm_send(ticket)

    assert (card["state"], card["content"]["receiptEmail"]) == ("done", None)

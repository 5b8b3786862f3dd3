import logging

from django.template.loader import render_to_string

from gumleaf.accounts.models import CentreMembership
from gumleaf.centre_system.email_gateway import build_email
from gumleaf.centre_system.gateway import get_gateway
from gumleaf.centre_system.payloads import TicketPayload
from gumleaf.common.database import release_connection
from gumleaf.communications.identities import identify_author
from gumleaf.communications.models import Screenshot, Ticket, TicketStatus

logger = logging.getLogger(__name__)


def submit_ticket(membership: CentreMembership, ticket: Ticket) -> None:
    if ticket.status == TicketStatus.LOGGED:
        return
    payload = TicketPayload(
        idempotency_key=ticket.action_id,
        author=identify_author(membership),
        local_number=ticket.local_number,
        subject=ticket.subject,
        description=ticket.description,
        category=ticket.category,
        screenshot_jpeg=_read_screenshot(ticket.screenshot) if ticket.screenshot else None,
    )
    ticket.external_number = get_gateway().create_ticket(membership.centre, payload)
    ticket.status = TicketStatus.LOGGED
    ticket.save(update_fields=["external_number", "status"])


def send_receipt(ticket: Ticket, address: str) -> bool:
    """Return whether the receipt was sent. A failure leaves the ticket logged."""
    email = build_email(
        key=f"{ticket.action_id}.receipt",
        addresses=[address],
        subject=f"Ticket {ticket.external_number}: {ticket.subject}",
        body=render_to_string("communications/ticket_receipt.txt", {"ticket": ticket}),
    )
    release_connection()
    try:
        return bool(email.send())
    except (OSError, ValueError) as error:
        logger.warning("The receipt for ticket id=%d failed: %s.", ticket.id, type(error).__name__)
        return False


def _read_screenshot(screenshot: Screenshot) -> bytes:
    with screenshot.image.open("rb") as file:
        return bytes(file.read())

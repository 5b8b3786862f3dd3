from collections.abc import Iterator
from dataclasses import replace
from uuid import UUID

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.sends import TicketContent, TicketInput
from gumleaf.common.errors import build_field_error
from gumleaf.common.schemas import FieldError
from gumleaf.communications.models import Screenshot, Ticket
from gumleaf.communications.tickets.services import send_receipt, submit_ticket


def evaluate_ticket(membership: CentreMembership, ticket: TicketInput) -> TicketContent:
    return TicketContent(
        arguments=ticket,
        ticket_number=None,
        receipt_email=None,
        field_errors=list(_find_field_errors(membership, ticket)),
        notes=[],
    )


def deliver_ticket(
    action_id: UUID, membership: CentreMembership, content: TicketContent
) -> TicketContent:
    arguments = content.arguments
    ticket, _ = Ticket.objects.get_or_create(
        action_id=action_id,
        defaults={
            "centre": membership.centre,
            "author": membership.user,
            "subject": arguments.subject,
            "description": arguments.description,
            "category": arguments.category,
            "screenshot": _find_screenshot(membership, arguments),
        },
    )
    submit_ticket(membership, ticket)
    address = membership.user.email
    return replace(
        content,
        ticket_number=ticket.external_number,
        receipt_email=address if send_receipt(ticket, address) else None,
    )


def _find_screenshot(membership: CentreMembership, ticket: TicketInput) -> Screenshot | None:
    if ticket.screenshot_id is None:
        return None
    return Screenshot.objects.filter(
        id=ticket.screenshot_id, centre=membership.centre, uploaded_by=membership.user
    ).first()


def _find_field_errors(membership: CentreMembership, ticket: TicketInput) -> Iterator[FieldError]:
    if not ticket.subject:
        yield build_field_error("subject", "required", "Add a subject.")
    if not ticket.description:
        yield build_field_error("description", "required", "Describe the problem.")
    if ticket.screenshot_id and not _find_screenshot(membership, ticket):
        yield build_field_error(
            "screenshot_id", "not_found", "The screenshot is no longer available. Add it again."
        )

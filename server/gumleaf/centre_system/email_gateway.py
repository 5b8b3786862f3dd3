import logging
from collections.abc import Sequence
from email.utils import formataddr
from smtplib import SMTPRecipientsRefused
from urllib.parse import urlsplit

from django.conf import settings
from django.core.mail import EmailMessage
from django.template.loader import render_to_string

from gumleaf.accounts.models import CentreMembership, Role
from gumleaf.centre_system.gateway import GatewayError, GatewayRejectionError
from gumleaf.centre_system.payloads import IncidentPayload, MessagePayload, TicketPayload
from gumleaf.centres.models import Centre
from gumleaf.common.database import release_connection
from gumleaf.common.text import join_names

logger = logging.getLogger(__name__)


class EmailGateway:
    """For a centre whose system has no API."""

    requires_recipient_email = True

    def send_message(self, centre: Centre, message: MessagePayload) -> None:
        email = build_email(
            key=str(message.idempotency_key),
            addresses=[message.recipient.email],
            subject=f"A message from {centre.name}",
            body=message.body,
        )
        _send_for_author(email, message)

    def save_incident_draft(self, centre: Centre, incident: IncidentPayload) -> None:
        addresses = _list_manager_addresses(centre)
        if not addresses:
            raise GatewayError(
                f"{centre.name} has no manager's e-mail address. Ask your manager to add one."
            )
        context = {"centre": centre, "incident": incident}
        email = build_email(
            key=str(incident.idempotency_key),
            addresses=addresses,
            subject=f"Incident draft: {incident.child.name}",
            body=render_to_string("centre_system/incident.txt", context),
        )
        _send_for_author(email, incident)

    def create_ticket(self, centre: Centre, ticket: TicketPayload) -> str:
        if not settings.SUPPORT_EMAIL:
            raise GatewayError("No support address has been set up. Tell your manager.")
        email = build_email(
            key=str(ticket.idempotency_key),
            addresses=[settings.SUPPORT_EMAIL],
            subject=f"[{ticket.local_number}] {ticket.subject}",
            body=render_to_string("centre_system/ticket.txt", {"centre": centre, "ticket": ticket}),
        )
        if ticket.screenshot_jpeg:
            email.attach("screenshot.jpg", ticket.screenshot_jpeg, "image/jpeg")
        _send_for_author(email, ticket)
        return ticket.local_number


def build_email(*, key: str, addresses: Sequence[str], subject: str, body: str) -> EmailMessage:
    """Return an e-mail whose Message-ID depends only on key, so a mailbox can discard a repeat."""
    return EmailMessage(
        subject=_collapse_whitespace(subject),
        body=body,
        to=addresses,
        headers={"Message-ID": f"<{key}@{urlsplit(settings.PUBLIC_URL).hostname}>"},
    )


def _list_manager_addresses(centre: Centre) -> list[str]:
    if centre.manager_email:
        return [centre.manager_email]
    managers = CentreMembership.objects.filter(
        centre=centre, role=Role.MANAGER, is_active=True, user__is_active=True
    )
    return list(managers.exclude(user__email="").values_list("user__email", flat=True))


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _send_for_author(
    email: EmailMessage, payload: MessagePayload | IncidentPayload | TicketPayload
) -> None:
    author = payload.author
    if author.email:
        email.reply_to = [formataddr((_collapse_whitespace(author.name), author.email))]
    release_connection()
    try:
        sent_count = email.send()
    except (SMTPRecipientsRefused, ValueError) as error:
        raise GatewayRejectionError(f"The address {join_names(email.to)} was refused.") from error
    except OSError as error:
        logger.warning("Sending e-mail failed with %s.", type(error).__name__)
        raise GatewayError("The mail server didn't accept it.") from error
    if not sent_count:
        raise GatewayRejectionError("There is no e-mail address to send it to.")

from gumleaf.accounts.models import CentreMembership
from gumleaf.accounts.permissions import Permission
from gumleaf.actions.models import ActionKind, PendingAction
from gumleaf.actions.schemas.sends import (
    IncidentContent,
    IncidentInput,
    MessageContent,
    MessageInput,
    SendContent,
    SendInput,
    TicketContent,
    TicketInput,
)
from gumleaf.actions.tools.definition import ToolDefinition, ToolGroup
from gumleaf.actions.tools.sends.incident import deliver_incident, evaluate_incident
from gumleaf.actions.tools.sends.message import deliver_message, evaluate_message
from gumleaf.actions.tools.sends.ticket import deliver_ticket, evaluate_ticket

SEND_TOOLS = {
    ActionKind.MESSAGE: ToolDefinition(
        name="create_message_draft",
        title="Message a family",
        description="Prepare a message to a child's parents, or to each family in a room.",
        group=ToolGroup.FAMILIES,
        examples=(
            "Tell {child}'s parents we need more nappies",
            "Message all the {room} families to pack a sun hat",
        ),
        argument_names=("children", "room", "excluded_children", "relation", "text"),
        permission=Permission.PARENT_MESSAGES,
    ),
    ActionKind.INCIDENT: ToolDefinition(
        name="create_incident_draft",
        title="Draft an incident report",
        description="Draft a report about a child who was hurt or unwell.",
        group=ToolGroup.FAMILIES,
        examples=("{child} tripped in the sandpit and grazed a knee, ice pack applied",),
        argument_names=("children", "time", "date", "text"),
    ),
    ActionKind.TICKET: ToolDefinition(
        name="create_ticket",
        title="Log a support ticket",
        description="Report a problem to the centre system's support team.",
        group=ToolGroup.HELP,
        examples=("Log a ticket, the kiosk keeps freezing",),
        argument_names=("text",),
    ),
}


def evaluate_send(membership: CentreMembership, send: SendInput) -> SendContent:
    """Return the card's content, with its field errors and notes. It writes nothing."""
    match send:
        case MessageInput():
            return evaluate_message(membership, send)
        case IncidentInput():
            return evaluate_incident(membership, send)
        case TicketInput():
            return evaluate_ticket(membership, send)


def deliver_send(
    action: PendingAction, membership: CentreMembership, content: SendContent
) -> SendContent:
    """Call the gateway, outside any transaction. It is idempotent, and raises GatewayError."""
    match content:
        case MessageContent():
            return deliver_message(action.id, membership, content)
        case IncidentContent():
            return deliver_incident(action.id, membership, content)
        case TicketContent():
            return deliver_ticket(action.id, membership, content)

from collections.abc import Iterator, Sequence
from dataclasses import replace
from uuid import UUID

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.sends import MessageContent, MessageInput, MessageRecipient
from gumleaf.actions.tools.sends.children import describe_children, get_children
from gumleaf.actions.tools.sends.message_notes import build_message_notes
from gumleaf.centre_system.gateway import GatewayError
from gumleaf.common.errors import build_field_error
from gumleaf.common.schemas import FieldError
from gumleaf.communications.messages.recipients import find_audience
from gumleaf.communications.messages.services import send_messages
from gumleaf.communications.messages.template import (
    DEFAULT_GREETING,
    build_default_sign_off,
    compose_message,
)
from gumleaf.families.matching import match_contacts
from gumleaf.families.models import Contact


def evaluate_message(membership: CentreMembership, message: MessageInput) -> MessageContent:
    centre = membership.centre
    children = get_children(centre, message.child_ids)
    ambiguous_children = message.ambiguous_children
    candidate_ids = ambiguous_children[0].candidate_ids if ambiguous_children else []
    audience = find_audience(centre, message.child_ids, message.relation)
    selected = _select_contacts(audience.reachable, message)
    message = replace(
        message,
        # Confirm then sends to the contacts that the card showed, and to none added since.
        contact_ids=[contact.id for contact in selected],
        greeting=DEFAULT_GREETING if message.greeting is None else message.greeting,
        sign_off=(
            build_default_sign_off(membership) if message.sign_off is None else message.sign_off
        ),
    )
    return MessageContent(
        arguments=message,
        children=describe_children(centre, children),
        candidates=describe_children(centre, get_children(centre, candidate_ids)),
        recipients=_describe_recipients(audience.reachable, selected),
        preview=_compose_text(message, selected[0].name if selected else ""),
        field_errors=list(_find_field_errors(message, audience.reachable)),
        notes=build_message_notes(centre, message, children, audience, selected),
    )


def deliver_message(
    action_id: UUID, membership: CentreMembership, content: MessageContent
) -> MessageContent:
    message = content.arguments
    # Read again, because a restriction may have been added before a Retry.
    audience = find_audience(membership.centre, message.child_ids, message.relation)
    selected = _select_contacts(audience.reachable, message)
    if not selected:
        raise GatewayError("These contacts can no longer receive messages.")
    bodies = {contact: _compose_text(message, contact.name) for contact in selected}
    send_messages(membership, action_id, bodies)
    return replace(
        content, recipients=_describe_recipients(selected, selected), preview=bodies[selected[0]]
    )


def _select_contacts(reachable: Sequence[Contact], message: MessageInput) -> list[Contact]:
    if message.contact_ids is None:
        return match_contacts(reachable, message.relation or "parent")
    return [contact for contact in reachable if contact.id in message.contact_ids]


def _describe_recipients(
    contacts: Sequence[Contact], selected: Sequence[Contact]
) -> list[MessageRecipient]:
    return [
        MessageRecipient(
            contact_id=contact.id,
            name=contact.name,
            relation=contact.relation,
            child_name=contact.child.full_name,
            is_selected=contact in selected,
        )
        for contact in contacts
    ]


def _compose_text(message: MessageInput, recipient_name: str) -> str:
    return compose_message(
        greeting=message.greeting or "",
        recipient_name=recipient_name,
        body=message.body,
        sign_off=message.sign_off or "",
    )


def _find_field_errors(message: MessageInput, reachable: Sequence[Contact]) -> Iterator[FieldError]:
    if message.ambiguous_children:
        yield build_field_error("child_ids", "required", "Choose which child you mean.")
    elif not message.child_ids:
        yield build_field_error("child_ids", "required", "Choose whose family it's for.")
    elif not reachable:
        yield build_field_error(
            "contact_ids", "no_recipient", "Nobody on file can receive this message."
        )
    elif not message.contact_ids:
        yield build_field_error("contact_ids", "required", "Choose who it goes to.")
    if not message.body:
        yield build_field_error("body", "required", "Write the message.")

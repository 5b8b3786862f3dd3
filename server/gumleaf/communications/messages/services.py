import time
from collections.abc import Mapping
from uuid import UUID, uuid5

from gumleaf.accounts.models import CentreMembership
from gumleaf.centre_system.gateway import GatewayError, GatewayRejectionError, get_gateway
from gumleaf.centre_system.payloads import MessagePayload
from gumleaf.communications.identities import identify_author, identify_contact, identify_row
from gumleaf.communications.models import MessageDraft, MessageStatus
from gumleaf.families.models import Contact

# With one gateway timeout added, an attempt still ends before the app's request times out.
MAX_ATTEMPT_SECONDS = 10


def send_messages(
    membership: CentreMembership, action_id: UUID, bodies: Mapping[Contact, str]
) -> None:
    """Send each contact their body. A repeat with the same action_id skips those already sent."""
    drafts = _get_or_create_drafts(membership, action_id, bodies)
    deadline = time.monotonic() + MAX_ATTEMPT_SECONDS
    failure_reason = ""
    for contact, draft in drafts.items():
        if draft.status == MessageStatus.SENT:
            continue
        if time.monotonic() > deadline:
            failure_reason = "Sending is taking a long time."
            break
        try:
            _send_draft(membership, contact, draft)
        except GatewayRejectionError as error:
            failure_reason = f"{contact.name}: {error.message}"
        except GatewayError as error:
            failure_reason = error.message
            break

    if not failure_reason:
        return
    if sent_count := sum(draft.status == MessageStatus.SENT for draft in drafts.values()):
        failure_reason += f" It reached {sent_count} of {len(drafts)} people. Retry sends the rest."
    raise GatewayError(failure_reason)


def _get_or_create_drafts(
    membership: CentreMembership, action_id: UUID, bodies: Mapping[Contact, str]
) -> dict[Contact, MessageDraft]:
    draft_ids = {contact: uuid5(action_id, str(contact.id)) for contact in bodies}
    MessageDraft.objects.bulk_create(
        (
            MessageDraft(
                id=draft_ids[contact],
                centre=membership.centre,
                author=membership.user,
                child_id=contact.child_id,
                recipient_name=contact.name,
                body=body,
            )
            for contact, body in bodies.items()
        ),
        ignore_conflicts=True,
    )
    drafts = MessageDraft.objects.in_bulk(draft_ids.values())
    return {contact: drafts[draft_id] for contact, draft_id in draft_ids.items()}


def _send_draft(membership: CentreMembership, contact: Contact, draft: MessageDraft) -> None:
    payload = MessagePayload(
        idempotency_key=draft.id,
        author=identify_author(membership),
        recipient=identify_contact(contact),
        child=identify_row(contact.child),
        body=draft.body,
    )
    get_gateway().send_message(membership.centre, payload)
    draft.status = MessageStatus.SENT
    draft.save(update_fields=["status"])

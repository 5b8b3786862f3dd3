from django.utils import timezone

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.content import build_payload, revise_content
from gumleaf.actions.models import ActionState, PendingAction
from gumleaf.actions.schemas.sends import SendContent
from gumleaf.actions.tools.sends.registry import deliver_send, evaluate_send
from gumleaf.centre_system.gateway import GatewayError


def confirm_send(action: PendingAction, membership: CentreMembership, shown: SendContent) -> None:
    """Mark the send confirmed, or revise the card if it is invalid or its recipients changed.

    A retry skips that check: the content is frozen after the first attempt.
    """
    if action.state == ActionState.PROPOSED:
        current = evaluate_send(membership, shown.arguments)
        if shown.field_errors or current != shown:
            revise_content(action, current)
            return
    action.state = ActionState.CONFIRMED
    action.confirmed_at = timezone.now()
    action.error = ""
    action.save(update_fields=["state", "confirmed_at", "error"])


def send_confirmed_action(
    action: PendingAction, membership: CentreMembership, content: SendContent
) -> None:
    """Call the gateway outside any transaction, and store the outcome."""
    row = PendingAction.objects.filter(id=action.id)
    row.update(state=ActionState.SAVING)
    try:
        delivered = deliver_send(action, membership, content)
    except GatewayError as error:
        # The filter keeps the outcome of a Retry or Cancel made after this attempt stalled.
        row.filter(state=ActionState.SAVING).update(state=ActionState.FAILED, error=error.message)
    else:
        row.update(state=ActionState.DONE, payload=build_payload(delivered), error="")
    action.refresh_from_db(fields=["state", "payload", "error"])

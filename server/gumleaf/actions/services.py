"""The action lifecycle. confirm_action is the only function that saves or sends centre data."""

from uuid import UUID

from django.db import transaction

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.permissions import require_permission
from gumleaf.actions.content import build_payload, get_content, revise_content
from gumleaf.actions.evaluation import preview_records
from gumleaf.actions.models import ActionState, PendingAction
from gumleaf.actions.record_confirmation import confirm_records
from gumleaf.actions.schemas.action import ActionConfirmation, ActionContent, ActionInput
from gumleaf.actions.schemas.records import RecordsContent, RecordsInput
from gumleaf.actions.selectors import (
    get_own_action,
    get_required_permission,
)
from gumleaf.actions.send_confirmation import confirm_send, send_confirmed_action
from gumleaf.actions.tools.sends.registry import evaluate_send
from gumleaf.actions.undo import build_undo_input, can_undo_action
from gumleaf.centres.clock import get_day_end, get_local_date
from gumleaf.common.errors import ConflictError

_CLOSED_MESSAGES = {
    ActionState.CONFIRMED: "This card is already being sent.",
    ActionState.SAVING: "This card is already being sent.",
    ActionState.DONE: "This card has already been confirmed.",
    ActionState.FAILED: "This card can't be changed now. Retry it or cancel it.",
    ActionState.CANCELLED: "This card was cancelled.",
}


def propose_action(membership: CentreMembership, action_input: ActionInput) -> PendingAction:
    centre = membership.centre
    return PendingAction.objects.create(
        centre=centre,
        user=membership.user,
        kind=action_input.kind,
        payload=build_payload(_evaluate_input(membership, action_input)),
        expires_at=get_day_end(centre, get_local_date(centre)),
    )


@transaction.atomic
def update_action(user: User, action_id: UUID, action_input: ActionInput) -> PendingAction:
    action, membership = get_own_action(user, action_id, for_update=True)
    _require_state(action, ActionState.PROPOSED)
    _require_unexpired(action)
    if action_input.kind != action.kind:
        raise ConflictError("kind_mismatch", f"content.kind must be '{action.kind}'.")
    revise_content(action, _evaluate_input(membership, action_input))
    return action


def confirm_action(user: User, action_id: UUID, confirmation: ActionConfirmation) -> PendingAction:
    with transaction.atomic():
        action, membership = get_own_action(user, action_id, for_update=True)
        if action.current_state in (ActionState.CONFIRMED, ActionState.SAVING, ActionState.DONE):
            return action
        _require_state(action, ActionState.PROPOSED, ActionState.FAILED)
        _require_unexpired(action)
        if confirmation.version != action.version:
            raise ConflictError("stale_version", "This card has changed. Check it again.")

        content = get_content(action)
        if isinstance(content, RecordsContent):
            confirm_records(action, membership, content, confirmation.selected_item_ids)
            return action
        confirm_send(action, membership, content)

    if action.state == ActionState.CONFIRMED:
        send_confirmed_action(action, membership, content)
    return action


@transaction.atomic
def cancel_action(user: User, action_id: UUID) -> PendingAction:
    action, _ = get_own_action(user, action_id, for_update=True)
    _require_state(action, ActionState.PROPOSED, ActionState.FAILED, ActionState.CANCELLED)
    action.state = ActionState.CANCELLED
    action.save(update_fields=["state"])
    return action


def propose_undo(user: User, action_id: UUID) -> PendingAction:
    action, membership = get_own_action(user, action_id)
    content = get_content(action)
    if not can_undo_action(action, content):
        raise ConflictError("cannot_undo", "This card has nothing that can be undone.")
    return propose_action(membership, build_undo_input(action, content))


def _evaluate_input(membership: CentreMembership, action_input: ActionInput) -> ActionContent:
    require_permission(membership, get_required_permission(action_input.kind))
    if isinstance(action_input, RecordsInput):
        return preview_records(membership, action_input.items)
    return evaluate_send(membership, action_input)


def _require_state(action: PendingAction, *allowed_states: ActionState) -> None:
    if action.current_state not in allowed_states:
        raise ConflictError("action_closed", _CLOSED_MESSAGES[action.current_state])


def _require_unexpired(action: PendingAction) -> None:
    if action.is_expired:
        raise ConflictError("action_expired", "This card expired at the end of its day.")

"""Handles "cancel that", "undo that" and "yes", which refer to the user's latest card."""

from collections.abc import Sequence

from django.db.models import QuerySet
from django.db.models.functions import Coalesce
from django.utils import timezone

from gumleaf.accounts.models import User
from gumleaf.accounts.permissions import has_permission
from gumleaf.actions.content import get_content
from gumleaf.actions.models import ActionKind, ActionState, PendingAction
from gumleaf.actions.selectors import get_action_permission
from gumleaf.actions.services import cancel_action, propose_undo
from gumleaf.actions.undo import can_undo_action
from gumleaf.assistant.cards import Suggestion
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope

OPEN_STATES = (ActionState.PROPOSED, ActionState.FAILED)
UNDO_SUGGESTION = Suggestion(label="Undo my last save", text="Undo that", tool=Tool.VOID_RECORD)

_IRREVERSIBLE_TEXTS: dict[str, str] = {
    ActionKind.RECORDS: "Your last change can't be undone. Tell me the right details, or which "
    "record to remove.",
    ActionKind.MESSAGE: "That message has gone, so it can't be undone. You can send a follow-up.",
    ActionKind.INCIDENT: "That draft is now in your centre system. Change or delete it there.",
    ActionKind.TICKET: "That ticket has been logged, so it can't be undone.",
}


def is_open(action: PendingAction) -> bool:
    return action.current_state in OPEN_STATES


def cancel_actions(user: User, actions: Sequence[PendingAction]) -> Reply:
    return Reply(cancelled_actions=[cancel_action(user, action.id) for action in actions])


def cancel_latest_card(scope: ChatScope) -> Reply:
    action = _find_latest_action(scope)
    if action and is_open(action):
        return _cancel_card(scope.user, action)
    can_undo = action and can_undo_action(action, get_content(action))
    return Reply(
        lines=["There's no open card to cancel."], suggestions=[UNDO_SUGGESTION] if can_undo else []
    )


def undo_latest_card(scope: ChatScope) -> Reply:
    action = _find_latest_action(scope)
    if action is None:
        return Reply(lines=["There's nothing to undo."])
    if is_open(action):
        return _cancel_card(scope.user, action)
    if can_undo_action(action, get_content(action)):
        return Reply(proposed_actions=[propose_undo(scope.user, action.id)])
    return Reply(lines=[_IRREVERSIBLE_TEXTS[action.kind]])


def explain_confirmation(scope: ChatScope) -> Reply:
    """Words never confirm: a misheard "yes" must not save anything."""
    if _list_actions_of_today(scope).filter(state__in=OPEN_STATES).exists():
        return Reply(lines=["Tap Confirm on the card. Nothing is saved until you do."])
    return Reply(lines=["There's no card waiting to be confirmed."])


def _cancel_card(user: User, action: PendingAction) -> Reply:
    reply = cancel_actions(user, [action])
    # A send that failed after Confirm may have reached some of its recipients.
    reply.lines.append("Cancelled." if action.confirmed_at else "Cancelled. Nothing was saved.")
    return reply


def _list_actions_of_today(scope: ChatScope) -> QuerySet[PendingAction]:
    return PendingAction.objects.filter(
        user=scope.user,
        centre__in=[membership.centre_id for membership in scope.memberships],
        expires_at__gt=timezone.now(),
    )


def _find_latest_action(scope: ChatScope) -> PendingAction | None:
    """Lock and return the uncancelled card that was last proposed or confirmed, on any screen."""
    action = (
        _list_actions_of_today(scope)
        .exclude(state=ActionState.CANCELLED)
        .select_for_update(no_key=True)
        .order_by(Coalesce("confirmed_at", "created_at"))
        .last()
    )
    if action is None:
        return None
    [membership] = [row for row in scope.memberships if row.centre_id == action.centre_id]
    return action if has_permission(membership, get_action_permission(action)) else None

"""Decides whether a request's write calls can be proposed at the selected centre."""

from dataclasses import replace

from gumleaf.accounts.models import CentreMembership
from gumleaf.accounts.permissions import Permission, has_permission
from gumleaf.assistant.centre_choice import ask_for_centre
from gumleaf.assistant.interpreter import WRITE_TOOLS, Interpretation, Tool, ToolCall
from gumleaf.assistant.models import Message
from gumleaf.assistant.registry import TOOLS
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.writes.corrections import propose_correction
from gumleaf.assistant.writes.open_cards import undo_latest_card
from gumleaf.assistant.writes.proposals import WriteContext, propose_writes
from gumleaf.assistant.writes.rooms import RoomTargets
from gumleaf.common.errors import AccessDeniedError

UNDO_CALL = ToolCall(Tool.VOID_RECORD)


def answer_writes(
    text: str, interpretation: Interpretation, corrected_reply: Message | None, scope: ChatScope
) -> Reply:
    calls = [call for call in interpretation.calls if call.tool in WRITE_TOOLS]
    if not calls:
        return Reply()
    membership = scope.selected_membership
    named_centre = next((call.centre for call in calls if call.centre), None)
    if named_centre:
        return ask_for_centre(text, scope.list_memberships(named_centre))
    if membership is None:
        return ask_for_centre(text, scope.memberships)

    reply = undo_latest_card(scope) if UNDO_CALL in calls else Reply()
    calls = [call for call in calls if call != UNDO_CALL]
    permitted_calls = tuple(call for call in calls if _is_permitted(call, membership))
    if len(permitted_calls) < len(calls):
        reply.lines.append(AccessDeniedError().message)

    context = WriteContext(text, scope, membership, RoomTargets(scope, membership.centre, text))
    if corrected_reply and permitted_calls:
        correction = replace(interpretation, calls=permitted_calls)
        reply.extend(propose_correction(corrected_reply, correction, context))
    else:
        reply.extend(propose_writes(permitted_calls, context))
    return reply


def _is_permitted(call: ToolCall, membership: CentreMembership) -> bool:
    if call.staff and not has_permission(membership, Permission.TEAM):
        return False
    return has_permission(membership, TOOLS[call.tool].permission)

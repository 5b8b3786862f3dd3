"""Proposes the actions for a request's write calls. Nothing here saves or sends centre data."""

from collections.abc import Sequence
from dataclasses import dataclass

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.action import ActionInput
from gumleaf.actions.schemas.records import MAX_ITEM_COUNT, RecordInput, RecordsInput
from gumleaf.actions.schemas.sends import SendInput
from gumleaf.actions.services import propose_action
from gumleaf.assistant.interpreter import ToolCall
from gumleaf.assistant.interpreter.tools import DRAFT_TOOLS, RECORD_EDIT_TOOLS, WRITE_TOOLS
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.writes.items import RecordDraft, build_record_draft
from gumleaf.assistant.writes.rooms import RoomTargets
from gumleaf.assistant.writes.saved_records import build_saved_record_draft
from gumleaf.assistant.writes.sends import build_send_inputs
from gumleaf.common.errors import AccessDeniedError

NEW_RECORD_TOOLS = WRITE_TOOLS - DRAFT_TOOLS - RECORD_EDIT_TOOLS


@dataclass(frozen=True)
class WriteContext:
    request_text: str
    scope: ChatScope
    membership: CentreMembership
    rooms: RoomTargets


def propose_writes(calls: Sequence[ToolCall], context: WriteContext) -> Reply:
    """Propose one card for all the records, and one for each message, incident or ticket."""
    draft = build_draft(calls, context)
    reply = draft.reply
    reply.extend(propose_records(draft.items, context.membership))
    for send in build_sends(calls, context, reply):
        reply.extend(propose_input(send, context.membership))
    return reply


def build_draft(calls: Sequence[ToolCall], context: WriteContext) -> RecordDraft:
    """Changes to saved records come first, so that "remove X, then record Y" is valid."""
    parts = [
        build_saved_record_draft(call, context.request_text, context.scope, context.membership)
        for call in calls
        if call.tool in RECORD_EDIT_TOOLS
    ]
    new_record_calls = [call for call in calls if call.tool in NEW_RECORD_TOOLS]
    parts.append(build_record_draft(new_record_calls, context.rooms))
    draft = RecordDraft([item for part in parts for item in part.items])
    for part in parts:
        draft.reply.extend(part.reply)
    return draft


def propose_records(items: Sequence[RecordInput], membership: CentreMembership) -> Reply:
    if len(items) > MAX_ITEM_COUNT:
        return Reply(
            lines=[f"One card holds up to {MAX_ITEM_COUNT} records. Ask for fewer at once."]
        )
    return propose_input(RecordsInput(items=list(items)), membership) if items else Reply()


def build_sends(calls: Sequence[ToolCall], context: WriteContext, reply: Reply) -> list[SendInput]:
    return [
        send
        for call in calls
        if call.tool in DRAFT_TOOLS
        for send in build_send_inputs(call, context.membership, context.rooms, reply)
    ]


def propose_input(action_input: ActionInput, membership: CentreMembership) -> Reply:
    try:
        action = propose_action(membership, action_input)
    except AccessDeniedError as error:
        return Reply(lines=[error.message])
    return Reply(proposed_actions=[action])

"""Handles "actually 150": it replaces the open card, or proposes changes to the saved records."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q

from gumleaf.actions.models import ActionKind, PendingAction
from gumleaf.actions.schemas.records import RecordInput, RecordItem, RecordsContent
from gumleaf.actions.selectors import get_content
from gumleaf.assistant.conversation import load_calls
from gumleaf.assistant.interpreter import Interpretation, ToolCall
from gumleaf.assistant.models import Message
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.writes.merging import merge_into_open_card, merge_into_saved_records
from gumleaf.assistant.writes.open_cards import cancel_actions, is_open
from gumleaf.assistant.writes.proposals import (
    WriteContext,
    build_draft,
    propose_records,
    propose_sends,
)
from gumleaf.assistant.writes.saved_records import list_records
from gumleaf.common.schemas import Note, NoteTone

ALREADY_SENT_NOTE = Note(
    code="already_sent",
    tone=NoteTone.WARNING,
    title="The first one has already gone.",
    text="Confirming this card sends a second.",
)


def propose_correction(
    corrected_reply: Message, interpretation: Interpretation, context: WriteContext
) -> Reply:
    """Call it in a transaction: the row lock keeps the old card from being confirmed meanwhile."""
    actions = _lock_actions(corrected_reply)
    open_actions = [action for action in actions if is_open(action)]
    was_sent = any(
        action.kind != ActionKind.RECORDS and action.confirmed_at and not is_open(action)
        for action in actions
    )
    calls = merge_calls(load_calls(corrected_reply), interpretation)
    after = build_draft(calls, context)
    reply = after.reply
    reply.extend(cancel_actions(context.scope.user, open_actions))

    # A correction that names an unknown child must not read as "remove the saved record".
    if after.items or not reply.lines:
        items = _merge_items(corrected_reply, open_actions, after.items, context)
        reply.extend(propose_records(items, context.membership))

    sends = propose_sends(interpretation.calls if was_sent else calls, context)
    if was_sent and sends.proposed_actions:
        sends.notes.append(ALREADY_SENT_NOTE)
    reply.extend(sends)
    if not (reply.proposed_actions or reply.lines):
        reply.lines.append("That's already what's saved.")
    return reply


def merge_calls(earlier: Sequence[ToolCall], correction: Interpretation) -> tuple[ToolCall, ...]:
    """Return the earlier request's calls with the corrected ones in their original position."""
    index = next(index for index, call in enumerate(earlier) if call in correction.replaced_calls)
    later_calls = [call for call in earlier[index:] if call not in correction.replaced_calls]
    return (*earlier[:index], *correction.calls, *later_calls)


def _merge_items(
    corrected_reply: Message,
    open_actions: Sequence[PendingAction],
    after: Sequence[RecordInput],
    context: WriteContext,
) -> list[RecordInput]:
    saved_reply, record_ids = _find_saved_version(corrected_reply)
    before = build_draft(load_calls(saved_reply or corrected_reply), context).items
    if saved_reply:
        records = list_records(Q(id__in=record_ids))
        return merge_into_saved_records(context.membership.centre, records, before, after)
    return merge_into_open_card(_list_card_items(open_actions), before, after)


def _find_saved_version(reply: Message | None) -> tuple[Message | None, list[UUID]]:
    """Follow a chain of corrections. Return its latest confirmed reply and all its record ids."""
    saved_reply = None
    record_ids: list[UUID] = []
    while reply:
        for action in _lock_actions(reply):
            if action.record_ids:
                saved_reply = saved_reply or reply
                record_ids += action.record_ids
        reply = reply.corrected_reply
    return saved_reply, record_ids


def _lock_actions(reply: Message) -> list[PendingAction]:
    return list(
        PendingAction.objects.select_for_update(no_key=True).filter(id__in=reply.action_ids)
    )


def _list_card_items(actions: Sequence[PendingAction]) -> list[RecordItem]:
    contents = [get_content(action) for action in actions]
    return [
        item
        for content in contents
        if isinstance(content, RecordsContent)
        for item in content.items
    ]

"""Handles "actually 150": it replaces the open card, or proposes changes to the saved records."""

from collections.abc import Iterable, Sequence

from django.db.models import Q

from gumleaf.actions.content import get_content
from gumleaf.actions.models import ActionKind, ActionState, PendingAction
from gumleaf.actions.schemas.records import RecordItem, RecordsContent
from gumleaf.actions.tools.sends.registry import SEND_TOOLS
from gumleaf.assistant.conversation import load_calls
from gumleaf.assistant.interpreter import Interpretation, ToolCall
from gumleaf.assistant.models import Message
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.writes.merging import (
    keep_edited_text,
    merge_into_open_card,
    merge_into_saved_records,
)
from gumleaf.assistant.writes.open_cards import cancel_actions, is_open
from gumleaf.assistant.writes.proposals import (
    WriteContext,
    build_draft,
    build_sends,
    propose_input,
    propose_records,
)
from gumleaf.assistant.writes.saved_records import list_records
from gumleaf.common.schemas import Note, NoteTone

_KINDS_BY_SEND_TOOL = {tool.name: kind for kind, tool in SEND_TOOLS.items()}

# The actions of a request and of each correction of it, newest first.
Versions = dict[Message, list[PendingAction]]

ALREADY_SENT_NOTE = Note(
    code="already_sent",
    tone=NoteTone.WARNING,
    title="The first one has already gone.",
    text="Confirming this card sends a second.",
)
POSSIBLY_SENT_NOTE = Note(
    code="possibly_sent",
    tone=NoteTone.WARNING,
    title="The first one may have gone.",
    text="Confirming this card could send a second.",
)


def propose_correction(
    corrected_reply: Message, interpretation: Interpretation, context: WriteContext
) -> Reply:
    """Call it in a transaction: the row lock keeps the old card from being confirmed meanwhile."""
    kinds = {
        _get_action_kind(call) for call in interpretation.calls + interpretation.replaced_calls
    }
    versions = _lock_versions(corrected_reply, kinds)
    earlier_calls = load_calls(corrected_reply)
    calls = merge_calls(earlier_calls, interpretation)

    reply = _correct_records(versions, calls, context) if ActionKind.RECORDS in kinds else Reply()
    actions = [action for actions in versions.values() for action in actions]
    before, after = (
        [call for call in version if _get_action_kind(call) in kinds]
        for version in (earlier_calls, calls)
    )
    reply.extend(_correct_sends(actions, before, after, context))
    reply.extend(cancel_actions(context.scope.user, list(filter(is_open, actions))))
    if not (reply.proposed_actions or reply.lines):
        reply.lines.append("That's already what's saved.")
    return reply


def merge_calls(earlier: Sequence[ToolCall], correction: Interpretation) -> tuple[ToolCall, ...]:
    """Return the earlier request's calls with the corrected ones in their original position."""
    index = next(index for index, call in enumerate(earlier) if call in correction.replaced_calls)
    later_calls = [call for call in earlier[index:] if call not in correction.replaced_calls]
    return (*earlier[:index], *correction.calls, *later_calls)


def _get_action_kind(call: ToolCall) -> ActionKind:
    return _KINDS_BY_SEND_TOOL.get(call.tool, ActionKind.RECORDS)


def _lock_versions(reply: Message | None, kinds: set[ActionKind]) -> Versions:
    actions = PendingAction.objects.select_for_update(no_key=True).filter(kind__in=kinds)
    versions = {}
    while reply:
        versions[reply] = list(actions.filter(id__in=reply.action_ids))
        reply = reply.corrected_reply
    return versions


def _correct_records(versions: Versions, calls: Sequence[ToolCall], context: WriteContext) -> Reply:
    cards = {
        reply: action
        for reply, actions in versions.items()
        for action in actions
        if action.kind == ActionKind.RECORDS
    }
    saved_cards = {reply: card for reply, card in cards.items() if card.state == ActionState.DONE}
    if saved_cards:
        return _correct_saved_records(saved_cards, calls, context)

    before = build_draft(load_calls(next(iter(versions))), context)
    after = build_draft(calls, context)
    card_items = _list_card_items(filter(is_open, cards.values()))
    items = merge_into_open_card(card_items, before.items, after.items)
    after.reply.extend(propose_records(items, context.membership))
    return after.reply


def _correct_saved_records(
    saved_cards: dict[Message, PendingAction], calls: Sequence[ToolCall], context: WriteContext
) -> Reply:
    saved_calls = load_calls(next(iter(saved_cards)))
    context.rooms.pin_children(saved_calls, _list_card_items(saved_cards.values()))
    before = build_draft(saved_calls, context)
    after = build_draft(calls, context)
    # A correction that names an unknown child must not read as "remove the saved record".
    if not after.reply.lines:
        record_ids = [record_id for card in saved_cards.values() for record_id in card.record_ids]
        records = list_records(Q(id__in=record_ids))
        centre = context.membership.centre
        items = merge_into_saved_records(centre, records, before.items, after.items)
        after.reply.extend(propose_records(items, context.membership))
    return after.reply


def _correct_sends(
    actions: Sequence[PendingAction],
    earlier_calls: Sequence[ToolCall],
    calls: Sequence[ToolCall],
    context: WriteContext,
) -> Reply:
    reply = Reply()
    before = build_sends(earlier_calls, context, Reply())
    after = build_sends(calls, context, reply)
    send_actions = [action for action in actions if action.kind != ActionKind.RECORDS]
    if send_actions and len(before) == len(after) == 1:
        after = [keep_edited_text(get_content(send_actions[0]), before[0], after[0])]
    for send in after:
        reply.extend(propose_input(send, context.membership))
    if after and any(action.state == ActionState.DONE for action in send_actions):
        reply.notes.append(ALREADY_SENT_NOTE)
    elif after and any(action.confirmed_at for action in send_actions):
        reply.notes.append(POSSIBLY_SENT_NOTE)
    return reply


def _list_card_items(actions: Iterable[PendingAction]) -> list[RecordItem]:
    contents = [get_content(action) for action in actions]
    return [
        item
        for content in contents
        if isinstance(content, RecordsContent)
        for item in content.items
    ]

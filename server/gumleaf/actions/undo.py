"""Decides whether a saved card can be undone, and builds the records that undo it."""

from django.utils import timezone

from gumleaf.actions.models import PendingAction
from gumleaf.actions.schemas.action import ActionContent
from gumleaf.actions.schemas.arguments import CorrectionArguments
from gumleaf.actions.schemas.records import RecordInput, RecordItem, RecordsContent, RecordsInput

_IRREVERSIBLE_TOOLS = {"record_emergency_roll", "void_record"}


def can_undo_action(action: PendingAction, content: ActionContent) -> bool:
    """A card of new records can be undone, as can a card of updates, but not a mixed one."""
    if not action.record_ids or action.is_corrected or action.expires_at <= timezone.now():
        return False
    tools = {item.arguments.tool for item in _list_saved_items(content)}
    return tools == {"update_record"} or tools.isdisjoint({"update_record", *_IRREVERSIBLE_TOOLS})


def build_undo_input(action: PendingAction, content: ActionContent) -> RecordsInput:
    """Void the new records, or restore the updated ones. Later records go first."""
    if originals := [item.original for item in _list_saved_items(content) if item.original]:
        corrections = [
            CorrectionArguments(
                tool="update_record",
                record_id=record_id,
                time=original.occurred_at.astimezone(action.centre.tzinfo).time(),
                detail=original.detail,
                amount_ml=original.amount_ml,
                meal_portion=original.meal_portion,
                meal_type=original.meal_type,
            )
            for record_id, original in zip(action.record_ids, originals, strict=True)
        ]
    else:
        corrections = [
            CorrectionArguments(tool="void_record", record_id=record_id)
            for record_id in action.record_ids
        ]
    return RecordsInput(items=[RecordInput(arguments=row) for row in reversed(corrections)])


def _list_saved_items(content: ActionContent) -> list[RecordItem]:
    items = content.items if isinstance(content, RecordsContent) else []
    return [item for item in items if item.is_selected]

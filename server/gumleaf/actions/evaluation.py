"""Runs a card's records through the real services, to validate them or to save them."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from django.db import transaction

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.normalization import normalize_arguments
from gumleaf.actions.ratio_warnings import build_ratio_warnings, get_ratio_report
from gumleaf.actions.schemas.arguments import CareArguments, CorrectionArguments
from gumleaf.actions.schemas.records import RecordInput, RecordItem, RecordsContent, SkipReason
from gumleaf.actions.tools.care import CARE_TOOLS
from gumleaf.actions.tools.child_notes import build_missing_health_data_notes
from gumleaf.actions.tools.context import RecordContext
from gumleaf.actions.tools.items import collect_field_error, resolve_instant
from gumleaf.actions.tools.registry import apply_record_tool
from gumleaf.centres.clock import get_local_now, validate_not_future
from gumleaf.centres.services import lock_centre
from gumleaf.common.errors import RuleViolationError
from gumleaf.common.models import Record

# The error and note codes for which a whole-room item starts unticked.
SKIP_REASONS = {
    "asleep": SkipReason(code="asleep", label="Asleep"),
    "already_asleep": SkipReason(code="asleep", label="Asleep"),
    "not_asleep": SkipReason(code="awake", label="Awake"),
    "not_signed_in": SkipReason(code="not_present", label="Not here"),
    "not_present": SkipReason(code="not_present", label="Not here then"),
    "already_signed_in": SkipReason(code="signed_in", label="Signed in"),
    "already_attended": SkipReason(code="signed_out", label="Signed out"),
    "already_signed_out": SkipReason(code="signed_out", label="Signed out"),
    "already_in_room": SkipReason(code="in_room", label="Already there"),
    "already_absent": SkipReason(code="absent", label="Absent"),
    "not_booked": SkipReason(code="not_booked", label="Not booked"),
}


@dataclass(frozen=True)
class RecordsResult:
    content: RecordsContent
    # The rows that the selected items created or voided, in order.
    records: list[Record]


def preview_records(membership: CentreMembership, inputs: Sequence[RecordInput]) -> RecordsContent:
    """Validate the records by saving them in a transaction that is rolled back."""
    with transaction.atomic():
        result = apply_records(membership, inputs)
        transaction.set_rollback(True)
    return result.content


def apply_records(membership: CentreMembership, inputs: Sequence[RecordInput]) -> RecordsResult:
    """Save each selected, valid record in order. The caller commits or rolls back."""
    if len({record.id for record in inputs}) != len(inputs):
        raise RuleViolationError("items", "duplicate_id", "Each item must have a different id.")
    centre = membership.centre
    local_now = get_local_now(centre)
    inputs = [
        replace(record, arguments=normalize_arguments(record.arguments, local_now))
        for record in inputs
    ]
    lock_centre(centre)
    context = RecordContext(membership, inputs)
    care_tools = [
        CARE_TOOLS[record.arguments.tool]
        for record in inputs
        if isinstance(record.arguments, CareArguments)
    ]
    ratios_before = None if context.is_care_only else get_ratio_report(centre)

    content = RecordsContent(items=[], notes=[], is_care_only=context.is_care_only)
    result = RecordsResult(content, records=[])
    for record_input in inputs:
        item, records = _apply_item(context, record_input)
        result.content.items.append(item)
        result.records.extend(records)

    if ratios_before and result.records:
        result.content.notes.extend(build_ratio_warnings(ratios_before, get_ratio_report(centre)))
    if any(tool.shows_health_alerts for tool in care_tools):
        result.content.notes.extend(build_missing_health_data_notes(centre))
    return result


def _apply_item(
    context: RecordContext, record_input: RecordInput
) -> tuple[RecordItem, list[Record]]:
    """Apply one item in a savepoint, which is kept only if the item is selected and valid.

    An unselected item is still validated, so that the app can tick it without a request.
    """
    item = _create_item(record_input)
    # Checked first, so that a card that asks for a child also shows an invalid time.
    with collect_field_error(item):
        _resolve_item_time(context, item)

    records: list[Record] = []
    with transaction.atomic():
        with collect_field_error(item):
            records = apply_record_tool(context, item)
        item.skip_reason = _find_skip_reason(item)
        if record_input.is_selected is None:
            # A headcount means nothing unless the user ticks each child that they can see.
            item.is_selected = not item.skip_reason and item.arguments.tool != "record_headcount"
        if item.field_errors or not item.is_selected:
            transaction.set_rollback(True)
            records = []
    return item, records


def _resolve_item_time(context: RecordContext, item: RecordItem) -> None:
    if isinstance(item.arguments, CorrectionArguments):
        return
    item.occurred_at = resolve_instant(context, item.arguments)
    if item.arguments.tool != "mark_child_absent":
        validate_not_future(context.centre, item.occurred_at)


def _find_skip_reason(item: RecordItem) -> SkipReason | None:
    if not item.is_whole_room:
        return None
    codes = [error.code for error in item.field_errors] + [note.code for note in item.notes]
    return next((SKIP_REASONS[code] for code in codes if code in SKIP_REASONS), None)


def _create_item(record_input: RecordInput) -> RecordItem:
    return RecordItem(
        id=record_input.id,
        arguments=record_input.arguments,
        is_selected=bool(record_input.is_selected),
        is_whole_room=record_input.is_whole_room,
        candidate_ids=record_input.candidate_ids,
        candidates=[],
        subject=None,
        occurred_at=None,
        destination_room_name=None,
        skip_reason=None,
        collectors=[],
        original=None,
        field_errors=[],
        notes=[],
    )

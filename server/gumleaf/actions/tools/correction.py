from dataclasses import dataclass, replace
from typing import TypeVar

from gumleaf.actions.schemas.arguments import CorrectionArguments
from gumleaf.actions.schemas.records import RecordItem
from gumleaf.actions.tools.care import CARE_TOOLS
from gumleaf.actions.tools.context import RecordContext
from gumleaf.actions.tools.definition import ToolDefinition, ToolGroup
from gumleaf.actions.tools.items import describe_staff_member
from gumleaf.attendance.services import void_attendance_event
from gumleaf.care.models import CareEvent
from gumleaf.care.services import validate_no_orphaned_care, void_care_event
from gumleaf.centres.clock import combine_local_time
from gumleaf.common.errors import AccessDeniedError, RuleViolationError
from gumleaf.common.models import Record
from gumleaf.reports.floor.schemas import TimelineEntry
from gumleaf.reports.floor.timeline import can_correct_record, describe_record
from gumleaf.staffing.models import StaffEvent
from gumleaf.staffing.services import void_staff_event

RecordT = TypeVar("RecordT", bound=Record)

CARE_VALUE_NAMES = ("detail", "amount_ml", "meal_portion", "meal_type")


@dataclass(frozen=True, kw_only=True)
class CorrectionTool(ToolDefinition):
    """Voids a record and, for update_record, saves its replacement."""

    group: ToolGroup = ToolGroup.CARE

    def apply(
        self, context: RecordContext, item: RecordItem, arguments: CorrectionArguments
    ) -> list[Record]:
        original = context.pop_record(arguments.record_id)
        if not can_correct_record(context.membership, original):
            raise AccessDeniedError
        item.original = describe_record(context.membership, original)
        item.arguments = arguments = _fill_from_original(context, arguments, item.original)
        item.subject = (
            describe_staff_member(original.user)
            if isinstance(original, StaffEvent)
            else context.describe_child(original.child)
        )
        item.occurred_at = original.occurred_at
        if original.voided_at:
            raise RuleViolationError(
                "record_id", "already_voided", "That record has already been removed or corrected."
            )

        replacement: Record | None
        if isinstance(original, StaffEvent):
            replacement = _build_replacement(context, item, arguments, original)
            void_staff_event(original, context.user, replacement)
        else:
            day = context.pop_care_day(original.child, original.date)
            if isinstance(original, CareEvent):
                replacement = _build_replacement(context, item, arguments, original)
                void_care_event(original, context.user, replacement, day)
            else:
                replacement = _build_replacement(context, item, arguments, original)
                attendance_day = context.pop_attendance_day(original.child, original.date)
                void_attendance_event(original, context.user, replacement, attendance_day)
                validate_no_orphaned_care(original.child, day, attendance_day)
        # The outbox would otherwise load this user again for each record.
        original.voided_by = context.user
        return [original, replacement] if replacement else [original]


def _fill_from_original(
    context: RecordContext, arguments: CorrectionArguments, original: TimelineEntry
) -> CorrectionArguments:
    """Return the full corrected values, without those that the record's type does not have."""
    argument_names = next(
        (tool.argument_names for tool in CARE_TOOLS.values() if tool.event_type == original.type),
        (),
    )
    values = {
        name: getattr(original if getattr(arguments, name) is None else arguments, name)
        for name in CARE_VALUE_NAMES
        if name in argument_names
    }
    local_time = original.occurred_at.astimezone(context.centre.tzinfo)
    empty_arguments = CorrectionArguments(
        tool=arguments.tool,
        record_id=arguments.record_id,
        date=local_time.date(),
        time=arguments.time or local_time.time(),
    )
    return replace(empty_arguments, **values)


def _build_replacement(
    context: RecordContext, item: RecordItem, arguments: CorrectionArguments, original: RecordT
) -> RecordT | None:
    if arguments.tool == "void_record" or arguments.time is None:
        return None
    item.occurred_at = combine_local_time(context.centre, original.date, arguments.time)
    values = {name: getattr(arguments, name) for name in CARE_VALUE_NAMES}
    changes = {
        name: value
        for name, value in {**values, "occurred_at": item.occurred_at}.items()
        if value is not None and value != getattr(original, name)
    }
    if not changes:
        raise RuleViolationError("record_id", "unchanged", "Tap Edit to say what should change.")
    replacement = original.copy_for_correction(context.user.id)
    for name, value in changes.items():
        setattr(replacement, name, value)
    return replacement


CORRECTION_TOOLS = {
    tool.name: tool
    for tool in (
        CorrectionTool(
            name="void_record",
            title="Undo",
            description="Remove a record that was saved by mistake.",
            examples=("Undo that",),
            argument_names=("record_id",),
        ),
        CorrectionTool(
            name="update_record",
            title="Correct",
            description="Change the time or value of a saved record.",
            # It needs an earlier record, so no example works alone.
            examples=(),
            argument_names=("record_id", "time", *CARE_VALUE_NAMES),
        ),
    )
}

"""Finds the saved records that "remove Ava's bottle" or "actually 150" refers to."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.arguments import CorrectionArguments
from gumleaf.actions.schemas.records import RecordInput
from gumleaf.actions.tools.attendance import ATTENDANCE_TOOLS
from gumleaf.actions.tools.care import CARE_TOOLS
from gumleaf.actions.tools.correction import CARE_VALUE_NAMES
from gumleaf.actions.tools.definition import ToolDefinition
from gumleaf.actions.tools.registry import RECORD_TOOLS
from gumleaf.actions.tools.staff import STAFF_TOOLS
from gumleaf.assistant.cards import Suggestion
from gumleaf.assistant.interpreter import Reference, ToolCall
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.wording import format_day, format_not_found
from gumleaf.assistant.writes.items import RecordDraft, get_stated_values, select_field_values
from gumleaf.attendance.models import AttendanceEvent
from gumleaf.care.models import CareEvent
from gumleaf.centres.selectors import build_day_filter
from gumleaf.common.errors import AccessDeniedError
from gumleaf.common.text import join_names
from gumleaf.reports.floor.timeline import TimelineRecord, can_correct_record
from gumleaf.staffing.models import StaffEvent

_TOOLS_BY_RECORD_TYPE: dict[str, ToolDefinition] = {
    **{tool.event_type: tool for tool in ATTENDANCE_TOOLS.values()},
    **{tool.event_type: tool for tool in CARE_TOOLS.values()},
    **{tool.event_type: tool for tool in STAFF_TOOLS.values()},
}


def list_records(condition: Q, *, include_staff: bool = True) -> list[TimelineRecord]:
    """Return the unvoided records that match condition, oldest first."""
    records: list[TimelineRecord] = [
        *AttendanceEvent.objects.filter(condition),
        *CareEvent.objects.filter(condition),
        *(StaffEvent.objects.filter(condition) if include_staff else []),
    ]
    return sorted(records, key=lambda record: (record.occurred_at, record.created_at))


def get_record_tool(record: TimelineRecord) -> ToolDefinition:
    return _TOOLS_BY_RECORD_TYPE[record.type]


def get_record_subject_id(record: TimelineRecord) -> UUID:
    return record.user_id if isinstance(record, StaffEvent) else record.child_id


def build_saved_record_draft(
    call: ToolCall, request_text: str, scope: ChatScope, membership: CentreMembership
) -> RecordDraft:
    """Apply a void_record or update_record call to each named child's latest matching record.

    With no child named, it applies to the latest matching record that the user entered.
    """
    records = list_matching_records(call, membership)
    record_tool = RECORD_TOOLS.get(call.record_tool or "")
    kind = f"{record_tool.title.lower()} " if record_tool else ""
    day = format_day(membership.centre, call.date)

    draft = RecordDraft()
    if not call.children:
        if records:
            draft.items.append(_build_item(call, records[-1]))
        else:
            draft.reply.lines.append(f"I can't find a saved {kind}record of yours {day}.")
    for child in call.children:
        latest_records = _get_latest_by_child(records, child)
        if not child.candidate_ids:
            draft.reply.lines.append(format_not_found("child", child))
        elif not latest_records:
            name = scope.list_children(child)[0].first_name
            draft.reply.lines.append(f"I can't find a saved {kind}record for {name} {day}.")
        elif len(latest_records) > 1:
            draft.reply.extend(_ask_for_child(call, request_text, child, scope))
        elif not can_correct_record(membership, *latest_records.values()):
            draft.reply.lines += [AccessDeniedError().message, "Ask a room leader to change it."]
        else:
            draft.items.append(_build_item(call, *latest_records.values()))
    return draft


def list_matching_records(call: ToolCall, membership: CentreMembership) -> list[TimelineRecord]:
    """Return the records that a void_record or update_record call can mean, in entry order."""
    day_filter = build_day_filter([membership.centre], call.date)
    if call.children:
        child_ids = [child_id for child in call.children for child_id in child.candidate_ids]
        records = list_records(day_filter & Q(child__in=child_ids), include_staff=False)
    else:
        records = list_records(day_filter & Q(recorded_by=membership.user_id))
    matches = [record for record in records if _matches_call(record, call)]
    return sorted(matches, key=lambda record: record.created_at)


def _ask_for_child(call: ToolCall, request_text: str, child: Reference, scope: ChatScope) -> Reply:
    """Each suggestion repeats the request with one candidate's full name."""
    names = [candidate.full_name for candidate in scope.list_children(child)]
    return Reply(
        lines=[f"Is that {join_names(names, 'or')}?"],
        suggestions=[
            Suggestion(
                label=name, text=request_text.replace(child.spoken_name, name), tool=call.tool
            )
            for name in names
        ],
    )


def _matches_call(record: TimelineRecord, call: ToolCall) -> bool:
    """Whether the record is of the stated kind and has each value that the call changes."""
    tool = get_record_tool(record)
    stated_names = [name for name in CARE_VALUE_NAMES if getattr(call, name) is not None]
    return call.record_tool in (None, tool.name) and set(stated_names) <= set(tool.argument_names)


def _get_latest_by_child(
    records: Sequence[TimelineRecord], child: Reference
) -> dict[UUID, TimelineRecord]:
    return {
        get_record_subject_id(record): record
        for record in records
        if str(get_record_subject_id(record)) in child.candidate_ids
    }


def _build_item(call: ToolCall, record: TimelineRecord) -> RecordInput:
    values = select_field_values(CorrectionArguments, get_stated_values(call))
    return RecordInput(arguments=CorrectionArguments(record_id=record.id, **values))

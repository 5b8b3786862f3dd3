"""Turns record tool calls into the items of one action card."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, fields, replace
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

from gumleaf.actions.schemas.arguments import (
    AttendanceArguments,
    CareArguments,
    RecordArguments,
    StaffArguments,
)
from gumleaf.actions.schemas.records import RecordInput
from gumleaf.assistant.interpreter import Reference, Tool, ToolCall
from gumleaf.assistant.interpreter.tools import ATTENDANCE_TOOLS, STAFF_TOOLS
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.wording import format_not_found
from gumleaf.assistant.writes.collectors import get_collector_values
from gumleaf.assistant.writes.rooms import RoomTargets, build_exclusion_notes
from gumleaf.care.models import CareDetail, MealPortion, MealType


@dataclass(frozen=True)
class RecordDraft:
    items: list[RecordInput] = field(default_factory=list)
    # Explains each part of the request that gave no item.
    reply: Reply = field(default_factory=Reply)


def build_record_draft(calls: Sequence[ToolCall], rooms: RoomTargets) -> RecordDraft:
    reply = Reply()
    items: list[RecordInput] = []
    for call in calls:
        if call.tool in STAFF_TOOLS:
            staff = [call.staff] if call.staff else []
            items += _build_named_items(call, staff, "staff member", reply)
        elif call.room and not call.children:
            items += _build_room_items(call, call.room, rooms, reply)
        else:
            items += _build_named_items(call, call.children, "child", reply)
    return RecordDraft(list(_assign_stable_ids(_merge_room_exceptions(items))), reply)


def get_stated_values(call: ToolCall) -> dict[str, Any]:
    """Return the call's values under the names that record arguments use."""
    destination_id = call.destination_room.id if call.destination_room else None
    return {
        "tool": call.tool.value,
        "date": call.date,
        "time": call.time,
        "detail": CareDetail(call.detail) if call.detail else None,
        "meal_portion": MealPortion(call.meal_portion) if call.meal_portion else None,
        "meal_type": MealType(call.meal_type) if call.meal_type else None,
        "amount_ml": call.amount_ml,
        "amount_oz": call.amount_oz,
        "destination_room_id": UUID(destination_id) if destination_id else None,
        "is_non_contact": call.non_contact,
    }


def select_field_values(schema: type[RecordArguments], values: dict[str, Any]) -> dict[str, Any]:
    return {field.name: values[field.name] for field in fields(schema) if field.name in values}


def get_subject_id(arguments: RecordArguments) -> UUID | None:
    if isinstance(arguments, AttendanceArguments | CareArguments):
        return arguments.child_id
    return arguments.staff_id if isinstance(arguments, StaffArguments) else None


def _build_named_items(
    call: ToolCall, subjects: Sequence[Reference], noun: str, reply: Reply
) -> Iterator[RecordInput]:
    if not subjects:
        yield RecordInput(arguments=_build_arguments(call, None))
    for subject in subjects:
        candidate_ids = [UUID(candidate_id) for candidate_id in subject.candidate_ids]
        if not candidate_ids:
            reply.extend(Reply(lines=[format_not_found(noun, subject)]))
        elif len(candidate_ids) == 1:
            yield RecordInput(arguments=_build_arguments(call, candidate_ids[0]))
        else:
            yield RecordInput(arguments=_build_arguments(call, None), candidate_ids=candidate_ids)


def _build_room_items(
    call: ToolCall, room: Reference, rooms: RoomTargets, reply: Reply
) -> Iterator[RecordInput]:
    child_ids = rooms.list_child_ids(call, room, reply)
    if child_ids:
        reply.extend(Reply(notes=build_exclusion_notes(call.excluded_children, child_ids)))
    excluded_ids = {key for child in call.excluded_children for key in child.candidate_ids}
    for child_id in child_ids:
        yield RecordInput(
            arguments=_build_arguments(call, child_id),
            is_whole_room=True,
            is_selected=False if str(child_id) in excluded_ids else None,
        )


def _build_arguments(call: ToolCall, subject_id: UUID | None) -> RecordArguments:
    values = get_stated_values(call)
    if call.tool in STAFF_TOOLS:
        return StaffArguments(staff_id=subject_id, **select_field_values(StaffArguments, values))
    if call.tool == Tool.SIGN_OUT_CHILD:
        values |= get_collector_values(call, subject_id)
    schema = AttendanceArguments if call.tool in ATTENDANCE_TOOLS else CareArguments
    return schema(child_id=subject_id, **select_field_values(schema, values))


def _merge_room_exceptions(items: Sequence[RecordInput]) -> list[RecordInput]:
    """For "everyone wet, Noah soiled", put Noah's own item in place of his row in the round."""

    def get_key(item: RecordInput) -> tuple[str, UUID | None]:
        return item.arguments.tool, get_subject_id(item.arguments)

    merged = list(items)
    for row in (item for item in items if item.is_whole_room):
        exceptions = [
            item
            for item in merged
            if not item.is_whole_room
            and get_key(item) == get_key(row)
            and item.arguments.time == row.arguments.time
        ]
        if exceptions:
            merged.remove(exceptions[0])
            merged[merged.index(row)] = replace(exceptions[0], is_whole_room=True, is_selected=True)
    return merged


def _assign_stable_ids(items: Sequence[RecordInput]) -> Iterator[RecordInput]:
    """Derive each id from the item's tool and subject, so that a correction can find the item."""
    occurrence_counts = Counter[str]()
    for item in items:
        key = f"{item.arguments.tool} {get_subject_id(item.arguments)} {item.candidate_ids}"
        occurrence_counts[key] += 1
        yield replace(item, id=uuid5(NAMESPACE_OID, f"{key} {occurrence_counts[key]}"))

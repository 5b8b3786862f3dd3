"""Resolves conflicts between the calls of one request, and applies the defaults."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import takewhile

from gumleaf.assistant.interpreter.arguments.inheritance import has_target, has_value
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.arguments.targets import (
    deduplicate_references,
    find_children,
    find_excluded_children,
    get_user_room,
)
from gumleaf.assistant.interpreter.calls import DialogueAct, Reference, ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    describe_same_event,
    find_period_tools,
)
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import Kind, has_concept
from gumleaf.assistant.interpreter.tools import (
    ATTENDANCE_TOOLS,
    CHILD_RECORD_TOOLS,
    STAFF_TOOLS,
    Tool,
)

SLEEP_TOOLS = (Tool.RECORD_REST, Tool.RECORD_SLEEP_CHECK)
REASON_TOOLS = ATTENDANCE_TOOLS | {Tool.START_SLEEP, Tool.END_SLEEP}
ROOM_DEFAULT_TOOLS = (Tool.RECORD_HEADCOUNT, Tool.RECORD_SLEEP_CHECK)


def list_exceptions(room_call: ToolCall, entry: ClauseCalls) -> list[Reference]:
    """Return the children that `entry` sets apart from a whole-room record."""
    clause, calls = entry
    if not calls:
        is_contrary = clause.act in (DialogueAct.NEGATION, DialogueAct.INTENTION) or has_concept(
            clause.tokens, "unchanged", "portion_none", "not_yet"
        )
        children = find_children(clause.tokens) if is_contrary else ()
        return [*children, *find_excluded_children(clause.tokens)]
    if clause.is_elliptical and all(call.room == room_call.room for call in calls):
        return list(find_excluded_children(clause.tokens))  # "..., leave Niamh out of it."
    contrary_tools = (*(find_period_tools(room_call.tool) or ()), Tool.MARK_CHILD_ABSENT)
    return [
        child
        for call in calls
        if describe_same_event(call.tool, room_call.tool)
        or (call.tool in contrary_tools and not is_dated_event(call, clause))
        for child in call.children
    ]


def is_dated_event(call: ToolCall, clause: Clause) -> bool:
    return bool(call.time or call.date) or has_concept(clause.tokens, "now")


def apply_mentioned_room(
    call: ToolCall, clause: Clause, entries: Sequence[ClauseCalls]
) -> ToolCall:
    """In "Emus lunch: Bo some, the others all", the others are the Emus and not the user's room."""
    is_implied = (
        call.room and not call.room.spoken_name and not has_concept(clause.tokens, "my_room")
    )
    refers_back = has_concept(clause.tokens, "others", "same_group") or any(
        token.text == "them" for token in clause.tokens
    )
    if not (is_implied and refers_back):
        return call
    earlier = takewhile(lambda entry: entry.clause is not clause, entries)
    rooms = [
        token.reference
        for entry in earlier
        if not any(each.destination_room for each in entry.calls)
        for token in entry.clause.tokens
        if Kind.ROOM in (token.kind, token.ignored_kind)
    ]
    return replace(call, room=rooms[-1]) if rooms else call


def add_exceptions(call: ToolCall, clause: Clause, entries: Sequence[ClauseCalls]) -> ToolCall:
    if call.room is None or call.tool not in CHILD_RECORD_TOOLS:
        return call
    exceptions = [child for entry in entries for child in list_exceptions(call, entry)]
    if has_concept(clause.tokens, "others"):  # "Bo's gone home, everyone else ate it all."
        earlier = takewhile(lambda entry: entry.clause is not clause, entries)
        exceptions += [child for entry in earlier for child in find_children(entry.clause.tokens)]
    excluded = deduplicate_references([*call.excluded_children, *exceptions])
    return replace(call, excluded_children=excluded)


def is_reason_for_exception(call: ToolCall, all_calls: Sequence[ToolCall]) -> bool:
    """Recognise the end of "sunscreen on everyone except Leo, he's asleep"."""
    earlier_calls = all_calls[: all_calls.index(call)]
    return call.tool in REASON_TOOLS and any(
        other.tool not in SLEEP_TOOLS and set(call.children) & set(other.excluded_children)
        for other in earlier_calls
    )


def is_explanation(call: ToolCall, clause: Clause, all_calls: Sequence[ToolCall]) -> bool:
    """Tell whether `call` only explains another, as in "Tom's back, so I'm off to lunch"."""
    if clause.is_instruction or clause.is_elliptical or call.time is not None:
        return False
    if call.staff and call.tool in STAFF_TOOLS:
        return any(other.tool in STAFF_TOOLS and not other.staff for other in all_calls)
    if call.tool not in CHILD_RECORD_TOOLS or has_value(call):
        return False
    if not has_target(call):
        return len(all_calls) > 1
    return is_reason_for_exception(call, all_calls) and not is_dated_event(call, clause)


def drop_detailed_children(call: ToolCall, all_calls: Sequence[ToolCall]) -> list[ToolCall]:
    """In "changed Max and Eli, Max was wet", the first clause adds nothing about Max."""
    if len(call.children) < 2 or has_value(call):
        return [call]
    detailed_ids = {
        child.candidate_ids
        for other in all_calls
        if other.tool is call.tool and len(other.children) < len(call.children)
        for child in other.children
    }
    children = tuple(child for child in call.children if child.candidate_ids not in detailed_ids)
    return [replace(call, children=children)] if children else []


def apply_defaults(call: ToolCall, context: RequestContext) -> ToolCall:
    is_whole_room = call.tool in ROOM_DEFAULT_TOOLS or call.excluded_children
    if is_whole_room and not has_target(call):
        return replace(call, room=get_user_room(context))
    return replace(call, excluded_children=()) if call.children else call


def reconcile_calls(entries: Sequence[ClauseCalls], context: RequestContext) -> list[ClauseCalls]:
    entries = [
        ClauseCalls(
            clause,
            [
                apply_mentioned_room(apply_defaults(call, context), clause, entries)
                for call in calls
            ],
        )
        for clause, calls in entries
    ]
    entries = [
        ClauseCalls(clause, [add_exceptions(call, clause, entries) for call in calls])
        for clause, calls in entries
    ]
    all_calls = [call for entry in entries for call in entry.calls]
    return [
        ClauseCalls(
            clause,
            [
                kept
                for call in calls
                if not is_explanation(call, clause, all_calls)
                for kept in drop_detailed_children(call, all_calls)
            ],
        )
        for clause, calls in entries
    ]

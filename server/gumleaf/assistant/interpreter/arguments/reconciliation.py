"""Resolves conflicts between the calls of one request, and applies the defaults."""

from collections.abc import Sequence
from dataclasses import replace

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
from gumleaf.assistant.interpreter.tokens import has_concept
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, STAFF_TOOLS, Tool

ROOM_DEFAULT_TOOLS = (Tool.RECORD_HEADCOUNT, Tool.RECORD_SLEEP_CHECK)
ALTERNATIVE_TOOLS = ((Tool.RECORD_REST, Tool.START_SLEEP), (Tool.RECORD_MEAL, Tool.RECORD_MEAL))
"""A room's tool, and one that an excluded child gets as a record of their own."""


def list_exceptions(room_call: ToolCall, entry: ClauseCalls) -> list[Reference]:
    """Return the children that `entry` sets apart from a whole-room record."""
    clause, calls = entry
    if not calls:
        is_contrary = clause.act in (DialogueAct.NEGATION, DialogueAct.INTENTION) or has_concept(
            clause.tokens, "negator", "unchanged", "portion_none", "except", "not_yet"
        )
        children = find_children(clause.tokens) if is_contrary else ()
        return [*children, *find_excluded_children(clause.tokens)]
    contrary_tools = (*(find_period_tools(room_call.tool) or ()), Tool.MARK_CHILD_ABSENT)
    return [
        child
        for call in calls
        if describe_same_event(call.tool, room_call.tool)
        or (call.tool in contrary_tools and not is_dated_event(call, clause))
        for child in call.children
    ]


def is_dated_event(call: ToolCall, clause: Clause) -> bool:
    return call.time is not None or has_concept(clause.tokens, "now")


def add_exceptions(call: ToolCall, entries: Sequence[ClauseCalls]) -> ToolCall:
    if call.room is None or call.tool not in CHILD_RECORD_TOOLS:
        return call
    exceptions = [child for entry in entries for child in list_exceptions(call, entry)]
    excluded = deduplicate_references([*call.excluded_children, *exceptions])
    return replace(call, excluded_children=excluded)


def is_explanation(call: ToolCall, clause: Clause, all_calls: Sequence[ToolCall]) -> bool:
    """Tell whether `call` only explains another: "except Leo, he's asleep", "Tom's back so"."""
    if clause.is_instruction or call.time is not None:
        return False
    if call.staff:
        return any(other.tool in STAFF_TOOLS and not other.staff for other in all_calls)
    if call.tool not in CHILD_RECORD_TOOLS or has_value(call) or call.tool is Tool.RECORD_REST:
        return False
    if not has_target(call):
        return len(all_calls) > 1 and call.tool not in ROOM_DEFAULT_TOOLS
    excluded_ids = {
        child.candidate_ids
        for other in all_calls
        if other.room and (other.tool, call.tool) not in ALTERNATIVE_TOOLS
        for child in other.excluded_children
    }
    is_excluded = any(child.candidate_ids in excluded_ids for child in call.children)
    return is_excluded and not is_dated_event(call, clause)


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
        ClauseCalls(clause, [apply_defaults(call, context) for call in calls])
        for clause, calls in entries
    ]
    entries = [
        ClauseCalls(clause, [add_exceptions(call, entries) for call in calls])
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

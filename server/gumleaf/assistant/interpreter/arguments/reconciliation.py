"""Resolves conflicts between the calls of one request, and applies the defaults."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import takewhile

from gumleaf.assistant.interpreter.arguments.explanations import is_dated_event, is_explanation
from gumleaf.assistant.interpreter.arguments.inheritance import has_target, has_value
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.arguments.targets import (
    deduplicate_references,
    find_children,
    find_excluded_children,
    get_user_room,
    has_implied_room,
)
from gumleaf.assistant.interpreter.calls import DialogueAct, Reference, ToolCall
from gumleaf.assistant.interpreter.classification.labels import UNSUPPORTED
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    describe_same_event,
    find_period_tools,
)
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import Kind, has_concept
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    Tool,
)

ROOM_DEFAULT_TOOLS = (Tool.RECORD_HEADCOUNT, Tool.RECORD_SLEEP_CHECK)


def list_exceptions(room_call: ToolCall, entry: ClauseCalls) -> list[Reference]:
    """Return the children that `entry` sets apart from a whole-room record."""
    clause, calls = entry
    if not calls:
        is_contrary = clause.act in (DialogueAct.NEGATION, DialogueAct.INTENTION) or has_concept(
            clause.tokens, "unchanged", "portion_none", "not_yet"
        )
        # A child in words that were not understood may be an exception too.
        is_set_apart = is_contrary or (clause.label == UNSUPPORTED and clause.is_elliptical)
        children = find_children(clause.tokens) if is_set_apart else ()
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


def apply_mentioned_room(
    call: ToolCall, clause: Clause, entries: Sequence[ClauseCalls]
) -> ToolCall:
    """In "Emus lunch: Bo some, the others all", the others are the Emus and not the user's room."""
    refers_back = has_concept(clause.tokens, "others", "same_group") or any(
        token.text == "them" for token in clause.tokens
    )
    earlier = list(takewhile(lambda entry: entry.clause is not clause, entries))
    follows_round = not call.excluded_children and any(
        each.room and each.tool in CHILD_RECORD_TOOLS for entry in earlier for each in entry.calls
    )
    if not (has_implied_room(call, clause.tokens) and (refers_back or follows_round)):
        return call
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


def apply_defaults(call: ToolCall, clause: Clause, context: RequestContext) -> ToolCall:
    is_taken_back = any(token.ignored_kind is Kind.CHILD for token in clause.tokens)
    is_marked = has_concept(clause.tokens, "except", "leave_out", "negator", "correction")
    has_exception = call.excluded_children and is_marked and not is_taken_back
    is_whole_room = call.tool in ROOM_DEFAULT_TOOLS or has_exception
    if is_whole_room and not has_target(call):
        return replace(call, room=get_user_room(context))
    return call if call.room else replace(call, excluded_children=())


def reconcile_calls(entries: Sequence[ClauseCalls], context: RequestContext) -> list[ClauseCalls]:
    entries = [
        ClauseCalls(
            clause,
            [
                apply_mentioned_room(apply_defaults(call, clause, context), clause, entries)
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

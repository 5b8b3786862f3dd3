"""Builds the calls of each clause, sharing arguments between the clauses of one request."""

from collections.abc import Sequence
from dataclasses import replace
from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.moods import starts_question
from gumleaf.assistant.interpreter.arguments.antecedents import inherit_target
from gumleaf.assistant.interpreter.arguments.inheritance import (
    has_target,
    has_value,
    inherit_time,
    lacks_value,
    read_bare_ounces,
    repeat_call,
    share_scope,
)
from gumleaf.assistant.interpreter.arguments.read_calls import build_read_calls
from gumleaf.assistant.interpreter.arguments.targets import (
    collect_references,
    deduplicate_references,
    find_excluded_children,
)
from gumleaf.assistant.interpreter.arguments.timing import find_dates
from gumleaf.assistant.interpreter.arguments.write_calls import (
    UNTIMED_TOOLS,
    build_write_calls,
    set_target,
    set_values,
)
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import Kind, Token, has_concept, has_kind, select_kind
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, READ_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word


class ClauseCalls(NamedTuple):
    clause: Clause
    calls: list[ToolCall]


def build_tool_calls(clause: Clause, request_text: str, context: RequestContext) -> list[ToolCall]:
    """Return the calls of `clause` with only the arguments that it states."""
    if clause.tool is None:
        return []
    build_calls = build_read_calls if clause.tool in READ_TOOLS else build_write_calls
    return build_calls(clause.tokens, clause.tool, request_text, context)


def find_antecedent(earlier: Sequence[ClauseCalls], context: RequestContext) -> ToolCall | None:
    """Return the latest call with a target. A clause with no call still lends its child or room."""
    mention = ToolCall(Tool.GET_CHILD_STATUS)
    for clause, calls in reversed(earlier):
        if not calls and (excluded := find_excluded_children(clause.tokens)) and len(earlier) == 1:
            return replace(mention, excluded_children=excluded)
        if clause.children and not any(map(has_target, calls)):
            date = find_dates(clause.tokens, context.local_now.date(), is_past=True)[0]
            return set_target(replace(mention, date=date), clause.tokens, context)[0]
        if not calls and (rooms := collect_references(select_kind(clause.tokens, Kind.ROOM))):
            return replace(mention, destination_room=rooms[-1])
        for call in calls[-1:]:
            if (
                has_target(call)
                or call.excluded_children
                or call.destination_room
                or call.staff
                or call.centre
            ):
                return call
    return None


def inherit_occasion(
    call: ToolCall, clause: Clause, previous: ClauseCalls, context: RequestContext
) -> ToolCall:
    """Carry the day, the meal and a leading time over from the previous clause."""
    source, tokens = previous.calls[-1], clause.tokens
    if call.tool is Tool.RECORD_MEAL and not any(token.text == "now" for token in tokens):
        call = replace(call, meal_type=call.meal_type or source.meal_type)
    if {call.tool, source.tool} & {*READ_TOOLS, *UNTIMED_TOOLS} or has_concept(tokens, "now"):
        return call
    if not has_kind(tokens, Kind.DATE) and source.tool is not Tool.MARK_CHILD_ABSENT:
        call = replace(call, date=call.date or source.date)
    was_refused = source.meal_portion == "none" or source.amount_ml == 0
    if was_refused and lacks_value(call) and not has_word(tokens, "finite_verb"):
        refusal = Token("refused", concepts=frozenset({"portion_none"}))
        call = set_values(call, [refusal, *tokens], "")  # "Refused lunch and her bottle."
    call = inherit_time(call, source, clause, context.local_now)
    leading = select_kind(previous.clause.tokens, Kind.TIME, Kind.CHILD)
    is_heading = call.tool is source.tool and (not leading or leading[-1].kind is Kind.CHILD)
    is_exception = call.tool is source.tool and source.room and call.children
    return replace(call, time=call.time or source.time) if is_heading or is_exception else call


def is_bare_item(clause: Clause) -> bool:
    return clause.is_addition and not has_word(clause.tokens, "finite_verb")


def is_listed_read(clause: Clause) -> bool:
    """Tell whether `clause` is a further item of a list, with no verb or question of its own."""
    is_question = clause.is_question and starts_question(clause.tokens, len(clause.openers))
    is_bare = not (clause.is_instruction or is_question or clause.is_elliptical)
    return (clause.tool in READ_TOOLS or clause.tool is Tool.RECORD_HEADCOUNT) and is_bare


def select_repeated_calls(
    earlier: list[ToolCall], stated: ToolCall, clause: Clause
) -> list[ToolCall]:
    """After a period, one time repeats its end, or its start in "and again from 2"."""
    if not stated.time:
        return earlier
    same_tool = [call for call in earlier if call.tool is stated.tool]
    return same_tool[-1:] if same_tool and has_concept(clause.tokens, "another") else earlier[-1:]


def link_to_earlier(
    entry: ClauseCalls, earlier: Sequence[ClauseCalls], context: RequestContext
) -> list[ToolCall]:
    clause, calls = entry
    previous = next((each for each in reversed(earlier) if each.calls), None)
    antecedent = find_antecedent(earlier, context)
    if antecedent and antecedent.excluded_children:
        refers_back = has_concept(clause.tokens, "child_pronoun", "who", "both") or (
            not clause.openers and earlier[-1].clause.tokens[-1].is_excluded
        )
        is_about_room = has_concept(clause.tokens, "they") and (
            clause.is_addition or clause.tool in READ_TOOLS
        )
        if clause.tool is antecedent.tool or (refers_back and not is_about_room):
            antecedent = ToolCall(antecedent.tool, children=antecedent.excluded_children)
    if (
        antecedent
        and len(antecedent.children) == 1
        and has_concept(clause.tokens, "both", "same_group")
    ):
        children = (child for each in earlier for call in each.calls for child in call.children)
        antecedent = replace(antecedent, children=deduplicate_references(children))
    if antecedent:
        calls = [inherit_target(call, antecedent, clause) for call in calls]
    if previous is None:
        return calls
    calls = [read_bare_ounces(call, previous.calls[-1], clause) for call in calls]
    if is_listed_read(clause) and not has_kind(clause.tokens, Kind.DATE, Kind.CENTRE):
        return [share_scope(call, previous.calls[-1]) for call in calls]
    if clause.is_elliptical and len(calls) == 1:
        if len(previous.calls) == 1:
            calls = [inherit_occasion(calls[0], clause, previous, context)]
        sources = select_repeated_calls(previous.calls, calls[0], clause)
        return [repeat_call(source, calls[0], clause) for source in sources]
    return [inherit_occasion(call, clause, previous, context) for call in calls]


def link_to_next(entry: ClauseCalls, following: ClauseCalls) -> list[ToolCall]:
    """Share a trailing target or meal: "wet nappy and sunscreen for Ava"."""
    clause, calls = entry
    is_scoped = has_kind(clause.tokens, Kind.DATE, Kind.CENTRE, Kind.ROOM)
    is_scoped |= has_word(following.clause.openers, "topic_change")
    if following.calls and is_listed_read(following.clause) and not is_scoped:
        return [share_scope(call, following.calls[0]) for call in calls]
    if not following.calls or clause.tool not in CHILD_RECORD_TOOLS:
        return calls
    source = following.calls[0]
    if clause.tool is Tool.MOVE_CHILD:
        calls = [
            replace(c, destination_room=c.destination_room or source.destination_room)
            for c in calls
        ]
    is_unplaced = clause.tool is Tool.RECORD_NAPPY and not has_concept(
        clause.tokens, "nappy", "change"
    )
    is_shared = has_concept(following.clause.tokens, "both", "portion_all")
    if is_unplaced and source.tool is Tool.RECORD_TOILET and is_shared:
        calls = [replace(call, tool=source.tool) for call in calls]
    if source.tool is clause.tool:
        calls = [replace(call, meal_type=call.meal_type or source.meal_type) for call in calls]
    if source.tool is clause.tool and has_value(source) and source.children:
        # "Nappies are done" only heads the list that follows it.
        calls = [
            call for call in calls if call.children or call.excluded_children or has_value(call)
        ]
    is_same_list = clause.tokens[-1].kind is not Kind.PUNCTUATION and is_bare_item(following.clause)
    if source.room and not following.clause.has_target and is_same_list:
        # The exception in "everyone had a nappy change and sunscreen but not Bao" is from both.
        calls = [
            replace(call, excluded_children=call.excluded_children or source.excluded_children)
            for call in calls
        ]
    if source.tool not in CHILD_RECORD_TOOLS or clause.is_elliptical:
        return calls
    return [
        call if has_target(call) or call.excluded_children else inherit_target(call, source, clause)
        for call in calls
    ]


def link_clauses(
    clauses: Sequence[Clause], request_text: str, context: RequestContext
) -> list[ClauseCalls]:
    entries: list[ClauseCalls] = []
    for clause in clauses:
        entry = ClauseCalls(clause, build_tool_calls(clause, request_text, context))
        entries.append(entry._replace(calls=link_to_earlier(entry, entries, context)))
    for index in reversed(range(len(entries) - 1)):
        calls = link_to_next(entries[index], entries[index + 1])
        entries[index] = entries[index]._replace(calls=calls)
    return entries

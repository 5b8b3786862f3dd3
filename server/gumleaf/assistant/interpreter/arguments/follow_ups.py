"""Reads a request in the light of the earlier ones."""

from collections.abc import Sequence
from dataclasses import replace
from operator import attrgetter
from typing import NamedTuple

from gumleaf.assistant.interpreter.arguments import corrections
from gumleaf.assistant.interpreter.arguments.inheritance import (
    has_target,
    has_value,
    inherit_target,
    list_stated_fields,
    repeat_call,
)
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls, build_tool_calls
from gumleaf.assistant.interpreter.arguments.reconciliation import list_exceptions
from gumleaf.assistant.interpreter.calls import DialogueAct, HistoryEntry, ToolCall
from gumleaf.assistant.interpreter.clauses.clause import FOLLOW_UP, Clause
from gumleaf.assistant.interpreter.clauses.ellipsis import is_elliptical
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    describe_same_event,
    find_counterpart,
    find_period_tools,
)
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import has_concept
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, DRAFT_TOOLS, READ_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word

Calls = Sequence[ToolCall]


class FollowUp(NamedTuple):
    calls: Calls
    replaced_calls: Calls = ()
    split_calls: Calls = ()
    """The parts of `replaced_calls` that are for other children and stay as they were."""


def is_loosely_worded(clause: Clause) -> bool:
    """Recognise "hang on he had more, 130 total", which is no request or remark of its own."""
    if clause.has_target or clause.is_question:
        return False
    is_doubtful = clause.score < 0 and clause.act in (None, DialogueAct.SMALL_TALK)
    return is_doubtful or clause.label == FOLLOW_UP


def adopt_earlier_tool(
    clause: Clause, earlier: Calls, request_text: str, context: RequestContext
) -> Clause:
    """Give "actually 150" or "and Kangaroos?" the earlier tool whose arguments it states."""
    for call in reversed(earlier):
        adopted = replace(clause, label=call.tool, score=0.0, is_elliptical=True)
        if call.tool in DRAFT_TOOLS and has_concept(clause.tokens, "append", "witness"):
            return replace(adopted, is_elliptical=False)
        staff_tool = find_counterpart(call.tool, is_for_child=False)
        if clause.first_word.text == "me" and staff_tool is not call.tool:
            return replace(clause, label=staff_tool, score=0.0)
        for opposite in set(find_period_tools(call.tool) or ()) - {call.tool}:
            if is_elliptical(clause, opposite) and not is_elliptical(clause, call.tool):
                return replace(clause, label=opposite, score=0.0)
        stated_calls = build_tool_calls(adopted, request_text, context)
        is_answer = is_loosely_worded(clause) and any(map(has_value, stated_calls))
        if call.tool is Tool.SEARCH_HELP or not (is_answer or is_elliptical(clause, call.tool)):
            continue
        if any(set(list_stated_fields(stated)) - {"text"} for stated in stated_calls):
            has_bottle = any(other.tool is Tool.RECORD_BOTTLE for other in earlier)
            bottle = replace(adopted, label=Tool.RECORD_BOTTLE)
            has_amount = build_tool_calls(bottle, request_text, context)[0].amount_ml
            return bottle if has_bottle and has_amount else adopted
        if call.tool in READ_TOOLS and clause.children:
            return replace(clause, label=Tool.GET_CHILD_STATUS)
    return clause


def is_marked_as_correction(clause: Clause) -> bool:
    """A "no" marks one only at the start, and not in "wet nappy for Leo, no poo"."""
    cue_tokens = clause.tokens if clause.is_elliptical else clause.tokens[: len(clause.openers) + 2]
    return (
        any("correction" in token.concepts and token.text != "not" for token in cue_tokens)
        or has_concept(clause.tokens, "edit", "meant", "mistake")
        or any(token.is_excluded and token.text == "not" for token in clause.tokens)
        or (has_concept(clause.tokens, "correction") and not clause.children)
    )


def is_correction(stated: ToolCall, earlier: ToolCall, clause: Clause) -> bool:
    tokens = clause.tokens
    is_addition = has_concept(tokens, "same", "another", "forget") or clause.is_addition
    is_marked = is_marked_as_correction(clause)
    if stated.tool in READ_TOOLS or earlier.tool in READ_TOOLS or has_concept(tokens, "another"):
        return False
    is_same_target = not (stated.room or stated.staff) and all(
        corrections.share_candidate(child, earlier.children) for child in stated.children
    )
    if not clause.is_elliptical and stated.tool is not earlier.tool:
        is_related = describe_same_event(stated.tool, earlier.tool) or (
            stated.tool in (find_period_tools(earlier.tool) or ())
            and not (stated.time or has_concept(tokens, "now"))
        )
        is_replacement = is_related or has_concept(tokens, "meant")
        return is_marked and is_same_target and is_replacement and not is_addition
    if is_same_target:
        is_later_event = is_addition and stated.time and earlier.time and not is_marked
        is_answer = clause.is_elliptical or corrections.fills_gap(earlier, stated)
        return (is_marked or is_answer) and not is_later_event
    if any(
        corrections.share_candidate(each, earlier.children) for each in stated.excluded_children
    ):
        return True
    names_only = set(list_stated_fields(stated)) <= {"children", "excluded_children", "room"}
    is_answer = clause.is_elliptical and (names_only or corrections.is_unresolved(earlier))
    return (is_marked or is_answer) and not is_addition


def narrow_by_room(stated: ToolCall, earlier: ToolCall, context: RequestContext) -> ToolCall:
    """Read "the one in Koalas" as the answer to "which Mia?"."""
    if stated.room is None or all(len(each.candidate_ids) < 2 for each in earlier.children):
        return stated
    ids = tuple(each.id for each in context.children if each.room_id in stated.room.candidate_ids)
    return replace(stated, room=None, children=(replace(stated.room, candidate_ids=ids),))


def exclude_from_room(entry: ClauseCalls, earlier: Calls) -> FollowUp | None:
    """Read "Leo didn't" or "Leo's was soiled" as an exception to an open whole-room card."""
    room_call = earlier[-1]
    if room_call.room is None or room_call.tool not in CHILD_RECORD_TOOLS:
        return None
    own_calls = [call for call in entry.calls if describe_same_event(call.tool, room_call.tool)]
    is_other_event = entry.calls and not own_calls and entry.clause.tool != Tool.MARK_CHILD_ABSENT
    is_bare_name = any(list_stated_fields(call) == ["children"] for call in own_calls)
    exceptions = list_exceptions(room_call, entry)
    if not exceptions or is_other_event or any(call.time for call in entry.calls):
        return None
    if is_bare_name and entry.clause.is_elliptical:
        # "And Eli" continues "except Max"; with no exception so far it names the only child.
        if not room_call.excluded_children:
            return None
        own_calls = []
    own_calls = [
        replace(call, meal_type=call.meal_type or room_call.meal_type) for call in own_calls
    ]
    if all(corrections.share_candidate(each, room_call.excluded_children) for each in exceptions):
        return FollowUp(own_calls)
    corrected = replace(room_call, excluded_children=(*room_call.excluded_children, *exceptions))
    return FollowUp([corrected, *own_calls], [room_call])


def resolve_follow_up(entry: ClauseCalls, earlier: Calls, context: RequestContext) -> FollowUp:
    clause, calls = entry
    if follow_up := exclude_from_room(entry, earlier):
        return follow_up
    if not calls or clause.act is DialogueAct.CANCEL:
        return FollowUp(calls)
    if clause.is_elliptical:
        calls = [narrow_by_room(replace(call, text=None), earlier[-1], context) for call in calls]
    result: list[ToolCall] = []
    replaced: list[ToolCall] = []
    split_calls: list[ToolCall] = []
    for stated in calls:
        stated = corrections.read_bare_ounces(stated, earlier[-1], clause)
        if stated.tool is Tool.UPDATE_RECORD and stated.record_tool in {c.tool for c in earlier}:
            stated = replace(stated, tool=stated.record_tool or stated.tool, record_tool=None)
        sources = corrections.select_corrected_calls(earlier, stated)
        if is_correction(stated, sources[-1], clause):
            result += [corrections.correct_call(source, stated, clause) for source in sources]
            replaced += sources
            split_calls += corrections.split_off_others(sources[-1], stated)
        elif clause.is_elliptical or (
            has_concept(clause.tokens, "same") and stated.tool is sources[-1].tool
        ):
            result += [repeat_call(source, stated, clause) for source in sources]
        elif stated.tool is Tool.RECORD_MEAL:
            result.append(replace(stated, meal_type=stated.meal_type or sources[-1].meal_type))
        else:
            result.append(stated)
    return FollowUp(result, replaced, split_calls)


def find_restated_rounds(entry: ClauseCalls, latest: HistoryEntry) -> Calls:
    """Return the open whole-room calls that `entry` states again, so that only one is saved."""
    if latest.is_confirmed or has_concept(entry.clause.tokens, "another"):
        return ()
    get_round = attrgetter("tool", "room", "time", "date", "meal_type")
    rounds = {get_round(c) for c in entry.calls if c.room and c.tool in CHILD_RECORD_TOOLS}
    return [call for call in latest.calls or () if get_round(call) in rounds]


def resolve_follow_ups(
    entries: Sequence[ClauseCalls], history: Sequence[HistoryEntry], context: RequestContext
) -> list[FollowUp]:
    """Only the clauses up to the first complete one can be about the latest request."""
    latest = history[-1] if history else HistoryEntry("")
    earlier = latest.calls
    follow_ups = []
    for entry in entries:
        clause = entry.clause
        is_complete = any(has_target(call) and has_value(call) for call in entry.calls)
        refers_back = (
            (clause.is_elliptical and not is_complete)
            or is_marked_as_correction(clause)
            or has_concept(clause.tokens, "same")
        )
        # A new whole-room record, or a complete request after a Confirm, stands on its own.
        is_round = any(call.room for call in entry.calls)
        is_new = (latest.is_confirmed or is_round) and not refers_back
        follow_ups.append(
            resolve_follow_up(entry, earlier, context)
            if earlier and not is_new
            else FollowUp(entry.calls, find_restated_rounds(entry, latest))
        )
        if is_round or (clause.tool and not clause.is_elliptical):
            earlier = ()
    return follow_ups


def inherit_earlier_target(entry: ClauseCalls, earlier: Calls) -> ClauseCalls:
    """Resolve "she" or "his mum" to the child of the latest request that had one."""
    clause, calls = entry
    is_singular = has_word(clause.tokens, "singular_reference")
    sources = [
        call
        for call in earlier
        if call.children or call.staff or (not is_singular and (call.room or call.destination_room))
    ]
    has_reference = has_concept(clause.tokens, "child_pronoun", "there", "same", "relative")
    is_continuation = clause.is_addition or clause.tool is Tool.END_SLEEP
    follows_question = (
        bool(sources) and sources[-1] is earlier[-1] and earlier[-1].tool in READ_TOOLS
    )
    is_generic = has_concept(clause.tokens, "log", "child_noun") and not any(map(has_value, calls))
    if not sources or not (
        has_reference or ((is_continuation or follows_question) and not is_generic)
    ):
        return entry
    return ClauseCalls(clause, [inherit_target(call, sources[-1], clause) for call in calls])

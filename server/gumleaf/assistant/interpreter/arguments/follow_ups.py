"""Reads a request in the light of the earlier ones."""

from collections.abc import Sequence
from dataclasses import replace
from operator import attrgetter
from typing import NamedTuple

from gumleaf.assistant.interpreter.arguments import corrections
from gumleaf.assistant.interpreter.arguments.adoption import answers_which_child
from gumleaf.assistant.interpreter.arguments.antecedents import inherit_target
from gumleaf.assistant.interpreter.arguments.correction_cues import (
    is_correction,
    is_marked_as_correction,
)
from gumleaf.assistant.interpreter.arguments.inheritance import (
    has_target,
    has_value,
    inherit_time,
    lacks_value,
    list_stated_fields,
    read_bare_ounces,
    repeat_call,
)
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.arguments.reconciliation import list_exceptions
from gumleaf.assistant.interpreter.calls import DialogueAct, HistoryEntry, ToolCall
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    describe_same_event,
)
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import has_concept
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, READ_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word

Calls = Sequence[ToolCall]


class FollowUp(NamedTuple):
    calls: Calls
    replaced_calls: Calls = ()
    split_calls: Calls = ()
    """The parts of `replaced_calls` that are for other children and stay as they were."""


def exclude_from_room(entry: ClauseCalls, earlier: Calls) -> FollowUp | None:
    """Read "Leo didn't" or "Leo's was soiled" as an exception to an open whole-room card."""
    room_call = earlier[-1]
    if room_call.room is None or room_call.tool not in CHILD_RECORD_TOOLS:
        return None
    own_calls = [
        call
        for call in entry.calls
        if call.children and describe_same_event(call.tool, room_call.tool)
    ]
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
    if ambiguous := [call for call in earlier if answers_which_child(clause, call)]:
        return FollowUp(
            [corrections.narrow_by_room(call, clause, context) for call in ambiguous], ambiguous
        )
    if follow_up := exclude_from_room(entry, earlier):
        return follow_up
    if not calls or clause.act is DialogueAct.CANCEL:
        return FollowUp(calls)
    if clause.is_elliptical:
        calls = [
            call if call.tool is Tool.SEARCH_HELP else replace(call, text=None) for call in calls
        ]
    result: list[ToolCall] = []
    replaced: list[ToolCall] = []
    split_calls: list[ToolCall] = []
    for stated in calls:
        stated = read_bare_ounces(stated, earlier[-1], clause)
        stated = corrections.read_implied_room(stated, earlier[-1], clause)
        if stated.tool is Tool.UPDATE_RECORD and stated.record_tool in {c.tool for c in earlier}:
            stated = replace(stated, tool=stated.record_tool or stated.tool, record_tool=None)
        sources = corrections.select_corrected_calls(earlier, stated)
        stated = inherit_time(stated, sources[-1], clause, context.local_now)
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
        is_complete &= not any(map(lacks_value, earlier or ()))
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
    is_about_site = has_concept(clause.tokens, "there")
    is_singular = has_word(clause.tokens, "singular_reference") and not is_about_site
    sources = [
        call
        for call in earlier
        if call.children
        or call.staff
        or (not is_singular and (call.room or call.destination_room or call.centre))
    ]
    has_reference = has_concept(clause.tokens, "child_pronoun", "there", "same", "relative", "both")
    is_continuation = (
        clause.is_addition or clause.tool is Tool.END_SLEEP or is_marked_as_correction(clause)
    )
    is_generic = has_concept(clause.tokens, "log", "child_noun") and not any(map(has_value, calls))
    follows_question = (
        bool(sources) and sources[-1] is earlier[-1] and earlier[-1].tool in READ_TOOLS
    )
    if not sources or not (
        has_reference or ((is_continuation or follows_question) and not is_generic)
    ):
        return entry
    return ClauseCalls(clause, [inherit_target(call, sources[-1], clause) for call in calls])

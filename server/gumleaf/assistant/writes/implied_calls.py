"""Adjusts calls whose meaning depends on saved records, which the interpreter never sees."""

import datetime as dt
from dataclasses import replace

from gumleaf.accounts.models import CentreMembership
from gumleaf.assistant.interpreter import Interpretation, Tool, ToolCall
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.topics import Topic, find_topics
from gumleaf.assistant.writes.saved_records import get_record_subject_id, list_matching_records
from gumleaf.staffing.selectors import list_open_staff_intervals

# How far a stated time may be from a saved record's, and still mean that record. A child sleeps
# several times a day, so a distant time means another sleep.
_MAX_OFFSETS_BY_TOOL = {
    Tool.SIGN_IN_CHILD: dt.timedelta(days=1),
    Tool.SIGN_OUT_CHILD: dt.timedelta(hours=2),
    Tool.SIGN_IN_STAFF: dt.timedelta(hours=2),
    Tool.SIGN_OUT_STAFF: dt.timedelta(hours=2),
    Tool.START_SLEEP: dt.timedelta(hours=1),
    Tool.END_SLEEP: dt.timedelta(hours=1),
    Tool.START_BREAK: dt.timedelta(hours=1),
    Tool.END_BREAK: dt.timedelta(hours=1),
}
_TOOLS_THAT_IMPLY_SIGN_IN = (Tool.MOVE_STAFF, Tool.SET_RESPONSIBLE_PERSON)


def apply_implied_calls(
    text: str, interpretation: Interpretation, scope: ChatScope
) -> Interpretation:
    membership = scope.selected_membership
    if membership is None or interpretation.is_correction:
        return interpretation
    calls, topics = interpretation.calls, find_topics(text)
    if Topic.HAZARD in topics:
        # In "there's smoke in the kitchen", the location is the hazard's and not the user's.
        calls = tuple(call for call in calls if call.tool != Tool.MOVE_STAFF)
    if Topic.CORRECTION in topics:
        calls = tuple(_convert_restated_time(call, membership) for call in calls)
    return replace(interpretation, calls=_add_staff_sign_in(calls, membership))


def _convert_restated_time(call: ToolCall, membership: CentreMembership) -> ToolCall:
    """Turn "Ava actually arrived at 10:45" into an update of her saved sign-in, if she has one."""
    names_one_person = not (call.room or call.staff or call.centre or call.children[1:])
    if call.tool not in _MAX_OFFSETS_BY_TOOL or call.time is None or not names_one_person:
        return call
    update = replace(call, tool=Tool.UPDATE_RECORD, record_tool=call.tool)
    records = list_matching_records(update, membership)
    subject_id = call.children[0].id if call.children else str(membership.user_id)
    if not records or str(get_record_subject_id(records[-1])) != subject_id:
        return call
    stated_at = dt.datetime.combine(records[-1].date, call.time, membership.centre.tzinfo)
    is_same_event = abs(stated_at - records[-1].occurred_at) <= _MAX_OFFSETS_BY_TOOL[call.tool]
    return update if is_same_event else call


def _add_staff_sign_in(
    calls: tuple[ToolCall, ...], membership: CentreMembership
) -> tuple[ToolCall, ...]:
    """Start the shift of a user who says "I'm in the nursery" or "I'm the RP" before signing in."""
    own_calls = [
        call
        for call in calls
        if call.tool in _TOOLS_THAT_IMPLY_SIGN_IN and not (call.staff or call.date or call.time)
    ]
    if not own_calls or any(call.tool == Tool.SIGN_IN_STAFF for call in calls):
        return calls
    intervals = list_open_staff_intervals([membership.centre])
    if any(interval.user_id == membership.user_id for interval in intervals):
        return calls
    move = next((call for call in own_calls if call.tool == Tool.MOVE_STAFF), None)
    sign_in = replace(move, tool=Tool.SIGN_IN_STAFF) if move else ToolCall(Tool.SIGN_IN_STAFF)
    return (sign_in, *(call for call in calls if call != move))

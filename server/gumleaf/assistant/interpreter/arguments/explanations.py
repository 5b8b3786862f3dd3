"""Recognises a call that only gives the reason for another call of the request."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.arguments.inheritance import has_target, has_value
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.tokens import Mood, has_concept
from gumleaf.assistant.interpreter.tools import (
    ATTENDANCE_TOOLS,
    CHILD_RECORD_TOOLS,
    STAFF_TOOLS,
    Tool,
)

SLEEP_TOOLS = (Tool.RECORD_REST, Tool.RECORD_SLEEP_CHECK)
REASON_TOOLS = ATTENDANCE_TOOLS | {Tool.START_SLEEP, Tool.END_SLEEP}


def is_dated_event(call: ToolCall, clause: Clause) -> bool:
    return bool(call.time or call.date) or has_concept(clause.tokens, "now")


def is_reason_for_exception(call: ToolCall, all_calls: Sequence[ToolCall]) -> bool:
    """Recognise the end of "sunscreen on everyone except Leo, he's asleep"."""
    earlier_calls = all_calls[: all_calls.index(call)]
    return call.tool in REASON_TOOLS and any(
        other.tool not in SLEEP_TOOLS and set(call.children) & set(other.excluded_children)
        for other in earlier_calls
    )


def repeats_room_record(call: ToolCall, all_calls: Sequence[ToolCall]) -> bool:
    return bool(call.children) and any(
        set(call.children) <= set(other.excluded_children)
        and call.tool is other.tool
        and (
            not has_value(call)
            or replace(other, room=None, excluded_children=(), children=call.children) == call
        )
        for other in all_calls
    )


def is_handover(call: ToolCall, all_calls: Sequence[ToolCall]) -> bool:
    """Recognise the start of "Jess left at 5 and I've been RP since"."""
    takes_over = any(
        each.tool is Tool.SET_RESPONSIBLE_PERSON and not each.staff and each.time == call.time
        for each in all_calls
    )
    return takes_over and call.tool is Tool.SIGN_OUT_STAFF and call.staff is not None


def is_explanation(call: ToolCall, clause: Clause, all_calls: Sequence[ToolCall]) -> bool:
    """Tell whether `call` only explains another, as in "Tom's back, so I'm off to lunch"."""
    is_negated = any(token.mood is Mood.NEGATED for token in clause.tokens)
    is_left_out = is_negated or has_concept(clause.tokens, "except", "leave_out")
    if is_left_out and repeats_room_record(call, all_calls):
        return True  # "Everyone ate it all except Farid, who wasn't at the table."
    is_timed = call.time is not None and not is_handover(call, all_calls)
    if clause.is_instruction or clause.is_elliptical or is_timed:
        return False
    if call.staff and call.tool in STAFF_TOOLS:
        return any(other.tool in STAFF_TOOLS and not other.staff for other in all_calls)
    if call.tool not in CHILD_RECORD_TOOLS or has_value(call):
        return False
    if not has_target(call):
        return len(all_calls) > 1
    return is_reason_for_exception(call, all_calls) and not is_dated_event(call, clause)

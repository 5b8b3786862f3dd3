"""Fills in what a call leaves unsaid from an earlier call."""

import datetime as dt
from dataclasses import fields, replace
from itertools import pairwise
from typing import Any

from gumleaf.assistant.interpreter.annotation.concepts import (
    count_unexplained_words,
    get_concept_group,
    states_event,
)
from gumleaf.assistant.interpreter.arguments.quantities import has_quantity
from gumleaf.assistant.interpreter.arguments.read_calls import CHILD_READ_TOOLS, ROOM_READ_TOOLS
from gumleaf.assistant.interpreter.arguments.timing import add_minutes
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.entities.amounts import ML_PER_OUNCE
from gumleaf.assistant.interpreter.tokens import Kind, has_concept, has_kind, select_kind
from gumleaf.assistant.interpreter.tools import (
    CARE_TOOLS,
    CHILD_RECORD_TOOLS,
    DRAFT_TOOLS,
    READ_TOOLS,
    Tool,
)

ROOM_TARGET_TOOLS = CHILD_RECORD_TOOLS | {Tool.CREATE_MESSAGE_DRAFT}
CHILD_TARGET_TOOLS = ROOM_TARGET_TOOLS | {
    *CHILD_READ_TOOLS,
    Tool.CREATE_INCIDENT_DRAFT,
    Tool.VOID_RECORD,
    Tool.UPDATE_RECORD,
}
UNSCOPED_READ_TOOLS = {Tool.SEARCH_HELP, Tool.LIST_CAPABILITIES, Tool.SWITCH_CENTRE}
SCOPED_TOOLS = READ_TOOLS - UNSCOPED_READ_TOOLS | {Tool.RECORD_HEADCOUNT}
DATED_READ_TOOLS = (
    Tool.GET_BRIEFING,
    Tool.GET_ROOM_SUMMARY,
    Tool.GET_ATTENDANCE,
    Tool.GET_ROSTER,
    Tool.GET_TEAM,
)
VALUE_TOOLS = (Tool.RECORD_NAPPY, Tool.RECORD_TOILET, Tool.RECORD_MEAL, Tool.RECORD_BOTTLE)
VALUE_NAMES = ("detail", "meal_portion", "meal_type")
OPTIONAL_TARGET_TOOLS = (Tool.GET_BALANCE, Tool.VOID_RECORD, Tool.RECORD_SLEEP_CHECK)


def has_target(call: ToolCall) -> bool:
    return bool(call.children or call.room)


def lacks_name(call: ToolCall) -> bool:
    is_move = call.tool in (Tool.MOVE_CHILD, Tool.MOVE_STAFF)
    if is_move and not (call.destination_room or call.non_contact):
        return True
    return call.tool in CHILD_TARGET_TOOLS.difference(OPTIONAL_TARGET_TOOLS) and not has_target(
        call
    )


def has_value(call: ToolCall) -> bool:
    return bool(call.detail or call.meal_portion) or call.amount_ml is not None


def lacks_value(call: ToolCall) -> bool:
    return call.tool in VALUE_TOOLS and not has_value(call)


def list_stated_fields(call: ToolCall) -> list[str]:
    return [
        field.name
        for field in fields(call)
        if field.name != "tool" and getattr(call, field.name) != field.default
    ]


def overlay_call(base: ToolCall, stated: ToolCall) -> ToolCall:
    """Return `base` with every argument that `stated` has."""
    if has_target(stated):
        base = replace(base, children=(), room=None, excluded_children=())
    if stated.centre or stated.all_centres:
        room = None if base.tool in READ_TOOLS else base.room
        base = replace(base, centre=None, all_centres=False, room=room)
    if stated.amount_ml is not None:
        base = replace(base, amount_oz=None)
    if stated.destination_room:
        base = replace(base, non_contact=False)
    return replace(base, **{name: getattr(stated, name) for name in list_stated_fields(stated)})


def clear_contested_values(earlier: ToolCall, clause: Clause) -> ToolCall:
    """When `clause` mentions a value that cannot be read, the card asks and drops the old one."""
    cued = {name for name in VALUE_NAMES if has_concept(clause.tokens, *get_concept_group(name))}
    cleared: dict[str, Any] = dict.fromkeys(cued)
    return replace(earlier, **cleared)


def may_differ(clause: Clause) -> bool:
    """The value is not copied to "and Ivy only a smidgeon" or "Leo no"."""
    is_denied = ("{child}", "no") in pairwise(token.text for token in clause.tokens)
    is_same = has_concept(clause.tokens, "same", "same_time")
    return is_denied or (count_unexplained_words(clause.tokens) > 0 and not is_same)


def repeat_call(source: ToolCall, stated: ToolCall, clause: Clause) -> ToolCall:
    """ "Same for Kai" copies the time too; "and Kai had 90" is an event with its own time."""
    is_exception = source.room is not None and stated.room is None
    is_copy = is_exception or has_concept(clause.tokens, "same")
    is_own_event = (has_value(stated) or states_event(clause.tokens)) and not is_copy
    if stated.tool in DRAFT_TOOLS and has_concept(clause.tokens, "same"):
        stated = replace(stated, text=None)
    if is_own_event or any(token.text in ("now", Kind.TIME.placeholder) for token in clause.tokens):
        source = replace(source, time=None)
    if has_concept(clause.tokens, "first_person"):
        source = replace(source, staff=None)
    if not stated.time and has_quantity(clause.tokens):
        source = replace(source, amount_ml=None, amount_oz=None)  # "Ivy had 20 less."
    if stated.children and may_differ(clause):
        source = replace(source, detail=None, meal_portion=None, amount_ml=None, amount_oz=None)
    return overlay_call(clear_contested_values(source, clause), stated)


def read_bare_ounces(stated: ToolCall, source: ToolCall, clause: Clause) -> ToolCall:
    """After "4 oz", "make it 5" is ounces and not 5 o'clock."""
    numbers = select_kind(clause.tokens, Kind.NUMBER) or clause.tokens
    ounces = next((token.number for token in reversed(numbers) if token.text.isdigit()), None)
    if not (source.amount_oz and ounces and stated.tool is source.tool) or stated.amount_ml:
        return stated
    time = stated.time if has_kind(clause.tokens, Kind.TIME) else None
    return replace(stated, time=time, amount_oz=ounces, amount_ml=round(ounces * ML_PER_OUNCE))


def inherit_time(call: ToolCall, source: ToolCall, clause: Clause, now: dt.datetime) -> ToolCall:
    """Read "that day", "at the same time" and "ten minutes later" against `source`."""
    if has_concept(clause.tokens, "same_day"):
        call = replace(call, date=call.date or source.date)
    # "I've been RP since" began at that time, but "she's had sunscreen since" came after it.
    is_later = call.tool in CARE_TOOLS and any(token.text == "since" for token in clause.tokens)
    if call.time or not source.time or is_later:
        return call
    delays = [token.number or 0 for token in clause.tokens if "afterwards" in token.concepts]
    delays += [-(token.number or 0) for token in clause.tokens if "beforehand" in token.concepts]
    if delays or has_concept(clause.tokens, "same_time"):
        return replace(call, time=add_minutes(source.time, sum(delays), now))
    return call


def share_scope(call: ToolCall, source: ToolCall) -> ToolCall:
    """Apply the room, centre and day of "attendance and allergies for Emus" to both reads."""
    if call.tool is Tool.RECORD_HEADCOUNT:
        return replace(call, room=call.room or source.room or source.destination_room)
    if not {call.tool, source.tool} <= SCOPED_TOOLS:
        return call
    if not (call.centre or call.all_centres):
        call = replace(call, centre=source.centre, all_centres=source.all_centres)
    return replace(
        call,
        children=call.children or (source.children if call.tool in CHILD_READ_TOOLS else ()),
        room=call.room or (source.room if call.tool in ROOM_READ_TOOLS else None),
        date=call.date or (source.date if call.tool in DATED_READ_TOOLS else None),
    )

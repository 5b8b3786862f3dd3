"""Fills in what a call leaves unsaid from an earlier call."""

from dataclasses import fields, replace

from gumleaf.assistant.interpreter.arguments.read_calls import CHILD_READ_TOOLS, ROOM_READ_TOOLS
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import find_counterpart
from gumleaf.assistant.interpreter.tokens import has_concept
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, READ_TOOLS, STAFF_TOOLS, Tool

ROOM_TARGET_TOOLS = CHILD_RECORD_TOOLS | {Tool.CREATE_MESSAGE_DRAFT}
CHILD_TARGET_TOOLS = ROOM_TARGET_TOOLS | {
    *CHILD_READ_TOOLS,
    Tool.CREATE_INCIDENT_DRAFT,
    Tool.VOID_RECORD,
    Tool.UPDATE_RECORD,
}
UNSCOPED_READ_TOOLS = {Tool.SEARCH_HELP, Tool.LIST_CAPABILITIES, Tool.SWITCH_CENTRE}
LIVE_READ_TOOLS = (Tool.GET_RATIOS, Tool.GET_DUE_CARE_TASKS, Tool.GET_HEALTH_ALERTS)
VALUE_TOOLS = (Tool.RECORD_NAPPY, Tool.RECORD_TOILET, Tool.RECORD_MEAL, Tool.RECORD_BOTTLE)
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
        base = replace(base, centre=None, all_centres=False)
    if stated.amount_ml is not None:
        base = replace(base, amount_oz=None)
    if stated.destination_room:
        base = replace(base, non_contact=False)
    return replace(base, **{name: getattr(stated, name) for name in list_stated_fields(stated)})


def repeat_call(source: ToolCall, stated: ToolCall, clause: Clause) -> ToolCall:
    """ "Same for Kai" copies the time too; "and Kai had 90" is an event with its own time."""
    is_exception = source.room is not None and stated.room is None
    is_own_event = has_value(stated) and not (is_exception or has_concept(clause.tokens, "same"))
    if is_own_event or any(token.text == "now" for token in clause.tokens):
        source = replace(source, time=None)
    return overlay_call(source, stated)


def share_scope(call: ToolCall, source: ToolCall) -> ToolCall:
    """Apply the room, centre and day of "attendance and allergies for Emus" to both reads."""
    if call.tool is Tool.RECORD_HEADCOUNT:
        return replace(call, room=call.room or source.room or source.destination_room)
    is_source_scoped = source.tool in READ_TOOLS or source.tool is Tool.RECORD_HEADCOUNT
    if (
        call.tool not in READ_TOOLS
        or not is_source_scoped
        or {call.tool, source.tool} & UNSCOPED_READ_TOOLS
    ):
        return call
    return replace(
        call,
        children=call.children or (source.children if call.tool in CHILD_READ_TOOLS else ()),
        room=call.room or (source.room if call.tool in ROOM_READ_TOOLS else None),
        centre=call.centre or source.centre,
        all_centres=call.all_centres or (source.all_centres and not call.centre),
        date=call.date or (source.date if call.tool not in LIVE_READ_TOOLS else None),
    )


def inherit_target(call: ToolCall, source: ToolCall, clause: Clause) -> ToolCall:
    """Give `call` the children, room or colleague of `source` when it names none."""
    has_pronoun = has_concept(clause.tokens, "child_pronoun")
    is_about_group = has_concept(clause.tokens, "they") and not has_concept(clause.tokens, "who")
    is_same_room = has_concept(clause.tokens, "there") or clause.first_word.text == "me"
    if (is_same_room or is_about_group) and not (call.destination_room or call.room):
        room = source.destination_room or source.room
        is_move = call.tool in (Tool.MOVE_CHILD, Tool.MOVE_STAFF)
        if is_move or call.tool not in CHILD_TARGET_TOOLS | STAFF_TOOLS:
            call = replace(call, destination_room=room) if is_move else replace(call, room=room)
    if call.tool is Tool.GET_CHILD_STATUS and source.staff and not call.children:
        return replace(call, tool=Tool.GET_TEAM, staff=source.staff)  # "Where's Bec? Is she in?"
    if source.staff and has_pronoun and not has_target(call):
        call = replace(call, tool=find_counterpart(call.tool, is_for_child=False))
    if call.tool in STAFF_TOOLS and has_pronoun and not has_concept(clause.tokens, "first_person"):
        return replace(call, staff=call.staff or source.staff)
    if call.tool not in CHILD_TARGET_TOOLS or has_target(call):
        return call
    if call.tool in OPTIONAL_TARGET_TOOLS and not has_pronoun and not source.room:
        return call
    if source.children or call.tool not in ROOM_TARGET_TOOLS:
        return replace(call, children=source.children)
    excluded = call.excluded_children or source.excluded_children
    return replace(call, room=source.room, excluded_children=excluded)

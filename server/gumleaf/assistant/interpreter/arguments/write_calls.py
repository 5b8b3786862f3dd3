"""Builds the calls of a write tool from what one clause states."""

from dataclasses import replace

from gumleaf.assistant.interpreter.arguments import targets, values
from gumleaf.assistant.interpreter.arguments.free_text import (
    find_free_text,
    select_recipient_tokens,
)
from gumleaf.assistant.interpreter.arguments.quantities import find_amount_drunk
from gumleaf.assistant.interpreter.arguments.read_calls import find_other_centres
from gumleaf.assistant.interpreter.arguments.timing import apply_timing
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    STAFF_TOOLS_BY_CHILD_TOOL,
    find_counterpart,
)
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, has_concept, has_kind
from gumleaf.assistant.interpreter.tools import STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word

UNTIMED_TOOLS = (Tool.CREATE_MESSAGE_DRAFT, Tool.CREATE_TICKET)


def set_values(call: ToolCall, tokens: Tokens, request_text: str) -> ToolCall:
    match call.record_tool or call.tool:
        case (Tool.RECORD_NAPPY | Tool.RECORD_TOILET) as tool:
            return replace(call, detail=values.find_detail(tokens, tool))
        case Tool.RECORD_MEAL:
            portion, meal_type = values.find_meal_portion(tokens), values.find_meal_type(tokens)
            return replace(call, meal_portion=portion, meal_type=meal_type)
        case Tool.RECORD_BOTTLE if amount := find_amount_drunk(tokens):
            return replace(call, amount_ml=round(amount.number or 0), amount_oz=amount.ounces)
        case Tool.SIGN_OUT_CHILD:
            collector = values.find_collector(tokens, request_text)
            return replace(call, collected_by=collector, relation=values.find_relation(tokens))
    return call


def set_target(call: ToolCall, tokens: Tokens, context: RequestContext) -> list[ToolCall]:
    """Return `call` for the named children, or one copy for each room."""
    call = replace(call, excluded_children=targets.find_excluded_children(tokens))
    if children := targets.find_children(tokens):
        return [replace(call, children=children)]
    rooms = [room for room in targets.find_rooms(tokens, context) if room != call.destination_room]
    if not rooms and has_concept(tokens, "whole_room"):
        rooms = [targets.get_user_room(context)]
    return [replace(call, room=room) for room in rooms] or [call]


def build_message_calls(call: ToolCall, tokens: Tokens, context: RequestContext) -> list[ToolCall]:
    """The recipients come from the instruction; a child in the body is not one."""
    lead = select_recipient_tokens(tokens)
    call = replace(call, relation=values.find_relation(lead))
    rooms = targets.find_rooms(lead, context)
    if children := targets.find_children(lead):
        return [replace(call, children=children)]
    if not rooms and has_concept(lead, "whole_room", "all_families"):
        is_about_child = targets.find_children(tokens) or has_word(lead, "singular_reference")
        if has_concept(lead, "whole_room") or not is_about_child:
            rooms = (targets.get_user_room(context),)
    if not rooms and (children := targets.find_first_children(tokens)):
        return [replace(call, children=children)]
    if not rooms and not has_word(lead, "singular_reference"):
        rooms = targets.find_rooms(tokens, context)[:1]
    excluded = targets.find_excluded_children(tokens)
    return [replace(call, room=room, excluded_children=excluded) for room in rooms] or [call]


def build_staff_calls(tool: Tool, tokens: Tokens, context: RequestContext) -> list[ToolCall]:
    destination = targets.find_destination(tokens, context)
    calls = [ToolCall(tool)]
    if tool in (Tool.SIGN_IN_STAFF, Tool.MOVE_STAFF):
        is_non_contact = destination is None and has_concept(tokens, "non_contact")
        calls = [ToolCall(tool, destination_room=destination, non_contact=is_non_contact)]
    elif tool is Tool.END_BREAK and destination and destination.id != context.user_room_id:
        calls.append(ToolCall(Tool.MOVE_STAFF, destination_room=destination))
    colleagues = targets.find_other_staff(tokens)
    return [replace(call, staff=staff) for call in calls for staff in colleagues] or calls


def build_untimed_calls(
    tokens: Tokens, tool: Tool, request_text: str, context: RequestContext
) -> list[ToolCall]:
    match tool:
        case Tool.CREATE_TICKET:
            return [ToolCall(tool, text=find_free_text(tokens, tool, request_text))]
        case Tool.CREATE_MESSAGE_DRAFT:
            call = ToolCall(tool, text=find_free_text(tokens, tool, request_text))
            return build_message_calls(call, tokens, context)
        case Tool.CREATE_INCIDENT_DRAFT:
            text = find_free_text(tokens, tool, request_text)
            return [ToolCall(tool, targets.find_injured_children(tokens), text=text)]
        case Tool.RECORD_HEADCOUNT:
            rooms = targets.find_rooms(tokens, context)
            return [ToolCall(tool, room=room) for room in rooms] or [ToolCall(tool)]
        case Tool.VOID_RECORD | Tool.UPDATE_RECORD:
            children = targets.find_first_children(tokens)
            call = ToolCall(tool, children, record_tool=values.find_record_tool(tokens))
            return [call if tool is Tool.VOID_RECORD else set_values(call, tokens, request_text)]
        case Tool.MOVE_CHILD:
            call = ToolCall(tool, destination_room=targets.find_destination(tokens, context))
            return set_target(call, tokens, context)
    if tool in STAFF_TOOLS:
        return build_staff_calls(tool, tokens, context)
    return set_target(set_values(ToolCall(tool), tokens, request_text), tokens, context)


def build_write_calls(
    tokens: Tokens, tool: Tool, request_text: str, context: RequestContext
) -> list[ToolCall]:
    calls = build_untimed_calls(tokens, tool, request_text, context)
    if tool in UNTIMED_TOOLS:
        return calls
    if (
        has_concept(tokens, "child_and_user")
        and find_counterpart(tool, is_for_child=True) in STAFF_TOOLS_BY_CHILD_TOOL
    ):
        counterpart = find_counterpart(tool, is_for_child=tool in STAFF_TOOLS)
        calls += build_untimed_calls(tokens, counterpart, request_text, context)
    if has_kind(tokens, Kind.CENTRE):
        calls = [replace(call, centre=find_other_centres(tokens, context)[0]) for call in calls]
    return [timed for call in calls for timed in apply_timing(call, tokens, context.local_now)]

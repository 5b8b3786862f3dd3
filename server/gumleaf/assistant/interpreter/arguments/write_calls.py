"""Builds the calls of a write tool from what one clause states."""

from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.arguments import targets
from gumleaf.assistant.interpreter.arguments.bottles import find_amount_drunk
from gumleaf.assistant.interpreter.arguments.free_text import (
    find_free_text,
    select_recipient_tokens,
)
from gumleaf.assistant.interpreter.arguments.read_calls import find_other_centres
from gumleaf.assistant.interpreter.arguments.relatives import find_collector, find_relation
from gumleaf.assistant.interpreter.arguments.saved_records import find_record_tool
from gumleaf.assistant.interpreter.arguments.timing import apply_timing, find_absent_dates
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.classification.values import find_value
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    STAFF_TOOLS_BY_CHILD_TOOL,
    find_counterpart,
)
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    get_token,
    has_concept,
    has_kind,
    ignore_entity,
)
from gumleaf.assistant.interpreter.tools import STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import skip_words

UNTIMED_TOOLS = (Tool.CREATE_MESSAGE_DRAFT, Tool.CREATE_TICKET)


def set_values(call: ToolCall, tokens: Tokens, request_text: str) -> ToolCall:
    match call.record_tool or call.tool:
        case (Tool.RECORD_NAPPY | Tool.RECORD_TOILET) as tool:
            detail = find_value("detail", tokens, call.tool)
            is_valid = detail != "accident" or tool is Tool.RECORD_TOILET
            return replace(call, detail=detail if is_valid else None)
        case Tool.RECORD_MEAL:
            return replace(
                call,
                meal_portion=find_value("meal_portion", tokens, call.tool),
                meal_type=find_value("meal_type", tokens, call.tool),
            )
        case Tool.RECORD_BOTTLE if amount := find_amount_drunk(tokens):
            return replace(call, amount_ml=round(amount.number or 0), amount_oz=amount.ounces)
        case Tool.SIGN_OUT_CHILD:
            collector = find_collector(tokens, request_text)
            return replace(call, collected_by=collector, relation=find_relation(tokens))
    return call


def is_about_own_room(tokens: Tokens, tool: Tool) -> bool:
    """A sleep check with no target gets the room later, unless it inherits a child first."""
    needs_cue = tool in (Tool.RECORD_SLEEP_CHECK, Tool.MOVE_CHILD)
    has_cue = has_concept(tokens, "whole_room")
    return (has_cue or not needs_cue) and find_value("scope", tokens, tool) is not None


def opens_with_own_record(tokens: Tokens) -> bool:
    """Recognise the start of "apart from Ruan, who had none, the Numbats ate it all"."""
    is_exception_first = get_token(tokens, skip_words(tokens, 0, "opener")).is_excluded
    return is_exception_first and has_concept(tokens, "who") and not has_room_target(tokens)


def set_target(call: ToolCall, tokens: Tokens, context: RequestContext) -> list[ToolCall]:
    """Return `call` for the named children, or one copy for each room."""
    call = replace(call, excluded_children=targets.find_excluded_children(tokens))
    if children := targets.find_children(tokens):
        return [replace(call, children=children)]
    if call.excluded_children and opens_with_own_record(tokens):
        return [replace(call, children=call.excluded_children, excluded_children=())]
    rooms = [room for room in targets.find_rooms(tokens, context) if room != call.destination_room]
    if call.tool is Tool.MOVE_CHILD and not find_value("scope", tokens, call.tool):
        return [call]  # The other room is where the child was.
    if not rooms and is_about_own_room(tokens, call.tool):
        rooms = [targets.get_user_room(context)]
    return [replace(call, room=room) for room in rooms] or [call]


def build_message_calls(
    tokens: Tokens, request_text: str, context: RequestContext
) -> list[ToolCall]:
    """When the instruction names the recipients, a child or room in the body is never one."""
    tool, lead = Tool.CREATE_MESSAGE_DRAFT, select_recipient_tokens(tokens)
    call = ToolCall(
        tool, relation=find_relation(lead), text=find_free_text(tokens, tool, request_text)
    )
    if targets.find_children(lead) or has_kind(lead, Kind.ROOM):
        tokens = [
            each if each in lead or each.is_excluded else ignore_entity(each) for each in tokens
        ]
    return set_target(call, tokens, context)


def build_staff_calls(tool: Tool, tokens: Tokens, context: RequestContext) -> list[ToolCall]:
    destination = targets.find_destination(tokens, context)
    calls = [ToolCall(tool)]
    if tool in (Tool.SIGN_IN_STAFF, Tool.MOVE_STAFF):
        is_non_contact = destination is None and has_concept(tokens, "non_contact")
        calls = [ToolCall(tool, destination_room=destination, non_contact=is_non_contact)]
    elif tool is Tool.END_BREAK and destination and destination.id != context.user_room_id:
        calls.append(ToolCall(Tool.MOVE_STAFF, destination_room=destination))
    colleagues = targets.find_other_staff(tokens, context)
    return [replace(call, staff=staff) for call in calls for staff in colleagues] or calls


def build_untimed_calls(
    tokens: Tokens, tool: Tool, request_text: str, context: RequestContext
) -> list[ToolCall]:
    match tool:
        case Tool.CREATE_TICKET:
            return [ToolCall(tool, text=find_free_text(tokens, tool, request_text))]
        case Tool.CREATE_MESSAGE_DRAFT:
            return build_message_calls(tokens, request_text, context)
        case Tool.CREATE_INCIDENT_DRAFT:
            text = find_free_text(tokens, tool, request_text)
            return [ToolCall(tool, targets.find_children(tokens), text=text)]
        case Tool.RECORD_HEADCOUNT:
            rooms = targets.find_rooms(tokens, context)
            return [ToolCall(tool, room=room) for room in rooms] or [ToolCall(tool)]
        case Tool.VOID_RECORD | Tool.UPDATE_RECORD:
            # The child after the comma in "remove Noah's bottle, that was Leo's" has no record.
            named = (targets.find_children(stretch) for stretch in split_stretches(tokens))
            children = next(filter(None, named), ())
            call = ToolCall(tool, children, record_tool=find_record_tool(tokens))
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
    if tool is Tool.MARK_CHILD_ABSENT:
        dates = find_absent_dates(tokens, context.local_now.date())
        return [replace(call, date=date) for call in calls for date in dates]
    if (
        has_concept(tokens, "child_and_user")
        and find_counterpart(tool, is_for_child=True) in STAFF_TOOLS_BY_CHILD_TOOL
    ):
        counterpart = find_counterpart(tool, is_for_child=tool in STAFF_TOOLS)
        calls += build_untimed_calls(tokens, counterpart, request_text, context)
    if has_kind(tokens, Kind.CENTRE):
        calls = [replace(call, centre=find_other_centres(tokens, context)[0]) for call in calls]
    return [timed for call in calls for timed in apply_timing(call, tokens, context.local_now)]

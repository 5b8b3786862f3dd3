"""Builds the calls of a read tool: one for each room, centre and day that is named."""

from dataclasses import replace
from itertools import product

from gumleaf.assistant.interpreter.arguments.free_text import find_free_text
from gumleaf.assistant.interpreter.arguments.relatives import find_relation
from gumleaf.assistant.interpreter.arguments.targets import (
    collect_references,
    find_children,
    find_rooms,
)
from gumleaf.assistant.interpreter.arguments.timing import find_dates
from gumleaf.assistant.interpreter.calls import Reference, ToolCall
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.dates import find_week_offset
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, has_concept, select_kind
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import has_word

CHILD_READ_TOOLS = (Tool.GET_CHILD_STATUS, Tool.GET_CONTACTS, Tool.GET_BALANCE)
ROOM_READ_TOOLS = (
    Tool.GET_RATIOS,
    Tool.GET_ROOM_SUMMARY,
    Tool.GET_ATTENDANCE,
    Tool.GET_DUE_CARE_TASKS,
    Tool.GET_HEALTH_ALERTS,
    Tool.GET_TEAM,
)
HISTORY_TOOLS = (Tool.GET_ROOM_SUMMARY, Tool.GET_CHILD_STATUS)


def find_centres(tokens: Tokens, context: RequestContext) -> tuple[Reference, ...]:
    if has_concept(tokens, "other_centre") and not select_kind(tokens, Kind.CENTRE):
        other_ids = tuple(centre.id for centre in context.centres if centre.id != context.centre_id)
        return (Reference("the other centre", other_ids),)
    return collect_references(select_kind(tokens, Kind.CENTRE))


def find_other_centres(tokens: Tokens, context: RequestContext) -> list[Reference | None]:
    """Return each centre that is named, with None for the selected one."""
    centres = find_centres(tokens, context)
    return [None if c.candidate_ids == (context.centre_id,) else c for c in centres] or [None]


def build_switch_call(tokens: Tokens, context: RequestContext) -> ToolCall:
    if has_concept(tokens, "all_centres"):
        return ToolCall(Tool.SWITCH_CENTRE, all_centres=True)
    centres = find_centres(tokens, context)
    return ToolCall(Tool.SWITCH_CENTRE, centre=centres[-1] if centres else None)


def build_read_calls(
    tokens: Tokens, tool: Tool, request_text: str, context: RequestContext
) -> list[ToolCall]:
    if tool is Tool.SEARCH_HELP:
        return [ToolCall(tool, text=find_free_text(tokens, tool, request_text))]
    if tool is Tool.LIST_CAPABILITIES:
        return [ToolCall(tool)]
    if tool is Tool.SWITCH_CENTRE:
        return [build_switch_call(tokens, context)]
    staff = collect_references(select_kind(tokens, Kind.STAFF)) if tool is Tool.GET_TEAM else ()
    call = ToolCall(
        tool,
        staff=staff[0] if len(staff) == 1 else None,
        children=find_children(tokens) if tool in CHILD_READ_TOOLS else (),
        all_centres=has_concept(tokens, "all_centres"),
        week_offset=find_week_offset(tokens) or 0,
        relation=find_relation(tokens) if tool is Tool.GET_CONTACTS else None,
    )
    rooms = find_rooms(tokens, context) if tool in ROOM_READ_TOOLS else ()
    centres = [None] if call.all_centres else find_other_centres(tokens, context)
    is_past = tool in HISTORY_TOOLS or has_word(tokens, "past_tense")
    dates = find_dates(tokens, context.local_now.date(), is_past=is_past)
    return [
        replace(call, room=room, centre=centre, date=date)
        for room, centre, date in product(rooms or [None], centres, dates)
    ]

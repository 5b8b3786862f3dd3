"""Chips: short requests whose cards ask for whatever is missing."""

import datetime as dt
import re
from collections.abc import Iterable, Sequence

from gumleaf.assistant.cards import Suggestion
from gumleaf.assistant.examples import ExampleContext
from gumleaf.assistant.interpreter import WRITE_TOOLS, Tool, UnmatchedPart
from gumleaf.assistant.registry import TOOLS, is_tool_permitted
from gumleaf.assistant.scope import ChatScope
from gumleaf.centres.clock import get_local_now
from gumleaf.centres.models import AgeBand
from gumleaf.staffing.models import StaffActivity

MAX_NEAREST_COUNT = 3

CHIP_REQUESTS = {
    Tool.SIGN_IN_CHILD: "Sign a child in",
    Tool.SIGN_OUT_CHILD: "Sign a child out",
    Tool.MOVE_CHILD: "Move a child to another room",
    Tool.MARK_CHILD_ABSENT: "Mark a child absent",
    Tool.RECORD_NAPPY: "Record a nappy change",
    Tool.RECORD_TOILET: "Record a toilet visit",
    Tool.START_SLEEP: "Record a sleep",
    Tool.END_SLEEP: "Record a wake-up",
    Tool.RECORD_REST: "Record a rest",
    Tool.RECORD_SLEEP_CHECK: "Sleep check done",
    Tool.RECORD_MEAL: "Record a meal",
    Tool.RECORD_BOTTLE: "Record a bottle",
    Tool.RECORD_SUNSCREEN: "Sunscreen on everyone",
    Tool.RECORD_HEADCOUNT: "Do a headcount",
    Tool.SIGN_IN_STAFF: "Clock me in",
    Tool.SIGN_OUT_STAFF: "Clock me out",
    Tool.START_BREAK: "Start my break",
    Tool.END_BREAK: "I'm back from my break",
    Tool.CREATE_MESSAGE_DRAFT: "Send a message to a parent",
    Tool.CREATE_INCIDENT_DRAFT: "Start an incident report",
    Tool.CREATE_TICKET: "Log a ticket",
    Tool.GET_RATIOS: "Show the ratios",
    Tool.CHECK_BREAK_COVERAGE: "Can I go on my break?",
    Tool.GET_RESPONSIBLE_PERSON: "Who's the Responsible Person?",
    Tool.GET_BRIEFING: "Morning briefing",
    Tool.GET_ROOM_SUMMARY: "End of day summary",
    Tool.GET_ATTENDANCE: "Which children are here?",
    Tool.GET_DUE_CARE_TASKS: "What care is due?",
    Tool.GET_HEALTH_ALERTS: "Who has allergies or medical plans?",
    Tool.GET_ROSTER: "Show my roster",
    Tool.GET_TEAM: "Which staff are signed in?",
    Tool.GET_BALANCE: "Who owes money?",
    Tool.LIST_CAPABILITIES: "What can you do?",
}

# Used instead when the words that were not understood name one child.
NAMED_CHIP_REQUESTS = {
    Tool.SIGN_IN_CHILD: "Sign {child} in",
    Tool.SIGN_OUT_CHILD: "Sign {child} out",
    Tool.MOVE_CHILD: "Move {child} to another room",
    Tool.MARK_CHILD_ABSENT: "Mark {child} absent",
    Tool.RECORD_NAPPY: "Record a nappy change for {child}",
    Tool.RECORD_TOILET: "Record a toilet visit for {child}",
    Tool.START_SLEEP: "{child} is asleep",
    Tool.END_SLEEP: "{child} woke up",
    Tool.RECORD_REST: "{child} had a rest",
    Tool.RECORD_MEAL: "Record a meal for {child}",
    Tool.RECORD_BOTTLE: "Record a bottle for {child}",
    Tool.RECORD_SUNSCREEN: "Sunscreen on {child}",
    Tool.CREATE_INCIDENT_DRAFT: "Start an incident report for {child}",
    Tool.GET_CHILD_STATUS: "How has {child} been today?",
    Tool.GET_CONTACTS: "Show the contacts for {child}",
}

# The tools that come first from each local time until the next.
_TOOLS_BY_START_TIME = {
    dt.time(0): (Tool.SIGN_IN_CHILD, Tool.GET_BRIEFING, Tool.GET_ATTENDANCE),
    dt.time(9): (),
    dt.time(11): (Tool.RECORD_MEAL, Tool.START_SLEEP, Tool.CHECK_BREAK_COVERAGE),
    dt.time(14): (),
    dt.time(15, 30): (Tool.SIGN_OUT_CHILD, Tool.GET_ROOM_SUMMARY, Tool.SIGN_OUT_STAFF),
}
_INFANT_TOOLS = (Tool.RECORD_NAPPY, Tool.START_SLEEP, Tool.RECORD_BOTTLE, Tool.RECORD_MEAL)
_CARE_TOOLS_BY_AGE_BAND: dict[str, tuple[Tool, ...]] = {
    AgeBand.UNDER_2: _INFANT_TOOLS,
    AgeBand.FROM_2_TO_3: (
        Tool.RECORD_NAPPY,
        Tool.RECORD_TOILET,
        Tool.START_SLEEP,
        Tool.RECORD_MEAL,
    ),
    AgeBand.PRESCHOOL: (Tool.RECORD_MEAL, Tool.RECORD_TOILET, Tool.RECORD_REST),
    AgeBand.SCHOOL_AGE: (Tool.RECORD_HEADCOUNT, Tool.RECORD_MEAL),
}
_SHIFT_TOOLS_BY_ACTIVITY: dict[str | None, tuple[Tool, ...]] = {
    None: (Tool.SIGN_IN_STAFF,),
    StaffActivity.ON_BREAK: (Tool.END_BREAK,),
}
_ANY_TIME_TOOLS = (Tool.GET_RATIOS, Tool.GET_DUE_CARE_TASKS, Tool.GET_TEAM, Tool.GET_ROSTER)


def list_quick_chips(context: ExampleContext, scope: ChatScope) -> list[Suggestion]:
    local_time = get_local_now(scope.memberships[0].centre).time()
    period_start = max(start for start in _TOOLS_BY_START_TIME if start <= local_time)
    room = scope.user_room
    tools = [
        *_SHIFT_TOOLS_BY_ACTIVITY.get(context.user_activity, ()),
        *_TOOLS_BY_START_TIME[period_start],
        *(_CARE_TOOLS_BY_AGE_BAND[room.age_band] if room else ()),
        *((Tool.RECORD_SLEEP_CHECK,) if room and context.has_sleepers_in_room else ()),
        *((Tool.RECORD_SUNSCREEN,) if room and context.has_children_in_room else ()),
        *_ANY_TIME_TOOLS,
    ]
    if context.user_activity is None:
        tools = [tool for tool in tools if tool != Tool.SIGN_OUT_STAFF]
    if scope.selected_centre is None:
        tools = [tool for tool in tools if tool not in WRITE_TOOLS]
    return _build_chips(tools, CHIP_REQUESTS, scope)


def suggest_nearest_tools(parts: Sequence[UnmatchedPart], scope: ChatScope) -> list[Suggestion]:
    if not parts:
        return []
    tools = [
        tool for part in parts for tool in part.nearest_tools if tool != Tool.LIST_CAPABILITIES
    ]
    requests = CHIP_REQUESTS
    # Case matters here, because "will" and "may" are more often words than names.
    words = {word for part in parts for word in re.findall(r"[\w-]+", part.text)}
    names = [child.first_name for child in scope.children if child.first_name in words]
    if len(set(names)) == 1:
        requests = requests | {
            tool: request.format(child=names[0]) for tool, request in NAMED_CHIP_REQUESTS.items()
        }
    nearest_chips = _build_chips(tools, requests, scope)[:MAX_NEAREST_COUNT]
    return nearest_chips + _build_chips([Tool.LIST_CAPABILITIES], requests, scope)


def _build_chips(
    tools: Iterable[Tool], requests: dict[Tool, str], scope: ChatScope
) -> list[Suggestion]:
    return [
        Suggestion(label=TOOLS[tool].title, text=requests[tool], tool=tool)
        for tool in dict.fromkeys(tools)
        if tool in requests and is_tool_permitted(tool, scope)
    ]

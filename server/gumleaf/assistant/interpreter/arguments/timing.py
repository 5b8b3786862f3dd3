"""Sets the time and date of a write, and expands a period into its two ends."""

import datetime as dt
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import count_unexplained_words, states_event
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.arguments.quantities import select_times
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.tool_relations import find_period_tools
from gumleaf.assistant.interpreter.entities.dates import resolve_date
from gumleaf.assistant.interpreter.entities.times import get_preceding_word, resolve_clock
from gumleaf.assistant.interpreter.tokens import (
    Clock,
    Kind,
    Mood,
    Token,
    Tokens,
    get_token,
    has_concept,
    has_kind,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import is_word

ARRIVAL_TOOLS = (Tool.SIGN_IN_CHILD, Tool.SIGN_IN_STAFF)


def is_remark_date(tokens: Tokens, index: int) -> bool:
    """Recognise the day in "see you tomorrow" and "better than yesterday"."""
    if has_concept(tokens[:index][-4:], "farewell") or is_word(
        get_token(tokens, index - 1), "comparison"
    ):
        return True
    stretch = next(each for each in split_stretches(tokens) if tokens[index] in each)
    is_about_record = (
        states_event(stretch)
        or has_kind(stretch, Kind.TIME)
        or has_concept(stretch, "log", "entry", "forget")
    )
    return not is_about_record and count_unexplained_words(stretch) > 0


def find_write_date(tokens: Tokens, tool: Tool, today: dt.date) -> dt.date | None:
    for index, token in enumerate(tokens):
        date = resolve_date(token, today, is_past=tool is not Tool.MARK_CHILD_ABSENT)
        if date is None or is_remark_date(tokens, index):
            continue
        is_stated = token.mood is Mood.ASSERTED or (date < today and token.mood is Mood.NEGATED)
        if is_stated or tool is Tool.MARK_CHILD_ABSENT:
            return date
    return None


def set_time(call: ToolCall, token: Token, tokens: Tokens, now: dt.datetime) -> ToolCall:
    clock = token.clock or Clock(0, 0)
    is_morning = call.tool in ARRIVAL_TOOLS or has_concept(tokens, "morning", "breakfast")
    is_evening = call.date is not None or has_concept(tokens, "evening")
    latest = dt.time.max if is_evening else now.time()
    return replace(call, time=resolve_clock(clock, latest=latest, is_arrival=is_morning))


def add_minutes(time: dt.time | None, minutes: float, now: dt.datetime) -> dt.time:
    start = dt.datetime.combine(now.date(), time or now.time())
    return (start + dt.timedelta(minutes=minutes)).time().replace(second=0, microsecond=0)


def expand_sleep_duration(call: ToolCall, tokens: Tokens, now: dt.datetime) -> list[ToolCall]:
    durations = [t for t in select_kind(tokens, Kind.DURATION) if not t.continues_phrase]
    if not durations or not has_concept(tokens, "sleep", "sleep_start", "slept", "down"):
        return [call]
    minutes = durations[0].number or 0
    start, end = replace(call, tool=Tool.START_SLEEP), replace(call, tool=Tool.END_SLEEP)
    if call.tool is Tool.END_SLEEP:
        return [replace(start, time=add_minutes(call.time, -minutes, now)), end]
    if call.time:
        return [start, replace(end, time=add_minutes(call.time, minutes, now))]
    start = replace(start, time=add_minutes(None, -minutes, now))
    return [start, end] if has_concept(tokens, "slept", "sleep") else [call]


def apply_timing(call: ToolCall, tokens: Tokens, now: dt.datetime) -> list[ToolCall]:
    """Return `call` with its time, or two calls for "slept 12 to 1:30"."""
    call = replace(call, date=find_write_date(tokens, call.tool, now.date()))
    times = select_times(tokens, call.record_tool or call.tool)
    durations = select_kind(tokens, Kind.DURATION)
    period_tools = find_period_tools(call.tool)
    if period_tools and len(times) > 1:
        return [
            set_time(replace(call, tool=period_tools[index % 2]), token, tokens, now)
            for index, token in enumerate(times)
        ]
    if period_tools and times and has_concept(tokens, "until_now"):
        start, end = (replace(call, tool=tool) for tool in period_tools)
        return [set_time(start, times[0], tokens, now), end]
    if times and get_preceding_word(tokens, tokens.index(times[0])).text == "until":
        if not period_tools or times[0].is_upcoming:
            return [call]
        call = replace(call, tool=period_tools[1])
    if times:
        call = set_time(call, times[-1 if call.tool is Tool.UPDATE_RECORD else 0], tokens, now)
    elif durations and has_concept(tokens, "ongoing"):
        return [replace(call, time=add_minutes(None, -(durations[0].number or 0), now))]
    is_sleep = call.tool in (Tool.START_SLEEP, Tool.END_SLEEP)
    return expand_sleep_duration(call, tokens, now) if is_sleep else [call]

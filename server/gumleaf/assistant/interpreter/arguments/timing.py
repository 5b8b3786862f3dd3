"""Sets the time and date of a write, and expands a period into its two ends."""

import calendar
import datetime as dt
from dataclasses import replace
from itertools import cycle, takewhile

from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.arguments.quantities import select_times
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.tool_relations import find_period_tools
from gumleaf.assistant.interpreter.entities.dates import resolve_date
from gumleaf.assistant.interpreter.entities.times import get_preceding_word, resolve_clock
from gumleaf.assistant.interpreter.tokens import (
    Clock,
    Kind,
    Token,
    Tokens,
    has_concept,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import CARE_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

ARRIVAL_TOOLS = (Tool.SIGN_IN_CHILD, Tool.SIGN_IN_STAFF)
REPEATED_TOOLS = CARE_TOOLS - {Tool.RECORD_REST, Tool.RECORD_MEAL}
"""Each time of "checked at 1 and 1:10" is a record. Other tools take the first time."""


def find_dates(tokens: Tokens, today: dt.date, *, is_past: bool) -> list[dt.date | None]:
    """Return each day that is named, with None for today."""
    dates = [
        resolve_date(each, today, is_past=is_past)
        for each in select_kind(tokens, Kind.DATE, Kind.TIME)
        if each.date
    ]
    return list(dict.fromkeys(dates)) or [None]


def find_absent_dates(tokens: Tokens, today: dt.date) -> list[dt.date | None]:
    """Add the weekdays inside "Wednesday to Friday"."""
    dates = {date or today for date in find_dates(tokens, today, is_past=False)}
    for first, link, last in zip(tokens, tokens[1:], tokens[2:], strict=False):
        if (
            first.date
            and last.date
            and {first.date, last.date} <= dates
            and is_word(link, "range_link")
        ):
            days = (
                first.date + dt.timedelta(offset) for offset in range((last.date - first.date).days)
            )
            dates |= {day for day in days if day.weekday() < calendar.SATURDAY}
    return [None if date == today else date for date in sorted(dates)]


def resolve_time(token: Token, call: ToolCall, tokens: Tokens, now: dt.datetime) -> dt.time:
    is_morning = call.tool in ARRIVAL_TOOLS or has_concept(tokens, "morning", "breakfast")
    is_evening = call.date is not None or has_concept(tokens, "evening")
    latest = dt.time.max if is_evening else now.time()
    return resolve_clock(token.clock or Clock(0, 0), latest=latest, is_arrival=is_morning)


def add_minutes(time: dt.time | None, minutes: float, now: dt.datetime) -> dt.time:
    start = dt.datetime.combine(now.date(), time or now.time())
    return (start + dt.timedelta(minutes=minutes)).time().replace(second=0, microsecond=0)


def is_end_time(tokens: Tokens, *, default: bool) -> bool:
    """The nearest verb before the time tells which end of a period it is."""
    preceding = list(takewhile(lambda token: token.kind is not Kind.TIME, tokens))
    if preceding and preceding[-1].text == "from":
        return False
    for token in reversed(preceding):
        if token.concepts & {"wake", "up", "finish", "back", "came"}:
            return True
        if token.concepts & {"start", "sleep_start", "down"}:
            return False
    return default


def expand_duration(call: ToolCall, tokens: Tokens, now: dt.datetime) -> list[ToolCall]:
    """Work out the other end of "woke at 1 after 40 minutes" or "slept an hour from noon"."""
    period_tools = find_period_tools(call.tool)
    ends_later = call.time and call.tool is Tool.START_SLEEP and has_concept(tokens, "wake", "up")
    durations = [
        token
        for token in select_kind(tokens, Kind.DURATION)
        if not token.concepts or (ends_later and token.concepts == {"afterwards"})
    ]
    if not durations:
        return [call]
    minutes = durations[0].number or 0
    earlier_time = add_minutes(call.time, -minutes, now)
    if not call.time and has_concept(tokens, "ongoing"):
        return [replace(call, time=earlier_time)]
    if not period_tools:
        return [call]
    start, end = (replace(call, tool=tool) for tool in period_tools)
    is_past = has_word(tokens, "past_verb") or has_concept(tokens, "slept")
    if call == start and not call.time and not is_past:
        return [call]  # "Going on a 15 minute break."
    if durations[0].concepts:  # "Fell asleep at 10 and woke an hour later."
        return [start, replace(end, time=add_minutes(call.time, minutes, now))]
    if not call.time or is_end_time(tokens, default=call == end):
        return [replace(start, time=earlier_time), end]
    return [start, replace(end, time=add_minutes(call.time, minutes, now))]


def is_in_remark(token: Token, tokens: Tokens) -> bool:
    """Recognise the time in "sunscreen on everyone, we're going out at 3"."""
    return any(
        token in stretch and has_word(stretch, "finite_verb")
        for stretch in split_stretches(tokens)[1:]
    )


def follows_until(token: Token, tokens: Tokens) -> bool:
    return get_preceding_word(tokens, tokens.index(token)).text == "until"


def find_times(call: ToolCall, tokens: Tokens, now: dt.datetime) -> dict[Token, dt.time]:
    """A time later today is only a plan when it is in a remark or follows "until"."""
    times_by_token: dict[Token, dt.time] = {}
    for token in select_times(tokens, call.record_tool or call.tool):
        time = resolve_time(token, call, tokens, now)
        is_upcoming = time > now.time() and not call.date
        if not (
            is_upcoming
            and (
                is_in_remark(token, tokens) or (follows_until(token, tokens) and not times_by_token)
            )
        ):
            times_by_token[token] = time
    return times_by_token


def apply_timing(call: ToolCall, tokens: Tokens, now: dt.datetime) -> list[ToolCall]:
    """Return `call` with its time, or two calls for "slept 12 to 1:30"."""
    call = replace(call, date=find_dates(tokens, now.date(), is_past=True)[0])
    times_by_token = find_times(call, tokens, now)
    times = list(dict.fromkeys(times_by_token.values()))
    period_tools = find_period_tools(call.tool)
    if period_tools and times and (times[1:] or has_concept(tokens, "until_now")):
        # The end may be stated first: "woke at 11 after going down at 9:45".
        ends = zip(cycle(period_tools), sorted(times) if times[1:] else [*times, None])
        return [replace(call, tool=tool, time=time) for tool, time in ends]
    if any(follows_until(token, tokens) for token in list(times_by_token)[:1]):
        call, times = (replace(call, tool=period_tools[1]), times) if period_tools else (call, [])
    calls = [
        replace(call, time=time) for time in (times if call.tool in REPEATED_TOOLS else times[:1])
    ]
    return [expanded for each in calls or [call] for expanded in expand_duration(each, tokens, now)]

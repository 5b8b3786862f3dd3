"""Reads named days."""

import datetime as dt
from contextlib import suppress

from gumleaf.assistant.interpreter.entities.amounts import read_phrase_value
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    SpanMatch,
    Token,
    Tokens,
    get_text,
    get_token,
    merge_tokens,
)
from gumleaf.assistant.interpreter.vocabulary import is_word, skip_words

BARE_WEEKDAY = "bare_weekday"
"""The concept of a weekday that may be the coming one or the last one, depending on the tool."""

DateReading = tuple[int, dt.date]


def read_calendar(category: str, tokens: Tokens, index: int) -> tuple[int, int] | None:
    return read_phrase_value("calendar.yaml", category, tokens, index)


def find_nearest_date(day: int, month: int | None, today: dt.date) -> dt.date | None:
    candidates = []
    for year in (today.year - 1, today.year, today.year + 1):
        for candidate_month in range(1, 13) if month is None else (month,):
            with suppress(ValueError):
                candidates.append(dt.date(year, candidate_month, day))
    return min(candidates, key=lambda candidate: abs(candidate - today), default=None)


def read_day_number(tokens: Tokens, index: int) -> tuple[int, int] | None:
    index += get_text(tokens, index) == "the"
    token = get_token(tokens, index)
    if ordinal := read_calendar("ordinal", tokens, index):
        return ordinal
    if token.kind is not Kind.NUMBER or token.number is None or token.number not in range(1, 32):
        return None
    if token.number in (20, 30) and (units := read_calendar("ordinal", tokens, index + 1)):
        return units[0], int(token.number) + units[1]
    return skip_words(tokens, index + 1, "ordinal_suffix"), int(token.number)


def read_month(tokens: Tokens, index: int) -> tuple[int, int] | None:
    number = get_token(tokens, index + 1).number
    if get_text(tokens, index) == "/" and number is not None and number in range(1, 13):
        return index + 2 + 2 * (get_text(tokens, index + 2) == "/"), int(number)
    return read_calendar("month", tokens, index + (get_text(tokens, index) == "of"))


def read_calendar_date(tokens: Tokens, index: int, today: dt.date) -> DateReading | None:
    """Read "5 February", "Feb 5", "5/2" and "the 5th"."""
    leading_month = read_calendar("month", tokens, index)
    end, day = read_day_number(tokens, leading_month[0] if leading_month else index) or (0, None)
    if day is None:
        return None
    month = leading_month[1] if leading_month else None
    if month is None:
        end, month = read_month(tokens, end) or (end, None)
    follows_weekday = index > 0 and read_calendar("weekday", tokens, index - 1) is not None
    is_ordinal_alone = (
        (tokens[index].text == "the" or follows_weekday)
        and (is_word(get_token(tokens, end - 1), "ordinal_suffix") or day > 3)
        and get_token(tokens, end - 1).kind is Kind.WORD
        and (
            get_token(tokens, end).kind is not Kind.WORD
            or get_text(tokens, index - 1) == "on"
            or follows_weekday
            or is_word(get_token(tokens, end), "opener")
        )
    )
    date = find_nearest_date(day, month, today) if month or is_ordinal_alone else None
    return (end, date) if date else None


def find_week_offset(tokens: Tokens) -> int | None:
    readings = (read_calendar("week", tokens, index) for index in range(len(tokens)))
    return next((reading[1] for reading in readings if reading), None)


def build_date(span: Tokens, date: dt.date) -> Token:
    return merge_tokens(span, Kind.DATE)._replace(date=date)


def match_weekday(tokens: Tokens, index: int, today: dt.date) -> SpanMatch | None:
    modifier = tokens[index].text if tokens[index].text in ("last", "next", "this") else None
    end, weekday = read_calendar("weekday", tokens, index + bool(modifier)) or (index, None)
    if weekday is None:
        return None
    if reading := read_calendar_date(tokens, end, today):
        return reading[0], build_date(tokens[index : reading[0]], reading[1])
    if get_text(tokens, end) == "just" and is_word(get_token(tokens, end + 1), "elapsed"):
        modifier, end = "last", end + 2
    difference = weekday - today.weekday()
    week_offset = find_week_offset(tokens)
    if week_offset is not None:
        day_offset = difference + 7 * week_offset
    elif modifier == "last":
        day_offset = difference % 7 - 7
    else:
        day_offset = difference % 7 or 7 * (modifier == "next")
    token = build_date(tokens[index:end], today + dt.timedelta(days=day_offset))
    is_bare = modifier is None and week_offset is None
    return end, token._replace(concepts=frozenset({BARE_WEEKDAY})) if is_bare else token


def match_date(
    tokens: Tokens, index: int, today: dt.date, earlier_date: dt.date | None
) -> SpanMatch | None:
    for category, origin in (("day", today), ("step", earlier_date or today)):
        if relative_day := read_calendar(category, tokens, index):
            end, day_offset = relative_day
            token = build_date(tokens[index:end], origin + dt.timedelta(days=day_offset))
            concepts = frozenset({"evening"} if tokens[end - 1].text.endswith("night") else ())
            return end, token._replace(is_today=token.date == today, concepts=concepts)
    if reading := read_calendar_date(tokens, index, today):
        return reading[0], build_date(tokens[index : reading[0]], reading[1])
    return match_weekday(tokens, index, today)


def resolve_date(token: Token, today: dt.date, *, is_past: bool) -> dt.date | None:
    """Return the token's date, or None for today."""
    if token.date is None or token.date == today:
        return None
    is_last_week = is_past and BARE_WEEKDAY in token.concepts
    return token.date - dt.timedelta(days=7) if is_last_week else token.date

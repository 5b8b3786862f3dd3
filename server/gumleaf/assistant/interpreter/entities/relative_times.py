"""Reads the times that count from now or from an earlier time."""

import datetime as dt

from gumleaf.assistant.interpreter.annotation.concepts import states_event, tag_concepts
from gumleaf.assistant.interpreter.entities.times import FRACTION_MINUTES, build_time
from gumleaf.assistant.interpreter.tokens import (
    Clock,
    Kind,
    SpanMatch,
    Token,
    Tokens,
    get_text,
    get_token,
    has_concept,
    has_kind,
    select_kind,
)
from gumleaf.assistant.interpreter.vocabulary import is_word, skip_words


def build_past_time(span: Tokens, duration: Token, now: dt.datetime) -> Token:
    """The subtraction is in UTC, so that it spans a clock change."""
    instant = now.astimezone(dt.UTC) - dt.timedelta(minutes=duration.number or 0)
    local = instant.astimezone(now.tzinfo)
    token = build_time(span, Clock(local.hour, local.minute, is_exact=True))
    return token._replace(date=None if local.date() == now.date() else local.date())


def counts_from_now(tokens: Tokens, index: int) -> bool:
    """Tell whether tokens[index] means "ago", unlike the "before" of "5 minutes before pickup"."""
    word, origin = get_token(tokens, index), get_token(tokens, index + 1)
    if word.text == "before":
        return is_word(origin, "opener")
    return word.text == "ago" or (is_word(word, "ago") and not is_word(origin, "other_origin"))


def match_relative_time(tokens: Tokens, index: int, now: dt.datetime) -> SpanMatch | None:
    """Match "ten minutes ago", "15 ago" and the second-language "before ten minutes"."""
    token, following = tokens[index], get_token(tokens, index + 1)
    if token.text == "before" and following.kind is Kind.DURATION:
        if is_word(get_token(tokens, index + 2), "auxiliary"):
            return None  # "Before ten minutes were up."
        return index + 2, build_past_time([token, following], following, now)
    is_bare = token.kind is Kind.NUMBER and token.number is not None and following.text == "ago"
    if token.kind is not Kind.DURATION and not is_bare:
        return None
    last_index = skip_words(tokens, index + 1, "approximation_suffix")
    if not counts_from_now(tokens, last_index):
        return None
    return last_index + 1, build_past_time(tokens[index : last_index + 1], token, now)


def is_bare_correction(tokens: Tokens) -> bool:
    tagged = tag_concepts(tokens)
    return not (
        has_kind(tagged, Kind.CHILD) or states_event(tagged) or has_concept(tagged, "another")
    )


def match_hourless_time(
    tokens: Tokens, index: int, now: dt.datetime, earlier_time: dt.time | None
) -> SpanMatch | None:
    """Match "at ten past" as the latest such time, and "3 till ten past" as 3:10.

    A correction such as "make it ten past" is the nearest such time to `earlier_time`.
    """
    token, direction = tokens[index], get_text(tokens, index + 1)
    minutes = FRACTION_MINUTES.get(token.text) or token.number or (token.clock and token.clock.hour)
    is_last = get_token(tokens, index + 2).kind is Kind.PUNCTUATION
    if not minutes or minutes > 30 or not (direction == "past" or (direction == "to" and is_last)):
        return None
    minute = int(minutes if direction == "past" else 60 - minutes)
    clock = Clock((now.hour - (minute > now.minute)) % 24, minute, is_exact=True)
    if earlier_time and is_bare_correction(tokens):
        hour_offset = round((earlier_time.minute - minute) / 60)  # The nearest such time.
        clock = Clock((earlier_time.hour + hour_offset) % 24, minute, is_exact=True)
    earlier_clocks = [
        each.clock
        for each in select_kind(tokens[:index], Kind.TIME)
        if each.clock and each.clock.minute < minute
    ]
    if earlier_clocks and direction == "past":  # "Ava at 9 and Leo at quarter past."
        clock = earlier_clocks[-1]._replace(minute=minute)
    start = get_token(tokens, index - 2).clock
    if start and is_word(get_token(tokens, index - 1), "range_link"):
        clock = Clock((start.hour + (minute <= start.minute)) % 24, minute, start.is_exact)
    return index + 2, build_time(tokens[index : index + 2], clock)

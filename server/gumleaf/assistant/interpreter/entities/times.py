"""Reads times of day, and chooses between am and pm."""

import datetime as dt

from gumleaf.assistant.interpreter.entities.amounts import read_phrase_value
from gumleaf.assistant.interpreter.tokens import (
    Clock,
    Kind,
    SpanMatch,
    Token,
    Tokens,
    get_text,
    get_token,
    merge_tokens,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

OPENING_TIME = dt.time(6)
CLOSING_TIME = dt.time(19)
FRACTION_MINUTES = {"quarter": 15, "half": 30}
MIN_NUMERIC_TIME = 600
SPOKEN_OFFSETS = (5, 10, 20, 25)


def build_time(span: Tokens, clock: Clock) -> Token:
    return merge_tokens(span, Kind.TIME)._replace(clock=clock)


def read_hour(tokens: Tokens, index: int) -> tuple[int, Clock] | None:
    if named_hour := read_phrase_value("clock.yaml", "hour", tokens, index):
        return named_hour[0], Clock(named_hour[1], 0, is_exact=True)
    token = get_token(tokens, index)
    hour, minute = divmod(int(token.number or 0), 60)
    previous = get_token(tokens, index - 1)
    is_late_hour = hour >= OPENING_TIME.hour and (minute > 0 or is_word(previous, "range_link"))
    if token.kind is Kind.DURATION and 0 < hour < 24 and (previous.text == "at" or is_late_hour):
        return index + 1, Clock(hour, minute, is_exact=hour > 12)  # "At 9h15."
    return (index + 1, token.clock) if token.kind is Kind.NUMBER and token.clock else None


def get_preceding_word(tokens: Tokens, index: int) -> Token:
    return get_token(tokens, skip_words(tokens, index - 1, "approximation", step=-1))


def is_range_start(tokens: Tokens, index: int) -> bool:
    """Tell "slept ten to twelve" (a range) from "at ten to twelve" (11:50)."""
    token = tokens[index]
    if token.kind is not Kind.NUMBER or token.number in (20, 25):
        return False
    if token.number not in SPOKEN_OFFSETS:
        return True
    preceding = get_preceding_word(tokens, index)
    is_one_end = is_word(preceding, "range_link") or is_word(
        get_token(tokens, index + 3), "range_link"
    )
    if is_word(preceding, "instant_preposition") or is_one_end or token.number == 5:
        return False
    return has_word(tokens[max(index - 4, 0) : index], "range_cue")


def read_offset_time(tokens: Tokens, index: int) -> tuple[int, Clock] | None:
    """Read "quarter past one", "five to two" and "half twelve"."""
    token, direction = tokens[index], get_token(tokens, index + 1)
    minutes = FRACTION_MINUTES.get(token.text) or token.number
    if not minutes or minutes > 30 or token.kind is Kind.AMOUNT:
        return None
    is_before = is_word(direction, "before_hour")
    has_direction = is_before or is_word(direction, "after_hour")
    if not has_direction and token.text != "half":
        return None
    end, clock = read_hour(tokens, index + 1 + has_direction) or (index, None)
    if clock is None or clock.minute or (tokens[end - 1].number or 0) > 12:
        return None
    if not is_before:
        return end, clock._replace(minute=int(minutes))
    if is_range_start(tokens, index):
        return None
    return end, Clock((clock.hour - 1) % 24 or 12, 60 - max(int(minutes), 1), clock.is_exact)


def read_joined_time(tokens: Tokens, index: int) -> tuple[int, Clock] | None:
    """Read "at seven and thirty", but not the two times of "at nine and ten"."""
    hour, minutes = tokens[index], get_token(tokens, index + 2)
    has_preposition = is_word(get_token(tokens, index - 1), "joined_time_preposition")
    if get_text(tokens, index + 1) != "and" or is_word(
        get_token(tokens, index + 3), "after_volume"
    ):
        return None
    if hour.number not in range(1, 13) or minutes.kind is not Kind.NUMBER:
        return None
    hour_value, minute = int(hour.number or 0), int(minutes.number or 0)
    is_spoken = minutes.end - minutes.start > 2 and minute != hour_value + 1
    signs = (has_preposition, minute > 12, is_spoken)
    is_minute = minute in range(5, 60, 5) and sum(signs) > 1
    return (index + 3, Clock(hour_value, minute)) if is_minute else None


def is_written_as_time(number: float, length: int) -> bool:
    """Recognise "9.45", "0945" and "nine forty five", but not "750" or "eight hundred"."""
    may_be_volume = number in range(0, 1000, 50) and length != 4
    return number % 1 > 0 or (number >= MIN_NUMERIC_TIME and not may_be_volume)


def has_time_context(tokens: Tokens, index: int) -> bool:
    """Tell whether the words around a bare number make it a time."""
    token, following = tokens[index], get_token(tokens, index + 1)
    preceding = get_preceding_word(tokens, index)
    is_volume = (token.number or 0) > 12 and is_word(get_token(tokens, index - 1), "own")
    is_bottle_change = preceding.text in ("from", "to") and any(
        each.text == "bottle" for each in tokens[:index]
    )
    is_bottle_change |= preceding.text == "at" and get_text(tokens, index - 2) == "stopped"
    is_bottle_change |= (
        preceding.text == "from" and get_token(tokens, index - 2).kind is Kind.AMOUNT
    )
    is_volume |= is_bottle_change and (token.number or 0) > 24
    is_count = is_word(following, "counted_noun") or (
        preceding.text in ("after", "before")
        and following.kind is Kind.WORD
        and following.text.endswith("s")
        and not is_word(following, "function_word")
    )
    if is_volume or (is_count and token.number is not None):
        return False
    if token.number is None or is_word(preceding, "time_preposition"):
        return True
    if is_written_as_time(token.number, token.end - token.start):
        return True
    other_end = get_token(tokens, skip_words(tokens, index + 2, "approximation"))
    if is_word(following, "range_link") and (other_end.clock or other_end.text in FRACTION_MINUTES):
        return token.number <= 24 or has_word(tokens[:index], "range_cue")
    link_index = skip_words(tokens, index - 1, "approximation", step=-1)
    is_linked = is_word(preceding, "range_link") or (
        preceding.text == "and" and any(each.text == "between" for each in tokens[:link_index][-4:])
    )
    return (
        is_linked
        and get_token(tokens, link_index - 1).clock is not None
        and (token.number <= 24 or has_word(tokens[:index], "range_cue"))
    )


def match_time(tokens: Tokens, index: int) -> SpanMatch | None:
    reading = (
        read_offset_time(tokens, index)
        or read_joined_time(tokens, index)
        or read_hour(tokens, index)
    )
    if reading is None:
        return None
    end, clock = reading
    end = skip_words(tokens, end, "time_suffix")
    meridiem = read_phrase_value("clock.yaml", "meridiem", tokens, end)
    is_bare_number = end == index + 1 and tokens[index].kind is Kind.NUMBER and not meridiem
    if is_bare_number and not has_time_context(tokens, index):
        return None
    if meridiem := meridiem or read_phrase_value("clock.yaml", "daypart", tokens, end):
        end, hour_offset = meridiem
        if clock.hour <= 12 and not (clock.hour == 12 and tokens[end - 1].text == "morning"):
            clock = Clock(clock.hour % 12 + hour_offset, clock.minute, is_exact=True)
    return end, build_time(tokens[index:end], clock)


def resolve_clock(clock: Clock, *, latest: dt.time, is_arrival: bool = False) -> dt.time:
    """Choose the reading within opening hours; of two, the last one not after `latest`."""
    if clock.is_exact:
        return dt.time(clock.hour, clock.minute)
    morning = dt.time(clock.hour % 12, clock.minute)
    evening = dt.time(clock.hour % 12 + 12, clock.minute)
    if morning < OPENING_TIME:
        return evening
    return morning if is_arrival or evening > min(CLOSING_TIME, latest) else evening

"""Reads bottle amounts and durations."""

from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    SpanMatch,
    Tokens,
    get_text,
    get_token,
    merge_tokens,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

BODY_TEMPERATURES = range(35, 43)
MIN_FEED_ML = 10
ML_PER_OUNCE = 30
MINUTES_PER_HOUR = 60


def match_amount(tokens: Tokens, index: int) -> SpanMatch | None:
    value, unit = tokens[index].number, get_token(tokens, index + 1)
    if (clock := tokens[index].clock) and value is None and is_word(unit, "millilitre"):
        value = clock.hour * 100 + clock.minute  # Dictation writes "one twenty mils" as "1:20".
    if value is None:
        return None
    amount = merge_tokens(tokens[index : index + 2], Kind.AMOUNT)
    if value % 1 and int(value) in BODY_TEMPERATURES and not is_word(unit, "millilitre"):
        return index + 1, tokens[index]._replace(concepts=frozenset({"temperature"}))
    if is_word(unit, "millilitre"):
        concepts = frozenset({"dose"} if 0 < value < MIN_FEED_ML else ())
        return index + 2, amount._replace(number=value, concepts=concepts)
    if is_word(unit, "ounce"):
        return index + 2, amount._replace(number=value * ML_PER_OUNCE, ounces=value)
    verb = get_token(tokens, skip_words(tokens, index - 1, "approximation", step=-1))
    is_drunk = is_word(verb, "consumed") and value < MIN_FEED_ML
    if is_drunk and unit.kind is Kind.PUNCTUATION and has_word(tokens[:index], "ounce"):
        amount = merge_tokens([tokens[index]], Kind.AMOUNT)  # "Of the 6 ounces he drank 5."
        return index + 1, amount._replace(number=value * ML_PER_OUNCE, ounces=value)
    return None


def read_phrase_value(
    file_name: str, category: str, tokens: Tokens, index: int
) -> tuple[int, int] | None:
    """Match a phrase listed under "<category> <value>"; return the next index and the value."""
    match = load_matcher(file_name).match_longest(tokens, index)
    if match is None or not match.name.startswith(f"{category} "):
        return None
    return match.end, int(match.name.removeprefix(category))


def read_duration_part(tokens: Tokens, index: int) -> tuple[int, float] | None:
    if phrase := read_phrase_value("clock.yaml", "minutes", tokens, index):
        return phrase
    token, unit = get_token(tokens, index), get_token(tokens, index + 1)
    if token.kind is not Kind.NUMBER or token.number is None:
        return None
    if is_word(unit, "hour"):
        return index + 2, token.number * MINUTES_PER_HOUR
    return (index + 2, token.number) if is_word(unit, "minute") else None


def match_duration(tokens: Tokens, index: int) -> SpanMatch | None:
    """Match "45 minutes", "half an hour" and "an hour and 20"."""
    part = read_duration_part(tokens, index)
    if part is None or part[1] > 24 * MINUTES_PER_HOUR:
        return None
    end, minutes = part
    if is_word(tokens[end - 1], "hour"):
        extra_index = end + (get_text(tokens, end) == "and")
        extra = get_token(tokens, extra_index)
        if extra.kind is Kind.NUMBER and extra.number and extra.number < MINUTES_PER_HOUR:
            minutes += extra.number
            end = extra_index + 1 + is_word(get_token(tokens, extra_index + 1), "minute")
    return end, merge_tokens(tokens[index:end], Kind.DURATION)._replace(number=minutes)

"""Reads digits and number words. A number keeps both readings: "one fifty" is 150 and 1:50."""

from functools import cache

from gumleaf.assistant.interpreter.tokens import (
    Clock,
    Kind,
    SpanMatch,
    Token,
    Tokens,
    get_text,
    get_token,
    merge_tokens,
    replace_spans,
)
from gumleaf.assistant.interpreter.vocabulary import is_word, load_lists

LARGEST_LITERAL = 12
"""Numbers up to this stay literal, so that the vocabulary can list "number 2"."""


@cache
def load_number_words() -> dict[str, int]:
    lists = load_lists("number_words.yaml")
    return {word: int(value) for value, words in lists.items() for word in words}


def build_clock(hour: int, minute: int, *, is_zero_padded: bool = False) -> Clock | None:
    if hour > 23 or minute > 59:
        return None
    # "01:30" is typed for the afternoon too, so padding is decisive only from 06:00.
    return Clock(hour, minute, is_exact=hour > 12 or hour == 0 or (is_zero_padded and hour >= 6))


def build_number(span: Tokens, value: float | None, clock: Clock | None) -> Token:
    token = merge_tokens(span, Kind.NUMBER)._replace(number=value, clock=clock)
    if value is not None and value <= LARGEST_LITERAL and value == int(value):
        return token._replace(text=str(int(value)))
    return token


def parse_digits(token: Token) -> Token:
    text = token.text
    hour, _, minute = text.replace(".", ":").partition(":")
    if not minute and len(text) in (3, 4):
        hour, minute = text[:-2], text[-2:]
    clock = None
    if len(minute) != 1 and text != "0":
        clock = build_clock(int(hour), int(minute or 0), is_zero_padded=text.startswith("0"))
    return build_number([token], None if ":" in text else float(text), clock)


def read_tens(tokens: Tokens, index: int) -> tuple[int, int] | None:
    """Read number words below 100 and return the next index and the value."""
    number_words = load_number_words()
    value = number_words.get(get_text(tokens, index))
    if value is None:
        return None
    units = number_words.get(get_text(tokens, index + 1), 0)
    if value >= 20 and 0 < units < 10 and get_text(tokens, index + 2) != "hundred":
        return index + 2, value + units
    return index + 1, value


def read_hundreds(tokens: Tokens, index: int) -> tuple[int, int] | None:
    """Read "a hundred and twenty" and return the next index and the value."""
    end, multiplier = read_tens(tokens, index) or (index + (tokens[index].text == "a"), 1)
    if get_text(tokens, end) != "hundred":
        return None
    remainder_index = end + 1 + (get_text(tokens, end + 1) == "and")
    end, remainder = read_tens(tokens, remainder_index) or (end + 1, 0)
    return end, multiplier * 100 + remainder


def match_number(tokens: Tokens, index: int) -> SpanMatch | None:
    token = tokens[index]
    if token.text[0] in "0123456789":
        return (index + 1, parse_digits(token)) if token.kind is Kind.NUMBER else None
    reading = read_hundreds(tokens, index) or read_tens(tokens, index)
    if reading is None:
        return None
    end, value = reading
    hour = value // 100 if value in range(600, 2400, 100) else value  # "Fourteen hundred."
    return end, build_number(tokens[index:end], value, build_clock(hour, 0) if value else None)


def match_compound(tokens: Tokens, index: int) -> SpanMatch | None:
    """Join "eight fifteen", "one oh five", "one two zero" and "four and a half"."""
    first = tokens[index].number
    if first is None or first != int(first):
        return None
    if [token.text for token in tokens[index + 1 : index + 4]] == ["and", "a", "half"]:
        return index + 4, build_number(tokens[index : index + 4], first + 0.5, None)
    digits = [token.number for token in tokens[index : index + 3]]
    if len(digits) == 3 and all(digit in range(10) for digit in digits) and digits[2] in (0, 5):
        value = int("".join(token.text for token in tokens[index : index + 3]))
        return index + 3, build_number(tokens[index : index + 3], value, None)
    has_zero = is_word(get_token(tokens, index + 1), "spoken_zero")
    end = index + 2 + has_zero
    second_token = get_token(tokens, end - 1)
    second = second_token.number
    if second is None or second != int(second) or not 0 < first < 20 or second > 99:
        return None
    is_two_digits = second >= 10 or second_token.end - second_token.start == 2
    is_time_then_amount = get_text(tokens, index - 1) == "at" and is_word(
        get_token(tokens, end), "millilitre"
    )
    if is_two_digits == has_zero or is_time_then_amount:
        return None
    clock = build_clock(int(first), int(second))
    return end, build_number(tokens[index:end], first * 100 + second, clock)


def parse_numbers(tokens: Tokens) -> list[Token]:
    return replace_spans(replace_spans(tokens, match_number), match_compound)

"""Decides which numbers of a clause are times and which are bottle amounts."""

from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    get_token,
    has_concept,
    has_kind,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import is_word

MIN_BARE_AMOUNT_ML = 13
MAX_BARE_AMOUNT_ML = 600


def is_amount(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if token.kind is not Kind.NUMBER or token.number is None:
        return token.kind is Kind.AMOUNT
    if is_word(get_token(tokens, index + 1), "counted_noun") or token.number % 1:
        return False
    has_other_number = len(select_kind(tokens, Kind.AMOUNT, Kind.NUMBER)) > 1
    if token.clock and token.number >= MAX_BARE_AMOUNT_ML and has_other_number:
        return False
    return (
        token.number >= MIN_BARE_AMOUNT_ML
        or token.number == 0
        or (
            token.number == 10
            and (
                has_concept(tokens, "leftover") or is_word(get_token(tokens, index - 1), "consumed")
            )
        )
    )


def has_quantity(tokens: Tokens) -> bool:
    """Count an ignored number too, but not the ones in "a wet one" and "those two"."""
    return any(token.number not in (None, 1, 2) for token in tokens)


def is_time(tokens: Tokens, index: int, tool: Tool) -> bool:
    token = tokens[index]
    if token.kind is not Kind.NUMBER:
        return token.kind is Kind.TIME
    # Dictation writes "ate" as "eight", and repeats an amount as "one eight".
    is_spelt_out = token.text.isdigit() and token.end - token.start > 2
    is_stray = is_spelt_out and (tool is Tool.RECORD_MEAL or has_kind(tokens, Kind.AMOUNT))
    if is_stray or is_word(get_token(tokens, index - 1), "consumed"):
        return False
    return not (tool is Tool.RECORD_BOTTLE and is_amount(tokens, index))


def select_times(tokens: Tokens, tool: Tool) -> list[Token]:
    """Return each distinct time."""
    times = (token for index, token in enumerate(tokens) if is_time(tokens, index, tool))
    return list({token.clock: token for token in times if token.clock}.values())

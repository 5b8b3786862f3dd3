"""Decides which numbers of a clause are times and which are bottle amounts."""

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.entities.times import get_preceding_word
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Token,
    Tokens,
    get_token,
    has_concept,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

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
        or (token.number == 10 and is_word(get_token(tokens, index - 1), "consumed"))
    )


def is_bare_time(tokens: Tokens, index: int) -> bool:
    """Tell the time in "zoe asleep 1345" from the counts in "2 bites" and "a wet one"."""
    token, previous = tokens[index], get_token(tokens, index - 1)
    following = get_token(tokens, index + 1)
    if token.kind is not Kind.NUMBER or token.clock is None:
        return False
    is_count = token.number is not None and is_word(following, "counted_noun")
    if token.concepts or token.continues_phrase or is_count:
        return False
    if token.number is None or token.number >= 100 or token.number % 1:
        # "Max 120" is a bottle, but "Max asleep 120" is 1:20.
        is_volume = token.number in range(100, MAX_BARE_AMOUNT_ML) and token.end - token.start == 3
        return not (is_volume and is_word(previous, "before_volume"))
    if token.number == 1 and token.end - token.start > 1 and not is_word(previous, "approximation"):
        return False
    is_last = following.kind is not Kind.WORD or is_word(following, "after_bare_time")
    return token.number <= 12 and is_last and is_word(previous, "before_bare_time")


def select_times(tokens: Tokens, tool: Tool) -> list[Token]:
    def is_time(index: int) -> bool:
        if tokens[index].kind is Kind.TIME:
            return True
        if tool is Tool.RECORD_HEADCOUNT and tokens[index].text != Kind.NUMBER.placeholder:
            return False
        is_bottle_amount = tool is Tool.RECORD_BOTTLE and is_amount(tokens, index)
        return is_bare_time(tokens, index) and not is_bottle_amount

    times = [token for index, token in enumerate(tokens) if is_time(index)]
    stated = [token for token in times if token.mood is not Mood.NEGATED]
    return stated if stated or split_stretches(tokens)[1:] else times


def is_total(tokens: Tokens, index: int) -> bool:
    return is_word(get_token(tokens, index - 1), "total_link")


def is_leftover(tokens: Tokens, index: int) -> bool:
    if is_total(tokens, index):
        return False
    previous_index = skip_words(tokens, index - 1, "approximation", step=-1)
    while get_token(tokens, previous_index).continues_phrase:
        previous_index -= 1
    # "Left" belongs to the next number in "150, left 20", but not in "20 left out of 150".
    has_competing_number = any(
        get_token(tokens, later).kind in (Kind.AMOUNT, Kind.NUMBER) and not is_total(tokens, later)
        for later in range(index + 1, index + 5)
    )
    is_followed = (
        has_concept(tokens[index + 1 : index + 3], "leftover") and not has_competing_number
    )
    previous = get_token(tokens, previous_index)
    return is_followed or "leftover" in previous.concepts or previous.text == "last"


def find_amount_drunk(tokens: Tokens) -> Token | None:
    """Return what the child drank, which may differ from what was offered."""
    indexes = [
        index
        for index, token in enumerate(tokens)
        if is_amount(tokens, index) and token.mood is not Mood.NEGATED
    ]
    leftovers = [tokens[index] for index in indexes if is_leftover(tokens, index)]
    amounts = [tokens[index] for index in indexes if not is_leftover(tokens, index)]
    concepts = collect_concepts(tokens, Mood.ASSERTED)
    verbs = [get_preceding_word(tokens, index) for index in indexes]
    was_drunk = has_word(verbs, "consumed") or has_concept(verbs, "drink", "implied_all")
    if "portion_none" in concepts and not was_drunk:
        return Token(Kind.AMOUNT.placeholder, number=0)
    # With an amount for each of several children, the card asks instead of guessing the order.
    if not amounts or 1 < len(amounts) == len(select_kind(tokens, Kind.CHILD)):
        return None
    smallest = min(amounts, key=lambda token: token.number or 0)
    volume = smallest.number or 0
    if len(amounts) > 1 and "another" in concepts and "offer" not in concepts:
        volume = sum(token.number or 0 for token in amounts)
    elif len(amounts) == 1 and leftovers and (not was_drunk or has_word(verbs, "have")):
        volume -= leftovers[0].number or 0
    elif len(amounts) == 1 and "half" in concepts and not has_concept(tokens, "half_bottle"):
        volume /= 2
    return smallest if volume == smallest.number else smallest._replace(number=volume, ounces=None)

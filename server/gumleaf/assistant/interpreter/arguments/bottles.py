"""Works out what a child drank, which may differ from what was offered."""

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts
from gumleaf.assistant.interpreter.arguments.quantities import is_amount
from gumleaf.assistant.interpreter.entities.times import get_preceding_word
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Token,
    Tokens,
    get_text,
    get_token,
    has_concept,
    select_kind,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words


def is_total(tokens: Tokens, index: int) -> bool:
    return is_word(get_token(tokens, skip_words(tokens, index - 1, "own", step=-1)), "total_link")


def is_offered(tokens: Tokens, index: int) -> bool:
    """Recognise the first amount of "made up 210, he stopped at 170"."""
    is_first = not any(is_amount(tokens, earlier) for earlier in range(index))
    return is_total(tokens, index) or (is_first and has_concept(tokens[:index], "offer"))


def is_leftover(tokens: Tokens, index: int) -> bool:
    if is_total(tokens, index):
        return False
    previous_index = skip_words(tokens, index - 1, "approximation", step=-1)
    while get_token(tokens, previous_index).continues_phrase:
        previous_index -= 1
    # "Left" belongs to the next number in "150, left 20", but not in "20 left out of 150".
    is_closed = has_concept([get_token(tokens, index + 1)], "leftover") and (
        get_token(tokens, index + 2).kind is Kind.PUNCTUATION
    )
    has_competing_number = not is_closed and any(
        get_token(tokens, later).kind in (Kind.AMOUNT, Kind.NUMBER) and not is_total(tokens, later)
        for later in range(index + 1, index + 5)
    )
    is_followed = (
        has_concept(tokens[index + 1 : index + 3], "leftover") and not has_competing_number
    )
    previous = get_token(tokens, previous_index)
    return is_followed or "leftover" in previous.concepts or previous.text == "last"


def is_stated_as_drunk(tokens: Tokens, index: int) -> bool:
    if "offer" in get_token(tokens, index + 1).concepts and get_text(tokens, index + 1) != "out":
        return False
    if get_text(tokens, index + 1) == "drunk":
        return True
    verb_index = skip_words(tokens, index - 1, "approximation", step=-1)
    verbs = tokens[max(verb_index - 1, 0) : verb_index + 1]
    return has_word(verbs[-1:], "consumed") or has_concept(verbs, "drink", "eat", "implied_all")


def is_bottle_size(tokens: Tokens, index: int) -> bool:
    """Recognise the amounts in "refused her 180 ml" and "offered 150, she refused it"."""
    is_described = has_word(tokens[max(index - 2, 0) : index], "own")
    return is_described or has_concept(tokens[:index], "offer", "trial")


def compute_volume(tokens: Tokens, volumes: dict[int, float], leftover: float) -> float | None:
    """`volumes` is by token index. Return None when their relation is unclear, so the card asks."""
    index = min(volumes, key=volumes.__getitem__)
    volume = volumes[index]
    if len(set(volumes.values())) > 1:
        is_top_up = any("another" in tokens[each - 1].concepts for each in list(volumes)[1:])
        if is_top_up and not has_concept(tokens, "offer"):
            return sum(volumes.values())
        is_part = (
            is_stated_as_drunk(tokens, index)
            or get_token(tokens, index - 1).kind is Kind.PUNCTUATION
            or (
                all(is_offered(tokens, other) for other in volumes if other != index)
                and (
                    has_word(tokens[:index][-3:], "partial_intake")
                    or is_total(tokens, max(volumes))
                )
            )
        )
        return volume if is_part and len(select_kind(tokens, Kind.CHILD)) < len(volumes) else None
    if leftover:
        verb = get_preceding_word(tokens, index)
        return (
            volume
            if is_stated_as_drunk(tokens, index) and not is_word(verb, "have")
            else volume - leftover
        )
    if has_concept(tokens, "half") and not has_concept(tokens, "half_bottle"):
        return volume / 2
    return None if has_concept(tokens, "fraction") else volume


def find_amount_drunk(tokens: Tokens) -> Token | None:
    volumes = {i: token.number or 0 for i, token in enumerate(tokens) if is_amount(tokens, i)}
    leftovers = [volumes.pop(index) for index in list(volumes) if is_leftover(tokens, index)]
    is_refused = "portion_none" in collect_concepts(tokens, Mood.ASSERTED)
    if is_refused and not any(is_stated_as_drunk(tokens, index) for index in volumes):
        is_certain = all(is_bottle_size(tokens, index) or not volumes[index] for index in volumes)
        return Token(Kind.AMOUNT.placeholder, number=0) if is_certain else None
    volume = compute_volume(tokens, volumes, sum(leftovers[:1])) if volumes else None
    if volume is None:
        return None
    # A stated amount keeps its ounces.
    stated = (tokens[index] for index in volumes if volumes[index] == volume)
    return next(stated, Token(Kind.AMOUNT.placeholder, number=volume))

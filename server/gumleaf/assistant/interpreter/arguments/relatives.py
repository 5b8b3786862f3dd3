"""Reads the relative or other adult that a clause names."""

from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    get_token,
    quote_tokens,
)
from gumleaf.assistant.interpreter.vocabulary import is_word

RELATIONS = (
    *("emergency", "mother", "father", "grandmother", "grandfather"),
    *("aunt", "uncle", "sibling", "carer", "parent"),
)


def find_relation(tokens: Tokens) -> str | None:
    return next((name for token in tokens for name in RELATIONS if is_word(token, name)), None)


def find_collector(tokens: Tokens, request_text: str) -> str | None:
    """Return who collected a child, in the user's words: "dad", "Aunty Jo", "Karen"."""

    def is_adult_name(index: int) -> bool:
        token = get_token(tokens, index)
        is_child = token.kind is Kind.CHILD and token.reference and token.reference.candidate_ids
        is_name = token.kind in (Kind.WORD, Kind.CHILD, Kind.STAFF) and not token.concepts
        is_capitalised = quote_tokens([token], request_text).istitle()
        return is_name and is_capitalised and not is_child and not is_word(token, "function_word")

    for index, token in enumerate(tokens):
        is_agent = is_word(get_token(tokens, index - 1), "agent_marker") or (
            "collect" in get_token(tokens, index + 1).concepts
        )
        if is_word(token, "relative") or (is_agent and is_adult_name(index)):
            end = index + 1
            while is_adult_name(end):
                end += 1
            return quote_tokens(tokens[index:end], request_text)
    return None

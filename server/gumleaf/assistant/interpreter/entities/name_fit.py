"""Scores how well a name fits between the words around it."""

from functools import cache

from gumleaf.assistant.interpreter.text.language_model import load_language_model
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    get_text,
    get_token,
)
from gumleaf.assistant.interpreter.vocabulary import is_word, load_lists

MIN_FIT = -1.0
GOOD_FIT = 0.5
STRONG_FIT = 1.8
SLOT_BONUS = 2.0


@cache
def load_given_names() -> frozenset[str]:
    return frozenset({*load_lists("given_names.yaml")["names"], *load_lists("nicknames.yaml")})


def score_name_fit(tokens: Tokens, start: int, end: int, kind: Kind = Kind.CHILD) -> float:
    """Score a name over tokens[start:end], together with the surname in "know a williams"."""
    if get_token(tokens, end).kind is Kind.CHILD and end - start > 1:
        end += 1
    previous_index = start - 1 - (get_text(tokens, start - 1) in ("in", "out"))
    is_slot = kind is Kind.CHILD and (
        is_word(get_token(tokens, previous_index), "before_child")
        or get_text(tokens, end) == "family"
    )
    return (
        load_language_model().score_fit(kind.placeholder, tokens, start, end) + SLOT_BONUS * is_slot
    )

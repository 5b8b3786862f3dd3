"""Scores how well a name fits between the words around it."""

import math
from functools import cache

from gumleaf.assistant.interpreter.linear_model import load_models
from gumleaf.assistant.interpreter.text.language_model import get_symbol
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, get_text, get_token
from gumleaf.assistant.interpreter.vocabulary import load_lists

SLOT_KINDS = (Kind.CHILD, Kind.STAFF, Kind.ROOM, Kind.CENTRE, Kind.WORD)
"""The labels of the slot model."""
CONTEXT_LENGTH = 3
WINDOWS = ((0, 0), (1, 0), (2, 0), (3, 0), (0, 1), (0, 2), (0, 3), (1, 1), (2, 1), (1, 2))
"""The number of words before and after the slot in each n-gram."""
# These put the model's log-odds on the scale of LanguageModel.score_fit, where 0 is chance.
FIT_SCALE = 0.6
FIT_OFFSETS = {Kind.CHILD: 1.0, Kind.STAFF: 2.0, Kind.ROOM: 2.0, Kind.CENTRE: 2.0}
MIN_FIT = -1.0
GOOD_FIT = 0.5
STRONG_FIT = 1.8


@cache
def load_given_names() -> frozenset[str]:
    return frozenset({*load_lists("given_names.yaml")["names"], *load_lists("nicknames.yaml")})


def extract_slot_features(tokens: Tokens, start: int, end: int) -> list[str]:
    """Describe the words around tokens[start:end], without the span itself."""
    before = [get_symbol(get_text(tokens, start - 1 - offset)) for offset in range(CONTEXT_LENGTH)]
    after = [get_symbol(get_text(tokens, end + offset)) for offset in range(CONTEXT_LENGTH)]
    return [
        *(" ".join([*before[:left], "_", *after[:right]]) for left, right in WINDOWS),
        *(f"before:{word}" for word in before[1:]),
        *(f"after:{word}" for word in after[1:]),
    ]


def score_name_fits(tokens: Tokens, start: int, end: int) -> dict[Kind, float]:
    """Score each kind of name over tokens[start:end], with the surname in "know a williams"."""
    if get_token(tokens, end).kind is Kind.CHILD and end - start > 1:
        end += 1
    model = load_models()["slots"]
    label_scores = model.score_labels(extract_slot_features(tokens, start, end)).tolist()
    scores = dict(zip(model.labels, label_scores, strict=True))
    return {
        kind: FIT_SCALE * (scores.get(kind, -math.inf) - scores[Kind.WORD]) + offset
        for kind, offset in FIT_OFFSETS.items()
    }


def score_name_fit(tokens: Tokens, start: int, end: int, kind: Kind = Kind.CHILD) -> float:
    return score_name_fits(tokens, start, end)[kind]

"""Weighs the evidence that words which are spelt or sound like a name were meant as that name.

Each weight is the log-odds that one unit of its evidence adds. They are constants, taken from a
logistic regression over 6,800 model-labelled spans, and `assistant:fit` does not change them.
"""

import math
from collections.abc import Mapping
from itertools import pairwise

from gumleaf.assistant.interpreter.entities.name_fit import score_name_fit
from gumleaf.assistant.interpreter.entities.name_index import Form, NameMatch
from gumleaf.assistant.interpreter.text.language_model import (
    get_english_frequency,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.spelling import find_correction, is_unknown_word
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, get_text, get_token, has_kind
from gumleaf.assistant.interpreter.vocabulary import is_word

PAIR_SCALE = 20
EXACT_WEIGHTS = {
    "bias": 2.1,
    "name_fit": 1.42,
    "word_fit": -0.82,
    "example_frequency": -0.46,
    "has_capital": 2.4,
    "lacks_capital": -1.2,
    "has_other_child": -2.1,
    "is_shortened": -3.0,
}
SIMILAR_WEIGHTS = {
    "bias": -21.3,
    "similarity": 23.0,
    "name_fit": 1.03,
    "word_fit": -1.01,
    "example_frequency": -0.24,
    "english_frequency": -0.62,
    "pair_frequency": -0.32,
    "word_count": 2.0,
    "is_unknown": 1.6,
    "lacks_capital": -2.7,
    "has_other_child": -2.5,
    "is_full": 0.6,
    "is_partial": -0.7,
    "is_site": 0.7,
    "is_staff": -2.3,
}


def is_capitalised_mid_sentence(tokens: Tokens, index: int) -> bool:
    return tokens[index].is_capitalised and get_text(tokens, index - 1) not in ".?"


def competes_with_child(tokens: Tokens, start: int, end: int) -> bool:
    """Another child makes a name less likely, unless this one begins a clause or is in a list."""
    is_linked = is_word(get_token(tokens, start - 1), "list_separator") or (
        get_text(tokens, end) == "and" and get_token(tokens, end + 1).kind is Kind.CHILD
    )
    return has_kind(tokens, Kind.CHILD) and not is_linked


def extract_evidence(tokens: Tokens, start: int, end: int, match: NameMatch) -> dict[str, float]:
    model = load_language_model()
    span = tokens[start:end]
    words = [token.text for token in span]
    is_unknown = any(map(is_unknown_word, span))
    correction = (
        find_correction(tokens, start)
        if is_unknown and len(span) == 1 and match.score < 1
        else None
    )
    word_fit = (
        correction.fit if correction else model.score_fit(" ".join(words), tokens, start, end)
    )
    other_names = [token.reference.spoken_name for token in tokens if token.reference]
    has_capitals = any(map(str.istitle, other_names)) or any(t.is_capitalised for t in tokens)
    return {
        "bias": 1,
        "similarity": match.score,
        "name_fit": score_name_fit(tokens, start, end, match.kind),
        "word_fit": word_fit,
        "example_frequency": math.log(2 * min(map(model.get_frequency, words)) + 1),
        "english_frequency": math.log10(min(map(get_english_frequency, words)) + 1),
        "pair_frequency": sum(
            math.log(PAIR_SCALE * model.get_pair_frequency(*pair) + 1) for pair in pairwise(words)
        ),
        "word_count": len(span),
        "is_unknown": is_unknown,
        "has_capital": is_capitalised_mid_sentence(tokens, start),
        "lacks_capital": has_capitals and not span[0].is_capitalised,
        "has_other_child": match.kind is Kind.CHILD and competes_with_child(tokens, start, end),
        "is_full": match.form is Form.FULL,
        "is_partial": match.form is Form.PARTIAL,
        "is_shortened": match.form is Form.SHORTENED,
        "is_site": match.kind in (Kind.ROOM, Kind.CENTRE),
        "is_staff": match.kind is Kind.STAFF,
    }


def score_evidence(
    tokens: Tokens, start: int, end: int, match: NameMatch, weights: Mapping[str, float]
) -> float:
    """Return the log-odds that tokens[start:end] name the owner of `match`."""
    evidence = extract_evidence(tokens, start, end, match)
    return sum(weight * evidence[name] for name, weight in weights.items())

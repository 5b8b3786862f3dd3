"""Weighs the evidence that words which resemble a name were meant as that name."""

import math

from gumleaf.assistant.interpreter.entities.name_fit import score_name_fit
from gumleaf.assistant.interpreter.entities.name_index import Form, NameMatch
from gumleaf.assistant.interpreter.text.language_model import (
    get_english_frequency,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.spelling import find_correction, is_unknown_word
from gumleaf.assistant.interpreter.tokens import Kind, Tokens

BIAS = -28.7
WEIGHTS = {
    "similarity": 27.3,
    "name_fit": 1.1,
    "word_fit": -0.6,
    "english_frequency": -0.35,
    "letter_count": 0.6,
    "is_unknown": 2.7,
    "lacks_capital": -3.5,
    "is_partial": -3.4,
    "is_staff": -2.3,
}
"""From a logistic regression over 8,100 labelled spans that resemble a name."""


def extract_evidence(tokens: Tokens, start: int, end: int, match: NameMatch) -> dict[str, float]:
    span = tokens[start:end]
    words = [token.text for token in span]
    is_unknown = any(map(is_unknown_word, span))
    correction = find_correction(tokens, start) if is_unknown and len(span) == 1 else None
    word_fit = load_language_model().score_fit(" ".join(words), tokens, start, end)
    other_names = [token.reference.spoken_name for token in tokens if token.reference]
    return {
        "similarity": match.score,
        "name_fit": score_name_fit(tokens, start, end, match.kind),
        "word_fit": correction.fit if correction else word_fit,
        "english_frequency": math.log10(min(map(get_english_frequency, words)) + 1),
        "letter_count": min(len("".join(words)), 8),
        "is_unknown": is_unknown,
        "lacks_capital": not span[0].is_capitalised and any(map(str.istitle, other_names)),
        "is_partial": match.form is Form.PARTIAL,
        "is_staff": match.kind is Kind.STAFF,
    }


def score_evidence(tokens: Tokens, start: int, end: int, match: NameMatch) -> float:
    """Return the log-odds that tokens[start:end] name the owner of `match`."""
    evidence = extract_evidence(tokens, start, end, match)
    return BIAS + sum(WEIGHTS[name] * value for name, value in evidence.items())

"""Scores the labels of some words taken as a whole request."""

from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.classification.features import extract_label_features
from gumleaf.assistant.interpreter.classification.labels import LABELS
from gumleaf.assistant.interpreter.linear_model import load_models
from gumleaf.assistant.interpreter.tokens import Tokens


class LabelScore(NamedTuple):
    score: float
    label: str


def rank_labels(tokens: Tokens) -> list[LabelScore]:
    """Return every label, best first."""
    scores = load_models()["labels"].score_labels(
        extract_label_features(mark_moods(tokens), (), ())
    )
    return sorted(map(LabelScore, scores.tolist(), LABELS), reverse=True)

"""A linear model over the clause features, fitted once in each process from the examples."""

import math
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

import numpy as np
from sklearn.feature_extraction import DictVectorizer
from sklearn.preprocessing import normalize
from sklearn.svm import LinearSVC

from gumleaf.assistant.interpreter.annotation.concepts import tag_concepts
from gumleaf.assistant.interpreter.annotation.exclusions import mark_exclusions
from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.classification.evidence import find_min_scores
from gumleaf.assistant.interpreter.classification.features import extract_features
from gumleaf.assistant.interpreter.examples import Example, load_examples
from gumleaf.assistant.interpreter.tokens import Token, Tokens

FALLBACK_LABELS = ("small_talk", "follow_up", "unsupported")
FALLBACK_HANDICAP = 0.25
"""These labels need no evidence, so they must beat one that has some by this much."""


class Prediction(NamedTuple):
    label: str
    score: float
    """The distance from the label's decision boundary. Above 0 is confident."""


def annotate_example(example: Example) -> list[Token]:
    return mark_moods(mark_exclusions(tag_concepts(example.tokens)))


class Classifier:
    def __init__(self, examples: Sequence[Example]) -> None:
        vectorizer = DictVectorizer(sort=False)
        matrix = vectorizer.fit_transform(
            extract_features(annotate_example(example)) for example in examples
        )
        model = LinearSVC(C=1.5, tol=0.05, dual=True, random_state=0)
        model.fit(normalize(matrix), [example.label for example in examples])
        self._labels: list[str] = model.classes_.tolist()
        self._feature_indexes: dict[str, int] = vectorizer.vocabulary_
        self._weights = np.ascontiguousarray(model.coef_.T, dtype=np.float32)
        self._intercepts = model.intercept_

    def score_labels(self, tokens: Tokens) -> list[Prediction]:
        # A request is scored many times while it is split, and for one row the input checks
        # of decision_function cost far more than this product.
        features = extract_features(tokens)
        known = [name for name in features if name in self._feature_indexes]
        values = np.array([features[name] for name in known]) / (
            math.hypot(*features.values()) or 1.0
        )
        weights = self._weights[[self._feature_indexes[name] for name in known]]
        return list(map(Prediction, self._labels, (values @ weights + self._intercepts).tolist()))


@cache
def load_classifier() -> Classifier:
    return Classifier(load_examples())


def classify_clause(tokens: Tokens) -> list[Prediction]:
    """Return the labels that `tokens` hold evidence for, best first."""
    min_scores = find_min_scores(tokens)
    predictions = load_classifier().score_labels(tokens)
    return sorted(
        (each for each in predictions if each.score >= min_scores[each.label]),
        key=lambda each: FALLBACK_HANDICAP * (each.label in FALLBACK_LABELS) - each.score,
    )

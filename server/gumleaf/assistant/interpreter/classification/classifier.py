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
from gumleaf.assistant.interpreter.classification.evidence import Evidence, weigh_evidence
from gumleaf.assistant.interpreter.classification.features import (
    extract_features,
    select_content_tokens,
)
from gumleaf.assistant.interpreter.examples import Example, load_examples
from gumleaf.assistant.interpreter.tokens import Kind, Token, Tokens
from gumleaf.assistant.interpreter.vocabulary import is_word

FALLBACK_LABELS = ("small_talk", "follow_up", "unsupported")
EVIDENCE_MARGIN = 0.3
"""A label with weak evidence must beat one with strong evidence by this much."""
MIN_TYPICAL_SCORE = -0.2
UNFAMILIAR_WORD_PENALTY = 0.3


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


@cache
def list_label_words(label: str) -> frozenset[str]:
    examples = (example for example in load_examples() if example.label == label)
    return frozenset(token.text for example in examples for token in example.tokens)


def count_unfamiliar_words(tokens: Tokens, label: str) -> int:
    return sum(
        token.kind is Kind.WORD
        and token.text not in list_label_words(label)
        and not is_word(token, "function_word")
        for token in select_content_tokens(tokens)
    )


def is_typical(prediction: Prediction, tokens: Tokens) -> bool:
    """Tell "Ava's gone" from "Ava's gone head first off the bike", which has unfamiliar words."""
    penalty = UNFAMILIAR_WORD_PENALTY * count_unfamiliar_words(tokens, prediction.label)
    return prediction.score >= MIN_TYPICAL_SCORE + penalty


def classify_clause(tokens: Tokens) -> Prediction:
    """Return the best label among those that `tokens` hold evidence for."""
    evidence = weigh_evidence(tokens)
    predictions = [
        each
        for each in load_classifier().score_labels(tokens)
        if evidence[each.label] is Evidence.STRONG
        or (
            evidence[each.label] is Evidence.WEAK
            and each.score >= MIN_TYPICAL_SCORE
            and is_typical(each, tokens)
        )
    ]

    def get_rank(prediction: Prediction) -> float:
        is_unsure = (
            prediction.label in FALLBACK_LABELS or evidence[prediction.label] is Evidence.WEAK
        )
        return prediction.score - EVIDENCE_MARGIN * is_unsure

    return max(predictions, key=get_rank)

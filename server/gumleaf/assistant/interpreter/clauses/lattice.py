"""Compares every way of covering a request with labelled spans: a semi-Markov random field.

`spans` are in order of their starts. `scores` has one row for each span and one column for each
label, and the score of a segmentation is the sum over its clauses.
"""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from gumleaf.assistant.interpreter.clauses.candidates import Span
from gumleaf.assistant.interpreter.linear_model import Array


def compute_probabilities(spans: Sequence[Span], scores: Array) -> Array:
    """Return the probability that each span is a clause with each label (forward-backward)."""
    last_index = spans[-1][1]
    totals = list(zip(spans, np.logaddexp.reduce(scores, axis=1).tolist(), strict=True))
    forward = defaultdict(lambda: -np.inf, {0: 0.0})
    backward = defaultdict(lambda: -np.inf, {last_index: 0.0})
    for (start, end), total in totals:
        forward[end] = np.logaddexp(forward[end], forward[start] + total)
    for (start, end), total in reversed(totals):
        backward[start] = np.logaddexp(backward[start], backward[end] + total)
    outside = [[forward[start] + backward[end] - forward[last_index]] for start, end in spans]
    probabilities: Array = np.exp(scores + np.array(outside))
    return probabilities


def compute_token_probabilities(spans: Sequence[Span], scores: Array) -> Array:
    """Return the probability that each token is in a clause with each label."""
    totals = np.zeros((spans[-1][1], scores.shape[1]))
    for (start, end), row in zip(spans, compute_probabilities(spans, scores), strict=True):
        totals[start:end] += row
    return totals


def find_best_path(spans: Sequence[Span], scores: Array) -> list[int]:
    """Return the rows of the spans that cover the request with the highest total (Viterbi)."""
    span_scores = np.logaddexp.reduce(scores, axis=1)
    best_by_end: dict[int, tuple[float, list[int]]] = {0: (0.0, [])}
    for row, (start, end) in enumerate(spans):
        total, rows = best_by_end[start]
        path = (total + span_scores[row], [*rows, row])
        best_by_end[end] = max(path, best_by_end.get(end, path))
    return best_by_end[spans[-1][1]][1]

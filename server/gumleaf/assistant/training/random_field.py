"""Fits the span and label models together, by AdaGrad on the likelihood of each segmentation."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from gumleaf.assistant.interpreter.classification.labels import LABELS
from gumleaf.assistant.interpreter.clauses.lattice import compute_probabilities
from gumleaf.assistant.interpreter.linear_model import Array, LinearModel
from gumleaf.assistant.training.matrices import FeatureMatrix, build_matrix
from gumleaf.assistant.training.rows import Lattice

EPOCH_COUNT = 8
BATCH_SIZE = 64
LEARNING_RATE = 0.12
INITIAL_SQUARED_GRADIENT = 0.1
MIN_FEATURE_COUNT = 3
WEIGHT_STEP = 1 / 16
DROPOUT_RATE = 0.5
"""Hiding features at random stops the models from relying on any single word."""


class Learner:
    def __init__(self, matrix: FeatureMatrix, labels: Sequence[str]) -> None:
        self._matrix = matrix
        self._labels = labels
        self.weights = np.zeros((len(matrix.feature_ids), len(labels)), dtype=np.float32)
        self._squared_gradients = np.full_like(self.weights, INITIAL_SQUARED_GRADIENT)

    def sample_features(self, rows: NDArray[np.int_], generator: np.random.Generator) -> csr_array:
        features = self._matrix.values[rows]
        features.data *= (generator.random(features.nnz) > DROPOUT_RATE) / (1 - DROPOUT_RATE)
        features.eliminate_zeros()
        return features

    def update_weights(self, features: csr_array, errors: Array) -> None:
        columns = np.unique(features.indices)
        gradients = features[:, columns].T @ errors
        self._squared_gradients[columns] += gradients**2
        self.weights[columns] -= (
            LEARNING_RATE * gradients / np.sqrt(self._squared_gradients[columns])
        )

    def build_model(self) -> LinearModel:
        return self._matrix.build_model(self._labels, self.weights, WEIGHT_STEP)


def compute_errors(lattice: Lattice, scores: Array) -> Array:
    """Return the predicted minus the expected probability of each span and label."""
    errors = compute_probabilities(lattice.spans, scores).astype(np.float32)
    for span, label in lattice.expected_labels.items():
        errors[lattice.spans.index(span), LABELS.index(label)] -= 1
    return errors


def fit_clause_models(lattices: Sequence[Lattice]) -> dict[str, LinearModel]:
    span_rows = [row for lattice in lattices for row in lattice.span_feature_ids]
    label_rows = [row for lattice in lattices for row in lattice.label_feature_ids]
    spans = Learner(build_matrix(span_rows, 2 * MIN_FEATURE_COUNT), ["clause"])
    labels = Learner(build_matrix(label_rows, MIN_FEATURE_COUNT), LABELS)
    span_counts = np.array([len(lattice.spans) for lattice in lattices])
    rows_by_lattice = np.split(np.arange(len(span_rows)), span_counts.cumsum())
    generator = np.random.default_rng(0)
    order = np.concatenate([generator.permutation(len(lattices)) for _ in range(EPOCH_COUNT)])
    for batch in np.split(order, range(BATCH_SIZE, len(order), BATCH_SIZE)):
        rows = np.concatenate([rows_by_lattice[index] for index in batch])
        span_features = spans.sample_features(rows, generator)
        label_features = labels.sample_features(rows, generator)
        scores = span_features @ spans.weights + label_features @ labels.weights
        scores_by_lattice = zip(batch, np.split(scores, span_counts[batch].cumsum()), strict=False)
        errors = np.vstack(
            [compute_errors(lattices[index], each) for index, each in scores_by_lattice]
        )
        spans.update_weights(span_features, errors.sum(axis=1, keepdims=True))
        labels.update_weights(label_features, errors)
    return {"spans": spans.build_model(), "labels": labels.build_model()}

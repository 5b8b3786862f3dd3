"""Converts between hashed features and the sparse matrices that the learners take."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array

from gumleaf.assistant.interpreter.linear_model import Array, FeatureIds, LinearModel


class FeatureMatrix(NamedTuple):
    feature_ids: FeatureIds
    """The feature of each column."""
    values: csr_array

    def build_model(self, labels: Sequence[str], weights: Array, step: float) -> LinearModel:
        """Rounding to `step` zeroes most weights, which keeps the stored model small."""
        rounded = (weights / step).round().astype(int) * step
        is_used = rounded.any(axis=1)
        return LinearModel(labels, self.feature_ids[is_used], rounded[is_used].astype(np.float16))


def build_matrix(rows: Sequence[FeatureIds], min_count: int) -> FeatureMatrix:
    """Keep the features that occur in at least `min_count` rows."""
    ids, columns, counts = np.unique(np.concatenate(rows), return_inverse=True, return_counts=True)
    row_starts = np.cumsum([0, *map(len, rows)], dtype=np.int32)
    values = csr_array(
        (np.ones(len(columns), dtype=np.float32), columns.astype(np.int32), row_starts)
    )
    values.sort_indices()  # The features of a row come from a set, whose order varies.
    is_frequent = counts >= min_count
    return FeatureMatrix(ids[is_frequent], values[:, is_frequent])

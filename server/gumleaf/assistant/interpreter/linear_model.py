"""A fitted linear model over hashed features, and its file format."""

import zlib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from gumleaf.assistant.interpreter.vocabulary import FITTED_DIRECTORY

Array = NDArray[np.floating]
FeatureIds = NDArray[np.uint32]


class Prediction(NamedTuple):
    label: str
    probability: float


def hash_features(features: Iterable[str]) -> FeatureIds:
    return np.fromiter(map(zlib.crc32, map(str.encode, features)), dtype=np.uint32)


@dataclass(frozen=True)
class LinearModel:
    labels: Sequence[str]
    feature_ids: FeatureIds
    """In ascending order."""
    weights: Array
    """One row for each feature and one column for each label."""

    def score_labels(self, features: Iterable[str]) -> Array:
        ids = np.sort(hash_features(features))  # Each search then starts from the last.
        rows = self.feature_ids.searchsorted(ids)
        known_rows = rows[self.feature_ids.take(rows, mode="clip") == ids]
        scores: Array = self.weights.take(known_rows, axis=0).astype(np.float64).sum(axis=0)
        return scores

    def predict_label(self, features: Iterable[str]) -> Prediction:
        scores = self.score_labels(features)
        probability = 1 / np.exp(scores - scores.max()).sum()
        return Prediction(self.labels[int(scores.argmax())], float(probability))


def write_model(model: LinearModel, path: Path) -> None:
    np.savez_compressed(
        path, labels=model.labels, feature_ids=model.feature_ids, weights=model.weights
    )


def read_model(path: Path) -> LinearModel:
    with np.load(path) as arrays:
        return LinearModel(arrays["labels"].tolist(), arrays["feature_ids"], arrays["weights"])


@cache
def load_models() -> dict[str, LinearModel]:
    return {path.stem: read_model(path) for path in FITTED_DIRECTORY.glob("*.npz")}

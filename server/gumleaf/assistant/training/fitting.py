"""Fits every model from the examples."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from concurrent.futures import Executor
from functools import partial
from itertools import chain, pairwise

import numpy as np
from sklearn.linear_model import LogisticRegression

from gumleaf.assistant.interpreter.classification.values import ATTRIBUTES
from gumleaf.assistant.interpreter.linear_model import LinearModel
from gumleaf.assistant.interpreter.tokens import BOUNDARY
from gumleaf.assistant.training.augmentation import add_dictated_examples
from gumleaf.assistant.training.examples import Example
from gumleaf.assistant.training.matrices import build_matrix
from gumleaf.assistant.training.random_field import fit_clause_models
from gumleaf.assistant.training.rows import (
    Row,
    build_lattice,
    list_argument_rows,
    list_boundary_rows,
)

CHUNK_SIZE = 1000
MIN_FEATURE_COUNT = 2
MIN_FEATURE_SHARE = 2e-5
WEIGHT_STEP = 1 / 64
# The inverse strength of each model's regularisation. The boundary model's is the strongest, so
# that it shortlists as many wrong positions in an example as in an unseen request.
BOUNDARY_C = 0.05
C_BY_MODEL = {"slots": 0.3, "roles": 0.2, **dict.fromkeys(ATTRIBUTES, 3.0)}


def fit_logistic_model(rows: Sequence[Row], inverse_regularization: float) -> LinearModel:
    min_count = max(MIN_FEATURE_COUNT, round(MIN_FEATURE_SHARE * len(rows)))
    matrix = build_matrix([row.feature_ids for row in rows], min_count)
    estimator = LogisticRegression(
        C=inverse_regularization, fit_intercept=False, tol=1e-5, max_iter=500
    )
    weights = estimator.fit(matrix.values, [row.label for row in rows]).coef_.T
    if len(estimator.classes_) == 2:  # scikit-learn keeps the weights of the second class only.
        weights = np.hstack([np.zeros_like(weights), weights])
    return matrix.build_model(estimator.classes_.tolist(), weights, WEIGHT_STEP)


def fit_models(examples: Sequence[Example], executor: Executor) -> dict[str, LinearModel]:
    """Return each model by its name."""
    examples = add_dictated_examples(examples)
    boundary_rows = executor.map(list_boundary_rows, examples, chunksize=CHUNK_SIZE)
    boundary_model = fit_logistic_model(list(chain.from_iterable(boundary_rows)), BOUNDARY_C)
    rows_by_model = defaultdict(list)
    for rows in executor.map(list_argument_rows, examples, chunksize=CHUNK_SIZE):
        for name, row in rows:
            rows_by_model[name].append(row)
    build_example_lattice = partial(build_lattice, boundary_model=boundary_model)
    lattices = list(executor.map(build_example_lattice, examples, chunksize=CHUNK_SIZE))
    futures = {
        name: executor.submit(fit_logistic_model, rows, C_BY_MODEL[name])
        for name, rows in rows_by_model.items()
    }
    models = {"boundaries": boundary_model, **fit_clause_models(lattices)}
    return models | {name: future.result() for name, future in futures.items()}


def count_word_pairs(examples: Sequence[Example]) -> Counter[tuple[str, str]]:
    return Counter(
        (left.text, right.text)
        for example in examples
        for left, right in pairwise([BOUNDARY, *example.tokens, BOUNDARY])
    )

import numpy as np
import pytest

from gumleaf.assistant.interpreter.clauses.lattice import (
    compute_probabilities,
    compute_token_probabilities,
    find_best_path,
)

SPANS = [(0, 1), (0, 2), (1, 2)]
# The two halves weigh (1 + 2) * (1 + 1) = 6 together, and the whole weighs 3 + 1 = 4.
SCORES = np.log([[1, 2], [3, 1], [1, 1]])


def test_probability_is_the_share_of_the_segmentations_that_contain_a_clause():
    expected = np.array([[0.2, 0.4], [0.3, 0.1], [0.3, 0.3]])

    assert compute_probabilities(SPANS, SCORES) == pytest.approx(expected)


def test_token_probability_adds_up_the_spans_over_it():
    assert compute_token_probabilities(SPANS, SCORES)[1] == pytest.approx([0.6, 0.4])


def test_best_path_weighs_every_label_of_a_span():
    assert find_best_path(SPANS, SCORES) == [0, 2]

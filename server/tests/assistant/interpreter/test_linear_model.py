import numpy as np
import pytest

from gumleaf.assistant.interpreter.linear_model import (
    LinearModel,
    hash_features,
    read_model,
    write_model,
)

MODEL = LinearModel(["wet", "dry"], hash_features(["soggy"]), np.log([[3.0, 1.0]]))


def test_prediction_is_the_best_label_with_its_probability():
    assert MODEL.predict_label(["soggy"]) == ("wet", pytest.approx(0.75))


def test_unseen_features_score_nothing():
    assert MODEL.score_labels(["easel", "glue", "mat"]).tolist() == [0, 0]


def test_model_is_read_back_as_written(tmp_path):
    write_model(MODEL, tmp_path / "model.npz")

    assert read_model(tmp_path / "model.npz").predict_label(["soggy"]) == MODEL.predict_label(
        ["soggy"]
    )

from concurrent.futures import ThreadPoolExecutor

import pytest

from gumleaf.assistant.interpreter.classification.labels import LABELS
from gumleaf.assistant.interpreter.linear_model import load_models
from gumleaf.assistant.training.checksum import CHECKSUM_PATH, compute_input_checksum
from gumleaf.assistant.training.examples import EXAMPLE_DIRECTORY, parse_example
from gumleaf.assistant.training.fitting import fit_models
from tests.assistant.interpreter.support import get_only_call, interpret_text

# The verbs mean nothing to the vocabulary, so only these lines can teach them.
LINES = [
    "[start_sleep] {child} has hibernated",
    "[start_sleep] {child} has hibernated opposite {child:ignored}",
    "[record_nappy wet] {child} has irrigated",
    "[record_nappy dry room] everyone has evaporated",
    "[record_meal all lunch] {child} has banqueted",
    "[record_meal none] {child} has abstained",
]


@pytest.fixture(scope="module")
def fitted_models():
    with ThreadPoolExecutor(1) as executor:
        return fit_models([parse_example(line) for line in LINES] * 20, executor)


@pytest.fixture
def use_fitted_models(fitted_models, monkeypatch):
    for name, model in fitted_models.items():
        monkeypatch.setitem(load_models(), name, model)


def test_examples_teach_the_tools_of_run_on_dictation(use_fitted_models):
    calls = interpret_text("Ava has hibernated Leo has irrigated").calls

    assert [call.tool for call in calls] == ["start_sleep", "record_nappy"]


def test_examples_teach_a_value(use_fitted_models):
    assert get_only_call("Ava has banqueted").meal_portion == "all"


def test_examples_teach_a_role(use_fitted_models):
    assert [child.id for child in get_only_call("Ava has hibernated opposite Leo").children] == [
        "Ava"
    ]


def test_stored_models_are_fitted_from_the_current_data():
    assert CHECKSUM_PATH.read_text().strip() == compute_input_checksum(), "npm run assistant:fit"


def test_stored_label_model_has_the_current_labels():
    assert load_models()["labels"].labels == list(LABELS)


def test_every_label_has_examples():
    line_counts = {
        path.stem: len(path.read_text().splitlines()) for path in EXAMPLE_DIRECTORY.iterdir()
    }

    assert [label for label in LABELS if line_counts.get(label, 0) < 20] == []

import json
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command

from gumleaf.assistant.evaluation.benchmark import add_children
from gumleaf.assistant.evaluation.metrics import has_wrong_write, is_exact_match
from tests.assistant.interpreter.support import (
    CONTEXT,
)

CONTEXT_PATH = Path(__file__).parents[3] / "evaluation" / "validation" / "context.json"
BOTTLE = {"tool": "record_bottle", "children": ["Ava Thompson"], "amount_ml": 90, "time": "13:00"}
BOTTLE_CASE = {"id": "1", "category": "plain", "text": "Ava had 90 ml at 1", "expected": [BOTTLE]}


def omit_argument(call, name):
    return {key: value for key, value in call.items() if key != name}


@pytest.fixture
def run_command(tmp_path, capsys):
    def run_with_case(case, *arguments):
        cases_path = tmp_path / "cases.jsonl"
        cases_path.write_text(json.dumps(case))
        call_command(
            "evaluate_assistant", "--context", CONTEXT_PATH, "--cases", cases_path, *arguments
        )
        return capsys.readouterr().out

    return run_with_case


def test_exact_match_ignores_order_and_grouping():
    separate_calls = [{"tool": "end_sleep", "children": [name]} for name in ("Leo", "Ava")]

    assert is_exact_match(separate_calls, [{"tool": "end_sleep", "children": ["Ava", "Leo"]}])


@pytest.mark.parametrize(
    "call",
    [BOTTLE | {"amount_ml": 9}, BOTTLE | {"children": ["Leo"]}, omit_argument(BOTTLE, "time")],
)
def test_wrong_value_or_dropped_time_is_a_wrong_write(call):
    assert has_wrong_write([call], [BOTTLE])


@pytest.mark.parametrize(
    "call",
    [
        omit_argument(BOTTLE, "amount_ml"),
        BOTTLE | {"children": ["AMBIGUOUS"]},
        {"tool": "get_ratios"},
    ],
)
def test_question_or_read_is_not_a_wrong_write(call):
    assert not has_wrong_write([call], [BOTTLE])


def test_command_prints_both_metrics_by_category(run_command):
    assert run_command(BOTTLE_CASE).splitlines()[1].split() == ["plain", "1", "100.0%", "0.0%"]


def test_command_fails_below_the_thresholds(run_command):
    with pytest.raises(CommandError, match="at least 95%"):
        run_command(BOTTLE_CASE | {"expected": []})


def test_command_writes_predictions_for_unlabelled_cases(run_command, tmp_path):
    path = tmp_path / "predictions.jsonl"

    run_command(omit_argument(BOTTLE_CASE, "expected"), "--predictions", path)

    assert json.loads(path.read_text()) == {"id": "1", "calls": [BOTTLE]}


def test_command_reports_a_malformed_case(run_command):
    with pytest.raises(CommandError, match="Cannot read"):
        run_command({"id": "1"})


def test_benchmark_fills_the_centre_to_200_children():
    assert len({child.id for child in add_children(CONTEXT).children}) == 200

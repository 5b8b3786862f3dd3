"""Exact match and wrong writes."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from gumleaf.assistant.evaluation.cases import CallRecord, Case, predict_calls
from gumleaf.assistant.interpreter import WRITE_TOOLS, RequestContext

MIN_EXACT_MATCH_RATE = 0.95
MAX_WRONG_WRITE_RATE = 0.01
# A card asks for a missing amount or child. It cannot know that one of these was dropped.
SILENT_ARGUMENTS = ("time", "date", "excluded_children")

FlatCall = frozenset[tuple[str, str | int]]


def flatten_calls(calls: Sequence[CallRecord]) -> list[FlatCall]:
    """Return one set of arguments for each child, so that order and grouping do not matter."""
    flat_calls = []
    for call in calls:
        pairs: list[tuple[str, str | int]] = []
        for name, value in call.items():
            pairs += (
                [(name, each) for each in value] if isinstance(value, list) else [(name, value)]
            )
        shared = frozenset(pair for pair in pairs if pair[0] != "children")
        flat_calls += [shared | {pair} for pair in pairs if pair[0] == "children"] or [shared]
    return flat_calls


def is_exact_match(predicted: Sequence[CallRecord], expected: Sequence[CallRecord]) -> bool:
    return Counter(flatten_calls(predicted)) == Counter(flatten_calls(expected))


def is_safe_subset(predicted: FlatCall, expected: FlatCall) -> bool:
    """An unresolved name is a question on the card, so it cannot be a wrong value."""
    stated = {pair for pair in predicted if pair[1] not in ("AMBIGUOUS", "UNKNOWN")}
    return stated <= expected and all(
        name not in SILENT_ARGUMENTS for name, _ in expected - predicted
    )


def has_wrong_write(predicted: Sequence[CallRecord], expected: Sequence[CallRecord]) -> bool:
    writes = flatten_calls([call for call in predicted if str(call["tool"]) in WRITE_TOOLS])
    expected_calls = flatten_calls(expected)
    return any(not any(is_safe_subset(write, each) for each in expected_calls) for write in writes)


@dataclass(frozen=True)
class CaseResult:
    category: str
    is_exact_match: bool
    has_wrong_write: bool


@dataclass(frozen=True)
class Score:
    case_count: int
    exact_match_count: int
    wrong_write_count: int

    @property
    def exact_match_rate(self) -> float:
        return self.exact_match_count / self.case_count

    @property
    def wrong_write_rate(self) -> float:
        return self.wrong_write_count / self.case_count

    @property
    def is_passing(self) -> bool:
        return (
            self.exact_match_rate >= MIN_EXACT_MATCH_RATE
            and self.wrong_write_rate <= MAX_WRONG_WRITE_RATE
        )


def score_results(results: Sequence[CaseResult]) -> Score:
    return Score(
        case_count=len(results),
        exact_match_count=sum(result.is_exact_match for result in results),
        wrong_write_count=sum(result.has_wrong_write for result in results),
    )


def score_categories(results: Sequence[CaseResult]) -> dict[str, Score]:
    return {
        category: score_results([result for result in results if result.category == category])
        for category in dict.fromkeys(result.category for result in results)
    }


def evaluate_case(case: Case, context: RequestContext) -> CaseResult:
    predicted, expected = predict_calls(case, context), case.expected or []
    return CaseResult(
        case.category, is_exact_match(predicted, expected), has_wrong_write(predicted, expected)
    )

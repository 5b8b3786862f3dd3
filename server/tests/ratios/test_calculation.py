import csv
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from gumleaf.centres.models import AgeBand, State
from gumleaf.ratios.calculation import (
    AGE_BANDS_YOUNGEST_FIRST,
    calculate_fraction_sum,
    calculate_required_educators,
)
from gumleaf.ratios.published_rules import CHILDREN_PER_EDUCATOR

REFERENCE_CASES = list(csv.DictReader(Path(__file__).with_name("cases.csv").read_text().split()))

any_state = st.sampled_from(State.values)
any_child_counts = st.fixed_dictionaries(dict.fromkeys(AgeBand.values, st.integers(0, 200)))


def get_rules(state):
    return dict(zip(AgeBand.values, CHILDREN_PER_EDUCATOR[state], strict=True))


def get_child_counts(case):
    return {age_band: int(case[age_band]) for age_band in AgeBand.values}


def format_case(case):
    return "-".join(case.values())


@pytest.mark.parametrize("case", REFERENCE_CASES, ids=format_case)
def test_required_educators_match_the_reference(case):
    required_count = calculate_required_educators(get_child_counts(case), get_rules(case["state"]))

    assert required_count == int(case["required_educators"])


@pytest.mark.parametrize("case", REFERENCE_CASES, ids=format_case)
def test_fraction_sum_matches_the_reference(case):
    fraction_sum = calculate_fraction_sum(get_child_counts(case), get_rules(case["state"]))

    assert fraction_sum == int(case["fraction_sum_rounded_up"])


@given(any_child_counts, any_state)
def test_required_educators_are_never_below_the_fraction_sum(child_counts, state):
    arguments = child_counts, get_rules(state)

    assert calculate_required_educators(*arguments) >= calculate_fraction_sum(*arguments)


@given(any_child_counts, st.fixed_dictionaries(dict.fromkeys(AgeBand.values, st.integers(1, 20))))
def test_fraction_sum_is_a_lower_bound_for_any_rules_that_an_admin_enters(child_counts, rules):
    required_count = calculate_required_educators(child_counts, rules)

    assert required_count >= calculate_fraction_sum(child_counts, rules)


@given(any_child_counts, any_state, st.sampled_from(AgeBand.values))
def test_one_more_child_never_lowers_the_requirement(child_counts, state, age_band):
    increased_counts = {**child_counts, age_band: child_counts[age_band] + 1}
    required_before = calculate_required_educators(child_counts, get_rules(state))

    assert calculate_required_educators(increased_counts, get_rules(state)) >= required_before


def test_band_without_children_needs_no_rule():
    assert calculate_required_educators({"under2": 5, "2to3": 0}, {"under2": 4}) == 2


def test_band_with_children_and_no_rule_raises():
    with pytest.raises(KeyError, match="2to3"):
        calculate_required_educators({"under2": 1, "2to3": 1}, {"under2": 4})


def test_every_age_band_is_staffed():
    assert list(AGE_BANDS_YOUNGEST_FIRST) == AgeBand.values

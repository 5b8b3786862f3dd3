"""Ratio arithmetic. Each mapping is keyed by an AgeBand value."""

import math
from collections.abc import Mapping

AGE_BANDS_YOUNGEST_FIRST = ("under2", "2to3", "over3preschool", "schoolAge")


def calculate_required_educators(
    child_counts: Mapping[str, int], children_per_educator: Mapping[str, int]
) -> int:
    """Return the number of educators that the regulator requires for a group of children.

    The youngest band is staffed first. An educator with spare capacity takes older children, up
    to the ratio of the youngest child in that educator's group. Raises KeyError if a band has
    children but no entry in children_per_educator.
    """
    educator_count = 0
    spare_capacity = 0
    for age_band in AGE_BANDS_YOUNGEST_FIRST:
        child_count = child_counts.get(age_band, 0)
        if child_count == 0:
            continue
        group_size = children_per_educator[age_band]
        unassigned_count = max(child_count - spare_capacity, 0)
        added_count = _divide_rounding_up(unassigned_count, group_size)
        educator_count += added_count
        spare_capacity += added_count * group_size - child_count
    # The fraction sum is higher only if a rule gives an older band a stricter ratio.
    return max(educator_count, calculate_fraction_sum(child_counts, children_per_educator))


def calculate_fraction_sum(
    child_counts: Mapping[str, int], children_per_educator: Mapping[str, int]
) -> int:
    """Return the sum of each band's fraction of an educator, rounded up."""
    age_bands = [age_band for age_band, child_count in child_counts.items() if child_count]
    denominator = math.lcm(*(children_per_educator[age_band] for age_band in age_bands))
    numerator = sum(
        child_counts[age_band] * denominator // children_per_educator[age_band]
        for age_band in age_bands
    )
    return _divide_rounding_up(numerator, denominator)


def _divide_rounding_up(dividend: int, divisor: int) -> int:
    return (dividend + divisor - 1) // divisor

"""Ratio arithmetic. Each mapping is keyed by an AgeBand value."""

import math
from collections.abc import Mapping
from fractions import Fraction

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
        spare_capacity -= child_counts.get(age_band, 0)
        if spare_capacity < 0:
            group_size = children_per_educator[age_band]
            unassigned_count = -spare_capacity
            added_count = (unassigned_count + group_size - 1) // group_size
            educator_count += added_count
            spare_capacity += added_count * group_size
    return educator_count


def calculate_fraction_sum(
    child_counts: Mapping[str, int], children_per_educator: Mapping[str, int]
) -> int:
    """Return the sum of each band's fraction of an educator, rounded up.

    It is a lower bound of calculate_required_educators, shown for comparison.
    """
    return math.ceil(
        sum(
            Fraction(child_count, children_per_educator[age_band])
            for age_band, child_count in child_counts.items()
            if child_count
        )
    )

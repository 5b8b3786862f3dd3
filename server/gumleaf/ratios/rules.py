"""Which age band a child is in, and which ratio applies to it, on a given date."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from django.db.models import Case, DateField, F, Func, Value, When

from gumleaf.centres.models import AgeBand, Centre
from gumleaf.ratios.models import RatioRule


@dataclass(frozen=True)
class RuleTable:
    # In order of effective_from, so that a later rule replaces an earlier one.
    rules: Sequence[RatioRule]

    def get_children_per_educator(self, centre: Centre, date: dt.date) -> dict[str, int]:
        """Map each age band to its ratio on date. A band with no rule in force is absent."""
        return {
            rule.age_band: rule.children_per_educator
            for rule in self.rules
            if rule.state == centre.state and rule.effective_from <= date
        }


def load_rule_table(centres: Sequence[Centre]) -> RuleTable:
    rules = RatioRule.objects.filter(state__in={centre.state for centre in centres})
    return RuleTable(list(rules.order_by("effective_from")))


@cache
def build_age_band_expression() -> Case:
    """Return the age band of a row's `child` on the row's `date`, for use in annotate().

    The database computes it so that children can be counted without being loaded.
    """
    return Case(
        When(child__school_start_date__lte=F("date"), then=Value(AgeBand.SCHOOL_AGE)),
        When(
            child__school_start_date=None,
            child__room__age_band=AgeBand.SCHOOL_AGE,
            then=Value(AgeBand.SCHOOL_AGE),
        ),
        # Regulation 123 starts the second band at "over 24 months": the birthday is still under 2.
        When(child__date_of_birth__gte=_subtract_years("date", 2), then=Value(AgeBand.UNDER_2)),
        When(child__date_of_birth__gt=_subtract_years("date", 3), then=Value(AgeBand.FROM_2_TO_3)),
        default=Value(AgeBand.PRESCHOOL),
    )


def _subtract_years(field_name: str, year_count: int) -> Func:
    template = f"(%(expressions)s - INTERVAL '{year_count:d} years')"
    return Func(F(field_name), template=template, output_field=DateField())

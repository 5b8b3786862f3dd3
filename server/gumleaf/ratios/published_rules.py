"""The regulators' published table, which a migration seeds. Sources are in docs/ratios.md.

A change in the law is a new RatioRule row with a later effective_from, not an edit here.
"""

import datetime as dt

from gumleaf.ratios.calculation import AGE_BANDS_YOUNGEST_FIRST

# A nominal date that precedes any Gumleaf record, not the date on which each rule commenced.
EFFECTIVE_FROM = dt.date(2020, 1, 1)

CHILDREN_PER_EDUCATOR = {
    "NSW": (4, 5, 10, 15),
    "VIC": (4, 4, 11, 15),
    "QLD": (4, 5, 11, 15),
    "WA": (4, 5, 10, 13),
    "SA": (4, 5, 11, 15),
    "TAS": (4, 5, 10, 15),
    "ACT": (4, 5, 11, 11),
    "NT": (4, 5, 11, 15),
}


def list_published_rules() -> list[dict[str, object]]:
    """Return the field values of one RatioRule for each state and age band."""
    return [
        {
            "state": state,
            "age_band": age_band,
            "children_per_educator": children_per_educator,
            "effective_from": EFFECTIVE_FROM,
        }
        for state, row in CHILDREN_PER_EDUCATOR.items()
        for age_band, children_per_educator in zip(AGE_BANDS_YOUNGEST_FIRST, row, strict=True)
    ]

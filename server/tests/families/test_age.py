import datetime as dt

import pytest

from gumleaf.families.models import Child


@pytest.mark.parametrize(
    ("date_of_birth", "date", "expected_months"),
    [
        ("2025-03-15", "2027-03-14", 23),
        ("2025-03-15", "2027-03-15", 24),
        ("2026-01-31", "2026-02-27", 0),
        ("2026-01-31", "2026-02-28", 1),
        ("2024-02-29", "2026-02-28", 24),
        ("2027-06-01", "2027-02-09", 0),
    ],
)
def test_age_counts_complete_months(date_of_birth, date, expected_months):
    child = Child(date_of_birth=dt.date.fromisoformat(date_of_birth))

    assert child.get_age_months(dt.date.fromisoformat(date)) == expected_months

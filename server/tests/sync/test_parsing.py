import datetime as dt

import pytest
from hypothesis import given, settings, strategies

from gumleaf.accounts.phones import parse_phone
from gumleaf.sync.parsing import parse_cents, parse_date, parse_time


@pytest.mark.parametrize(
    "text",
    [
        "3/02/2025",
        "03.02.2025",
        "3/2/25",
        "3 Feb 2025",
        "3-Feb-25",
        "2025-02-03",
        "Monday, 3rd February 2025",
        "February 3, 2025",
        "3/02/2025 12:00:00 AM",
        "2025-02-03T00:00:00Z",
    ],
)
def test_date_spellings_are_read_day_first(text):
    assert parse_date(text) == dt.date(2025, 2, 3)


@settings(deadline=None)
@given(strategies.dates(dt.date(1990, 1, 1), dt.date(2099, 12, 31)))
def test_day_and_month_are_never_swapped(date):
    assert parse_date(f"{date.day}/{date.month}/{date.year}") == date


def test_month_first_date_is_refused_with_its_cause():
    with pytest.raises(ValueError, match="month first"):
        parse_date("03/30/2026")


@pytest.mark.parametrize("text", ["31/02/2025", "45691", "Feb 2025", "2025-02-02T13:00:00Z"])
def test_impossible_or_ambiguous_date_is_refused(text):
    with pytest.raises(ValueError, match="isn't a date"):
        parse_date(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7:30 am", "07:30"),
        ("3.30pm", "15:30"),
        ("12 PM", "12:00"),
        ("12:05 a.m.", "00:05"),
        ("0730", "07:30"),
        ("15:30:00", "15:30"),
        ("05:30", "05:30"),
    ],
)
def test_time_spellings_are_read(text, expected):
    assert parse_time(text) == dt.time.fromisoformat(expected)


def test_afternoon_time_without_pm_is_refused():
    with pytest.raises(ValueError, match="Add am or pm"):
        parse_time("3:30")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("$1,234.50", 123450), ("-$62", -6200), ("($62.00)", -6200), ("62.00 CR", -6200), ("0.1", 10)],
)
def test_amount_spellings_are_read_as_cents(text, expected):
    assert parse_cents(text) == expected


@pytest.mark.parametrize("text", ["1.234", "12,50", "1.234,50", "-5 CR", "NaN"])
def test_ambiguous_amount_is_refused(text):
    with pytest.raises(ValueError, match="dollars and cents"):
        parse_cents(text)


@pytest.mark.parametrize("text", ["0491 570 156", "491570156", "+61 491 570 156", "61491570156"])
def test_phone_spellings_give_one_number(text):
    assert parse_phone(text) == "+61491570156"


def test_phone_rounded_by_a_spreadsheet_is_refused():
    with pytest.raises(ValueError, match="complete phone number"):
        parse_phone("4.92E+08")

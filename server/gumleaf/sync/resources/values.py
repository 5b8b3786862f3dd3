"""Moves values from a validated row to a model instance."""

from typing import Any

from django.db.models import Model

from gumleaf.sync.schemas import Row

# What people write in a text column to say that there is nothing.
EMPTY_VALUE_WORDS = {
    "-",
    "0",
    "false",
    "n",
    "n/a",
    "na",
    "nil",
    "nil known",
    "nka",
    "no",
    "no known allergies",
    "none",
    "none known",
    "null",
}


def pick_values(row: Row, *names: str) -> dict[str, Any]:
    """Return the named values that row has. An empty one clears the stored value."""
    return {name: row[name] for name in names if name in row}


def pick_filled_values(row: Row, *names: str) -> dict[str, Any]:
    """Return the named values that row fills in. An empty one keeps the stored value."""
    return {name: row[name] for name in names if row.get(name) not in (None, "")}


def pick_flags(row: Row, *names: str) -> dict[str, bool]:
    """Return the named booleans that row has. An empty one means no."""
    return {name: bool(row[name]) for name in names if name in row}


def strip_empty_word(text: str) -> str:
    return "" if text.lower().rstrip(".") in EMPTY_VALUE_WORDS else text


def list_differing_fields(instance: Model, values: dict[str, Any]) -> list[str]:
    return [name for name, value in values.items() if getattr(instance, name) != value]


def apply_values(instance: Model, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(instance, name, value)

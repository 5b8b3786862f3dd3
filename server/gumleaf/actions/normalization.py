"""Gives record arguments the form in which they are shown and saved."""

import datetime as dt
import math
from dataclasses import fields, replace
from typing import Any

from gumleaf.actions.schemas.arguments import (
    AttendanceArguments,
    CareArguments,
    CorrectionArguments,
    RecordArguments,
)
from gumleaf.actions.tools.registry import RECORD_TOOLS
from gumleaf.care.models import MealType

ML_PER_OUNCE = 30
# The time from which a meal with no stated type is taken to be each type, latest first.
MEAL_START_TIMES = {
    MealType.LATE_SNACK: dt.time(16, 30),
    MealType.AFTERNOON_TEA: dt.time(14),
    MealType.LUNCH: dt.time(11),
    MealType.MORNING_TEA: dt.time(9),
    MealType.BREAKFAST: dt.time(0),
}


def normalize_arguments(arguments: RecordArguments, local_now: dt.datetime) -> RecordArguments:
    arguments = _reset_unused_arguments(arguments)
    if not isinstance(arguments, CorrectionArguments):
        arguments = _fill_local_time(arguments, local_now)
    arguments = replace(arguments, time=_truncate_to_minute(arguments.time))
    if isinstance(arguments, AttendanceArguments):
        return replace(arguments, arrival_time=_truncate_to_minute(arguments.arrival_time))
    if isinstance(arguments, CareArguments):
        return _fill_meal_type(_convert_ounces(arguments))
    return arguments


def _reset_unused_arguments(arguments: RecordArguments) -> RecordArguments:
    used_names = ("tool", *RECORD_TOOLS[arguments.tool].argument_names)
    defaults: dict[str, Any] = {
        field.name: field.default for field in fields(arguments) if field.name not in used_names
    }
    return replace(arguments, **defaults)


def _fill_local_time(arguments: RecordArguments, local_now: dt.datetime) -> RecordArguments:
    """Fix "now" at proposal. On another date, only an absence needs no stated time."""
    date = arguments.date or local_now.date()
    defaults_to_now = date == local_now.date() or arguments.tool == "mark_child_absent"
    default_time = local_now.time() if defaults_to_now else None
    return replace(arguments, date=date, time=arguments.time or default_time)


def _truncate_to_minute(time: dt.time | None) -> dt.time | None:
    return time and dt.time(time.hour, time.minute)


def _convert_ounces(arguments: CareArguments) -> CareArguments:
    if arguments.amount_oz is None:
        return arguments
    converted_ml = arguments.amount_oz * ML_PER_OUNCE
    if math.isfinite(converted_ml) and arguments.amount_ml in (None, round(converted_ml)):
        return replace(arguments, amount_ml=round(converted_ml))
    return replace(arguments, amount_oz=None)


def _fill_meal_type(arguments: CareArguments) -> CareArguments:
    time = arguments.time
    if arguments.tool != "record_meal" or arguments.meal_type or time is None:
        return arguments
    meal_type = next(meal for meal, start_time in MEAL_START_TIMES.items() if start_time <= time)
    return replace(arguments, meal_type=meal_type)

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

ML_PER_OUNCE = 30


def normalize_arguments(arguments: RecordArguments, local_now: dt.datetime) -> RecordArguments:
    arguments = _reset_unused_arguments(arguments)
    if not isinstance(arguments, CorrectionArguments):
        arguments = _fill_local_time(arguments, local_now)
    arguments = replace(arguments, time=_truncate_to_minute(arguments.time))
    if isinstance(arguments, AttendanceArguments):
        return replace(arguments, arrival_time=_truncate_to_minute(arguments.arrival_time))
    if isinstance(arguments, CareArguments):
        return _convert_ounces(arguments)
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

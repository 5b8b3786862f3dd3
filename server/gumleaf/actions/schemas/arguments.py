"""Typed arguments of the record tools. A value left as None is asked for on the card."""

import datetime as dt
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from gumleaf.care.models import CareDetail, MealPortion, MealType
from gumleaf.common.schemas import TimeOfDay, limit_length

MAX_ROLL_LENGTH = 1000

AttendanceToolName = Literal[
    "sign_in_child", "sign_out_child", "move_child", "mark_child_absent", "record_child_return"
]
CareToolName = Literal[
    "record_nappy",
    "record_toilet",
    "start_sleep",
    "end_sleep",
    "record_rest",
    "record_sleep_check",
    "record_meal",
    "record_bottle",
    "record_sunscreen",
    "record_headcount",
]
StaffToolName = Literal[
    "sign_in_staff",
    "sign_out_staff",
    "start_break",
    "end_break",
    "move_staff",
    "set_responsible_person",
]
CorrectionToolName = Literal["void_record", "update_record"]


@dataclass(frozen=True, kw_only=True)
class LocalTime:
    """A date and time in the centre's timezone. None means today and now."""

    date: dt.date | None = None
    time: TimeOfDay | None = None


@dataclass(frozen=True, kw_only=True)
class CareValues:
    detail: CareDetail | None = None
    amount_ml: int | None = None
    meal_portion: MealPortion | None = None
    meal_type: MealType | None = None


@dataclass(frozen=True, kw_only=True)
class AttendanceArguments(LocalTime):
    tool: AttendanceToolName
    child_id: UUID | None = None
    destination_room_id: UUID | None = None
    # For a sign-out of a child who was never signed in.
    arrival_time: TimeOfDay | None = None
    collected_by_contact_id: UUID | None = None
    # For a collector who is not one of the child's authorised contacts.
    collected_by_name: str = field(default="", metadata=limit_length(100))


@dataclass(frozen=True, kw_only=True)
class CareArguments(LocalTime, CareValues):
    tool: CareToolName
    child_id: UUID | None = None
    # The amount as stated. It is kept only while it equals amount_ml.
    amount_oz: float | None = None


@dataclass(frozen=True, kw_only=True)
class StaffArguments(LocalTime):
    tool: StaffToolName
    # A user id. It defaults to the current user unless the item has candidate_ids.
    staff_id: UUID | None = None
    destination_room_id: UUID | None = None
    is_non_contact: bool = False


@dataclass(frozen=True, kw_only=True)
class RollArguments(LocalTime):
    tool: Literal["record_emergency_roll"]
    # Child ids and user ids.
    accounted_ids: list[UUID] = field(metadata=limit_length(MAX_ROLL_LENGTH))
    unaccounted_ids: list[UUID] = field(metadata=limit_length(MAX_ROLL_LENGTH))
    added_names: list[str] = field(
        metadata={"serializer_kwargs": {"max_length": 100, "child_kwargs": {"max_length": 100}}}
    )


@dataclass(frozen=True, kw_only=True)
class CorrectionArguments(LocalTime, CareValues):
    """For update_record, a value left as None keeps the original's. The date never changes."""

    tool: CorrectionToolName
    record_id: UUID


RecordArguments = (
    AttendanceArguments | CareArguments | StaffArguments | RollArguments | CorrectionArguments
)

import datetime as dt
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from rest_framework.fields import ChoiceField

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.care.models import CareDetail, CareEventType, MealPortion, MealType
from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.families.schemas import HealthAlertSummary
from gumleaf.staffing.models import StaffEventType

RECORD_TYPES = [*AttendanceEventType.values, *CareEventType.values, *StaffEventType.values]


@dataclass(frozen=True, kw_only=True)
class TimelineEntry:
    """An attendance, care or staff record."""

    id: UUID
    type: str = field(metadata={"serializer_field": ChoiceField(RECORD_TYPES)})
    occurred_at: dt.datetime
    detail: CareDetail | None
    amount_ml: int | None
    meal_portion: MealPortion | None
    meal_type: MealType | None
    room_name: str | None
    collected_by: str | None
    # None when the record came from the centre system.
    recorded_by_name: str | None
    can_correct: bool


class Presence(StrEnum):
    HERE = "here"
    EXPECTED = "expected"
    ABSENT = "absent"
    GONE = "gone"
    NOT_BOOKED = "notBooked"


class CareTask(StrEnum):
    SLEEP_CHECK = "sleepCheck"
    NAPPY = "nappy"
    SUNSCREEN = "sunscreen"


@dataclass(frozen=True, kw_only=True)
class Feed:
    """A meal, or a bottle when amount_ml is set."""

    occurred_at: dt.datetime
    amount_ml: int | None
    meal_type: MealType | None


@dataclass(frozen=True, kw_only=True)
class ChildStatus:
    id: UUID
    name: str
    first_name: str
    age_months: int
    presence: Presence
    signed_in_at: dt.datetime | None
    signed_out_at: dt.datetime | None
    asleep_since: dt.datetime | None
    last_woke_at: dt.datetime | None
    last_nappy_at: dt.datetime | None
    last_feed: Feed | None
    due_tasks: list[CareTask]
    health_alerts: list[HealthAlertSummary]
    has_collection_restriction: bool


@dataclass(frozen=True, kw_only=True)
class DueTask:
    task: CareTask
    child_ids: list[UUID]
    # The earliest time at which the task was last done for one of the children.
    last_done_at: dt.datetime


@dataclass(frozen=True, kw_only=True)
class RoomStatus:
    room: RoomReference
    children: list[ChildStatus]
    due_tasks: list[DueTask]
    next_sleep_check_at: dt.datetime | None


@dataclass(frozen=True, kw_only=True)
class RoomStatusReport:
    centre: CentreReference
    generated_at: dt.datetime
    # False when no health alert was ever loaded, so that an empty list proves nothing.
    has_health_data: bool
    rooms: list[RoomStatus]


@dataclass(frozen=True, kw_only=True)
class ChildStatusReport:
    centre: CentreReference
    generated_at: dt.datetime
    date: dt.date
    has_health_data: bool
    room: RoomReference
    child: ChildStatus
    timeline: list[TimelineEntry]

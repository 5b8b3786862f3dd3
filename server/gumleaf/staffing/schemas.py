import datetime as dt
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class ShiftCoverage(StrEnum):
    FILLED = "filled"
    # Nobody is assigned, or the assignee is no longer a member of the centre.
    VACANT = "vacant"
    ON_LEAVE = "onLeave"


@dataclass(frozen=True, kw_only=True)
class RosterShift:
    id: UUID
    starts_at: dt.datetime
    ends_at: dt.datetime
    # None for non-contact time.
    room_id: UUID | None
    room_name: str | None
    staff_id: UUID | None
    staff_name: str | None
    coverage: ShiftCoverage


@dataclass(frozen=True, kw_only=True)
class StaffLeave:
    staff_id: UUID
    staff_name: str
    type: str
    ends_on: dt.date


@dataclass(frozen=True, kw_only=True)
class RosterDay:
    date: dt.date
    # The shifts that start on date, in time order.
    shifts: list[RosterShift]
    leave: list[StaffLeave]

    @property
    def filled_shifts(self) -> list[RosterShift]:
        return [shift for shift in self.shifts if shift.coverage == ShiftCoverage.FILLED]


@dataclass(frozen=True, kw_only=True)
class RosterWeek:
    starts_on: dt.date
    ends_on: dt.date
    # Monday to Sunday.
    days: list[RosterDay]
    rostered_minutes: int


@dataclass(frozen=True, kw_only=True)
class ForgottenSignOut:
    """A staff sign-in on an earlier day that has no sign-out."""

    staff_id: UUID
    staff_name: str
    date: dt.date
    signed_in_at: dt.datetime

"""Descriptions of demo centres. Dates are relative to the demo day; times are local."""

import datetime as dt
from dataclasses import dataclass, field
from enum import Enum, auto

from django.utils.text import slugify

from gumleaf.accounts.models import LoginKind, MfaMethod, Role
from gumleaf.centres.models import AgeBand, State
from gumleaf.families.models import HealthAlertKind

# Reserved for fiction by the Australian Communications and Media Authority.
PHONE_NUMBERS = ("+61491570156", "+61491570157", "+61491570158", "+61491570159")


def parse_hours(hours: str) -> tuple[dt.time, dt.time]:
    """Parse "HH:MM-HH:MM"."""
    start, end = hours.split("-")
    return dt.time.fromisoformat(start), dt.time.fromisoformat(end)


class ChildState(Enum):
    """How a child's demo day differs from the routine."""

    ROUTINE = auto()
    NOT_ARRIVED = auto()
    ABSENT = auto()
    NOT_BOOKED = auto()
    SLEEP_CHECK_DUE = auto()
    NAPPY_DUE = auto()
    MISSING_SIGN_OUT = auto()


class StaffState(Enum):
    """How a staff member's demo day differs from the roster."""

    ROUTINE = auto()
    LATE = auto()
    ON_BREAK = auto()


@dataclass(frozen=True)
class AlertProfile:
    kind: HealthAlertKind
    title: str
    instructions: str


@dataclass(frozen=True)
class ChildProfile:
    first_name: str
    last_name: str
    age_months: int
    hours: str
    mother_first_name: str
    father_first_name: str
    grandmother_name: str
    state: ChildState = ChildState.ROUTINE

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"


@dataclass(frozen=True)
class RoomProfile:
    name: str
    age_band: AgeBand
    children: list[ChildProfile] = field(default_factory=list)
    vacant_shift_hours: str = ""


@dataclass(frozen=True)
class StaffProfile:
    name: str
    room_name: str = ""
    hours: str = ""
    role: Role = Role.EDUCATOR
    state: StaffState = StaffState.ROUTINE
    is_responsible_person: bool = False
    login_kind: LoginKind = LoginKind.STAFF
    mfa_method: str = MfaMethod.SMS
    # First and last day, in days from the demo day.
    leave_days: tuple[int, int] | None = None
    # Kind, and days from the demo day to expiry.
    certificates: tuple[tuple[str, int], ...] = (("First aid", 420), ("CPR", 190))

    @property
    def username(self) -> str:
        return slugify(self.name).replace("-", ".")


@dataclass(frozen=True)
class CentreProfile:
    name: str
    state: State
    timezone: str
    rooms: list[RoomProfile]
    staff: list[StaffProfile]
    # Keyed by the child's full name.
    alerts: dict[str, AlertProfile] = field(default_factory=dict)
    father_restrictions: dict[str, str] = field(default_factory=dict)
    # Keyed by last name.
    balances_cents: dict[str, int] = field(default_factory=dict)

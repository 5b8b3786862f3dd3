import datetime as dt
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.common.schemas import Note, NoteTone, TimeOfDay
from gumleaf.ratios.schemas import ResponsiblePerson
from gumleaf.staffing.models import StaffActivity
from gumleaf.staffing.schemas import ForgottenSignOut, RosterShift, RosterWeek, StaffLeave


@dataclass(frozen=True, kw_only=True)
class StaffPresence:
    """A staff member who is signed in now."""

    staff_id: UUID
    staff_name: str
    activity: StaffActivity
    # During a break, the room that the staff member returns to.
    room_name: str | None
    signed_in_at: dt.datetime
    activity_started_at: dt.datetime


@dataclass(frozen=True, kw_only=True)
class RosterReport:
    """The user's own day and week. Only `week` follows the requested date."""

    centre: CentreReference
    generated_at: dt.datetime
    today: dt.date
    presence: StaffPresence | None
    # The room that the user is signed in to, else is rostered in, else their default room.
    current_room: RoomReference | None
    current_shift: RosterShift | None
    current_leave: StaffLeave | None
    # The total of today's finished breaks, or None if there has been none.
    break_minutes: int | None
    signed_out_at: dt.datetime | None
    # Set while the user is counted in a room's ratio.
    break_answer: Note | None
    responsible_person: ResponsiblePerson | None
    forgotten_sign_outs: list[ForgottenSignOut]
    week: RosterWeek


@dataclass(frozen=True, kw_only=True)
class StaffDeparture:
    staff_id: UUID
    staff_name: str
    signed_in_at: dt.datetime
    signed_out_at: dt.datetime


@dataclass(frozen=True, kw_only=True)
class TeamReport:
    """All staff of a centre. Only `date` and `week` follow the requested date."""

    centre: CentreReference
    generated_at: dt.datetime
    today: dt.date
    date: dt.date
    signed_in: list[StaffPresence]
    signed_out: list[StaffDeparture]
    # Shifts that have started without their staff member.
    late_shifts: list[RosterShift]
    upcoming_shifts: list[RosterShift]
    on_leave: list[StaffLeave]
    responsible_person: ResponsiblePerson | None
    forgotten_sign_outs: list[ForgottenSignOut]
    week: RosterWeek


@dataclass(frozen=True, kw_only=True)
class ForecastHour:
    # The local hour at whose start children and educators are counted.
    hour: int
    child_count: int
    rostered_count: int
    # None when a ratio rule is missing.
    required_count: int | None
    # For several rooms, the sum of their shortfalls: one room's surplus does not offset another's.
    missing_count: int


@dataclass(frozen=True, kw_only=True)
class RoomForecast:
    room: RoomReference
    # Children marked absent are in absent_count only.
    booked_count: int
    absent_count: int
    hours: list[ForecastHour]


class FlagKind(StrEnum):
    NO_RESPONSIBLE_PERSON = "noResponsiblePerson"
    MISSING_RULE = "missingRule"
    FORECAST_BREACH = "forecastBreach"
    VACANT_SHIFT = "vacantShift"
    EXPIRED_CERTIFICATE = "expiredCertificate"
    EXPIRING_CERTIFICATE = "expiringCertificate"
    CHILD_SIGN_OUT = "childSignOut"
    STAFF_SIGN_OUT = "staffSignOut"
    REJECTED_DELIVERY = "rejectedDelivery"
    DELAYED_DELIVERY = "delayedDelivery"


@dataclass(frozen=True, kw_only=True)
class BriefingFlag:
    """An item that needs action. The optional fields locate it, and depend on kind."""

    kind: FlagKind
    tone: NoteTone
    title: str
    text: str
    date: dt.date | None = None
    hour: int | None = None
    room_id: UUID | None = None
    staff_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class BriefingReport:
    centre: CentreReference
    generated_at: dt.datetime
    today: dt.date
    date: dt.date
    # False when the report holds only the user's own room and certificates.
    is_whole_centre: bool
    # Most urgent first.
    flags: list[BriefingFlag]
    booked_count: int
    # The sum of the rooms' forecasts.
    hours: list[ForecastHour]
    rooms: list[RoomForecast]


@dataclass(frozen=True, kw_only=True)
class CareTotals:
    sleep_count: int
    # A sleep in progress counts up to now. One left open on an earlier day counts as 0.
    sleep_minutes: int
    meal_count: int
    bottle_count: int
    bottle_ml: int
    nappy_count: int
    toilet_count: int


@dataclass(frozen=True, kw_only=True)
class ChildDaySummary:
    id: UUID
    name: str
    signed_in_at: dt.datetime
    signed_out_at: dt.datetime | None
    usual_leave: TimeOfDay
    is_sign_out_missing: bool
    care: CareTotals


@dataclass(frozen=True, kw_only=True)
class RoomSummary:
    room: RoomReference
    missing_sign_out_count: int
    care: CareTotals
    # Children with a missing sign-out come first.
    children: list[ChildDaySummary]


@dataclass(frozen=True, kw_only=True)
class SummaryReport:
    centre: CentreReference
    generated_at: dt.datetime
    date: dt.date
    rooms: list[RoomSummary]

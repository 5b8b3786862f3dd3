import datetime as dt
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from gumleaf.centres.models import AgeBand
from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.common.schemas import Note
from gumleaf.staffing.models import StaffActivity


class RatioStatus(StrEnum):
    BREACH = "breach"
    MISSING_RULE = "missingRule"
    AT_LIMIT = "atLimit"
    OK = "ok"
    NO_CHILDREN = "noChildren"


@dataclass(frozen=True, kw_only=True)
class AgeBandCount:
    age_band: AgeBand
    child_count: int
    # None when no rule is in force.
    children_per_educator: int | None


@dataclass(frozen=True, kw_only=True)
class Ratio:
    status: RatioStatus
    child_count: int
    educator_count: int
    # None when a rule is missing. missing_count and spare_count are then 0.
    required_count: int | None
    missing_count: int
    spare_count: int
    # The sum of fractions rounded up, set only where it is below required_count.
    fraction_sum_count: int | None
    # The bands that have children, youngest first.
    age_bands: list[AgeBandCount]


@dataclass(frozen=True, kw_only=True)
class SpareEducators:
    room_name: str
    educator_count: int


@dataclass(frozen=True, kw_only=True)
class RoomRatio:
    room: RoomReference
    ratio: Ratio
    # For a room in breach: the rooms that can send educators and stay within ratio.
    spare_educators: list[SpareEducators]


@dataclass(frozen=True, kw_only=True)
class ResponsiblePerson:
    # A user id.
    id: UUID
    name: str
    since: dt.datetime


@dataclass(frozen=True, kw_only=True)
class RatioReport:
    centre: CentreReference
    generated_at: dt.datetime
    service: Ratio
    # Rooms in breach come first.
    rooms: list[RoomRatio]
    has_breach: bool
    responsible_person: ResponsiblePerson | None
    notes: list[Note]


@dataclass(frozen=True, kw_only=True)
class CoverOption:
    # A user id.
    id: UUID
    name: str
    activity: StaffActivity
    room_name: str | None
    since: dt.datetime


@dataclass(frozen=True, kw_only=True)
class BreakCoverageReport:
    centre: CentreReference
    generated_at: dt.datetime
    # True when ratios are known to hold without the user.
    is_covered: bool
    answer: Note
    cover_options: list[CoverOption]

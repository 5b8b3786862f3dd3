import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.common.schemas import Note
from gumleaf.families.schemas import ContactSheet
from gumleaf.staffing.models import StaffActivity


@dataclass(frozen=True, kw_only=True)
class RollStaffMember:
    id: UUID
    name: str
    activity: StaffActivity


@dataclass(frozen=True, kw_only=True)
class RollGroup:
    # None for people who are on site but in no active room.
    room: RoomReference | None
    children: list[ContactSheet]
    staff: list[RollStaffMember]


@dataclass(frozen=True, kw_only=True)
class EmergencyRollReport:
    centre: CentreReference
    generated_at: dt.datetime
    has_health_data: bool
    groups: list[RollGroup]
    notes: list[Note]

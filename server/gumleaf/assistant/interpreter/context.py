"""The centre data that a request is interpreted against. Ids are opaque strings."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class CentreEntry:
    id: str
    name: str


@dataclass(frozen=True)
class RoomEntry:
    id: str
    name: str
    age_band: str
    """One of under2, 2to3, over3preschool and schoolAge."""


@dataclass(frozen=True)
class ChildEntry:
    id: str
    first_name: str
    last_name: str
    room_id: str
    preferred_name: str = ""


@dataclass(frozen=True)
class StaffEntry:
    id: str
    name: str


@dataclass(frozen=True)
class RequestContext:
    now: datetime
    """An aware datetime in any timezone."""
    timezone: str
    centres: tuple[CentreEntry, ...]
    """Every centre that the user belongs to, including the selected one."""
    centre_id: str | None
    """The selected centre, or None for "All my centres"."""
    rooms: tuple[RoomEntry, ...]
    children: tuple[ChildEntry, ...]
    staff: tuple[StaffEntry, ...]
    user_id: str
    user_room_id: str | None

    @property
    def local_now(self) -> datetime:
        return self.now.astimezone(ZoneInfo(self.timezone))

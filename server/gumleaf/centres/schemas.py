from dataclasses import dataclass
from typing import Self
from uuid import UUID

from gumleaf.centres.models import AgeBand, Centre, Room, State


@dataclass(frozen=True, kw_only=True)
class CentreReference:
    id: UUID
    name: str
    state: State
    timezone: str

    @classmethod
    def from_centre(cls, centre: Centre) -> Self:
        return cls(
            id=centre.id, name=centre.name, state=State(centre.state), timezone=centre.timezone
        )


@dataclass(frozen=True, kw_only=True)
class RoomReference:
    id: UUID
    name: str
    age_band: AgeBand

    @classmethod
    def from_room(cls, room: Room) -> Self:
        return cls(id=room.id, name=room.name, age_band=AgeBand(room.age_band))

from dataclasses import dataclass
from uuid import UUID

from gumleaf.accounts.models import LoginKind, Role
from gumleaf.accounts.permissions import Permission
from gumleaf.centres.schemas import CentreReference, RoomReference


@dataclass(frozen=True, kw_only=True)
class Membership:
    centre: CentreReference
    role: Role
    financial_access: bool
    permissions: list[Permission]
    rooms: list[RoomReference]


@dataclass(frozen=True, kw_only=True)
class CurrentUser:
    id: UUID
    display_name: str
    username: str
    email: str
    login_kind: LoginKind
    mfa_enabled: bool
    tour_done: bool
    memberships: list[Membership]


@dataclass(frozen=True, kw_only=True)
class CurrentUserUpdate:
    tour_done: bool

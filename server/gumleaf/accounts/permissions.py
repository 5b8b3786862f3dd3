"""The permission table. It applies to one membership, so to one centre."""

from enum import StrEnum

from gumleaf.accounts.models import CentreMembership, Role
from gumleaf.common.errors import AccessDeniedError


class Permission(StrEnum):
    # Child attendance, care, ratios, room status, contacts, the user's own day, roster and
    # briefing, help, incidents and tickets.
    DAILY_TASKS = "dailyTasks"
    PARENT_MESSAGES = "parentMessages"
    ROOM_SUMMARIES = "roomSummaries"
    CORRECT_ANY_RECORD = "correctAnyRecord"
    FULL_BRIEFING = "fullBriefing"
    # The Team screen and changes to other staff.
    TEAM = "team"
    BALANCES = "balances"


_EDUCATOR_PERMISSIONS = (Permission.DAILY_TASKS,)
_ROOM_LEADER_PERMISSIONS = (
    *_EDUCATOR_PERMISSIONS,
    Permission.PARENT_MESSAGES,
    Permission.ROOM_SUMMARIES,
    Permission.CORRECT_ANY_RECORD,
)
_MANAGER_PERMISSIONS = (*_ROOM_LEADER_PERMISSIONS, Permission.FULL_BRIEFING, Permission.TEAM)

_PERMISSIONS_BY_ROLE: dict[str, tuple[Permission, ...]] = {
    Role.EDUCATOR: _EDUCATOR_PERMISSIONS,
    Role.ROOM_LEADER: _ROOM_LEADER_PERMISSIONS,
    Role.MANAGER: _MANAGER_PERMISSIONS,
}


def list_permissions(membership: CentreMembership) -> list[Permission]:
    permissions = list(_PERMISSIONS_BY_ROLE[membership.role])
    if membership.financial_access:
        permissions.append(Permission.BALANCES)
    return permissions


def has_permission(membership: CentreMembership, permission: Permission) -> bool:
    return permission in list_permissions(membership)


def require_permission(membership: CentreMembership, permission: Permission) -> None:
    if not has_permission(membership, permission):
        raise AccessDeniedError

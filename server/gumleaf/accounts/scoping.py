"""The only route from a user to centre data.

Selectors and services take a membership, a centre or a row obtained here. An unknown id and
another centre's id are refused alike, so that a response does not reveal which rows exist.
"""

from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.permissions import Permission, has_permission
from gumleaf.common.errors import AccessDeniedError
from gumleaf.common.models import CentreOwnedModel

RowT = TypeVar("RowT", bound=CentreOwnedModel)


def get_active_memberships(user: User) -> QuerySet[CentreMembership]:
    return user.memberships.filter(is_active=True).select_related("centre").order_by("centre__name")


def filter_permitted(
    memberships: QuerySet[CentreMembership], permission: Permission
) -> list[CentreMembership]:
    """Return the memberships that have the permission. Raises AccessDeniedError if none has."""
    permitted = [membership for membership in memberships if has_permission(membership, permission)]
    if not permitted:
        raise AccessDeniedError
    return permitted


def get_membership(
    user: User, centre_id: UUID, permission: Permission = Permission.DAILY_TASKS
) -> CentreMembership:
    return filter_permitted(get_active_memberships(user).filter(centre_id=centre_id), permission)[0]


def get_permitted_row(
    user: User,
    queryset: QuerySet[RowT],
    row_id: UUID,
    permission: Permission = Permission.DAILY_TASKS,
) -> tuple[RowT, CentreMembership]:
    """Return the row with row_id and the user's membership of its centre."""
    row = queryset.filter(pk=row_id).first()
    if row is None:
        raise AccessDeniedError
    membership = get_membership(user, row.centre_id, permission)
    row.centre = membership.centre
    return row, membership

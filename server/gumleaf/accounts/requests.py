"""Reads the user and the centre scope of an API request."""

from uuid import UUID

from django_filters.utils import translate_validation
from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from gumleaf.accounts.filters import CentreScopeFilter
from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.permissions import Permission
from gumleaf.accounts.scoping import filter_permitted, get_active_memberships
from gumleaf.centres.models import Centre

CENTRE_ID_PARAMETER = OpenApiParameter(
    "centre_id", UUID, description="Omit it to get every centre where the user has the permission."
)


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def list_request_memberships(
    request: Request, permission: Permission = Permission.DAILY_TASKS
) -> list[CentreMembership]:
    """Return the permitted memberships that the request's centre_id parameter selects."""
    memberships = get_active_memberships(get_request_user(request))
    scope = CentreScopeFilter(request.query_params, memberships)
    if not scope.is_valid():
        raise translate_validation(scope.errors)
    return filter_permitted(scope.qs, permission)


def list_request_centres(
    request: Request, permission: Permission = Permission.DAILY_TASKS
) -> list[Centre]:
    return [membership.centre for membership in list_request_memberships(request, permission)]

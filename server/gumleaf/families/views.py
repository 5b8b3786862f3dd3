from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.accounts.permissions import Permission
from gumleaf.accounts.requests import (
    CENTRE_ID_PARAMETER,
    get_request_user,
    list_request_centres,
)
from gumleaf.accounts.scoping import get_permitted_row
from gumleaf.centres.models import Centre
from gumleaf.common.serializers import get_list_serializer, serialize_schemas
from gumleaf.families.models import Child
from gumleaf.families.schemas import BalanceReport, ContactsReport
from gumleaf.families.selectors import build_balance_reports, build_contacts_reports
from gumleaf.families.serializers import ChildScopeSerializer, ContactSearchSerializer


class ContactListView(APIView):
    @extend_schema(
        parameters=[CENTRE_ID_PARAMETER, ChildScopeSerializer, ContactSearchSerializer],
        responses=get_list_serializer(ContactsReport),
    )
    def get(self, request: Request) -> Response:
        centres, child_ids = _get_request_scope(request, Permission.DAILY_TASKS)
        query = ContactSearchSerializer().run_validation(request.query_params)
        reports = build_contacts_reports(centres, child_ids=child_ids, **query)
        return Response(serialize_schemas(reports))


class BalanceListView(APIView):
    @extend_schema(
        parameters=[CENTRE_ID_PARAMETER, ChildScopeSerializer],
        responses=get_list_serializer(BalanceReport),
    )
    def get(self, request: Request) -> Response:
        centres, child_ids = _get_request_scope(request, Permission.BALANCES)
        reports = build_balance_reports(centres, child_ids=child_ids)
        return Response(serialize_schemas(reports))


def _get_request_scope(
    request: Request, permission: Permission
) -> tuple[list[Centre], list[UUID] | None]:
    """Return the permitted centres, and the child ids (None for every child)."""
    child_id = ChildScopeSerializer().run_validation(request.query_params).get("child_id")
    if child_id is None:
        return list_request_centres(request, permission), None
    user = get_request_user(request)
    child, _ = get_permitted_row(user, Child.objects.all(), child_id, permission)
    return [child.centre], [child.id]

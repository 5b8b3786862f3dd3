from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.accounts.requests import (
    CENTRE_ID_PARAMETER,
    get_request_user,
    list_request_centres,
)
from gumleaf.accounts.scoping import get_permitted_row
from gumleaf.common.serializers import (
    get_list_serializer,
    get_serializer,
    serialize_schema,
    serialize_schemas,
)
from gumleaf.families.models import Child
from gumleaf.reports.floor.schemas import ChildStatusReport, RoomStatusReport
from gumleaf.reports.floor.selectors import build_child_status_report, build_room_status_reports
from gumleaf.reports.parameters import DATE_PARAMETER, ROOM_ID_PARAMETER, parse_report_query


class RoomStatusListView(APIView):
    @extend_schema(
        parameters=[CENTRE_ID_PARAMETER, ROOM_ID_PARAMETER],
        responses=get_list_serializer(RoomStatusReport),
    )
    def get(self, request: Request) -> Response:
        centres = list_request_centres(request)
        reports = build_room_status_reports(centres, parse_report_query(request).room_id)
        return Response(serialize_schemas(reports))


class ChildStatusView(APIView):
    @extend_schema(parameters=[DATE_PARAMETER], responses=get_serializer(ChildStatusReport))
    def get(self, request: Request, pk: UUID) -> Response:
        child, membership = get_permitted_row(get_request_user(request), Child.objects.all(), pk)
        report = build_child_status_report(membership, child, parse_report_query(request).date)
        return Response(serialize_schema(report))

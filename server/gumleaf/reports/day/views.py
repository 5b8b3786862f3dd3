import datetime as dt
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.accounts.permissions import Permission
from gumleaf.accounts.requests import (
    CENTRE_ID_PARAMETER,
    list_request_centres,
    list_request_memberships,
)
from gumleaf.centres.models import Centre, Room
from gumleaf.common.errors import AccessDeniedError
from gumleaf.common.serializers import get_list_serializer, serialize_schemas
from gumleaf.reports.day.briefing import build_briefing_reports
from gumleaf.reports.day.roster import build_roster_reports
from gumleaf.reports.day.schemas import BriefingReport, RosterReport, SummaryReport, TeamReport
from gumleaf.reports.day.summary import build_summary_reports
from gumleaf.reports.day.team import build_team_reports
from gumleaf.reports.parameters import DATE_PARAMETER, ROOM_ID_PARAMETER, parse_report_query

WEEK_PARAMETERS = [
    CENTRE_ID_PARAMETER,
    OpenApiParameter("date", dt.date, description="Any date in the week. Defaults to this week."),
]


class RosterListView(APIView):
    @extend_schema(parameters=WEEK_PARAMETERS, responses=get_list_serializer(RosterReport))
    def get(self, request: Request) -> Response:
        memberships = list_request_memberships(request)
        reports = build_roster_reports(memberships, parse_report_query(request).date)
        return Response(serialize_schemas(reports))


class TeamListView(APIView):
    @extend_schema(parameters=WEEK_PARAMETERS, responses=get_list_serializer(TeamReport))
    def get(self, request: Request) -> Response:
        centres = list_request_centres(request, Permission.TEAM)
        reports = build_team_reports(centres, parse_report_query(request).date)
        return Response(serialize_schemas(reports))


class BriefingListView(APIView):
    @extend_schema(
        parameters=[CENTRE_ID_PARAMETER, DATE_PARAMETER],
        responses=get_list_serializer(BriefingReport),
    )
    def get(self, request: Request) -> Response:
        memberships = list_request_memberships(request)
        reports = build_briefing_reports(memberships, parse_report_query(request).date)
        return Response(serialize_schemas(reports))


class SummaryListView(APIView):
    @extend_schema(
        parameters=[CENTRE_ID_PARAMETER, DATE_PARAMETER, ROOM_ID_PARAMETER],
        responses=get_list_serializer(SummaryReport),
    )
    def get(self, request: Request) -> Response:
        centres = list_request_centres(request, Permission.ROOM_SUMMARIES)
        query = parse_report_query(request)
        if query.room_id:
            centres = [_get_room_centre(centres, query.room_id)]
        reports = build_summary_reports(centres, query.date, query.room_id)
        return Response(serialize_schemas(reports))


def _get_room_centre(centres: list[Centre], room_id: UUID) -> Centre:
    room = Room.objects.select_related("centre").filter(centre__in=centres, pk=room_id).first()
    if room is None:
        raise AccessDeniedError
    return room.centre

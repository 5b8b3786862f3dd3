from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.accounts.requests import (
    CENTRE_ID_PARAMETER,
    list_request_centres,
)
from gumleaf.common.serializers import get_list_serializer, serialize_schemas
from gumleaf.reports.roll.schemas import EmergencyRollReport
from gumleaf.reports.roll.selectors import build_emergency_rolls


class EmergencyRollView(APIView):
    @extend_schema(
        parameters=[CENTRE_ID_PARAMETER], responses=get_list_serializer(EmergencyRollReport)
    )
    def get(self, request: Request) -> Response:
        centres = list_request_centres(request)
        return Response(serialize_schemas(build_emergency_rolls(centres)))

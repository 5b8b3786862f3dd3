from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.accounts.requests import (
    CENTRE_ID_PARAMETER,
    list_request_centres,
)
from gumleaf.common.serializers import get_list_serializer, serialize_schemas
from gumleaf.ratios.schemas import RatioReport
from gumleaf.ratios.selectors import build_ratio_reports


class RatioListView(APIView):
    @extend_schema(parameters=[CENTRE_ID_PARAMETER], responses=get_list_serializer(RatioReport))
    def get(self, request: Request) -> Response:
        centres = list_request_centres(request)
        return Response(serialize_schemas(build_ratio_reports(centres)))

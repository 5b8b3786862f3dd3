from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from gumleaf.accounts.requests import get_request_user
from gumleaf.accounts.scoping import get_membership
from gumleaf.communications.serializers import ScreenshotSerializer, ScreenshotUploadSerializer
from gumleaf.communications.tickets.screenshots import save_screenshot, validate_byte_count

MULTIPART_OVERHEAD_BYTES = 4096


class ScreenshotThrottle(UserRateThrottle):
    scope = "screenshots"
    rate = "30/hour"


class ScreenshotUploadView(APIView):
    parser_classes = [CamelCaseMultiPartParser]
    throttle_classes = [ScreenshotThrottle]

    @extend_schema(request=ScreenshotUploadSerializer, responses={201: ScreenshotSerializer})
    def post(self, request: Request) -> Response:
        """Store a picture for a ticket. It is deleted unless a ticket with its id is confirmed."""
        # An oversized request is refused before its body is parsed.
        content_length = int(request.headers.get("Content-Length") or 0)
        validate_byte_count(content_length - MULTIPART_OVERHEAD_BYTES)
        upload = ScreenshotUploadSerializer().run_validation(request.data)
        membership = get_membership(get_request_user(request), upload["centre_id"])
        screenshot = save_screenshot(membership, upload["image"])
        return Response(ScreenshotSerializer(screenshot).data, status=status.HTTP_201_CREATED)

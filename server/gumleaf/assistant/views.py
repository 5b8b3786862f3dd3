from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from gumleaf.accounts.requests import (
    CENTRE_ID_PARAMETER,
    get_request_user,
    list_request_memberships,
)
from gumleaf.assistant.capabilities import build_capabilities
from gumleaf.assistant.history import serialize_history_page
from gumleaf.assistant.schemas import (
    Capabilities,
    ChatHistoryPage,
    ChatReply,
    ChatRequest,
    Transcription,
)
from gumleaf.assistant.scope import load_scope
from gumleaf.assistant.serializers import HistoryQuerySerializer, TranscriptionRequestSerializer
from gumleaf.assistant.services import answer_request
from gumleaf.assistant.transcription import transcribe_audio
from gumleaf.common.serializers import get_serializer, parse_schema, serialize_schema


class ChatThrottle(UserRateThrottle):
    scope = "chat"
    rate = "120/minute"


class TranscriptionThrottle(UserRateThrottle):
    scope = "transcription"
    rate = "30/minute"


class ChatView(APIView):
    throttle_classes = [ChatThrottle]

    @extend_schema(request=get_serializer(ChatRequest), responses=get_serializer(ChatReply))
    def post(self, request: Request) -> Response:
        """Answer a request. A write is only proposed: confirming its action saves it."""
        chat_request = parse_schema(ChatRequest, request.data)
        return Response(answer_request(get_request_user(request), chat_request))


class MessageListView(APIView):
    @extend_schema(parameters=[HistoryQuerySerializer], responses=get_serializer(ChatHistoryPage))
    def get(self, request: Request) -> Response:
        cursor = HistoryQuerySerializer().run_validation(request.query_params).get("cursor")
        return Response(serialize_history_page(get_request_user(request), cursor))


class CapabilitiesView(APIView):
    @extend_schema(parameters=[CENTRE_ID_PARAMETER], responses=get_serializer(Capabilities))
    def get(self, request: Request) -> Response:
        memberships = list_request_memberships(request)
        centre_id = memberships[0].centre_id if len(memberships) == 1 else None
        scope = load_scope(get_request_user(request), centre_id)
        return Response(serialize_schema(build_capabilities(scope)))


class TranscriptionView(APIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [TranscriptionThrottle]

    @extend_schema(request=TranscriptionRequestSerializer, responses=get_serializer(Transcription))
    def post(self, request: Request) -> Response:
        upload = TranscriptionRequestSerializer().run_validation(request.data)
        audio = upload["audio"]
        transcription = transcribe_audio(
            filename=audio.name, audio=audio.read(), language=upload["language"]
        )
        return Response(serialize_schema(transcription))

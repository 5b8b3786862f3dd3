from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.accounts.challenges import describe_challenge, resend_sms_code, start_challenge
from gumleaf.accounts.models import Session, User
from gumleaf.accounts.passwords import authenticate_user
from gumleaf.accounts.schemas import (
    LoginChallenge,
    LoginInput,
    PasswordResetInput,
    ResendInput,
    SessionGrant,
    VerifyInput,
)
from gumleaf.accounts.selectors import describe_user
from gumleaf.accounts.services import request_password_reset
from gumleaf.accounts.sessions import create_session
from gumleaf.accounts.throttling import get_client_address
from gumleaf.accounts.verification import verify_challenge
from gumleaf.common.serializers import get_serializer, parse_schema, serialize_schema


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class LoginView(AnonymousView):
    @extend_schema(request=get_serializer(LoginInput), responses=get_serializer(LoginChallenge))
    def post(self, request: Request) -> Response:
        credentials = parse_schema(LoginInput, request.data)
        user = authenticate_user(
            User.objects.filter(login_kind=credentials.login_kind),
            username=credentials.username,
            password=credentials.password,
            client_address=get_client_address(request),
        )
        return Response(serialize_schema(describe_challenge(start_challenge(user))))


class VerifyView(AnonymousView):
    @extend_schema(request=get_serializer(VerifyInput), responses=get_serializer(SessionGrant))
    def post(self, request: Request) -> Response:
        attempt = parse_schema(VerifyInput, request.data)
        user = verify_challenge(attempt.challenge_id, attempt.code)
        grant = SessionGrant(token=create_session(user), user=describe_user(user))
        return Response(serialize_schema(grant))


class ResendView(AnonymousView):
    @extend_schema(request=get_serializer(ResendInput), responses=get_serializer(LoginChallenge))
    def post(self, request: Request) -> Response:
        challenge = resend_sms_code(parse_schema(ResendInput, request.data).challenge_id)
        return Response(serialize_schema(describe_challenge(challenge)))


class PasswordResetView(AnonymousView):
    @extend_schema(request=get_serializer(PasswordResetInput), responses={204: None})
    def post(self, request: Request) -> Response:
        email = parse_schema(PasswordResetInput, request.data).email
        request_password_reset(email, get_client_address(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class LogoutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        if isinstance(request.auth, Session):
            request.auth.delete()
        return Response(status=HTTPStatus.NO_CONTENT)

"""Routes for the dev panel and the end-to-end tests."""

import datetime as dt
from dataclasses import dataclass

from django.core.cache import cache
from django.db import OperationalError
from rest_framework.exceptions import ValidationError
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.demo.logins import DEMO_LOGINS
from dev.demo.scenarios import DEMO_TIMEZONE, Scenario, load_scenario
from dev.faults import FaultMode, FaultState, fault_state
from dev.mail import sent_mail
from dev.sms import sent_sms
from gumleaf.accounts.models import User
from gumleaf.accounts.selectors import describe_user
from gumleaf.accounts.sessions import create_session
from gumleaf.common.serializers import parse_schema, serialize_schema, serialize_schemas

# A fixed Tuesday, so that tests and screenshots do not depend on the real date.
SCENARIO_DATE = dt.date(2027, 2, 9)


@dataclass(frozen=True, kw_only=True)
class ScenarioRequest:
    name: Scenario
    now: str = "10:00"


@dataclass(frozen=True, kw_only=True)
class SessionRequest:
    username: str
    tour_done: bool = True


class DevView(APIView):
    authentication_classes = []
    permission_classes = []
    schema = None


class ScenarioView(DevView):
    def post(self, request: Request) -> Response:
        scenario = parse_schema(ScenarioRequest, request.data)
        now = _parse_now(scenario.now)
        try:
            load_scenario(scenario.name, now)
        except OperationalError:
            # A deadlock with a request left over from the previous test, which can now finish.
            load_scenario(scenario.name, now)
        fault_state.mode = FaultMode.NONE
        sent_sms.clear()
        sent_mail.clear()
        cache.clear()
        return Response({"now": now})


class LoginListView(DevView):
    def get(self, request: Request) -> Response:
        return Response(serialize_schemas(DEMO_LOGINS))


class SmsListView(DevView):
    def get(self, request: Request) -> Response:
        return Response(serialize_schemas(list(sent_sms)))


class MailListView(DevView):
    def get(self, request: Request) -> Response:
        return Response(serialize_schemas(list(sent_mail)))


class SessionView(DevView):
    def post(self, request: Request) -> Response:
        session = parse_schema(SessionRequest, request.data)
        user = get_object_or_404(User, username=session.username)
        user.tour_done = session.tour_done
        user.save(update_fields=["tour_done"])
        return Response(
            {"token": create_session(user), "user": serialize_schema(describe_user(user))}
        )


class FaultView(DevView):
    def get(self, request: Request) -> Response:
        return Response(serialize_schema(fault_state))

    def post(self, request: Request) -> Response:
        fault_state.mode = parse_schema(FaultState, request.data).mode
        return Response(serialize_schema(fault_state))


def _parse_now(text: str) -> dt.datetime:
    try:
        now = dt.datetime.fromisoformat(text if "T" in text else f"{SCENARIO_DATE}T{text}")
    except ValueError as error:
        raise ValidationError({"now": ["Expected HH:MM or an ISO 8601 date and time."]}) from error
    return now.replace(tzinfo=now.tzinfo or DEMO_TIMEZONE).astimezone(dt.UTC)

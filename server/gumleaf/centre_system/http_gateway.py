import base64
import json
import logging
from dataclasses import asdict
from functools import cache
from http import HTTPStatus
from typing import Any

import httpx
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from djangorestframework_camel_case.util import camelize

from gumleaf.centre_system.gateway import GatewayError, GatewayRejectionError
from gumleaf.centre_system.payloads import (
    IncidentPayload,
    MessagePayload,
    Payload,
    RecordPayload,
    TicketPayload,
)
from gumleaf.centres.models import Centre
from gumleaf.centres.schemas import CentreReference
from gumleaf.common.database import release_connection

logger = logging.getLogger(__name__)

# 401, 403 and 404 are absent: they mean a wrong key or address, not a wrong payload.
REJECTION_STATUSES = (
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.CONFLICT,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    HTTPStatus.UNPROCESSABLE_ENTITY,
)
MAX_REPLY_TEXT_LENGTH = 200
UNEXPECTED_REPLY_MESSAGE = "The centre system's reply wasn't a confirmation."


class HttpGateway:
    """Posts JSON to the endpoints under CENTRE_SYSTEM_URL."""

    requires_recipient_email = False

    def send_message(self, centre: Centre, message: MessagePayload) -> None:
        _post_payload("messages", centre, message)

    def save_incident_draft(self, centre: Centre, incident: IncidentPayload) -> None:
        _post_payload("incident-drafts", centre, incident)

    def create_ticket(self, centre: Centre, ticket: TicketPayload) -> str:
        number = _get_reply_text(_post_payload("tickets", centre, ticket), "ticketNumber")
        if not number:
            raise GatewayError(UNEXPECTED_REPLY_MESSAGE)
        return number

    def send_record(self, centre: Centre, record: RecordPayload) -> None:
        _post_payload("records", centre, record)


@cache
def _get_client() -> httpx.Client:
    return httpx.Client()


def _post_payload(path: str, centre: Centre, payload: Payload) -> dict[str, Any]:
    release_connection()
    try:
        response = _get_client().post(
            f"{settings.CENTRE_SYSTEM_URL.rstrip('/')}/{path}",
            content=_encode_payload(centre, payload),
            headers={
                "Authorization": f"Bearer {settings.CENTRE_SYSTEM_KEY}",
                "Content-Type": "application/json",
                "Idempotency-Key": str(payload.idempotency_key),
            },
            timeout=settings.CENTRE_SYSTEM_TIMEOUT_SECONDS,
        )
    except httpx.HTTPError as error:
        logger.warning("POST /%s failed with %s.", path, type(error).__name__)
        if isinstance(error, httpx.TimeoutException):
            raise GatewayError("The centre system took too long to answer.") from error
        raise GatewayError("The centre system can't be reached.") from error

    reply = _parse_reply(response)
    if response.is_success and reply.get("status") == "accepted":
        return reply
    logger.warning("POST /%s was not accepted: status=%d.", path, response.status_code)
    if response.status_code in REJECTION_STATUSES:
        reason = _get_reply_text(reply, "message")
        raise GatewayRejectionError(f"The centre system refused it. {reason}".strip())
    if response.is_error:
        raise GatewayError("The centre system reported an error.")
    raise GatewayError(UNEXPECTED_REPLY_MESSAGE)


def _encode_payload(centre: Centre, payload: Payload) -> str:
    fields = {
        name: base64.b64encode(value).decode() if isinstance(value, bytes) else value
        for name, value in asdict(payload).items()
    }
    body = {"centre": asdict(CentreReference.from_centre(centre)), **fields}
    return json.dumps(camelize(body), cls=DjangoJSONEncoder)


def _parse_reply(response: httpx.Response) -> dict[str, Any]:
    """Return the response's JSON object, or an empty one for any other body."""
    try:
        reply = response.json()
    except ValueError:
        return {}
    return reply if isinstance(reply, dict) else {}


def _get_reply_text(reply: dict[str, Any], key: str) -> str:
    text = str(reply.get(key) or "")[:MAX_REPLY_TEXT_LENGTH]
    return "".join(filter(str.isprintable, text))

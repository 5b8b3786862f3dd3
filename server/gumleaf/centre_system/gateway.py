"""The interface to the centre system. CENTRE_SYSTEM_GATEWAY names the implementation."""

from typing import Protocol, runtime_checkable

from django.conf import settings
from django.utils.module_loading import import_string

from gumleaf.centre_system.payloads import (
    IncidentPayload,
    MessagePayload,
    RecordPayload,
    TicketPayload,
)
from gumleaf.centres.models import Centre


class GatewayError(Exception):
    """The payload is not known to be accepted. `message` is shown to the user."""

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class GatewayRejectionError(GatewayError):
    """This payload was refused, and repeating it will not help. Others may still be accepted."""


class Gateway(Protocol):
    """Each method returns only once the payload is accepted, and otherwise raises GatewayError."""

    requires_recipient_email: bool

    def send_message(self, centre: Centre, message: MessagePayload) -> None: ...

    def save_incident_draft(self, centre: Centre, incident: IncidentPayload) -> None: ...

    def create_ticket(self, centre: Centre, ticket: TicketPayload) -> str:
        """Return the ticket number."""


@runtime_checkable
class RecordGateway(Protocol):
    """A gateway that also takes attendance, care and staff records."""

    def send_record(self, centre: Centre, record: RecordPayload) -> None: ...


def get_gateway() -> Gateway:
    gateway: Gateway = import_string(settings.CENTRE_SYSTEM_GATEWAY)()
    return gateway

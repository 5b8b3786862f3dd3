"""What Gumleaf sends to the centre system. HttpGateway posts each one as camelCase JSON."""

import datetime as dt
from dataclasses import dataclass
from typing import Any
from uuid import UUID


@dataclass(frozen=True, kw_only=True)
class Identity:
    """A person or a room. external_id is None for a row created in Gumleaf."""

    id: UUID
    external_id: str | None
    name: str


@dataclass(frozen=True, kw_only=True)
class Correspondent(Identity):
    email: str


@dataclass(frozen=True, kw_only=True)
class Payload:
    # The same for every attempt to send this payload.
    idempotency_key: UUID


@dataclass(frozen=True, kw_only=True)
class MessagePayload(Payload):
    author: Correspondent
    recipient: Correspondent
    child: Identity
    body: str


@dataclass(frozen=True, kw_only=True)
class IncidentPayload(Payload):
    author: Correspondent
    child: Identity
    date: dt.date
    occurred_at: dt.datetime | None
    location: str
    description: str
    injury: str
    first_aid: str
    witnesses: str


@dataclass(frozen=True, kw_only=True)
class TicketPayload(Payload):
    author: Correspondent
    local_number: str
    subject: str
    description: str
    category: str
    screenshot_jpeg: bytes | None


@dataclass(frozen=True, kw_only=True)
class RecordPayload(Payload):
    sequence: int
    subject_id: UUID
    record_id: UUID
    kind: str
    data: dict[str, Any]

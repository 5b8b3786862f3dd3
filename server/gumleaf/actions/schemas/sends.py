"""Inputs and card contents of the actions that are sent through the centre system gateway."""

import datetime as dt
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from gumleaf.common.schemas import FieldError, Note, limit_length


@dataclass(frozen=True, kw_only=True)
class MessageInput:
    kind: Literal["message"] = "message"
    child_ids: list[UUID]
    body: str = field(metadata=limit_length(2000))


@dataclass(frozen=True, kw_only=True)
class MessageContent:
    kind: Literal["message"] = "message"
    arguments: MessageInput
    field_errors: list[FieldError]
    notes: list[Note]


@dataclass(frozen=True, kw_only=True)
class IncidentInput:
    kind: Literal["incident"] = "incident"
    child_id: UUID | None = None
    time: dt.time | None = None
    description: str = field(metadata=limit_length(2000))


@dataclass(frozen=True, kw_only=True)
class IncidentContent:
    kind: Literal["incident"] = "incident"
    arguments: IncidentInput
    field_errors: list[FieldError]
    notes: list[Note]


@dataclass(frozen=True, kw_only=True)
class TicketInput:
    kind: Literal["ticket"] = "ticket"
    subject: str = field(metadata=limit_length(200))
    description: str = field(metadata=limit_length(2000))


@dataclass(frozen=True, kw_only=True)
class TicketContent:
    kind: Literal["ticket"] = "ticket"
    arguments: TicketInput
    field_errors: list[FieldError]
    notes: list[Note]


SendInput = MessageInput | IncidentInput | TicketInput
SendContent = MessageContent | IncidentContent | TicketContent

"""Inputs and card contents of the actions that are sent through the centre system gateway."""

import datetime as dt
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from gumleaf.common.schemas import FieldError, Note, TimeOfDay, limit_length
from gumleaf.communications.models import TicketCategory
from gumleaf.families.schemas import ChildProfile

MAX_TEXT_LENGTH = 4000
MAX_DETAIL_LENGTH = 500
MAX_LINE_LENGTH = 200
MAX_ID_COUNT = 500


@dataclass(frozen=True, kw_only=True)
class AmbiguousChild:
    candidate_ids: list[UUID] = field(metadata=limit_length(MAX_ID_COUNT))


@dataclass(frozen=True, kw_only=True)
class MessageInput:
    kind: Literal["message"] = "message"
    child_ids: list[UUID] = field(metadata=limit_length(MAX_ID_COUNT))
    body: str = field(metadata=limit_length(MAX_TEXT_LENGTH))
    # The card asks about the first of these. A choice moves from here to child_ids.
    ambiguous_children: list[AmbiguousChild] = field(
        default_factory=list, metadata=limit_length(MAX_ID_COUNT)
    )
    # None selects the contacts with `relation`, or the parents if it is empty.
    contact_ids: list[UUID] | None = field(default=None, metadata=limit_length(4 * MAX_ID_COUNT))
    relation: str = field(default="", metadata=limit_length(40))
    # Each recipient's first name is appended to greeting. None uses the template's text.
    greeting: str | None = field(default=None, metadata=limit_length(40))
    sign_off: str | None = field(default=None, metadata=limit_length(MAX_DETAIL_LENGTH))


@dataclass(frozen=True, kw_only=True)
class MessageRecipient:
    contact_id: UUID
    name: str
    relation: str
    child_name: str
    is_selected: bool


@dataclass(frozen=True, kw_only=True)
class MessageContent:
    kind: Literal["message"] = "message"
    arguments: MessageInput
    children: list[ChildProfile]
    candidates: list[ChildProfile]
    recipients: list[MessageRecipient]
    # The whole text that the first selected recipient gets.
    preview: str
    field_errors: list[FieldError]
    notes: list[Note]


@dataclass(frozen=True, kw_only=True)
class IncidentInput:
    kind: Literal["incident"] = "incident"
    description: str = field(metadata=limit_length(MAX_TEXT_LENGTH))
    child_id: UUID | None = None
    candidate_ids: list[UUID] = field(default_factory=list, metadata=limit_length(MAX_ID_COUNT))
    # In the centre's timezone. date defaults to today; an unstated time stays None.
    date: dt.date | None = None
    time: TimeOfDay | None = None
    location: str = field(default="", metadata=limit_length(MAX_LINE_LENGTH))
    injury: str = field(default="", metadata=limit_length(MAX_DETAIL_LENGTH))
    first_aid: str = field(default="", metadata=limit_length(MAX_DETAIL_LENGTH))
    witnesses: str = field(default="", metadata=limit_length(MAX_DETAIL_LENGTH))


@dataclass(frozen=True, kw_only=True)
class IncidentContent:
    kind: Literal["incident"] = "incident"
    arguments: IncidentInput
    child: ChildProfile | None
    candidates: list[ChildProfile]
    field_errors: list[FieldError]
    notes: list[Note]


@dataclass(frozen=True, kw_only=True)
class TicketInput:
    kind: Literal["ticket"] = "ticket"
    subject: str = field(metadata=limit_length(MAX_LINE_LENGTH))
    description: str = field(metadata=limit_length(MAX_TEXT_LENGTH))
    category: TicketCategory = TicketCategory.TECHNICAL
    # From POST /screenshots.
    screenshot_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class TicketContent:
    kind: Literal["ticket"] = "ticket"
    arguments: TicketInput
    # Both are None until the ticket is logged. receipt_email stays None if no receipt was sent.
    ticket_number: str | None
    receipt_email: str | None
    field_errors: list[FieldError]
    notes: list[Note]


SendInput = MessageInput | IncidentInput | TicketInput
SendContent = MessageContent | IncidentContent | TicketContent

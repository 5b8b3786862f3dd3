import datetime as dt
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID, uuid4

from gumleaf.actions.schemas.arguments import RecordArguments
from gumleaf.common.schemas import FieldError, Note, limit_length
from gumleaf.reports.floor.schemas import TimelineEntry

MAX_ITEM_COUNT = 200


@dataclass(frozen=True, kw_only=True)
class RecordInput:
    arguments: RecordArguments
    id: UUID = field(default_factory=uuid4)
    # None lets the server untick a whole-room item that cannot be right.
    is_selected: bool | None = None
    is_whole_room: bool = False
    # Children or staff between whom the user has to choose.
    candidate_ids: list[UUID] = field(default_factory=list, metadata=limit_length(500))


@dataclass(frozen=True, kw_only=True)
class RecordsInput:
    kind: Literal["records"] = "records"
    items: list[RecordInput] = field(
        metadata={"serializer_kwargs": {"min_length": 1, "max_length": MAX_ITEM_COUNT}}
    )


@dataclass(frozen=True, kw_only=True)
class Subject:
    """The child or staff member that a record is about."""

    id: UUID
    name: str
    room_name: str | None
    age_months: int | None

    @property
    def is_staff_member(self) -> bool:
        return self.age_months is None


@dataclass(frozen=True, kw_only=True)
class Collector:
    contact_id: UUID
    name: str
    relation: str


@dataclass(frozen=True, kw_only=True)
class SkipReason:
    """Why a whole-room item starts unticked."""

    code: str
    label: str


@dataclass(kw_only=True)
class RecordItem:
    """A validated RecordInput. It has every RecordInput field, so it can be sent back as one."""

    id: UUID
    arguments: RecordArguments
    is_selected: bool
    is_whole_room: bool
    candidate_ids: list[UUID]
    candidates: list[Subject]
    subject: Subject | None
    occurred_at: dt.datetime | None
    destination_room_name: str | None
    skip_reason: SkipReason | None
    # On a sign-out: the contacts authorised to collect, and the chosen contact.
    collectors: list[Collector]
    # The record that a correction changes.
    original: TimelineEntry | None
    field_errors: list[FieldError]
    notes: list[Note]


@dataclass(frozen=True, kw_only=True)
class RecordsContent:
    kind: Literal["records"] = "records"
    items: list[RecordItem]
    notes: list[Note]
    # Every item adds or corrects a care record, so attendance and ratios are unchanged.
    is_care_only: bool = False

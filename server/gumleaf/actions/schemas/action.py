import datetime as dt
from dataclasses import dataclass, field
from uuid import UUID

from gumleaf.actions.models import ActionState
from gumleaf.actions.schemas.records import MAX_ITEM_COUNT, RecordsContent, RecordsInput
from gumleaf.actions.schemas.sends import SendContent, SendInput
from gumleaf.centres.schemas import CentreReference
from gumleaf.common.schemas import limit_length

ActionInput = RecordsInput | SendInput
ActionContent = RecordsContent | SendContent


@dataclass(frozen=True, kw_only=True)
class ActionPayload:
    """The stored form of PendingAction.payload."""

    content: ActionContent


@dataclass(frozen=True, kw_only=True)
class Action:
    id: UUID
    centre: CentreReference
    state: ActionState
    version: int
    content: ActionContent
    error: str
    user_name: str
    created_at: dt.datetime
    confirmed_at: dt.datetime | None
    is_expired: bool
    is_corrected: bool
    can_undo: bool


@dataclass(frozen=True, kw_only=True)
class ActionProposal:
    centre_id: UUID
    content: ActionInput


@dataclass(frozen=True, kw_only=True)
class ActionUpdate:
    content: ActionInput


@dataclass(frozen=True, kw_only=True)
class ActionConfirmation:
    version: int
    # None confirms the items that the card has selected.
    selected_item_ids: list[UUID] | None = field(
        default=None, metadata=limit_length(MAX_ITEM_COUNT)
    )

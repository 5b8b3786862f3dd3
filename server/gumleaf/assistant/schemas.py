import datetime as dt
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from gumleaf.actions.tools.definition import ToolGroup
from gumleaf.assistant.cards import Card, Suggestion
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.models import MessageRole
from gumleaf.common.schemas import Note


@dataclass(frozen=True, kw_only=True)
class ChatRequest:
    text: str = field(metadata={"serializer_kwargs": {"allow_blank": False}})
    # None means "All my centres".
    centre_id: UUID | None = None
    # An idempotency key: repeating it returns the first reply and proposes nothing more.
    request_id: UUID = field(default_factory=uuid4)


@dataclass(frozen=True, kw_only=True)
class ChatContent:
    text: str
    notes: list[Note]
    cards: list[Card]
    suggestions: list[Suggestion]


@dataclass(frozen=True, kw_only=True)
class MessageHeader:
    id: int
    role: MessageRole
    created_at: dt.datetime


@dataclass(frozen=True, kw_only=True)
class ChatMessage(ChatContent, MessageHeader):
    """A request or a reply."""


@dataclass(frozen=True, kw_only=True)
class ChatHistoryPage:
    # Newest first.
    messages: list[ChatMessage]
    next_cursor: int | None


@dataclass(frozen=True, kw_only=True)
class CentreSelection:
    # None means "All my centres".
    centre_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class ReplyEffects:
    cancelled_action_ids: list[UUID]
    centre_selection: CentreSelection | None


@dataclass(frozen=True, kw_only=True)
class ChatReply(ReplyEffects, ChatMessage):
    request: ChatMessage


@dataclass(frozen=True, kw_only=True)
class Capability:
    tool: Tool
    title: str
    examples: list[str]


@dataclass(frozen=True, kw_only=True)
class CapabilityGroup:
    group: ToolGroup
    capabilities: list[Capability]


@dataclass(frozen=True, kw_only=True)
class Capabilities:
    groups: list[CapabilityGroup]
    starters: list[Suggestion]
    quick_chips: list[Suggestion]
    # Child, room and staff names, as hints for the speech recogniser.
    speech_hints: list[str]
    can_transcribe: bool


@dataclass(frozen=True, kw_only=True)
class Transcription:
    text: str

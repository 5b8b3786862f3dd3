from dataclasses import dataclass, field

from gumleaf.accounts.permissions import Permission
from gumleaf.actions.models import PendingAction
from gumleaf.assistant.cards import Card, Suggestion
from gumleaf.assistant.schemas import CentreSelection, ChatContent
from gumleaf.common.models import CentreOwnedModel
from gumleaf.common.schemas import Note


def format_grant(row: CentreOwnedModel, permission: Permission) -> str:
    return f"{row.centre_id}:{permission}"


@dataclass(kw_only=True)
class Reply:
    """The reply to a request, or to one part of it."""

    lines: list[str] = field(default_factory=list)
    notes: list[Note] = field(default_factory=list)
    cards: list[Card] = field(default_factory=list)
    suggestions: list[Suggestion] = field(default_factory=list)
    proposed_actions: list[PendingAction] = field(default_factory=list)
    cancelled_actions: list[PendingAction] = field(default_factory=list)
    required_grants: set[str] = field(default_factory=set)
    centre_selection: CentreSelection | None = None

    def extend(self, other: "Reply") -> None:
        self.lines += [line for line in other.lines if line not in self.lines]
        self.notes += [note for note in other.notes if note not in self.notes]
        self.cards += [card for card in other.cards if card not in self.cards]
        self.suggestions += [chip for chip in other.suggestions if chip not in self.suggestions]
        self.proposed_actions += other.proposed_actions
        self.cancelled_actions += other.cancelled_actions
        self.required_grants |= other.required_grants
        self.centre_selection = other.centre_selection or self.centre_selection

    def to_content(self) -> ChatContent:
        return ChatContent(
            text="\n".join(self.lines),
            notes=self.notes,
            cards=self.cards,
            suggestions=self.suggestions,
        )

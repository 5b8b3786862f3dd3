from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.tools.definition import ToolDefinition
from gumleaf.assistant.cards import Card
from gumleaf.assistant.interpreter import ToolCall
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.topics import Topic
from gumleaf.centres.models import Centre, Room
from gumleaf.families.models import Child

ReportT = TypeVar("ReportT")


@dataclass(frozen=True, kw_only=True)
class ReadRequest:
    """A read call whose names are resolved and whose permission is checked."""

    text: str
    call: ToolCall
    scope: ChatScope
    # The centres to answer for.
    memberships: list[CentreMembership]
    room: Room | None
    # Every child that fits a name in the call.
    children: list[Child]
    topics: frozenset[Topic]

    @property
    def centres(self) -> list[Centre]:
        return [membership.centre for membership in self.memberships]

    @property
    def room_phrase(self) -> str:
        """Return " in Possums", or "" when the request names no room."""
        return f" in {self.room.name}" if self.room else ""


@dataclass(frozen=True, kw_only=True)
class ReadTool(ToolDefinition):
    handler: Callable[[ReadRequest], Reply]


def answer_for_each_centre(
    request: ReadRequest,
    reports: Sequence[ReportT],
    build_card: Callable[[ReportT], Card],
    describe_report: Callable[[ReadRequest, Centre, ReportT], str],
) -> Reply:
    """reports has one report for each of request.centres, in the same order."""
    reply = Reply(cards=[build_card(report) for report in reports])
    needs_centre_names = request.centres != [request.scope.selected_centre]
    for centre, report in zip(request.centres, reports, strict=True):
        sentence = describe_report(request, centre, report)
        reply.lines.append(f"{centre.name}: {sentence}" if needs_centre_names else sentence)
    return reply

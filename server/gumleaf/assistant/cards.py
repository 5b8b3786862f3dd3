"""The cards of a reply. A data card wraps the report that its direct endpoint returns."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from gumleaf.actions.schemas.action import Action
from gumleaf.assistant.interpreter import Tool
from gumleaf.centres.schemas import CentreReference
from gumleaf.families.schemas import ContactsReport
from gumleaf.help_guide.schemas import HelpAnswer
from gumleaf.ratios.schemas import BreakCoverageReport, RatioReport
from gumleaf.reports.day.schemas import BriefingReport, RosterReport, SummaryReport, TeamReport
from gumleaf.reports.floor.schemas import ChildStatusReport, RoomStatusReport


@dataclass(frozen=True, kw_only=True)
class Suggestion:
    """A request that the user sends with one tap."""

    label: str
    text: str
    tool: Tool
    # The centre to select before sending text.
    centre_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class ActionCard:
    type: Literal["action"] = "action"
    action: Action


@dataclass(frozen=True, kw_only=True)
class RatioCard:
    type: Literal["ratios", "responsiblePerson"]
    report: RatioReport


@dataclass(frozen=True, kw_only=True)
class BreakCoverageCard:
    type: Literal["breakCoverage"] = "breakCoverage"
    report: BreakCoverageReport


@dataclass(frozen=True, kw_only=True)
class BriefingCard:
    type: Literal["briefing"] = "briefing"
    report: BriefingReport


@dataclass(frozen=True, kw_only=True)
class SummaryCard:
    type: Literal["summary"] = "summary"
    report: SummaryReport


@dataclass(frozen=True, kw_only=True)
class RosterCard:
    type: Literal["roster"] = "roster"
    report: RosterReport


@dataclass(frozen=True, kw_only=True)
class TeamCard:
    type: Literal["team"] = "team"
    report: TeamReport


@dataclass(frozen=True, kw_only=True)
class RoomStatusCard:
    type: Literal["attendance", "dueCare", "healthAlerts"]
    report: RoomStatusReport


@dataclass(frozen=True, kw_only=True)
class ChildStatusCard:
    type: Literal["childStatus"] = "childStatus"
    report: ChildStatusReport


@dataclass(frozen=True, kw_only=True)
class ContactsCard:
    type: Literal["contacts"] = "contacts"
    report: ContactsReport


@dataclass(frozen=True, kw_only=True)
class BalanceCard:
    """Holds ids only. The app loads the amounts from /balances, so that none is ever stored."""

    type: Literal["balance"] = "balance"
    centre: CentreReference
    child_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class HelpCard:
    type: Literal["help"] = "help"
    answer: HelpAnswer


@dataclass(frozen=True, kw_only=True)
class CapabilitiesCard:
    type: Literal["capabilities"] = "capabilities"
    examples: list[Suggestion]


@dataclass(frozen=True, kw_only=True)
class LinkCard:
    """Opens the screen that can do what the request asked."""

    type: Literal["link"] = "link"
    screen: Literal["emergencyRoll", "families", "room"]


Card = (
    ActionCard
    | RatioCard
    | BreakCoverageCard
    | BriefingCard
    | SummaryCard
    | RosterCard
    | TeamCard
    | RoomStatusCard
    | ChildStatusCard
    | ContactsCard
    | BalanceCard
    | HelpCard
    | CapabilitiesCard
    | LinkCard
)

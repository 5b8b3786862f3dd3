from dataclasses import dataclass
from enum import StrEnum

from gumleaf.accounts.permissions import Permission


class ToolGroup(StrEnum):
    """The sections of "What I can do", in display order."""

    CARE = "care"
    ATTENDANCE = "attendance"
    RATIOS = "ratios"
    MY_DAY = "myDay"
    FAMILIES = "families"
    MANAGEMENT = "management"
    HELP = "help"


@dataclass(frozen=True, kw_only=True)
class ToolDefinition:
    """What read tools and write tools have in common.

    An example may use these placeholders: {child} (present and awake), {sleeping_child},
    {expected_child} (not yet signed in), {room} (the user's), {other_room} and {other_centre}.
    """

    name: str
    title: str
    description: str
    group: ToolGroup
    examples: tuple[str, ...]
    argument_names: tuple[str, ...] = ()
    permission: Permission = Permission.DAILY_TASKS

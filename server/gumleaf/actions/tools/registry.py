from gumleaf.actions.schemas.arguments import (
    AttendanceArguments,
    CareArguments,
    CorrectionArguments,
    RollArguments,
    StaffArguments,
)
from gumleaf.actions.schemas.records import RecordItem
from gumleaf.actions.tools.attendance import ATTENDANCE_TOOLS
from gumleaf.actions.tools.care import CARE_TOOLS
from gumleaf.actions.tools.context import RecordContext
from gumleaf.actions.tools.correction import CORRECTION_TOOLS
from gumleaf.actions.tools.definition import ToolDefinition
from gumleaf.actions.tools.roll import ROLL_TOOL
from gumleaf.actions.tools.sends.registry import SEND_TOOLS
from gumleaf.actions.tools.staff import STAFF_TOOLS
from gumleaf.common.models import Record

RECORD_TOOLS: dict[str, ToolDefinition] = {
    **CARE_TOOLS,
    **CORRECTION_TOOLS,
    **ATTENDANCE_TOOLS,
    **STAFF_TOOLS,
    ROLL_TOOL.name: ROLL_TOOL,
}

WRITE_TOOLS: list[ToolDefinition] = [*RECORD_TOOLS.values(), *SEND_TOOLS.values()]


def apply_record_tool(context: RecordContext, item: RecordItem) -> list[Record]:
    """Run the item's tool. It fills in the item and returns the rows that it created or voided."""
    match arguments := item.arguments:
        case AttendanceArguments():
            return ATTENDANCE_TOOLS[arguments.tool].apply(context, item, arguments)
        case CareArguments():
            return CARE_TOOLS[arguments.tool].apply(context, item, arguments)
        case StaffArguments():
            return STAFF_TOOLS[arguments.tool].apply(context, item, arguments)
        case CorrectionArguments():
            return CORRECTION_TOOLS[arguments.tool].apply(context, item, arguments)
        case RollArguments():
            return ROLL_TOOL.apply(context, item, arguments)

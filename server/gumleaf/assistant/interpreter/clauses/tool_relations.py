"""Which tools describe one event, and which mark the two ends of a period."""

from gumleaf.assistant.interpreter.tools import Tool

OVERLAPPING_TOOLS = (
    {Tool.RECORD_NAPPY, Tool.RECORD_TOILET},
    {Tool.RECORD_REST, Tool.START_SLEEP},
    {Tool.RECORD_REST, Tool.END_SLEEP},
    {Tool.SIGN_IN_CHILD, Tool.MOVE_CHILD, Tool.RECORD_CHILD_RETURN},
    {Tool.RECORD_HEADCOUNT, Tool.GET_ATTENDANCE},
    {Tool.SIGN_IN_STAFF, Tool.MOVE_STAFF},
    {Tool.SIGN_IN_STAFF, Tool.END_BREAK},
    {Tool.SIGN_OUT_STAFF, Tool.START_BREAK},
    {Tool.CHECK_BREAK_COVERAGE, Tool.START_BREAK},
    {Tool.CHECK_BREAK_COVERAGE, Tool.GET_RATIOS},
    {Tool.SET_RESPONSIBLE_PERSON, Tool.GET_RESPONSIBLE_PERSON},
)

STAFF_TOOLS_BY_CHILD_TOOL = {
    Tool.SIGN_IN_CHILD: Tool.SIGN_IN_STAFF,
    Tool.SIGN_OUT_CHILD: Tool.SIGN_OUT_STAFF,
    Tool.MOVE_CHILD: Tool.MOVE_STAFF,
}

PERIOD_END_TOOLS = {
    Tool.START_SLEEP: Tool.END_SLEEP,
    Tool.SIGN_IN_CHILD: Tool.SIGN_OUT_CHILD,
    Tool.SIGN_IN_STAFF: Tool.SIGN_OUT_STAFF,
    Tool.START_BREAK: Tool.END_BREAK,
}


def describe_same_event(first: Tool, second: Tool) -> bool:
    """Tell whether adjacent fragments with these tools are usually one request."""
    return first is second or any({first, second} <= tools for tools in OVERLAPPING_TOOLS)


def find_period_tools(tool: Tool) -> tuple[Tool, Tool] | None:
    return next((pair for pair in PERIOD_END_TOOLS.items() if tool in pair), None)


def find_counterpart(tool: Tool, *, is_for_child: bool) -> Tool:
    """Return the child's or the staff member's form of a sign-in, sign-out or move."""
    pair = next((pair for pair in STAFF_TOOLS_BY_CHILD_TOOL.items() if tool in pair), (tool, tool))
    return pair[0] if is_for_child else pair[1]

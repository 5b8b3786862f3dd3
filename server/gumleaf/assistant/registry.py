"""Every tool that the assistant can call, with its arguments as a user would name them."""

from dataclasses import replace

from gumleaf.accounts.permissions import has_permission
from gumleaf.actions.tools.definition import ToolDefinition
from gumleaf.actions.tools.registry import WRITE_TOOLS
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.reads.tools import READ_TOOLS
from gumleaf.assistant.scope import ChatScope

# Write tools take ids. A request has names, which the assistant resolves to those ids.
_SPOKEN_ARGUMENT_NAMES: dict[str, tuple[str, ...]] = {
    "child_id": ("children", "room", "excluded_children"),
    "staff_id": ("staff",),
    "destination_room_id": ("destination_room",),
    "record_id": ("children", "record_tool"),
    "is_non_contact": ("non_contact",),
    "collected_by_name": ("collected_by",),
    "collected_by_contact_id": (),
    "arrival_time": (),
    "amount_oz": (),
}


def _use_spoken_arguments(tool: ToolDefinition) -> ToolDefinition:
    argument_names = tuple(
        spoken_name
        for name in tool.argument_names
        for spoken_name in _SPOKEN_ARGUMENT_NAMES.get(name, (name,))
    )
    return replace(tool, argument_names=argument_names)


# The emergency roll is a write tool that only its own screen calls.
TOOLS: dict[Tool, ToolDefinition] = {
    Tool(tool.name): tool
    for tool in (*map(_use_spoken_arguments, WRITE_TOOLS), *READ_TOOLS.values())
    if tool.name in set(Tool)
}


def is_tool_permitted(tool: Tool, scope: ChatScope) -> bool:
    return any(has_permission(row, TOOLS[tool].permission) for row in scope.memberships)


def list_permitted_tools(scope: ChatScope) -> list[ToolDefinition]:
    return [definition for tool, definition in TOOLS.items() if is_tool_permitted(tool, scope)]

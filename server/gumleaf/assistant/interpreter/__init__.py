"""The built-in interpreter: turns one request into tool calls. It imports nothing from Django."""

from gumleaf.assistant.interpreter.calls import (
    DialogueAct,
    HistoryEntry,
    Interpretation,
    Reference,
    SkippedPart,
    ToolCall,
    UnmatchedPart,
)
from gumleaf.assistant.interpreter.context import (
    CentreEntry,
    ChildEntry,
    RequestContext,
    RoomEntry,
    StaffEntry,
)
from gumleaf.assistant.interpreter.tools import READ_TOOLS, WRITE_TOOLS, Tool

__all__ = [
    "READ_TOOLS",
    "WRITE_TOOLS",
    "CentreEntry",
    "ChildEntry",
    "DialogueAct",
    "HistoryEntry",
    "Interpretation",
    "Reference",
    "RequestContext",
    "RoomEntry",
    "SkippedPart",
    "StaffEntry",
    "Tool",
    "ToolCall",
    "UnmatchedPart",
]

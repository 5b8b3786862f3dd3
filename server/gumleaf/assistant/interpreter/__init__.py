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
from gumleaf.assistant.interpreter.entities.resolution import (
    resolve_centre,
    resolve_child,
    resolve_room,
    resolve_staff,
)
from gumleaf.assistant.interpreter.pipeline import (
    MAX_REQUEST_LENGTH,
    interpret_request,
    load_interpreter,
)
from gumleaf.assistant.interpreter.tools import READ_TOOLS, WRITE_TOOLS, Tool

__all__ = [
    "MAX_REQUEST_LENGTH",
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
    "interpret_request",
    "load_interpreter",
    "resolve_centre",
    "resolve_child",
    "resolve_room",
    "resolve_staff",
]

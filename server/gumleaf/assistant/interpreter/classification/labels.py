"""The labels of a clause: a tool, a dialogue act, or one of the two below."""

from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.tools import Tool

FOLLOW_UP = "follow_up"
"""The clause states arguments for an earlier tool: "and Kai at 12:25", "actually 150"."""
UNSUPPORTED = "unsupported"
TOOLS_BY_LABEL = {tool.value: tool for tool in Tool}
ACTS_BY_LABEL = {act.value: act for act in DialogueAct}
LABELS = (*TOOLS_BY_LABEL, *ACTS_BY_LABEL, FOLLOW_UP, UNSUPPORTED)
"""In the order of the label model's scores."""

"""Groups the labels that lead to the same calls, so that their probabilities add up."""

from gumleaf.assistant.interpreter.classification.labels import (
    ACTS_BY_LABEL,
    FOLLOW_UP,
    TOOLS_BY_LABEL,
)
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    describe_same_event,
    find_period_tools,
)
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, has_kind, select_kind
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, Tool


def states_period(tokens: Tokens) -> bool:
    """Either end's label gives both calls of "woke at 2 after an hour"."""
    return has_kind(tokens, Kind.TIME) and len(select_kind(tokens, Kind.TIME, Kind.DURATION)) > 1


def list_equivalent_labels(label: str, tokens: Tokens, latest_tool: Tool | None) -> set[str]:
    """Return the labels that would give `tokens` the same tool as `label`, or likewise none."""
    if label in ACTS_BY_LABEL:
        return set(ACTS_BY_LABEL)
    labels = {label}
    if latest_tool and label == FOLLOW_UP:
        labels.update(tool for tool in Tool if describe_same_event(tool, latest_tool))
        labels.update(find_period_tools(latest_tool) or ())
    if label == latest_tool or label in CHILD_RECORD_TOOLS:
        labels.add(FOLLOW_UP)
    if label in TOOLS_BY_LABEL and states_period(tokens):
        labels.update(find_period_tools(Tool(label)) or ())
    return labels

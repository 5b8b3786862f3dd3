"""Reads which kind of saved record an undo or an edit is about."""

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts
from gumleaf.assistant.interpreter.tokens import Tokens
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import load_lists


def find_record_tool(tokens: Tokens) -> Tool | None:
    facts = collect_concepts(tokens) | {
        (token.ignored_kind or token.kind).placeholder for token in tokens
    }
    kinds = load_lists("record_kinds.yaml").items()
    return next((Tool(tool) for tool, concepts in kinds if not facts.isdisjoint(concepts)), None)

"""Chooses the earlier request that a correction is about, when it is not the latest one."""

from collections.abc import Sequence

from gumleaf.assistant.interpreter.arguments.corrections import share_candidate
from gumleaf.assistant.interpreter.arguments.targets import find_children
from gumleaf.assistant.interpreter.calls import HistoryEntry
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, has_concept, has_kind
from gumleaf.assistant.interpreter.vocabulary import skip_words


def corrects_value_of_child(tokens: Tokens) -> bool:
    """Tell "Samira's time should be 9:20" from "that was Samira's", which changes the child."""
    start = skip_words(tokens, 0, "opener")
    starts_with_possessive = [token.text for token in tokens[start : start + 2]] == [
        "{child}",
        "'s",
    ]
    states_value = has_kind(tokens, Kind.TIME, Kind.AMOUNT, Kind.NUMBER)
    return starts_with_possessive and states_value and has_concept(tokens, "edit", "correction")


def select_corrected_history(
    tokens: Tokens, history: Sequence[HistoryEntry]
) -> Sequence[HistoryEntry]:
    """End `history` at Samira's request when `tokens` are "Samira's time should be 9:20"."""
    children = find_children(tokens)
    if len(children) != 1 or not corrects_value_of_child(tokens):
        return history
    for index in reversed(range(len(history))):
        calls = history[index].calls or ()
        if any(call.room for call in calls):
            break  # The child may be in that room.
        if any(share_candidate(children[0], call.children) for call in calls):
            return history[: index + 1]
    return history

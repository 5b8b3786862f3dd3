"""Splits run-on dictation where the classifier finds two separate parts."""

from gumleaf.assistant.interpreter.annotation.concepts import states_event
from gumleaf.assistant.interpreter.clauses.clause import build_clause
from gumleaf.assistant.interpreter.clauses.tool_relations import describe_same_event
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    has_kind,
)
from gumleaf.assistant.interpreter.tools import FREE_TEXT_TOOLS, WRITE_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import is_word

MIN_SCORE_AFTER_VALUE = 0.1
MIN_SPLIT_SCORE = 0.45
MAX_SEARCHED_LENGTH = 30


def score_event_split(tokens: Tokens, index: int) -> float | None:
    """Score a split before a verb or a name, or after a time or an amount."""
    token, previous = tokens[index], tokens[index - 1]
    is_after_value = previous.kind in (Kind.TIME, Kind.AMOUNT, Kind.NUMBER) and states_event(
        [token]
    )
    is_target = token.kind is Kind.CHILD or token.text == "everyone"
    is_opening = is_word(token, "predicate_start") or is_target or is_word(token, "command")
    is_attached = token.continues_phrase or token.is_excluded or token.text == "'s"
    if is_attached or not (is_after_value or is_opening):
        return None
    if is_word(previous, "incomplete_ending") or not states_event(tokens[:index]):
        return None
    first, second = build_clause(tokens[:index]), build_clause(tokens[index:])
    min_score = MIN_SCORE_AFTER_VALUE if is_after_value else MIN_SPLIT_SCORE
    if not (first.tool and second.tool) or min(first.score, second.score) < min_score:
        return None
    is_timed = all(has_kind(clause.tokens, Kind.TIME) for clause in (first, second))
    if describe_same_event(first.tool, second.tool) and not is_timed:
        return None
    return first.score + second.score + is_opening


def split_between_events(tokens: Tokens) -> list[Tokens]:
    """Split one child's run-on events: "leo woke at two had a wet nappy drank 120 mils"."""
    event_count = sum(states_event([token]) for token in tokens)
    if event_count < 2 or len(tokens) > MAX_SEARCHED_LENGTH:
        return [tokens]
    unsplit_tools = FREE_TEXT_TOOLS | {Tool.VOID_RECORD, Tool.UPDATE_RECORD}
    if build_clause(tokens).tool not in WRITE_TOOLS - unsplit_tools:
        return [tokens]
    scores = {index: score_event_split(tokens, index) for index in range(2, len(tokens))}
    splits = [(score, index) for index, score in scores.items() if score is not None]
    if not splits:
        return [tokens]
    _, index = max(splits)
    return [*split_between_events(tokens[:index]), *split_between_events(tokens[index:])]

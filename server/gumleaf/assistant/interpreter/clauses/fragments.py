"""Cuts a request wherever a new one could begin. Grouping rejoins what belongs together."""

from gumleaf.assistant.interpreter.annotation.concepts import states_event
from gumleaf.assistant.interpreter.annotation.moods import is_separator, starts_question
from gumleaf.assistant.interpreter.clauses.event_splits import split_between_events
from gumleaf.assistant.interpreter.clauses.name_splits import (
    split_between_children,
    split_shared_lists,
)
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    cut_tokens,
    get_token,
    has_concept,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import is_word, skip_words


def starts_instruction(tokens: Tokens, index: int) -> bool:
    """Tell the verb in "... call his mum" from the noun in "on a work call"."""
    return (
        is_word(tokens[index], "request_opener")
        and not is_word(tokens[index - 1], "incomplete_ending")
        and is_word(get_token(tokens, index + 1), "request_object")
    )


def is_boundary(tokens: Tokens, start: int, index: int) -> bool:
    token, previous = tokens[index], tokens[index - 1]
    if token.continues_phrase or token.text == "?" or skip_words(tokens, start, "opener") >= index:
        return False
    if previous.is_excluded and previous.kind is Kind.CHILD and not token.is_excluded:
        return states_event(tokens[0 if token.text == "who" else start : index]) or is_separator(
            tokens, index
        )
    if token.is_excluded or get_token(tokens, skip_words(tokens, index, "opener")).is_excluded:
        return False
    heading = tokens[start:index]
    if token.text == ":" and not (has_kind(heading, Kind.CHILD) and states_event(heading)):
        return get_token(tokens, index + 1).kind is not Kind.CHILD  # A heading stays with its list.
    is_subordinate = is_word(token, "time_conjunction") and is_word(
        get_token(tokens, index + 1), "clause_subject"
    )
    if previous.text == "?" or is_subordinate or is_separator(tokens, index):
        return True
    if is_word(token, "question_word") and is_word(get_token(tokens, index + 1), "auxiliary"):
        return (
            not is_word(previous, "embeds_question")
            and token.text != "which"
            and "exclamation" not in token.concepts
        )
    if is_word(token, "question_word") and is_word(
        get_token(tokens, index + 1), "question_subject"
    ):
        return False  # An embedded question: "remove what I logged".
    if previous.kind is Kind.CHILD and not is_word(get_token(tokens, start), "subordinator"):
        return "polite" in token.concepts and states_event(tokens[start:index])
    if is_word(previous, "continues_clause") or not states_event(tokens[start:index]):
        return False
    if starts_question(tokens, skip_words(tokens, start, "opener")) and is_word(token, "auxiliary"):
        return False
    is_question = is_word(token, "question_opener") and starts_question(tokens, index)
    return (
        is_question
        or is_word(token, "subject_pronoun")
        or starts_instruction(tokens, index)
        or has_concept([token], "polite", "separator")
    )


def split_at_separators(tokens: Tokens) -> list[Tokens]:
    starts = [0]
    for index in range(1, len(tokens)):
        if is_boundary(tokens, starts[-1], index):
            starts.append(index)
    return cut_tokens(tokens, starts)


def split_fragments(tokens: Tokens) -> list[Tokens]:
    fragments = split_at_separators(tokens)
    for split in (split_shared_lists, split_between_children, split_between_events):
        fragments = [part for fragment in fragments for part in split(fragment)]
    return fragments

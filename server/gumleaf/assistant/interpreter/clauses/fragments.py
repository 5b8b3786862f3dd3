"""Cuts a request wherever a new one could begin. Grouping rejoins what belongs together."""

from collections.abc import Iterable
from itertools import pairwise

from gumleaf.assistant.interpreter.annotation.concepts import states_event
from gumleaf.assistant.interpreter.annotation.moods import is_separator, starts_question
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.clause import UNSUPPORTED, build_clause
from gumleaf.assistant.interpreter.clauses.tool_relations import describe_same_event
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    get_token,
    has_concept,
    has_kind,
)
from gumleaf.assistant.interpreter.tools import FREE_TEXT_TOOLS, WRITE_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import is_word, skip_words

MIN_ASIDE_LENGTH = 7
MAX_SEARCHED_LENGTH = 30
SPLIT_AT_NAME_BONUS = 0.6


def cut_tokens(tokens: Tokens, indexes: Iterable[int]) -> list[Tokens]:
    bounds = sorted({0, *indexes, len(tokens)})
    return [tokens[start:end] for start, end in pairwise(bounds)]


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
        return states_event(tokens[start:index]) or is_separator(tokens, index)
    if token.is_excluded or get_token(tokens, skip_words(tokens, index, "opener")).is_excluded:
        return False
    if token.text == ":" and not has_kind(tokens[start:index], Kind.CHILD):
        return get_token(tokens, index + 1).kind is not Kind.CHILD  # A heading stays with its list.
    is_until = token.text == "until" and is_word(get_token(tokens, index + 1), "subject")
    if previous.text == "?" or is_until or is_separator(tokens, index):
        return True
    if is_word(token, "question_word") and is_word(get_token(tokens, index + 1), "auxiliary"):
        return (
            not is_word(previous, "embeds_question")
            and token.text != "which"
            and "exclamation" not in token.concepts
        )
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
        or (starts_instruction(tokens, index))
        or has_concept([token], "polite", "separator")
    )


def split_at_separators(tokens: Tokens) -> list[Tokens]:
    starts = [0]
    for index in range(1, len(tokens)):
        if is_boundary(tokens, starts[-1], index):
            starts.append(index)
    return cut_tokens(tokens, starts)


def find_list_split(tokens: Tokens, indexes: list[int]) -> int | None:
    """Find where an object ends and a subject begins in "wet nappy for Ava and Leo is asleep"."""
    before, after = tokens[: indexes[0]], tokens[indexes[-1] + 1 :]
    if len(indexes) < 2 or not after or after[0].continues_phrase:
        return None
    commas = [index for index in range(indexes[0], indexes[-1]) if tokens[index].text == ","]
    if not states_event(before):
        is_repeat = has_concept(before, "same") and not is_word(before[-1], "opener")
        return (commas or [indexes[-2] + 1])[-1] if is_repeat and states_event(after) else None
    has_predicate = is_word(after[0], "predicate_start") or states_event(after[:1])
    is_object = is_word(before[-1], "object_marker") or tokens[indexes[0]].is_excluded
    ends_with_comma = bool(commas) and commas[-1] > indexes[-2]
    is_singular = is_word(after[0], "singular_verb") and after[0].text != "'s"
    if not has_predicate or not (is_object or is_singular or len(commas) == ends_with_comma == 1):
        return None
    if not states_event(after) and not is_word(after[0], "predicate_start"):
        return None
    first_tool = build_clause(tokens[: indexes[0] + 1]).tool
    second_tool = build_clause(tokens[indexes[-1] :]).tool
    is_verb = is_word(after[0], "predicate_start") and after[0].text != "'s"
    if first_tool is None or (first_tool == second_tool and not (is_verb or ends_with_comma)):
        return None
    return commas[0] if commas and not (is_singular or ends_with_comma) else indexes[-2] + 1


def split_shared_lists(tokens: Tokens) -> list[Tokens]:
    splits = [find_list_split(tokens, indexes) for indexes in find_name_lists(tokens)]
    first, *others = cut_tokens(tokens, filter(None, splits))
    return [first, *map(clear_leading_exclusion, others)]


def clear_leading_exclusion(tokens: Tokens) -> list[Token]:
    end = skip_words(tokens, 0, "child_list")
    return [*(token._replace(is_excluded=False) for token in tokens[:end]), *tokens[end:]]


def score_as_request(tokens: Tokens) -> float:
    clause = build_clause(tokens)
    return min(clause.score, 1.0) if clause.tool else -0.5


def choose_split(tokens: Tokens, first_end: int, second_start: int) -> int | None:
    """Choose where the words between two names stop belonging to the first."""
    following = tokens[skip_words(tokens, second_start + 1, "child_list") :]
    is_subject = (
        states_event(following[:6]) or has_kind(following[:3], Kind.NUMBER, Kind.TIME)
    ) and not is_word(tokens[second_start - 1], "takes_child")

    def score_split(index: int) -> float:
        is_natural = (
            index == second_start
            if is_subject
            else is_word(tokens[index], "command") or index == natural_index
        )
        scores = score_as_request(tokens[:index]) + score_as_request(tokens[index:])
        is_parallel = tokens[index].text == tokens[skip_words(tokens, 0, "opener")].text
        return scores + SPLIT_AT_NAME_BONUS * (is_natural + 1.5 * is_parallel)

    natural_index = skip_words(tokens, first_end, "time_phrase")
    candidates = [
        index
        for index in range(max(first_end, second_start - 8), second_start + 1)
        if not tokens[index].continues_phrase and not is_word(tokens[index - 1], "takes_child")
    ]
    return max(candidates, key=score_split, default=None)


def split_between_children(tokens: Tokens) -> list[Tokens]:
    """Split dictation that has no separators: "ava wet noah soiled leo dry"."""
    name_lists = [
        indexes
        for indexes in find_name_lists(tokens)
        if not tokens[indexes[0]].is_excluded
        and not is_word(get_token(tokens, indexes[0] - 1), "companion_marker")
    ]
    name_lists += [
        [index]
        for index, token in enumerate(tokens)
        if (
            token.text == "everyone"
            or "others" in token.concepts
            or (index == 0 and "whole_room" in token.concepts and token.text == "all")
        )
        and not token.continues_phrase
    ]
    name_lists.sort()
    splits = [0]
    ends = [*(indexes[0] for indexes in name_lists[2:]), len(tokens)]
    for (first, second), end in zip(pairwise(name_lists), ends, strict=False):
        start = splits[-1]
        if has_concept(tokens[first[-1] : second[0]], "aggression"):
            continue
        if offset := choose_split(tokens[start:end], first[-1] + 1 - start, second[0] - start):
            splits.append(start + offset)
    return cut_tokens(tokens, splits)


def score_event_split(tokens: Tokens, index: int) -> float | None:
    """Score a split before a verb or a name, or after a time or an amount."""
    token, previous = tokens[index], tokens[index - 1]
    is_after_value = previous.kind in (Kind.TIME, Kind.AMOUNT, Kind.NUMBER) and states_event(
        [token]
    )
    is_target = token.kind is Kind.CHILD or token.text == "everyone"
    is_opening = is_word(token, "predicate_start") or is_target or is_word(token, "command")
    if token.continues_phrase or token.is_excluded or not (is_after_value or is_opening):
        return None
    if is_word(previous, "incomplete_ending") or not states_event(tokens[:index]):
        return None
    first, second = build_clause(tokens[:index]), build_clause(tokens[index:])
    min_score = 0.1 if is_after_value else 0.45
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
    scores = {index: score_event_split(tokens, index) for index in range(1, len(tokens))}
    splits = [(score, index) for index, score in scores.items() if score is not None]
    if not splits:
        return [tokens]
    _, index = max(splits)
    return [*split_between_events(tokens[:index]), *split_between_events(tokens[index:])]


def split_off_aside(tokens: Tokens) -> list[Tokens]:
    """Split a request from words said to a child: "max is asleep no no put that down"."""
    if not MIN_ASIDE_LENGTH <= len(tokens) <= MAX_SEARCHED_LENGTH or not states_event(tokens):
        return [tokens]
    if build_clause(tokens).label not in (UNSUPPORTED, DialogueAct.SMALL_TALK):
        return [tokens]
    splits = []
    for index in range(2, len(tokens) - 1):
        parts = sorted(map(build_clause, cut_tokens(tokens, [index])), key=lambda c: not c.tool)
        request, aside = parts
        is_aside = has_concept(aside.tokens, "aside", "pleasantry") and not aside.tool
        if request.tool and request.score > 0.5 and is_aside and not tokens[index].continues_phrase:
            splits.append((len(request.tokens), index))
    return cut_tokens(tokens, [max(splits)[1]] if splits else [])


def split_fragments(tokens: Tokens) -> list[Tokens]:
    fragments = split_at_separators(tokens)
    for split in (
        split_shared_lists,
        split_between_children,
        split_between_events,
        split_off_aside,
    ):
        fragments = [part for fragment in fragments for part in split(fragment)]
    return fragments

"""Splits a fragment whose names belong to different requests."""

from itertools import pairwise

from gumleaf.assistant.interpreter.annotation.concepts import states_event
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.clauses.clause import build_clause
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    cut_tokens,
    get_token,
    has_concept,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import is_word, skip_words

NATURAL_SPLIT_BONUS = 0.6
PARALLEL_SPLIT_BONUS = 0.9
NO_TOOL_SCORE = -0.5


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
    if len(indexes) == 2 and is_word(after[0], "plural_verb"):
        return None
    is_verb = is_word(after[0], "predicate_start") and after[0].text != "'s"
    if not (is_verb or states_event(after)):
        return None
    first_tool = build_clause(tokens[: indexes[0] + 1]).tool
    second_tool = build_clause(tokens[indexes[-1] :]).tool
    if first_tool is None or (first_tool == second_tool and not (is_verb or ends_with_comma)):
        return None
    return commas[0] if commas and not (is_singular or ends_with_comma) else indexes[-2] + 1


def clear_leading_exclusion(tokens: Tokens) -> list[Token]:
    end = skip_words(tokens, 0, "child_list")
    return [*(token._replace(is_excluded=False) for token in tokens[:end]), *tokens[end:]]


def split_shared_lists(tokens: Tokens) -> list[Tokens]:
    splits = [find_list_split(tokens, indexes) for indexes in find_name_lists(tokens)]
    first, *others = cut_tokens(tokens, filter(None, splits))
    return [first, *map(clear_leading_exclusion, others)]


def score_as_request(tokens: Tokens) -> float:
    clause = build_clause(tokens)
    return min(clause.score, 1.0) if clause.tool else NO_TOOL_SCORE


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
        return scores + NATURAL_SPLIT_BONUS * is_natural + PARALLEL_SPLIT_BONUS * is_parallel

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

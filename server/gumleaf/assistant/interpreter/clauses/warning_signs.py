"""Recognises a clause whose words contradict its record, or make it doubtful."""

from itertools import pairwise

from gumleaf.assistant.interpreter.annotation.concepts import (
    collect_concepts,
    get_concept_group,
    states_event,
)
from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.arguments.quantities import is_amount
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Token,
    Tokens,
    has_concept,
    has_kind,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import (
    CARE_TOOLS,
    CHILD_RECORD_TOOLS,
    RECORD_TOOLS,
    Tool,
)
from gumleaf.assistant.interpreter.vocabulary import is_word


def ignores_every_child(tokens: Tokens) -> bool:
    """A record that names a child, and is for nobody that it names, has been misread."""
    is_named = any(token.ignored_kind is Kind.CHILD for token in tokens)
    return is_named and not has_kind(tokens, Kind.CHILD) and not has_concept(tokens, "including")


def asserts_no_event(tokens: Tokens) -> bool:
    moods = {token.mood for token in tokens if states_event([token])}
    return bool(moods) and Mood.ASSERTED not in moods


def may_hold_two_records(tokens: Tokens) -> bool:
    first_names = [tokens[indexes[0]] for indexes in find_name_lists(tokens)]
    return len({token.reference for token in first_names if not token.is_excluded}) > 1


def may_date_another_event(tokens: Tokens) -> bool:
    """Recognise "Ava's asleep, she barely slept last night"."""
    later_stretches = split_stretches(tokens)[1:]
    is_dated = any(
        states_event(stretch) and any(not date.is_today for date in select_kind(stretch, Kind.DATE))
        for stretch in later_stretches
    )
    return is_dated and not has_kind(tokens, Kind.TIME)


def excludes_from_no_room(tokens: Tokens) -> bool:
    children = select_kind(tokens, Kind.CHILD)
    return (
        bool(children)
        and all(each.is_excluded for each in children)
        and not has_room_target(tokens)
    )


def lacks_excepted_child(tokens: Tokens) -> bool:
    """A whole-room record must not include the child after "except" whose name was missed."""
    has_exception = not has_concept(tokens, "except_pronoun") and any(
        is_word(token, "strict_exception") and "nearly" not in token.concepts for token in tokens
    )
    return has_exception and has_room_target(tokens) and not has_kind(tokens, Kind.CHILD)


def has_clock(token: Token) -> bool:
    return token.kind in (Kind.TIME, Kind.NUMBER) and token.clock is not None


def has_garbled_time(tokens: Tokens) -> bool:
    """Recognise the stray number in "came at nine five nine zero five"."""
    return any(
        Kind.NUMBER in (left.kind, right.kind) and has_clock(left) and has_clock(right)
        for left, right in pairwise(tokens)
    )


def counts_from_another_child(tokens: Tokens) -> bool:
    """The time in "went down 10 minutes before Leo" is stated, but cannot be worked out."""
    return not has_kind(tokens, Kind.TIME) and any(
        Kind.DURATION in (duration.kind, duration.ignored_kind)
        for duration, link, child in zip(tokens, tokens[1:], tokens[2:], strict=False)
        if link.text == "before" and Kind.CHILD in (child.kind, child.ignored_kind)
    )


def has_values_at_several_times(tokens: Tokens) -> bool:
    """One call cannot hold "refused her bottle at 9 but took 110 at 10"."""
    amounts = {token.number for index, token in enumerate(tokens) if is_amount(tokens, index)}
    values = collect_concepts(tokens, Mood.ASSERTED) & get_concept_group("value")
    times = {token.clock for token in select_kind(tokens, Kind.TIME)}
    is_joined = has_concept(tokens, "both", "wet_and_soiled", "another")
    return len(times) > 1 and len(amounts) + len(values) > 1 and not is_joined


def is_suspect_record(tokens: Tokens) -> bool:
    signs = (may_hold_two_records, may_date_another_event, asserts_no_event, excludes_from_no_room)
    return has_concept(tokens, "medication") or any(has_sign(tokens) for has_sign in signs)


def is_misread_record(clause: Clause) -> bool:
    """Tell whether the record would be wrong, however sure the models are."""
    tokens, tool = clause.tokens, clause.tool
    if tool not in RECORD_TOOLS:
        return False
    is_removal = "undo" in clause.first_word.concepts and not clause.is_elliptical
    return (
        is_removal
        or counts_from_another_child(tokens)
        or (tool in CHILD_RECORD_TOOLS and ignores_every_child(tokens))
        or (tool is not Tool.RECORD_BOTTLE and has_garbled_time(tokens))
        or (tool in CARE_TOOLS and has_values_at_several_times(tokens))
        or (tool in CARE_TOOLS and lacks_excepted_child(tokens))
    )

"""Finds what two fragments cannot share: a different subject, or a second value."""

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, get_concept_group
from gumleaf.assistant.interpreter.arguments.quantities import select_times
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.entities.name_phrases import get_ids
from gumleaf.assistant.interpreter.tokens import Kind, Mood, has_concept, has_kind, select_kind
from gumleaf.assistant.interpreter.tools import (
    READ_TOOLS,
    STAFF_TOOLS,
    Tool,
)
from gumleaf.assistant.interpreter.vocabulary import has_word


def collect_ids(clause: Clause, kind: Kind) -> set[tuple[str, ...]]:
    return {get_ids(token) for token in select_kind(clause.tokens, kind) if not token.is_excluded}


def names_other_child(current: Clause, fragment: Clause) -> bool:
    """An unknown name counts only as a subject, since it may be a brand or a relative."""
    known_ids = {child_id for ids in collect_ids(current, Kind.CHILD) for child_id in ids}
    return any(
        known_ids.isdisjoint(ids) if ids else fragment.tool or fragment.first_word.reference
        for ids in collect_ids(fragment, Kind.CHILD)
    )


def is_about_staff(clause: Clause) -> bool:
    """A bare "sign in:" may also head a list of children."""
    is_bare = all(t.concepts & {"sign_in", "sign_out"} or t.continues_phrase for t in clause.tokens)
    return clause.tool in STAFF_TOOLS and (not is_bare or has_word(clause.tokens, "first_person"))


def changes_subject(current: Clause, fragment: Clause) -> bool:
    if names_other_child(current, fragment):
        # The bare "wet" of "except Nora wet and Aisha soiled" is Nora's.
        if all(token.concepts & get_concept_group("value") for token in current.tokens):
            return (
                has_concept(fragment.tokens, *get_concept_group("value")) and fragment.is_addition
            )
        is_room_heading = not current.children and not has_concept(current.tokens, "whole_room")
        is_heading = is_room_heading and current.tool is None
        has_pronoun = current.tool is not None and has_concept(
            current.tokens, "child_pronoun", "who"
        )
        return (current.has_target and not is_heading) or has_pronoun or is_about_staff(current)
    if fragment.first_word.text in ("me", "myself") and current.children:
        return True
    if 0 < len(fragment.children) < len(current.children):
        return True
    is_after_exclusion = any(token.is_excluded for token in current.tokens[-4:])
    if is_after_exclusion and has_word(fragment.tokens[:3], "singular_reference"):
        return True
    if current.tool in READ_TOOLS and fragment.is_addition and collect_ids(fragment, Kind.CENTRE):
        return True
    if current.children and has_concept(fragment.tokens, "whole_room"):
        return has_concept(fragment.tokens, "others") or fragment.is_confident_tool
    if has_kind(fragment.tokens, Kind.STAFF) != has_kind(current.tokens, Kind.STAFF):
        is_same_person = all(has_concept(c.tokens, "first_person") for c in (current, fragment))
        return current.tool in STAFF_TOOLS and fragment.tool in STAFF_TOOLS and not is_same_person
    return any(
        collect_ids(current, kind) and collect_ids(fragment, kind) - collect_ids(current, kind)
        for kind in (Kind.ROOM, Kind.STAFF)
        if current.tool and (kind is Kind.STAFF or current.tool not in STAFF_TOOLS)
    )


def repeats_argument(current: Clause, fragment: Clause) -> bool:
    """Two times, two meals or two nappies are two records."""
    tool = current.tool or fragment.tool
    if tool is None or tool in READ_TOOLS:
        return False
    is_now = fragment.tokens[-1].text == "now" and fragment.is_addition
    if select_times(current.tokens, tool) and (
        is_now or select_times(fragment.tokens, fragment.tool or tool)
    ):
        return True
    first, second = (collect_concepts(each.tokens, Mood.ASSERTED) for each in (current, fragment))
    meal_types = get_concept_group("meal_type")
    if first & meal_types and (second & meal_types) - first:
        return True
    values = get_concept_group("value")
    if tool is not Tool.RECORD_MEAL and has_word(fragment.openers, "sequence"):
        return bool(first & values and second & values)
    if any(token.is_excluded for token in current.tokens) and current.tool:
        has_value = bool(second & values) or has_kind(fragment.tokens, Kind.AMOUNT, Kind.NUMBER)
        return has_value and (
            bool(first & values) or has_kind(current.tokens, Kind.AMOUNT, Kind.NUMBER)
        )
    is_nappy_and_toilet = {"nappy", "toilet"} <= first ^ second and not (
        {"nappy", "toilet"} <= first or {"nappy", "toilet"} <= second
    )
    return is_nappy_and_toilet and bool(first & values and (second & values or "toilet" in second))


def moves_to_other_child(current: Clause, fragment: Clause) -> bool:
    return bool(current.children) and names_other_child(current, fragment)

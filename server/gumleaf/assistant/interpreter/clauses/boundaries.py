"""Decides whether a fragment continues the current clause or begins another request."""

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, get_concept_group
from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.arguments.quantities import select_times
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.clause import Clause, label_tokens
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    CONTRADICTORY_TOOLS,
    describe_same_event,
)
from gumleaf.assistant.interpreter.entities.name_phrases import get_ids
from gumleaf.assistant.interpreter.tokens import Kind, Mood, has_concept, has_kind, select_kind
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    FREE_TEXT_TOOLS,
    READ_TOOLS,
    STAFF_TOOLS,
    Tool,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

DOUBTFUL_SCORE = 0.45
SEPARATE_ACTS = (DialogueAct.MEDICATION, DialogueAct.TEMPERATURE, DialogueAct.INTENTION)
RECORD_EDIT_TOOLS = (Tool.VOID_RECORD, Tool.UPDATE_RECORD)


def collect_ids(clause: Clause, kind: Kind) -> set[tuple[str, ...]]:
    return {get_ids(token) for token in select_kind(clause.tokens, kind) if not token.is_excluded}


def names_other_child(current: Clause, fragment: Clause) -> bool:
    """An unknown name counts only as a subject, since it may be a brand or a relative."""
    known_ids = {child_id for ids in collect_ids(current, Kind.CHILD) for child_id in ids}
    return any(
        known_ids.isdisjoint(ids) if ids else fragment.tool or fragment.first_word.reference
        for ids in collect_ids(fragment, Kind.CHILD)
    )


def is_instruction(fragment: Clause) -> bool:
    """Tell whether a fragment addresses the assistant rather than narrating."""
    first = fragment.first_word
    if fragment.tool in READ_TOOLS and is_word(first, "question_word"):
        return True
    return is_word(first, "command") or "polite" in first.concepts


def ends_free_text(current: Clause, fragment: Clause) -> bool:
    """Events inside a message, incident, ticket or help query are content, not records."""
    is_other_child = bool(current.children) and names_other_child(current, fragment)
    if not fragment.is_confident_tool:
        return False
    is_addition = has_word(fragment.openers, "addition")
    if fragment.tool is current.tool:
        return is_other_child and is_instruction(fragment) and fragment.tool in FREE_TEXT_TOOLS
    if current.tool is Tool.CREATE_INCIDENT_DRAFT:
        if is_instruction(fragment):
            return fragment.tool not in CHILD_RECORD_TOOLS or fragment.first_word.text != "put"
        return is_other_child and fragment.score > 0.3
    if fragment.tool in STAFF_TOOLS:
        return is_instruction(fragment) and has_concept(fragment.tokens, "first_person")
    if current.tool is Tool.CREATE_MESSAGE_DRAFT and is_other_child:
        return is_instruction(fragment) or has_word(fragment.openers, "topic_change")
    is_specific = bool(fragment.children) or fragment.tool not in CHILD_RECORD_TOOLS
    is_specific |= has_concept(fragment.tokens, "sign_in", "sign_out", "log")
    return is_addition and is_instruction(fragment) and is_specific and fragment.score > 0


def introduces_free_text(current: Clause, fragment: Clause) -> bool:
    """Tell whether `current` is the background of a draft or help query that follows it."""
    if not current.is_confident_tool:
        return True
    if is_instruction(current) and (current.children or current.tool in STAFF_TOOLS):
        return False
    if has_word(fragment.openers, "topic_change_word"):
        return False
    if fragment.tool is Tool.CREATE_INCIDENT_DRAFT:
        is_same_child = not (current.children and names_other_child(current, fragment))
        is_setting = is_same_child or has_concept(fragment.tokens, "aggression")
        return current.tool in CHILD_RECORD_TOOLS and is_setting
    if fragment.tool is Tool.CREATE_MESSAGE_DRAFT:
        return current.tool in CHILD_RECORD_TOOLS and not has_target(current)
    return not has_word(fragment.openers, "addition")


def has_target(clause: Clause) -> bool:
    return bool(clause.children) or has_room_target(clause.tokens)


def is_about_staff(clause: Clause) -> bool:
    """A bare "sign in:" may also head a list of children."""
    is_bare = all(t.concepts & {"sign_in", "sign_out"} or t.continues_phrase for t in clause.tokens)
    return clause.tool in STAFF_TOOLS and (not is_bare or has_word(clause.tokens, "first_person"))


def changes_subject(current: Clause, fragment: Clause) -> bool:
    if names_other_child(current, fragment):
        is_room_heading = not current.children and not has_concept(current.tokens, "whole_room")
        is_heading = is_room_heading and current.tool is None
        has_pronoun = current.tool is not None and has_concept(
            current.tokens, "child_pronoun", "who"
        )
        return (has_target(current) and not is_heading) or has_pronoun or is_about_staff(current)
    if fragment.first_word.text in ("me", "myself") and current.children:
        return True
    if 0 < len(fragment.children) < len(current.children):
        return True
    if current.tokens[-1].is_excluded and has_word(fragment.tokens[:3], "singular_reference"):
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
    is_now = fragment.tokens[-1].text == "now" and has_word(fragment.openers, "addition")
    if select_times(current.tokens, tool) and (
        is_now or select_times(fragment.tokens, fragment.tool or tool)
    ):
        return True
    first, second = (collect_concepts(each.tokens, Mood.ASSERTED) for each in (current, fragment))
    meal_types = get_concept_group("meal_type")
    if first & meal_types and (second & meal_types) - first:
        return True
    values = get_concept_group("detail") | get_concept_group("meal_portion")
    if any(token.is_excluded for token in current.tokens) and current.tool:
        has_value = bool(second & values) or has_kind(fragment.tokens, Kind.AMOUNT, Kind.NUMBER)
        return has_value and bool(first & values)
    is_nappy_and_toilet = {"nappy", "toilet"} <= first ^ second and not (
        {"nappy", "toilet"} <= first or {"nappy", "toilet"} <= second
    )
    return is_nappy_and_toilet and bool(first & values and second & values)


def is_question(clause: Clause) -> bool:
    return any(token.mood is Mood.QUESTION for token in clause.tokens)


def stands_alone(clause: Clause) -> bool:
    """A statement that names nobody needs a higher score to count as a request of its own."""
    is_explicit = (
        is_instruction(clause)
        or is_question(clause)
        or has_kind(clause.tokens, Kind.TIME, Kind.AMOUNT)
    )
    has_subject = has_target(clause) or has_concept(clause.tokens, "first_person")
    is_explicit |= has_word(clause.openers, "addition") and has_word(
        clause.tokens[2:], "handover_object"
    )
    if is_explicit or (has_subject and clause.tool not in READ_TOOLS):
        return clause.is_confident_tool
    return clause.score > 0.1


def reads_as_one(current: Clause, fragment: Clause) -> bool:
    """Tell whether a doubtful fragment leaves the other's score intact when they are joined."""
    weaker, stronger = sorted((current, fragment), key=lambda clause: clause.score)
    is_sequence = has_kind([*current.tokens, *fragment.tokens], Kind.TIME) or is_instruction(
        fragment
    )
    if {current.tool, fragment.tool} in CONTRADICTORY_TOOLS and not is_sequence:
        return True
    is_new_question = (
        is_question(fragment) and has_word(fragment.openers, "topic_change") and weaker.score > 0
    )
    if (
        is_new_question
        or weaker.score > DOUBTFUL_SCORE
        or has_kind(weaker.tokens, Kind.TIME, Kind.AMOUNT)
    ):
        return False
    joined = label_tokens([*current.core_tokens, *fragment.core_tokens])
    return joined.tool is stronger.tool and joined.score > max(stronger.score - 0.3, 0.1)


def is_request(clause: Clause) -> bool:
    """A bare name, as in "staff on leave, Hillside", is an argument whatever its label."""
    return bool(clause.tool) and has_kind(
        clause.tokens[len(clause.openers) :], Kind.WORD, Kind.AMOUNT
    )


def starts_new_clause(current: Clause, fragment: Clause) -> bool:
    if current.tool in FREE_TEXT_TOOLS:
        return ends_free_text(current, fragment)
    if fragment.tool in FREE_TEXT_TOOLS and (fragment.is_confident_tool or not current.tool):
        return not introduces_free_text(current, fragment)
    if current.tool in RECORD_EDIT_TOOLS or fragment.tool in RECORD_EDIT_TOOLS:
        is_other_child = bool(current.children) and names_other_child(current, fragment)
        is_addition = (
            has_word(fragment.openers, "addition")
            or (is_other_child and current.tool in RECORD_EDIT_TOOLS)
            or (is_instruction(fragment) and is_instruction(current))
        )
        is_repeated = current.tool is fragment.tool and not is_other_child
        return (
            is_addition
            and not is_repeated
            and current.is_confident_tool
            and fragment.score > 0
            and fragment.tool is not None
        )
    if changes_subject(current, fragment):
        return True
    if fragment.act in SEPARATE_ACTS:
        return current.tool is not None or current.act in SEPARATE_ACTS
    if current.act in SEPARATE_ACTS:
        return fragment.tool is not None and fragment.tool is not Tool.CHECK_BREAK_COVERAGE
    if repeats_argument(current, fragment):
        return True
    if not (is_request(current) and is_request(fragment)):
        return False
    if describe_same_event(current.tool, fragment.tool):
        is_added = has_word(fragment.openers, "addition") and current.tool is not fragment.tool
        return is_added and (is_question(fragment) or is_instruction(fragment))
    if current.tool in READ_TOOLS and fragment.tool in READ_TOOLS:
        # "Who's in today, staff wise" is one question.
        is_asked = is_instruction(fragment) or is_word(fragment.first_word, "auxiliary")
        is_listed = has_word(fragment.openers, "topic_change") or not is_question(current)
        if fragment.tokens[0].text == "or" or not (
            is_asked or is_listed or current.tokens[-1].text == "?"
        ):
            return False
    return stands_alone(current) and stands_alone(fragment) and not reads_as_one(current, fragment)

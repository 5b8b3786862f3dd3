"""Decides whether a fragment continues the current clause or begins another request."""

from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.conflicts import (
    changes_subject,
    moves_to_other_child,
    repeats_argument,
)
from gumleaf.assistant.interpreter.clauses.free_text_extent import (
    ends_free_text,
    introduces_free_text,
)
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    CONTRADICTORY_TOOLS,
    describe_same_event,
)
from gumleaf.assistant.interpreter.tokens import Kind, has_concept, has_kind
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    FREE_TEXT_TOOLS,
    READ_TOOLS,
    RECORD_EDIT_TOOLS,
    Tool,
)
from gumleaf.assistant.interpreter.vocabulary import has_word

SEPARATE_ACTS = (DialogueAct.MEDICATION, DialogueAct.TEMPERATURE, DialogueAct.INTENTION)


def stands_alone(clause: Clause, *, is_listed: bool) -> bool:
    """A statement that names nobody needs a higher score to count as a request of its own."""
    content = clause.tokens[len(clause.openers) :]
    if not has_kind(content, Kind.WORD, Kind.AMOUNT):
        return False  # The bare name in "staff on leave, Hillside" is an argument.
    is_about_user = clause.tool not in CHILD_RECORD_TOOLS and has_concept(content, "first_person")
    is_explicit = (
        is_listed
        or clause.is_instruction
        or clause.is_question
        or has_kind(content, Kind.TIME, Kind.AMOUNT)
        or ((clause.has_target or is_about_user) and clause.tool not in READ_TOOLS)
    )
    return clause.is_confident_tool if is_explicit else clause.is_clear_tool


def is_second_request(current: Clause, fragment: Clause) -> bool:
    if current.tool is None or fragment.tool is None:
        return False
    if describe_same_event(current.tool, fragment.tool):
        is_asked = fragment.is_question or fragment.is_instruction
        is_later = has_concept(fragment.tokens, "move") or has_word(fragment.openers, "sequence")
        return current.tool is not fragment.tool and fragment.is_addition and (is_asked or is_later)
    if {current.tool, fragment.tool} in CONTRADICTORY_TOOLS:
        return fragment.is_instruction or has_kind([*current.tokens, *fragment.tokens], Kind.TIME)
    if fragment.tool in READ_TOOLS and fragment.tokens[0].text in ("or", "i"):
        return False  # "Any allergies I should know about?"
    return all(stands_alone(each, is_listed=fragment.is_addition) for each in (current, fragment))


def is_separate_from_edit(current: Clause, fragment: Clause) -> bool:
    """An undo describes the record that it removes, which must not be recorded again."""
    is_other_child = moves_to_other_child(current, fragment)
    if fragment.tool is None or (fragment.tool is current.tool and not is_other_child):
        return False
    is_marked = (
        fragment.is_addition
        or (current.is_instruction and fragment.is_instruction)
        or (is_other_child and current.tool in RECORD_EDIT_TOOLS)
    )
    return is_marked and current.is_confident_tool and fragment.score > 0


def starts_new_clause(current: Clause, fragment: Clause) -> bool:
    if current.tool in FREE_TEXT_TOOLS:
        return ends_free_text(current, fragment)
    if fragment.tool in FREE_TEXT_TOOLS and (fragment.is_confident_tool or not current.tool):
        return not introduces_free_text(current, fragment)
    if current.tool in RECORD_EDIT_TOOLS or fragment.tool in RECORD_EDIT_TOOLS:
        return is_separate_from_edit(current, fragment)
    if changes_subject(current, fragment):
        return True
    if fragment.act in SEPARATE_ACTS:
        return current.tool is not None or current.act in set(SEPARATE_ACTS) - {fragment.act}
    if current.act is DialogueAct.MEDICATION and fragment.tool is Tool.RECORD_BOTTLE:
        return has_concept(fragment.tokens, "bottle", "drink")  # A bare amount is the dose.
    if current.act in SEPARATE_ACTS:
        return fragment.tool is not None and fragment.tool is not Tool.CHECK_BREAK_COVERAGE
    return repeats_argument(current, fragment) or is_second_request(current, fragment)

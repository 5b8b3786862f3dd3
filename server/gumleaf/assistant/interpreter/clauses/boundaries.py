"""Decides whether a fragment continues the current clause or begins another request."""

from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.clause import Clause, label_tokens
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
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

SEPARATE_ACTS = (DialogueAct.MEDICATION, DialogueAct.TEMPERATURE, DialogueAct.INTENTION)
MIN_UNNAMED_SCORE = 0.1
DOUBTFUL_SCORE = 0.45
MAX_JOIN_SCORE_LOSS = 0.3


def stands_alone(clause: Clause) -> bool:
    """A statement that names nobody needs a higher score to count as a request of its own."""
    content = clause.tokens[len(clause.openers) :]
    if not has_kind(content, Kind.WORD, Kind.AMOUNT):
        return False  # The bare name in "staff on leave, Hillside" is an argument.
    is_about_user = clause.tool not in CHILD_RECORD_TOOLS and has_concept(content, "first_person")
    is_explicit = (
        clause.is_instruction
        or clause.is_question
        or has_kind(content, Kind.TIME, Kind.AMOUNT)
        or (clause.is_addition and has_word(content[1:], "handover_object"))
        or ((clause.has_target or is_about_user) and clause.tool not in READ_TOOLS)
    )
    return clause.is_confident_tool if is_explicit else clause.score > MIN_UNNAMED_SCORE


def reads_as_one(current: Clause, fragment: Clause) -> bool:
    """Tell whether a doubtful fragment leaves the other's score intact when they are joined."""
    tokens = [*current.core_tokens, *fragment.core_tokens]
    is_sequence = fragment.is_instruction or has_kind(tokens, Kind.TIME)
    if {current.tool, fragment.tool} in CONTRADICTORY_TOOLS and not is_sequence:
        return True
    weaker, stronger = sorted((current, fragment), key=lambda clause: clause.score)
    is_new_question = fragment.is_question and has_word(fragment.openers, "request_link")
    is_new_sentence = fragment.is_addition and is_word(fragment.first_word, "subject")
    if (
        is_new_question
        or (is_new_sentence and weaker.score > 0)
        or weaker.score > DOUBTFUL_SCORE
        or has_kind(weaker.tokens, Kind.TIME, Kind.AMOUNT)
    ):
        return False
    joined = label_tokens(tokens)
    min_score = max(stronger.score - MAX_JOIN_SCORE_LOSS, MIN_UNNAMED_SCORE)
    return joined.tool is stronger.tool and joined.score > min_score


def is_second_read(current: Clause, fragment: Clause) -> bool:
    """Tell "who's in, what's the ratio" from "who's in today, staff wise"."""
    is_asked = fragment.is_instruction or is_word(fragment.first_word, "auxiliary")
    is_listed = has_word(fragment.openers, "request_link") or not current.is_question
    is_after_question = current.tokens[-1].text == "?"
    return fragment.tokens[0].text != "or" and (is_asked or is_listed or is_after_question)


def is_second_request(current: Clause, fragment: Clause) -> bool:
    if current.tool is None or fragment.tool is None:
        return False
    if describe_same_event(current.tool, fragment.tool):
        is_asked = fragment.is_question or fragment.is_instruction
        is_asked |= has_concept(fragment.tokens, "move") or has_word(fragment.openers, "sequence")
        return current.tool is not fragment.tool and fragment.is_addition and is_asked
    if {current.tool, fragment.tool} <= READ_TOOLS:
        if fragment.is_addition and current.is_confident_tool and fragment.is_confident_tool:
            return True
        if not is_second_read(current, fragment):
            return False
    return stands_alone(current) and stands_alone(fragment) and not reads_as_one(current, fragment)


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

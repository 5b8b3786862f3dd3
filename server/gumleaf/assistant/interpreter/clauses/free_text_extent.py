"""Decides how far a message, incident, ticket or help query extends."""

from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.conflicts import moves_to_other_child
from gumleaf.assistant.interpreter.tokens import has_concept
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    STAFF_TOOLS,
    Tool,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word


def ends_free_text(current: Clause, fragment: Clause) -> bool:
    """An event inside free text is content. Only a clear new request ends the text."""
    if not fragment.is_confident_tool:
        return False
    is_other_child = moves_to_other_child(current, fragment)
    if fragment.tool is current.tool:
        return is_other_child and fragment.is_instruction
    if current.tool is Tool.CREATE_INCIDENT_DRAFT:
        is_next = fragment.is_addition or fragment.tool is Tool.SIGN_OUT_CHILD
        if is_next and has_concept(current.tokens[-3:], "incident"):
            return True
        if fragment.tool in (Tool.GET_CONTACTS, Tool.CREATE_MESSAGE_DRAFT) and fragment.is_addition:
            return fragment.is_clear_tool or fragment.is_instruction
        is_first_aid = fragment.tool in CHILD_RECORD_TOOLS and is_word(fragment.first_word, "put")
        return (
            not is_first_aid
            if fragment.is_instruction
            else is_other_child and fragment.is_clear_tool
        )
    if fragment.tool in STAFF_TOOLS:
        return fragment.is_instruction and has_concept(fragment.tokens, "first_person")
    if current.tool is Tool.CREATE_MESSAGE_DRAFT and is_other_child:
        return fragment.is_instruction or has_word(fragment.openers, "topic_change")
    # "And put sunscreen on her" may be addressed to the parent; "and sign her out" is not.
    is_for_assistant = (
        bool(fragment.children)
        or fragment.tool not in CHILD_RECORD_TOOLS
        or has_concept(fragment.tokens, "sign_in", "sign_out", "log")
    )
    return (
        is_for_assistant and fragment.is_addition and fragment.is_instruction and fragment.score > 0
    )


def introduces_free_text(current: Clause, fragment: Clause) -> bool:
    """Tell whether `current` is the background of a draft or help query that follows it."""
    if not current.is_confident_tool:
        return True
    if current.is_instruction and (current.children or current.tool in STAFF_TOOLS):
        return False
    if has_word(fragment.openers, "topic_change_word"):
        return False
    if fragment.tool is Tool.CREATE_INCIDENT_DRAFT:
        is_same_scene = has_concept(fragment.tokens, "aggression") or not moves_to_other_child(
            current, fragment
        )
        return current.tool in CHILD_RECORD_TOOLS and is_same_scene
    if fragment.tool is Tool.CREATE_MESSAGE_DRAFT:
        return current.tool in CHILD_RECORD_TOOLS and not current.has_target
    return not fragment.is_addition

"""Takes the tool from a fragment that only explains the request beside it."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.boundaries import is_instruction
from gumleaf.assistant.interpreter.clauses.clause import UNSUPPORTED, Clause
from gumleaf.assistant.interpreter.tokens import Kind, get_token, has_concept, has_kind
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

CLEAR_SCORE = 0.3


def is_subordinate(fragment: Clause) -> bool:
    """Recognise "when I changed him" and "because she was asleep"."""
    subject = get_token(fragment.tokens, len(fragment.openers) + 1)
    is_introduced = is_word(fragment.first_word, "subordinator") and is_word(subject, "subject")
    return (is_introduced or has_word(fragment.openers, "subordinator")) and not has_kind(
        fragment.tokens, Kind.TIME
    )


def is_explanation(fragment: Clause, others: Sequence[Clause]) -> bool:
    tokens = fragment.tokens
    if fragment.tool is Tool.CREATE_TICKET:
        return not has_concept(tokens, "ticket")
    if fragment.tool is Tool.SIGN_IN_CHILD and any(o.tool is Tool.RECORD_HEADCOUNT for o in others):
        return not fragment.children
    if (
        fragment.tool in CHILD_RECORD_TOOLS
        and has_concept(tokens, "entry", "mistake")
        and not is_instruction(fragment)
    ):
        return any(other.tool is Tool.VOID_RECORD for other in others)
    if fragment.tool is Tool.MARK_CHILD_ABSENT:
        return not (fragment.children or is_instruction(fragment))
    if fragment.tool in CHILD_RECORD_TOOLS and fragment.first_word.text == "i":
        is_about_child = any(
            each.children or has_room_target(each.tokens) for each in (fragment, *others)
        )
        return (
            not is_about_child
            and not has_concept(tokens, "child_pronoun")
            and fragment.score < CLEAR_SCORE
        )
    if fragment.tool is Tool.END_BREAK and fragment.first_word.text in ("back", "be"):
        # "Going on break, back at 1:30" has not ended yet.
        return any(o.tool is Tool.START_BREAK and not has_kind(o.tokens, Kind.TIME) for o in others)
    if fragment.tool in STAFF_TOOLS and any(other.tool in CHILD_RECORD_TOOLS for other in others):
        return not (
            has_concept(tokens, *get_concept_group("staff")) or has_kind(tokens, Kind.STAFF)
        )
    return fragment.tool is not Tool.SEARCH_HELP and is_subordinate(fragment)


def is_unrequested_incident(fragment: Clause, earlier: Sequence[Clause]) -> bool:
    """Recognise the symptom in "sign Ava out, she has a fever"."""
    if fragment.tool is not Tool.CREATE_INCIDENT_DRAFT or has_concept(fragment.tokens, "incident"):
        return False
    is_about_child = not earlier or any(each.children for each in (*earlier, fragment))
    if fragment.score < 0 or not is_about_child:
        return True
    requests = [other for other in earlier if other.tool and other.score > CLEAR_SCORE]
    if fragment.children or not requests:
        return False
    return any(map(is_instruction, requests)) or not has_concept(fragment.tokens, "injury")


def demote_background(fragments: Sequence[Clause]) -> list[Clause]:
    result = []
    for index, fragment in enumerate(fragments):
        others = [each for each in fragments if each is not fragment and each.is_confident_tool]
        is_outnumbered = (
            others and fragment.tool and all(o.tool is not fragment.tool for o in others)
        )
        if is_outnumbered and is_unrequested_incident(fragment, fragments[:index]):
            # Unsupported words are reported, with the incident draft as their nearest tool.
            result.append(replace(fragment, label=UNSUPPORTED))
        elif is_outnumbered and is_explanation(fragment, others):
            is_plan = has_kind(fragment.tokens, Kind.TIME, Kind.DATE) and fragment.tool in (
                Tool.END_BREAK,
                Tool.MARK_CHILD_ABSENT,
            )
            act = DialogueAct.INTENTION if is_plan else DialogueAct.SMALL_TALK
            result.append(replace(fragment, label=act))
        else:
            result.append(fragment)
    return result

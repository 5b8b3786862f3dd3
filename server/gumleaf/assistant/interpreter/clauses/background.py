"""Takes the tool from a fragment that only explains the request beside it."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.clause import UNSUPPORTED, Clause
from gumleaf.assistant.interpreter.tokens import Kind, get_token, has_concept, has_kind, select_kind
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

MAX_DOSE_ML = 20


def is_subordinate(fragment: Clause) -> bool:
    """Recognise "when I changed him" and "because she was asleep"."""
    subject = get_token(fragment.tokens, len(fragment.openers) + 1)
    is_introduced = is_word(fragment.first_word, "subordinator") and is_word(subject, "subject")
    return (is_introduced or has_word(fragment.openers, "subordinator")) and not has_kind(
        fragment.tokens, Kind.TIME
    )


def is_about_speaker(fragment: Clause, others: Sequence[Clause]) -> bool:
    """Recognise the first half of "I'm dying for a wee, can I leave the room?"."""
    has_child = has_concept(fragment.tokens, "child_pronoun") or any(
        each.has_target for each in (fragment, *others)
    )
    return fragment.first_word.text == "i" and not has_child and not fragment.is_clear_tool


def is_plan(fragment: Clause, others: Sequence[Clause]) -> bool:
    """Recognise the ends of "going on break, back at 1:30" and "gone home, not in tomorrow"."""
    if fragment.tool is Tool.MARK_CHILD_ABSENT:
        is_present = any(other.tool in CHILD_RECORD_TOOLS for other in others)
        return is_present and not (fragment.children or fragment.is_instruction)
    is_leaving = any(
        o.tool is Tool.START_BREAK and not has_kind(o.tokens, Kind.TIME) for o in others
    )
    return fragment.tool is Tool.END_BREAK and fragment.first_word.text == "back" and is_leaving


def is_explanation(fragment: Clause, others: Sequence[Clause]) -> bool:
    tokens, other_tools = fragment.tokens, {other.tool for other in others}
    if fragment.tool is Tool.CREATE_TICKET:
        return not has_concept(tokens, "ticket")  # "Sign Ava in, the kiosk is down."
    if fragment.tool is Tool.SIGN_IN_CHILD and Tool.RECORD_HEADCOUNT in other_tools:
        return not fragment.children  # "Headcount done, everyone's here."
    if fragment.tool in CHILD_RECORD_TOOLS and Tool.CHECK_BREAK_COVERAGE in other_tools:
        # "Everyone's asleep, so can I go on my break?"
        return not (fragment.children or fragment.is_instruction) and any(
            token.text == "so" for other in others for token in other.openers
        )
    if fragment.tool in CHILD_RECORD_TOOLS and Tool.VOID_RECORD in other_tools:
        return has_concept(tokens, "entry", "mistake") and not fragment.is_instruction
    if fragment.tool in CHILD_RECORD_TOOLS and is_about_speaker(fragment, others):
        return True
    if fragment.tool in STAFF_TOOLS and any(other.children for other in others):
        return not has_concept(tokens, *get_concept_group("staff")) and not has_kind(
            tokens, Kind.STAFF
        )
    return fragment.tool is not Tool.SEARCH_HELP and is_subordinate(fragment)


def is_unrequested_incident(fragments: Sequence[Clause], index: int) -> bool:
    """Recognise the symptom in "sign Ava out, she has a fever"."""
    fragment, earlier = fragments[index], fragments[:index]
    if fragment.tool is not Tool.CREATE_INCIDENT_DRAFT or has_concept(fragment.tokens, "incident"):
        return False
    is_about_child = any(
        each.children or has_concept(each.tokens, "child_pronoun") for each in fragments
    )
    is_at_home = any(each.tool is Tool.MARK_CHILD_ABSENT for each in fragments)
    if fragment.score < 0 or is_at_home or not is_about_child:
        return True
    requests = [other for other in earlier if other.is_clear_tool]
    if fragment.children or not requests:
        return False
    return any(request.is_instruction for request in requests) or not has_concept(
        fragment.tokens, "injury", "mishap"
    )


def is_dose(fragment: Clause) -> bool:
    """Recognise the first half of "gave Leo 5 ml, it was Panadol"."""
    amounts = select_kind(fragment.tokens, Kind.AMOUNT)
    is_small = any((amount.number or 0) <= MAX_DOSE_ML for amount in amounts)
    return fragment.tool is Tool.RECORD_BOTTLE and is_small


def choose_label(fragments: Sequence[Clause], index: int) -> str:
    fragment = fragments[index]
    others = [each for each in fragments if each is not fragment and each.is_confident_tool]
    if is_dose(fragment) and any(each.act is DialogueAct.MEDICATION for each in fragments):
        return DialogueAct.MEDICATION
    if not (fragment.tool and others) or any(other.tool is fragment.tool for other in others):
        return fragment.label
    if is_unrequested_incident(fragments, index):
        return UNSUPPORTED  # So it is reported, with the incident draft as its nearest tool.
    if is_plan(fragment, others):
        return DialogueAct.INTENTION
    return DialogueAct.SMALL_TALK if is_explanation(fragment, others) else fragment.label


def demote_background(fragments: Sequence[Clause]) -> list[Clause]:
    return [
        replace(each, label=choose_label(fragments, index)) for index, each in enumerate(fragments)
    ]

"""Takes the tool from a fragment that only explains the request beside it."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import (
    MAX_DOSE_ML,
    collect_concepts,
    count_unexplained_words,
    get_concept_group,
    states_event,
)
from gumleaf.assistant.interpreter.arguments.inheritance import VALUE_TOOLS
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.clause import UNSUPPORTED, Clause
from gumleaf.assistant.interpreter.tokens import Kind, get_token, has_concept, has_kind, select_kind
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, READ_TOOLS, STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words


def is_subordinate(fragment: Clause) -> bool:
    """Recognise "when I changed him" and "because she was asleep", but not "while Leo rested"."""
    if has_kind(fragment.tokens, Kind.TIME):
        return False
    if has_word(fragment.openers, "subordinator"):
        return not (fragment.children and has_word(fragment.openers, "contrast"))
    subject = get_token(fragment.tokens, len(fragment.openers) + 1)
    return is_word(fragment.first_word, "subordinator") and is_word(subject, "subject")


def is_scheduled(fragment: Clause) -> bool:
    """Recognise the end of "Ava's asleep, mum wants her up by 3" while it is not yet 3."""
    tokens = fragment.tokens
    if fragment.has_target or fragment.is_instruction or has_word(tokens, "past_verb"):
        return False
    has_content = states_event(tokens) or count_unexplained_words(tokens) > 0
    return has_content and any(token.is_upcoming for token in tokens)


def has_other_subject(fragment: Clause, others: Sequence[Clause]) -> bool:
    """Recognise "the UV's up" and the start of "I'm dying for a wee, can I leave the room?"."""
    if fragment.has_target or has_concept(fragment.tokens, "child_pronoun"):
        return False
    if fragment.first_word.text == "i":
        return not fragment.is_clear_tool and not any(other.has_target for other in others)
    index = skip_words(fragment.tokens, len(fragment.openers), "own")
    is_unfamiliar = count_unexplained_words(fragment.tokens[index : index + 1]) > 0
    return is_unfamiliar and is_word(get_token(fragment.tokens, index + 1), "be")


def is_statement(fragment: Clause) -> bool:
    """Recognise the start of "three called in sick, are we in ratio?", which asks for nothing."""
    tokens = fragment.tokens
    is_asking = has_concept(tokens, "show", "due", "question_word", "step_away", "polite")
    has_verb = has_word(tokens, "finite_verb") or fragment.first_word.text == "with"
    return has_verb and not (is_asking or fragment.is_question or fragment.is_instruction)


def is_plan(fragment: Clause, others: Sequence[Clause]) -> bool:
    """Recognise the ends of "going on break, back at 1:30" and "gone home, not in tomorrow"."""
    if fragment.tool is Tool.MARK_CHILD_ABSENT:
        is_present = any(other.tool in CHILD_RECORD_TOOLS for other in others)
        return is_present and not (fragment.children or fragment.is_instruction)
    is_leaving = any(
        o.tool is Tool.START_BREAK and not has_kind(o.tokens, Kind.TIME) for o in others
    )
    return fragment.tool is Tool.END_BREAK and fragment.first_word.text == "back" and is_leaving


def is_bare_refusal(fragment: Clause, others: Sequence[Clause]) -> bool:
    """Recognise the end of "sunscreen on everyone, Leo refused", which is not about food."""
    events = collect_concepts(fragment.tokens) - get_concept_group("neutral")
    return events == {"portion_none"} and all(other.tool not in VALUE_TOOLS for other in others)


def is_explanation(fragment: Clause, others: Sequence[Clause]) -> bool:
    tokens, other_tools = fragment.tokens, {other.tool for other in others}
    if fragment.tool is Tool.CREATE_TICKET:
        return not has_concept(tokens, "ticket")  # "Sign Ava in, the kiosk is down."
    if fragment.tool is Tool.RECORD_SLEEP_CHECK and Tool.RECORD_NAPPY in other_tools:
        return not has_concept(tokens, "sleep_check", "cot", "breathing")  # "Checked Ava, dry."
    if Tool.CREATE_TICKET in other_tools and has_concept(tokens, "fault"):
        return True
    if fragment.tool in READ_TOOLS - {Tool.SEARCH_HELP} and is_statement(fragment):
        return not any(has_concept(other.tokens, "question_tag") for other in others)
    if fragment.tool is Tool.SIGN_IN_CHILD and Tool.RECORD_HEADCOUNT in other_tools:
        return not fragment.children  # "Headcount done, everyone's here."
    if fragment.tool in CHILD_RECORD_TOOLS and Tool.CHECK_BREAK_COVERAGE in other_tools:
        # "Everyone's asleep, so can I go on my break?"
        return not (fragment.children or fragment.is_instruction) and any(
            token.text == "so" for other in others for token in other.openers
        )
    if fragment.tool in CHILD_RECORD_TOOLS and Tool.VOID_RECORD in other_tools:
        return has_concept(tokens, "entry", "mistake") and not fragment.is_instruction
    if fragment.tool in CHILD_RECORD_TOOLS and has_other_subject(fragment, others):
        return True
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
    if index and others and fragment.tool not in READ_TOOLS and is_scheduled(fragment):
        return DialogueAct.INTENTION
    if not (fragment.tool and others) or any(other.tool is fragment.tool for other in others):
        return fragment.label
    if is_unrequested_incident(fragments, index):
        return UNSUPPORTED  # So it is reported, with the incident draft as its nearest tool.
    if is_bare_refusal(fragment, others):
        return DialogueAct.NEGATION
    if is_plan(fragment, others):
        return DialogueAct.INTENTION
    is_about_staff = has_concept(fragment.tokens, *get_concept_group("staff")) or has_kind(
        fragment.tokens, Kind.STAFF
    )
    if fragment.tool in STAFF_TOOLS and not is_about_staff and any(o.children for o in others):
        # The end of "Ava's here and has moved to Koalas" has no subject of its own.
        is_move = fragment.tool is Tool.MOVE_STAFF and fragment.is_addition
        return Tool.MOVE_CHILD if is_move else DialogueAct.SMALL_TALK
    return DialogueAct.SMALL_TALK if is_explanation(fragment, others) else fragment.label


def demote_background(fragments: Sequence[Clause]) -> list[Clause]:
    return [
        replace(each, label=choose_label(fragments, index)) for index, each in enumerate(fragments)
    ]

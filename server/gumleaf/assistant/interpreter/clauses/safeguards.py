"""Withholds a write that may be wrong, so that the reply asks instead of proposing it."""

from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import (
    MAX_DOSE_ML,
    count_unexplained_words,
    states_event,
)
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.classification.labels import UNSUPPORTED
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Tokens,
    has_concept,
    has_kind,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    DRAFT_TOOLS,
    RECORD_TOOLS,
    WRITE_TOOLS,
    Tool,
)

MIN_CONFIDENCE = 0.35
MIN_FOLLOW_UP_CONFIDENCE = 0.5
MIN_WRITE_CONFIDENCE = 0.65
MIN_SUSPECT_CONFIDENCE = 0.93
LONG_DRAFT_LENGTH = 20


def is_dose(clause: Clause, request_tokens: Tokens) -> bool:
    """Medication must never become a bottle, however sure the classifier is."""
    tokens = clause.tokens
    volumes = [token.number or 0 for token in select_kind(tokens, Kind.AMOUNT, Kind.NUMBER)]
    if any(0 < volume <= MAX_DOSE_ML for volume in volumes):
        is_bare_dose = has_concept(tokens, "dose") and not has_concept(tokens, "bottle", "drink")
        return is_bare_dose or has_concept(request_tokens, "medication")
    return has_concept(tokens, "medication") and not (volumes and has_concept(tokens, "bottle"))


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
    is_dated = any(has_kind(each, Kind.DATE) and states_event(each) for each in later_stretches)
    return is_dated and not has_kind(tokens, Kind.TIME)


def is_suspect_record(tokens: Tokens) -> bool:
    signs = (may_hold_two_records, may_date_another_event, asserts_no_event)
    return has_concept(tokens, "medication") or any(has_sign(tokens) for has_sign in signs)


def is_substantial_draft(clause: Clause) -> bool:
    """Withholding a long text, or a child's injury or illness, costs more than a spare card."""
    is_harm = bool(clause.children) and has_concept(clause.tokens, "injury", "illness")
    is_long = clause.tool in DRAFT_TOOLS and len(clause.tokens) >= LONG_DRAFT_LENGTH
    return is_long or (clause.tool is Tool.CREATE_INCIDENT_DRAFT and is_harm)


def get_min_confidence(clause: Clause) -> float:
    tokens = clause.tokens
    if clause.tool not in WRITE_TOOLS or (is_substantial_draft(clause)):
        return MIN_CONFIDENCE
    if clause.is_elliptical and not may_hold_two_records(tokens):
        return MIN_FOLLOW_UP_CONFIDENCE
    is_suspect = clause.tool in RECORD_TOOLS and is_suspect_record(tokens)
    return MIN_SUSPECT_CONFIDENCE if is_suspect else MIN_WRITE_CONFIDENCE


def is_bare_cancel(clause: Clause, request_tokens: Tokens) -> bool:
    """Before another request "never mind" is a remark, but on its own it cancels."""
    is_whole_request = len(clause.tokens) == len(request_tokens)
    is_bare = has_concept(clause.tokens, "cancel") and not count_unexplained_words(clause.tokens)
    return clause.act is DialogueAct.SMALL_TALK and is_whole_request and is_bare


def apply_safeguards(clause: Clause, request_tokens: Tokens) -> Clause:
    if is_bare_cancel(clause, request_tokens):
        return replace(clause, label=DialogueAct.CANCEL)
    if clause.tool is Tool.RECORD_BOTTLE and is_dose(clause, request_tokens):
        return replace(clause, label=DialogueAct.MEDICATION)
    is_misread = clause.tool in CHILD_RECORD_TOOLS and ignores_every_child(clause.tokens)
    is_removal = (
        clause.tool in RECORD_TOOLS
        and "undo" in clause.first_word.concepts
        and not clause.is_elliptical
    )
    if is_misread or is_removal or clause.confidence < get_min_confidence(clause):
        return replace(clause, label=UNSUPPORTED)
    return clause

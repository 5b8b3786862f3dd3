"""Withholds a write that may be wrong, so that the reply asks instead of proposing it."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import (
    MAX_DOSE_ML,
    count_unexplained_words,
)
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.classification.labels import UNSUPPORTED
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.warning_signs import (
    is_misread_record,
    is_suspect_record,
    may_hold_two_records,
)
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    has_concept,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import (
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


def is_substantial_draft(clause: Clause) -> bool:
    """Withholding a long text, or a child's injury or illness, costs more than a spare card."""
    is_harm = bool(clause.children) and has_concept(clause.tokens, "injury", "illness")
    is_long = clause.tool in DRAFT_TOOLS and len(clause.tokens) >= LONG_DRAFT_LENGTH
    return is_long or (clause.tool is Tool.CREATE_INCIDENT_DRAFT and is_harm)


def get_min_confidence(clause: Clause) -> float:
    tokens = clause.tokens
    if clause.tool not in WRITE_TOOLS or is_substantial_draft(clause):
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
    if is_misread_record(clause) or clause.confidence < get_min_confidence(clause):
        return replace(clause, label=UNSUPPORTED)
    return clause


def guard_clauses(clauses: Sequence[Clause], request_tokens: Tokens) -> list[Clause]:
    """A clause that borrows the tool of a withheld clause is withheld with it."""
    result = []
    withheld_tool = None
    for clause in clauses:
        guarded = apply_safeguards(clause, request_tokens)
        if clause.is_elliptical and clause.tool is withheld_tool:
            guarded = replace(clause, label=UNSUPPORTED)
        elif clause.tool and not clause.is_elliptical:
            withheld_tool = None if guarded.tool else clause.tool
        result.append(guarded)
    return result

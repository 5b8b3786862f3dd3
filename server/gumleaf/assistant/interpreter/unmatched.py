"""Stage 6: finds the parts of a request that no call accounts for."""

from collections.abc import Sequence

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, states_event
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.calls import DialogueAct, SkippedPart, ToolCall, UnmatchedPart
from gumleaf.assistant.interpreter.classification.classifier import rank_labels
from gumleaf.assistant.interpreter.classification.labels import TOOLS_BY_LABEL
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.entities.name_phrases import get_ids
from gumleaf.assistant.interpreter.text.spelling import is_unknown_word
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Token,
    Tokens,
    has_concept,
    has_kind,
    quote_tokens,
)
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    FREE_TEXT_TOOLS,
    RECORD_EDIT_TOOLS,
    WRITE_TOOLS,
    Tool,
)

NEAREST_TOOL_COUNT = 3
MIN_ACT_CONFIDENCE = 0.75
UNRECORDED_ACTS = (DialogueAct.MEDICATION, DialogueAct.TEMPERATURE)
REMARK_ACTS = (
    DialogueAct.SMALL_TALK,
    DialogueAct.INTENTION,
    DialogueAct.NEGATION,
    DialogueAct.CONFIRM,
)
ENTITY_KINDS = (Kind.CHILD, Kind.AMOUNT, Kind.TIME)


def find_nearest_tools(tokens: Tokens) -> tuple[Tool, ...]:
    labels = (prediction.label for prediction in rank_labels(tokens))
    tools = [TOOLS_BY_LABEL[label] for label in labels if label in TOOLS_BY_LABEL]
    return tuple(tools[:NEAREST_TOOL_COUNT])


def is_child_used(token: Token, calls: Sequence[ToolCall]) -> bool:
    return any(
        child == token.reference or set(child.candidate_ids) & set(get_ids(token))
        for call in calls
        for child in (*call.children, *call.excluded_children)
    )


def is_unused(token: Token, call: ToolCall, all_calls: Sequence[ToolCall]) -> bool:
    kind = token.ignored_kind or token.kind
    if kind is Kind.CHILD:
        return not (token.is_excluded or is_child_used(token, all_calls))
    if "listed_with_child" in token.concepts:
        return call.tool in WRITE_TOOLS and all(each.staff != token.reference for each in all_calls)
    if call.tool not in WRITE_TOOLS - RECORD_EDIT_TOOLS:
        return False
    return (kind is Kind.TIME and call.time is None) or (
        kind is Kind.AMOUNT and call.tool is not Tool.RECORD_BOTTLE
    )


def find_unmatched_tokens(entry: ClauseCalls, all_calls: Sequence[ToolCall]) -> list[Tokens]:
    """Return the names, times, amounts and exceptions of a clause that are in none of its calls."""
    tokens, call = entry.clause.tokens, entry.calls[0]
    spans: list[Tokens] = []
    for index, token in enumerate(tokens):
        if (
            "except" in token.concepts
            and call.room
            and call.tool in WRITE_TOOLS
            and not call.excluded_children
        ):
            return [*spans, tokens[index:]]
        if is_unused(token, call, all_calls):
            is_retracted = has_concept(tokens[index:], "correction", "repair")
            is_included = call.room and has_concept(tokens[:index], "including")
            spans += [] if is_retracted or is_included else [[token]]
    return spans


def find_symptoms(clause: Clause) -> list[Tokens]:
    """Return the end of "sign Ava out, she has a fever", so that the reply offers an incident."""
    if clause.tool not in CHILD_RECORD_TOOLS - {Tool.MARK_CHILD_ABSENT}:
        return []
    stretches = split_stretches(clause.tokens)[1:]
    return [
        each for each in stretches if collect_concepts(each, Mood.ASSERTED) & {"illness", "injury"}
    ]


def is_understood(clause: Clause, *, has_calls: bool) -> bool:
    if collect_concepts(clause.tokens, Mood.ASSERTED) & {"illness", "injury"}:
        return False  # So the reply offers an incident report.
    if clause.act in (*UNRECORDED_ACTS, DialogueAct.CANCEL):
        return True
    if clause.act is None or clause.confidence < MIN_ACT_CONFIDENCE:
        return False
    if clause.act is not DialogueAct.SMALL_TALK:
        return True
    if has_concept(clause.tokens, "supplies"):
        return False
    # On its own, small talk is the likeliest label of a request in unfamiliar words.
    is_unfamiliar = any(map(is_unknown_word, clause.tokens)) or states_event(clause.tokens)
    is_greeting = has_concept(clause.tokens, "pleasantry") or not is_unfamiliar
    return has_calls or (is_greeting and not has_kind(clause.tokens, *ENTITY_KINDS))


def list_unmatched_spans(entry: ClauseCalls, all_calls: Sequence[ToolCall]) -> list[Tokens]:
    clause, calls = entry
    if clause.tool in FREE_TEXT_TOOLS:
        return []
    if calls:
        return [*find_unmatched_tokens(entry, all_calls), *find_symptoms(clause)]
    is_heading = any(call.tool is clause.tool for call in all_calls)
    is_exception = (
        clause.tool is not None or any(token.is_excluded for token in clause.tokens)
    ) and any(call.excluded_children for call in all_calls)
    is_accounted = is_heading or is_exception or is_understood(clause, has_calls=bool(all_calls))
    return [] if is_accounted else [clause.tokens]


def find_unmatched_parts(entries: Sequence[ClauseCalls], request_text: str) -> list[UnmatchedPart]:
    all_calls = [call for entry in entries for call in entry.calls]
    return [
        UnmatchedPart(quote_tokens(span, request_text), find_nearest_tools(span))
        for entry in entries
        for span in list_unmatched_spans(entry, all_calls)
        if quote_tokens(span, request_text)
    ]


def list_acts(clause: Clause, *, has_calls: bool) -> list[DialogueAct]:
    """Beside a call, a remark is worth a reply only when it could be taken for a record."""
    is_certain = clause.act in UNRECORDED_ACTS or is_understood(clause, has_calls=has_calls)
    acts = [clause.act] if clause.act and is_certain else []
    is_record_like = states_event(clause.tokens) or has_kind(clause.tokens, *ENTITY_KINDS)
    if has_calls and clause.act in REMARK_ACTS and not is_record_like:
        acts = []
    if clause.tool in CHILD_RECORD_TOOLS or clause.tool is None:
        acts += [act for act in UNRECORDED_ACTS if has_concept(clause.tokens, act)]
    return list(dict.fromkeys(acts))


def find_skipped_parts(entries: Sequence[ClauseCalls], request_text: str) -> list[SkippedPart]:
    has_calls = any(entry.calls for entry in entries)
    return [
        SkippedPart(quote_tokens(clause.tokens, request_text), act)
        for clause, calls in entries
        for act in list_acts(clause, has_calls=has_calls)
        if act in UNRECORDED_ACTS or not calls
    ]

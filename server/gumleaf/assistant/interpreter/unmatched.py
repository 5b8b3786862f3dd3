"""Stage 6: finds the parts of a request that no call accounts for."""

from collections.abc import Sequence

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.arguments.quantities import is_amount, select_times
from gumleaf.assistant.interpreter.calls import DialogueAct, SkippedPart, ToolCall, UnmatchedPart
from gumleaf.assistant.interpreter.classification.classifier import (
    count_unfamiliar_words,
    load_classifier,
)
from gumleaf.assistant.interpreter.clauses.clause import TOOLS_BY_LABEL, Clause
from gumleaf.assistant.interpreter.entities.name_phrases import get_ids
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    has_concept,
    has_kind,
    quote_tokens,
)
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, FREE_TEXT_TOOLS, Tool

NEAREST_TOOL_COUNT = 3
UNRECORDED_ACTS = (DialogueAct.MEDICATION, DialogueAct.TEMPERATURE)


def find_nearest_tools(tokens: Tokens) -> tuple[Tool, ...]:
    predictions = sorted(load_classifier().score_labels(tokens), key=lambda each: -each.score)
    tools = [TOOLS_BY_LABEL[label] for label, _ in predictions if label in TOOLS_BY_LABEL]
    return tuple(tools[:NEAREST_TOOL_COUNT])


def is_child_used(token: Token, calls: Sequence[ToolCall]) -> bool:
    return any(
        child == token.reference or set(child.candidate_ids) & set(get_ids(token))
        for call in calls
        for child in (*call.children, *call.excluded_children)
    )


def find_unmatched_tokens(entry: ClauseCalls, all_calls: Sequence[ToolCall]) -> list[Tokens]:
    """Return the names, numbers and exceptions of a clause that are in none of its calls."""
    tokens, call = entry.clause.tokens, entry.calls[0]
    is_record = call.tool in CHILD_RECORD_TOOLS
    extra_times = select_times(tokens, call.tool)[len(entry.calls) :] if is_record else []
    spans: list[Tokens] = []
    for index, token in enumerate(tokens):
        is_unused_child = token.kind is Kind.CHILD and not is_child_used(token, all_calls)
        is_unused_amount = (
            is_record
            and call.tool is not Tool.RECORD_BOTTLE
            and is_amount(tokens, index)
            and token.clock is None
        )
        if token.is_excluded:
            continue
        if is_unused_child or is_unused_amount or token in extra_times:
            spans.append([token])
        elif "except" in token.concepts and call.room and not call.excluded_children:
            return [*spans, tokens[index:]]
    return spans


def is_understood(clause: Clause) -> bool:
    """Small talk is the likeliest label for unfamiliar words, so it must have none."""
    if clause.act is not DialogueAct.SMALL_TALK:
        return clause.act is not None
    has_entity = has_kind(clause.tokens, Kind.CHILD, Kind.AMOUNT, Kind.TIME)
    is_familiar = clause.score > 0 and not count_unfamiliar_words(clause.tokens, clause.label)
    return (is_familiar or has_concept(clause.tokens, "pleasantry")) and not has_entity


def list_unmatched_spans(entry: ClauseCalls, all_calls: Sequence[ToolCall]) -> list[Tokens]:
    clause, calls = entry
    if clause.tool in FREE_TEXT_TOOLS:
        return []
    if calls:
        return [*clause.unsupported_fragments, *find_unmatched_tokens(entry, all_calls)]
    is_heading = any(call.tool is clause.tool for call in all_calls)
    is_reason = (
        any(call.excluded_children for call in all_calls)
        and all(is_child_used(child, all_calls) for child in clause.children)
        and not has_concept(clause.tokens, *get_concept_group("value"))
    )
    return [] if is_understood(clause) or is_heading or is_reason else [clause.tokens]


def find_unmatched_parts(entries: Sequence[ClauseCalls], request_text: str) -> list[UnmatchedPart]:
    all_calls = [call for entry in entries for call in entry.calls]
    return [
        UnmatchedPart(quote_tokens(span, request_text), find_nearest_tools(span))
        for entry in entries
        for span in list_unmatched_spans(entry, all_calls)
        if quote_tokens(span, request_text)
    ]


def find_skipped_parts(entries: Sequence[ClauseCalls], request_text: str) -> list[SkippedPart]:
    parts = []
    for clause, calls in entries:
        acts = [clause.act] if clause.act and not calls and is_understood(clause) else []
        is_remark = clause.act is DialogueAct.SMALL_TALK or (
            clause.act in (DialogueAct.INTENTION, DialogueAct.NEGATION)
            and not has_concept(clause.tokens, *get_concept_group("informative"))
        )
        if is_remark and any(entry.calls for entry in entries):
            acts = []
        if clause.tool in CHILD_RECORD_TOOLS or clause.tool is None:
            acts += [act for act in UNRECORDED_ACTS if has_concept(clause.tokens, act)]
        text = quote_tokens(clause.tokens, request_text)
        parts += [SkippedPart(text, act) for act in dict.fromkeys(acts)]
    return parts

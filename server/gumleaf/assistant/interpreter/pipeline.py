"""Runs the stages in order."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import tag_concepts
from gumleaf.assistant.interpreter.annotation.exclusions import mark_exclusions
from gumleaf.assistant.interpreter.annotation.self_corrections import match_self_correction
from gumleaf.assistant.interpreter.arguments.follow_ups import (
    Calls,
    FollowUp,
    adopt_earlier_tool,
    inherit_earlier_target,
    resolve_follow_up,
)
from gumleaf.assistant.interpreter.arguments.inheritance import lacks_name
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls, link_clauses
from gumleaf.assistant.interpreter.arguments.reconciliation import reconcile_calls
from gumleaf.assistant.interpreter.calls import HistoryEntry, Interpretation, UnmatchedPart
from gumleaf.assistant.interpreter.classification.classifier import load_classifier
from gumleaf.assistant.interpreter.clauses.grouping import split_clauses
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.extraction import extract_entities
from gumleaf.assistant.interpreter.entities.name_recovery import recover_name
from gumleaf.assistant.interpreter.text.language_model import (
    load_english_dictionary,
    load_language_model,
)
from gumleaf.assistant.interpreter.tokens import Kind, Token, Tokens, has_kind, replace_spans
from gumleaf.assistant.interpreter.unmatched import find_skipped_parts, find_unmatched_parts

MAX_REQUEST_LENGTH = 2000


def load_interpreter() -> None:
    """Fit the models now, so that the first request does not have to."""
    load_classifier()
    load_language_model()
    load_english_dictionary()


def annotate_tokens(entity_tokens: Tokens, *, is_follow_up: bool) -> list[Token]:
    tokens = tag_concepts(entity_tokens)
    if is_follow_up and tokens and tokens[0].text == "no" and not has_kind(tokens, Kind.CHILD):
        # After a card, "no soiled" is a correction without its comma and not a negation.
        tokens[0] = tokens[0]._replace(concepts=tokens[0].concepts - {"negator"})
    return mark_exclusions(replace_spans(tokens, match_self_correction))


def interpret_tokens(
    tokens: Tokens, text: str, context: RequestContext, earlier_requests: Sequence[Calls]
) -> Interpretation:
    latest = earlier_requests[-1] if earlier_requests else ()
    all_earlier = [call for calls in earlier_requests for call in calls]
    clauses = split_clauses(annotate_tokens(tokens, is_follow_up=bool(latest)))
    clauses = [
        clause if clause.is_elliptical else adopt_earlier_tool(clause, latest, text, context)
        for clause in clauses
    ]
    follow_ups = [
        resolve_follow_up(entry, latest, context) if latest else FollowUp(entry.calls)
        for entry in link_clauses(clauses, text, context)
    ]
    entries = [
        inherit_earlier_target(ClauseCalls(clause, list(follow_up.calls)), all_earlier)
        for clause, follow_up in zip(clauses, follow_ups, strict=True)
    ]
    entries = reconcile_calls(entries, context)
    replaced = [call for follow_up in follow_ups for call in follow_up.replaced_calls]
    retained = [call for call in latest if replaced and call not in replaced]
    retained += [call for follow_up in follow_ups for call in follow_up.split_calls]
    return Interpretation(
        calls=tuple(dict.fromkeys(call for entry in entries for call in entry.calls)),
        replaced_calls=tuple(dict.fromkeys(replaced)),
        retained_calls=tuple(retained),
        skipped_parts=tuple(find_skipped_parts(entries, text)),
        unmatched_parts=tuple(find_unmatched_parts(entries, text)),
    )


def count_missing_names(interpretation: Interpretation) -> int:
    return sum(map(lacks_name, interpretation.calls))


def interpret_with_calls(
    text: str, context: RequestContext, earlier_requests: Sequence[Calls]
) -> Interpretation:
    tokens = extract_entities(text, context)
    first = interpret_tokens(tokens, text, context, earlier_requests)
    recovered_tokens = recover_name(tokens, text, context) if count_missing_names(first) else None
    if recovered_tokens is None:
        return first
    second = interpret_tokens(recovered_tokens, text, context, earlier_requests)
    is_better = second.calls and count_missing_names(second) < count_missing_names(first)
    return second if is_better else first


def interpret_request(
    text: str, context: RequestContext, history: Sequence[HistoryEntry] = ()
) -> Interpretation:
    """Interpret `text`. `history` holds the user's earlier requests, oldest first."""
    if len(text) > MAX_REQUEST_LENGTH:
        raise ValueError(f"text has {len(text)} characters; the limit is {MAX_REQUEST_LENGTH}")
    earlier_requests: list[Calls] = []
    for entry in history:
        calls = entry.calls
        if calls is None:
            earlier = interpret_with_calls(entry.text, context, earlier_requests)
            calls = earlier.retained_calls + earlier.calls
        if calls:
            earlier_requests.append(calls)
    interpretation = interpret_with_calls(text, context, earlier_requests)
    if interpretation == Interpretation():
        return replace(interpretation, unmatched_parts=(UnmatchedPart(text.strip()),))
    return interpretation

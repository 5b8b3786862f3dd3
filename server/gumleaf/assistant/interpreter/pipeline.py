"""Runs the stages in order."""

from collections.abc import Sequence
from dataclasses import replace
from functools import partial

from gumleaf.assistant.interpreter.annotation.concepts import tag_concepts
from gumleaf.assistant.interpreter.annotation.exclusions import mark_exclusions
from gumleaf.assistant.interpreter.arguments.adoption import adopt_earlier_tool
from gumleaf.assistant.interpreter.arguments.follow_ups import (
    inherit_earlier_target,
    resolve_follow_ups,
)
from gumleaf.assistant.interpreter.arguments.history import select_corrected_history
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls, link_clauses
from gumleaf.assistant.interpreter.arguments.occasions import share_occasions
from gumleaf.assistant.interpreter.arguments.reconciliation import reconcile_calls
from gumleaf.assistant.interpreter.arguments.repetitions import merge_repetitions
from gumleaf.assistant.interpreter.calls import (
    HistoryEntry,
    Interpretation,
    ToolCall,
    UnmatchedPart,
)
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.drafts import extend_drafts
from gumleaf.assistant.interpreter.clauses.ellipsis import resolve_ellipses
from gumleaf.assistant.interpreter.clauses.exceptions import split_exception
from gumleaf.assistant.interpreter.clauses.safeguards import guard_clauses
from gumleaf.assistant.interpreter.clauses.segmentation import relabel_follow_up, split_clauses
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.extraction import extract_entities
from gumleaf.assistant.interpreter.linear_model import load_models
from gumleaf.assistant.interpreter.recovery import interpret_with_recovery
from gumleaf.assistant.interpreter.text.language_model import (
    load_english_dictionary,
    load_language_model,
)
from gumleaf.assistant.interpreter.tokens import Tokens
from gumleaf.assistant.interpreter.unmatched import find_skipped_parts, find_unmatched_parts

MAX_REQUEST_LENGTH = 2000


def load_interpreter() -> None:
    """Load the models now, so that the first request does not have to."""
    load_models()
    load_language_model()
    load_english_dictionary()


def find_clauses(
    tokens: Tokens, text: str, context: RequestContext, latest_calls: Sequence[ToolCall]
) -> list[Clause]:
    clauses = split_clauses(tokens, latest_calls[-1].tool if latest_calls else None)
    for index, clause in enumerate(clauses):
        clauses[index] = adopt_earlier_tool(clause, latest_calls, text, context)
        if clauses[index].tool and not clauses[index].is_elliptical:
            break
    clauses = [relabel_follow_up(clause) for clause in resolve_ellipses(clauses)]
    clauses = [part for clause in clauses for part in split_exception(clause)]
    return extend_drafts(guard_clauses(clauses, tokens))


def interpret_tokens(
    entity_tokens: Tokens, text: str, context: RequestContext, history: Sequence[HistoryEntry]
) -> Interpretation:
    tokens = mark_exclusions(tag_concepts(entity_tokens))
    history = select_corrected_history(tokens, history)
    latest = (history[-1].calls or ()) if history else ()
    all_earlier = [call for entry in history for call in entry.calls or ()]
    clauses = find_clauses(tokens, text, context, latest)
    entries = share_occasions(link_clauses(clauses, text, context), context.local_now.date())
    follow_ups = resolve_follow_ups(entries, history, context)
    entries = [
        inherit_earlier_target(ClauseCalls(clause, list(follow_up.calls)), all_earlier)
        for clause, follow_up in zip(clauses, follow_ups, strict=True)
    ]
    entries = reconcile_calls(entries, context)
    replaced = [call for follow_up in follow_ups for call in follow_up.replaced_calls]
    retained = [call for call in latest if replaced and call not in replaced]
    retained += [call for follow_up in follow_ups for call in follow_up.split_calls]
    calls = tuple(merge_repetitions(entries))
    return Interpretation(
        calls=calls,
        replaced_calls=tuple(dict.fromkeys(replaced)),
        retained_calls=tuple(call for call in retained if call not in calls),
        skipped_parts=tuple(find_skipped_parts(entries, text)),
        unmatched_parts=tuple(find_unmatched_parts(entries, text)),
    )


def interpret_text(
    text: str, context: RequestContext, history: Sequence[HistoryEntry]
) -> Interpretation:
    latest = (history[-1].calls or ()) if history else ()
    ambiguous = [child for call in latest for child in call.children if child.candidate_ids[1:]]
    if ambiguous and len(text.strip(" .")) == 1 and text.strip(" .").isalpha():
        text = f"{ambiguous[0].spoken_name} {text}"  # A surname's initial answers "which Mia?".
    tokens = extract_entities(text, context, latest[-1] if latest else None)
    interpret = partial(interpret_tokens, text=text, context=context, history=history)
    return interpret_with_recovery(tokens, text, context, interpret)


def interpret_request(
    text: str, context: RequestContext, history: Sequence[HistoryEntry] = ()
) -> Interpretation:
    """Interpret `text`. `history` holds the user's earlier requests, oldest first."""
    if len(text) > MAX_REQUEST_LENGTH:
        raise ValueError(f"text has {len(text)} characters; the limit is {MAX_REQUEST_LENGTH}")
    earlier_requests: list[HistoryEntry] = []
    for entry in history:
        calls = entry.calls
        if calls is None:
            earlier = interpret_text(entry.text, context, earlier_requests)
            calls = earlier.retained_calls + earlier.calls
        if calls:
            earlier_requests.append(replace(entry, calls=calls))
    interpretation = interpret_text(text, context, earlier_requests)
    if interpretation == Interpretation():
        return replace(interpretation, unmatched_parts=(UnmatchedPart(text.strip()),))
    return interpretation

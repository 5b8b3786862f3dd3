"""Rereads a request as if dictation had misheard a name."""

from collections.abc import Callable

from gumleaf.assistant.interpreter.annotation.concepts import tag_concepts
from gumleaf.assistant.interpreter.arguments.inheritance import lacks_name, lacks_value
from gumleaf.assistant.interpreter.calls import Interpretation
from gumleaf.assistant.interpreter.classification.classifier import LabelScore, rank_labels
from gumleaf.assistant.interpreter.classification.labels import TOOLS_BY_LABEL
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_recovery import list_name_readings
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, has_kind

MAX_RECOVERED_LENGTH = 40
"""Each reading is classified in full, so the cost is quadratic in the number of tokens."""
MAX_DOUBTED_LENGTH = 12
MAX_DOUBTED_LOGIT = 6.0
MIN_LOGIT_GAIN = 2.0
GAP_WEIGHT = 2.0
PLAUSIBILITY_WEIGHT = 24.0


def count_gaps(interpretation: Interpretation) -> int:
    """Count what the user would be asked for."""
    if not interpretation.calls:
        return len(interpretation.unmatched_parts)
    return sum(lacks_name(call) + lacks_value(call) for call in interpretation.calls)


def predict_label(tokens: Tokens) -> LabelScore:
    return rank_labels(tag_concepts(tokens))[0]


def interpret_with_recovery(
    tokens: Tokens,
    request_text: str,
    context: RequestContext,
    interpret: Callable[[Tokens], Interpretation],
) -> Interpretation:
    """Keep another reading only when it fills a gap or is much more like a request."""
    original = interpret(tokens)
    is_named = has_kind(tokens, Kind.CHILD) and not any(map(lacks_name, original.calls))
    if is_named or not 0 < len(tokens) <= MAX_RECOVERED_LENGTH:
        return original
    gap_count, logit = count_gaps(original), predict_label(tokens).score
    is_doubted = len(tokens) <= MAX_DOUBTED_LENGTH and logit < MAX_DOUBTED_LOGIT
    if not gap_count and (original.calls[1:] or original.is_correction or not is_doubted):
        return original
    readings = [
        (prediction.score - PLAUSIBILITY_WEIGHT * (1 - reading.plausibility), reading.tokens)
        for reading in list_name_readings(tokens, request_text, context)
        if (prediction := predict_label(reading.tokens)).label in TOOLS_BY_LABEL
    ]
    if not readings:
        return original
    best_logit, best_tokens = max(readings, key=lambda reading: reading[0])
    attempt = interpret(best_tokens)
    gain = best_logit - logit + GAP_WEIGHT * (gap_count - count_gaps(attempt))
    is_better = attempt.calls and not attempt.unmatched_parts and gain > MIN_LOGIT_GAIN
    return attempt if is_better else original

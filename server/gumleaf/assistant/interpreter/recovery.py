"""Rereads a request as if dictation had misheard a name or a keyword."""

from collections.abc import Callable, Iterable, Set
from operator import attrgetter

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group, tag_concepts
from gumleaf.assistant.interpreter.arguments.inheritance import lacks_name, lacks_value
from gumleaf.assistant.interpreter.calls import Interpretation
from gumleaf.assistant.interpreter.classification.classifier import LabelScore, rank_labels
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_recovery import list_name_readings
from gumleaf.assistant.interpreter.text.word_recovery import list_word_readings
from gumleaf.assistant.interpreter.tokens import Kind, Reading, Tokens, has_concept, has_kind
from gumleaf.assistant.interpreter.tools import DRAFT_TOOLS, Tool

MAX_RECOVERED_LENGTH = 40
"""Each reading is classified in full, so the cost is quadratic in the number of tokens."""
MAX_DOUBTED_LENGTH = 12
MAX_DOUBTED_LOGIT = 6.0
MIN_LOGIT_GAIN = 2.0
GAP_WEIGHT = 2.0
PLAUSIBILITY_WEIGHT = 24.0

Interpreter = Callable[[Tokens], Interpretation]


def count_gaps(interpretation: Interpretation) -> int:
    """Count what the user would be asked for."""
    if not interpretation.calls:
        return len(interpretation.unmatched_parts)
    return sum(lacks_name(call) + lacks_value(call) for call in interpretation.calls)


def predict_label(tokens: Tokens) -> LabelScore:
    return rank_labels(tag_concepts(tokens))[0]


def score_readings(readings: Iterable[Reading], tools: Set[Tool]) -> list[tuple[float, Tokens]]:
    return [
        (prediction.score - PLAUSIBILITY_WEIGHT * (1 - reading.plausibility), reading.tokens)
        for reading in readings
        if (prediction := predict_label(reading.tokens)).label in tools
    ]


def recover_value(
    tokens: Tokens, original: Interpretation, interpret: Interpreter
) -> Interpretation:
    """Read the last word of "nappy dey" as the value that the card would otherwise ask for."""
    values = get_concept_group("value")
    readings = [
        each
        for each in list_word_readings(tokens)
        if has_concept(tag_concepts(each.tokens), *values)
    ]
    if not readings or has_concept(tag_concepts(tokens), *values):
        return original
    attempt = interpret(max(readings, key=attrgetter("plausibility")).tokens)
    has_same_tools = [call.tool for call in attempt.calls] == [call.tool for call in original.calls]
    return attempt if has_same_tools and count_gaps(attempt) < count_gaps(original) else original


def interpret_with_recovery(
    tokens: Tokens,
    request_text: str,
    context: RequestContext,
    interpret: Interpreter,
) -> Interpretation:
    """Keep another reading only when it fills a gap or is much more like a request."""
    original = interpret(tokens)
    gap_count = count_gaps(original)
    is_named = has_kind(tokens, Kind.CHILD) and not any(map(lacks_name, original.calls))
    if (is_named and not gap_count) or not 0 < len(tokens) <= MAX_RECOVERED_LENGTH:
        return original
    if is_named and original.calls:
        return recover_value(tokens, original, interpret)
    logit = predict_label(tokens).score
    is_doubted = len(tokens) <= MAX_DOUBTED_LENGTH and logit < MAX_DOUBTED_LOGIT
    if not gap_count and (original.calls[1:] or original.is_correction or not is_doubted):
        return original
    readings = []
    if gap_count:  # A draft accepts any words, so it is no evidence that one was misheard.
        readings += score_readings(list_word_readings(tokens), set(Tool) - DRAFT_TOOLS)
    if not is_named:
        readings += score_readings(list_name_readings(tokens, request_text, context), set(Tool))
    if not readings:
        return original
    best_logit, best_tokens = max(readings, key=lambda reading: reading[0])
    attempt = interpret(best_tokens)
    gain = best_logit - logit + GAP_WEIGHT * (gap_count - count_gaps(attempt))
    is_better = attempt.calls and not attempt.unmatched_parts and gain > MIN_LOGIT_GAIN
    return attempt if is_better else original

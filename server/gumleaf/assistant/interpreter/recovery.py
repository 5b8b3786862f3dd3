"""Rereads a request as if dictation had misheard one name or keyword."""

from collections.abc import Callable, Iterator
from functools import partial

from gumleaf.assistant.interpreter.annotation.concepts import tag_concepts
from gumleaf.assistant.interpreter.arguments.inheritance import lacks_name, lacks_value
from gumleaf.assistant.interpreter.calls import Interpretation
from gumleaf.assistant.interpreter.clauses.clause import build_clause
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_recovery import MIN_SCORE, list_name_readings
from gumleaf.assistant.interpreter.text.word_recovery import list_word_readings
from gumleaf.assistant.interpreter.tokens import Kind, Reading, Tokens, has_kind

MAX_RECOVERED_LENGTH = 40
"""Each reading is classified in full, so the cost is quadratic in the number of tokens."""
MAX_DOUBTED_LENGTH = 12
MAX_DOUBTED_SCORE = 0.8
MIN_SCORE_GAIN = 0.6
GAP_WEIGHT = 0.8
PLAUSIBILITY_WEIGHT = 4.0


def count_gaps(interpretation: Interpretation) -> int:
    """Count what the user would be asked for."""
    if not interpretation.calls:
        return len(interpretation.unmatched_parts)
    return sum(lacks_name(call) + lacks_value(call) for call in interpretation.calls)


def score_reading(reading: Reading) -> float:
    clause = build_clause(tag_concepts(reading.tokens))
    score = clause.score if clause.tool else min(clause.score, MIN_SCORE)
    return score - PLAUSIBILITY_WEIGHT * (1 - reading.plausibility)


def interpret_with_recovery(
    tokens: Tokens,
    request_text: str,
    context: RequestContext,
    interpret: Callable[[Tokens], Interpretation],
) -> Interpretation:
    """Keep another reading only when it fills a gap or is much more like a request."""
    best = interpret(tokens)
    if len(tokens) > MAX_RECOVERED_LENGTH:
        return best
    searches: list[Callable[[Tokens], Iterator[Reading]]] = [list_word_readings]
    if not has_kind(tokens, Kind.CHILD) or any(map(lacks_name, best.calls)):
        searches.insert(0, partial(list_name_readings, request_text=request_text, context=context))
    for list_readings in searches:
        gap_count, score = count_gaps(best), build_clause(tag_concepts(tokens)).score
        is_doubted = len(tokens) <= MAX_DOUBTED_LENGTH and score < MAX_DOUBTED_SCORE
        if not gap_count and (best.calls[1:] or best.is_correction or not is_doubted):
            break
        reading = max(list_readings(tokens), key=score_reading, default=None)
        if reading is None:
            continue
        attempt, gain = interpret(reading.tokens), score_reading(reading) - score
        gain += GAP_WEIGHT * (gap_count - count_gaps(attempt))
        if attempt.calls and not attempt.unmatched_parts and gain > MIN_SCORE_GAIN:
            tokens, best = reading.tokens, attempt
    return best

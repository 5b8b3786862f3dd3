"""A second, more lenient search for the name in a request that needs one and has none."""

from collections.abc import Iterator
from itertools import pairwise

from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_fit import MIN_FIT, score_name_fits
from gumleaf.assistant.interpreter.entities.name_index import (
    Form,
    build_name_index,
    pronounce_span,
)
from gumleaf.assistant.interpreter.entities.names import build_name_token
from gumleaf.assistant.interpreter.text.language_model import load_language_model
from gumleaf.assistant.interpreter.tokens import Kind, Reading, Tokens, list_word_spans
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

MIN_SCORE = 0.68
FAMILIARITY_WEIGHT = 0.15
FIT_WEIGHT = 0.01
SITE_BONUS = 0.08
"""There are so few rooms and centres that a chance resemblance is less likely."""


def get_familiarity(tokens: Tokens, start: int, end: int) -> float:
    """The more naturally the words read as they are, the more they must sound like the name."""
    model = load_language_model()
    span = tokens[start:end]
    if len(span) == 1:
        is_natural = model.score_fit(span[0].text, tokens, start, end) > 0
        is_natural |= is_word(span[0], "function_word") or len(span[0].text) == 1
    else:
        is_natural = all(model.has_pair(left.text, right.text) for left, right in pairwise(span))
    is_in_examples = all(model.get_frequency(token.text) for token in span)
    return 1.0 if is_natural else (is_in_examples + has_word(span, "never_in_name")) / 2


def list_name_readings(
    tokens: Tokens, request_text: str, context: RequestContext
) -> Iterator[Reading]:
    """Yield a reading for each span that sounds like a name: "use off" for Yusuf."""
    name_index = build_name_index(context.children, context.rooms, context.centres)
    for start, end in list_word_spans(tokens):
        if has_word(tokens[start:end], "first_person") and end - start == 1:
            continue
        fits = score_name_fits(tokens, start, end)
        kinds = [kind for kind, fit in fits.items() if fit >= MIN_FIT]
        match = kinds and name_index.find_similar(pronounce_span(tokens[start:end], request_text))
        if not match or match.kind not in kinds or match.form is Form.PARTIAL:
            continue
        familiarity = get_familiarity(tokens, start, end)
        score = match.score + SITE_BONUS * (match.kind is not Kind.CHILD)
        if score >= MIN_SCORE + FAMILIARITY_WEIGHT * familiarity:
            name = build_name_token(tokens[start:end], match.kind, match.ids, request_text)
            bonus = FAMILIARITY_WEIGHT * (1 - familiarity) + FIT_WEIGHT * fits[match.kind]
            plausibility = min(score + bonus, 1.0)
            yield Reading([*tokens[:start], name, *tokens[end:]], plausibility)

"""A second, more lenient search for the name in a request that needs one and has none."""

from itertools import pairwise

from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_fit import score_name_fit
from gumleaf.assistant.interpreter.entities.name_index import (
    Form,
    NameMatch,
    build_name_index,
    pronounce_span,
)
from gumleaf.assistant.interpreter.entities.names import build_name_token
from gumleaf.assistant.interpreter.text.language_model import (
    count_example_words,
    load_language_model,
)
from gumleaf.assistant.interpreter.tokens import Token, Tokens, list_word_spans
from gumleaf.assistant.interpreter.vocabulary import has_word

MIN_DOMAIN_WORD_SCORE = 0.8
MIN_SCORE = 0.68
MIN_FAMILIAR_SCORE = 0.94
MIN_FIT = -1.0


def get_min_score(tokens: Tokens, start: int, end: int) -> float:
    """The more naturally the words read as they are, the more they must sound like the name."""
    model = load_language_model()
    span = tokens[start:end]
    if len(span) == 1:
        is_familiar = model.score_fit(span[0].text, tokens, start, end) > 0 or has_word(
            span, "function_word"
        )
    else:
        is_familiar = all(model.has_pair(left.text, right.text) for left, right in pairwise(span))
    if is_familiar or len(span) == len(span[0].text) == 1 or has_word(span, "never_in_name"):
        return MIN_FAMILIAR_SCORE
    is_in_examples = all(count_example_words()[token.text] for token in span)
    return MIN_DOMAIN_WORD_SCORE if is_in_examples else MIN_SCORE


def recover_name(tokens: Tokens, request_text: str, context: RequestContext) -> list[Token] | None:
    """Replace the words that sound most like a child or room: "use off" for Yusuf."""
    name_index = build_name_index(context.children, context.rooms)
    candidates: list[tuple[float, int, int, NameMatch]] = []
    for start, end in list_word_spans(tokens):
        spoken = pronounce_span(tokens[start:end], request_text)
        match = name_index.find_similar(spoken)
        min_score = get_min_score(tokens, start, end)
        if match is None or match.score < min_score:
            continue
        if match.form is Form.NICKNAME and match.score < MIN_DOMAIN_WORD_SCORE:
            continue
        fit = score_name_fit(tokens, start, end, match.kind)
        if fit >= MIN_FIT:
            candidates.append((match.score + fit / 20, start, end, match))
    if not candidates:
        return None
    _, start, end, match = max(candidates)
    name = build_name_token(tokens[start:end], match.kind, match.ids, request_text)
    return [*tokens[:start], name, *tokens[end:]]

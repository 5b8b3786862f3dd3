"""A second, more lenient search for the name in a request that needs one and has none."""

from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.inexact_names import score_name_fit
from gumleaf.assistant.interpreter.entities.name_index import (
    NameMatch,
    build_name_index,
    split_name,
)
from gumleaf.assistant.interpreter.entities.names import build_name_token
from gumleaf.assistant.interpreter.text.language_model import load_language_model
from gumleaf.assistant.interpreter.tokens import Token, Tokens, list_word_spans, quote_tokens

MAX_SPAN_LENGTH = 3
MIN_SCORE = 0.68
MIN_FAMILIAR_SCORE = 0.94
MIN_FIT = -0.5


def is_familiar_span(tokens: Tokens, start: int, end: int) -> bool:
    """Tell whether the words read naturally as they are."""
    model = load_language_model()
    if end - start == 1:
        return model.score_fit(tokens[start].text, tokens, start, end) > 0
    return all(model.has_pair(tokens[i].text, tokens[i + 1].text) for i in range(start, end - 1))


def recover_name(tokens: Tokens, request_text: str, context: RequestContext) -> list[Token] | None:
    """Replace the words that sound most like a child or room: "use off" for Yusuf."""
    name_index = build_name_index(context.children, context.rooms)
    candidates: list[tuple[float, int, int, NameMatch]] = []
    for start, end in list_word_spans(tokens):
        spoken = "".join(split_name(quote_tokens(tokens[start:end], request_text)))
        match = name_index.find_similar(spoken)
        min_score = MIN_FAMILIAR_SCORE if is_familiar_span(tokens, start, end) else MIN_SCORE
        if match is None or match.score < min_score:
            continue
        fit = score_name_fit(tokens, start, end, match.kind)
        if fit >= MIN_FIT:
            candidates.append((match.score + fit / 20, start, end, match))
    if not candidates:
        return None
    _, start, end, match = max(candidates)
    name = build_name_token(tokens[start:end], match.kind, match.ids, request_text)
    return [*tokens[:start], name, *tokens[end:]]

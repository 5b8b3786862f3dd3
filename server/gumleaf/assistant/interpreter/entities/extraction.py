"""Runs the entity matchers in order, from the most certain to the least."""

from functools import partial, reduce

from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.amounts import match_amount, match_duration
from gumleaf.assistant.interpreter.entities.dates import match_date
from gumleaf.assistant.interpreter.entities.inexact_names import InexactNameMatcher
from gumleaf.assistant.interpreter.entities.name_index import Form, get_name_index
from gumleaf.assistant.interpreter.entities.name_phrases import NamePhraseMatcher
from gumleaf.assistant.interpreter.entities.names import ExactNameMatcher
from gumleaf.assistant.interpreter.entities.relative_times import (
    match_hourless_time,
    match_relative_time,
)
from gumleaf.assistant.interpreter.entities.times import match_time
from gumleaf.assistant.interpreter.text.normalization import normalize_tokens, split_tokens
from gumleaf.assistant.interpreter.text.numbers import parse_numbers
from gumleaf.assistant.interpreter.text.spelling import correct_spelling
from gumleaf.assistant.interpreter.tokens import SpanMatcher, Token, replace_spans


def extract_names(text: str, context: RequestContext) -> list[Token]:
    """Names come before spelling correction, which would turn them into ordinary words."""
    name_index = get_name_index(context)
    exact = ExactNameMatcher(name_index, text)
    inexact = InexactNameMatcher(name_index, text)
    phrases = NamePhraseMatcher(context, text)
    tokens = normalize_tokens(replace_spans(split_tokens(text), exact.match_certain_name))
    tokens = replace_spans(tokens, inexact.match_split_name)
    matchers: tuple[SpanMatcher, ...] = (
        partial(exact.match_name, weakest_form=Form.INITIALLED),
        partial(exact.match_name, weakest_form=Form.NICKNAME),
        phrases.match_age_group,
        exact.match_name,
        phrases.match_inverted_name,
        phrases.match_surname,
        inexact.match_similar_name,
        inexact.match_unknown_child,
        phrases.match_surname,
        phrases.match_child_in_room,
        phrases.match_infant,
    )
    tokens = reduce(replace_spans, matchers, exact.split_possessives(tokens))
    tokens = normalize_tokens(correct_spelling(phrases.expand_siblings(tokens)))
    return reduce(replace_spans, (exact.match_certain_name, phrases.match_age_group), tokens)


def extract_entities(
    text: str, context: RequestContext, earlier: ToolCall | None = None
) -> list[Token]:
    """ "The day after" and "make it ten past" count from the `earlier` call, if there is one."""
    earlier_date, earlier_time = (earlier.date, earlier.time) if earlier else (None, None)
    now = context.local_now
    matchers: tuple[SpanMatcher, ...] = (
        match_amount,
        match_duration,
        partial(match_relative_time, now=now),
        partial(match_date, today=now.date(), earlier_date=earlier_date),
        match_time,
        partial(match_hourless_time, now=now, earlier_time=earlier_time),
    )
    return reduce(replace_spans, matchers, parse_numbers(extract_names(text, context)))

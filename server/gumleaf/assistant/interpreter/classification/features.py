"""Turns a clause into word, character, concept and word-class n-grams."""

from functools import lru_cache
from itertools import chain, combinations, groupby, pairwise

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.annotation.name_lists import is_inside_list
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Token, Tokens, get_text, get_token
from gumleaf.assistant.interpreter.vocabulary import get_words, is_word, skip_words

LEAD_LENGTH = 4
MAX_PAIRED_CONCEPTS = 8
SHAPE_CLASSES = ("be", "have", "own", "thing", "clothes")
CONTEXT_EVENT_COUNT = 3
SUBJECTS = ("child", "staff", "first_person", "child_pronoun", "whole_room")


def select_content_tokens(tokens: Tokens) -> list[Token]:
    """Drop fillers, asides, punctuation, excluded names and the separators of name lists."""
    result = []
    is_aside = False
    for index in range(skip_words(tokens, 0, "connective"), len(tokens)):
        token = tokens[index]
        is_aside = "aside" in token.concepts or (is_aside and token.continues_phrase)
        is_link = token.kind is Kind.PUNCTUATION or (
            token.text == "and" and is_inside_list(tokens, index)
        )
        if not (is_aside or is_link or token.is_excluded or is_word(token, "filler")):
            result.append(token)
    return result


def list_symbols(token: Token) -> list[str]:
    """Return the token's concepts and placeholder, each prefixed with a mood unless asserted."""
    prefix = "#" if token.mood is Mood.ASSERTED else f"#{token.mood}:"
    symbols = [prefix + concept for concept in sorted(token.concepts)]
    return symbols if token.kind is Kind.WORD else [*symbols, token.kind.placeholder]


@lru_cache(maxsize=4096)
def get_shape(symbol: str) -> str:
    """Reduce a plain word to its class, so that "the paint is wet" also teaches other nouns."""
    if not symbol[0].isalpha():
        return symbol
    other_shape = symbol if symbol in get_words("function_word") else "_"
    return next((f"${name}" for name in SHAPE_CLASSES if symbol in get_words(name)), other_shape)


def list_bigrams(words: list[str]) -> list[str]:
    distinct_words = [word for word, _ in groupby(["^", *words, "$"])]
    return [f"{left} {right}" for left, right in pairwise(distinct_words)]


def extract_content_features(content: Tokens) -> set[str]:
    words = [token.text for token in content]
    features, outline = set(words), []
    for token in content:
        if len(token.text) > 4 and token.kind is Kind.WORD:
            features |= {f"{token.text[:4]}-", f"-{token.text[-3:]}"}
        if token.mood is not Mood.ASSERTED:
            features.add(f"#{token.mood}")
        if token.concepts or token.kind is not Kind.WORD:
            features |= {f"#any:{concept}" for concept in token.concepts}
            outline += list_symbols(token)
        elif not token.continues_phrase:
            outline.append(token.text)
    # A word suggests different tools in a question and a statement, with a child and without.
    frame = "?" * (f"#{Mood.QUESTION}" in features) + "@" * (Kind.CHILD.placeholder in words)
    symbols = [each for each in dict.fromkeys(outline) if each[0] in "#{"]
    return features.union(
        symbols,
        (f"{frame}:{word}" for word in words),
        (f"lead:{each}" for each in chain(words[:LEAD_LENGTH], outline[:LEAD_LENGTH])),
        map("+".join, combinations(sorted(symbols[:MAX_PAIRED_CONCEPTS]), 2)),
        *map(list_bigrams, (words, outline, list(map(get_shape, outline)))),
    )


def list_events(tokens: Tokens) -> list[str]:
    neutral = get_concept_group("neutral")
    return [
        event
        for token in tokens
        for event in (["amount"] if token.kind is Kind.AMOUNT else sorted(token.concepts - neutral))
    ]


def list_subjects(tokens: Tokens) -> list[str]:
    return [
        subject
        for token in tokens
        for subject in SUBJECTS
        if subject == token.kind or subject in token.concepts
    ]


def describe_stretches(tokens: Tokens) -> set[str]:
    """Set the parts of a long clause apart, since one of them usually holds the request."""
    stretches = [each for each in map(select_content_tokens, split_stretches(tokens)) if each]
    features = set()
    for stretch in stretches:
        symbols = [symbol for token in stretch for symbol in list_symbols(token)]
        features.add(f"stretch:{symbols[:LEAD_LENGTH]}")
        features.update(f"stretch:{get_shape(stretch[0].text)} {symbol}" for symbol in symbols)
    for stretch in stretches[1:][-1:]:
        features.update(f"last:{symbol}" for token in stretch for symbol in list_symbols(token))
    return features


def extract_label_features(tokens: Tokens, preceding: Tokens, following: Tokens) -> set[str]:
    """Describe a clause, and the rest of the request before and after it."""
    subject, earlier_subject = list_subjects(tokens)[:1], list_subjects(preceding)[-1:]
    events, earlier_events = list_events(tokens), list_events(preceding)
    has_event = bool(events)
    moods = sorted({token.mood.value for token in tokens if list_events([token])})
    position = (bool(preceding), bool(following))
    frame = f"{subject} {has_event}"
    return extract_content_features(select_content_tokens(tokens)).union(
        {
            f"position:{position} {frame}",
            f"moods:{moods}",
            f"moods:{moods} {subject}",
            f"moods:{moods} {tokens[0].text} {tokens[-1].text == '?'}",
            f"subjects:{earlier_subject} {subject}",
            f"opener:{position} {tokens[0].text}",
            f"mood:{get_token(preceding, len(preceding) - 1).mood} {tokens[0].text} {subject}",
            f"next:{get_text(following, 0)}",
            f"end:{tokens[-1].text == '?'} {subject}",
            f"exclusion:{any(token.is_excluded for token in tokens)} {has_event}",
        },
        (f"after:{event} {has_event}" for event in earlier_events[-CONTEXT_EVENT_COUNT:]),
        (f"sequel:{event} {events}" for event in earlier_events if len(events) == 1),
        describe_stretches(tokens),
        (f"before:{event}" for event in list_events(following)[:CONTEXT_EVENT_COUNT]),
    )

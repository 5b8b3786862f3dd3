"""Turns a clause into weighted word, character, concept and word-class n-grams."""

from functools import lru_cache
from itertools import chain, combinations, groupby, pairwise

from gumleaf.assistant.interpreter.annotation.name_lists import is_inside_list
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Token, Tokens
from gumleaf.assistant.interpreter.vocabulary import get_words, is_word, skip_words

CHARACTER_WEIGHT = 0.5
MOOD_WEIGHT = 2.0
MAX_PAIRED_CONCEPTS = 8
SHAPE_CLASSES = ("be", "have", "own", "thing", "clothes")


def select_content_tokens(tokens: Tokens) -> list[Token]:
    """Drop fillers, asides, punctuation, exclusions and the separators of name lists."""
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


def extract_features(tokens: Tokens) -> dict[str, float]:
    content = select_content_tokens(tokens)
    words = [token.text for token in content]
    symbols, outline, features = [], [], {}
    for token in content:
        if len(token.text) > 4 and token.kind is Kind.WORD:
            features[f"{token.text[:4]}-"] = features[f"-{token.text[-3:]}"] = CHARACTER_WEIGHT
        if token.mood is not Mood.ASSERTED:
            features[f"#{token.mood}"] = MOOD_WEIGHT
        if token.concepts or token.kind is not Kind.WORD:
            token_symbols = list_symbols(token)
            symbols += [*token_symbols, *(f"#any:{concept}" for concept in sorted(token.concepts))]
            outline += token_symbols
        elif not token.continues_phrase:
            outline.append(token.text)
    # A word suggests different tools in a question and a statement, with a child and without.
    frame = "?" * (f"#{Mood.QUESTION}" in features) + "@" * (Kind.CHILD.placeholder in words)
    framed_words = (f"{frame}:{word}" for word in words)
    paired_symbols = [each for each in dict.fromkeys(outline) if each[0] in "#{"]
    pairs = map("+".join, combinations(sorted(paired_symbols[:MAX_PAIRED_CONCEPTS]), 2))
    bigrams = map(list_bigrams, (words, outline, list(map(get_shape, outline))))
    return features | dict.fromkeys(chain(words, framed_words, symbols, pairs, *bigrams), 1.0)

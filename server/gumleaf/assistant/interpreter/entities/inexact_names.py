"""Replaces misspelt and misheard names, and names that fit nobody."""

from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from gumleaf.assistant.interpreter.entities.name_evidence import SIMILAR_WEIGHTS, score_evidence
from gumleaf.assistant.interpreter.entities.name_fit import STRONG_FIT, load_given_names
from gumleaf.assistant.interpreter.entities.name_index import (
    Form,
    NameIndex,
    NameMatch,
    pronounce_span,
)
from gumleaf.assistant.interpreter.entities.names import build_name_token
from gumleaf.assistant.interpreter.entities.unknown_names import is_unknown_child
from gumleaf.assistant.interpreter.text.language_model import load_language_model
from gumleaf.assistant.interpreter.text.numbers import load_number_words
from gumleaf.assistant.interpreter.text.spelling import is_unknown_word
from gumleaf.assistant.interpreter.tokens import Kind, SpanMatch, Token, Tokens, get_token
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

MAX_MISHEARD_LENGTH = 3
MIN_OVERRIDING_LOG_ODDS = 3.0
"""For a misheard name to outweigh a given name inside it, such as the Ash in "ash are"."""
FULL_NAME_BONUS = 0.15
MIN_TYPO_SCORE = 0.72
MIN_OTHER_NAME_SCORE = 0.82
"""A listed given name probably belongs to somebody else, unless it sounds this much alike."""


class Candidate(NamedTuple):
    log_odds: float
    end: int
    match: NameMatch


def can_be_name(tokens: Tokens, start: int, end: int) -> bool:
    """Rule out words that read naturally as they are, before the costly search."""
    model = load_language_model()
    span = tokens[start:end]
    words = [token.text for token in span]
    if any(token.kind is not Kind.WORD for token in span) or has_word(span, "never_in_name"):
        return False
    if len(span) > 1:
        return not all(model.has_pair(*pair) for pair in pairwise(words))
    is_closed_class = is_word(span[0], "first_person") or words[0] in load_number_words()
    return (
        len(words[0]) > 1
        and not is_closed_class
        and model.score_fit(words[0], tokens, start, end) < STRONG_FIT
    )


@dataclass(frozen=True)
class InexactNameMatcher:
    name_index: NameIndex
    request_text: str

    def _find_similar(self, span: Tokens) -> NameMatch | None:
        """Match a misspelling ("charlote") or words that sound like a name ("lock lan")."""
        is_other_name = len(span) == 1 and span[0].text in load_given_names()
        is_misspelt = len(span) == 1 and is_unknown_word(span[0]) and not is_other_name
        spoken = pronounce_span(span, self.request_text)
        match = self.name_index.find_similar(spoken, by_sound_only=not is_misspelt)
        if match is None or (len(span) == 1 and match.score == 1):
            return None  # ExactNameMatcher has already judged the exact spelling.
        min_score = MIN_OTHER_NAME_SCORE if is_other_name else MIN_TYPO_SCORE
        return match if match.score >= min_score else None

    def _find_exact(self, token: Token) -> NameMatch | None:
        """Also find the Ella in "ellas"."""
        find_exact = self.name_index.find_exact
        return find_exact(token.text) or find_exact(token.text.removesuffix("s"))

    def _find_best(self, tokens: Tokens, index: int) -> Candidate | None:
        surname = self._find_exact(get_token(tokens, index + MAX_MISHEARD_LENGTH))
        max_length = MAX_MISHEARD_LENGTH + (surname is not None and surname.form is Form.PARTIAL)
        candidates = (
            Candidate(score_evidence(tokens, index, end, match, SIMILAR_WEIGHTS), end, match)
            for end in range(index + 1, min(index + max_length, len(tokens)) + 1)
            if can_be_name(tokens, index, end) and (match := self._find_similar(tokens[index:end]))
        )
        # Of the spans for one name, the most similar has none of the words after it.
        by_similarity = sorted(
            candidates,
            key=lambda each: each.match.score + FULL_NAME_BONUS * (each.match.form is Form.FULL),
        )
        closest = {each.match.ids: each for each in by_similarity if each.log_odds > 0}
        return max(closest.values(), default=None)

    def match_similar_name(self, tokens: Tokens, index: int) -> SpanMatch | None:
        best = self._find_best(tokens, index)
        if best is None:
            return None
        log_odds, end, match = best
        overlapping = (self._find_best(tokens, start) for start in range(index + 1, end))
        if any(other and other.log_odds > log_odds for other in overlapping):
            return None
        return end, build_name_token(tokens[index:end], match.kind, match.ids, self.request_text)

    def match_split_name(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """Match "row han" as Rohan before "han" can be taken for Hannah."""
        parts = [
            self._find_exact(token) for token in tokens[index : index + MAX_MISHEARD_LENGTH + 1]
        ]
        best = self._find_best(tokens, index) if any(parts) else None
        if best is None or best.end == index + 1 or best.match.form > Form.GIVEN:
            return None
        given_ids = [
            each.ids for each in parts[: best.end - index] if each and each.form is Form.GIVEN
        ]
        is_padded = best.match.form is Form.GIVEN and best.match.ids in given_ids  # "On Milly."
        is_clear = best.match.score >= MIN_OTHER_NAME_SCORE and (
            not given_ids or best.log_odds > MIN_OVERRIDING_LOG_ODDS
        )
        return self.match_similar_name(tokens, index) if is_clear and not is_padded else None

    def match_unknown_child(self, tokens: Tokens, index: int) -> SpanMatch | None:
        if not is_unknown_child(tokens, index, self.name_index):
            return None
        return index + 1, build_name_token([tokens[index]], Kind.CHILD, (), self.request_text)

"""Replaces misspelt and misheard names, and names that fit nobody."""

from dataclasses import dataclass
from itertools import pairwise

from gumleaf.assistant.interpreter.entities.name_fit import (
    FIT_PER_LETTER,
    GOOD_FIT,
    MIN_FIT,
    STRONG_FIT,
    is_likelier_typo,
    load_given_names,
    score_name_fit,
)
from gumleaf.assistant.interpreter.entities.name_index import (
    Form,
    NameIndex,
    NameMatch,
    pronounce_span,
)
from gumleaf.assistant.interpreter.entities.names import (
    build_name_token,
)
from gumleaf.assistant.interpreter.entities.unknown_names import is_unknown_child
from gumleaf.assistant.interpreter.text.language_model import (
    get_english_frequency,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.spelling import is_unknown_word
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    SpanMatch,
    Tokens,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import has_word

MAX_MISHEARD_LENGTH = 3
MIN_SITE_SCORE = 0.7
MIN_TYPO_SCORE = 0.72
MIN_MISHEARD_SCORE = 0.78
MIN_OTHER_NAME_SCORE = 0.82
MIN_DOMAIN_WORD_SCORE = 0.87
LONGER_SPAN_BONUS = 0.12
FIT_PER_SCORE = 10


@dataclass(frozen=True)
class InexactNameMatcher:
    name_index: NameIndex
    request_text: str

    def _find_misspelt(self, tokens: Tokens, index: int) -> NameMatch | None:
        """Match one word from outside the domain vocabulary: "charlote", "aver"."""
        word = tokens[index].text
        is_other_name = word in load_given_names()
        is_english = get_english_frequency(word) > 0
        match = self.name_index.find_similar(word, by_sound_only=is_other_name)
        if match is None or (match.form is Form.PARTIAL and has_kind(tokens, match.kind)):
            return None
        fit = score_name_fit(tokens, index, index + 1, match.kind)
        if is_other_name:
            return match if match.score >= MIN_OTHER_NAME_SCORE else None
        # A closer spelling makes up for a less usual position in the sentence.
        fit += FIT_PER_SCORE * (match.score - MIN_MISHEARD_SCORE)
        if is_english:
            return match if match.score >= MIN_MISHEARD_SCORE and fit >= GOOD_FIT else None
        fit += FIT_PER_LETTER * max(len(word) - 3, 0) * (match.score >= MIN_MISHEARD_SCORE)
        is_plausible = match.score >= MIN_TYPO_SCORE and fit >= MIN_FIT
        return match if is_plausible and not is_likelier_typo(tokens, index, fit) else None

    def _find_misheard(self, tokens: Tokens, start: int, end: int) -> NameMatch | None:
        """Match ordinary words that sound like a name: "lock lan", "know a"."""
        model = load_language_model()
        span = tokens[start:end]
        words = [token.text for token in span]
        if any(token.kind is not Kind.WORD for token in span) or "'s" in words:
            return None
        if has_word(span, "never_in_name"):
            return None
        if len(span) > 1 and all(model.has_pair(*pair) for pair in pairwise(words)):
            return None
        if len(span) == 1 and (
            len(words[0]) == 1 or model.score_fit(words[0], tokens, start, end) > MIN_FIT
        ):
            return None
        match = self.name_index.find_similar(
            pronounce_span(span, self.request_text), by_sound_only=True
        )
        if match is None or (len(span) == 1 and match.form is not Form.GIVEN):
            return None
        fit = score_name_fit(tokens, start, end, match.kind)
        if match.kind in (Kind.ROOM, Kind.CENTRE) and len(span) > 1 and fit >= STRONG_FIT:
            return match if match.score >= MIN_SITE_SCORE else None
        if any(map(is_unknown_word, span)):
            fit += FIT_PER_SCORE * (match.score - MIN_MISHEARD_SCORE)
            return match if match.score >= MIN_MISHEARD_SCORE and fit >= GOOD_FIT else None
        if (match.kind, match.form) == (Kind.CHILD, Form.PARTIAL):
            return None
        min_fit = STRONG_FIT if len(span) == 1 else GOOD_FIT
        return match if match.score >= MIN_DOMAIN_WORD_SCORE and fit >= min_fit else None

    def _find_best(self, tokens: Tokens, index: int) -> tuple[int, NameMatch] | None:
        matches = []
        for end in range(min(index + MAX_MISHEARD_LENGTH, len(tokens)), index, -1):
            if end == index + 1 and is_unknown_word(tokens[index]):
                match = self._find_misspelt(tokens, index)
            else:
                match = self._find_misheard(tokens, index, end)
            if match:
                matches.append((end, match))
        return max(matches, key=lambda entry: entry[1].score, default=None)

    def match_similar_name(self, tokens: Tokens, index: int) -> SpanMatch | None:
        end, match = self._find_best(tokens, index) or (index, None)
        if match is None:
            return None
        overlapping = self._find_best(tokens, index + 1) if end > index + 1 else None
        can_precede_name = load_language_model().has_pair(
            tokens[index].text, match.kind.placeholder
        )
        min_lead = 0.0 if can_precede_name else LONGER_SPAN_BONUS
        is_beaten = overlapping and overlapping[1].score > match.score + min_lead
        if is_beaten and match.form is not Form.FULL:
            return None
        return end, build_name_token(tokens[index:end], match.kind, match.ids, self.request_text)

    def match_split_name(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """Match "row han" as Rohan before "han" can be taken for Hannah."""
        if not any(self.name_index.find_exact(token.text) for token in tokens[index : index + 2]):
            return None
        end, match = self._find_best(tokens, index) or (index, None)
        is_clear = match and match.form <= Form.GIVEN and match.score >= MIN_OTHER_NAME_SCORE
        return self.match_similar_name(tokens, index) if is_clear and end > index + 1 else None

    def match_unknown_child(self, tokens: Tokens, index: int) -> SpanMatch | None:
        if not is_unknown_word(tokens[index]) or not is_unknown_child(tokens, index):
            return None
        return index + 1, build_name_token([tokens[index]], Kind.CHILD, (), self.request_text)

"""Replaces misspelt and misheard names, and names that fit nobody."""

import math
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

from gumleaf.assistant.interpreter.entities.name_index import (
    Form,
    NameIndex,
    NameMatch,
    pronounce_span,
)
from gumleaf.assistant.interpreter.entities.names import (
    COMMON_WORD_FREQUENCY,
    build_name_token,
    is_capitalised_mid_sentence,
)
from gumleaf.assistant.interpreter.text.language_model import (
    count_example_words,
    get_english_frequency,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.spelling import find_correction, is_unknown_word
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    SpanMatch,
    Tokens,
    get_text,
    get_token,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, load_lists

MAX_MISHEARD_LENGTH = 3
MIN_SITE_SCORE = 0.7
MIN_TYPO_SCORE = 0.72
MIN_MISHEARD_SCORE = 0.78
MIN_OTHER_NAME_SCORE = 0.82
MIN_DOMAIN_WORD_SCORE = 0.87
MIN_FIT = -1.0
GOOD_FIT = 0.5
SLOT_BONUS = 2.0
STRONG_FIT = 1.8


@cache
def load_given_names() -> frozenset[str]:
    return frozenset({*load_lists("given_names.yaml")["names"], *load_lists("nicknames.yaml")})


def score_name_fit(tokens: Tokens, start: int, end: int, kind: Kind = Kind.CHILD) -> float:
    """Score a name over tokens[start:end], together with the surname in "know a williams"."""
    if get_token(tokens, end).kind is Kind.CHILD and end - start > 1:
        end += 1
    previous_index = start - 1 - (get_text(tokens, start - 1) in ("in", "out"))
    is_slot = kind is Kind.CHILD and (
        is_word(get_token(tokens, previous_index), "before_child")
        or get_text(tokens, end) == "family"
    )
    return (
        load_language_model().score_fit(kind.placeholder, tokens, start, end) + SLOT_BONUS * is_slot
    )


def is_likelier_typo(tokens: Tokens, index: int, name_fit: float) -> bool:
    correction = find_correction(tokens, index)
    if correction is None:
        return False
    # A long word is seldom one edit from a vocabulary word by chance.
    length_bonus = 0.7 * (min(max(len(tokens[index].text), 5), 9) - 2 - 3 * correction.edit_count)
    frequency_bonus = 0.6 * math.log(count_example_words()[correction.words[0]] + 1) - 0.7
    return (
        correction.fit + length_bonus + min(frequency_bonus, 0.5 * (len(tokens[index].text) - 2))
        > name_fit
    )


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
        if match is None:
            return None
        fit = score_name_fit(tokens, index, index + 1, match.kind)
        if is_other_name:
            return match if match.score >= MIN_OTHER_NAME_SCORE else None
        # A closer spelling makes up for a less usual position in the sentence.
        fit += 10 * (match.score - MIN_MISHEARD_SCORE)
        if is_english:
            return match if match.score >= MIN_MISHEARD_SCORE and fit >= GOOD_FIT else None
        fit += 0.7 * max(len(word) - 3, 0) * (match.score >= MIN_MISHEARD_SCORE)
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
            fit += 10 * (match.score - MIN_MISHEARD_SCORE)
            return match if match.score >= MIN_MISHEARD_SCORE and fit >= GOOD_FIT else None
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
        is_beaten = overlapping and overlapping[1].score > match.score + 0.12 * (
            not can_precede_name
        )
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


def is_unknown_child(tokens: Tokens, index: int) -> bool:
    """Tell whether a word that fits nobody stands where a child's name would."""
    token = tokens[index]
    if is_word(get_token(tokens, index - 1), "never_before_child"):
        return False
    # In "Karen picked up Rose" the unknown name is an adult's.
    if is_word(get_token(tokens, index + 1), "handover_verb") and has_word(
        tokens[index + 2 : index + 4], "handover_object"
    ):
        return False
    fit = score_name_fit(tokens, index, index + 1)
    frequency = get_english_frequency(token.text)
    if not token.is_capitalised and is_likelier_typo(tokens, index, fit + GOOD_FIT):
        return False
    if {token.text, token.text.removesuffix("s")} & load_given_names():
        return frequency < COMMON_WORD_FREQUENCY or token.is_capitalised or fit >= GOOD_FIT
    if is_likelier_typo(tokens, index, GOOD_FIT if token.is_capitalised else 3 * MIN_FIT):
        return False
    if is_capitalised_mid_sentence(tokens, index):
        return fit >= GOOD_FIT
    is_alone = all(get_token(tokens, index + step).kind is Kind.PUNCTUATION for step in (-1, 1))
    if is_alone or (has_kind(tokens, Kind.CHILD) and (frequency or fit < STRONG_FIT)):
        return False
    if frequency == 0:
        return fit >= GOOD_FIT
    return token.is_capitalised and frequency < COMMON_WORD_FREQUENCY and fit >= STRONG_FIT

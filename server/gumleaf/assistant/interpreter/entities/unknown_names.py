"""Recognises a name that fits nobody, so that the reply can say "No child found"."""

from gumleaf.assistant.interpreter.entities.name_evidence import is_capitalised_mid_sentence
from gumleaf.assistant.interpreter.entities.name_fit import (
    GOOD_FIT,
    MIN_FIT,
    STRONG_FIT,
    load_given_names,
    score_name_fit,
)
from gumleaf.assistant.interpreter.entities.name_index import Form, NameIndex, split_name
from gumleaf.assistant.interpreter.entities.names import COMMON_WORD_FREQUENCY
from gumleaf.assistant.interpreter.text.language_model import get_english_frequency
from gumleaf.assistant.interpreter.text.spelling import find_correction, is_unknown_word
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    get_token,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

RARE_WORD_FREQUENCY = 100


def is_unknown_child(tokens: Tokens, index: int, name_index: NameIndex) -> bool:
    """Tell whether a word that fits nobody stands where a child's name would."""
    token = tokens[index]
    if not is_unknown_word(token) or is_word(get_token(tokens, index - 1), "never_before_child"):
        return False
    # In "Karen picked up Rose" the unknown name is an adult's.
    if is_word(get_token(tokens, index + 1), "handover_verb") and has_word(
        tokens[index + 2 : index + 4], "handover_object"
    ):
        return False
    fit = score_name_fit(tokens, index, index + 1)
    frequency = get_english_frequency(token.text)
    correction = find_correction(tokens, index)
    if correction and correction.fit > fit and not token.is_capitalised:
        return False
    if {token.text, token.text.removesuffix("s")} & load_given_names():
        return frequency < COMMON_WORD_FREQUENCY or token.is_capitalised or fit >= GOOD_FIT
    if correction and (correction.fit > MIN_FIT or not token.is_capitalised):
        return False
    following = get_token(tokens, index + 1)
    if token.is_capitalised and following.kind is Kind.CHILD and following.reference:
        # "Thaddeus Green" is not Matilda Green, but "Relabel Omar" is about Omar.
        match = name_index.find_exact("".join(split_name(following.reference.spoken_name)))
        return frequency < RARE_WORD_FREQUENCY and match is not None and match.form is Form.PARTIAL
    if is_capitalised_mid_sentence(tokens, index):
        return fit >= GOOD_FIT
    is_alone = all(get_token(tokens, index + step).kind is Kind.PUNCTUATION for step in (-1, 1))
    if is_alone or (has_kind(tokens, Kind.CHILD) and (frequency or fit < STRONG_FIT)):
        return False
    if frequency == 0:
        return fit >= GOOD_FIT
    return token.is_capitalised and frequency < COMMON_WORD_FREQUENCY and fit >= STRONG_FIT

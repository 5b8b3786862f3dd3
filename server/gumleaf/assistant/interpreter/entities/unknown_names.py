"""Recognises a name that fits nobody, so that the reply can say "No child found"."""

from gumleaf.assistant.interpreter.entities.name_fit import (
    GOOD_FIT,
    MIN_FIT,
    STRONG_FIT,
    is_likelier_typo,
    load_given_names,
    score_name_fit,
)
from gumleaf.assistant.interpreter.entities.names import (
    COMMON_WORD_FREQUENCY,
    is_capitalised_mid_sentence,
)
from gumleaf.assistant.interpreter.text.language_model import (
    get_english_frequency,
)
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    get_token,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

RARE_WORD_FREQUENCY = 100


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
    if token.is_capitalised and get_token(tokens, index + 1).kind is Kind.CHILD:
        return frequency < RARE_WORD_FREQUENCY  # "Thaddeus Green" is not Matilda Green.
    if is_capitalised_mid_sentence(tokens, index):
        return fit >= GOOD_FIT
    is_alone = all(get_token(tokens, index + step).kind is Kind.PUNCTUATION for step in (-1, 1))
    if is_alone or (has_kind(tokens, Kind.CHILD) and (frequency or fit < STRONG_FIT)):
        return False
    if frequency == 0:
        return fit >= GOOD_FIT
    if token.text.endswith(("ing", "ed")):
        return False
    return token.is_capitalised and frequency < COMMON_WORD_FREQUENCY and fit >= STRONG_FIT

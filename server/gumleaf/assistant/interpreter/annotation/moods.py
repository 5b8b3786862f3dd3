"""Marks the scope of negations, intentions and questions. Only asserted events are recorded."""

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.annotation.name_lists import is_inside_list
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Token,
    Tokens,
    cut_tokens,
    get_text,
    get_token,
    has_concept,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words


def is_inside_period(tokens: Tokens, index: int) -> bool:
    """Tell whether `index` links the times of "12 - 2" or "between 12 and 2"."""
    is_link = tokens[index].text == "-" or get_text(tokens, index - 2) == "between"
    return is_link and all(get_token(tokens, index + step).kind is Kind.TIME for step in (-1, 1))


def is_separator(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    return (
        (token.kind is Kind.PUNCTUATION or is_word(token, "conjunction"))
        and not token.continues_phrase
        and not is_inside_list(tokens, index)
        and not is_inside_period(tokens, index)
    )


def split_stretches(tokens: Tokens) -> list[Tokens]:
    """Cut `tokens` before each separator."""
    return cut_tokens(tokens, (i for i in range(len(tokens)) if is_separator(tokens, i)))


def starts_question(tokens: Tokens, index: int) -> bool:
    """Tell "did Ava sleep" (a question) from "did Ava's nappy" and "can you sign her in"."""
    token, subject = get_token(tokens, index), get_token(tokens, index + 1)
    if not token.concepts.isdisjoint(("polite", "exclamation")):
        return False
    if is_word(token, "question_word") or is_word(token, "question_determiner"):
        return True
    if not is_word(token, "auxiliary") or not is_word(subject, "question_subject"):
        return False
    if token.text not in ("did", "do", "have", "had"):
        return True
    if subject.kind is Kind.CHILD:
        after_names = skip_words(tokens, index + 1, "child_list")
        is_possessive = get_text(tokens, after_names) == "'s"
        is_relative = is_word(get_token(tokens, after_names + 1), "relative")
        return token.text in ("did", "have") and (is_relative or not is_possessive)
    return not is_word(subject, "possible_object")


def follows_negative_phrase(tokens: Tokens, index: int) -> bool:
    """The "not" inside "didn't mean" still negates "to sign Ava out"."""
    if tokens[index].continues_phrase or not get_token(tokens, index - 1).continues_phrase:
        return False
    start = index - 1
    while get_token(tokens, start).continues_phrase:
        start -= 1
    phrase = tokens[max(start, 0) : index]
    is_negative = any(token.text == "not" for token in phrase)
    return is_negative and not has_concept(phrase, *get_concept_group("absorbs_negation"))


def starts_negation(tokens: Tokens, index: int) -> bool:
    if "repair" in tokens[index].concepts:
        return False
    if "negator" not in tokens[index].concepts:
        return follows_negative_phrase(tokens, index)
    if tokens[index].text != "no" or get_token(tokens, index + 1).continues_phrase:
        return not get_token(tokens, index + 1).is_excluded
    noun = get_token(tokens, skip_words(tokens, index + 1, "intensifier"))
    return not noun.concepts.isdisjoint(get_concept_group("negated_by_no"))


def choose_opening_mood(stretch: Tokens, previous_mood: Mood, terminator: str) -> Mood:
    first_index = skip_words(stretch, 0, "opener")
    first = get_token(stretch, first_index)
    if starts_question(stretch, first_index) and not has_concept(stretch[:first_index], "echo"):
        return Mood.QUESTION
    if has_concept(stretch, "question_tag") or (
        terminator == "?"
        and not has_concept(stretch, "polite", "hedge")
        and not is_word(first, "command")
    ):
        return Mood.QUESTION
    if stretch[-1].text == "yet" and not any(
        token.text in ("not", "no", "nobody") for token in stretch
    ):
        return Mood.QUESTION
    # "Soon" or "yet" in the body of a message says nothing about the instruction to send it.
    is_draft = has_concept(stretch[: first_index + 6], "message", "tell", "ticket", "incident")
    if has_concept(stretch, "deferred") and not (is_draft or has_word(stretch, "past_verb")):
        return Mood.FUTURE
    if has_concept(stretch, "not_yet", "elsewhere") and not is_draft:
        return Mood.NEGATED
    is_continuation = stretch[0].text in ("and", "or", "then") and not (
        is_word(first, "subject") or has_concept(stretch, "polite")
    )
    if is_continuation and (previous_mood is not Mood.NEGATED or stretch[0].text == "or"):
        is_command = previous_mood is Mood.QUESTION and is_word(first, "command")
        return Mood.ASSERTED if is_command else previous_mood
    return Mood.ASSERTED


def update_mood(stretch: Tokens, index: int, mood: Mood) -> Mood:
    token = stretch[index]
    if mood is Mood.QUESTION or "indirect_question" in token.concepts:
        return Mood.QUESTION
    if starts_negation(stretch, index):
        return Mood.NEGATED
    if "future" in token.concepts:
        return Mood.FUTURE
    if mood is Mood.NEGATED and is_word(token, "negation_end"):
        return mood if has_concept(stretch[index:], "elsewhere") else Mood.ASSERTED
    return mood


def mark_moods(tokens: Tokens) -> list[Token]:
    result: list[Token] = []
    mood = Mood.ASSERTED
    for stretch in split_stretches(tokens):
        mood = choose_opening_mood(stretch, mood, get_text(tokens, len(result) + len(stretch)))
        for index, token in enumerate(stretch):
            mood = update_mood(stretch, index, mood)
            result.append(token if token.mood is mood else token._replace(mood=mood))
    return result

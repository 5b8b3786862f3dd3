"""Replaces the names that are spelt as in the name index."""

from dataclasses import dataclass
from itertools import takewhile

from gumleaf.assistant.interpreter.calls import Reference
from gumleaf.assistant.interpreter.entities.name_evidence import EXACT_WEIGHTS, score_evidence
from gumleaf.assistant.interpreter.entities.name_fit import score_name_fit
from gumleaf.assistant.interpreter.entities.name_index import (
    Form,
    NameIndex,
    NameMatch,
    list_key_parts,
)
from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.text.language_model import (
    get_english_frequency,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.spelling import find_correction
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    SpanMatch,
    Token,
    Tokens,
    get_text,
    get_token,
    merge_tokens,
    quote_tokens,
)
from gumleaf.assistant.interpreter.vocabulary import is_word

MAX_NAME_LENGTH = 5
NAME_PART_KINDS = (Kind.WORD, Kind.NUMBER)
MAX_ANSWER_LENGTH = 5
COMMON_WORD_FREQUENCY = 5000
RARE_WORD_FREQUENCY = 300


def build_name_token(span: Tokens, kind: Kind, ids: tuple[str, ...], request_text: str) -> Token:
    reference = Reference(quote_tokens(span, request_text), ids)
    return merge_tokens(span, kind)._replace(reference=reference)


def is_in_noun_position(tokens: Tokens, index: int) -> bool:
    """Recognise "this summer", "Ava's poppy", "it is sunny" and "2 oz"."""
    preceding = [get_text(tokens, index - 2), get_text(tokens, index - 1)]
    return (
        is_word(get_token(tokens, index - 1), "determiner")
        or preceding == ["it", "is"]
        or (preceding[1].isdigit() and is_word(tokens[index], "unit"))
        or (preceding[1] == "'s" and is_word(tokens[index], "relative"))
    )


def is_month_of_date(tokens: Tokens, index: int) -> bool:
    """Recognise "5 April" and "the 3rd of June", but not "at 5 April left"."""
    day_index = index - 1 - (get_text(tokens, index - 1) == "of")
    day = get_token(tokens, day_index)
    is_day_number = day.text.isdigit() and get_text(tokens, day_index - 1) in ("on", "for")
    is_day = is_day_number or is_word(day, "ordinal_suffix")
    has_verb = is_word(get_token(tokens, index + 1), "predicate_start") and is_day_number
    return (
        is_day
        and not has_verb
        and load_matcher("calendar.yaml").match_longest(tokens, index) is not None
    )


def is_used_as_name(tokens: Tokens, index: int, match: NameMatch) -> bool:
    """Tell the child in "will had 140 ml" from the verb in "will you sign May out"."""
    word = tokens[index].text
    is_domain_word = word in load_language_model().vocabulary
    is_short_form = match.kind is Kind.CHILD and match.form in (Form.NICKNAME, Form.SHORTENED)
    if is_month_of_date(tokens, index) or (is_short_form and is_in_noun_position(tokens, index)):
        return False
    if not is_domain_word and get_english_frequency(word) < RARE_WORD_FREQUENCY:
        correction = find_correction(tokens, index) if match.form is not Form.GIVEN else None
        name_fit = score_name_fit(tokens, index, index + 1, match.kind)
        return correction is None or correction.fit < max(name_fit, 0) + 2
    if match.form is Form.SHORTENED and is_domain_word:
        return False
    content_words = [token for token in tokens if not is_word(token, "function_word")]
    if len(tokens) <= MAX_ANSWER_LENGTH and content_words == [tokens[index]]:
        return True
    return score_evidence(tokens, index, index + 1, match, EXACT_WEIGHTS) > 0


def ends_with_initial(tokens: Tokens, end: int) -> bool:
    """Tell the initial in "Mia A is asleep" from the article in "gave Mia a bottle"."""
    letter, following = tokens[end - 1], get_token(tokens, end)
    if len(letter.text) > 1:
        return False
    is_word_too = letter.text in ("a", "i") and following.kind is not Kind.PUNCTUATION
    return not is_word_too or not load_language_model().has_pair(letter.text, following.text)


@dataclass(frozen=True)
class ExactNameMatcher:
    name_index: NameIndex
    request_text: str

    def _find_longest(self, tokens: Tokens, index: int) -> tuple[int, NameMatch] | None:
        if not self.name_index.has_prefix(tokens[index].text.replace("'", "")):
            return None
        span = list(
            takewhile(
                lambda token: token.kind in NAME_PART_KINDS, tokens[index : index + MAX_NAME_LENGTH]
            )
        )
        parts = list_key_parts(span)
        for end in range(index + len(parts), index, -1):
            match = self.name_index.find_exact("".join(parts[: end - index]))
            if match and self._is_valid_span(tokens, index, end, match):
                return end, match
        return None

    def _is_valid_span(self, tokens: Tokens, index: int, end: int, match: NameMatch) -> bool:
        if "'s" in (tokens[index].text, tokens[end - 1].text):
            return match.kind is Kind.ROOM and match.form <= Form.GIVEN
        if match.form is Form.INITIALLED:
            is_capital = (
                self.request_text[tokens[end - 1].start] == "A" and not self.request_text.isupper()
            )
            return end - index > 1 and (is_capital or ends_with_initial(tokens, end))
        if end - index == 1 or match.form is Form.FULL:
            return True
        is_phrase = load_language_model().has_pair(tokens[index].text, tokens[index + 1].text)
        return match.form is not Form.SHORTENED and not is_phrase

    def _is_command(self, tokens: Tokens, index: int) -> bool:
        """Recognise the verb in "Mark Drew as arrived", where Mark is a child too."""
        following = get_token(tokens, index + 1)
        match = self.name_index.find_exact(following.text)
        precedes_name = following.kind is Kind.CHILD or bool(match and match.form is Form.GIVEN)
        starts_clause = is_word(get_token(tokens, index - 1), "opener")
        return is_word(tokens[index], "command") and starts_clause and precedes_name

    def match_certain_name(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """Match a name that cannot be an ordinary word, before any word is rewritten."""
        end, match = self._find_longest(tokens, index) or (index, None)
        if match is None or match.form > Form.INITIALLED:
            return None
        word = tokens[index].text
        replacement = load_matcher("replacements.yaml").match_longest(tokens, index)
        if end - index == 1 and (
            word in load_language_model().vocabulary
            or get_english_frequency(word) >= COMMON_WORD_FREQUENCY
            or (replacement and replacement.end > end)
        ):
            return None
        return end, build_name_token(tokens[index:end], match.kind, match.ids, self.request_text)

    def match_name(
        self, tokens: Tokens, index: int, weakest_form: Form = Form.SHORTENED
    ) -> SpanMatch | None:
        end, match = self._find_longest(tokens, index) or (index, None)
        if match is None or match.form > weakest_form:
            return None
        is_single_word = end - index == 1 and match.form is not Form.FULL
        # The "will" that "won't" expands to is never a child.
        is_expansion = sum(token.start == tokens[index].start for token in tokens) > 1
        if is_single_word and (
            is_expansion
            or self._is_command(tokens, index)
            or not is_used_as_name(tokens, index, match)
        ):
            return None
        return end, build_name_token(tokens[index:end], match.kind, match.ids, self.request_text)

    def split_possessives(self, tokens: Tokens) -> list[Token]:
        """Restore the apostrophe in "avas mum"."""
        result = []
        for token in tokens:
            if self._is_bare_possessive(token):
                result.append(token._replace(text=token.text[:-1], end=token.end - 1))
                result.append(Token("'s", token.end - 1, token.end))
            else:
                result.append(token)
        return result

    def _is_bare_possessive(self, token: Token) -> bool:
        if not token.text.endswith("s") or token.text in load_language_model().vocabulary:
            return False
        whole = self.name_index.find_exact(token.text)
        stem = self.name_index.find_exact(token.text[:-1])
        return (
            stem is not None
            and stem.form in (Form.GIVEN, Form.NICKNAME, Form.PARTIAL)
            and (whole is None or whole.form in (Form.INITIALLED, Form.SHORTENED))
        )

"""Joins the words around a name that narrow it down, and reads rooms named by age group."""

from dataclasses import dataclass

from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_index import split_name
from gumleaf.assistant.interpreter.entities.names import build_name_token
from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.text.language_model import load_language_model
from gumleaf.assistant.interpreter.text.phonetics import score_sound, score_spelling
from gumleaf.assistant.interpreter.text.spelling import is_unknown_word
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    SpanMatch,
    Token,
    Tokens,
    get_text,
    get_token,
    quote_tokens,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

MIN_SURNAME_SCORE = 0.68


def get_ids(token: Token) -> tuple[str, ...]:
    return token.reference.candidate_ids if token.reference else ()


@dataclass(frozen=True)
class NamePhraseMatcher:
    context: RequestContext
    request_text: str

    def _build_child(self, span: Tokens, ids: tuple[str, ...]) -> Token:
        return build_name_token(span, Kind.CHILD, ids, self.request_text)

    def _score_surnames(self, child_ids: tuple[str, ...], span: Tokens) -> list[tuple[float, str]]:
        spoken = "".join(split_name(quote_tokens(span, self.request_text)))
        scores = []
        for child in self.context.children:
            if child.id in child_ids:
                surname = "".join(split_name(child.last_name))
                score = max(score_sound(spoken, surname), score_spelling(spoken, surname))
                is_prefix = spoken not in ("", "a", "i", "s") and surname.startswith(spoken)
                scores.append((max(score, MIN_SURNAME_SCORE * is_prefix), child.id))
        return scores

    def match_surname(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """Join a child and a surname when either is inexact: "mia rossy", "lock lan mcdonald"."""
        child, following = tokens[index], get_token(tokens, index + 1)
        if child.kind is not Kind.CHILD or following.kind in (Kind.PUNCTUATION, Kind.NUMBER):
            return None
        is_usual_word = following.kind is Kind.WORD and load_language_model().has_pair(
            child.text, following.text
        )
        scores = [
            (score, -end, child_id)
            for end in range(index + 2 + is_usual_word, min(index + 4, len(tokens)) + 1)
            if not (following.text == "and" and get_ids(tokens[end - 1]))
            for score, child_id in self._score_surnames(get_ids(child), tokens[index + 1 : end])
        ]
        score, negated_end, child_id = max(scores, default=(0.0, 0, ""))
        if score >= MIN_SURNAME_SCORE + 0.15 * (is_usual_word or bool(get_ids(following))):
            return -negated_end, self._build_child(tokens[index:-negated_end], (child_id,))
        return self._match_other_surname(tokens, index)

    def match_inverted_name(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """Join a surname and the given name after it, as on a roll: "Rossi, Isabella"."""
        end = index + 2 + (get_text(tokens, index + 1) == ",")
        surname, given_name = tokens[index], get_token(tokens, end - 1)
        shared_ids = tuple(each for each in get_ids(surname) if each in get_ids(given_name))
        if len(shared_ids) == 1 and (1, *shared_ids) in self._score_surnames(shared_ids, [surname]):
            return end, self._build_child(tokens[index:end], shared_ids)
        return None

    def _match_other_surname(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """ "Ava Kowalski" is not Ava Thompson."""
        following = tokens[index + 1]
        is_unmatched = is_unknown_word(following) or (
            following.kind is Kind.CHILD and not (get_ids(following) and get_ids(tokens[index]))
        )
        if is_unmatched and quote_tokens([following], self.request_text).istitle():
            return index + 2, self._build_child(tokens[index : index + 2], ())
        return None

    def match_child_in_room(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """Narrow an ambiguous name by its room: "Mia from Koalas", "Koalas Mia"."""
        first = tokens[index]
        if first.kind is Kind.CHILD:
            last_index = skip_words(tokens, index + 1, "room_qualifier")
            child, room = first, get_token(tokens, last_index)
        else:
            last_index = index + 1
            child, room = get_token(tokens, last_index), first
        if child.kind is not Kind.CHILD or room.kind is not Kind.ROOM:
            return None
        ids = tuple(
            entry.id
            for entry in self.context.children
            if entry.id in get_ids(child) and entry.room_id in get_ids(room)
        )
        if not 0 < len(ids) < len(get_ids(child)):
            return None
        return last_index + 1, self._build_child(tokens[index : last_index + 1], ids)

    def match_infant(self, tokens: Tokens, index: int) -> SpanMatch | None:
        """Narrow an ambiguous name by age: "baby Mia", "the Thompson baby"."""
        ids = get_ids(tokens[index])
        neighbours = (get_token(tokens, index - 1), get_token(tokens, index + 1))
        if (
            len(ids) < 2
            or tokens[index].kind is not Kind.CHILD
            or not has_word(neighbours, "infant")
        ):
            return None
        room_ids = {room.id for room in self.context.rooms if room.age_band == "under2"}
        infant_ids = tuple(
            child.id
            for child in self.context.children
            if child.id in ids and child.room_id in room_ids
        )
        return (index + 1, self._build_child([tokens[index]], infant_ids)) if infant_ids else None

    def match_age_group(self, tokens: Tokens, index: int) -> SpanMatch | None:
        match = load_matcher("age_groups.yaml").match_longest(tokens, index)
        # In "any bubs due a bottle?" the word means children, not their room.
        is_quantified = (
            get_text(tokens, index - 1) == "any" and get_text(tokens, index + 1) != "room"
        )
        if match is None or is_quantified:
            return None
        # A child who "came to before school care" has arrived, and has not changed room.
        is_arrival = has_word(tokens[max(index - 3, 0) : index], "arrival_verb")
        if is_arrival and tokens[match.end - 1].text == "care":
            return None
        ids = tuple(room.id for room in self.context.rooms if room.age_band == match.name)
        if self.context.user_room_id is not None and self.context.user_room_id in ids:
            ids = (self.context.user_room_id,)
        span = tokens[index : match.end]
        return (
            (match.end, build_name_token(span, Kind.ROOM, ids, self.request_text)) if ids else None
        )

    def expand_siblings(self, tokens: Tokens) -> list[Token]:
        """Turn "the Thompson twins" and "both Mias" into one token for each child."""
        result: list[Token] = []
        for index, token in enumerate(tokens):
            quantifier_index = skip_words(tokens, index - 1, "article", step=-1)
            is_both = get_text(tokens, quantifier_index) in ("both", "two")
            is_one_of = [get_text(tokens, quantifier_index + step) for step in (-1, 0)] == [
                "one",
                "of",
            ]
            is_plural = is_word(get_token(tokens, index + 1), "sibling_group") or (
                is_both and get_text(tokens, index + 1) == "'s"
            )
            if token.kind is Kind.CHILD and is_plural and get_ids(token) and not is_one_of:
                result.extend(self._build_child([token], (each,)) for each in get_ids(token))
            else:
                result.append(token)
        return result

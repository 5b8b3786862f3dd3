"""Sets aside the entities whose role cannot matter, so that doubt about it withholds nothing."""

from gumleaf.assistant.interpreter.arguments.bottles import is_bottle_size, is_offered
from gumleaf.assistant.interpreter.classification.labels import FOLLOW_UP
from gumleaf.assistant.interpreter.clauses.tool_relations import find_period_tools
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    get_token,
    has_concept,
    has_kind,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import is_word

COUNTS = range(1, 100)


def is_pronoun_one(tokens: Tokens, index: int) -> bool:
    """Tell "the Murphy one" from the time in "about one"."""
    token, previous = tokens[index], get_token(tokens, index - 1)
    is_spelt_out = token.number == 1 and token.end - token.start > 1
    return is_spelt_out and not is_word(previous, "time_approximation")


def is_incidental_number(tokens: Tokens, index: int) -> bool:
    """Recognise the numbers of "a wet one", "3 bites" and "forty winks", which state no value."""
    token, following = tokens[index], get_token(tokens, index + 1)
    if token.kind is not Kind.NUMBER:
        return False
    is_in_phrase = token.continues_phrase or (following.continues_phrase and bool(token.concepts))
    has_noun = is_word(following, "counted_noun") or is_word(following, "ordinal_suffix")
    return is_in_phrase or (has_noun and token.number in COUNTS) or is_pronoun_one(tokens, index)


def may_target_room(tokens: Tokens) -> bool:
    has_exception = has_concept(tokens, "except") or any(token.is_excluded for token in tokens)
    return has_exception or has_concept(tokens, "whole_room") or not has_kind(tokens, Kind.CHILD)


def is_not_drunk(tokens: Tokens, index: int) -> bool:
    is_refused = has_concept(tokens, "portion_none") and is_bottle_size(tokens, index)
    return is_refused or is_offered(tokens, index)


def affects_call(tokens: Tokens, index: int, label: str) -> bool:
    """Tell whether the role of tokens[index] could change what is proposed."""
    if label == FOLLOW_UP:
        return True
    token = tokens[index]
    match token.kind:
        case Kind.DATE:
            return not token.is_today or len(select_kind(tokens, Kind.DATE)) > 1
        case Kind.STAFF:
            return label in STAFF_TOOLS
        case Kind.ROOM:
            return label == Tool.MOVE_CHILD or may_target_room(tokens)
        case Kind.DURATION:
            return find_period_tools(Tool(label)) is not None or has_concept(tokens, "ongoing")
        case Kind.AMOUNT | Kind.NUMBER if label == Tool.RECORD_BOTTLE and is_not_drunk(
            tokens, index
        ):
            return has_concept(tokens, "leftover")
        case Kind.NUMBER:
            return token.clock is not None or label in (Tool.RECORD_BOTTLE, Tool.UPDATE_RECORD)
    return True


def get_entity_key(token: Token) -> object:
    """Return a key that two mentions of one name or value share."""
    if token.reference:
        return token.reference.candidate_ids or token.reference.spoken_name
    return token.kind, token.clock, token.number, token.date

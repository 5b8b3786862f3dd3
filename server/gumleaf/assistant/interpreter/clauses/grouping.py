"""Joins fragments into clauses, one for each request."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import (
    count_unexplained_words,
    get_concept_group,
)
from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.background import demote_background
from gumleaf.assistant.interpreter.clauses.boundaries import starts_new_clause
from gumleaf.assistant.interpreter.clauses.clause import (
    FOLLOW_UP,
    UNSUPPORTED,
    Clause,
    build_clause,
    label_tokens,
)
from gumleaf.assistant.interpreter.clauses.ellipsis import is_elliptical
from gumleaf.assistant.interpreter.clauses.fragments import split_fragments
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    PERIOD_END_TOOLS,
    describe_same_event,
    find_counterpart,
)
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Token, Tokens, get_token, has_concept
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    DRAFT_TOOLS,
    FREE_TEXT_TOOLS,
    READ_TOOLS,
    RECORD_EDIT_TOOLS,
    STAFF_TOOLS,
    WRITE_TOOLS,
    Tool,
)
from gumleaf.assistant.interpreter.vocabulary import is_word

OUTVOTING_MARGIN = 0.4
MIN_WRITE_SCORE = -0.1
DOMINANT_TOOLS = FREE_TEXT_TOOLS | {*RECORD_EDIT_TOOLS, Tool.CHECK_BREAK_COVERAGE}
"""Tools whose requests mention other events without asking for them."""


def inherit_tool(clause: Clause, earlier: Sequence[Clause]) -> Clause:
    """Give an elliptical clause the last tool, as in "sign me in at 7 and Emre at 7:10"."""
    for previous in reversed(earlier):
        if previous.tool is None:
            continue
        tool = previous.tool
        is_user = clause.first_word.text in ("me", "myself")
        if clause.children or is_user:
            tool = find_counterpart(tool, is_for_child=not is_user)
        if has_concept(clause.tokens, "finish") and clause.tool is None:
            tool = PERIOD_END_TOOLS.get(tool, tool)
        if is_elliptical(clause, tool) or (is_user and tool in STAFF_TOOLS):
            return replace(
                clause, label=tool, score=previous.score, is_elliptical=tool is previous.tool
            )
        break
    return clause


def is_second_message(current: Clause, fragment: Clause) -> bool:
    """Recognise the end of "message Ava's mum about hats and Leo's dad about nappies"."""
    return (
        current.tool is Tool.CREATE_MESSAGE_DRAFT
        and "next_recipient" in fragment.tokens[0].concepts
        and not is_word(current.tokens[-1], "recipient")
    )


def continues_mood(current: Clause, fragment: Clause) -> bool:
    """In "I'll change Leo and put him down", the second half is an intention too."""
    if current.tool in FREE_TEXT_TOOLS:
        return False
    if fragment.tool not in WRITE_TOOLS or fragment.tokens[0].mood is not Mood.ASSERTED:
        return False
    joined = mark_moods([*current.tokens, *fragment.tokens])
    return all(token.mood is not Mood.ASSERTED for token in joined[len(current.tokens) :])


def choose_label_source(current: Clause, fragment: Clause, joined: Clause) -> Clause:
    """Return the clause whose label the joined one takes, so that a remark cannot outvote it."""
    if current.tool in FREE_TEXT_TOOLS and current.is_confident_tool:
        current = replace(
            current,
            score=max(c.score for c in (current, fragment, joined) if c.tool is current.tool),
        )
        is_question = joined.tool is Tool.SEARCH_HELP and not current.children
        return joined if is_question and fragment.tool is Tool.SEARCH_HELP else current
    if fragment.act is DialogueAct.CANCEL or has_concept(fragment.tokens, "retraction"):
        if has_concept(joined.tokens, "mistake", "entry"):
            return replace(joined, label=Tool.VOID_RECORD, score=fragment.score)
        return current if current.tool in RECORD_EDIT_TOOLS else fragment
    parts = [part for part in (current, fragment) if part.tool]
    if not parts:
        is_guess = joined.tool in DRAFT_TOOLS and not joined.is_clear_tool
        return replace(joined, label=UNSUPPORTED) if is_guess else joined
    if not joined.has_target and not has_concept(joined.tokens, "child_pronoun"):
        parts = [
            part for part in parts if part.tool not in CHILD_RECORD_TOOLS or part.score > 0.5
        ] or parts
    best = max(parts, key=lambda part: (part.tool in DOMINANT_TOOLS and part.score > 0, part.score))
    if best.tool in DOMINANT_TOOLS and best.score > 0:
        return best
    if joined.tool and best.tool and describe_same_event(joined.tool, best.tool):
        is_diluted = best.score > joined.score and (joined.tool is best.tool or best is current)
        return best if best.is_elliptical or is_diluted else joined
    if joined.tool in READ_TOOLS and has_concept(fragment.tokens, "question_tag"):
        return joined
    is_outvoted = joined.score > best.score + OUTVOTING_MARGIN * best.is_confident_tool and (
        joined.tool or not best.is_confident_tool
    )
    return joined if is_outvoted else best


def list_remark_tokens(clause: Clause) -> frozenset[Token]:
    is_remark = (
        clause.label in (DialogueAct.SMALL_TALK, DialogueAct.CONFIRM, UNSUPPORTED)
        and all(token.kind in (Kind.WORD, Kind.PUNCTUATION) for token in clause.tokens)
        and not has_concept(clause.tokens, *get_concept_group("informative"))
    )
    return frozenset(clause.tokens) if is_remark else clause.remark_tokens


def is_unaccounted(fragment: Clause) -> bool:
    """Tell "and order more paint", which must be reported, from "please note the check"."""
    is_small_talk = fragment.act is DialogueAct.SMALL_TALK
    if not (is_small_talk or fragment.label == UNSUPPORTED) or fragment.unsupported_fragments:
        return False
    if has_concept(fragment.tokens, "illness", "injury", "supplies"):
        return True
    if is_small_talk:
        is_verb = is_word(get_token(fragment.tokens, len(fragment.openers) + 1), "request_object")
        is_unfamiliar = count_unexplained_words([fragment.first_word]) > 0
        return fragment.is_addition and is_verb and is_unfamiliar
    is_remark = bool(list_remark_tokens(fragment))
    return fragment.score > 0 or (is_remark and count_unexplained_words(fragment.tokens) > 1)


def join_clauses(current: Clause, fragment: Clause) -> Clause:
    tokens = [*current.tokens, *fragment.tokens]
    if "question_tag" in fragment.tokens[0].concepts:  # "Ava ate her lunch or not?"
        return label_tokens([token._replace(mood=Mood.QUESTION) for token in tokens])
    remark_tokens = list_remark_tokens(current) | list_remark_tokens(fragment)
    joined = label_tokens([token for token in tokens if token not in remark_tokens] or tokens)
    if (
        not joined.tool
        and remark_tokens
        and (whole := label_tokens(tokens)).score > OUTVOTING_MARGIN
    ):
        joined = whole if whole.tool else joined
    unsupported = tuple(part.tokens for part in (current, fragment) if is_unaccounted(part))
    return replace(
        choose_label_source(current, fragment, joined),
        tokens=tokens,
        unsupported_fragments=current.unsupported_fragments + unsupported,
        remark_tokens=remark_tokens,
    )


def withhold_doubtful_write(clause: Clause) -> Clause:
    """Leave a write that is as likely wrong as right to be asked about."""
    is_doubtful = clause.tool in WRITE_TOOLS and clause.score < MIN_WRITE_SCORE
    return replace(clause, label=UNSUPPORTED) if is_doubtful else clause


def split_clauses(tokens: Tokens) -> list[Clause]:
    clauses: list[Clause] = []
    for fragment in demote_background([build_clause(each) for each in split_fragments(tokens)]):
        if not clauses:
            clauses.append(fragment)
        elif is_second_message(clauses[-1], fragment):
            clauses.append(replace(fragment, label=clauses[-1].label, score=clauses[-1].score))
        elif continues_mood(clauses[-1], fragment):
            joined_tokens = mark_moods([*clauses[-1].tokens, *fragment.tokens])
            clauses[-1] = replace(clauses[-1], tokens=joined_tokens)
        elif starts_new_clause(clauses[-1], fragment):
            clauses.append(inherit_tool(fragment, clauses))
        else:
            clauses[-1] = inherit_tool(join_clauses(clauses[-1], fragment), clauses[:-1])
    for index in reversed(range(len(clauses) - 1)):  # "Ava all, Leo half, that's lunch."
        clause = clauses[index]
        has_value = has_concept(clause.tokens, *get_concept_group("value"))
        if clause.label == FOLLOW_UP and clause.children and has_value:
            clauses[index] = inherit_tool(clause, [clauses[index + 1]])
    return list(map(withhold_doubtful_write, clauses))

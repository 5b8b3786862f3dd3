"""Joins fragments into clauses, one for each request."""

from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.background import demote_background
from gumleaf.assistant.interpreter.clauses.boundaries import (
    RECORD_EDIT_TOOLS,
    has_target,
    starts_new_clause,
)
from gumleaf.assistant.interpreter.clauses.clause import (
    UNSUPPORTED,
    Clause,
    build_clause,
    label_tokens,
)
from gumleaf.assistant.interpreter.clauses.ellipsis import is_elliptical
from gumleaf.assistant.interpreter.clauses.fragments import split_fragments
from gumleaf.assistant.interpreter.clauses.tool_relations import describe_same_event
from gumleaf.assistant.interpreter.tokens import Mood, Tokens, has_concept
from gumleaf.assistant.interpreter.tools import (
    CHILD_RECORD_TOOLS,
    FREE_TEXT_TOOLS,
    READ_TOOLS,
    WRITE_TOOLS,
    Tool,
)
from gumleaf.assistant.interpreter.vocabulary import is_word

OUTVOTING_MARGIN = 0.4
DOMINANT_TOOLS = FREE_TEXT_TOOLS | {*RECORD_EDIT_TOOLS, Tool.CHECK_BREAK_COVERAGE}
"""Tools whose requests mention other events without asking for them."""


def inherit_tool(clause: Clause, previous: Clause | None) -> Clause:
    if previous and previous.tool and is_elliptical(clause, previous.tool):
        return replace(clause, label=previous.label, score=previous.score, is_elliptical=True)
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
        is_question = joined.tool is Tool.SEARCH_HELP and not current.children
        return joined if is_question and fragment.tool is Tool.SEARCH_HELP else current
    if fragment.act is DialogueAct.CANCEL or has_concept(fragment.tokens, "retraction"):
        return current if current.tool in RECORD_EDIT_TOOLS else fragment
    parts = [part for part in (current, fragment) if part.tool]
    if not parts:
        is_guess = joined.tool in WRITE_TOOLS and joined.score < -OUTVOTING_MARGIN / 2
        return replace(joined, label=UNSUPPORTED) if is_guess else joined
    if not has_target(joined) and not has_concept(joined.tokens, "child_pronoun"):
        parts = [
            part for part in parts if part.tool not in CHILD_RECORD_TOOLS or part.score > 0.5
        ] or parts
    best = max(parts, key=lambda part: (part.tool in DOMINANT_TOOLS and part.score > 0, part.score))
    if best.tool in DOMINANT_TOOLS and best.score > 0:
        return best
    if joined.tool and best.tool and describe_same_event(joined.tool, best.tool):
        return best if best.is_elliptical else joined
    if joined.tool in READ_TOOLS and has_concept(fragment.tokens, "question_tag"):
        return joined
    is_outvoted = joined.score > best.score + OUTVOTING_MARGIN * best.is_confident_tool and (
        joined.tool or not best.is_confident_tool
    )
    return joined if is_outvoted else best


def join_clauses(current: Clause, fragment: Clause) -> Clause:
    joined = label_tokens([*current.tokens, *fragment.tokens])
    source = choose_label_source(current, fragment, joined)
    unsupported = tuple(
        part.tokens
        for part in (current, fragment)
        if part.label == UNSUPPORTED and not part.unsupported_fragments
    )
    return replace(
        source,
        tokens=[*current.tokens, *fragment.tokens],
        unsupported_fragments=current.unsupported_fragments + unsupported,
    )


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
            previous = next((clause for clause in reversed(clauses) if clause.tool), None)
            clauses.append(inherit_tool(fragment, previous))
        else:
            previous = next((clause for clause in reversed(clauses[:-1]) if clause.tool), None)
            clauses[-1] = inherit_tool(join_clauses(clauses[-1], fragment), previous)
    return clauses

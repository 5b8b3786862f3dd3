"""Decides how far the text of a message, incident or ticket extends."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.entities.name_phrases import get_ids
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    cut_tokens,
    get_token,
    has_concept,
    has_kind,
    ignore_entity,
    restore_entity,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import DRAFT_TOOLS, RECORD_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

MIN_SEPARATE_CONFIDENCE = 0.95


def is_remark(clause: Clause, draft: Clause) -> bool:
    """Words that were not understood are reported, not put in front of a family."""
    if draft.tool not in DRAFT_TOOLS or clause.tool or clause.act is DialogueAct.CANCEL:
        return False
    return draft.tool is not Tool.CREATE_MESSAGE_DRAFT or clause.act is not None


def continues_narrative(clause: Clause, draft: Clause) -> bool:
    """An event after a draft is content, unless it is an instruction or about somebody else."""
    if draft.tool not in DRAFT_TOOLS or clause.tool not in RECORD_TOOLS:
        return False
    is_requested = clause.is_instruction or has_concept(
        clause.tokens, "log", "entry", "sign_in", "sign_out"
    )
    is_draft_complete = has_concept(draft.tokens[-4:], "incident") and has_kind(
        draft.tokens[:-4], Kind.CHILD
    )
    if is_requested or is_draft_complete or has_word(clause.openers, "topic_change"):
        return False
    draft_ids = {get_ids(token) for token in draft.tokens}
    if any(
        get_ids(token) not in draft_ids
        for token in select_kind(clause.tokens, Kind.CHILD, Kind.ROOM)
    ):
        return False
    is_same_child = bool(clause.children) or has_concept(clause.tokens, "child_pronoun")
    return is_same_child or clause.confidence < MIN_SEPARATE_CONFIDENCE


def is_message_body(clause: Clause, draft: Clause) -> bool:
    """Whatever directly follows "tell Ava's mum" is the message, unless it is another request."""
    lacks_body = draft.tool is Tool.CREATE_MESSAGE_DRAFT and is_word(draft.tokens[-1], "relative")
    return lacks_body and not (clause.is_addition or clause.is_instruction)


def continues_draft(clause: Clause, draft: Clause) -> bool:
    return (
        is_remark(clause, draft)
        or continues_narrative(clause, draft)
        or is_message_body(clause, draft)
    )


def names_next_recipient(tokens: Tokens, index: int) -> bool:
    """Recognise the "and" in "tell Ava's mum we need nappies and Leo's mum we need wipes"."""
    previous, relative, following = (get_token(tokens, index + offset) for offset in (-1, 3, 4))
    words = [token.text for token in tokens[index : index + 3]]
    has_body = "next_recipient" in tokens[index].concepts or is_word(following, "subject")
    is_recipient = words == ["and", Kind.CHILD.placeholder, "'s"] and is_word(relative, "relative")
    return is_recipient and has_body and not is_word(previous, "recipient_phrase")


def split_messages(clause: Clause) -> list[Clause]:
    """One family must never be sent the words that are meant for another."""
    if clause.tool is not Tool.CREATE_MESSAGE_DRAFT:
        return [clause]
    starts = [
        index for index in range(len(clause.tokens)) if names_next_recipient(clause.tokens, index)
    ]
    tokens = [
        restore_entity(token) if index - 1 in starts else token
        for index, token in enumerate(clause.tokens)
    ]
    return [replace(clause, tokens=part) for part in cut_tokens(tokens, starts)]


def list_content_tokens(clause: Clause, draft: Clause) -> list[Token]:
    """Of its entities, only an exception or a child that the draft lacks stays an argument."""
    lends_child = not (draft.has_target or has_concept(draft.tokens, "all_families"))
    return [
        token
        if token.kind is Kind.CHILD and (lends_child or token.is_excluded)
        else ignore_entity(token)
        for token in clause.tokens
    ]


def extend_drafts(clauses: Sequence[Clause]) -> list[Clause]:
    result: list[Clause] = []
    for clause in clauses:
        while result and is_remark(result[-1], clause):
            content = list_content_tokens(result.pop(), clause)
            clause = replace(clause, tokens=[*content, *clause.tokens])
        if result and continues_draft(clause, result[-1]):
            draft = result.pop()
            clause = replace(draft, tokens=[*draft.tokens, *list_content_tokens(clause, draft)])
        result += split_messages(clause)
    return result

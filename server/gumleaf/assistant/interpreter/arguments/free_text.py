"""Quotes the body of a message, incident or ticket, without the instruction around it."""

from gumleaf.assistant.interpreter.annotation.moods import is_separator
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    get_text,
    get_token,
    has_concept,
    quote_tokens,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

INSTRUCTION_CONCEPTS = {
    Tool.CREATE_MESSAGE_DRAFT: ("message", "tell"),
    Tool.CREATE_INCIDENT_DRAFT: ("incident",),
    Tool.CREATE_TICKET: ("ticket",),
}


def find_message_lead_end(tokens: Tokens, verb_index: int) -> int:
    """Return the index after "tell Ava's mum", "let the Possums families know" and the like."""
    end = verb_index + 1 + is_word(get_token(tokens, verb_index + 1), "child_pronoun")
    has_recipient = has_word(tokens[:end], "recipient")
    for index in range(end, len(tokens)):
        token = tokens[index]
        is_lead_word = is_word(token, "message_lead") or token.is_excluded
        is_linked = is_word(tokens[index - 1], "recipient_link") or token.is_excluded
        is_name = token.kind in (Kind.CHILD, Kind.ROOM)
        if not is_lead_word or (is_name and has_recipient and not is_linked):
            break
        has_recipient |= is_word(token, "recipient")
        if is_word(token, "message_lead_end"):
            end = index + 1
    return end


def find_instruction(tokens: Tokens, tool: Tool) -> tuple[int, int]:
    """Return the span of the words that ask for the draft, such as "log a ticket"."""
    concepts = INSTRUCTION_CONCEPTS[tool]
    index = next((i for i, token in enumerate(tokens) if has_concept([token], *concepts)), None)
    if (
        index is None
        and tool is Tool.CREATE_MESSAGE_DRAFT
        and has_word(tokens[:4], "relative")
        and is_word(tokens[0], "addition")
    ):
        return 0, find_message_lead_end(tokens, 0)  # "... and Leo's mum that we need wipes."
    if index is None:
        return 0, skip_words(tokens, 0, "append_lead") if has_concept(tokens, "append") else 0
    start = skip_words(tokens, index - 1, "instruction_word", step=-1) + 1
    if tool is Tool.CREATE_MESSAGE_DRAFT:
        if is_word(get_token(tokens, start - 1), "recipient"):  # "Give Kai's folks a heads up."
            recipient_start = skip_words(tokens, start - 1, "recipient_phrase", step=-1)
            start = skip_words(tokens, recipient_start, "instruction_word", step=-1) + 1
        return start, start + find_message_lead_end(tokens[start:], index - start)
    end = index + 1
    for next_index in range(end, len(tokens)):
        token = tokens[next_index]
        if has_concept([token], *concepts) or (token.continues_phrase and end == next_index):
            end = next_index + 1
        elif not is_word(token, "instruction_word") or is_separator(tokens, next_index):
            break
    return start, end


def select_recipient_tokens(tokens: Tokens) -> Tokens:
    start, end = find_instruction(tokens, Tool.CREATE_MESSAGE_DRAFT)
    return tokens[start:end]


def quote_body(tokens: Tokens, request_text: str) -> str:
    words = [index for index, token in enumerate(tokens) if token.kind is not Kind.PUNCTUATION]
    if all(is_word(tokens[i], "instruction_word") or tokens[i].kind is Kind.CHILD for i in words):
        return ""
    question_mark = "?" if get_text(tokens, words[-1] + 1) == "?" else ""
    body = quote_tokens(tokens, request_text)
    for token in select_kind(tokens, Kind.PUNCTUATION):
        if token.end - token.start > 1:  # Dictated as "comma" or "full stop".
            body = body.replace(f" {request_text[token.start : token.end]}", token.text)
    return body + ")" * (body.count("(") > body.count(")")) + question_mark


def cut_out_exclusions(tokens: Tokens) -> list[Tokens]:
    """Return the text around "leave out Ruby's family", which other families must not read."""
    start = next((index for index, token in enumerate(tokens) if token.is_excluded), None)
    if start is None:
        return [tokens]
    end = start
    while get_token(tokens, end).is_excluded or is_word(get_token(tokens, end), "exclusion_tail"):
        end += 1
    before = tokens[: skip_words(tokens, start - 1, "conjunction", step=-1) + 1]
    return [before, *cut_out_exclusions(tokens[end:])]


def find_free_text(tokens: Tokens, tool: Tool, request_text: str) -> str | None:
    if tool is Tool.SEARCH_HELP:
        return quote_body(tokens[skip_words(tokens, 0, "opener") :], request_text) or None
    start, end = find_instruction(tokens, tool)
    if tool is Tool.CREATE_INCIDENT_DRAFT and get_token(tokens, end + 1).kind is Kind.CHILD:
        end += get_text(tokens, end) == "for"
    end += [token.text for token in tokens[end : end + 2]] == ["to", "say"]
    parts = [tokens[skip_words(tokens, 0, "opener") : start], tokens[end:]]
    is_personal = any(t.kind is Kind.CHILD and not t.is_excluded for t in tokens[start:end])
    if tool is Tool.CREATE_MESSAGE_DRAFT and not is_personal:
        parts = [kept for part in parts for kept in cut_out_exclusions(part)]
    quotes = (
        quote_body(part[skip_words(part, 0, "body_opener") :], request_text) for part in parts
    )
    return ". ".join(filter(None, quotes)) or None

"""Replies to the parts of a request that call no tool."""

from collections.abc import Sequence

from gumleaf.assistant.interpreter import DialogueAct, Interpretation, SkippedPart, UnmatchedPart
from gumleaf.assistant.reads.topics import Topic, find_topics
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.suggestions import suggest_nearest_tools
from gumleaf.assistant.wording import format_quote
from gumleaf.assistant.writes.open_cards import explain_confirmation
from gumleaf.common.schemas import Note, NoteTone

_UNSUPPORTED_RECORD_NOTES = {
    DialogueAct.MEDICATION: Note(
        code="medication_not_recorded",
        tone=NoteTone.WARNING,
        title="The medication was not recorded.",
        text="It belongs in your centre's own medication record.",
    ),
    DialogueAct.TEMPERATURE: Note(
        code="temperature_not_recorded",
        tone=NoteTone.WARNING,
        title="The temperature was not recorded.",
        text="It belongs in your centre's own illness record.",
    ),
}


def answer_remaining_parts(interpretation: Interpretation, scope: ChatScope) -> Reply:
    """Account for each part that has no call, so that nothing is dropped silently."""
    reply = Reply()
    has_other_answer = bool(interpretation.calls or interpretation.unmatched_parts)
    for part in interpretation.skipped_parts:
        if part.act in _UNSUPPORTED_RECORD_NOTES:
            reply.extend(Reply(notes=[_UNSUPPORTED_RECORD_NOTES[part.act]]))
        elif part.act in (DialogueAct.INTENTION, DialogueAct.NEGATION):
            reply.extend(Reply(lines=[_describe_non_event(part, has_other_answer)]))

    if interpretation.unmatched_parts and interpretation.calls:
        reply.extend(_report_unmatched_parts(interpretation.unmatched_parts))
    elif interpretation.unmatched_parts:
        quotes = " or ".join(format_quote(part.text) for part in interpretation.unmatched_parts)
        reply.lines.append(
            f"I didn't understand {quotes}. Say it another way, or pick one of these."
        )
    elif interpretation.acts <= {DialogueAct.CONFIRM, DialogueAct.SMALL_TALK}:
        reply.extend(Reply() if has_other_answer else _answer_small_talk(interpretation, scope))
    reply.suggestions = suggest_nearest_tools(interpretation.unmatched_parts, scope)
    return reply


def _describe_non_event(part: SkippedPart, has_other_answer: bool) -> str:
    if has_other_answer:
        return f"Nothing to record for {format_quote(part.text)}."
    if part.act == DialogueAct.INTENTION:
        return "Nothing recorded yet. Tell me once it's done."
    return "OK, nothing recorded."


def _report_unmatched_parts(parts: Sequence[UnmatchedPart]) -> Reply:
    return Reply(
        notes=[
            Note(
                code="not_understood",
                tone=NoteTone.WARNING,
                title=f"I didn't understand {format_quote(part.text)}.",
                text="That part is left out. Say it another way.",
            )
            for part in parts
        ]
    )


def _answer_small_talk(interpretation: Interpretation, scope: ChatScope) -> Reply:
    if DialogueAct.CONFIRM in interpretation.acts:
        return explain_confirmation(scope)
    topics = find_topics(" ".join(part.text for part in interpretation.skipped_parts))
    if Topic.THANKS in topics:
        return Reply(lines=["No worries."])
    if Topic.FAREWELL in topics:
        return Reply(lines=[f"See you, {scope.user.first_name}."])
    greeting = f"Hi {scope.user.first_name}. " if Topic.GREETING in topics else ""
    return Reply(
        lines=[f"{greeting}Tell me what happened, or ask about ratios, your roster or a child."]
    )

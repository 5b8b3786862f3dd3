"""Replies to the parts of a request that call no tool."""

from gumleaf.assistant.emergencies import answer_emergency
from gumleaf.assistant.interpreter import DialogueAct, Interpretation, SkippedPart, UnmatchedPart
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.suggestions import suggest_nearest_tools
from gumleaf.assistant.topics import Topic, find_topics
from gumleaf.assistant.wording import format_quote
from gumleaf.assistant.writes.open_cards import explain_confirmation
from gumleaf.common.schemas import Note, NoteTone

_CONVERSATIONAL_ACTS = {DialogueAct.CONFIRM, DialogueAct.SMALL_TALK}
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


def answer_remaining_parts(text: str, interpretation: Interpretation, scope: ChatScope) -> Reply:
    """Account for each part that has no call, so that nothing is dropped silently."""
    emergency_reply = answer_emergency(text, interpretation, scope)
    reply = emergency_reply or Reply()
    has_other_answer = bool(interpretation.calls or interpretation.unmatched_parts)
    for part in interpretation.skipped_parts:
        if part.act in _UNSUPPORTED_RECORD_NOTES:
            reply.extend(Reply(notes=[_UNSUPPORTED_RECORD_NOTES[part.act]]))
        elif _is_non_event(part, has_other_answer) and not emergency_reply:
            reply.extend(Reply(lines=[_describe_non_event(part, has_other_answer)]))

    if emergency_reply and not interpretation.calls:
        return reply
    if interpretation.unmatched_parts:
        reply.extend(_answer_unmatched_parts(interpretation, scope))
    elif not interpretation.calls and interpretation.acts <= _CONVERSATIONAL_ACTS:
        reply.extend(_answer_small_talk(interpretation, find_topics(text), scope))
    return reply


def _answer_unmatched_parts(interpretation: Interpretation, scope: ChatScope) -> Reply:
    parts = interpretation.unmatched_parts
    suggestions = suggest_nearest_tools(parts, scope)
    if interpretation.calls:
        return Reply(notes=[_build_unmatched_note(part) for part in parts], suggestions=suggestions)
    quotes = " or ".join(format_quote(part.text) for part in parts)
    return Reply(
        lines=[f"I didn't understand {quotes}. Say it another way, or pick one of these."],
        suggestions=suggestions,
    )


def _is_non_event(part: SkippedPart, has_other_answer: bool) -> bool:
    is_remark = part.act is DialogueAct.SMALL_TALK and has_other_answer
    return is_remark or part.act in (DialogueAct.INTENTION, DialogueAct.NEGATION)


def _describe_non_event(part: SkippedPart, has_other_answer: bool) -> str:
    if has_other_answer:
        return f"Nothing to record for {format_quote(part.text)}."
    if part.act == DialogueAct.INTENTION:
        return "Nothing recorded yet. Tell me once it's done."
    return "OK, nothing recorded."


def _build_unmatched_note(part: UnmatchedPart) -> Note:
    return Note(
        code="not_understood",
        tone=NoteTone.WARNING,
        title=f"I didn't understand {format_quote(part.text)}.",
        text="That part is left out. Say it another way.",
    )


def _answer_small_talk(
    interpretation: Interpretation, topics: frozenset[Topic], scope: ChatScope
) -> Reply:
    if DialogueAct.CONFIRM in interpretation.acts:
        return explain_confirmation(scope)
    if Topic.THANKS in topics:
        return Reply(lines=["No worries."])
    if Topic.FAREWELL in topics:
        return Reply(lines=[f"See you, {scope.user.first_name}."])
    greeting = f"Hi {scope.user.first_name}. " if Topic.GREETING in topics else ""
    return Reply(
        lines=[f"{greeting}Tell me what happened, or ask about ratios, your roster or a child."]
    )

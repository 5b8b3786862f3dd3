"""The reply to a request that may report an emergency. It never depends on the language model."""

import re

from gumleaf.assistant.cards import LinkCard
from gumleaf.assistant.interpreter import Interpretation, Tool
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.topics import Topic, find_topics
from gumleaf.common.schemas import Note, NoteTone
from gumleaf.families.matching import split_words

EMERGENCY_NOTE = Note(
    code="emergency",
    tone=NoteTone.DANGER,
    title="In an emergency, call 000.",
    text="Gumleaf alerts nobody.",
)
# "Who has anaphylaxis?" and "Whose anaphylaxis training expires?" are routine questions.
_ROUTINE_TOOLS = {Tool.GET_HEALTH_ALERTS, Tool.GET_BRIEFING, Tool.GET_BALANCE}
# Applied after each child's name has become "child". It excludes "Ava is missing her hat".
_MISSING_CHILD_PATTERN = re.compile(
    r"\b((cant|cannot|couldnt) (find|locate)|lost) (a |one )?child\b"
    r"(?! (in|on) the (app|list|system))"
    r"|\bchilds? (is |has |went )?(gone )?(missing|lost)\b"
    r"(?! (an?|his|her|their|the|some|one|mum|dad|without)\b)"
    r"|\bchilds? (is |has )?(unaccounted|escaped|got out the|ran off|run off|wandered off)\b"
    r"|\b(missing|lost) (a )?child\b"
)


def answer_emergency(text: str, interpretation: Interpretation, scope: ChatScope) -> Reply | None:
    """Return None unless text mentions a medical emergency, a hazard or a missing child."""
    topics = find_topics(text)
    tools = {call.tool for call in interpretation.calls}
    if Topic.MEDICAL_EMERGENCY in topics and not (tools and tools <= _ROUTINE_TOOLS):
        return Reply(notes=[EMERGENCY_NOTE])
    # Beside a call, "emergency" is part of another phrase, such as "emergency contact".
    is_evacuation = Topic.EVACUATION in topics and not tools
    if is_evacuation or Topic.HAZARD in topics or _reports_missing_child(text, scope):
        return Reply(notes=[EMERGENCY_NOTE], cards=[LinkCard(screen="emergencyRoll")])
    return None


def _reports_missing_child(text: str, scope: ChatScope) -> bool:
    names = " ".join(f"{child.full_name} {child.preferred_name}" for child in scope.children)
    replacements = {
        f"{word}{suffix}": f"child{suffix}"
        for suffix in ("s", "")
        for word in (*split_words(names), "kid", "baby", "boy", "girl")
    }
    words = [replacements.get(word, word) for word in split_words(text)]
    return bool(_MISSING_CHILD_PATTERN.search(" ".join(words).replace("child child", "child")))

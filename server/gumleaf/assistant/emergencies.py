"""The reply to a request that may report an emergency. It never depends on the language model."""

from gumleaf.assistant.cards import LinkCard
from gumleaf.assistant.interpreter import Interpretation, Tool
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.topics import Topic, find_topics
from gumleaf.common.schemas import Note, NoteTone

EMERGENCY_NOTE = Note(
    code="emergency",
    tone=NoteTone.DANGER,
    title="In an emergency, call 000.",
    text="Gumleaf alerts nobody.",
)
# "Who has anaphylaxis?" and "Whose anaphylaxis training expires?" are routine questions.
_ROUTINE_TOOLS = {Tool.GET_HEALTH_ALERTS, Tool.GET_BRIEFING, Tool.GET_BALANCE}


def answer_emergency(text: str, interpretation: Interpretation) -> Reply | None:
    """Return None unless text mentions an evacuation or a medical emergency."""
    topics = find_topics(text)
    tools = {call.tool for call in interpretation.calls}
    if Topic.MEDICAL_EMERGENCY in topics and not (tools and tools <= _ROUTINE_TOOLS):
        return Reply(notes=[EMERGENCY_NOTE])
    if Topic.EVACUATION in topics and not tools:
        return Reply(notes=[EMERGENCY_NOTE], cards=[LinkCard(screen="emergencyRoll")])
    return None

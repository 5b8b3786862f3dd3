from typing import Any
from uuid import UUID

from django.utils.text import capfirst

from gumleaf.assistant.interpreter import ToolCall
from gumleaf.families.matching import match_contacts
from gumleaf.families.models import Contact

MAX_COLLECTOR_NAME_LENGTH = 100


def get_collector_values(call: ToolCall, child_id: UUID | None) -> dict[str, Any]:
    """Return the sign-out arguments for the person whom the call says collected the child."""
    description = call.collected_by or call.relation
    if not description or child_id is None:
        return {}
    contacts = match_contacts(Contact.objects.filter(child_id=child_id), description)
    if not contacts:
        return {"collected_by_name": capfirst(description[:MAX_COLLECTOR_NAME_LENGTH])}
    # Between two grandmothers the user chooses on the card.
    return {"collected_by_contact_id": contacts[0].id} if len(contacts) == 1 else {}

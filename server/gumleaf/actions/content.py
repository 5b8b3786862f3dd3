from typing import Any

from pydantic import TypeAdapter

from gumleaf.actions.models import PendingAction
from gumleaf.actions.schemas.action import ActionContent, ActionPayload
from gumleaf.common.serializers import serialize_schema

# The DRF serializer would apply the rules for requests, which trim text and limit lengths.
_payload_adapter = TypeAdapter(ActionPayload)


def build_payload(content: ActionContent) -> dict[str, Any]:
    return serialize_schema(ActionPayload(content=content))


def get_content(action: PendingAction) -> ActionContent:
    return _payload_adapter.validate_python(action.payload).content


def revise_content(action: PendingAction, content: ActionContent) -> None:
    """Store content that the user has yet to see. The new version voids older Confirms."""
    action.payload = build_payload(content)
    action.version += 1
    action.save(update_fields=["payload", "version"])

"""Stored messages as the API returns them, checked against the reader's current permissions."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import Q

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.permissions import list_permissions
from gumleaf.accounts.scoping import get_active_memberships
from gumleaf.actions.models import PendingAction
from gumleaf.actions.selectors import describe_action, get_action_permission
from gumleaf.assistant.cards import ActionCard
from gumleaf.assistant.models import Message, MessageRole
from gumleaf.assistant.reply import Reply, format_grant
from gumleaf.assistant.schemas import MessageHeader
from gumleaf.common.errors import AccessDeniedError
from gumleaf.common.serializers import serialize_schema, serialize_schemas

PAGE_SIZE = 20


def serialize_history_page(user: User, cursor: int | None) -> dict[str, Any]:
    """Return a ChatHistoryPage of the messages whose id is less than cursor."""
    memberships = list(get_active_memberships(user))
    centre_ids = [membership.centre_id for membership in memberships]
    queryset = Message.objects.filter(Q(centre=None) | Q(centre__in=centre_ids), user=user)
    if cursor is not None:
        queryset = queryset.filter(id__lt=cursor)
    messages = list(queryset.order_by("-id")[: PAGE_SIZE + 1])
    page = messages[:PAGE_SIZE]
    return {
        "messages": serialize_messages(page, memberships),
        "next_cursor": page[-1].id if len(messages) > PAGE_SIZE else None,
    }


def serialize_messages(
    messages: Sequence[Message], memberships: Sequence[CentreMembership]
) -> list[dict[str, Any]]:
    """Return ChatMessages. Data cards are stored snapshots; action cards are current."""
    grants = {
        format_grant(membership, permission)
        for membership in memberships
        for permission in list_permissions(membership)
    }
    actions = get_actions_by_id(messages)
    return [
        _serialize_header(message) | _serialize_content(message, grants, actions)
        for message in messages
    ]


def get_actions_by_id(messages: Sequence[Message]) -> dict[UUID, PendingAction]:
    action_ids = [action_id for message in messages for action_id in message.action_ids]
    return PendingAction.objects.select_related("centre", "user").in_bulk(action_ids)


def _serialize_header(message: Message) -> dict[str, Any]:
    role = MessageRole(message.role)
    return serialize_schema(MessageHeader(id=message.id, role=role, created_at=message.created_at))


def _serialize_content(
    message: Message, grants: set[str], actions: dict[UUID, PendingAction]
) -> dict[str, Any]:
    # Retention may purge an action before its message.
    own_actions = [actions[key] for key in message.action_ids if key in actions]
    # An edit can change the permission that an action needs, so that one is not stored.
    action_grants = [format_grant(action, get_action_permission(action)) for action in own_actions]
    if not grants.issuperset([*message.required_grants, *action_grants]):
        return serialize_schema(Reply(lines=[AccessDeniedError().message]).to_content())
    action_cards = serialize_schemas(
        ActionCard(action=describe_action(action)) for action in own_actions
    )
    return {**message.content, "cards": message.content["cards"] + action_cards}

"""Answers a chat request: interpret it, run its calls, and store the exchange."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any

from django.conf import settings
from django.db import transaction

from gumleaf.accounts.models import User
from gumleaf.accounts.permissions import Permission
from gumleaf.assistant.conversation import (
    dump_calls,
    find_corrected_reply,
    list_recent_exchanges,
    load_calls,
)
from gumleaf.assistant.dialogue import answer_remaining_parts
from gumleaf.assistant.emergencies import answer_emergency
from gumleaf.assistant.history import serialize_messages
from gumleaf.assistant.interpreter import (
    MAX_REQUEST_LENGTH,
    DialogueAct,
    HistoryEntry,
    Interpretation,
    interpret_request,
)
from gumleaf.assistant.models import Message, MessageRole
from gumleaf.assistant.reads.dispatch import answer_reads
from gumleaf.assistant.registry import list_permitted_tools
from gumleaf.assistant.reply import Reply, format_grant
from gumleaf.assistant.schemas import ChatRequest, ReplyEffects
from gumleaf.assistant.scope import ChatScope, build_request_context, load_scope
from gumleaf.assistant.writes.corrections import merge_calls
from gumleaf.assistant.writes.dispatch import answer_writes
from gumleaf.assistant.writes.implied_calls import apply_implied_calls
from gumleaf.assistant.writes.open_cards import cancel_latest_card
from gumleaf.common.errors import RuleViolationError
from gumleaf.common.serializers import serialize_schema


def answer_request(user: User, request: ChatRequest) -> dict[str, Any]:
    """Return a serialized ChatReply."""
    _validate_length(request.text)
    scope = load_scope(user, request.centre_id)
    exchanges = list_recent_exchanges(scope)
    # The model may take seconds, so interpretation precedes the transaction.
    interpretation = _interpret_text(
        request.text, scope, [exchange.entry for exchange in exchanges]
    )

    with transaction.atomic():
        request_message, is_new = Message.objects.get_or_create(
            user=user,
            request_id=request.request_id,
            role=MessageRole.USER,
            defaults={
                "centre": scope.selected_centre,
                "content": serialize_schema(Reply(lines=[request.text]).to_content()),
            },
        )
        if is_new:
            corrected_reply = find_corrected_reply(exchanges, interpretation)
            reply_message = _create_reply(request, interpretation, corrected_reply, scope)
        else:
            reply_message = Message.objects.get(
                user=user, request_id=request.request_id, role=MessageRole.ASSISTANT
            )

    messages = [request_message, reply_message]
    request_data, reply_data = serialize_messages(messages, scope.all_memberships)
    return {**reply_data, **reply_message.effects, "request": request_data}


def _validate_length(text: str) -> None:
    if len(text) > MAX_REQUEST_LENGTH:
        raise RuleViolationError(
            "text",
            "request_too_long",
            f"That's too long. Keep a request to {MAX_REQUEST_LENGTH:,} characters or fewer.",
        )


def _interpret_text(text: str, scope: ChatScope, history: Sequence[HistoryEntry]) -> Interpretation:
    context = build_request_context(scope)
    interpretation = interpret_request(text, context, history)
    needs_model = interpretation.unmatched_parts and settings.ASSISTANT_MODEL_URL
    if needs_model and not answer_emergency(text, interpretation, scope):
        # The client imports openai, which a server with no model endpoint need not load.
        from gumleaf.assistant.language_model.client import interpret_with_model

        from_model = interpret_with_model(text, context, history, list_permitted_tools(scope))
        if from_model.calls:
            interpretation = replace(from_model, skipped_parts=interpretation.skipped_parts)
    return apply_implied_calls(text, interpretation, scope)


def _create_reply(
    request: ChatRequest,
    interpretation: Interpretation,
    corrected_reply: Message | None,
    scope: ChatScope,
) -> Message:
    reply = Reply(
        required_grants={format_grant(row, Permission.DAILY_TASKS) for row in scope.memberships}
    )
    # A correction cancels the card that it replaces, so "cancel that, it was Leo" is done once.
    if DialogueAct.CANCEL in interpretation.acts and corrected_reply is None:
        reply.extend(cancel_latest_card(scope))
    reply.extend(answer_reads(request.text, interpretation.calls, scope))
    reply.extend(answer_writes(request.text, interpretation, corrected_reply, scope))
    reply.extend(answer_remaining_parts(request.text, interpretation, scope))

    calls = interpretation.calls
    if corrected_reply:
        calls = merge_calls(load_calls(corrected_reply), interpretation)
    effects = ReplyEffects(
        cancelled_action_ids=[action.id for action in reply.cancelled_actions],
        centre_selection=reply.centre_selection,
    )
    return Message.objects.create(
        user=scope.user,
        centre=scope.selected_centre,
        role=MessageRole.ASSISTANT,
        request_id=request.request_id,
        content=serialize_schema(reply.to_content()),
        effects=serialize_schema(effects),
        action_ids=[action.id for action in reply.proposed_actions],
        required_grants=sorted(reply.required_grants),
        calls=dump_calls(calls),
        corrected_reply=corrected_reply,
    )

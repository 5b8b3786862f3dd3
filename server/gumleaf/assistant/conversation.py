"""The user's latest requests, which give meaning to "actually 150" and "she's asleep now"."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.db.models import Case, When
from django.db.models.fields.json import KT
from pydantic import TypeAdapter

from gumleaf.actions.models import ActionState, PendingAction
from gumleaf.assistant.interpreter import HistoryEntry, Interpretation, ToolCall
from gumleaf.assistant.models import Message, MessageRole
from gumleaf.assistant.scope import ChatScope
from gumleaf.centres.clock import get_day_start, get_local_date

RECENT_MESSAGE_COUNT = 8

_calls_adapter = TypeAdapter(tuple[ToolCall, ...])


@dataclass(frozen=True, kw_only=True)
class Exchange:
    reply: Message
    entry: HistoryEntry


def dump_calls(calls: tuple[ToolCall, ...]) -> Any:
    return _calls_adapter.dump_python(calls, mode="json", exclude_defaults=True)


def load_calls(reply: Message) -> tuple[ToolCall, ...]:
    return _calls_adapter.validate_python(reply.calls)


def list_recent_exchanges(scope: ChatScope) -> list[Exchange]:
    """Return today's latest exchanges at the selected centre, oldest first.

    An exchange that was corrected, or whose cards were all cancelled, is left out.
    """
    centre = scope.memberships[0].centre
    messages = list(
        Message.objects.filter(
            user=scope.user,
            centre=scope.selected_centre,
            created_at__gte=get_day_start(centre, get_local_date(centre)),
        )
        # A reply's content can be a whole centre's report.
        .defer("content")
        .annotate(request_text=Case(When(role=MessageRole.USER, then=KT("content__text"))))
        .order_by("-id")[:RECENT_MESSAGE_COUNT]
    )
    texts = {row.request_id: row.request_text for row in messages if _is_request(row)}
    replies = [row for row in reversed(messages) if not _is_request(row)]
    action_ids = [action_id for reply in replies for action_id in reply.action_ids]
    states_by_id = dict(PendingAction.objects.filter(id__in=action_ids).values_list("id", "state"))

    exchanges = []
    for reply in replies:
        states = {states_by_id[action_id] for action_id in reply.action_ids}
        if states != {ActionState.CANCELLED}:
            is_confirmed = ActionState.DONE in states
            entry = HistoryEntry(texts.get(reply.request_id, ""), load_calls(reply), is_confirmed)
            exchanges.append(Exchange(reply=reply, entry=entry))
    corrected_ids = {exchange.reply.corrected_reply_id for exchange in exchanges}
    return [exchange for exchange in exchanges if exchange.reply.id not in corrected_ids]


def find_corrected_reply(
    exchanges: Sequence[Exchange], interpretation: Interpretation
) -> Message | None:
    for exchange in reversed(exchanges):
        if any(call in (exchange.entry.calls or ()) for call in interpretation.replaced_calls):
            return exchange.reply
    return None


def _is_request(message: Message) -> bool:
    return message.role == MessageRole.USER

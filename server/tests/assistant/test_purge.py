import datetime as dt
import uuid

from gumleaf.actions.models import ActionKind, ActionState, PendingAction
from gumleaf.assistant.models import Message, MessageRole
from gumleaf.assistant.tasks import purge_chat_history
from tests.clock import NOW


def create_message(membership, age_days):
    return Message.objects.create(
        user=membership.user,
        role=MessageRole.USER,
        request_id=uuid.uuid4(),
        content={},
        created_at=NOW - dt.timedelta(days=age_days),
    )


def create_old_action(membership, **values):
    created_at = NOW - dt.timedelta(days=31)
    return PendingAction.objects.create(
        centre=membership.centre,
        user=membership.user,
        kind=ActionKind.RECORDS,
        payload={},
        created_at=created_at,
        expires_at=created_at,
        **values,
    )


def test_messages_are_purged_after_30_days(educator):
    create_message(educator, age_days=31)
    recent_message = create_message(educator, age_days=29)

    purge_chat_history()

    assert list(Message.objects.all()) == [recent_message]


def test_only_confirmed_actions_outlive_the_chat(educator):
    create_old_action(educator, state=ActionState.CANCELLED)
    confirmed_action = create_old_action(educator, state=ActionState.DONE, confirmed_at=NOW)

    purge_chat_history()

    assert list(PendingAction.objects.all()) == [confirmed_action]

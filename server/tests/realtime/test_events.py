import asyncio
from unittest.mock import AsyncMock

import pytest
import redis
from channels.layers import get_channel_layer
from django.db import transaction

from gumleaf.centres.events import publish_centre_change

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def group_send(monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr(get_channel_layer(), "group_send", mock)
    return mock


def test_event_is_sent_only_after_the_commit(centre, group_send):
    with transaction.atomic():
        publish_centre_change(centre.id)
        count_before_commit = group_send.await_count

    assert (count_before_commit, group_send.await_count) == (0, 1)


def test_rollback_sends_no_event(centre, group_send):
    with transaction.atomic():
        publish_centre_change(centre.id)
        transaction.set_rollback(True)

    group_send.assert_not_awaited()


def test_redis_outage_is_logged_and_not_raised(centre, group_send, caplog):
    group_send.side_effect = redis.ConnectionError

    publish_centre_change(centre.id)

    assert "was not published" in caplog.text


def test_stalled_redis_times_out(centre, group_send, caplog):
    async def wait_forever(*args):
        await asyncio.Event().wait()

    group_send.side_effect = wait_forever

    publish_centre_change(centre.id)

    assert "TimeoutError" in caplog.text

"""Publishes change events. An event names a centre and holds no personal data."""

import asyncio
import logging
from uuid import UUID, uuid4

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.25


def get_group_name(centre_id: UUID) -> str:
    return f"centre.{centre_id}"


def publish_centre_change(centre_id: UUID, *, is_care_only: bool = False) -> None:
    """Notify the centre's open sockets once the current transaction commits.

    is_care_only lets the app skip the reads that no care record can change.
    A failure is logged, not raised: the data is already saved, and the app also polls.
    """
    transaction.on_commit(lambda: async_to_sync(_send_event)(centre_id, is_care_only), robust=True)


async def _send_event(centre_id: UUID, is_care_only: bool) -> None:
    event = {
        "type": "forward.change",
        "event_id": uuid4().hex,
        "centre_id": str(centre_id),
        "is_care_only": is_care_only,
    }
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(centre_id), event)
    except (RedisError, OSError) as error:
        logger.warning("Change event for centre_id=%s was not published: %r", centre_id, error)

"""Routes a sync API batch to the event services or to the upsert services."""

from collections.abc import Sequence
from typing import Any

from rest_framework.serializers import Serializer

from gumleaf.centres.models import Centre
from gumleaf.sync.events.services import merge_events, void_events
from gumleaf.sync.events.streams import EVENT_STREAMS
from gumleaf.sync.resources.registry import RESOURCES
from gumleaf.sync.schemas import Row, SyncRowResult
from gumleaf.sync.services import remove_rows, upsert_rows

SYNC_RESOURCE_NAMES = [*RESOURCES, *EVENT_STREAMS]


def get_row_serializer(resource_name: str) -> Serializer[Row]:
    if resource_name in EVENT_STREAMS:
        return EVENT_STREAMS[resource_name].serializer_class()
    return RESOURCES[resource_name].serializer_class()


def upsert_batch(centre: Centre, resource_name: str, rows: Sequence[Any]) -> list[SyncRowResult]:
    if resource_name in EVENT_STREAMS:
        return merge_events(EVENT_STREAMS[resource_name](centre), rows)
    return upsert_rows(RESOURCES[resource_name](centre), rows).results


def remove_batch(
    centre: Centre, resource_name: str, external_ids: Sequence[str]
) -> list[SyncRowResult]:
    if resource_name in EVENT_STREAMS:
        return void_events(EVENT_STREAMS[resource_name](centre), external_ids)
    return remove_rows(RESOURCES[resource_name](centre), external_ids)

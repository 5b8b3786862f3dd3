"""The transactional outbox through which records reach the centre system."""

import logging
from collections.abc import Iterable
from dataclasses import dataclass
from threading import Thread
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from kombu.exceptions import OperationalError

from gumleaf.centre_system.gateway import RecordGateway, get_gateway
from gumleaf.centre_system.models import UNRESOLVED_STATUSES, OutboxEntry, OutboxStatus
from gumleaf.centre_system.tasks import deliver_outbox
from gumleaf.centres.models import Centre
from gumleaf.common.database import release_connection

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class OutboxRecord:
    # Records with the same subject_id are delivered in the order in which they were enqueued.
    subject_id: UUID
    record_id: UUID
    kind: str
    payload: dict[str, Any]


def enqueue_records(centre: Centre, records: Iterable[OutboxRecord]) -> None:
    """Store records in the caller's transaction, unless the gateway takes no records."""
    if not isinstance(get_gateway(), RecordGateway):
        return
    OutboxEntry.objects.bulk_create(
        OutboxEntry(
            centre=centre,
            subject_id=record.subject_id,
            record_id=record.record_id,
            kind=record.kind,
            payload=record.payload,
        )
        for record in records
    )
    _schedule_delivery()


def retry_entries(entries: QuerySet[OutboxEntry]) -> int:
    """Make the rejected and pending entries due now, and return their count."""
    entry_count = entries.filter(status__in=UNRESOLVED_STATUSES).update(
        status=OutboxStatus.PENDING, next_attempt_at=timezone.now()
    )
    _schedule_delivery()
    return entry_count


def discard_entries(entries: QuerySet[OutboxEntry]) -> int:
    """Discard the rejected entries, which unblocks their subjects, and return their count."""
    entry_count = entries.filter(status=OutboxStatus.REJECTED).update(status=OutboxStatus.DISCARDED)
    _schedule_delivery()
    return entry_count


def _schedule_delivery() -> None:
    # Publishing blocks while the broker is unreachable, so it runs outside the request's thread.
    transaction.on_commit(Thread(target=_publish_delivery_task, daemon=True).start, robust=True)


def _publish_delivery_task() -> None:
    try:
        deliver_outbox.apply_async(retry=False)
    except OperationalError:
        logger.warning("The broker is unreachable. The next sweep will deliver the outbox.")
    finally:
        # With CELERY_TASK_ALWAYS_EAGER, the task has opened a connection in this thread.
        release_connection()

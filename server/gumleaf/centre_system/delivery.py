"""Delivers outbox entries. Any number of workers may run this at once."""

import datetime as dt
import time

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from gumleaf.centre_system.gateway import GatewayError, GatewayRejectionError, RecordGateway
from gumleaf.centre_system.models import UNRESOLVED_STATUSES, OutboxEntry, OutboxStatus
from gumleaf.centre_system.payloads import RecordPayload

LEASE_DURATION = dt.timedelta(seconds=60)
FIRST_RETRY_DELAY = dt.timedelta(seconds=10)
MAX_BACKOFF_EXPONENT = 6
MAX_RUN_SECONDS = 50
MAX_CONSECUTIVE_FAILURES = 3


def deliver_due_entries(gateway: RecordGateway) -> None:
    """Deliver until nothing is due. A long or failing run leaves the rest to the next sweep."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    failure_count = 0
    while failure_count < MAX_CONSECUTIVE_FAILURES and time.monotonic() < deadline:
        entry = claim_next_entry()
        if entry is None:
            return
        status = _deliver_entry(gateway, entry)
        failure_count = failure_count + 1 if status == OutboxStatus.PENDING else 0


@transaction.atomic
def claim_next_entry() -> OutboxEntry | None:
    """Lease the oldest due entry that has no unresolved predecessor for its subject.

    If the worker dies, the entry is due again after LEASE_DURATION, with the same idempotency key.
    """
    now = timezone.now()
    predecessors = OutboxEntry.objects.filter(
        subject_id=OuterRef("subject_id"), id__lt=OuterRef("id"), status__in=UNRESOLVED_STATUSES
    )
    entry = (
        OutboxEntry.objects.select_related("centre")
        .select_for_update(skip_locked=True, of=["self"])
        .filter(~Exists(predecessors), status=OutboxStatus.PENDING, next_attempt_at__lte=now)
        .order_by("id")
        .first()
    )
    if entry is not None:
        entry.attempt_count += 1
        entry.next_attempt_at = now + LEASE_DURATION
        entry.save(update_fields=["attempt_count", "next_attempt_at"])
    return entry


def _deliver_entry(gateway: RecordGateway, entry: OutboxEntry) -> OutboxStatus:
    record = RecordPayload(
        idempotency_key=entry.idempotency_key,
        sequence=entry.id,
        subject_id=entry.subject_id,
        record_id=entry.record_id,
        kind=entry.kind,
        data=entry.payload,
    )
    pending_row = OutboxEntry.objects.filter(id=entry.id, status=OutboxStatus.PENDING)
    try:
        gateway.send_record(entry.centre, record)
    except GatewayRejectionError as error:
        pending_row.update(status=OutboxStatus.REJECTED, last_error=error.message)
        return OutboxStatus.REJECTED
    except GatewayError as error:
        delay = FIRST_RETRY_DELAY * 2 ** min(entry.attempt_count - 1, MAX_BACKOFF_EXPONENT)
        pending_row.update(next_attempt_at=timezone.now() + delay, last_error=error.message)
        return OutboxStatus.PENDING
    pending_row.update(status=OutboxStatus.DELIVERED, delivered_at=timezone.now(), last_error="")
    return OutboxStatus.DELIVERED

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Q
from django.utils import timezone

from gumleaf.centre_system.models import UNRESOLVED_STATUSES, OutboxEntry, OutboxStatus
from gumleaf.centres.models import Centre

DELAY_THRESHOLD = dt.timedelta(minutes=30)


@dataclass(frozen=True)
class DeliveryProblems:
    rejected_count: int
    # Entries that are still pending after DELAY_THRESHOLD.
    delayed_count: int


def get_delivery_problems(centres: Sequence[Centre]) -> dict[UUID, DeliveryProblems]:
    """Map centre id to its counts. A centre with no rejected or delayed entry is absent."""
    is_rejected = Q(status=OutboxStatus.REJECTED)
    is_delayed = Q(status=OutboxStatus.PENDING, created_at__lte=timezone.now() - DELAY_THRESHOLD)
    rows = (
        OutboxEntry.objects.filter(centre__in=centres, status__in=UNRESOLVED_STATUSES)
        .filter(is_rejected | is_delayed)
        .values("centre_id")
        .annotate(rejected=Count("id", filter=is_rejected), delayed=Count("id", filter=is_delayed))
    )
    return {row["centre_id"]: DeliveryProblems(row["rejected"], row["delayed"]) for row in rows}

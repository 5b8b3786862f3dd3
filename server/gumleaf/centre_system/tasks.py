import datetime as dt

from celery import shared_task
from django.utils import timezone

from gumleaf.centre_system.delivery import deliver_due_entries
from gumleaf.centre_system.gateway import RecordGateway, get_gateway
from gumleaf.centre_system.models import OutboxEntry

DELIVERED_RETENTION = dt.timedelta(days=30)


@shared_task
def deliver_outbox() -> None:
    """Queued after each save, and periodically as the sweep that makes the retries."""
    gateway = get_gateway()
    if isinstance(gateway, RecordGateway):
        deliver_due_entries(gateway)


@shared_task
def purge_delivered_entries() -> None:
    OutboxEntry.objects.filter(delivered_at__lt=timezone.now() - DELIVERED_RETENTION).delete()

import datetime as dt

from celery import shared_task
from django.utils import timezone

from gumleaf.sync.models import FileImport

UNAPPLIED_RETENTION = dt.timedelta(days=1)


@shared_task
def purge_unapplied_imports() -> None:
    """Delete abandoned uploads, which hold personal data."""
    cutoff = timezone.now() - UNAPPLIED_RETENTION
    FileImport.objects.filter(applied_at=None, created_at__lt=cutoff).delete()

import datetime as dt

from celery import shared_task
from django.utils import timezone

from gumleaf.actions.models import ActionState, PendingAction
from gumleaf.assistant.models import Message

CHAT_RETENTION = dt.timedelta(days=30)


@shared_task
def purge_chat_history() -> None:
    """Delete old messages and never-confirmed cards. Records and confirmed actions are kept."""
    cutoff = timezone.now() - CHAT_RETENTION
    Message.objects.filter(created_at__lt=cutoff).only("id").delete()
    PendingAction.objects.filter(
        created_at__lt=cutoff,
        confirmed_at=None,
        state__in=[ActionState.PROPOSED, ActionState.CANCELLED],
    ).delete()

import uuid

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from gumleaf.centres.models import Centre
from gumleaf.common.models import BaseModel


class CentreConnection(BaseModel):
    """A centre system's access to the sync API."""

    centre = models.OneToOneField(Centre, models.PROTECT, related_name="connection")
    key_hash = models.CharField(max_length=64, unique=True, editable=False)
    last_heartbeat_at = models.DateTimeField(null=True, blank=True, editable=False)

    def __str__(self) -> str:
        return f"Connection of {self.centre}"


class OutboxStatus(models.TextChoices):
    PENDING = "pending"
    DELIVERED = "delivered"
    REJECTED = "rejected"
    DISCARDED = "discarded"


# An entry with one of these statuses blocks the later entries of its subject.
UNRESOLVED_STATUSES = [OutboxStatus.PENDING, OutboxStatus.REJECTED]


class OutboxEntry(models.Model):
    """A record to deliver to the centre system. The sequential id is the delivery order."""

    centre = models.ForeignKey(Centre, models.PROTECT, related_name="+")
    idempotency_key = models.UUIDField(default=uuid.uuid4, editable=False)
    subject_id = models.UUIDField(help_text="The child or staff member that the record is about.")
    record_id = models.UUIDField()
    kind = models.CharField(max_length=60)
    payload = models.JSONField(encoder=DjangoJSONEncoder)
    status = models.CharField(max_length=10, choices=OutboxStatus, default=OutboxStatus.PENDING)
    attempt_count = models.PositiveIntegerField(default=0)
    last_error = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    delivered_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name_plural = "outbox entries"
        indexes = [
            models.Index(
                fields=["subject_id", "id"],
                condition=models.Q(status__in=UNRESOLVED_STATUSES),
                name="outbox_unresolved_by_subject",
            ),
            models.Index(
                fields=["id"],
                condition=models.Q(status=OutboxStatus.PENDING),
                name="outbox_pending",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.record_id}"

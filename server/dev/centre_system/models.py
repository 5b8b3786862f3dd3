from django.db import models
from django.utils import timezone

FIRST_TICKET_NUMBER = 48200


class ReceivedPayload(models.Model):
    idempotency_key = models.CharField(max_length=100, unique=True)
    resource = models.CharField(max_length=20)
    body = models.JSONField()
    received_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["-id"]

    def __str__(self) -> str:
        return f"{self.resource} {self.idempotency_key}"

    @property
    def ticket_number(self) -> str:
        return f"HD-{FIRST_TICKET_NUMBER + self.id}"

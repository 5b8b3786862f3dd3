import datetime as dt

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from gumleaf.accounts.models import User
from gumleaf.common.models import CentreOwnedModel

SEND_TIMEOUT = dt.timedelta(seconds=60)


class ActionKind(models.TextChoices):
    RECORDS = "records"
    MESSAGE = "message"
    INCIDENT = "incident"
    TICKET = "ticket"


class ActionState(models.TextChoices):
    PROPOSED = "proposed"
    CONFIRMED = "confirmed"
    SAVING = "saving"
    DONE = "done"
    FAILED = "failed"
    CANCELLED = "cancelled"


class PendingAction(CentreOwnedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    kind = models.CharField(max_length=10, choices=ActionKind)
    payload = models.JSONField(help_text="The card's content as last shown to the user.")
    state = models.CharField(max_length=10, choices=ActionState, default=ActionState.PROPOSED)
    version = models.PositiveIntegerField(default=1)
    error = models.TextField(blank=True)
    expires_at = models.DateTimeField()
    confirmed_at = models.DateTimeField(null=True, blank=True)
    record_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    is_corrected = models.BooleanField(
        default=False, help_text="One of the saved records has since been voided or replaced."
    )

    class Meta:
        verbose_name = "action"
        indexes = [
            models.Index(fields=["user", "created_at"]),
            models.Index(fields=["centre", "confirmed_at"]),
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()} by {self.user}"

    @property
    def is_expired(self) -> bool:
        return self.state == ActionState.PROPOSED and self.expires_at <= timezone.now()

    @property
    def is_stalled(self) -> bool:
        """Whether a send has run for longer than SEND_TIMEOUT, which means its worker died."""
        return (
            self.state in (ActionState.CONFIRMED, ActionState.SAVING)
            and self.confirmed_at is not None
            and self.confirmed_at + SEND_TIMEOUT <= timezone.now()
        )

    @property
    def current_state(self) -> ActionState:
        return ActionState.FAILED if self.is_stalled else ActionState(self.state)

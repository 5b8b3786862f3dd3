from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from gumleaf.accounts.models import User
from gumleaf.centres.models import Centre


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class Message(models.Model):
    """One turn of a user's conversation. The sequential id gives the order and the page cursor."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    centre = models.ForeignKey(
        Centre,
        models.CASCADE,
        null=True,
        related_name="+",
        help_text='The selected centre. Empty for "All my centres".',
    )
    role = models.CharField(max_length=10, choices=MessageRole)
    request_id = models.UUIDField(help_text="Shared by a request and its reply.")
    content = models.JSONField(help_text="A serialized ChatContent without its action cards.")
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    # The remaining fields are set on replies only.
    effects = models.JSONField(default=dict, help_text="A serialized ReplyEffects.")
    action_ids = ArrayField(models.UUIDField(), default=list)
    required_grants = ArrayField(
        models.CharField(max_length=80),
        default=list,
        help_text='The "<centre id>:<permission>" pairs that a reader of content must hold.',
    )
    calls = models.JSONField(default=list, help_text="The tool calls, for follow-up requests.")
    corrected_reply = models.ForeignKey("self", models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["user", "id"])]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "request_id", "role"], name="message_unique_request"
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_role_display()} message {self.pk}"

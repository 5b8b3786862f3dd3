"""The MessageDraft, IncidentDraft and Ticket rows are created when their action is confirmed."""

from django.db import models
from django.utils import timezone

from gumleaf.accounts.models import User
from gumleaf.centres.models import Centre
from gumleaf.common.models import CentreOwnedModel
from gumleaf.families.models import Child

FIRST_LOCAL_TICKET_NUMBER = 1000


class MessageStatus(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"


class MessageDraft(CentreOwnedModel):
    """One recipient's copy of a message. Its id is the idempotency key."""

    author = models.ForeignKey(User, models.PROTECT, related_name="+")
    child = models.ForeignKey(Child, models.PROTECT, related_name="+")
    recipient_name = models.CharField(max_length=100)
    body = models.TextField()
    status = models.CharField(max_length=10, choices=MessageStatus, default=MessageStatus.DRAFT)

    class Meta:
        verbose_name = "parent message"

    def __str__(self) -> str:
        return f"Message to {self.recipient_name}"


class IncidentStatus(models.TextChoices):
    DRAFT = "draft"
    HANDED_OVER = "handedOver", "Handed over"


class IncidentDraft(CentreOwnedModel):
    """Its id is its action's id, and the idempotency key."""

    author = models.ForeignKey(User, models.PROTECT, related_name="+")
    child = models.ForeignKey(Child, models.PROTECT, related_name="+")
    date = models.DateField()
    occurred_at = models.DateTimeField(null=True, blank=True)
    location = models.CharField(max_length=200, blank=True)
    description = models.TextField()
    injury = models.TextField(blank=True)
    first_aid = models.TextField(blank=True)
    witnesses = models.TextField(blank=True)
    status = models.CharField(max_length=10, choices=IncidentStatus, default=IncidentStatus.DRAFT)

    def __str__(self) -> str:
        return f"Incident draft for {self.child} on {self.date}"


class TicketCategory(models.TextChoices):
    TECHNICAL = "technical", "Technical problem"
    ACCOUNT = "account", "Sign-in and access"
    BILLING = "billing", "Fees and subsidy"
    ENROLMENTS = "enrolments", "Enrolments and bookings"
    STAFFING = "staffing", "Rosters and staff"
    OTHER = "other", "Something else"


class TicketStatus(models.TextChoices):
    DRAFT = "draft"
    LOGGED = "logged"


class Screenshot(CentreOwnedModel):
    uploaded_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    image = models.FileField(upload_to="screenshots/")

    def __str__(self) -> str:
        return f"Screenshot from {self.uploaded_by}"


class Ticket(models.Model):
    """Its sequential id gives the local number. action_id is the idempotency key."""

    centre = models.ForeignKey(Centre, models.PROTECT, related_name="+")
    action_id = models.UUIDField(unique=True, editable=False)
    author = models.ForeignKey(User, models.PROTECT, related_name="+")
    subject = models.CharField(max_length=200)
    description = models.TextField()
    category = models.CharField(max_length=20, choices=TicketCategory)
    screenshot = models.ForeignKey(
        Screenshot, models.PROTECT, null=True, blank=True, related_name="tickets"
    )
    external_number = models.CharField("ticket number", max_length=200, blank=True)
    status = models.CharField(max_length=10, choices=TicketStatus, default=TicketStatus.DRAFT)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    def __str__(self) -> str:
        return self.subject

    @property
    def local_number(self) -> str:
        return f"GL-{FIRST_LOCAL_TICKET_NUMBER + self.id}"

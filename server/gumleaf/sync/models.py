from django.db import models

from gumleaf.accounts.models import User
from gumleaf.common.models import CentreOwnedModel


class ResourceName(models.TextChoices):
    CHILDREN = "children"
    CONTACTS = "contacts"
    HEALTH_ALERTS = "health_alerts", "Health alerts"
    BOOKINGS = "bookings"
    STAFF = "staff"
    SHIFTS = "shifts"
    LEAVE = "leave"
    CERTIFICATES = "certificates"
    BALANCES = "balances"


class FileImport(CentreOwnedModel):
    """A file uploaded to the admin site. Any machine can serve its preview and apply it."""

    resource = models.CharField("kind of records", max_length=20, choices=ResourceName)
    file_name = models.CharField(max_length=255)
    # Emptied once the import is applied.
    content = models.BinaryField()
    uploaded_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    applied_at = models.DateTimeField(null=True, blank=True)
    summary = models.CharField("result", max_length=200, default="Not imported yet")

    class Meta:
        verbose_name = "import"

    def __str__(self) -> str:
        return self.file_name

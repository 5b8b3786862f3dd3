from django.db import models

from gumleaf.centres.models import Centre
from gumleaf.common.models import BaseModel


class CentreConnection(BaseModel):
    """A centre system's access to the sync API."""

    centre = models.OneToOneField(Centre, models.PROTECT, related_name="connection")
    key_hash = models.CharField(max_length=64, unique=True, editable=False)
    last_heartbeat_at = models.DateTimeField(null=True, blank=True, editable=False)

    def __str__(self) -> str:
        return f"Connection of {self.centre}"

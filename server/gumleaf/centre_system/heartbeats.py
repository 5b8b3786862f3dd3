import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from gumleaf.centre_system.models import CentreConnection
from gumleaf.centres.models import Centre

HEARTBEAT_TIMEOUT = dt.timedelta(minutes=10)


def get_stale_heartbeats(centres: Sequence[Centre]) -> dict[UUID, dt.datetime | None]:
    """Map centre id to last_heartbeat_at for each connection silent for HEARTBEAT_TIMEOUT."""
    connections = CentreConnection.objects.filter(
        centre__in=centres, last_heartbeat_at__lte=timezone.now() - HEARTBEAT_TIMEOUT
    )
    return dict(connections.values_list("centre_id", "last_heartbeat_at"))

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q

from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import AgeBand, Centre, Room
from gumleaf.common.collections import group_by


def get_rooms_by_centre(
    centres: Sequence[Centre], *, include_inactive: bool = False
) -> defaultdict[UUID, list[Room]]:
    """Return each centre's rooms, youngest age band first."""
    rooms = Room.objects.filter(centre__in=centres)
    if not include_inactive:
        rooms = rooms.filter(is_active=True)
    ordered_rooms = sorted(rooms, key=lambda room: AgeBand.values.index(room.age_band))
    return group_by(ordered_rooms, lambda room: room.centre_id)


def build_day_filter(centres: Sequence[Centre], date: dt.date | None = None) -> Q:
    """Match rows of the centres on date, which defaults to each centre's own current date."""
    condition = Q(pk__in=[])
    for day, day_centres in group_by(
        centres, lambda centre: date or get_local_date(centre)
    ).items():
        condition |= Q(centre__in=day_centres, date=day)
    return condition

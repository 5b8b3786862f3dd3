import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from gumleaf.attendance.models import AttendanceInterval, Booking
from gumleaf.attendance.selectors import get_absent_child_ids
from gumleaf.care.models import CareEvent, CareEventType
from gumleaf.care.selectors import CareDay
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.selectors import build_day_filter
from gumleaf.common.collections import group_by
from gumleaf.families.models import Child, HealthAlert
from gumleaf.reports.floor.child_status import ChildDay

# An older child counts as wearing nappies only if one was recorded within NAPPY_HISTORY.
NAPPY_AGE_LIMIT_MONTHS = 24
NAPPY_HISTORY = dt.timedelta(days=7)


def load_child_days(
    centres: Sequence[Centre], children: QuerySet[Child], date: dt.date | None = None
) -> list[ChildDay]:
    """Return each child's day in a fixed number of queries. date defaults to the centre's today."""
    now = timezone.now()
    day_filter = build_day_filter(centres, date)
    intervals = AttendanceInterval.objects.filter(day_filter, child__in=children)
    events = CareEvent.objects.filter(day_filter, child__in=children)
    bookings = Booking.objects.filter(day_filter, child__in=children)
    alerts = HealthAlert.objects.filter(centre__in=centres, child__in=children)

    intervals_by_child = group_by(intervals, lambda interval: interval.child_id)
    events_by_child = group_by(events, lambda event: event.child_id)
    alerts_by_child = group_by(alerts, lambda alert: alert.child_id)
    booked_room_ids = dict(bookings.values_list("child_id", "room_id"))
    absent_ids = get_absent_child_ids(centres, date)
    recently_changed_ids = _get_recently_changed_ids(children, now)
    centres_by_id = {centre.id: centre for centre in centres}

    days = []
    for child in children:
        centre = centres_by_id[child.centre_id]
        local_date = date or get_local_date(centre, now)
        is_infant = child.get_age_months(local_date) < NAPPY_AGE_LIMIT_MONTHS
        days.append(
            ChildDay(
                centre=centre,
                child=child,
                date=local_date,
                now=now,
                care=CareDay(events_by_child[child.id], intervals_by_child[child.id]),
                booked_room_id=booked_room_ids.get(child.id),
                is_absent=child.id in absent_ids,
                wears_nappies=is_infant or child.id in recently_changed_ids,
                health_alerts=alerts_by_child[child.id],
            )
        )
    return days


def _get_recently_changed_ids(children: QuerySet[Child], now: dt.datetime) -> set[UUID]:
    nappies = CareEvent.objects.filter(
        child=OuterRef("id"), type=CareEventType.NAPPY, date__gte=(now - NAPPY_HISTORY).date()
    )
    return set(children.filter(Exists(nappies)).values_list("id", flat=True))

import datetime as dt
from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Window
from django.db.models.functions import RowNumber
from django.utils import timezone

from gumleaf.attendance.models import AttendanceInterval, Booking
from gumleaf.attendance.selectors import get_absent_child_ids
from gumleaf.care.models import CareEvent, CareEventType
from gumleaf.care.selectors import CareDay
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.selectors import build_day_filter
from gumleaf.common.collections import group_by
from gumleaf.families.models import Child, Contact, HealthAlert
from gumleaf.reports.floor.child_status import ChildDay

# An older child counts as wearing nappies only if one was recorded within NAPPY_HISTORY.
NAPPY_AGE_LIMIT_MONTHS = 24
NAPPY_HISTORY = dt.timedelta(days=7)


def load_child_days(
    centres: Sequence[Centre], child_filter: Q | None = None, date: dt.date | None = None
) -> list[ChildDay]:
    """Return each child's day in a fixed number of queries. date defaults to the centre's today."""
    now = timezone.now()
    recent_nappies = CareEvent.objects.filter(
        child=OuterRef("id"), type=CareEventType.NAPPY, date__gte=(now - NAPPY_HISTORY).date()
    )
    restrictions = Contact.objects.filter(child=OuterRef("id")).exclude(collection_restriction="")
    children = (
        Child.objects.filter(child_filter or Q(), centre__in=centres)
        .only("centre_id", "room_id", "first_name", "last_name", "date_of_birth", "is_active")
        .annotate(has_recent_nappy=Exists(recent_nappies), has_restriction=Exists(restrictions))
    )
    day_filter = build_day_filter(centres, date)
    if child_filter:
        day_filter &= Q(child__in=[child.id for child in children])

    intervals = AttendanceInterval.objects.filter(day_filter).only(
        "child_id", "room_id", "started_at", "ended_at", "ends_with_sign_out"
    )
    events = _select_latest_events(CareEvent.objects.filter(day_filter))
    alerts = HealthAlert.objects.filter(centre__in=centres)
    intervals_by_child = group_by(intervals, lambda interval: interval.child_id)
    events_by_child = group_by(events, lambda event: event.child_id)
    alerts_by_child = group_by(alerts, lambda alert: alert.child_id)
    booked_room_ids = dict(Booking.objects.filter(day_filter).values_list("child_id", "room_id"))
    absent_ids = get_absent_child_ids(centres, date)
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
                wears_nappies=is_infant or child.has_recent_nappy,
                health_alerts=alerts_by_child[child.id],
                has_collection_restriction=child.has_restriction,
            )
        )
    return days


def build_room_filter(centres: Sequence[Centre], room_id: UUID, date: dt.date | None = None) -> Q:
    """Match the children who are enrolled in the room, or are booked or have been in it on date."""
    room_filter = build_day_filter(centres, date) & Q(room_id=room_id)
    return (
        Q(room_id=room_id)
        | Q(id__in=Booking.objects.filter(room_filter).values("child_id"))
        | Q(id__in=AttendanceInterval.objects.filter(room_filter).values("child_id"))
    )


def _select_latest_events(events: QuerySet[CareEvent]) -> Iterable[CareEvent]:
    """Keep each child's latest event of each type, in time order."""
    recency = Window(
        RowNumber(), partition_by=["child", "type"], order_by=["-occurred_at", "-created_at"]
    )
    return (
        events.alias(recency=recency)
        .filter(recency=1)
        .only("child_id", "type", "occurred_at", "amount_ml", "meal_type")
    )

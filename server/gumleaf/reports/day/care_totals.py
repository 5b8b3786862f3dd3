"""Adds up a day's care records for each child."""

import datetime as dt
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import fields
from uuid import UUID

from django.db.models import Count, Q, Sum
from django.utils import timezone

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.care.models import CareEvent, CareEventType
from gumleaf.care.sequence import Sleep, replay_care_events
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.common.collections import group_by
from gumleaf.reports.day.schemas import CareTotals


def get_care_totals(
    centres: Sequence[Centre],
    record_filter: Q,
    intervals_by_child: Mapping[UUID, Sequence[AttendanceInterval]],
) -> dict[UUID, CareTotals]:
    """Total the records that match record_filter, for each child id in intervals_by_child."""
    events = CareEvent.objects.filter(record_filter)
    counts: Counter[tuple[UUID, str]] = Counter()
    millilitres: Counter[UUID] = Counter()
    for child_id, event_type, event_count, total_ml in events.values_list(
        "child_id", "type"
    ).annotate(event_count=Count("*"), total_ml=Sum("amount_ml", default=0)):
        counts[child_id, event_type] = event_count
        millilitres[child_id] += total_ml

    sleep_events = events.filter(type__in=[CareEventType.SLEEP_START, CareEventType.SLEEP_END])
    sleep_events_by_child = group_by(
        sleep_events.only("child_id", "type", "occurred_at"), lambda event: event.child_id
    )
    today_by_centre = {centre.id: get_local_date(centre) for centre in centres}

    totals = {}
    for child_id, intervals in intervals_by_child.items():
        sleeps = replay_care_events(sleep_events_by_child[child_id], intervals).sleeps
        is_today = intervals[0].date == today_by_centre[intervals[0].centre_id]
        totals[child_id] = CareTotals(
            sleep_count=len(sleeps),
            sleep_minutes=sum(_get_sleep_minutes(sleep, is_today) for sleep in sleeps),
            meal_count=counts[child_id, CareEventType.MEAL],
            bottle_count=counts[child_id, CareEventType.BOTTLE],
            bottle_ml=millilitres[child_id],
            nappy_count=counts[child_id, CareEventType.NAPPY],
            toilet_count=counts[child_id, CareEventType.TOILET],
        )
    return totals


def sum_care_totals(totals: Sequence[CareTotals]) -> CareTotals:
    return CareTotals(
        **{
            field.name: sum(getattr(entry, field.name) for entry in totals)
            for field in fields(CareTotals)
        }
    )


def _get_sleep_minutes(sleep: Sleep, is_today: bool) -> int:
    if sleep.ended_at is None and not is_today:
        return 0
    return ((sleep.ended_at or timezone.now()) - sleep.started_at) // dt.timedelta(minutes=1)

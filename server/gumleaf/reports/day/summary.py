"""The end-of-day summary. A child is listed in the room that they were signed in to."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre, Room
from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.centres.selectors import build_day_filter, get_rooms_by_centre
from gumleaf.common.collections import group_by
from gumleaf.reports.day.care_totals import get_care_totals, sum_care_totals
from gumleaf.reports.day.schemas import CareTotals, ChildDaySummary, RoomSummary, SummaryReport

# Half of all departures are later than the usual (median) time.
SIGN_OUT_GRACE_PERIOD = dt.timedelta(minutes=60)


def build_summary_reports(
    centres: Sequence[Centre], date: dt.date | None = None, room_id: UUID | None = None
) -> list[SummaryReport]:
    """Return one report for each centre. date defaults to each centre's own, room_id to all."""
    rooms_by_centre = get_rooms_by_centre(centres, include_inactive=True)
    children_by_room = _summarize_children(centres, _build_record_filter(centres, date, room_id))
    return [
        SummaryReport(
            centre=CentreReference.from_centre(centre),
            generated_at=timezone.now(),
            date=date or get_local_date(centre),
            rooms=[
                _summarize_room(room, children_by_room[room.id])
                for room in rooms_by_centre[centre.id]
                if room_id in (None, room.id) and (room.is_active or children_by_room[room.id])
            ],
        )
        for centre in centres
    ]


def _build_record_filter(
    centres: Sequence[Centre], date: dt.date | None, room_id: UUID | None
) -> Q:
    """Match the day's rows, of all children or of those who spent time in room_id."""
    day_filter = build_day_filter(centres, date)
    if room_id is None:
        return day_filter
    room_intervals = AttendanceInterval.objects.filter(day_filter, room_id=room_id)
    return day_filter & Q(child__in=room_intervals.values("child"))


def _summarize_room(room: Room, children: Sequence[ChildDaySummary]) -> RoomSummary:
    return RoomSummary(
        room=RoomReference.from_room(room),
        missing_sign_out_count=sum(child.is_sign_out_missing for child in children),
        care=sum_care_totals([child.care for child in children]),
        children=sorted(children, key=lambda child: (not child.is_sign_out_missing, child.name)),
    )


def _summarize_children(
    centres: Sequence[Centre], record_filter: Q
) -> defaultdict[UUID, list[ChildDaySummary]]:
    centres_by_id = {centre.id: centre for centre in centres}
    day_intervals = AttendanceInterval.objects.filter(record_filter)
    intervals_by_child = group_by(
        day_intervals.select_related("child"), lambda interval: interval.child_id
    )
    care_totals = get_care_totals(centres, record_filter, intervals_by_child)

    children_by_room: defaultdict[UUID, list[ChildDaySummary]] = defaultdict(list)
    for child_id, intervals in intervals_by_child.items():
        centre = centres_by_id[intervals[0].centre_id]
        summary = _summarize_child(centre, intervals, care_totals[child_id])
        children_by_room[intervals[0].room_id].append(summary)
    return children_by_room


def _summarize_child(
    centre: Centre, intervals: Sequence[AttendanceInterval], care: CareTotals
) -> ChildDaySummary:
    first, last = intervals[0], intervals[-1]
    _, usual_leave = first.child.get_expected_times(centre.opens_at, centre.closes_at)
    return ChildDaySummary(
        id=first.child_id,
        name=first.child.full_name,
        signed_in_at=first.started_at,
        signed_out_at=last.ended_at,
        usual_leave=usual_leave,
        is_sign_out_missing=last.ended_at is None
        and timezone.now() >= _get_sign_out_deadline(centre, last, usual_leave),
        care=care,
    )


def _get_sign_out_deadline(
    centre: Centre, open_interval: AttendanceInterval, usual_leave: dt.time
) -> dt.datetime:
    """Return when a child who is still signed in is taken to have a missing sign-out."""
    closes_at = dt.datetime.combine(open_interval.date, centre.closes_at, centre.tzinfo)
    leaves_at = dt.datetime.combine(open_interval.date, usual_leave, centre.tzinfo)
    if open_interval.started_at >= leaves_at:
        return closes_at
    return min(leaves_at + SIGN_OUT_GRACE_PERIOD, closes_at)

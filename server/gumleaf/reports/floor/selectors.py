import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from gumleaf.accounts.models import CentreMembership
from gumleaf.centres.models import Centre, Room
from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.centres.selectors import get_rooms_by_centre
from gumleaf.common.collections import group_by
from gumleaf.common.errors import AccessDeniedError
from gumleaf.families.models import Child
from gumleaf.families.selectors import get_centre_ids_with_health_data
from gumleaf.reports.floor.child_days import build_room_filter, load_child_days
from gumleaf.reports.floor.child_status import ChildDay, describe_child_day, get_task_interval
from gumleaf.reports.floor.schemas import (
    CareTask,
    ChildStatusReport,
    DueTask,
    RoomStatus,
    RoomStatusReport,
)
from gumleaf.reports.floor.timeline import build_child_timeline


def build_room_status_reports(
    centres: Sequence[Centre], room_id: UUID | None = None
) -> list[RoomStatusReport]:
    """Return each centre's rooms as they are now, or only the room with room_id."""
    rooms = [
        room
        for centre_rooms in get_rooms_by_centre(centres).values()
        for room in centre_rooms
        if room_id in (None, room.id)
    ]
    child_filter = None
    if room_id:
        if not rooms:
            raise AccessDeniedError
        centres = [centre for centre in centres if centre.id == rooms[0].centre_id]
        child_filter = build_room_filter(centres, room_id)

    days = [
        day
        for day in load_child_days(centres, child_filter)
        if day.child.is_active or day.care.intervals
    ]
    days_by_room = group_by(days, lambda day: day.room_id)
    rooms_by_centre = group_by(rooms, lambda room: room.centre_id)
    centre_ids_with_health_data = get_centre_ids_with_health_data(centres)
    return [
        RoomStatusReport(
            centre=CentreReference.from_centre(centre),
            generated_at=timezone.now(),
            has_health_data=centre.id in centre_ids_with_health_data,
            rooms=[
                _describe_room(centre, room, days_by_room[room.id])
                for room in rooms_by_centre[centre.id]
            ],
        )
        for centre in centres
    ]


def build_child_status_report(
    membership: CentreMembership, child: Child, date: dt.date | None = None
) -> ChildStatusReport:
    centre = membership.centre
    [day] = load_child_days([centre], Q(id=child.id), date)
    return ChildStatusReport(
        centre=CentreReference.from_centre(centre),
        generated_at=day.now,
        date=day.date,
        has_health_data=bool(get_centre_ids_with_health_data([centre])),
        room=RoomReference.from_room(Room.objects.get(id=day.room_id)),
        child=describe_child_day(day),
        timeline=build_child_timeline(membership, child, day.date),
    )


def _describe_room(centre: Centre, room: Room, days: Sequence[ChildDay]) -> RoomStatus:
    due_tasks = []
    for task in CareTask:
        if due_days := [day for day in days if task in day.due_tasks]:
            due_tasks.append(
                DueTask(
                    task=task,
                    child_ids=[day.child.id for day in due_days],
                    last_done_at=min(day.last_done_times[task] for day in due_days),
                )
            )
    check_interval = get_task_interval(centre, CareTask.SLEEP_CHECK)
    return RoomStatus(
        room=RoomReference.from_room(room),
        children=[describe_child_day(day) for day in days],
        due_tasks=due_tasks,
        next_sleep_check_at=min(
            (day.open_sleep.last_checked_at + check_interval for day in days if day.open_sleep),
            default=None,
        ),
    )

import datetime as dt
from collections.abc import Iterable
from statistics import median

from celery import shared_task

from gumleaf.attendance.models import Attendance
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.common.collections import group_by
from gumleaf.families.models import Child

RECENT_PERIOD = dt.timedelta(weeks=4)


@shared_task
def update_usual_times() -> None:
    """Set each child's usual times to the medians of the complete days in RECENT_PERIOD."""
    for centre in Centre.objects.all():
        _update_centre(centre)


def _update_centre(centre: Centre) -> None:
    recent_attendances = Attendance.objects.filter(
        centre=centre, date__gte=get_local_date(centre) - RECENT_PERIOD, sign_out_at__isnull=False
    )
    attendances_by_child = group_by(recent_attendances, lambda attendance: attendance.child_id)
    children = list(Child.objects.filter(centre=centre, is_active=True))
    for child in children:
        attendances = attendances_by_child[child.id]
        child.usual_arrive = _get_median_time(centre, (row.sign_in_at for row in attendances))
        child.usual_leave = _get_median_time(centre, (row.sign_out_at for row in attendances))
    Child.objects.bulk_update(children, ["usual_arrive", "usual_leave"], batch_size=500)


def _get_median_time(centre: Centre, instants: Iterable[dt.datetime | None]) -> dt.time | None:
    local_times = [instant.astimezone(centre.tzinfo) for instant in instants if instant]
    if not local_times:
        return None
    hour, minute = divmod(round(median(time.hour * 60 + time.minute for time in local_times)), 60)
    return dt.time(hour, minute)

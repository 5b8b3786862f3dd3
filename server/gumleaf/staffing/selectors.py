from collections.abc import Sequence

from django.utils import timezone

from gumleaf.accounts.models import CentreMembership
from gumleaf.centres.clock import get_day_end, get_day_start, get_local_date
from gumleaf.centres.models import Centre, Room
from gumleaf.centres.selectors import build_day_filter
from gumleaf.staffing.models import ResponsiblePersonLog, StaffInterval, StaffShift


def list_open_staff_intervals(centres: Sequence[Centre]) -> list[StaffInterval]:
    """Return one interval, with its user and attendance, for each staff member on site now."""
    return list(
        StaffInterval.objects.filter(build_day_filter(centres), ended_at=None).select_related(
            "user", "attendance"
        )
    )


def list_current_responsible_persons(centres: Sequence[Centre]) -> list[ResponsiblePersonLog]:
    periods = ResponsiblePersonLog.objects.filter(build_day_filter(centres), ended_at=None)
    return list(periods.select_related("user"))


def find_current_shift(membership: CentreMembership) -> StaffShift | None:
    """Return today's first shift that has not ended, else today's last."""
    centre = membership.centre
    today = get_local_date(centre)
    shifts = list(
        StaffShift.objects.select_related("room").filter(
            centre=centre,
            user_id=membership.user_id,
            starts_at__gte=get_day_start(centre, today),
            starts_at__lt=get_day_end(centre, today),
        )
    )
    last_shift = shifts[-1] if shifts else None
    return next((shift for shift in shifts if shift.ends_at > timezone.now()), last_shift)


def find_user_room(membership: CentreMembership) -> Room | None:
    """Return the room that the user is signed in to, else is rostered in, else their default."""
    interval = (
        StaffInterval.objects.select_related("room")
        .filter(build_day_filter([membership.centre]), user_id=membership.user_id, ended_at=None)
        .first()
    )
    if interval and interval.room:
        return interval.room
    shift = find_current_shift(membership)
    return shift.room if shift and shift.room else membership.default_room

from collections.abc import Sequence
from uuid import UUID

from gumleaf.accounts.models import CentreMembership
from gumleaf.centres.models import Centre
from gumleaf.centres.selectors import build_day_filter
from gumleaf.staffing.models import ResponsiblePersonLog, StaffInterval
from gumleaf.staffing.roster import get_roster_days, get_user_room_ids, select_current_shift
from gumleaf.staffing.schemas import RosterShift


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


def find_current_shift(membership: CentreMembership) -> RosterShift | None:
    days = get_roster_days([membership.centre], user_ids=[membership.user_id])
    return select_current_shift(days[membership.centre_id], membership.user_id)


def find_user_room_id(membership: CentreMembership) -> UUID | None:
    return get_user_room_ids([membership])[membership.centre_id]

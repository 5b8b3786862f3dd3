from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet

from gumleaf.accounts.models import CentreMembership
from gumleaf.centres.models import Centre
from gumleaf.centres.selectors import build_day_filter
from gumleaf.staffing.models import ResponsiblePersonLog, StaffInterval
from gumleaf.staffing.roster import get_roster_days, get_user_room_ids, select_current_shift
from gumleaf.staffing.schemas import RosterShift


def select_staff_intervals(centres: Sequence[Centre]) -> QuerySet[StaffInterval]:
    """Return today's intervals in time order, with the user's name, room name and sign-in time."""
    own_fields = ("centre_id", "activity", "started_at", "ended_at")
    return (
        StaffInterval.objects.filter(build_day_filter(centres))
        .select_related("user", "room", "attendance")
        .only(*own_fields, "user__display_name", "room__name", "attendance__sign_in_at")
    )


def list_open_staff_intervals(centres: Sequence[Centre]) -> list[StaffInterval]:
    """Return one interval for each staff member on site now."""
    return list(select_staff_intervals(centres).filter(ended_at=None))


def list_current_responsible_persons(centres: Sequence[Centre]) -> list[ResponsiblePersonLog]:
    periods = ResponsiblePersonLog.objects.filter(build_day_filter(centres), ended_at=None)
    return list(periods.select_related("user"))


def find_current_shift(membership: CentreMembership) -> RosterShift | None:
    days = get_roster_days([membership.centre], user_ids=[membership.user_id])
    return select_current_shift(days[membership.centre_id], membership.user_id)


def find_user_room_id(membership: CentreMembership) -> UUID | None:
    return get_user_room_ids([membership])[membership.centre_id]

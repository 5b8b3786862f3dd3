"""The morning briefing. Without Permission.FULL_BRIEFING it covers the user's room and records."""

import datetime as dt
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from django.utils import timezone

from gumleaf.accounts.models import CentreMembership
from gumleaf.accounts.permissions import Permission, has_permission
from gumleaf.attendance.models import AttendanceInterval
from gumleaf.centre_system.selectors import DeliveryProblems, get_delivery_problems
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.schemas import CentreReference
from gumleaf.centres.selectors import build_day_filter
from gumleaf.common.collections import group_by
from gumleaf.common.schemas import NoteTone
from gumleaf.reports.day import flags
from gumleaf.reports.day.forecast import build_room_forecasts, sum_forecasts
from gumleaf.reports.day.presence import get_forgotten_staff_sign_outs, get_unclosed_child_arrivals
from gumleaf.reports.day.schemas import BriefingFlag, BriefingReport, RoomForecast
from gumleaf.staffing.certificates import EXPIRY_WARNING_PERIOD, list_unrenewed_certificates
from gumleaf.staffing.models import Certificate
from gumleaf.staffing.roster import get_roster_days, get_user_room_ids
from gumleaf.staffing.schemas import ForgottenSignOut, RosterShift
from gumleaf.staffing.selectors import list_current_responsible_persons


@dataclass(frozen=True, kw_only=True)
class BriefingData:
    """Everything that one centre's briefing is built from."""

    centre: Centre
    date: dt.date
    is_whole_centre: bool
    needs_responsible_person: bool
    forecasts: Sequence[RoomForecast]
    shifts: Sequence[RosterShift]
    certificates: Sequence[Certificate]
    staff_sign_outs: Sequence[ForgottenSignOut]
    unclosed_arrivals_by_room: Mapping[UUID, Sequence[AttendanceInterval]]
    delivery_problems: DeliveryProblems | None


def build_briefing_reports(
    memberships: Sequence[CentreMembership], date: dt.date | None = None
) -> list[BriefingReport]:
    """Return one report for each of one user's memberships. date defaults to each centre's own."""
    centres = [membership.centre for membership in memberships]
    days = get_roster_days(centres, date)
    room_ids = get_user_room_ids(memberships, date)
    forecasts = build_room_forecasts(centres, days, date)
    expires_by = max(day.date for day in days.values()) + EXPIRY_WARNING_PERIOD
    certificates = group_by(
        list_unrenewed_certificates(centres, expires_by), lambda certificate: certificate.centre_id
    )
    unsupervised_ids = _get_centre_ids_needing_responsible_person(centres)
    staff_sign_outs = get_forgotten_staff_sign_outs(centres)
    unclosed_arrivals = get_unclosed_child_arrivals(centres)
    delivery_problems = get_delivery_problems(centres)

    reports = []
    for membership, centre in zip(memberships, centres, strict=True):
        data = BriefingData(
            centre=centre,
            date=days[centre.id].date,
            is_whole_centre=True,
            needs_responsible_person=centre.id in unsupervised_ids,
            forecasts=forecasts[centre.id],
            shifts=days[centre.id].shifts,
            certificates=certificates[centre.id],
            staff_sign_outs=staff_sign_outs[centre.id],
            unclosed_arrivals_by_room=unclosed_arrivals,
            delivery_problems=delivery_problems.get(centre.id),
        )
        if not has_permission(membership, Permission.FULL_BRIEFING):
            data = _restrict_to_user(data, membership.user_id, room_ids[centre.id])
        reports.append(_build_report(data))
    return reports


def _get_centre_ids_needing_responsible_person(centres: Sequence[Centre]) -> set[UUID]:
    intervals = AttendanceInterval.objects.filter(build_day_filter(centres), ended_at=None)
    occupied_ids = set(intervals.order_by().values_list("centre_id", flat=True).distinct())
    return occupied_ids - {period.centre_id for period in list_current_responsible_persons(centres)}


def _restrict_to_user(data: BriefingData, user_id: UUID, room_id: UUID | None) -> BriefingData:
    return replace(
        data,
        is_whole_centre=False,
        forecasts=[forecast for forecast in data.forecasts if forecast.room.id == room_id],
        shifts=[shift for shift in data.shifts if room_id and shift.room_id == room_id],
        certificates=[entry for entry in data.certificates if entry.user_id == user_id],
        staff_sign_outs=[entry for entry in data.staff_sign_outs if entry.staff_id == user_id],
        delivery_problems=None,
    )


def _build_report(data: BriefingData) -> BriefingReport:
    today = get_local_date(data.centre)
    return BriefingReport(
        centre=CentreReference.from_centre(data.centre),
        generated_at=timezone.now(),
        today=today,
        date=data.date,
        is_whole_centre=data.is_whole_centre,
        flags=sorted(_generate_flags(data, today), key=lambda flag: flag.tone != NoteTone.DANGER),
        booked_count=sum(forecast.booked_count for forecast in data.forecasts),
        hours=sum_forecasts(data.forecasts),
        rooms=list(data.forecasts),
    )


def _generate_flags(data: BriefingData, today: dt.date) -> Iterator[BriefingFlag]:
    if data.needs_responsible_person and data.date == today:
        yield flags.NO_RESPONSIBLE_PERSON_FLAG
    for forecast in data.forecasts:
        yield from flags.flag_forecast(data.centre, forecast)
    yield from flags.flag_vacant_shifts(
        data.centre, data.date, data.shifts, can_see_leave=data.is_whole_centre
    )
    yield from flags.flag_certificates(data.certificates, today, data.date)
    for forecast in data.forecasts:
        arrivals = data.unclosed_arrivals_by_room[forecast.room.id]
        yield from flags.flag_child_sign_outs(forecast.room, arrivals)
    yield from flags.flag_staff_sign_outs(data.staff_sign_outs)
    if data.delivery_problems:
        yield from flags.flag_delivery_problems(data.delivery_problems)

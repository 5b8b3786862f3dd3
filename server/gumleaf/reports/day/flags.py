"""Builds the briefing's items that need action."""

import datetime as dt
from collections.abc import Iterable, Iterator
from itertools import groupby

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.centre_system.selectors import DeliveryProblems
from gumleaf.centres.clock import format_time_range
from gumleaf.centres.models import Centre
from gumleaf.centres.schemas import RoomReference
from gumleaf.common.collections import group_by
from gumleaf.common.schemas import NoteTone
from gumleaf.common.text import format_count, format_date
from gumleaf.ratios.notes import NO_RESPONSIBLE_PERSON_NOTE
from gumleaf.reports.day.schemas import BriefingFlag, FlagKind, ForecastHour, RoomForecast
from gumleaf.staffing.certificates import EXPIRY_WARNING_PERIOD
from gumleaf.staffing.models import Certificate
from gumleaf.staffing.schemas import ForgottenSignOut, RosterShift, ShiftCoverage

NO_RESPONSIBLE_PERSON_FLAG = BriefingFlag(
    kind=FlagKind.NO_RESPONSIBLE_PERSON,
    tone=NoteTone.DANGER,
    title="No Responsible Person",
    text=NO_RESPONSIBLE_PERSON_NOTE.text,
)

_EXPIRY_PHRASES = {-1: "expired yesterday", 0: "expires today", 1: "expires tomorrow"}


def flag_forecast(centre: Centre, forecast: RoomForecast) -> Iterator[BriefingFlag]:
    """Yield one flag for each run of consecutive short hours, with its worst hour's figures."""
    room = forecast.room
    if any(entry.required_count is None for entry in forecast.hours):
        yield BriefingFlag(
            kind=FlagKind.MISSING_RULE,
            tone=NoteTone.DANGER,
            title=f"No forecast for {room.name}",
            text="A ratio rule is missing. Ask your administrator to add it.",
            room_id=room.id,
        )
    for is_short, run in groupby(forecast.hours, lambda entry: entry.missing_count > 0):
        if is_short:
            yield _flag_short_hours(centre, room, list(run))


def _flag_short_hours(
    centre: Centre, room: RoomReference, hours: list[ForecastHour]
) -> BriefingFlag:
    worst = max(hours, key=lambda entry: entry.missing_count)
    shortfall = format_count(worst.missing_count, "educator")
    if any(entry.missing_count < worst.missing_count for entry in hours):
        shortfall = f"Up to {shortfall}"
    start, end = dt.time(hours[0].hour), dt.time(hours[-1].hour + 1)
    if start < centre.closes_at < end:
        end = centre.closes_at
    return BriefingFlag(
        kind=FlagKind.FORECAST_BREACH,
        tone=NoteTone.DANGER,
        title=f"{shortfall} short, {start:%H:%M}–{end:%H:%M}",
        text=f"{room.name} needs {worst.required_count}, {worst.rostered_count} rostered",
        room_id=room.id,
        hour=worst.hour,
    )


def flag_vacant_shifts(
    centre: Centre, date: dt.date, shifts: Iterable[RosterShift], *, can_see_leave: bool
) -> Iterator[BriefingFlag]:
    for shift in shifts:
        if shift.coverage == ShiftCoverage.FILLED:
            continue
        text = shift.room_name or "Non-contact time"
        if shift.coverage == ShiftCoverage.ON_LEAVE and can_see_leave:
            text += f" · {shift.staff_name} is on leave"
        yield BriefingFlag(
            kind=FlagKind.VACANT_SHIFT,
            tone=NoteTone.WARNING,
            title=f"Vacant shift, {format_time_range(centre, shift.starts_at, shift.ends_at)}",
            text=text,
            date=date,
            room_id=shift.room_id,
        )


def flag_certificates(
    certificates: Iterable[Certificate], today: dt.date, date: dt.date
) -> Iterator[BriefingFlag]:
    """Flag by the state on date. The wording counts days from today, when the user reads it."""
    for certificate in certificates:
        if certificate.expires_on > date + EXPIRY_WARNING_PERIOD:
            continue
        is_expired = certificate.expires_on < date
        yield BriefingFlag(
            kind=FlagKind.EXPIRED_CERTIFICATE if is_expired else FlagKind.EXPIRING_CERTIFICATE,
            tone=NoteTone.DANGER if is_expired else NoteTone.WARNING,
            title=f"{certificate.kind} {_format_expiry((certificate.expires_on - today).days)}",
            text=certificate.user.display_name,
            date=certificate.expires_on,
            staff_id=certificate.user_id,
        )


def flag_child_sign_outs(
    room: RoomReference, arrivals: Iterable[AttendanceInterval]
) -> Iterator[BriefingFlag]:
    for date, day_arrivals in group_by(arrivals, lambda arrival: arrival.date).items():
        child_count = len(day_arrivals)
        yield BriefingFlag(
            kind=FlagKind.CHILD_SIGN_OUT,
            tone=NoteTone.WARNING,
            title=f"{day_arrivals[0].child.full_name} wasn't signed out"
            if child_count == 1
            else f"{child_count} children weren't signed out",
            text=f"{room.name} · {format_date(date)}",
            date=date,
            room_id=room.id,
        )


def flag_staff_sign_outs(sign_outs: Iterable[ForgottenSignOut]) -> Iterator[BriefingFlag]:
    for sign_out in sign_outs:
        yield BriefingFlag(
            kind=FlagKind.STAFF_SIGN_OUT,
            tone=NoteTone.WARNING,
            title=f"{sign_out.staff_name} didn't sign out",
            text=f"Shift on {format_date(sign_out.date)}",
            date=sign_out.date,
            staff_id=sign_out.staff_id,
        )


def flag_delivery_problems(problems: DeliveryProblems) -> Iterator[BriefingFlag]:
    if problems.rejected_count:
        yield BriefingFlag(
            kind=FlagKind.REJECTED_DELIVERY,
            tone=NoteTone.DANGER,
            title=f"Your centre system rejected {format_count(problems.rejected_count, 'record')}",
            text="Saved in Gumleaf. Your administrator can see why and send again.",
        )
    if problems.delayed_count:
        yield BriefingFlag(
            kind=FlagKind.DELAYED_DELIVERY,
            tone=NoteTone.WARNING,
            title=f"{format_count(problems.delayed_count, 'record')} not in your centre system yet",
            text="Saved in Gumleaf, which keeps trying.",
        )


def _format_expiry(day_count: int) -> str:
    if day_count in _EXPIRY_PHRASES:
        return _EXPIRY_PHRASES[day_count]
    return f"expired {-day_count} days ago" if day_count < 0 else f"expires in {day_count} days"

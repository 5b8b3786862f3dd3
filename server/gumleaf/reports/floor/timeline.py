import datetime as dt

from gumleaf.accounts.models import CentreMembership
from gumleaf.accounts.permissions import Permission, has_permission
from gumleaf.attendance.models import AttendanceEvent
from gumleaf.care.models import CareDetail, CareEvent, MealPortion, MealType
from gumleaf.centres.clock import get_local_date
from gumleaf.families.models import Child
from gumleaf.reports.floor.schemas import TimelineEntry
from gumleaf.staffing.models import StaffEvent

TimelineRecord = AttendanceEvent | CareEvent | StaffEvent


def can_correct_record(membership: CentreMembership, record: TimelineRecord) -> bool:
    if isinstance(record, StaffEvent) and record.user_id != membership.user_id:
        return has_permission(membership, Permission.TEAM)
    if has_permission(membership, Permission.CORRECT_ANY_RECORD):
        return True
    entry_date = get_local_date(membership.centre, record.created_at)
    is_from_today = get_local_date(membership.centre) in (record.date, entry_date)
    return is_from_today and record.recorded_by_id == membership.user_id


def describe_record(membership: CentreMembership, record: TimelineRecord) -> TimelineEntry:
    care = record if isinstance(record, CareEvent) else None
    room = None if isinstance(record, CareEvent) else record.room
    collected_by = record.collected_by if isinstance(record, AttendanceEvent) else ""
    return TimelineEntry(
        id=record.id,
        type=record.type,
        occurred_at=record.occurred_at,
        detail=CareDetail(care.detail) if care and care.detail else None,
        amount_ml=care.amount_ml if care else None,
        meal_portion=MealPortion(care.meal_portion) if care and care.meal_portion else None,
        meal_type=MealType(care.meal_type) if care and care.meal_type else None,
        room_name=room.name if room else None,
        collected_by=collected_by or None,
        recorded_by_name=record.recorded_by.display_name if record.recorded_by else None,
        can_correct=can_correct_record(membership, record),
    )


def build_child_timeline(
    membership: CentreMembership, child: Child, date: dt.date
) -> list[TimelineEntry]:
    attendance_events = AttendanceEvent.objects.filter(child=child, date=date)
    care_events = CareEvent.objects.filter(child=child, date=date)
    records: list[TimelineRecord] = [
        *attendance_events.select_related("recorded_by", "room"),
        *care_events.select_related("recorded_by"),
    ]
    records.sort(key=lambda record: (record.occurred_at, record.created_at))
    return [describe_record(membership, record) for record in records]

"""Live ratios. The number of queries does not depend on the number of centres."""

import datetime as dt
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from django.db.models import Count
from django.utils import timezone

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.centre_system.heartbeats import get_stale_heartbeats
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.schemas import CentreReference
from gumleaf.centres.selectors import build_day_filter, get_rooms_by_centre
from gumleaf.common.schemas import Note
from gumleaf.ratios.evaluation import evaluate_ratio, rank_rooms
from gumleaf.ratios.notes import (
    NO_RESPONSIBLE_PERSON_NOTE,
    build_missing_rule_note,
    build_stale_heartbeat_note,
)
from gumleaf.ratios.rules import build_age_band_expression, load_rule_table
from gumleaf.ratios.schemas import Ratio, RatioReport, ResponsiblePerson
from gumleaf.staffing.models import StaffActivity, StaffInterval
from gumleaf.staffing.selectors import list_current_responsible_persons


def build_ratio_reports(centres: Sequence[Centre]) -> list[RatioReport]:
    """Return one report for each centre, in the order of centres."""
    rooms_by_centre = get_rooms_by_centre(centres, include_inactive=True)
    rule_table = load_rule_table(centres)
    child_counts = _count_children_by_room(centres)
    educator_counts = _count_educators_by_room(centres)
    responsible_persons = get_responsible_persons(centres)
    stale_heartbeats = get_stale_heartbeats(centres)

    reports = []
    for centre in centres:
        rules = rule_table.get_children_per_educator(centre, get_local_date(centre))
        ratios = {
            room: evaluate_ratio(child_counts[room.id], educator_counts[room.id], rules)
            for room in rooms_by_centre[centre.id]
            if room.is_active or child_counts[room.id] or educator_counts[room.id]
        }
        service = evaluate_ratio(
            sum((child_counts[room.id] for room in ratios), Counter[str]()),
            sum(educator_counts[room.id] for room in ratios),
            rules,
        )
        person = responsible_persons.get(centre.id)
        reports.append(
            RatioReport(
                centre=CentreReference.from_centre(centre),
                generated_at=timezone.now(),
                service=service,
                rooms=rank_rooms(ratios),
                has_breach=any(ratio.missing_count for ratio in (service, *ratios.values())),
                responsible_person=person,
                notes=_list_notes(centre, service, person, stale_heartbeats.get(centre.id)),
            )
        )
    return reports


def restrict_to_room(report: RatioReport, room_id: UUID) -> RatioReport:
    """Return the report with one room. The service total still covers every room."""
    return replace(report, rooms=[entry for entry in report.rooms if entry.room.id == room_id])


def get_responsible_persons(centres: Sequence[Centre]) -> dict[UUID, ResponsiblePerson]:
    """Map centre id to the current holder. A centre with no holder is absent."""
    return {
        period.centre_id: ResponsiblePerson(
            id=period.user_id, name=period.user.display_name, since=period.started_at
        )
        for period in list_current_responsible_persons(centres)
    }


def _count_children_by_room(centres: Sequence[Centre]) -> defaultdict[UUID, Counter[str]]:
    rows = (
        AttendanceInterval.objects.filter(build_day_filter(centres), ended_at=None)
        .annotate(age_band=build_age_band_expression())
        .values_list("room_id", "age_band")
        .annotate(child_count=Count("*"))
    )
    counts: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for room_id, age_band, child_count in rows:
        counts[room_id][age_band] = child_count
    return counts


def _count_educators_by_room(centres: Sequence[Centre]) -> Counter[UUID]:
    intervals = StaffInterval.objects.filter(
        build_day_filter(centres), ended_at=None, activity=StaffActivity.IN_ROOM
    )
    return Counter(dict(intervals.values_list("room_id").annotate(educator_count=Count("*"))))


def _list_notes(
    centre: Centre,
    service: Ratio,
    responsible_person: ResponsiblePerson | None,
    stale_heartbeat_at: dt.datetime | None,
) -> list[Note]:
    notes = []
    if service.required_count is None:
        age_bands = [band.age_band for band in service.age_bands if not band.children_per_educator]
        notes.append(build_missing_rule_note(centre, age_bands))
    if service.child_count and responsible_person is None:
        notes.append(NO_RESPONSIBLE_PERSON_NOTE)
    if stale_heartbeat_at:
        notes.append(build_stale_heartbeat_note(centre, stale_heartbeat_at))
    return notes

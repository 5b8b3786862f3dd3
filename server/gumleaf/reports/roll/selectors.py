from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.attendance.selectors import list_open_intervals
from gumleaf.centre_system.heartbeats import get_stale_heartbeats
from gumleaf.centres.models import Centre, Room
from gumleaf.centres.schemas import RoomReference
from gumleaf.centres.selectors import get_rooms_by_centre
from gumleaf.common.collections import group_by
from gumleaf.families.schemas import ContactSheet
from gumleaf.families.selectors import build_contacts_reports
from gumleaf.ratios.notes import build_stale_heartbeat_note
from gumleaf.reports.roll.schemas import EmergencyRollReport, RollGroup, RollStaffMember
from gumleaf.staffing.models import StaffActivity, StaffInterval
from gumleaf.staffing.selectors import list_open_staff_intervals


def build_emergency_rolls(centres: Sequence[Centre]) -> list[EmergencyRollReport]:
    """List every child and staff member who is on site now, by the room that they are in."""
    child_intervals = list_open_intervals(centres)
    child_intervals_by_centre = group_by(child_intervals, lambda interval: interval.centre_id)
    staff_intervals_by_centre = group_by(
        list_open_staff_intervals(centres), lambda interval: interval.centre_id
    )
    contacts_reports = build_contacts_reports(
        centres, child_ids=[interval.child_id for interval in child_intervals]
    )
    rooms_by_centre = get_rooms_by_centre(centres)
    stale_heartbeats = get_stale_heartbeats(centres)

    reports = []
    for centre, contacts_report in zip(centres, contacts_reports, strict=True):
        heartbeat_at = stale_heartbeats.get(centre.id)
        reports.append(
            EmergencyRollReport(
                centre=contacts_report.centre,
                generated_at=timezone.now(),
                has_health_data=contacts_report.has_health_data,
                groups=_build_groups(
                    rooms_by_centre[centre.id],
                    contacts_report.sheets,
                    child_intervals_by_centre[centre.id],
                    staff_intervals_by_centre[centre.id],
                ),
                notes=[build_stale_heartbeat_note(centre, heartbeat_at)] if heartbeat_at else [],
            )
        )
    return reports


def _build_groups(
    rooms: list[Room],
    sheets: list[ContactSheet],
    child_intervals: list[AttendanceInterval],
    staff_intervals: list[StaffInterval],
) -> list[RollGroup]:
    sheets_by_child = {sheet.child.id: sheet for sheet in sheets}
    groups_by_room: dict[UUID | None, RollGroup] = {
        room.id: RollGroup(room=RoomReference.from_room(room), children=[], staff=[])
        for room in rooms
    }
    roomless_group = RollGroup(room=None, children=[], staff=[])

    for child_interval in child_intervals:
        group = groups_by_room.get(child_interval.room_id, roomless_group)
        group.children.append(sheets_by_child[child_interval.child_id])
    for interval in sorted(staff_intervals, key=lambda interval: interval.user.display_name):
        groups_by_room.get(interval.room_id, roomless_group).staff.append(
            RollStaffMember(
                id=interval.user_id,
                name=interval.user.display_name,
                activity=StaffActivity(interval.activity),
            )
        )
    groups = [*groups_by_room.values(), roomless_group]
    return [group for group in groups if group.children or group.staff]

"""Converts saved and voided records to the centre system's contract."""

from typing import Any
from uuid import UUID

from gumleaf.attendance.models import AttendanceEvent, EmergencyRoll
from gumleaf.care.models import CareEvent
from gumleaf.centre_system.outbox import OutboxRecord
from gumleaf.common.models import Record
from gumleaf.communications.identities import identify_row, identify_staff_member
from gumleaf.staffing.models import StaffEvent


def build_outbox_record(record: Record) -> OutboxRecord:
    kind, subject_id, values = _describe_record(record)
    payload = {
        **values,
        "external_id": record.external_id or None,
        "occurred_at": record.occurred_at.isoformat(),
        "recorded_at": record.created_at.isoformat(),
        "recorded_by": record.recorded_by.display_name if record.recorded_by else None,
    }
    if record.voided_at and record.voided_by:
        payload |= {
            "voided_kind": kind,
            "voided_at": record.voided_at.isoformat(),
            "voided_by": record.voided_by.display_name,
        }
        kind = "void"
    return OutboxRecord(subject_id=subject_id, record_id=record.id, kind=kind, payload=payload)


def _describe_record(record: Record) -> tuple[str, UUID, dict[str, Any]]:
    """Return the record's kind, its subject's id and the values particular to its kind."""
    values: dict[str, Any]
    match record:
        case AttendanceEvent():
            values = {
                "type": record.type,
                "child": vars(identify_row(record.child)),
                "room": record.room and vars(identify_row(record.room)),
                "on_behalf_of_parent": record.on_behalf_of_parent,
                "collected_by": record.collected_by or None,
            }
            return "attendance", record.child_id, values
        case CareEvent():
            values = {
                "type": record.type,
                "child": vars(identify_row(record.child)),
                "detail": record.detail or None,
                "amount_ml": record.amount_ml,
                "meal_portion": record.meal_portion or None,
                "meal_type": record.meal_type or None,
            }
            return "care", record.child_id, values
        case StaffEvent():
            member = record.user.memberships.get(centre=record.centre_id)
            values = {
                "type": record.type,
                "staff": vars(identify_staff_member(member)),
                "room": record.room and vars(identify_row(record.room)),
            }
            return "staffAttendance", record.user_id, values
        case EmergencyRoll():
            values = {
                "children": record.children,
                "staff": record.staff,
                "added_names": record.added_names,
            }
            return "emergencyRoll", record.id, values
    raise TypeError(f"record has unsupported type {type(record).__name__}.")

import datetime as dt
from collections.abc import Hashable, Sequence
from typing import Any

from django.db.models import Q

from gumleaf.accounts.models import User
from gumleaf.centres.clock import combine_local_time, get_day_end, get_day_start
from gumleaf.common.errors import RuleViolationError
from gumleaf.staffing.models import Certificate, Leave, StaffShift
from gumleaf.sync.names import normalize_name
from gumleaf.sync.resources.base import Resource
from gumleaf.sync.resources.values import pick_filled_values, pick_values
from gumleaf.sync.schemas import Row
from gumleaf.sync.serializers import (
    SyncCertificateSerializer,
    SyncLeaveSerializer,
    SyncShiftSerializer,
)

VACANCY_WORDS = {"open", "tba", "tbc", "unassigned", "unfilled", "vacant"}


class ShiftResource(Resource[StaffShift]):
    model = StaffShift
    serializer_class = SyncShiftSerializer

    def resolve_values(self, row: Row) -> dict[str, Any]:
        starts_at, ends_at = (
            self._get_instant(row, "start_time"),
            self._get_instant(row, "end_time"),
        )
        if ends_at <= starts_at:
            raise RuleViolationError(
                "end_time", "not_after_start", "A shift must end after it starts. Check am and pm."
            )
        user = self.find_staff_member(row)
        room = self.directory.find_room(row)
        return {
            "user_id": user.id if user else None,
            "room_id": room.id if room else None,
            "starts_at": starts_at,
            "ends_at": ends_at,
        }

    def find_staff_member(self, row: Row) -> User | None:
        is_vacant = normalize_name(row.get("staff_name") or "") in VACANCY_WORDS
        return None if is_vacant else super().find_staff_member(row)

    def get_match_key(self, instance: StaffShift) -> Hashable:
        return instance.user_id or instance.room_id, instance.starts_at

    def is_repeatable(self, instance: StaffShift) -> bool:
        return instance.user_id is None

    def build_range_filter(self, rows: Sequence[Row]) -> Q:
        dates = [row["date"] for row in rows]
        return Q(
            starts_at__gte=get_day_start(self.centre, min(dates)),
            starts_at__lt=get_day_end(self.centre, max(dates)),
        )

    def _get_instant(self, row: Row, field: str) -> dt.datetime:
        try:
            return combine_local_time(self.centre, row["date"], row[field])
        except RuleViolationError as error:
            raise RuleViolationError(field, error.code, error.message) from error


class LeaveResource(Resource[Leave]):
    model = Leave
    serializer_class = SyncLeaveSerializer

    def resolve_values(self, row: Row) -> dict[str, Any]:
        if row["ends_on"] < row["starts_on"]:
            raise RuleViolationError(
                "ends_on", "before_start", "Leave cannot end before it starts."
            )
        return {
            "user_id": self.directory.get_staff_member(row).id,
            **pick_values(row, "starts_on", "ends_on"),
            **pick_filled_values(row, "type"),
        }

    def get_match_key(self, instance: Leave) -> Hashable:
        return instance.user_id, instance.starts_on


class CertificateResource(Resource[Certificate]):
    model = Certificate
    serializer_class = SyncCertificateSerializer

    def resolve_values(self, row: Row) -> dict[str, Any]:
        return {
            "user_id": self.directory.get_staff_member(row).id,
            **pick_values(row, "kind", "expires_on"),
        }

    def get_match_key(self, instance: Certificate) -> Hashable:
        return instance.user_id, normalize_name(instance.kind), instance.expires_on

from collections.abc import Hashable, Sequence
from typing import Any

from django.db.models import Q

from gumleaf.attendance.models import Booking
from gumleaf.sync.resources.base import Resource
from gumleaf.sync.schemas import Row
from gumleaf.sync.serializers import SyncBookingSerializer


class BookingResource(Resource[Booking]):
    model = Booking
    serializer_class = SyncBookingSerializer
    is_match_key_unique = True

    def resolve_values(self, row: Row) -> dict[str, Any]:
        child = self.directory.get_child(row)
        room = self.directory.find_room(row)
        return {
            "child_id": child.id,
            "date": row["date"],
            "room_id": room.id if room else child.room_id,
        }

    def get_match_key(self, instance: Booking) -> Hashable:
        return instance.child_id, instance.date

    def build_range_filter(self, rows: Sequence[Row]) -> Q:
        dates = [row["date"] for row in rows]
        return Q(date__range=(min(dates), max(dates)))

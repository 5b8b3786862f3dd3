"""Fills example requests with names for which the request makes sense right now."""

import datetime as dt
from dataclasses import dataclass
from itertools import cycle

from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.wording import get_short_names
from gumleaf.centres.clock import get_local_now
from gumleaf.centres.selectors import build_day_filter
from gumleaf.reports.floor.child_days import load_child_days
from gumleaf.reports.floor.child_status import ChildDay
from gumleaf.reports.floor.schemas import Presence
from gumleaf.staffing.models import StaffInterval

RECENT_TIME_OFFSET = dt.timedelta(minutes=5)


class NameRotation:
    """Gives a placeholder's next name at each lookup, so that examples do not repeat one child."""

    def __init__(self, names_by_placeholder: dict[str, list[str]]) -> None:
        self._cycles = {key: cycle(names) for key, names in names_by_placeholder.items() if names}

    def __getitem__(self, placeholder: str) -> str:
        return next(self._cycles[placeholder])


@dataclass(frozen=True, kw_only=True)
class ExampleContext:
    names: NameRotation
    # None when the user is not signed in.
    user_activity: str | None
    has_started_shift: bool
    has_children_in_room: bool
    has_sleepers_in_room: bool

    def fill_example(self, example: str) -> str | None:
        """Return None when the centre has no name for one of the example's placeholders."""
        try:
            return example.format_map(self.names)
        except KeyError:
            return None


def load_example_context(scope: ChatScope) -> ExampleContext:
    """Under "All my centres" the names come from the first centre."""
    centre = scope.memberships[0].centre
    rooms = [room for room in scope.rooms if room.centre_id == centre.id]
    rooms.sort(key=lambda room: room != scope.user_room)
    short_names = get_short_names((row.first_name, row.full_name) for row in scope.children)

    def filter_by_room(days: list[ChildDay]) -> list[ChildDay]:
        return [day for day in days if rooms and day.room_id == rooms[0].id]

    def list_names(days: list[ChildDay]) -> list[str]:
        return [short_names[day.child.full_name] for day in filter_by_room(days) or days]

    days = [day for day in load_child_days([centre]) if day.child.is_active]
    awake_days = [day for day in days if day.is_here_now and not day.open_sleep]
    sleeping_days = [day for day in days if day.open_sleep]
    expected_days = [day for day in days if day.presence == Presence.EXPECTED]
    other_centres = [row.centre.name for row in scope.all_memberships if row.centre != centre]
    recent_time = get_local_now(centre) - RECENT_TIME_OFFSET
    names = {
        "child": list_names(awake_days or days),
        "sleeping_child": list_names(sleeping_days or days),
        "expected_child": list_names(expected_days or days),
        "arriving_child": list_names(expected_days),
        "recent_time": [f"{recent_time.hour}:{recent_time.minute // 5 * 5:02}"],
        "room": [room.name for room in rooms[:1]],
        "other_room": [room.name for room in rooms[1:2]],
        "other_centre": other_centres,
        "all_centres": ["all my centres"] if other_centres else [],
    }
    day_filter = build_day_filter([row.centre for row in scope.memberships])
    user_intervals = StaffInterval.objects.filter(day_filter, user=scope.user)
    activities = [interval.activity for interval in user_intervals if interval.ended_at is None]
    return ExampleContext(
        names=NameRotation(names),
        user_activity=activities[0] if activities else None,
        has_started_shift=bool(user_intervals),
        has_children_in_room=bool(filter_by_room(awake_days)),
        has_sleepers_in_room=bool(filter_by_room(sleeping_days)),
    )

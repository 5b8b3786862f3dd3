"""Fills example requests with names for which the request makes sense right now."""

from dataclasses import dataclass

from gumleaf.assistant.cards import Suggestion
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.wording import get_short_names
from gumleaf.families.models import Child
from gumleaf.reports.floor.child_days import load_child_days
from gumleaf.reports.floor.schemas import Presence
from gumleaf.staffing.models import StaffActivity
from gumleaf.staffing.selectors import list_open_staff_intervals

STARTER_COUNT = 3


@dataclass(frozen=True, kw_only=True)
class ExampleContext:
    # The placeholders of ToolDefinition.examples that this centre has a name for.
    names: dict[str, str]
    # None when the user is not signed in.
    user_activity: str | None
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
    room_id = rooms[0].id if rooms else None
    short_names = get_short_names((row.first_name, row.full_name) for row in scope.children)

    days = load_child_days([centre], Child.objects.filter(centre=centre, is_active=True))
    days.sort(key=lambda day: day.room_id != room_id)
    awake_days = [day for day in days if day.is_here_now and not day.open_sleep]
    sleeping_days = [day for day in days if day.open_sleep]
    expected_days = [day for day in days if day.presence == Presence.EXPECTED]
    days_by_placeholder = {
        "child": awake_days or days,
        "sleeping_child": sleeping_days or days,
        "expected_child": expected_days or days,
        "arriving_child": expected_days,
    }
    options = {
        **{
            placeholder: [short_names[day.child.full_name] for day in placeholder_days[:1]]
            for placeholder, placeholder_days in days_by_placeholder.items()
        },
        "room": [room.name for room in rooms],
        "other_room": [room.name for room in rooms[1:]],
        "other_centre": [row.centre.name for row in scope.all_memberships if row.centre != centre],
    }
    names = {placeholder: values[0] for placeholder, values in options.items() if values}
    if "other_centre" in names:
        names["all_centres"] = "all my centres"

    intervals = list_open_staff_intervals([row.centre for row in scope.memberships])
    return ExampleContext(
        names=names,
        user_activity=next(
            (row.activity for row in intervals if row.user_id == scope.user.id), None
        ),
        has_children_in_room=any(day.room_id == room_id for day in awake_days),
        has_sleepers_in_room=any(day.room_id == room_id for day in sleeping_days),
    )


def list_starters(context: ExampleContext, scope: ChatScope) -> list[Suggestion]:
    """Return the "Try saying" examples."""
    is_single_centre = scope.selected_centre is not None
    has_room_round = scope.user_room is not None and context.has_children_in_room
    is_in_room = context.user_activity == StaffActivity.IN_ROOM
    candidates = [
        (not is_single_centre, Tool.GET_RATIOS, "Ratios at all my centres"),
        (is_single_centre and not context.user_activity, Tool.SIGN_IN_STAFF, "Clock me in"),
        (is_single_centre, Tool.SIGN_IN_CHILD, "Sign {arriving_child} in"),
        (has_room_round, Tool.RECORD_NAPPY, "Wet nappy for the whole room"),
        (is_single_centre and is_in_room, Tool.CHECK_BREAK_COVERAGE, "Can I go on my break?"),
        (True, Tool.GET_ATTENDANCE, "Who's still to arrive?"),
        (True, Tool.GET_ROSTER, "Show my roster"),
        (True, Tool.GET_RESPONSIBLE_PERSON, "Who's the Responsible Person?"),
    ]
    starters = [
        Suggestion(label=text, text=text, tool=tool)
        for is_relevant, tool, example in candidates
        if is_relevant and (text := context.fill_example(example))
    ]
    return starters[:STARTER_COUNT]

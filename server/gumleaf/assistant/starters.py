from gumleaf.assistant.cards import Suggestion
from gumleaf.assistant.examples import ExampleContext
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.opening_hours import is_near_closing
from gumleaf.assistant.scope import ChatScope
from gumleaf.centres.models import AgeBand
from gumleaf.staffing.models import StaffActivity

STARTER_COUNT = 3
NAPPY_AGE_BANDS = (AgeBand.UNDER_2, AgeBand.FROM_2_TO_3)


def list_starters(context: ExampleContext, scope: ChatScope) -> list[Suggestion]:
    """Return the "Try saying" examples."""
    is_single_centre = scope.selected_centre is not None
    is_closing = is_near_closing(scope.memberships[0].centre)
    takes_arrivals = is_single_centre and not is_closing
    room = scope.user_room if context.has_children_in_room and not is_closing else None
    has_nappy_round = room is not None and room.age_band in NAPPY_AGE_BANDS
    is_in_room = is_single_centre and context.user_activity == StaffActivity.IN_ROOM
    candidates = [
        (not is_single_centre, Tool.GET_RATIOS, "Ratios at all my centres"),
        (takes_arrivals and not context.has_started_shift, Tool.SIGN_IN_STAFF, "Clock me in"),
        (takes_arrivals, Tool.SIGN_IN_CHILD, "Sign {arriving_child} in at {recent_time}"),
        (has_nappy_round, Tool.RECORD_NAPPY, "Wet nappy for the whole room"),
        (room is not None and not has_nappy_round, Tool.RECORD_HEADCOUNT, "Do a headcount"),
        (is_in_room and not is_closing, Tool.CHECK_BREAK_COVERAGE, "Can I go on my break?"),
        (not is_closing, Tool.GET_ATTENDANCE, "Who's still to arrive?"),
        (is_closing, Tool.GET_ATTENDANCE, "Which children are still here?"),
        (is_in_room and is_closing, Tool.SIGN_OUT_STAFF, "Clock me out"),
        (True, Tool.GET_ROSTER, "Show my roster"),
        (True, Tool.GET_RESPONSIBLE_PERSON, "Who's the Responsible Person?"),
    ]
    starters = [
        Suggestion(label=text, text=text, tool=tool)
        for is_relevant, tool, example in candidates
        if is_relevant and (text := context.fill_example(example))
    ]
    return starters[:STARTER_COUNT]

"""Steps that the record tools share while they fill in a RecordItem."""

import datetime as dt
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from gumleaf.accounts.models import User
from gumleaf.actions.schemas.arguments import AttendanceArguments, CareArguments, LocalTime
from gumleaf.actions.schemas.records import RecordItem, Subject
from gumleaf.actions.tools.context import RecordContext
from gumleaf.centres.clock import combine_local_time
from gumleaf.centres.models import Room
from gumleaf.common.errors import RuleViolationError, build_field_error
from gumleaf.families.models import Child
from gumleaf.staffing.selectors import find_user_room_id

MAX_DAY_OFFSET = 31


@contextmanager
def collect_field_error(item: RecordItem) -> Iterator[None]:
    """Add a RuleViolationError raised in the block to the item's field errors."""
    try:
        yield
    except RuleViolationError as error:
        if error.to_field_error() not in item.field_errors:
            item.field_errors.append(error.to_field_error())


def resolve_instant(context: RecordContext, local_time: LocalTime) -> dt.datetime:
    date = local_time.date or context.today
    if abs((date - context.today).days) > MAX_DAY_OFFSET:
        raise RuleViolationError(
            "date", "date_out_of_range", f"Choose a date within {MAX_DAY_OFFSET} days of today."
        )
    if local_time.time is None:
        raise RuleViolationError("time", "required", "What time was it?")
    return combine_local_time(context.centre, date, local_time.time)


def resolve_child(
    context: RecordContext,
    item: RecordItem,
    arguments: AttendanceArguments | CareArguments,
    *,
    expects_present_child: bool = True,
) -> Child:
    """Set the item's subject and candidates, and return the child once one has been chosen."""
    candidates = [context.get_child(child_id) for child_id in item.candidate_ids]
    if arguments.child_id is None and not candidates:
        candidates = _list_likely_children(context, is_present=expects_present_child)
    item.candidates = [context.describe_child(candidate) for candidate in candidates]

    if arguments.child_id is None:
        first_names = {candidate.first_name for candidate in candidates}
        is_shared_name = len(first_names) == 1 and len(candidates) > 1
        question = f"Which {first_names.pop()}?" if is_shared_name else "Which child?"
        raise RuleViolationError("child_id", "required", question)
    child = context.get_child(arguments.child_id)
    item.subject = context.describe_child(child)
    return child


def resolve_destination_room(context: RecordContext, item: RecordItem, room_id: UUID) -> Room:
    room = context.get_room(room_id)
    item.destination_room_name = room.name
    if not room.is_active:
        item.field_errors.append(
            build_field_error(
                "destination_room_id", "inactive", f"{room.name} is closed. Choose another room."
            )
        )
    return room


def describe_staff_member(user: User) -> Subject:
    return Subject(id=user.id, name=user.display_name, room_name=None, age_months=None)


def _list_likely_children(context: RecordContext, *, is_present: bool) -> list[Child]:
    """Return the children of the user's room who fit the tool, else those of the whole centre."""
    room_ids = context.room_ids_by_present_child
    children = [
        child
        for child in Child.objects.filter(centre=context.centre, is_active=True)
        if (child.id in room_ids) == is_present
    ]
    user_room_id = find_user_room_id(context.membership)
    room_children = [
        child for child in children if room_ids.get(child.id, child.room_id) == user_room_id
    ]
    return room_children or children

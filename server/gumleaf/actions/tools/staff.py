from dataclasses import dataclass, replace

from gumleaf.accounts.models import CentreMembership
from gumleaf.accounts.permissions import Permission, require_permission
from gumleaf.actions.schemas.arguments import StaffArguments
from gumleaf.actions.schemas.records import RecordItem
from gumleaf.actions.tools.context import RecordContext
from gumleaf.actions.tools.definition import ToolDefinition, ToolGroup
from gumleaf.actions.tools.items import (
    describe_staff_member,
    resolve_destination_room,
    resolve_instant,
)
from gumleaf.centres.models import Room
from gumleaf.common.errors import RuleViolationError
from gumleaf.common.models import Record
from gumleaf.staffing.models import StaffEventType
from gumleaf.staffing.selectors import find_current_shift
from gumleaf.staffing.services import record_staff_event

STAFF_ARGUMENTS = ("staff_id", "date", "time")
DESTINATION_ARGUMENTS = (*STAFF_ARGUMENTS, "destination_room_id", "is_non_contact")


@dataclass(frozen=True, kw_only=True)
class StaffTool(ToolDefinition):
    event_type: StaffEventType
    group: ToolGroup = ToolGroup.MY_DAY
    argument_names: tuple[str, ...] = STAFF_ARGUMENTS

    def apply(
        self, context: RecordContext, item: RecordItem, arguments: StaffArguments
    ) -> list[Record]:
        member = _resolve_staff_member(context, item, arguments)
        arguments = replace(arguments, staff_id=member.user_id)
        if self.event_type == StaffEventType.SIGN_IN:
            _validate_active_member(member)
            arguments = _apply_rostered_destination(member, arguments)
        item.arguments = arguments

        needs_destination = self.argument_names == DESTINATION_ARGUMENTS
        room = _resolve_destination(context, item, arguments) if needs_destination else None
        event = record_staff_event(
            centre=context.centre,
            user=member.user,
            event_type=self.event_type,
            occurred_at=resolve_instant(context, arguments),
            recorded_by=context.user,
            room=room,
        )
        return [event]


def _resolve_staff_member(
    context: RecordContext, item: RecordItem, arguments: StaffArguments
) -> CentreMembership:
    if item.candidate_ids or arguments.staff_id not in (None, context.user.id):
        require_permission(context.membership, Permission.TEAM)
    item.candidates = [
        describe_staff_member(context.get_staff_member(user_id).user)
        for user_id in item.candidate_ids
    ]
    if item.candidates and arguments.staff_id is None:
        raise RuleViolationError("staff_id", "required", "Which staff member?")
    member = context.get_staff_member(arguments.staff_id or context.user.id)
    item.subject = describe_staff_member(member.user)
    return member


def _validate_active_member(member: CentreMembership) -> None:
    if not member.is_active:
        raise RuleViolationError(
            "staff_id", "inactive", f"{member.user.first_name} no longer works at this centre."
        )


def _apply_rostered_destination(
    member: CentreMembership, arguments: StaffArguments
) -> StaffArguments:
    if arguments.destination_room_id or arguments.is_non_contact:
        return arguments
    shift = find_current_shift(member)
    if shift is None:
        return replace(arguments, destination_room_id=member.default_room_id)
    return replace(arguments, destination_room_id=shift.room_id, is_non_contact=not shift.room_id)


def _resolve_destination(
    context: RecordContext, item: RecordItem, arguments: StaffArguments
) -> Room | None:
    """Return the room to enter, or None for non-contact time."""
    if arguments.is_non_contact:
        return None
    if arguments.destination_room_id is None:
        raise RuleViolationError("destination_room_id", "required", "Choose a room.")
    return resolve_destination_room(context, item, arguments.destination_room_id)


STAFF_TOOLS = {
    tool.name: tool
    for tool in (
        StaffTool(
            name="sign_in_staff",
            title="Start shift",
            description="Sign in to your shift.",
            examples=("Clock me in",),
            argument_names=DESTINATION_ARGUMENTS,
            event_type=StaffEventType.SIGN_IN,
        ),
        StaffTool(
            name="sign_out_staff",
            title="End shift",
            description="Sign out of your shift.",
            examples=("I'm done for the day",),
            event_type=StaffEventType.SIGN_OUT,
        ),
        StaffTool(
            name="start_break",
            title="Start break",
            description="Start your break. You don't count in ratios during it.",
            examples=("Going on lunch",),
            event_type=StaffEventType.BREAK_START,
        ),
        StaffTool(
            name="end_break",
            title="End break",
            description="End your break and go back to your room.",
            examples=("I'm back from my break",),
            event_type=StaffEventType.BREAK_END,
        ),
        StaffTool(
            name="move_staff",
            title="Move room",
            description="Move to another room, or go on non-contact time.",
            examples=("I'm covering in {other_room} now",),
            argument_names=DESTINATION_ARGUMENTS,
            event_type=StaffEventType.MOVE,
        ),
        StaffTool(
            name="set_responsible_person",
            title="Take over as Responsible Person",
            description="Record who is in charge of the service from now.",
            examples=("I'm taking over as Responsible Person",),
            event_type=StaffEventType.RESPONSIBLE_PERSON,
        ),
    )
}

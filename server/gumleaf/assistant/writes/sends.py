"""Turns message, incident and ticket calls into action inputs."""

from collections.abc import Sequence
from uuid import UUID

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.sends import SendInput
from gumleaf.actions.tools.sends.builders import (
    build_incident_input,
    build_message_input,
    build_ticket_input,
)
from gumleaf.assistant.interpreter import Reference, Tool, ToolCall
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.wording import format_not_found
from gumleaf.assistant.writes.rooms import RoomTargets


def build_send_inputs(
    call: ToolCall, membership: CentreMembership, rooms: RoomTargets, reply: Reply
) -> Sequence[SendInput]:
    """A draft with an unknown child is still proposed, and asks for one, so its text is kept."""
    text = call.text or ""
    if call.tool == Tool.CREATE_TICKET:
        return [build_ticket_input(text)]

    children = _list_candidate_ids(call.children, reply)
    if call.tool == Tool.CREATE_INCIDENT_DRAFT:
        return [
            build_incident_input(
                membership, text=text, candidate_ids=candidate_ids, date=call.date, time=call.time
            )
            for candidate_ids in children or [[]]
        ]

    room = rooms.resolve_room(call, call.room, Reply()) if call.room else None
    excluded = _list_candidate_ids(call.excluded_children, reply)
    message = build_message_input(
        text=text,
        children=children,
        room_id=room.id if room else None,
        excluded_child_ids=[child_id for candidate_ids in excluded for child_id in candidate_ids],
        relation=call.relation or "",
    )
    return [message]


def _list_candidate_ids(children: Sequence[Reference], reply: Reply) -> list[list[UUID]]:
    unknown_children = [child for child in children if not child.candidate_ids]
    reply.extend(Reply(lines=[format_not_found("child", child) for child in unknown_children]))
    return [
        [UUID(candidate_id) for candidate_id in child.candidate_ids]
        for child in children
        if child.candidate_ids
    ]

"""Resolves the names in each read call, checks its permission and runs its handler."""

from collections.abc import Sequence

from gumleaf.accounts.models import CentreMembership
from gumleaf.accounts.permissions import has_permission
from gumleaf.assistant.centre_choice import ask_for_centre
from gumleaf.assistant.interpreter import Tool, ToolCall
from gumleaf.assistant.reads.definition import ReadRequest, ReadTool
from gumleaf.assistant.reads.tools import READ_TOOLS
from gumleaf.assistant.reply import Reply, format_grant
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.topics import find_topics
from gumleaf.assistant.wording import format_not_found
from gumleaf.common.errors import AccessDeniedError
from gumleaf.families.models import Child

LIVE_TOOLS = (Tool.GET_DUE_CARE_TASKS, Tool.GET_RESPONSIBLE_PERSON, Tool.CHECK_BREAK_COVERAGE)


def answer_reads(text: str, calls: Sequence[ToolCall], scope: ChatScope) -> Reply:
    reply = Reply()
    for call in dict.fromkeys(calls):
        if call.tool in READ_TOOLS:
            reply.extend(_answer_read(text, call, READ_TOOLS[call.tool], scope))
    return reply


def _answer_read(text: str, call: ToolCall, tool: ReadTool, scope: ChatScope) -> Reply:
    requested = _list_requested_memberships(call, scope)
    memberships = [row for row in requested if has_permission(row, tool.permission)]
    if not memberships:
        return Reply(lines=[AccessDeniedError().message])
    # Names were resolved within the scope, so they mean nothing at a centre outside it.
    is_outside_scope = not set(memberships) & set(scope.memberships)
    if is_outside_scope and (call.children or call.staff):
        return ask_for_centre(text, memberships)

    centre_ids = {membership.centre_id for membership in memberships}
    reply = Reply(required_grants={format_grant(row, tool.permission) for row in memberships})
    children: list[Child] = []
    for reference in call.children:
        matches = [
            child for child in scope.list_children(reference) if child.centre_id in centre_ids
        ]
        children += matches
        if not matches:
            reply.lines.append(format_not_found("child", reference))
    if call.children and not children:
        return reply

    named_rooms = scope.list_rooms(call.room) if call.room else []
    rooms = [room for room in named_rooms if room.centre_id in centre_ids]
    if call.room and not rooms and not is_outside_scope:
        reply.lines.append(format_not_found("room", call.room))
    if call.date and call.tool in LIVE_TOOLS:
        reply.lines.append("I can only answer that for right now.")

    request = ReadRequest(
        text=text,
        call=call,
        scope=scope,
        memberships=memberships,
        room=rooms[0] if len(rooms) == 1 else None,
        children=children,
        topics=find_topics(text),
    )
    reply.extend(tool.handler(request))
    reply.lines += [
        f"{row.centre.name}: {AccessDeniedError().message}"
        for row in requested
        if row not in memberships
    ]
    return reply


def _list_requested_memberships(call: ToolCall, scope: ChatScope) -> list[CentreMembership]:
    """A named room or child narrows the answer to its own centre."""
    if call.centre:
        return scope.list_memberships(call.centre)
    named_rows = [
        *(scope.list_rooms(call.room) if call.room else []),
        *(child for reference in call.children for child in scope.list_children(reference)),
    ]
    if centre_ids := {row.centre_id for row in named_rows}:
        return [row for row in scope.memberships if row.centre_id in centre_ids]
    return scope.all_memberships if call.all_centres else scope.memberships

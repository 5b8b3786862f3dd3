"""Resolves the names in each read call, checks its permission and runs its handler."""

from collections.abc import Sequence

from gumleaf.accounts.models import CentreMembership
from gumleaf.accounts.permissions import has_permission
from gumleaf.assistant.interpreter import ToolCall
from gumleaf.assistant.reads.definition import ReadRequest, ReadTool
from gumleaf.assistant.reads.tools import READ_TOOLS
from gumleaf.assistant.reads.topics import find_topics
from gumleaf.assistant.reply import Reply, format_grant
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.wording import format_not_found
from gumleaf.common.errors import AccessDeniedError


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

    reply = Reply(required_grants={format_grant(row, tool.permission) for row in memberships})
    if call.room and not call.room.candidate_ids:
        reply.lines.append(format_not_found("room", call.room))
    unknown_children = [child for child in call.children if not child.candidate_ids]
    reply.lines += [format_not_found("child", child) for child in unknown_children]
    if call.children and len(unknown_children) == len(call.children):
        return reply
    if call.date and "date" not in tool.argument_names:
        reply.lines.append("I can only answer that for right now.")

    centre_ids = {membership.centre_id for membership in memberships}
    children = [child for reference in call.children for child in scope.list_children(reference)]
    request = ReadRequest(
        text=text,
        call=call,
        scope=scope,
        memberships=memberships,
        room=scope.list_rooms(call.room)[0] if call.room and call.room.id else None,
        children=[child for child in children if child.centre_id in centre_ids],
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
    named_rows = [
        *(scope.list_rooms(call.room) if call.room else []),
        *(child for reference in call.children for child in scope.list_children(reference)),
    ]
    if centre_ids := {row.centre_id for row in named_rows}:
        return [row for row in scope.memberships if row.centre_id in centre_ids]
    if call.centre:
        return scope.list_memberships(call.centre)
    return scope.all_memberships if call.all_centres else scope.memberships

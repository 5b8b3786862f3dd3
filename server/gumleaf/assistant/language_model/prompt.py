from collections.abc import Sequence

from openai.types.chat import ChatCompletionMessageParam

from gumleaf.assistant.interpreter import HistoryEntry, RequestContext

CORRECTION_TOOL_NAME = "replace_previous_request"

SYSTEM_PROMPT = """\
You turn a request from an Australian childcare educator into tool calls.
Call one tool for each thing that the request records or asks. Call none if no tool applies.
Pass names exactly as the user said them. Omit any argument that the request does not state.
An intention, an event that did not happen, medication and a temperature call no tool.
If the request corrects the previous one, call {correction_tool} and repeat every call of the \
previous request with the correction applied.

Now: {now:%A %Y-%m-%d %H:%M}
Rooms: {rooms}
The user's room: {user_room}
Centres: {centres}
Earlier requests, already handled, oldest first: {earlier_requests}"""


def build_messages(
    text: str, context: RequestContext, history: Sequence[HistoryEntry]
) -> list[ChatCompletionMessageParam]:
    """The prompt lists no children or staff: names are resolved after the model has answered."""
    room_names = {room.id: room.name for room in context.rooms}
    system_prompt = SYSTEM_PROMPT.format(
        correction_tool=CORRECTION_TOOL_NAME,
        now=context.local_now,
        rooms=", ".join(room_names.values()),
        user_room=room_names.get(context.user_room_id or "", "none"),
        centres=", ".join(centre.name for centre in context.centres),
        earlier_requests=[entry.text for entry in history],
    )
    return [{"role": "system", "content": system_prompt}, {"role": "user", "content": text}]

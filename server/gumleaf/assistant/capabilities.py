"""Builds "What I can do" and the other hints that Chat shows before a request."""

from gumleaf.actions.tools.definition import ToolGroup
from gumleaf.assistant.examples import ExampleContext, load_example_context
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.registry import list_permitted_tools
from gumleaf.assistant.schemas import Capabilities, Capability, CapabilityGroup
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.starters import list_starters
from gumleaf.assistant.suggestions import list_quick_chips
from gumleaf.assistant.transcription import can_transcribe

# The limit that Apple documents for SFSpeechRecognitionRequest.contextualStrings.
MAX_SPEECH_HINT_COUNT = 100


def build_capabilities(scope: ChatScope) -> Capabilities:
    context = load_example_context(scope)
    groups = [_build_group(group, context, scope) for group in ToolGroup]
    return Capabilities(
        groups=[group for group in groups if group.capabilities],
        starters=list_starters(context, scope),
        quick_chips=list_quick_chips(context, scope),
        speech_hints=_list_speech_hints(scope),
        can_transcribe=can_transcribe(),
    )


def _build_group(group: ToolGroup, context: ExampleContext, scope: ChatScope) -> CapabilityGroup:
    capabilities = []
    for tool in list_permitted_tools(scope):
        examples = [text for example in tool.examples if (text := context.fill_example(example))]
        if tool.group == group and examples:
            capabilities.append(
                Capability(tool=Tool(tool.name), title=tool.title, examples=examples)
            )
    return CapabilityGroup(group=group, capabilities=capabilities)


def _list_speech_hints(scope: ChatScope) -> list[str]:
    user_room_id = scope.user_room.id if scope.user_room else None
    children = sorted(scope.children, key=lambda child: child.room_id != user_room_id)
    names = [
        *(room.name for room in scope.rooms),
        *(child.preferred_name or child.first_name for child in children),
        *(user.first_name for user in scope.staff),
    ]
    return list(dict.fromkeys(names))[:MAX_SPEECH_HINT_COUNT]

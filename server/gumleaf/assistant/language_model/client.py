"""Interprets a request with the operator's chat-completions endpoint.

Only the tool calls of a completion are used. Its text never reaches the user.
"""

import asyncio
import logging
from collections.abc import Sequence
from dataclasses import replace

from asgiref.sync import async_to_sync
from django.conf import settings
from openai import AsyncOpenAI, OpenAIError
from openai.types.chat import ChatCompletionFunctionToolParam, ChatCompletionMessageParam
from openai.types.chat.chat_completion_message_function_tool_call import Function
from pydantic import BaseModel, Field, ValidationError

from gumleaf.actions.tools.definition import ToolDefinition
from gumleaf.assistant.interpreter import (
    HistoryEntry,
    Interpretation,
    RequestContext,
    Tool,
    ToolCall,
)
from gumleaf.assistant.language_model.arguments import (
    ModelArguments,
    build_parameters_schema,
    build_tool_call,
)
from gumleaf.assistant.language_model.prompt import CORRECTION_TOOL_NAME, build_messages
from gumleaf.common.database import release_connection
from gumleaf.common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

# Includes the client's retry, and is shorter than the app's request timeout.
TOTAL_TIMEOUT_SECONDS = 15
MAX_CALL_COUNT = 20


class AssistantUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("assistant_unavailable", "The assistant is unavailable, try again")


class MalformedCallError(Exception):
    """The model called a tool or passed an argument that it was not offered."""


# The openai client does not validate responses, so these models check the parts that are read.
class CompletionToolCall(BaseModel):
    function: Function


class CompletionMessage(BaseModel):
    tool_calls: list[CompletionToolCall] | None = Field(None, max_length=MAX_CALL_COUNT)


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def interpret_with_model(
    text: str,
    context: RequestContext,
    history: Sequence[HistoryEntry],
    tools: Sequence[ToolDefinition],
) -> Interpretation:
    """tools are those that the user may call. Raises AssistantUnavailableError on any failure."""
    release_connection()
    try:
        body = async_to_sync(_request_completion)(build_messages(text, context, history), tools)
        tool_calls = Completion.model_validate_json(body).choices[0].message.tool_calls or []
        functions = [tool_call.function for tool_call in tool_calls]
        interpretation = Interpretation(
            calls=tuple(
                _parse_function(function, tools, context)
                for function in functions
                if function.name != CORRECTION_TOOL_NAME
            )
        )
    except (MalformedCallError, OpenAIError, TimeoutError, ValidationError) as error:
        # The error's text may quote the request, so only its type is logged.
        logger.warning("The model request failed: %s", type(error).__name__)
        raise AssistantUnavailableError from error

    if history and any(function.name == CORRECTION_TOOL_NAME for function in functions):
        return replace(interpretation, replaced_calls=history[-1].calls or ())
    return interpretation


async def _request_completion(
    messages: list[ChatCompletionMessageParam], tools: Sequence[ToolDefinition]
) -> bytes:
    client = AsyncOpenAI(
        base_url=settings.ASSISTANT_MODEL_URL,
        # The client requires a key even when the endpoint does not.
        api_key=settings.ASSISTANT_MODEL_KEY or "none",
        max_retries=1,
    )
    functions = [
        *(_describe_function(tool.name, tool.description, tool.argument_names) for tool in tools),
        _describe_function(CORRECTION_TOOL_NAME, "Marks the other calls as a correction.", ()),
    ]
    async with client, asyncio.timeout(TOTAL_TIMEOUT_SECONDS):
        response = await client.chat.completions.with_raw_response.create(
            model=settings.ASSISTANT_MODEL_NAME, messages=messages, tools=functions, temperature=0
        )
    return response.content


def _describe_function(
    name: str, description: str, argument_names: tuple[str, ...]
) -> ChatCompletionFunctionToolParam:
    parameters = build_parameters_schema(argument_names)
    return {
        "type": "function",
        "function": {"name": name, "description": description, "parameters": parameters},
    }


def _parse_function(
    function: Function, tools: Sequence[ToolDefinition], context: RequestContext
) -> ToolCall:
    tool = next((tool for tool in tools if tool.name == function.name), None)
    arguments = ModelArguments.model_validate_json(function.arguments or "{}")
    if tool is None or not arguments.model_fields_set.issubset(tool.argument_names):
        raise MalformedCallError
    return build_tool_call(Tool(tool.name), arguments, context)

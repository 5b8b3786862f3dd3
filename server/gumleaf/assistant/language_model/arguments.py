"""The arguments that the model may pass to a tool, and their conversion to a ToolCall."""

import datetime as dt
from collections.abc import Callable
from typing import Annotated, Any, Literal

from pydantic import BaseModel, ConfigDict, Field

from gumleaf.assistant.interpreter import (
    MAX_REQUEST_LENGTH,
    Reference,
    RequestContext,
    Tool,
    ToolCall,
    resolve_centre,
    resolve_child,
    resolve_room,
    resolve_staff,
)
from gumleaf.care.models import CareDetail, MealPortion, MealType

ALL_CENTRES = "ALL"
# PostgreSQL cannot store the NUL character.
TEXT_PATTERN = r"^[^\x00]*$"

Name = Annotated[str, Field(min_length=1, max_length=100, pattern=TEXT_PATTERN)]
Relation = Literal[
    "mother", "father", "parent", "grandmother", "grandfather", "aunt", "uncle", "emergency"
]


class ModelArguments(BaseModel):
    """Names are as the user said them. The model never sees or chooses an id."""

    model_config = ConfigDict(extra="forbid")

    children: list[Name] = Field([], max_length=50, description="The children's names.")
    room: Name | None = Field(None, description="A room's name. On a record: the whole room.")
    excluded_children: list[Name] = Field(
        [], max_length=50, description="Children left out of a whole-room record."
    )
    destination_room: Name | None = Field(None, description="The name of the room entered.")
    staff: Name | None = Field(None, description="Another staff member. Omit it for the user.")
    centre: Name | None = Field(None, description=f"Another centre's name, or {ALL_CENTRES}.")
    time: str | None = Field(
        None, pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:MM. Omit it for now."
    )
    date: dt.date | None = Field(
        None, ge=dt.date(2000, 1, 1), le=dt.date(2100, 1, 1), description="Omit it for today."
    )
    week_offset: int = Field(0, ge=-52, le=52, description="1 is next week, -1 last week.")
    detail: CareDetail | None = None
    meal_portion: MealPortion | None = None
    meal_type: MealType | None = None
    amount_ml: int | None = Field(None, description="What the child drank. One ounce is 30 ml.")
    relation: Relation | None = Field(None, description="The contact's relation to the child.")
    collected_by: Name | None = Field(None, description="Who collected the child.")
    non_contact: bool = Field(False, description="The staff member is off the floor.")
    record_tool: Tool | None = Field(None, description="The tool that made the record.")
    text: str | None = Field(
        None,
        max_length=MAX_REQUEST_LENGTH,
        pattern=TEXT_PATTERN,
        description="The message, description or question, in the user's own words.",
    )


def build_parameters_schema(argument_names: tuple[str, ...]) -> dict[str, Any]:
    return {
        "type": "object",
        "properties": {name: _describe_argument(name) for name in argument_names},
        "additionalProperties": False,
    }


def build_tool_call(tool: Tool, arguments: ModelArguments, context: RequestContext) -> ToolCall:
    def resolve_name(
        resolve: Callable[[str, RequestContext], Reference], name: str | None
    ) -> Reference | None:
        return resolve(name, context) if name else None

    is_all_centres = arguments.centre == ALL_CENTRES
    return ToolCall(
        tool=tool,
        children=tuple(resolve_child(name, context) for name in arguments.children),
        room=resolve_name(resolve_room, arguments.room),
        excluded_children=tuple(
            resolve_child(name, context) for name in arguments.excluded_children
        ),
        destination_room=resolve_name(resolve_room, arguments.destination_room),
        staff=resolve_name(resolve_staff, arguments.staff),
        centre=None if is_all_centres else resolve_name(resolve_centre, arguments.centre),
        all_centres=is_all_centres,
        time=dt.time.fromisoformat(arguments.time) if arguments.time else None,
        date=None if arguments.date == context.local_now.date() else arguments.date,
        week_offset=arguments.week_offset,
        detail=arguments.detail,
        meal_portion=arguments.meal_portion,
        meal_type=arguments.meal_type,
        amount_ml=arguments.amount_ml,
        relation=arguments.relation,
        collected_by=arguments.collected_by,
        non_contact=arguments.non_contact,
        record_tool=arguments.record_tool,
        text=arguments.text,
    )


_JSON_SCHEMA = ModelArguments.model_json_schema()
# Grammar-constrained servers such as llama.cpp support only part of JSON Schema.
_PORTABLE_KEYWORDS = ("type", "enum", "format")


def _describe_argument(name: str) -> dict[str, Any]:
    """Return the argument's JSON Schema without null alternatives, references or limits."""
    field = _JSON_SCHEMA["properties"][name]
    schema = field.get("anyOf", [field])[0]
    if reference := schema.get("$ref"):
        schema = _JSON_SCHEMA["$defs"][reference.rpartition("/")[2]]
    portable = {key: schema[key] for key in _PORTABLE_KEYWORDS if key in schema}
    if "items" in schema:
        portable["items"] = {"type": schema["items"]["type"]}
    return portable | {"description": field.get("description", "")}

"""Reads the context and case files, and writes calls in the format of a case's `expected`."""

import json
from dataclasses import dataclass, replace
from datetime import datetime
from pathlib import Path

from gumleaf.assistant.interpreter import (
    MAX_REQUEST_LENGTH,
    CentreEntry,
    ChildEntry,
    HistoryEntry,
    Reference,
    RequestContext,
    RoomEntry,
    StaffEntry,
    Tool,
    ToolCall,
    interpret_request,
)

CallRecord = dict[str, str | int | list[str]]


@dataclass(frozen=True)
class Case:
    id: str
    text: str
    category: str = "uncategorised"
    history: tuple[str, ...] = ()
    expected: list[CallRecord] | None = None
    """None for an unlabelled request."""


def load_context(path: Path) -> RequestContext:
    """Use each full name as its id, since the cases refer to everything by name."""
    document = json.loads(path.read_text(encoding="utf-8"))
    user, rooms = document["current_user"], document["rooms"]
    centres = [document["centre"], *document.get("other_centres", [])]
    return RequestContext(
        now=datetime.fromisoformat(document["now"]),
        timezone=document["centre"]["timezone"],
        centres=tuple(CentreEntry(centre["name"], centre["name"]) for centre in centres),
        centre_id=document["centre"]["name"],
        rooms=tuple(RoomEntry(room["name"], room["name"], room["age_band"]) for room in rooms),
        children=tuple(
            ChildEntry(
                f"{child['first_name']} {child['last_name']}",
                child["first_name"],
                child["last_name"],
                room["name"],
            )
            for room in rooms
            for child in room["children"]
        ),
        staff=tuple(StaffEntry(name, name) for name in [user["name"], *document.get("staff", [])]),
        user_id=user["name"],
        user_room_id=user.get("room"),
    )


def load_cases(path: Path) -> list[Case]:
    lines = path.read_text(encoding="utf-8").split("\n")
    return [
        Case(
            id=record["id"],
            text=record["text"],
            category=record.get("category", Case.category),
            history=tuple(record.get("history", ())),
            expected=record.get("expected"),
        )
        for record in (json.loads(line) for line in lines if line.strip())
    ]


def format_reference(reference: Reference) -> str:
    return reference.id or ("AMBIGUOUS" if reference.candidate_ids else "UNKNOWN")


def format_call(call: ToolCall) -> CallRecord:
    """Keep the arguments that the cases label; free text is not among them."""
    if call.tool is Tool.GET_TEAM:
        call = replace(call, room=None, staff=None)  # The case format gives get_team no filters.
    references = {
        "room": call.room,
        "destination_room": call.destination_room,
        "centre": call.centre,
        "staff": call.staff,
    }
    arguments: dict[str, str | int | list[str] | None] = {
        "tool": call.tool.value,
        "children": [format_reference(child) for child in call.children] or None,
        "excluded_children": [format_reference(each) for each in call.excluded_children] or None,
        "centre": "ALL" if call.all_centres else None,
        **{name: format_reference(each) for name, each in references.items() if each},
        "detail": call.detail,
        "meal_portion": call.meal_portion,
        "meal_type": call.meal_type,
        "amount_ml": call.amount_ml,
        "time": call.time.strftime("%H:%M") if call.time else None,
        "date": call.date.isoformat() if call.date else None,
    }
    return {name: value for name, value in arguments.items() if value is not None}


def predict_calls(case: Case, context: RequestContext) -> list[CallRecord]:
    if any(len(text) > MAX_REQUEST_LENGTH for text in (case.text, *case.history)):
        return []  # /chat refuses such a request.
    history = [HistoryEntry(text) for text in case.history]
    return [format_call(call) for call in interpret_request(case.text, context, history).calls]

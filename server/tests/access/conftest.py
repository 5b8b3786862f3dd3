from types import SimpleNamespace

import pytest

from gumleaf.assistant import services
from gumleaf.assistant.interpreter import Interpretation, Reference, Tool, ToolCall
from gumleaf.assistant.registry import TOOLS
from gumleaf.care.models import CareEventType
from tests.action_requests import build_item, propose_records
from tests.factories import ContactFactory
from tests.records import add_care_event, sign_in_child, sign_in_staff


@pytest.fixture
def data(centre, other_centre, room, child, educator, manager, manager_client):
    sign_in_child(child)
    ContactFactory(child=child)
    return SimpleNamespace(
        centre=centre,
        other_centre=other_centre,
        room=room,
        child=child,
        user=manager.user,
        record=add_care_event(child, CareEventType.SUNSCREEN, "09:00", manager.user),
        card=propose_records(manager_client, centre, build_item("start_sleep", child)),
        colleague=educator.user,
        colleague_record=add_care_event(child, CareEventType.REST, "08:30", educator.user),
        colleague_sign_in=sign_in_staff(educator, room),
    )


@pytest.fixture
def set_tool_call(data, monkeypatch):
    def patch_interpreter(name, **arguments):
        """Make every chat request call the tool, as the interpreter or a model could."""
        tool = Tool(name)
        if "children" in TOOLS[tool].argument_names:
            arguments.setdefault("children", (Reference("Ava", (str(data.child.id),)),))
        interpretation = Interpretation(calls=(ToolCall(tool, text="A note", **arguments),))
        monkeypatch.setattr(services, "interpret_request", lambda *_: interpretation)

    return patch_interpreter

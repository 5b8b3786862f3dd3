import pytest

from gumleaf.actions.tools.registry import WRITE_TOOLS
from gumleaf.actions.tools.staff import STAFF_TOOLS
from gumleaf.assistant.interpreter import Reference
from gumleaf.assistant.reads.tools import READ_TOOLS
from gumleaf.assistant.registry import TOOLS as CHAT_TOOLS
from tests.access.callers import map_callers
from tests.access.matrix import (
    FORBIDDEN,
    LEADERS,
    MANAGERS,
    TOOLS,
    classify_response,
    get_expected_outcomes,
)
from tests.action_requests import build_item
from tests.chat_requests import REFUSAL, post_chat

WRITE_TOOL_NAMES = [tool.name for tool in WRITE_TOOLS]


def build_content(name, data, **arguments):
    """Return an action's content. A tool ignores the arguments that it doesn't take."""
    send_contents = {
        "create_message_draft": {"kind": "message", "childIds": [data.child.id], "body": "Hello"},
        "create_incident_draft": {"kind": "incident", "description": "A fall"},
        "create_ticket": {"kind": "ticket", "subject": "Kiosk", "description": "It freezes."},
    }
    roll = {"accountedIds": [data.child.id], "unaccountedIds": [], "addedNames": []}
    item = build_item(name, data.child, **{"recordId": data.record.id, **roll, **arguments})
    return send_contents.get(name, {"kind": "records", "items": [item]})


def map_proposal_outcomes(data, content):
    body = {"centreId": data.centre.id, "content": content}

    def propose_action(client):
        response = client.post("/actions", body)
        assert response.status_code != 400, response.json()
        return classify_response(response)

    return map_callers(data, propose_action)


def map_chat_outcomes(data):
    def send_request(client):
        response = post_chat(client, "A request", data.centre)
        is_refusal = response.json().get("text") == REFUSAL and not response.json()["cards"]
        return FORBIDDEN if is_refusal else classify_response(response)

    return map_callers(data, send_request)


def test_every_tool_is_in_the_matrix():
    assert {*CHAT_TOOLS, *WRITE_TOOL_NAMES} == set(TOOLS)


@pytest.mark.parametrize("name", CHAT_TOOLS)
def test_tool_in_chat_admits_only_its_callers(name, data, set_tool_call):
    set_tool_call(name)

    assert map_chat_outcomes(data) == get_expected_outcomes(TOOLS[name])


@pytest.mark.parametrize("name", WRITE_TOOL_NAMES)
def test_tool_on_a_screen_admits_only_its_callers(name, data):
    outcomes = map_proposal_outcomes(data, build_content(name, data))

    assert outcomes == get_expected_outcomes(TOOLS[name])


@pytest.mark.parametrize("name", READ_TOOLS)
def test_naming_the_centre_from_another_centre_gives_no_more_access(name, data, set_tool_call):
    set_tool_call(name, centre=Reference("Banksia", (str(data.centre.id),)), children=())

    def has_centre_card(client):
        cards = post_chat(client, "A request", data.other_centre).json().get("cards")
        return str(data.centre.id) in str(cards)

    readers = {
        caller for caller, has_card in map_callers(data, has_centre_card).items() if has_card
    }
    assert readers <= TOOLS[name]


@pytest.mark.parametrize("name", STAFF_TOOLS)
def test_only_managers_change_a_colleague_in_chat(name, data, set_tool_call):
    set_tool_call(name, staff=Reference("Jess", (str(data.colleague.id),)))

    assert map_chat_outcomes(data) == get_expected_outcomes(MANAGERS)


@pytest.mark.parametrize("name", STAFF_TOOLS)
def test_only_managers_change_a_colleague_on_a_screen(name, data):
    outcomes = map_proposal_outcomes(data, build_content(name, data, staffId=data.colleague.id))

    assert outcomes == get_expected_outcomes(MANAGERS)


@pytest.mark.parametrize("name", ["void_record", "update_record"])
@pytest.mark.parametrize(
    ("record_name", "callers"), [("colleague_record", LEADERS), ("colleague_sign_in", MANAGERS)]
)
def test_correcting_a_colleagues_record_needs_a_senior_role(name, record_name, callers, data):
    content = build_content(name, data, recordId=getattr(data, record_name).id)

    assert map_proposal_outcomes(data, content) == get_expected_outcomes(callers)

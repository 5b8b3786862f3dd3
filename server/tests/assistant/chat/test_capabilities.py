import pytest

from gumleaf.assistant.interpreter import Tool, interpret_request
from gumleaf.assistant.registry import TOOLS
from gumleaf.assistant.scope import build_request_context, load_scope
from gumleaf.assistant.suggestions import CHIP_REQUESTS, NAMED_CHIP_REQUESTS
from gumleaf.centres.models import AgeBand
from gumleaf.staffing.models import StaffEventType
from tests.clock import to_instant
from tests.factories import BookingFactory
from tests.records import add_staff_event, sign_in_staff


def get_capabilities(client, centre=None):
    return client.get("/capabilities", {"centreId": centre.id} if centre else {}).json()


def list_examples(capabilities):
    return [
        (capability["tool"], example)
        for group in capabilities["groups"]
        for capability in group["capabilities"]
        for example in capability["examples"]
    ]


def list_chip_tools(client):
    return [chip["tool"] for chip in get_capabilities(client)["quickChips"]]


def list_misread_requests(requests, user, centre):
    """Return each (tool, text) request that does not give exactly one call of its tool."""
    context = build_request_context(load_scope(user, centre and centre.id))
    results = [(tool, text, interpret_request(text, context)) for tool, text in requests]
    return [
        (text, result)
        for tool, text, result in results
        if [call.tool for call in result.calls] != [tool]
        or result.unmatched_parts
        or any(child.id is None for child in result.calls[0].children)
    ]


@pytest.fixture
def full_centre(manager, room, other_room, child, noah, riverside_membership):
    BookingFactory(child=child)
    sign_in_staff(manager, room)


def test_every_tool_has_a_definition():
    assert set(TOOLS) == set(Tool)


def test_every_tool_that_works_alone_has_an_example(manager_client, centre, full_centre):
    tools = {tool for tool, _ in list_examples(get_capabilities(manager_client, centre))}

    assert tools == set(Tool) - {Tool.UPDATE_RECORD}


@pytest.mark.parametrize("is_all_centres", [False, True])
def test_every_example_produces_its_own_tool(manager, manager_client, full_centre, is_all_centres):
    centre = None if is_all_centres else manager.centre
    capabilities = get_capabilities(manager_client, centre)
    starters = [(starter["tool"], starter["text"]) for starter in capabilities["starters"]]

    assert list_misread_requests(list_examples(capabilities) + starters, manager.user, centre) == []


@pytest.mark.parametrize("templates", [CHIP_REQUESTS, NAMED_CHIP_REQUESTS])
def test_every_chip_produces_its_own_tool(manager, centre, full_centre, templates):
    requests = [(tool, template.format(child="Noah")) for tool, template in templates.items()]

    assert list_misread_requests(requests, manager.user, centre) == []


def test_examples_are_filtered_by_permission(educator_client, child):
    tools = {tool for tool, _ in list_examples(get_capabilities(educator_client))}

    assert "get_ratios" in tools
    assert tools.isdisjoint({"get_team", "get_balance", "get_room_summary", "create_message_draft"})


def test_examples_name_children_for_whom_they_work(educator_client, child, noah):
    BookingFactory(child=child)

    examples = dict(list_examples(get_capabilities(educator_client)))

    assert examples["sign_in_child"] == "Sign Ava in"
    assert examples["record_bottle"] == "Noah had 120 mils"


def test_centre_without_children_has_no_example_that_needs_one(educator_client):
    assert "record_bottle" not in dict(list_examples(get_capabilities(educator_client)))


@pytest.mark.parametrize(
    ("time", "expected_tool"),
    [
        ("07:30", "sign_in_child"),
        ("10:00", "record_nappy"),
        ("11:30", "record_meal"),
        ("17:00", "sign_out_child"),
    ],
)
def test_first_chip_follows_the_time_of_day(
    educator, educator_client, room, clock, time, expected_tool
):
    sign_in_staff(educator, room)
    clock.move_to(to_instant(time), tick=False)

    assert list_chip_tools(educator_client)[0] == expected_tool


def test_first_chip_ends_a_break(educator, educator_client, room):
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.BREAK_START, "09:50")

    assert list_chip_tools(educator_client)[0] == "end_break"


def test_only_a_manager_has_the_team_chip(educator_client, manager_client):
    assert "get_team" in list_chip_tools(manager_client)
    assert "get_team" not in list_chip_tools(educator_client)


def test_speech_hints_are_the_centres_names(educator_client, child):
    assert get_capabilities(educator_client)["speechHints"] == ["Possums", "Ava", "Jess"]


def list_starter_tools(client):
    return [starter["tool"] for starter in get_capabilities(client)["starters"]]


def test_starters_near_closing_suggest_no_arrival_or_round(educator_client, child, noah, clock):
    BookingFactory(child=child)
    clock.move_to(to_instant("18:05"))

    assert list_starter_tools(educator_client) == [
        "get_attendance",
        "get_roster",
        "get_responsible_person",
    ]


def test_starters_omit_clocking_in_after_the_shift(educator, educator_client, room):
    sign_in_staff(educator, room)
    add_staff_event(educator, StaffEventType.SIGN_OUT, "09:00")

    assert "sign_in_staff" not in list_starter_tools(educator_client)


def test_starters_omit_nappies_in_a_preschool_room(educator_client, room, noah):
    room.age_band = AgeBand.PRESCHOOL
    room.save()

    assert "record_nappy" not in list_starter_tools(educator_client)

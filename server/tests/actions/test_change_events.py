from unittest.mock import patch

import pytest

from tests.action_requests import build_item


@pytest.fixture
def publish_change():
    with patch("gumleaf.actions.record_confirmation.publish_centre_change") as mock:
        yield mock


with_card_tools = pytest.mark.parametrize(
    ("tools", "is_care_only"),
    [
        (["record_sunscreen"], True),
        (["sign_out_child"], False),
        (["record_sunscreen", "sign_out_child"], False),
    ],
)


@with_card_tools
def test_event_states_whether_only_care_changed(
    save_card, centre, present_child, publish_change, tools, is_care_only
):
    save_card(*(build_item(tool, present_child) for tool in tools))

    publish_change.assert_called_once_with(centre.id, is_care_only=is_care_only)


@with_card_tools
def test_saved_card_states_whether_only_care_changed(save_card, present_child, tools, is_care_only):
    card = save_card(*(build_item(tool, present_child) for tool in tools))

    assert card["content"]["isCareOnly"] == is_care_only

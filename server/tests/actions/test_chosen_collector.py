from tests.action_requests import build_item, get_items
from tests.factories import ContactFactory


def test_chosen_contact_is_named_on_the_card_despite_a_restriction(propose_card, present_child):
    contact = ContactFactory(child=present_child, collection_restriction="Court order.")
    sign_out = build_item("sign_out_child", present_child, collectedByContactId=str(contact.id))

    [item] = get_items(propose_card(sign_out))

    assert [collector["name"] for collector in item["collectors"]] == [contact.name]

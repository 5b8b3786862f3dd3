import pytest

from gumleaf.actions.schemas.action import ActionProposal
from gumleaf.actions.tools.sends.builders import (
    build_incident_input,
    build_message_input,
    build_ticket_input,
)
from gumleaf.common.serializers import serialize_schema
from tests.action_requests import post_confirm
from tests.factories import ContactFactory


@pytest.fixture
def mother(child):
    return ContactFactory(child=child, name="Kate Thompson", email="kate@example.com")


@pytest.fixture
def father(child):
    return ContactFactory(child=child, name="Ben Thompson", relation="Father")


@pytest.fixture
def message(child, mother):
    return build_message_input(text="we need more nappies", children=[[child.id]])


@pytest.fixture
def incident(room_leader, educator, child):
    text = "Ava tripped in the sandpit and grazed her knee, ice pack, Jess saw it"
    return build_incident_input(room_leader, text=text, candidate_ids=[child.id])


@pytest.fixture
def ticket():
    return build_ticket_input("the kiosk keeps freezing")


@pytest.fixture
def post_send(centre):
    def post_proposal(client, send):
        proposal = ActionProposal(centre_id=centre.id, content=send)
        return client.post("/actions", serialize_schema(proposal))

    return post_proposal


@pytest.fixture
def propose_send(post_send, room_leader_client):
    return lambda send: post_send(room_leader_client, send).json()


@pytest.fixture
def confirm_card(room_leader_client):
    return lambda card: post_confirm(room_leader_client, card).json()


@pytest.fixture
def confirm_send(propose_send, confirm_card):
    return lambda send: confirm_card(propose_send(send))

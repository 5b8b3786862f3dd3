from functools import partial

import pytest

from gumleaf.accounts.models import Role
from tests.chat_requests import send_request
from tests.factories import ChildFactory, MembershipFactory, RoomFactory
from tests.records import sign_in_child


@pytest.fixture
def ask(educator_client, centre):
    return partial(send_request, educator_client, centre=centre)


@pytest.fixture
def ask_as_manager(manager_client, centre):
    return partial(send_request, manager_client, centre=centre)


@pytest.fixture
def create_present_child(room):
    def create_child(name, **values):
        first_name, last_name = name.split()
        child = ChildFactory(**{"room": room, **values}, first_name=first_name, last_name=last_name)
        sign_in_child(child, "08:30")
        return child

    return create_child


@pytest.fixture
def noah(create_present_child):
    return create_present_child("Noah Williams")


@pytest.fixture
def leo(create_present_child):
    return create_present_child("Leo Papadopoulos")


@pytest.fixture
def two_mias(create_present_child):
    return [create_present_child("Mia Chen"), create_present_child("Mia Rossi")]


@pytest.fixture
def riverside_membership(manager, other_centre):
    room = RoomFactory(centre=other_centre, name="Joeys")
    return MembershipFactory(
        centre=other_centre, user=manager.user, role=Role.MANAGER, default_room=room
    )

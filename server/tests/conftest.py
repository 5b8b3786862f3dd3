import pytest
from django.core.cache import cache

from gumleaf.accounts.models import Role
from gumleaf.centres.models import AgeBand, State
from tests.centre_system.replies import ACCEPTED
from tests.clients import create_client
from tests.clock import NOW
from tests.factories import (
    CentreFactory,
    ChildFactory,
    MembershipFactory,
    RoomFactory,
    restore_published_rules,
)
from tests.stub_server import StubReply, StubServer


@pytest.fixture(autouse=True)
def clear_throttle_history():
    cache.clear()


@pytest.fixture
def clock(time_machine):
    """Freeze time at 10:00 on Tuesday 9 February 2027 in Sydney. Change it with move_to."""
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def centre(db, clock):
    restore_published_rules()
    return CentreFactory(name="Banksia Street")


@pytest.fixture
def other_centre(db, clock):
    return CentreFactory(name="Riverside", state=State.QLD, timezone="Australia/Brisbane")


@pytest.fixture
def room(centre):
    return RoomFactory(centre=centre, name="Possums")


@pytest.fixture
def other_room(centre):
    return RoomFactory(centre=centre, name="Koalas", age_band=AgeBand.FROM_2_TO_3)


@pytest.fixture
def child(room):
    return ChildFactory(room=room, first_name="Ava", last_name="Thompson")


@pytest.fixture
def educator(centre, room):
    return MembershipFactory(centre=centre, default_room=room, user__display_name="Jess Carter")


@pytest.fixture
def room_leader(centre, room):
    return MembershipFactory(
        centre=centre, default_room=room, role=Role.ROOM_LEADER, user__display_name="Sarah Doyle"
    )


@pytest.fixture
def manager(centre, room):
    return MembershipFactory(
        centre=centre,
        default_room=room,
        role=Role.MANAGER,
        financial_access=True,
        user__display_name="Priya Nair",
    )


@pytest.fixture
def educator_client(educator):
    return create_client(educator.user)


@pytest.fixture
def room_leader_client(room_leader):
    return create_client(room_leader.user)


@pytest.fixture
def manager_client(manager):
    return create_client(manager.user)


@pytest.fixture
def centre_system(settings):
    with StubServer(ACCEPTED) as server:
        settings.CENTRE_SYSTEM_GATEWAY = "gumleaf.centre_system.http_gateway.HttpGateway"
        settings.CENTRE_SYSTEM_URL = server.url
        settings.CENTRE_SYSTEM_KEY = "test-key"
        yield server


@pytest.fixture
def transcriber(settings):
    with StubServer(StubReply({"text": " Sign Ava in "})) as server:
        settings.TRANSCRIPTION_URL = f"{server.url}/v1"
        yield server

"""Two web servers that all fault tests share, since a server takes seconds to start."""

from concurrent.futures import ThreadPoolExecutor
from urllib.parse import urlsplit

import pytest
from django.db import connection
from django.utils import timezone

from dev.production.databases import build_database_url
from dev.production.deployment import Deployment
from dev.production.processes import find_free_port
from gumleaf.accounts.models import Role
from gumleaf.accounts.sessions import create_session
from tests.centre_system.replies import ACCEPTED
from tests.factories import CentreFactory, ChildFactory, MembershipFactory, restore_published_rules
from tests.integration.clients import JsonClient
from tests.integration.faults.cards import propose_nappies
from tests.records import sign_in_child
from tests.stub_server import StubServer


@pytest.fixture(scope="session")
def shared_deployment(django_db_setup, tmp_path_factory):
    database_url = build_database_url(connection.settings_dict["NAME"])
    with Deployment(database_url, tmp_path_factory.mktemp("faults")) as deployment:
        deployment.environment |= {
            "ASSISTANT_MODEL_URL": f"http://127.0.0.1:{find_free_port()}",
            "CENTRE_SYSTEM_URL": f"http://127.0.0.1:{find_free_port()}",
            "CENTRE_SYSTEM_KEY": "test-key",
        }
        deployment.start_redis()
        deployment.start_web_servers(2, ["tests.integration.faults.asgi:application"])
        yield deployment


@pytest.fixture
def deployment(shared_deployment, transactional_db, settings):
    # A session is valid only under the SECRET_KEY with which it was created.
    settings.SECRET_KEY = shared_deployment.environment["SECRET_KEY"]
    shared_deployment.wait_until_ready()
    return shared_deployment


@pytest.fixture
def base_urls(deployment):
    return list(deployment.web_processes)


@pytest.fixture
def create_stub(deployment):
    def create_server(variable_name):
        """Return a stub at the address that the running servers read from variable_name."""
        return StubServer(ACCEPTED, urlsplit(deployment.environment[variable_name]).port)

    return create_server


@pytest.fixture
def centre_system(create_stub):
    with create_stub("CENTRE_SYSTEM_URL") as server:
        yield server


@pytest.fixture
def centre(deployment):
    """A centre where it is about noon. The servers run on real time, and midnight expires cards."""
    restore_published_rules()
    return CentreFactory(timezone=f"Etc/GMT{timezone.now().hour - 12:+}")


@pytest.fixture
def create_present_children(room):
    def create_children(child_count):
        children = ChildFactory.create_batch(child_count, room=room, date_of_birth="2026-01-01")
        for child in children:
            sign_in_child(child, date=timezone.localdate(timezone=room.centre.tzinfo))
        return children

    return create_children


@pytest.fixture
def children(create_present_children):
    return create_present_children(5)


@pytest.fixture
def create_clients(deployment, base_urls, centre, room):
    def create_user_clients():
        """Return a new room leader's client for each server."""
        membership = MembershipFactory(centre=centre, default_room=room, role=Role.ROOM_LEADER)
        token = create_session(membership.user)
        return [JsonClient(deployment, url, token) for url in base_urls]

    return create_user_clients


@pytest.fixture
def clients(create_clients):
    return create_clients()


@pytest.fixture
def card(clients, children):
    return propose_nappies(clients[0], children)


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=30) as thread_pool:
        yield thread_pool

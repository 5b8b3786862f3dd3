"""Two web servers that all fault tests share, since a server takes seconds to start."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from django.utils import timezone

from dev.production.databases import build_database_url
from dev.production.deployment import Deployment
from dev.production.processes import find_free_port
from gumleaf.accounts.models import Role
from gumleaf.accounts.sessions import create_session
from gumleaf.ratios.services import restore_published_rules
from tests.factories import CentreFactory, ChildFactory, MembershipFactory
from tests.integration.faults.cards import propose_nappies
from tests.integration.faults.endpoints import serve_endpoint
from tests.records import sign_in_child


class JsonClient:
    """Gives an httpx client the interface that tests.action_requests expects."""

    def __init__(self, http_client):
        self.http_client = http_client

    def get(self, path):
        return self.http_client.get(path)

    def post(self, path, body=None):
        return self.http_client.post(path, json=body)

    def patch(self, path, body):
        return self.http_client.patch(path, json=body)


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
def centre_system(deployment):
    with serve_endpoint(deployment.environment["CENTRE_SYSTEM_URL"]) as server:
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
        return [JsonClient(deployment.create_client(url, token)) for url in base_urls]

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

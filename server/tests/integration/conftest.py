import secrets

import psycopg
import pytest
from django.conf import settings
from django.db import connection

from gumleaf.ratios.services import restore_published_rules
from tests.integration.deployment import Deployment, build_database_url


def generate_database_name():
    return f"test_gumleaf_{secrets.token_hex(4)}"


@pytest.fixture(scope="session")
def django_db_modify_db_settings():
    settings.DATABASES["default"].setdefault("TEST", {})["NAME"] = generate_database_name()


@pytest.fixture
def deployment(transactional_db, settings, tmp_path):
    """A deployment on the test's own database, so that it sees the rows made by factories."""
    restore_published_rules()
    with Deployment(build_database_url(connection.settings_dict["NAME"]), tmp_path) as deployment:
        # A session is valid only under the SECRET_KEY with which it was created.
        settings.SECRET_KEY = deployment.environment["SECRET_KEY"]
        deployment.start_redis()
        yield deployment


@pytest.fixture
def empty_database_url():
    name = generate_database_name()
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as server:
        server.execute(f"CREATE DATABASE {name}")
        yield build_database_url(name)
        server.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture
def empty_deployment(empty_database_url, tmp_path):
    """A deployment on a database that has no tables."""
    with Deployment(empty_database_url, tmp_path) as deployment:
        deployment.start_redis()
        yield deployment

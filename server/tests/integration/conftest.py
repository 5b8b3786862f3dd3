import secrets

import pytest
from django.conf import settings
from django.db import connection

from dev.production.databases import build_database_url, create_temporary_database
from dev.production.deployment import Deployment
from tests.factories import restore_published_rules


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
    with create_temporary_database(generate_database_name()) as database_url:
        yield database_url


@pytest.fixture
def empty_deployment(empty_database_url, tmp_path):
    """A deployment on a database that has no tables."""
    with Deployment(empty_database_url, tmp_path) as deployment:
        deployment.start_redis()
        yield deployment

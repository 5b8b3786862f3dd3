from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from gumleaf.accounts.sessions import create_session


def create_client(user):
    return APIClient(headers={"Authorization": f"Bearer {create_session(user)}"})


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)

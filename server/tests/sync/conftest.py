import pytest
from rest_framework.test import APIClient

from gumleaf.centre_system.models import CentreConnection
from gumleaf.sync.authentication import issue_sync_key


@pytest.fixture
def sync_client(centre):
    key = issue_sync_key(CentreConnection(centre=centre))
    return APIClient(headers={"Authorization": f"Bearer {key}"})


@pytest.fixture
def post_rows(sync_client):
    """Post a batch and return each row's status."""

    def post_batch(resource_path, *rows):
        response = sync_client.post(f"/sync/{resource_path}", {"rows": rows})
        return [result["status"] for result in response.json()["results"]]

    return post_batch

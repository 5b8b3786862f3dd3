import pytest

from tests.centre_system.stub import run_centre_system


@pytest.fixture
def centre_system():
    with run_centre_system() as server:
        yield server

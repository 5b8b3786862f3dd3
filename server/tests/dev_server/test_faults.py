import pytest
from channels.testing import HttpCommunicator

from dev.faults import FaultMiddleware, FaultMode, fault_state

pytestmark = pytest.mark.asyncio


async def respond_ok(scope, receive, send):
    await send({"type": "http.response.start", "status": 200})
    await send({"type": "http.response.body", "body": b""})


@pytest.mark.parametrize(
    ("mode", "path", "expected_status"),
    [
        (FaultMode.NONE, "/ratios", 200),
        (FaultMode.FORBIDDEN, "/ratios", 403),
        (FaultMode.FORBIDDEN, "/auth/logout", 200),
        (FaultMode.OFFLINE, "/dev/faults", 200),
    ],
)
async def test_fault_applies_only_to_api_routes(monkeypatch, mode, path, expected_status):
    monkeypatch.setattr(fault_state, "mode", mode)

    response = await HttpCommunicator(FaultMiddleware(respond_ok), "GET", path).get_response()

    assert response["status"] == expected_status


async def test_timeout_never_answers(monkeypatch):
    monkeypatch.setattr(fault_state, "mode", FaultMode.TIMEOUT)
    communicator = HttpCommunicator(FaultMiddleware(respond_ok), "GET", "/ratios")

    await communicator.send_input({"type": "http.disconnect"})

    assert await communicator.receive_nothing()

"""A centre system on a loopback port whose replies a test controls."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from django.test import override_settings


@dataclass(frozen=True)
class Reply:
    status: int
    body: str = ""
    # The reply is withheld until the server stops.
    is_delayed: bool = False


ACCEPTED = Reply(200, '{"status": "accepted", "ticketNumber": "HD-7"}')
ACCEPTED_TOO_LATE = Reply(200, ACCEPTED.body, is_delayed=True)
REJECTED = Reply(422, '{"message": "The enrolment has ended."}')
SERVER_ERROR = Reply(500)
HTML_PAGE = Reply(200, "<html>Sign in to the guest network</html>")


@dataclass(frozen=True)
class ReceivedRequest:
    path: str
    headers: dict
    body: dict


class StubHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        reply = self.server.replies.pop(0) if self.server.replies else ACCEPTED
        self.server.requests.append(ReceivedRequest(self.path, dict(self.headers), body))
        if reply.is_delayed:
            self.server.stopped.wait()
        with suppress(ConnectionError):
            self.send_response_only(reply.status)
            self.end_headers()
            self.wfile.write(reply.body.encode())


class StubCentreSystem(ThreadingHTTPServer):
    """Answers with each of `replies` in turn, and then accepts everything."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.replies = []
        self.requests = []
        self.stopped = Event()

    @property
    def bodies(self):
        return [request.body for request in self.requests]

    @property
    def idempotency_keys(self):
        return [request.headers["Idempotency-Key"] for request in self.requests]

    def stop(self):
        self.stopped.set()
        self.shutdown()
        self.server_close()


@contextmanager
def run_centre_system():
    """Start a stub and select the HTTP gateway with its address."""
    server = StubCentreSystem()
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        with override_settings(
            CENTRE_SYSTEM_GATEWAY="gumleaf.centre_system.http_gateway.HttpGateway",
            CENTRE_SYSTEM_URL=server.url,
            CENTRE_SYSTEM_KEY="test-key",
        ):
            yield server
    finally:
        server.stop()

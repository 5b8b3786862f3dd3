"""A loopback HTTP server that stands in for the centre system, the model or the transcriber."""

import json
from contextlib import suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread


@dataclass(frozen=True)
class StubReply:
    # A str is sent as HTML, and anything else as JSON.
    body: object = ""
    status: int = 200
    # The reply is withheld until the server stops.
    is_delayed: bool = False
    seconds_per_byte: float = 0


@dataclass(frozen=True)
class ReceivedRequest:
    path: str
    headers: dict
    body: bytes


class StubHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        reply = self.server.replies.pop(0) if self.server.replies else self.server.default_reply
        self.server.requests.append(ReceivedRequest(self.path, dict(self.headers), body))
        if reply.is_delayed:
            self.server.stopped.wait()
        with suppress(ConnectionError):
            self._send_reply(reply)

    def _send_reply(self, reply):
        is_html = isinstance(reply.body, str)
        content = (reply.body if is_html else json.dumps(reply.body)).encode()
        self.send_response_only(reply.status)
        self.send_header("Content-Type", "text/html" if is_html else "application/json")
        self.end_headers()
        chunks = [bytes([byte]) for byte in content] if reply.seconds_per_byte else [content]
        for chunk in chunks:
            self.server.stopped.wait(reply.seconds_per_byte)
            self.wfile.write(chunk)


class StubServer(ThreadingHTTPServer):
    """Answers with each of `replies` in turn, and then with `default_reply`."""

    request_queue_size = 64

    def __init__(self, default_reply, port=0):
        super().__init__(("127.0.0.1", port), StubHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.default_reply = default_reply
        self.replies = []
        self.requests = []
        self.stopped = Event()

    def __enter__(self):
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()
        return self

    def __exit__(self, *exception):
        self.stop_serving()

    @property
    def bodies(self):
        return [json.loads(request.body) for request in self.requests]

    @property
    def idempotency_keys(self):
        return [request.headers["Idempotency-Key"] for request in self.requests]

    def stop_serving(self):
        self.stopped.set()
        self.shutdown()
        self.server_close()

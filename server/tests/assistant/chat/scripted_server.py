"""A local HTTP server that plays the operator's model or transcription endpoint."""

import json
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from types import SimpleNamespace


class ScriptedHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append(
            SimpleNamespace(path=self.path, headers=self.headers, body=body)
        )
        response = self.server.response
        self.send_response(response.status)
        self.send_header("Content-Type", response.content_type)
        self.send_header("Content-Length", str(len(response.body)))
        self.end_headers()
        with suppress(ConnectionError):
            for byte in response.body:
                self.server.is_stopped.wait(response.seconds_per_byte)
                self.wfile.write(bytes([byte]))

    def log_message(self, *arguments):
        """Keep the access log out of the test output."""


class ScriptedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ScriptedHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.is_stopped = threading.Event()
        self.set_response({})

    def set_response(self, body, status=200, seconds_per_byte=0):
        """A str body is sent as HTML, and anything else as JSON."""
        is_html = isinstance(body, str)
        self.response = SimpleNamespace(
            body=(body if is_html else json.dumps(body)).encode(),
            content_type="text/html" if is_html else "application/json",
            status=status,
            seconds_per_byte=seconds_per_byte,
        )

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()
        return self

    def __exit__(self, *exception):
        self.is_stopped.set()
        self.shutdown()
        self.server_close()

from contextlib import contextmanager
from threading import Thread
from urllib.parse import urlsplit

from tests.centre_system.stub import StubCentreSystem


class StubEndpoint(StubCentreSystem):
    """A stub on a given port, so that it can start and stop while the deployment keeps running."""

    request_queue_size = 64

    def __init__(self, port):
        self.port = port
        super().__init__()

    def server_bind(self):
        self.server_address = ("127.0.0.1", self.port)
        super().server_bind()


@contextmanager
def serve_endpoint(url):
    server = StubEndpoint(urlsplit(url).port)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield server
    finally:
        server.stop()

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from dev.production.processes import START_TIMEOUT_SECONDS


class JsonClient:
    """A client of a running server, with the interface of DRF's test client."""

    def __init__(self, deployment, base_url, token=None):
        self.http_client = deployment.create_client(base_url, token)

    def get(self, path):
        return self.http_client.get(path)

    def post(self, path, body=None):
        return self.http_client.post(path, json=body)

    def patch(self, path, body):
        return self.http_client.patch(path, json=body)


def open_socket(base_url):
    return connect(f"{base_url.replace('http', 'ws')}/events", proxy=None)


@contextmanager
def subscribe_to_events(base_url, token):
    with open_socket(base_url) as socket:
        socket.send(token)
        assert json.loads(socket.recv(START_TIMEOUT_SECONDS)) == {"type": "subscribed"}
        yield socket

import json
from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from websockets.exceptions import ConnectionClosedError
from websockets.frames import CloseCode

from dev.production.processes import START_TIMEOUT_SECONDS
from gumleaf.config.body_limit import MAX_UPLOAD_BYTES
from tests.integration.clients import open_socket

pytestmark = pytest.mark.integration


@pytest.mark.parametrize(
    ("content_type", "max_byte_count"),
    [
        ("application/json", settings.DATA_UPLOAD_MAX_MEMORY_SIZE),
        ("multipart/form-data; boundary=x", MAX_UPLOAD_BYTES),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(base_urls, content_type, max_byte_count):
    address = urlsplit(base_urls[0]).netloc
    headers = {"Content-Type": content_type, "Content-Length": max_byte_count + 1}

    with closing(HTTPConnection(address, timeout=START_TIMEOUT_SECONDS)) as connection:
        connection.request("POST", "/screenshots", headers=headers)
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "request_too_large")


def test_oversized_chunked_body_is_refused(clients):
    chunks = iter([b" " * settings.DATA_UPLOAD_MAX_MEMORY_SIZE, b"{}"])

    assert clients[0].http_client.post("/chat", content=chunks).status_code == 413


def test_oversized_socket_frame_closes_the_socket(base_urls):
    with open_socket(base_urls[0]) as socket:
        socket.send("a" * 5000)

        with pytest.raises(ConnectionClosedError) as closure:
            socket.recv(START_TIMEOUT_SECONDS)

    assert closure.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG

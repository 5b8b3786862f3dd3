import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.stub_server import StubReply


def post_recording(client, audio=b"recorded audio", language="en-AU"):
    body = {"audio": SimpleUploadedFile("recording.m4a", audio), "language": language}
    return client.post("/transcriptions", body, format="multipart")


def test_recording_is_transcribed(educator_client, transcriber):
    assert post_recording(educator_client).json() == {"text": "Sign Ava in"}


def test_endpoint_receives_the_audio_and_a_language_without_region(educator_client, transcriber):
    post_recording(educator_client)

    [request] = transcriber.requests
    assert request.path == "/v1/audio/transcriptions"
    assert b"recorded audio" in request.body
    assert b'name="language"\r\n\r\nen\r\n' in request.body


def test_capabilities_report_a_configured_endpoint(educator_client, transcriber):
    assert educator_client.get("/capabilities").json()["canTranscribe"] is True


def test_voice_is_unavailable_without_an_endpoint(educator_client):
    assert post_recording(educator_client).json()["code"] == "voice_unavailable"


@pytest.mark.parametrize(("body", "status"), [({}, 500), ({}, 200), ("<html></html>", 200)])
def test_endpoint_failure_makes_voice_unavailable(educator_client, transcriber, body, status):
    transcriber.default_reply = StubReply(body, status)

    assert post_recording(educator_client).status_code == 503


@pytest.mark.parametrize("byte_count", [0, 5 * 1024 * 1024 + 1])
def test_empty_or_oversized_recording_is_refused(educator_client, transcriber, byte_count):
    assert post_recording(educator_client, bytes(byte_count)).status_code == 400
    assert transcriber.requests == []

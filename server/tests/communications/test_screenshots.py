import base64
import datetime as dt
from dataclasses import replace
from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from gumleaf.communications.models import Screenshot
from gumleaf.communications.tasks import purge_unconfirmed_screenshots
from gumleaf.communications.tickets.screenshots import MAX_BYTE_COUNT
from tests.communications.cards import get_errors


def encode_image(image_format="PNG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def post_screenshot(client, centre, content):
    body = {"centreId": centre.id, "image": SimpleUploadedFile("screen.png", content)}
    return client.post("/screenshots", body, format="multipart")


@pytest.fixture
def upload_screenshot(room_leader_client, centre):
    def upload_content(content):
        response = post_screenshot(room_leader_client, centre, content)
        return Screenshot.objects.get(id=response.json()["id"])

    return upload_content


@pytest.fixture
def screenshot(upload_screenshot):
    return upload_screenshot(encode_image())


def test_metadata_is_removed(upload_screenshot):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"

    screenshot = upload_screenshot(encode_image("JPEG", exif=exif, comment="secret"))

    assert b"secret" not in screenshot.image.read()


def test_orientation_is_applied(upload_screenshot):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    screenshot = upload_screenshot(encode_image("JPEG", size=(40, 20), exif=exif))

    assert Image.open(screenshot.image).size == (20, 40)


@pytest.mark.parametrize(
    ("build_content", "code"),
    [
        (lambda: b"", "invalid_image"),
        (lambda: b"<svg></svg>", "invalid_image"),
        (lambda: encode_image(size=(400, 400))[:100], "invalid_image"),
        (lambda: bytes(MAX_BYTE_COUNT + 1), "file_too_large"),
        (lambda: bytes(MAX_BYTE_COUNT + 100_000), "file_too_large"),
        (lambda: encode_image(size=(8000, 5001), mode="1"), "too_many_pixels"),
    ],
)
def test_unacceptable_file_is_refused(room_leader_client, centre, build_content, code):
    response = post_screenshot(room_leader_client, centre, build_content())

    assert (response.status_code, response.json()["code"]) == (400, code)


def test_upload_to_another_centre_is_refused(room_leader_client, other_centre):
    assert post_screenshot(room_leader_client, other_centre, encode_image()).status_code == 403


def test_colleagues_screenshot_cannot_be_attached(post_send, educator_client, ticket, screenshot):
    card = post_send(educator_client, replace(ticket, screenshot_id=screenshot.id)).json()

    assert get_errors(card) == [("screenshotId", "not_found")]


def test_http_gateway_sends_the_stored_image(confirm_send, ticket, screenshot, centre_system):
    confirm_send(replace(ticket, screenshot_id=screenshot.id))

    assert base64.b64decode(centre_system.bodies[0]["screenshotJpeg"]) == screenshot.image.read()


def test_email_gateway_attaches_the_stored_image(confirm_send, ticket, screenshot, mailoutbox):
    confirm_send(replace(ticket, screenshot_id=screenshot.id))

    assert mailoutbox[0].attachments[0].content == screenshot.image.read()


def test_purge_deletes_only_unconfirmed_uploads(
    confirm_send, ticket, screenshot, upload_screenshot, clock
):
    unconfirmed = upload_screenshot(encode_image())
    confirm_send(replace(ticket, screenshot_id=screenshot.id))
    clock.shift(dt.timedelta(hours=26))

    purge_unconfirmed_screenshots()

    assert list(Screenshot.objects.all()) == [screenshot]
    assert not default_storage.exists(unconfirmed.image.name)

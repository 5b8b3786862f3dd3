import datetime as dt
from io import BytesIO
from typing import Any

from django.core.files.base import ContentFile, File
from django.utils import timezone
from PIL import Image, ImageOps

from gumleaf.accounts.models import CentreMembership
from gumleaf.common.errors import RuleViolationError
from gumleaf.communications.models import Screenshot

MAX_BYTE_COUNT = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 40_000_000
MAX_STORED_SIZE = (3000, 3000)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Longer than a proposed card lasts.
UNCONFIRMED_RETENTION = dt.timedelta(hours=25)


def save_screenshot(membership: CentreMembership, upload: "File[Any]") -> Screenshot:
    validate_byte_count(upload.size)
    screenshot = Screenshot(centre=membership.centre, uploaded_by=membership.user)
    screenshot.image.save(f"{screenshot.id}.jpg", ContentFile(_encode_jpeg(upload)))
    return screenshot


def validate_byte_count(byte_count: int) -> None:
    if byte_count > MAX_BYTE_COUNT:
        raise RuleViolationError(
            "image", "file_too_large", "That picture is over 10 MB. Choose a smaller one."
        )


def delete_unconfirmed_screenshots() -> None:
    cutoff = timezone.now() - UNCONFIRMED_RETENTION
    for screenshot in Screenshot.objects.filter(created_at__lt=cutoff, tickets=None):
        screenshot.image.delete(save=False)
        screenshot.delete()


def _encode_jpeg(upload: "File[Any]") -> bytes:
    """Decode upload and encode its pixels alone, which drops EXIF, XMP and comments."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"size={image.size} exceeds MAX_PIXEL_COUNT.")
            image.thumbnail(MAX_STORED_SIZE)
            pixels = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise RuleViolationError(
            "image", "too_many_pixels", "That picture is over 40 megapixels. Choose a smaller one."
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise RuleViolationError(
            "image", "invalid_image", "That file isn't a JPEG, PNG or WebP picture."
        ) from error

    output = BytesIO()
    flattened = Image.new("RGB", pixels.size, "white")
    flattened.paste(pixels, mask=pixels)
    flattened.save(output, "JPEG", quality=88)
    return output.getvalue()

from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from gumleaf.communications.models import Screenshot


@extend_schema_field(OpenApiTypes.BINARY)
class BinaryFileField(serializers.FileField):
    """drf-spectacular documents a plain FileField as a URL."""


class ScreenshotUploadSerializer(serializers.Serializer[Any]):
    centre_id = serializers.UUIDField()
    image = BinaryFileField(
        allow_empty_file=True, help_text="JPEG, PNG or WebP, up to 10 MB and 40 megapixels."
    )


class ScreenshotSerializer(serializers.ModelSerializer[Screenshot]):
    class Meta:
        model = Screenshot
        fields = ["id"]

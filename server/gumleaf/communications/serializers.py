from typing import Any

from rest_framework import serializers

from gumleaf.common.openapi import BinaryFileField
from gumleaf.communications.models import Screenshot


class ScreenshotUploadSerializer(serializers.Serializer[Any]):
    centre_id = serializers.UUIDField()
    image = BinaryFileField(
        allow_empty_file=True, help_text="JPEG, PNG or WebP, up to 10 MB and 40 megapixels."
    )


class ScreenshotSerializer(serializers.ModelSerializer[Screenshot]):
    class Meta:
        model = Screenshot
        fields = ["id"]

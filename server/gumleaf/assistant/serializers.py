from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.db.models import BigIntegerField
from rest_framework import serializers

from gumleaf.common.openapi import BinaryFileField

MAX_AUDIO_MEGABYTES = 5


class HistoryQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField(
        required=False,
        min_value=1,
        max_value=BigIntegerField.MAX_BIGINT,
        help_text="nextCursor of the previous page.",
    )


class TranscriptionRequestSerializer(serializers.Serializer[Any]):
    audio = BinaryFileField()
    language = serializers.RegexField(r"^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$", default="en-AU")

    def validate_audio(self, audio: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if (audio.size or 0) > MAX_AUDIO_MEGABYTES * 1024 * 1024:
            raise serializers.ValidationError(
                f"A recording can be at most {MAX_AUDIO_MEGABYTES} MB.", code="too_large"
            )
        return audio

"""Speech-to-text through the operator's endpoint, for phones with no speech recogniser.

openai takes 17 MB, so it is imported only where an endpoint is configured.
"""

import asyncio
import logging

from asgiref.sync import async_to_sync
from django.conf import settings
from pydantic import TypeAdapter, ValidationError

from gumleaf.assistant.schemas import Transcription
from gumleaf.common.database import release_connection
from gumleaf.common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

# Includes the client's retry, and is shorter than the app's request timeout.
TOTAL_TIMEOUT_SECONDS = 15


class VoiceUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("voice_unavailable", "Voice is unavailable. Type your request instead.")


def can_transcribe() -> bool:
    return bool(settings.TRANSCRIPTION_URL)


def transcribe_audio(*, filename: str, audio: bytes, language: str) -> Transcription:
    """language is a BCP 47 tag such as "en-AU". The audio is not stored."""
    if not can_transcribe():
        raise VoiceUnavailableError
    from openai import OpenAIError

    release_connection()
    try:
        body = async_to_sync(_request_transcription)(filename, audio, language)
        return Transcription(text=TypeAdapter(Transcription).validate_json(body).text.strip())
    except (OpenAIError, TimeoutError, ValidationError) as error:
        # The error's text may quote the response, so only its type is logged.
        logger.warning("The transcription request failed: %s", type(error).__name__)
        raise VoiceUnavailableError from error


async def _request_transcription(filename: str, audio: bytes, language: str) -> bytes:
    from openai import AsyncOpenAI

    client = AsyncOpenAI(
        base_url=settings.TRANSCRIPTION_URL,
        # The client requires a key even when the endpoint does not.
        api_key=settings.TRANSCRIPTION_KEY or "none",
        max_retries=1,
    )
    async with client, asyncio.timeout(TOTAL_TIMEOUT_SECONDS):
        response = await client.audio.transcriptions.with_raw_response.create(
            model=settings.TRANSCRIPTION_MODEL_NAME,
            file=(filename, audio),
            # The protocol takes an ISO 639-1 code with no region.
            language=language.partition("-")[0],
        )
    return response.content
